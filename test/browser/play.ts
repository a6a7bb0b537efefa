import type { Page } from '@playwright/test';
import { createTestGroup, startMatchday, type TestServer } from '../support';

/** Starts a matchday whose teams take the players in order: Ana, Bruno, … are Orange. */
export async function createStartedMatchday(
  server: TestServer,
  { teamSize = 2, teamCount = 2 } = {},
) {
  const group = await createTestGroup(server, { memberCount: teamSize * teamCount - 1 });
  const { id } = await group.createMatchday({ teamCount }, group.players);
  const teams = Array.from({ length: teamCount }, (_, index) =>
    group.players.slice(index * teamSize, (index + 1) * teamSize),
  );
  const matchday = await startMatchday(group.admin, id, teams);
  return { ...group, matchday, fixtureId: matchday.fixtures[0]!.id };
}

/** `label` reads "Orange 2, Blue 1", or "Orange v Blue" before kickoff. */
export const getScoreboard = (page: Page, label: string) =>
  page.getByRole('status', { name: label, exact: true });
