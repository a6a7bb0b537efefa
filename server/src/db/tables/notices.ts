import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';
import type { Timestamp } from './columns';

export type NoticeTables = {
  notices: {
    id: Generated<string>;
    sequence: GeneratedAlways<number>;
    userId: string;
    groupId: string;
    matchdayId: string | null;
    kind: string;
    params: JSONColumnType<Record<string, string | number>>;
    onceKey: string | null;
    createdAt: Timestamp;
    readAt: Timestamp | null;
    mailedAt: Timestamp | null;
    pushedAt: Timestamp | null;
  };
};
