import { toDecimal, type LedgerKind } from '@fullside/core';
import type { Finances } from '@fullside/core/wire';
import type { Db } from '../db';
import type { Member } from '../http';
import { readOwnDues, readPendingDues } from './dues-queries';
import { readDuesTerms } from './dues-terms';
import { readCategoryTotals } from './totals';

export async function readFinances(db: Db, now: Date, viewer: Member): Promise<Finances> {
  const terms = await readDuesTerms(db, now, viewer.groupId);
  const { currency, firstMonth, currentMonth } = terms;
  const categories = await readCategoryTotals(db, viewer.groupId);
  const sumKind = (kind: LedgerKind) =>
    categories.filter((row) => row.kind === kind).reduce((sum, { total }) => sum + total, 0);
  const income = sumKind('income');
  const expenses = sumKind('expense');

  return {
    balance: toDecimal(income - expenses, currency),
    income: toDecimal(income, currency),
    expenses: toDecimal(expenses, currency),
    categories: categories.map((row) => ({ ...row, total: toDecimal(row.total, currency) })),
    firstMonth,
    currentMonth,
    ownDues: await readOwnDues(db, terms, viewer),
    pendingDues: viewer.role === 'admin' ? await readPendingDues(db, terms, viewer) : [],
  };
}
