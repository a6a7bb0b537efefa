import { monthInZone, toWallTime } from '@fullside/core';
import type { SeedGroup, SeedPlayer, SeedTarget } from './players';

export const monthlyDues = '20.00';

/** Records the current month's expenses, and confirmed dues for each of `payers`. */
export async function recordMonthlyFinances(
  { clock }: SeedTarget,
  group: SeedGroup,
  payers: SeedPlayer[],
) {
  const { id, admin, timeZone } = group;
  const month = monthInZone(clock.now(), timeZone);
  const { date } = toWallTime(clock.now(), timeZone);

  for (const { membershipId } of payers) {
    await admin.post(`/groups/${id}/cash-payments`, {
      membershipId,
      month,
      amount: monthlyDues,
      method: 'Cash',
    });
  }
  for (const expense of [
    { amount: '180.00', category: 'Pitch', note: 'Campo da Luz, four Tuesdays' },
    { amount: '18.50', category: 'Equipment', note: 'Bibs and a new ball' },
  ]) {
    await admin.post(`/groups/${id}/ledger`, { ...expense, kind: 'expense', date });
  }
}
