import { createTestGroup, getMembershipIds, startTestServer } from '@fullside/test';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.close());

/** Creates a group with the player "Rui", whom the user "Rui Costa" has claimed. */
async function createClaimedPlayer(otherNames = []) {
  const group = await createTestGroup(server);
  const path = `/groups/${group.id}`;
  const added = await group.admin.post(`${path}/members`, { names: ['Rui', ...otherNames] });
  const player = added.find(({ displayName }) => displayName === 'Rui');
  const claimPlayer = (user, membershipId = player.id) =>
    user.post('/groups/join', { code: group.inviteCode, membershipId });
  const claimant = await server.signUp('Rui Costa');
  const { claim } = await claimPlayer(claimant);
  return {
    ...group,
    path,
    player,
    claimant,
    claim,
    claimPlayer,
    claimPath: `${path}/claims/${claim.id}`,
  };
}

test('a claimant has no access before the confirmation', async () => {
  const { claimant, path } = await createClaimedPlayer();

  expect((await claimant.request('GET', path)).status).toBe(404);
});

test('the admin sees who claims which player', async () => {
  const { admin, claimant, path } = await createClaimedPlayer();

  expect(await admin.get(`${path}/claims`)).toMatchObject([
    { playerName: 'Rui', claimantName: 'Rui Costa', claimantEmail: claimant.email },
  ]);
});

test("a confirmed claimant takes over the player's row with its answers", async () => {
  const { admin, claimant, player, claimPath, createMatchday } = await createClaimedPlayer();
  const { id } = await createMatchday();
  await admin.put(`/matchdays/${id}/rsvp`, { status: 'in', membershipId: player.id });

  await admin.post(`${claimPath}/confirm`);

  const { viewer, confirmed } = await claimant.get(`/matchdays/${id}`);
  expect(getMembershipIds(confirmed)).toEqual([viewer.membershipId]);
});

test('a claim succeeds in a full group', async () => {
  const otherNames = Array.from({ length: 23 }, (_, index) => `Player ${index}`);
  const { admin, claimant, path, claimPath } = await createClaimedPlayer(otherNames);

  await admin.post(`${claimPath}/confirm`);

  expect(await claimant.get(path)).toMatchObject({ plan: 'free', memberCount: 25 });
});

test('of two claims on one player that are confirmed at once, one succeeds', async () => {
  const { admin, path, claim, claimPlayer } = await createClaimedPlayer();
  const rival = await claimPlayer(await server.signUp('Rui Silva'));

  const responses = await Promise.all(
    [claim, rival.claim].map(({ id }) => admin.request('POST', `${path}/claims/${id}/confirm`)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
});

test('the claimant sees a declined claim', async () => {
  const { admin, claimant, claimPath } = await createClaimedPlayer();

  await admin.post(`${claimPath}/decline`);

  expect(await claimant.get('/me/claims')).toMatchObject([{ claim: { declined: true } }]);
});

test('removing the player declines the claim', async () => {
  const { admin, claimant, path, player } = await createClaimedPlayer();

  await admin.delete(`${path}/members/${player.id}`);

  expect(await claimant.get('/me/claims')).toMatchObject([{ claim: { declined: true } }]);
});

test('joining as a new player withdraws the claim', async () => {
  const { admin, claimant, path, addMember } = await createClaimedPlayer();

  await addMember(claimant);

  expect(await admin.get(`${path}/claims`)).toEqual([]);
});

test('only the claimant can withdraw a claim', async () => {
  const { admin, claimant, claim } = await createClaimedPlayer();

  await admin.delete(`/me/claims/${claim.id}`);
  expect(await claimant.get('/me/claims')).toHaveLength(1);
  await claimant.delete(`/me/claims/${claim.id}`);
  expect(await claimant.get('/me/claims')).toHaveLength(0);
});

test('a member with an account cannot be claimed', async () => {
  const { admin, claimant, claimPlayer } = await createClaimedPlayer();

  await expect(claimPlayer(claimant, admin.membershipId)).rejects.toThrow('player_not_claimable');
});

test('guests and removed players are not offered', async () => {
  const { admin, claimant, path, player, inviteCode, createMatchday } = await createClaimedPlayer([
    'Zé',
  ]);
  await admin.post(`/matchdays/${(await createMatchday()).id}/guests`, { name: 'Guest' });
  await admin.delete(`${path}/members/${player.id}`);

  const { claimablePlayers } = await claimant.get(`/invites/${inviteCode}`);

  expect(claimablePlayers).toMatchObject([{ displayName: 'Zé' }]);
});
