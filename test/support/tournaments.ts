import type { TournamentFormat } from '@fullside/core';
import type { Matchday, Tournament } from '@fullside/core/wire';
import type { TestGroup } from './test-group';

const squadNames = ['Lions', 'Tigers', 'Bears', 'Wolves', 'Hawks', 'Foxes', 'Sharks', 'Owls'];

/** A request body that deals the group's players in turn into Lions, Tigers, Bears, Wolves… */
export function createTournamentBody(
  group: TestGroup,
  format: TournamentFormat,
  squadCount: number,
) {
  const teams = squadNames.slice(0, squadCount).map((name, squadIndex) => ({
    name,
    membershipIds: group.players
      .filter((_, index) => index % squadCount === squadIndex)
      .map(({ membershipId }) => membershipId),
  }));
  return { name: 'Winter Cup', format, teams };
}

/** Creates a tournament whose start matchday has every player confirmed. */
export async function createTestTournament(
  group: TestGroup,
  format: TournamentFormat,
  squadCount: number,
) {
  const { id: matchdayId } = await group.createMatchday({}, group.players);
  const body = { ...createTournamentBody(group, format, squadCount), matchdayId };
  const tournament = await group.admin.post<Tournament>(`/groups/${group.id}/tournaments`, body);
  const path = `/tournaments/${tournament.id}`;

  return {
    ...tournament,
    path,
    matchdayId,
    refetch: () => group.admin.get<Tournament>(path),

    /** Links a further matchday with every player confirmed, and returns its id. */
    async addMatchday() {
      const { id } = await group.createMatchday({}, group.players);
      await group.admin.post(`${path}/matchdays`, { matchdayId: id });
      return id;
    },

    /** Builds the teams of the squads in `names`, locks them and starts the matchday. */
    async startMatchday(names: string[], id = matchdayId) {
      const squads = tournament.squads.filter(({ name }) => names.includes(name));
      await group.admin.post(`/matchdays/${id}/teams`, {
        squadIds: squads.map((squad) => squad.id),
      });
      await group.admin.post(`/matchdays/${id}/lock`);
      return group.admin.post<Matchday>(`/matchdays/${id}/start`);
    },
  };
}
