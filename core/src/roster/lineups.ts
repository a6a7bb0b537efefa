import { Refusal } from '../refusals/refusal';
import type { Fixture, MatchdaySheet } from '../wire';
import { findPlayerTeam } from './queries';

const hasEvents = ({ events }: Fixture, membershipId: string) =>
  events.some((event) => event.playerId === membershipId || event.assistId === membershipId);

const removeFromLineup = (fixture: Fixture, membershipId: string): Fixture => ({
  ...fixture,
  lineup: fixture.lineup.filter((entry) => entry.membershipId !== membershipId),
});

/** Makes the live fixture's lineup agree with the player's team. Other fixtures are unchanged. */
export function syncLiveLineup(sheet: MatchdaySheet, membershipId: string): MatchdaySheet {
  const teamId = findPlayerTeam(sheet, membershipId)?.id;
  const fixtures = sheet.fixtures.map((fixture) => {
    if (fixture.state !== 'live') return fixture;
    const withoutPlayer = removeFromLineup(fixture, membershipId);
    if (teamId === fixture.homeTeamId || teamId === fixture.awayTeamId)
      return { ...fixture, lineup: [...withoutPlayer.lineup, { membershipId, teamId }] };
    // A player with events has played in this fixture, so it still counts for them.
    return hasEvents(fixture, membershipId) ? fixture : withoutPlayer;
  });
  return { ...sheet, fixtures };
}

/** For a no-show, who played in no fixture. Throws if an event names the player. */
export function removeFromAllLineups(sheet: MatchdaySheet, membershipId: string): MatchdaySheet {
  if (sheet.fixtures.some((fixture) => hasEvents(fixture, membershipId)))
    throw new Refusal('no_show_has_events');
  const fixtures = sheet.fixtures.map((fixture) => removeFromLineup(fixture, membershipId));
  return { ...sheet, fixtures };
}
