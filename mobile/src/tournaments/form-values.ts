import { balanceTeams, limits, type TournamentFormat } from '@fullside/core';
import type { Membership, NewTournament, TournamentMatchdayBody } from '@fullside/core/wire';
import { array, mixed, object } from 'yup';
import { requiredString, type Form } from '../components/form';
import { i18n } from '../i18n';

export type TeamValues = NewTournament['teams'][number];

export type TournamentValues = {
  name: string;
  format: TournamentFormat;
  teams: TeamValues[];
  startMatchday: TournamentMatchdayBody | null;
};
export type TournamentForm = Form<TournamentValues>;

export const tournamentSchema = object({
  name: requiredString(limits.nameLength),
  teams: array(
    object({
      name: requiredString(limits.nameLength),
      membershipIds: array().min(1, () => i18n.t('tournaments.form.playersMissing')),
    }),
  ),
  startMatchday: mixed().required(() => i18n.t('tournaments.form.startMatchdayMissing')),
});

/** Keeps the first `teamCount` teams, and appends empty ones up to that count. */
export const resizeTeams = (teams: TeamValues[], teamCount: number): TeamValues[] =>
  Array.from(
    { length: teamCount },
    (_, index) =>
      teams[index] ?? {
        name: i18n.t('tournaments.form.defaultTeamName', { number: index + 1 }),
        membershipIds: [],
      },
  );

/** Moves the player into the team at `teamIndex`, or removes them if they are in it already. */
export const togglePlayer = (teams: TeamValues[], teamIndex: number, membershipId: string) =>
  teams.map((team, index) => {
    const otherIds = team.membershipIds.filter((id) => id !== membershipId);
    const isAdded = index === teamIndex && !team.membershipIds.includes(membershipId);
    return { ...team, membershipIds: isAdded ? [...otherIds, membershipId] : otherIds };
  });

/** Replaces every team's players with a split of `members` that is balanced by skill. */
export function splitMembers(teams: TeamValues[], members: Membership[]) {
  const ratings = members.map(({ id, skill = 0 }) => ({ membershipId: id, rating: skill }));
  const split = balanceTeams(ratings, teams.length);
  return teams.map((team, index) => ({ ...team, membershipIds: split[index] ?? [] }));
}
