import type { Generated } from 'kysely';
import type { Timestamp } from './columns';

export type AccountTables = {
  users: {
    id: Generated<string>;
    email: string;
    displayName: Generated<string>;
    photoId: string | null;
    emailNotices: Generated<boolean>;
    createdAt: Timestamp;
  };
  signInCodes: { email: string; codeHash: string; tries: Generated<number>; expiresAt: Timestamp };
  tokens: {
    id: Generated<string>;
    sessionId: string;
    userId: string;
    accessHash: string;
    refreshHash: string;
    used: boolean;
    issuedAt: Timestamp;
  };
  devices: { token: string; userId: string; sessionId: string; createdAt: Timestamp };
  rateLimits: { key: string; hits: number; resetsAt: Timestamp };
  idempotencyKeys: {
    userId: string;
    key: string;
    request: string;
    status: number | null;
    reply: string | null;
    createdAt: Timestamp;
  };
};
