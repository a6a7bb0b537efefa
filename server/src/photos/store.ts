import { sql } from 'kysely';
import type { Db } from '../db';
import type { EncodedPhoto } from './encode';

export const photoPath = '/photos/';

export const photoUrl = (photoId: string | null) => photoId && photoPath + photoId;

/** `photoUrl` for rows that PostgreSQL builds as JSON. */
export const photoUrlSql = (column: string) =>
  sql<string | null>`${sql.lit(photoPath)} || ${sql.ref(column)}`;

/** A cover has a group, an avatar an owner, and a receipt both. Deleting either deletes it. */
export async function storePhoto(
  db: Db,
  photo: EncodedPhoto,
  belongsTo: { groupId?: string; ownerId?: string },
) {
  const { id } = await db
    .insertInto('photos')
    .values({ ...photo, ...belongsTo })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function deletePhoto(db: Db, photoId: string | null) {
  if (photoId) await db.deleteFrom('photos').where('id', '=', photoId).execute();
}

/** Covers are for members, receipts for the payer and admins, avatars for fellow players. */
export async function readPhoto(
  db: Db,
  userId: string,
  photoId: string,
  size: 'image' | 'thumbnail',
) {
  const { rows } = await sql<{ bytes: Buffer }>`
    select ${sql.ref(size)} as bytes from photos p
    where p.id = ${photoId} and (p.owner_id = ${userId} or exists (
      select from memberships m
      where m.user_id = ${userId} and m.active and case p.kind
        when 'cover' then m.group_id = p.group_id
        when 'receipt' then m.group_id = p.group_id and m.role = 'admin'
        when 'avatar' then m.group_id in (select group_id from memberships where user_id = p.owner_id)
      end))
  `.execute(db);
  return rows[0]?.bytes;
}
