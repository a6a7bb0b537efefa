import { searchable } from '@fullside/core';
import type { Group, Membership } from '@fullside/core/wire';
import { signUp, type Client } from '../client';
import type { MovableClock } from '../stand-ins/clock';
import type { Inbox } from '../stand-ins/inbox';

/** The running server that the seed writes to through its API. */
export type SeedTarget = { url: string; inbox: Inbox; clock: MovableClock };

/** `client` is missing for a player without an account. */
export type SeedPlayer = {
  membershipId: string;
  skill: number;
  isRegular: boolean;
  client?: Client;
};

export type SeedGroup = { id: string; timeZone: string; admin: Client; players: SeedPlayer[] };

export type PlayerProfile = {
  name: string;
  skill: number;
  isRegular: boolean;
  hasAccount: boolean;
};

function signUpPlayer({ url, inbox }: SeedTarget, name: string) {
  const [firstName] = searchable(name).split(' ');
  return signUp(url, inbox, `${firstName}@example.com`, name);
}

async function addPlayer(
  target: SeedTarget,
  admin: Client,
  group: Group,
  { name, hasAccount }: PlayerProfile,
) {
  if (name === admin.name) return { membershipId: group.viewer.membershipId, client: admin };
  if (!hasAccount) {
    const [membership] = await admin.post<[Membership]>(`/groups/${group.id}/members`, {
      names: [name],
    });
    return { membershipId: membership.id };
  }
  const client = await signUpPlayer(target, name);
  const { viewer } = await client.post<Group>('/groups/join', { code: group.inviteCode });
  return { membershipId: viewer.membershipId, client };
}

/** Buys 30 days of Pro from the local store. */
export async function purchasePro({ id, admin }: Pick<SeedGroup, 'id' | 'admin'>) {
  await admin.post(`/groups/${id}/subscription`, await admin.post('/dev/purchases'));
}

/** Creates a Pro group in Lisbon. The first of `profiles` is its admin. */
export async function createSeedGroup(
  target: SeedTarget,
  name: string,
  profiles: PlayerProfile[],
): Promise<SeedGroup> {
  const timeZone = 'Europe/Lisbon';
  const admin = await signUpPlayer(target, profiles[0]?.name ?? '');
  const group = await admin.post<Group>('/groups', { name, currency: 'EUR', timeZone });
  await purchasePro({ id: group.id, admin });

  const players: SeedPlayer[] = [];
  for (const profile of profiles) {
    const { skill, isRegular } = profile;
    const player = await addPlayer(target, admin, group, profile);
    await admin.patch(`/groups/${group.id}/members/${player.membershipId}`, { skill, isRegular });
    players.push({ ...player, skill, isRegular });
  }
  return { id: group.id, timeZone, admin, players };
}
