import { monthInZone } from '@fullside/core';
import type { Matchday } from '@fullside/core/wire';
import { addHours, subHours } from 'date-fns';
import { createPhotoForm } from '../client';
import { renderCoverPhoto } from './cover-photo';
import { monthlyDues, recordMonthlyFinances } from './finances';
import { scheduleMatchday, sendRsvps } from './matchdays';
import { createSeedGroup, purchasePro, type SeedGroup, type SeedTarget } from './players';
import { getKickoff, playSeason } from './season';

const skillsByName = {
  'Ana Ribeiro': 7,
  'Bruno Matos': 6,
  'Carla Nunes': 8,
  'Diogo Pires': 5,
  'Elena Petrova': 6,
  'Femi Adeyemi': 9,
  'Gustavo Lima': 4,
  'Hana Sato': 7,
  'Ivo Carvalho': 5,
  'Joana Sá': 6,
  'Kofi Mensah': 8,
  'Luís Tavares': 4,
  'Marta Queirós': 6,
  'Nuno Brito': 5,
  'Olga Novak': 7,
  'Pedro Antunes': 3,
  'Rita Gouveia': 6,
  'Samir Haddad': 7,
  'Tiago Reis': 5,
  'Vasco Moura': 4,
};
const regularCount = 12;
const accountCount = 18;
const seasonWeekCount = 12;

const rules = `Be on the pitch ten minutes before kickoff.
No slide tackles. Keepers rotate every ten minutes.
Can't come? Answer Out by noon, so that the next player can plan.`;

async function uploadCovers({ admin }: SeedGroup, matchdays: Matchday[]) {
  for (const [index, { id }] of matchdays.entries()) {
    const photo = await renderCoverPhoto({
      lighting: index % 2 ? 'day' : 'night',
      width: 1600,
      height: 1200,
    });
    await admin.put(`/matchdays/${id}/cover`, createPhotoForm(photo));
  }
}

async function openNextMatchday(target: SeedTarget, group: SeedGroup, now: Date) {
  const kickoff = getKickoff(now, 1) > addHours(now, 3) ? getKickoff(now, 1) : getKickoff(now, 2);
  const { id } = await scheduleMatchday(group, kickoff, { repeatsWeekly: true, spotLimit: 10 });
  await sendRsvps(target, group, id, group.players.slice(2, 11));
  await sendRsvps(target, group, id, group.players.slice(11, 12), 'out');
  await sendRsvps(target, group, id, group.players.slice(12, 16));
  return id;
}

/** Creates the sample group and its season. The clock ends at the time it had before. */
export async function seedSampleGroup(target: SeedTarget) {
  const now = target.clock.now();
  const profiles = Object.entries(skillsByName).map(([name, skill], index) => ({
    name,
    skill,
    isRegular: index < regularCount,
    hasAccount: index < accountCount,
  }));

  target.clock.set(getKickoff(now, -seasonWeekCount));
  const group = await createSeedGroup(target, 'Tuesday Night Football', profiles);
  await group.admin.patch(`/groups/${group.id}`, {
    rules,
    priorityWindowHours: 24,
    checkInEnabled: true,
  });

  const matchdays = await playSeason(target, group, now, seasonWeekCount);
  await uploadCovers(group, matchdays.slice(-3));

  target.clock.set(subHours(now, 1));
  await purchasePro(group);
  const openMatchdayId = await openNextMatchday(target, group, now);

  target.clock.set(now);
  const month = monthInZone(now, group.timeZone);
  await recordMonthlyFinances(target, group, group.players.slice(3, regularCount));
  await group.players[2]?.client?.post(`/groups/${group.id}/payments`, {
    month,
    amount: monthlyDues,
    method: 'Bank transfer',
  });
  return { ...group, openMatchdayId, finishedMatchdays: matchdays };
}
