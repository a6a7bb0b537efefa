import type { User } from '@fullside/core/wire';
import type { Db } from '../db';
import { photoUrl } from '../photos';

export async function readUser(db: Db, userId: string): Promise<User> {
  const { photoId, createdAt, ...user } = await db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'photoId', 'emailNotices', 'createdAt'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...user, photoUrl: photoUrl(photoId), createdAt: createdAt.toISOString() };
}

export async function findOrCreateUser(db: Db, email: string, now: Date) {
  const { id } = await db
    .insertInto('users')
    .values({ email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
