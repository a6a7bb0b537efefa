import type { UserChanges } from '@fullside/core/wire';
import { readUser } from '../auth';
import type { Change } from '../db';
import { deletePhoto, storePhoto, type EncodedPhoto } from '../photos';

async function publishProfileChange({ db, publish }: Change, userId: string) {
  const memberships = await db
    .selectFrom('memberships')
    .select('groupId')
    .where('userId', '=', userId)
    .execute();
  for (const { groupId } of memberships) publish({ type: 'resync', groupId });
}

export async function updateProfile(change: Change, userId: string, changes: UserChanges) {
  const { db } = change;
  if (Object.keys(changes).length > 0) {
    await db.updateTable('users').set(changes).where('id', '=', userId).execute();
  }
  if (changes.displayName) await publishProfileChange(change, userId);
  return readUser(db, userId);
}

/** Replaces the user's photo, or removes it if `photo` is null. */
export async function setProfilePhoto(change: Change, userId: string, photo: EncodedPhoto | null) {
  const { db } = change;
  const previous = await db
    .selectFrom('users')
    .select('photoId')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const photoId = photo && (await storePhoto(db, photo, { ownerId: userId }));
  await db.updateTable('users').set({ photoId }).where('id', '=', userId).execute();
  await deletePhoto(db, previous.photoId);
  await publishProfileChange(change, userId);
  return readUser(db, userId);
}
