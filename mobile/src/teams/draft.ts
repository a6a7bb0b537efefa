import {
  balanceTeams,
  buildSquadTeams,
  getCheckedInIds,
  getConfirmedIds,
  getTeamPlayerIds,
  hasSameIds,
  Refusal,
  selectRatings,
  suggestSquadIds,
  toTeamInputs,
  usesSquads,
} from '@fullside/core';
import type { Matchday, PlayerRating, TeamInput } from '@fullside/core/wire';

/** Which players the teams are built from. */
export type Selection = { checkedInOnly: boolean; absentIds: string[]; squadIds?: string[] };

/** Teams that the admin has changed or shared, and the confirmed list at that time. */
export type Arrangement = { teams: TeamInput[]; confirmedIds: string[] };

/** Without an `arrangement`, the teams follow the answers and the ratings. */
export type Draft = { selection: Selection; arrangement?: Arrangement };

export const emptyDraft: Draft = { selection: { checkedInOnly: false, absentIds: [] } };

export function getSelectedPlayerIds(matchday: Matchday, { checkedInOnly, absentIds }: Selection) {
  if (checkedInOnly && matchday.checkInWindowMin !== null) return getCheckedInIds(matchday);
  return getConfirmedIds(matchday).filter((id) => !absentIds.includes(id));
}

export const getSelectedSquadIds = (matchday: Matchday, { squadIds }: Selection) =>
  squadIds ?? suggestSquadIds(matchday);

function buildTeams(
  matchday: Matchday,
  ratings: PlayerRating[],
  selection: Selection,
): TeamInput[] {
  const playerIds = getSelectedPlayerIds(matchday, selection);
  if (!usesSquads(matchday))
    return toTeamInputs(balanceTeams(selectRatings(ratings, playerIds), matchday.teamCount));

  const confirmed = matchday.confirmed.filter((rsvp) => playerIds.includes(rsvp.membershipId));
  return buildSquadTeams({ ...matchday, confirmed }, getSelectedSquadIds(matchday, selection));
}

/** The teams for `selection`, or no teams and the rule's refusal. */
export function tryBuildTeams(matchday: Matchday, ratings: PlayerRating[], selection: Selection) {
  try {
    return { teams: buildTeams(matchday, ratings, selection), refusal: undefined };
  } catch (error) {
    if (error instanceof Refusal) return { teams: [], refusal: error };
    throw error;
  }
}

export function isArrangementStale(
  matchday: Matchday,
  arrangement: Arrangement,
  builtTeams: TeamInput[],
) {
  return (
    arrangement.teams.length !== builtTeams.length ||
    !hasSameIds(arrangement.confirmedIds, getConfirmedIds(matchday)) ||
    !hasSameIds(arrangement.teams.flatMap(getTeamPlayerIds), builtTeams.flatMap(getTeamPlayerIds))
  );
}

/** `playerIndex` is the position within the target team, and defaults to its end. */
export type PlayerMove = { membershipId: string; teamIndex: number; playerIndex?: number };

export function applyMove(
  teams: TeamInput[],
  { membershipId, teamIndex, playerIndex }: PlayerMove,
) {
  return teams.map((team, index) => {
    const players = team.players.filter((player) => player.membershipId !== membershipId);
    if (index === teamIndex) players.splice(playerIndex ?? players.length, 0, { membershipId });
    return { ...team, players };
  });
}
