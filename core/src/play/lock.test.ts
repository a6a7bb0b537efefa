import { applyActions, applyAnswers, createConfirmedSheet, createTeams } from '@fullside/test';
import { expect, test } from 'vitest';
import { Refusal } from '../refusals/refusal';
import { standingOf } from '../spots';

const rosters = ['AB', 'CD'];
const sheet = createConfirmedSheet(rosters);
const teams = createTeams(rosters);

const lockTeams = (current, body) => applyActions(current, [{ type: 'lock', body }]);

test('Lock stores the teams', () => {
  expect(lockTeams(sheet, { teams })).toMatchObject({ state: 'locked', teams });
});

test('Lock orders the players by name, which hides the order of their ratings', () => {
  expect(lockTeams(sheet, { teams: createTeams(['BA', 'DC']) }).teams).toEqual(teams);
});

test.each([
  ['in', 'E'],
  ['out', 'A'],
])('the teams are stale after an answer of "%s"', (status, membershipId) => {
  const changed = applyAnswers(sheet, status, [membershipId]);
  expect(() => lockTeams(changed, { teams })).toThrow(new Refusal('teams_stale'));
});

test('allowStale keeps the teams although the confirmed list changed', () => {
  const changed = applyAnswers(sheet, 'out', ['A']);
  expect(lockTeams(changed, { teams, allowStale: true }).teams).toEqual(teams);
});

test('allowStale confirms a player on the teams who has answered Out', () => {
  const changed = applyAnswers(sheet, 'out', ['A']);

  expect(standingOf(lockTeams(changed, { teams, allowStale: true }), 'A').status).toBe('in');
});

test('the teams may leave out a confirmed player who is in confirmedIds', () => {
  const changed = applyAnswers(sheet, 'in', ['E']);
  expect(lockTeams(changed, { teams, confirmedIds: [...'ABCDE'] }).state).toBe('locked');
});

test.each([
  ['teams_uneven', ['ABC', 'D']],
  ['player_in_two_teams', ['AB', 'BCD']],
  ['unknown_player', ['AB', 'CZ']],
  ['wrong_team_count', ['AB', 'C', 'D']],
  ['not_enough_players', ['AB', 'C']],
  ['teams_stale', ['AB', 'CE']],
])('Lock refuses with %s for the teams %j', (code, invalidRosters) => {
  const body = { teams: createTeams(invalidRosters), confirmedIds: [...'ABCD'] };
  expect(() => lockTeams(sheet, body)).toThrow(expect.objectContaining({ code }));
});

test('a second Lock with other teams is refused', () => {
  const otherTeams = teams.map((team) => ({ ...team, id: `other-${team.id}` }));
  expect(() => lockTeams(lockTeams(sheet, { teams }), { teams: otherTeams })).toThrow(
    new Refusal('teams_locked'),
  );
});

test('Start is refused before Lock', () => {
  expect(() => applyActions(sheet, [{ type: 'start', body: {} }])).toThrow(
    new Refusal('teams_not_locked'),
  );
});

test('a cancelled matchday cannot be locked', () => {
  expect(() => lockTeams({ ...sheet, state: 'cancelled' }, { teams })).toThrow(
    new Refusal('matchday_not_on'),
  );
});
