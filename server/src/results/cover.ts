import type { Change } from '../db';
import { deletePhoto, photoUrl, storePhoto, type EncodedPhoto } from '../photos';
import { changeSheet } from '../sheet';

/** Replaces the cover with `photo`, or removes it if `photo` is null. Deletes the previous one. */
export async function setCover(change: Change, matchdayId: string, photo: EncodedPhoto | null) {
  const { db } = change;
  const sheet = await changeSheet(change, matchdayId);
  const { groupId } = sheet;
  const previous = await db
    .selectFrom('matchdays')
    .select('coverPhotoId')
    .where('id', '=', matchdayId)
    .executeTakeFirstOrThrow();

  const coverPhotoId = photo && (await storePhoto(db, photo, { groupId }));
  await db.updateTable('matchdays').set({ coverPhotoId }).where('id', '=', matchdayId).execute();
  await deletePhoto(db, previous.coverPhotoId);
  change.publish({ type: 'matchday.changed', groupId, matchdayId });
  return { ...sheet, coverPhotoUrl: photoUrl(coverPhotoId) };
}
