import {
  addCalendarDays,
  createRandom,
  fromWallTime,
  monthInZone,
  shuffleItems,
} from '@fullside/core';
import type { Matchday, Tournament } from '@fullside/core/wire';
import { format, previousTuesday, subDays } from 'date-fns';
import { monthlyDues, recordMonthlyFinances } from './finances';
import { castVotes, playMatchday, scheduleMatchday, sendRsvps } from './matchdays';
import { purchasePro, type SeedGroup, type SeedPlayer, type SeedTarget } from './players';

const squadNames = ['Alfama', 'Belém', 'Chiado'];
const tournamentIntervalWeeks = 4;

/** 20:00 on the last Tuesday that is at least two days before `now`, plus `weekOffset` weeks. */
export function getKickoff(now: Date, weekOffset: number) {
  const lastTuesday = format(previousTuesday(subDays(now, 2)), 'yyyy-MM-dd');
  const date = addCalendarDays(lastTuesday, 7 * weekOffset);
  return fromWallTime({ date, time: '20:00' }, 'Europe/Lisbon') as Date;
}

function createTournament(group: SeedGroup, matchday: Matchday, attendees: SeedPlayer[]) {
  const teams = squadNames.map((name, squadIndex) => ({
    name,
    membershipIds: attendees
      .filter((_, index) => index % squadNames.length === squadIndex)
      .map(({ membershipId }) => membershipId),
  }));
  const name = `${format(matchday.startsAt, 'MMMM')} Cup`;
  return group.admin.post<Tournament>(`/groups/${group.id}/tournaments`, {
    name,
    format: 'league',
    teams,
    matchdayId: matchday.id,
  });
}

/**
 * Plays the `weekCount` Tuesdays before `now`, with votes and a tournament every fourth week.
 * Records the dues of each month except that of `now`.
 */
export async function playSeason(
  target: SeedTarget,
  group: SeedGroup,
  now: Date,
  weekCount: number,
) {
  const random = createRandom(7);
  const regulars = group.players.filter(({ isRegular }) => isRegular);
  const settledMonths = new Set([monthInZone(now, group.timeZone)]);
  const matchdays: Matchday[] = [];

  for (let index = 0; index < weekCount; index++) {
    const kickoff = getKickoff(now, index + 1 - weekCount);
    target.clock.set(subDays(kickoff, 5));
    await purchasePro(group);
    const month = monthInZone(target.clock.now(), group.timeZone);
    if (!settledMonths.has(month)) {
      await group.admin.patch(`/groups/${group.id}`, { monthlyDues });
      await recordMonthlyFinances(target, group, regulars);
      settledMonths.add(month);
    }

    const isTournament = index % tournamentIntervalWeeks === 1;
    const matchday = await scheduleMatchday(
      group,
      kickoff,
      isTournament ? { spotLimit: 15, teamCount: 3, matchLengthMin: 25 } : {},
    );
    const attendees = shuffleItems(group.players, random).slice(0, matchday.spotLimit);
    if (isTournament) await createTournament(group, matchday, attendees);
    await sendRsvps(target, group, matchday.id, attendees);
    const finished = await playMatchday(target, group, matchday.id, random);
    await castVotes(group, finished, random);
    matchdays.push(finished);
  }
  return matchdays;
}
