import { formatMoney, formatMonth } from '@fullside/core';
import type { Group, LedgerEntry } from '@fullside/core/wire';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Callout, Rows, Sheet } from '../../components/ui';
import { formatEntryDate } from '../format';
import { DetailRow } from './DetailRow';
import { VoidSheet } from './reason-sheets';

type EntrySheetProps = { group: Group; entry: LedgerEntry; onClose: () => void };

export function EntrySheet(props: EntrySheetProps) {
  const { group, entry, onClose } = props;
  const { payerName, duesMonth, note, voidReason } = entry;
  const { t } = useTranslation();
  const [isVoiding, setIsVoiding] = useState(false);
  if (isVoiding) return <VoidSheet {...props} />;

  const footer = group.viewer.role === 'admin' && !voidReason && (
    <Button variant="danger" label={t('finances.ledger.void')} onPress={() => setIsVoiding(true)} />
  );
  return (
    <Sheet
      title={formatMoney(entry.amount, group.currency)}
      subtitle={t(`finances.kind.${entry.kind}`)}
      footer={footer}
      onClose={onClose}
    >
      {voidReason ? (
        <Callout
          tint="muted"
          icon="ban-outline"
          title={t('finances.ledger.voided')}
          text={voidReason}
        />
      ) : null}
      <Rows>
        <DetailRow label={t('finances.fields.category')} value={entry.category} />
        {payerName ? <DetailRow label={t('finances.fields.player')} value={payerName} /> : null}
        {duesMonth ? (
          <DetailRow label={t('finances.fields.month')} value={formatMonth(duesMonth)} />
        ) : null}
        <DetailRow label={t('finances.fields.date')} value={formatEntryDate(entry)} />
        {note ? <DetailRow label={t('finances.fields.note')} value={note} /> : null}
      </Rows>
    </Sheet>
  );
}
