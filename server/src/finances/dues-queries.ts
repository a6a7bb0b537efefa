import { addCalendarMonths, getDuesStatus, listMonths, toDecimal } from '@fullside/core';
import type { Dues, DuesGrid, Viewer } from '@fullside/core/wire';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db';
import { buildOpenDuesSql, type DuesTerms } from './dues-terms';
import { toPayment, type PaymentRow } from './payment-rows';

const monthsPerPage = 3;

type DuesRow = {
  membershipId: string;
  displayName: string;
  isRegular: boolean;
  month: string;
  amountDue: number;
  amountPaid: number;
  payment: PaymentRow | null;
};

/** Reads the dues of each (membership id, month) pair that `keys` selects. Skips guests. */
async function readDuesRows(db: Db, terms: DuesTerms, keys: RawBuilder<unknown>) {
  const { rows } = await sql<DuesRow>`
    select p.id as membership_id, p.display_name, p.is_regular, k.month,
      coalesce(frozen.amount, open_dues.amount, 0) as amount_due,
      (select coalesce(sum(amount), 0) from ledger_entries
        where payment_id = payment.id and void_reason is null) as amount_paid,
      to_json(payment) as payment
    from (${keys}) as k (membership_id, month)
    left join dues as frozen using (membership_id, month)
    left join (${buildOpenDuesSql(terms)}) as open_dues using (membership_id, month)
    join players p on p.id = k.membership_id and p.group_id = ${terms.groupId} and p.guest_of is null
    left join lateral (
      select * from dues_payments
      where membership_id = k.membership_id and month = k.month
      order by state = 'rejected', sequence desc
      limit 1
    ) as payment on true
    order by k.month, p.id
  `.execute(db);
  return rows;
}

/** Undefined if `membershipId` is a guest or belongs to another group. */
export async function readDuesRow(db: Db, terms: DuesTerms, membershipId: string, month: string) {
  const [row] = await readDuesRows(db, terms, sql`select ${membershipId}::uuid, ${month}::text`);
  return row;
}

function toDues(row: DuesRow, { currency }: DuesTerms, viewer: Viewer): Dues {
  const { membershipId, displayName, month, amountDue, amountPaid, payment } = row;
  const canSeePayment = viewer.role === 'admin' || viewer.membershipId === membershipId;
  return {
    membershipId,
    displayName,
    month,
    status: getDuesStatus(amountDue, amountPaid, payment?.state),
    amountDue: toDecimal(amountDue, currency),
    amountPaid: toDecimal(amountPaid, currency),
    amountRemaining: toDecimal(Math.max(amountDue - amountPaid, 0), currency),
    payment: payment && canSeePayment ? toPayment(payment, currency) : null,
  };
}

/** A regular can pay for the current month even while the group has no price. */
export const isPayable = (row: DuesRow, terms: DuesTerms) =>
  row.amountDue > 0 || (row.isRegular && row.month === terms.currentMonth);

/** The viewer's past months that are not settled, and the current month if it has dues. */
export async function readOwnDues(db: Db, terms: DuesTerms, viewer: Viewer) {
  const months = listMonths(terms.firstMonth, terms.currentMonth);
  const keys = sql`select ${viewer.membershipId}::uuid, unnest(${months}::text[])`;
  return (await readDuesRows(db, terms, keys)).flatMap((row) => {
    const dues = toDues(row, terms, viewer);
    if (dues.status === 'none' && !isPayable(row, terms)) return [];
    return dues.status === 'paid' && dues.month < terms.currentMonth ? [] : [dues];
  });
}

export async function readPendingDues(db: Db, terms: DuesTerms, viewer: Viewer) {
  const keys = sql`select membership_id, month from dues_payments
    where group_id = ${terms.groupId} and state = 'pending'`;
  return (await readDuesRows(db, terms, keys)).map((row) => toDues(row, terms, viewer));
}

/** One page of months up to `lastMonth`, with a row for each member who has dues in them. */
export async function readDuesGrid(
  db: Db,
  terms: DuesTerms,
  viewer: Viewer,
  lastMonth = terms.currentMonth,
): Promise<DuesGrid> {
  const { firstMonth, currentMonth, groupId } = terms;
  const previousLastMonth = addCalendarMonths(lastMonth, -monthsPerPage);
  const months = listMonths(firstMonth, currentMonth).filter(
    (month) => month > previousLastMonth && month <= lastMonth,
  );
  const keys = sql`select id, unnest(${months}::text[]) from memberships where group_id = ${groupId}`;

  const rowsById = new Map<string, DuesGrid['rows'][number]>();
  for (const duesRow of await readDuesRows(db, terms, keys)) {
    const { membershipId, displayName } = duesRow;
    const row = rowsById.get(membershipId) ?? { membershipId, displayName, dues: [] };
    row.dues.push(toDues(duesRow, terms, viewer));
    rowsById.set(membershipId, row);
  }
  return {
    months,
    rows: [...rowsById.values()]
      .filter(({ dues }) => dues.some(({ status }) => status !== 'none'))
      .sort((left, right) => left.displayName.localeCompare(right.displayName, 'en')),
    previousLastMonth: previousLastMonth >= firstMonth ? previousLastMonth : null,
    nextLastMonth: lastMonth < currentMonth ? addCalendarMonths(lastMonth, monthsPerPage) : null,
  };
}
