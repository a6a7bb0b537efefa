import { currencyDigits, parseAmount, Refusal } from '@fullside/core';
import type { GroupChanges } from '@fullside/core/wire';
import type { Change } from '../db';
import { freezePastDues, hasRecordedMoney } from '../finances';
import { changeGroupSheets, lockGroup } from '../sheet';

/** Keeps the nominal amount: 2000 minor units of EUR (20.00) become 20 of JPY. */
const rescaleAmount = (minorUnits: number, fromCurrency: string, toCurrency: string) =>
  Math.round((minorUnits * 10 ** currencyDigits(toCurrency)) / 10 ** currencyDigits(fromCurrency));

export async function updateGroup(change: Change, groupId: string, changes: GroupChanges) {
  const { db } = change;
  const group = await lockGroup(change, groupId);
  await freezePastDues(change, groupId);

  const currency = changes.currency ?? group.currency;
  if (currency !== group.currency && (await hasRecordedMoney(db, groupId))) {
    throw new Refusal('currency_in_use');
  }
  const monthlyDues =
    changes.monthlyDues === undefined
      ? rescaleAmount(group.monthlyDues, group.currency, currency)
      : parseAmount(changes.monthlyDues, currency);

  await changeGroupSheets(change, groupId, () =>
    db
      .updateTable('groups')
      .set({ ...changes, monthlyDues })
      .where('id', '=', groupId)
      .execute(),
  );
}
