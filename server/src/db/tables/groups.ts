import type { Role } from '@fullside/core';
import type { Generated, Selectable } from 'kysely';
import type { Timestamp } from './columns';

type Memberships = {
  id: Generated<string>;
  groupId: string;
  userId: string | null;
  /** Only for a player without an account; an account's name is its own. */
  name: string | null;
  role: Generated<Role>;
  isRegular: Generated<boolean>;
  skill: Generated<number>;
  active: Generated<boolean>;
  /** Removed by an admin, so the invite code doesn't let them back in. */
  removed: Generated<boolean>;
  /** The one matchday that a guest belongs to. */
  guestOf: string | null;
  joinedAt: Timestamp;
};

export type PhotoKind = 'cover' | 'receipt' | 'avatar';

export type GroupTables = {
  groups: {
    id: Generated<string>;
    name: string;
    currency: string;
    timeZone: string;
    checkInEnabled: Generated<boolean>;
    checkInWindowMin: Generated<number>;
    defaultSpotLimit: Generated<number>;
    priorityWindowHours: Generated<number>;
    monthlyDues: Generated<number>;
    rules: Generated<string>;
    inviteCode: string;
    createdAt: Timestamp;
  };
  memberships: Memberships;
  /** A view: each membership with the name and photo that it shows. */
  players: Selectable<Memberships> & {
    displayName: string;
    photoId: string | null;
    email: string | null;
  };
  claims: {
    id: Generated<string>;
    groupId: string;
    userId: string;
    membershipId: string;
    /** A declined claim is kept until the claimant has seen the answer. */
    declined: Generated<boolean>;
    createdAt: Timestamp;
  };
  photos: {
    id: Generated<string>;
    kind: PhotoKind;
    groupId: string | null;
    ownerId: string | null;
    image: Buffer;
    thumbnail: Buffer;
  };
  subscriptions: {
    purchaseToken: string;
    groupId: string | null;
    plan: Generated<'pro'>;
    expiresAt: Timestamp;
  };
  usageCounters: { groupId: string; month: string; matchdaysCreated: number };
};
