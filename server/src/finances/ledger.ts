import { duesCategory, findCategory, parsePositiveAmount, toDecimal } from '@fullside/core';
import type { NewLedgerEntry } from '@fullside/core/wire';
import { sql } from 'kysely';
import type { Change, Db } from '../db';
import { pageOfRows } from '../http';
import { lockGroup } from '../sheet';
import { notifyPayer } from './payment-notices';
import { reversePayment } from './payment-review';
import { lockPayment } from './payment-rows';
import { readCategoryTotals } from './totals';

const pageSize = 30;

const selectEntries = (db: Db, groupId: string) =>
  db
    .selectFrom('ledgerEntries as e')
    .innerJoin('groups as g', 'g.id', 'e.groupId')
    .leftJoin('duesPayments as d', 'd.id', 'e.paymentId')
    .leftJoin('players as p', 'p.id', 'd.membershipId')
    .selectAll('e')
    .select([
      'g.currency',
      'd.month as duesMonth',
      'p.displayName as payerName',
      sql<boolean>`exists (select from ledger_entries
        where payment_id = e.payment_id and sequence < e.sequence)`.as('isRemainder'),
    ])
    .where('e.groupId', '=', groupId);

const readEntryRow = (db: Db, groupId: string, entryId: string) =>
  selectEntries(db, groupId).where('e.id', '=', entryId).executeTakeFirstOrThrow();

type EntryRow = Awaited<ReturnType<typeof readEntryRow>>;

const toLedgerEntry = (row: EntryRow) => ({ ...row, amount: toDecimal(row.amount, row.currency) });

/** Newest date first. Voided entries are included. */
export async function readLedger(db: Db, groupId: string, cursor?: string) {
  const rows = await selectEntries(db, groupId)
    .$if(cursor !== undefined, (query) =>
      query.where(sql<boolean>`(e.date, e.sequence) <
        (select date, sequence from ledger_entries where id = ${cursor} and group_id = ${groupId})`),
    )
    .orderBy('e.date', 'desc')
    .orderBy('e.sequence', 'desc')
    .limit(pageSize + 1)
    .execute();
  return pageOfRows(rows.map(toLedgerEntry), pageSize);
}

/** Reuses the spelling of a matching category, so that its entries are totalled together. */
export async function addEntry(change: Change, groupId: string, input: NewLedgerEntry) {
  const { db, now } = change;
  const { currency } = await lockGroup(change, groupId);
  const amount = parsePositiveAmount(input.amount, currency);
  const categories = (await readCategoryTotals(db, groupId)).map(({ category }) => category);
  const category = findCategory([duesCategory, ...categories], input.category) ?? input.category;

  const { id } = await db
    .insertInto('ledgerEntries')
    .values({ ...input, groupId, amount, category, createdAt: now })
    .returning('id')
    .executeTakeFirstOrThrow();
  change.publish({ type: 'payment.changed', groupId });
  return toLedgerEntry(await readEntryRow(db, groupId, id));
}

/** Voiding a remainder makes its payment short again. Voiding the first entry reverses it all. */
async function voidPayment(change: Change, entry: EntryRow, paymentId: string, reason: string) {
  const { terms, payment } = await lockPayment(change, entry.groupId, paymentId);
  if (!entry.isRemainder) {
    await reversePayment(change, terms, payment, reason);
    await change.db
      .updateTable('ledgerEntries')
      .set({ voidReason: reason })
      .where('paymentId', '=', paymentId)
      .where('voidReason', 'is', null)
      .execute();
  }
  const voidedPart = { ...payment, amount: entry.amount };
  await notifyPayer(change, voidedPart, terms.currency, { kind: 'payment_voided', reason });
}

/** Idempotent: a voided entry keeps its first reason. */
export async function voidEntry(change: Change, groupId: string, entryId: string, reason: string) {
  const { db } = change;
  await lockGroup(change, groupId);
  const entry = await readEntryRow(db, groupId, entryId);
  if (entry.voidReason !== null) return toLedgerEntry(entry);

  await db
    .updateTable('ledgerEntries')
    .set({ voidReason: reason })
    .where('id', '=', entryId)
    .execute();
  if (entry.paymentId) await voidPayment(change, entry, entry.paymentId, reason);
  change.publish({ type: 'payment.changed', groupId });
  return toLedgerEntry({ ...entry, voidReason: reason });
}
