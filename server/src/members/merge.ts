import {
  defaultSkill,
  orderMergePair,
  Refusal,
  removeFromRoster,
  selectRedundantId,
} from '@fullside/core';
import { min } from 'date-fns/min';
import { sql } from 'kysely';
import type { Change } from '../db';
import { mergeDues } from '../finances';
import { changeGroupSheets, changeSheet, loadSheets, lockGroup } from '../sheet';
import { declineClaimsOn } from './claims';
import { readActiveMember, type MemberRow } from './queries';

/** `source` is deleted, and `target` receives its history. */
type MergePair = { source: MemberRow; target: MemberRow };

/** Every column that references a membership, except those that `mergeDues` updates. */
export const membershipReferences = [
  ['claims', 'membership_id'],
  ['lineups', 'membership_id'],
  ['match_events', 'assist_id'],
  ['match_events', 'player_id'],
  ['rsvps', 'answered_by'],
  ['rsvps', 'membership_id'],
  ['spot_log', 'actor_id'],
  ['spot_log', 'membership_id'],
  ['team_players', 'membership_id'],
  ['votes', 'nominee_id'],
  ['votes', 'voter_id'],
] as const;

const selectMatchdayIds = (membershipId: string) => sql`(
  select matchday_id from rsvps where membership_id = ${membershipId}
  union select matchday_id from team_players where membership_id = ${membershipId}
  union select matchday_id from lineups join fixtures on id = fixture_id
    where membership_id = ${membershipId})`;

/** Leaves one entry on each matchday that lists both rows. */
async function removeRedundantEntries(change: Change, { source, target }: MergePair) {
  const { db } = change;
  const { rows } = await sql<{ matchdayId: string }>`
    ${selectMatchdayIds(source.id)} intersect ${selectMatchdayIds(target.id)}
  `.execute(db);
  const sheets = await loadSheets(
    db,
    rows.map((row) => row.matchdayId),
  );

  for (const sheet of sheets) {
    const membershipId = selectRedundantId(sheet, source.id, target.id);
    await changeSheet(change, sheet.id, (current) => removeFromRoster(current, membershipId));
    await db
      .deleteFrom('spotLog')
      .where((where) => where.and({ matchdayId: sheet.id, membershipId }))
      .execute();
  }
}

async function reassignReferences({ db }: Change, { source, target }: MergePair) {
  // A vote for the other row would become a vote for oneself.
  await db
    .deleteFrom('votes')
    .where((where) => where.and({ voterId: target.id, nomineeId: source.id }))
    .execute();
  for (const [table, column] of membershipReferences) {
    await sql`
      update ${sql.table(table)} set ${sql.ref(column)} = ${target.id}
      where ${sql.ref(column)} = ${source.id}
    `.execute(db);
  }
  // A player is in one squad per tournament, so the target stays in the squad that it has.
  await sql`
    update squads s set membership_ids = case
      when exists (
        select from squads where tournament_id = s.tournament_id and ${target.id} = any(membership_ids))
      then array_remove(membership_ids, ${source.id})
      else array_replace(membership_ids, ${source.id}, ${target.id})
    end
    where ${source.id} = any(membership_ids)
      and tournament_id in (select id from tournaments where group_id = ${source.groupId})
  `.execute(db);
}

async function combineRows({ db }: Change, { source, target }: MergePair) {
  await db
    .updateTable('memberships')
    .set({
      isRegular: target.isRegular || source.isRegular,
      skill: target.skill === defaultSkill ? source.skill : target.skill,
      joinedAt: min([target.joinedAt, source.joinedAt]),
    })
    .where('id', '=', target.id)
    .execute();
  await db.deleteFrom('memberships').where('id', '=', source.id).execute();
}

/** Merges two rows of one person. The row with the account is kept, or else `membershipId`. */
export async function mergeMembers(
  change: Change,
  groupId: string,
  membershipId: string,
  duplicateId: string,
) {
  if (membershipId === duplicateId) throw new Refusal('merge_same_member');
  await lockGroup(change, groupId);
  const member = await readActiveMember(change.db, groupId, membershipId);
  const duplicate = await readActiveMember(change.db, groupId, duplicateId);
  if (member.userId && duplicate.userId) throw new Refusal('merge_two_accounts');
  const { source, target } = orderMergePair(member, duplicate);

  await changeGroupSheets(change, groupId, async () => {
    await removeRedundantEntries(change, { source, target });
    await mergeDues(change, source.id, target.id);
    await reassignReferences(change, { source, target });
    await combineRows(change, { source, target });
    if (target.userId) await declineClaimsOn(change.db, target.id);
  });
  return readActiveMember(change.db, groupId, target.id);
}
