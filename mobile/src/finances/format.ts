import {
  formatCalendarDate,
  formatMoney,
  formatShortAmount,
  type DuesStatus,
  type LedgerKind,
} from '@fullside/core';
import type { Dues, LedgerEntry } from '@fullside/core/wire';
import type { IconName, Tint } from '../components/ui';
import { i18n } from '../i18n';

type IconStyle = { icon: IconName; tint: Tint };

export const kindStyles: Record<LedgerKind, IconStyle> = {
  income: { icon: 'arrow-down-outline', tint: 'good' },
  expense: { icon: 'arrow-up-outline', tint: 'accent' },
};

export const statusStyles: Record<DuesStatus, IconStyle> = {
  none: { icon: 'remove-outline', tint: 'muted' },
  unpaid: { icon: 'ellipse-outline', tint: 'bad' },
  pending: { icon: 'time-outline', tint: 'accent' },
  partial: { icon: 'contrast-outline', tint: 'accent' },
  paid: { icon: 'checkmark-circle', tint: 'good' },
};

export const formatStatus = ({ status, amountPaid, amountDue }: Dues) =>
  i18n.t(`finances.status.${status}`, {
    paid: formatShortAmount(amountPaid),
    due: formatShortAmount(amountDue),
  });

export const formatSignedAmount = ({ kind, amount }: LedgerEntry, currency: string) =>
  `${kind === 'income' ? '+' : '-'}${formatMoney(amount, currency)}`;

export const formatEntryDate = ({ date }: LedgerEntry) => formatCalendarDate(date, 'd MMM yyyy');

/** The month that a payment's entry is for, or the note of any other entry. */
export function describeEntry({ duesMonth, isRemainder, note }: LedgerEntry) {
  if (!duesMonth) return note;
  const month = formatCalendarDate(duesMonth, 'MMMM');
  return i18n.t(isRemainder ? 'finances.ledger.remainder' : 'finances.ledger.dues', { month });
}
