import { sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce.js';
import { notify } from '../notifications/notify.js';

// A block between two guests keeps neither out, since a refusal would point to the blocker.

const selectBlocks = compiledOnce(
  (db, memberIds, userId) => sql`select
    array(select blocked_id from blocks where blocker_id = ${userId} and blocked_id = any(${memberIds}))
      as blocked_ids,
    array(select blocker_id from blocks where blocked_id = ${userId} and blocker_id = any(${memberIds}))
      as blocker_ids`
);

/** The members whom the user blocks (`blockedIds`), and those who block the user (`blockerIds`). */
export const readBlocksAmong = async (db, meetup, userId) =>
  (await selectBlocks(db, meetup.memberIds, userId))[0];

const alertOf = (meetup, causeId, outcome) => ({
  kind: 'blocked_person_near',
  meetupId: meetup.id,
  causeId,
  data: { outcome },
});

/**
 * Whether the user must be warned before joining. The warning gives a member away, so one who blocks
 * the user too hears of it: once, however often the user tries.
 */
export async function warnOfBlockedMember(tx, meetup, userId) {
  const { blockedIds, blockerIds } = await readBlocksAmong(tx.db, meetup, userId);
  if (blockedIds.length === 0) return false;
  const { rows } = await sql`
    select unnest(${blockedIds.filter((id) => blockerIds.includes(id))}::uuid[]) as user_id
    except select user_id from notifications
    where meetup_id = ${meetup.id} and kind = 'blocked_person_near'
      and data ->> 'outcome' = 'warned'`.execute(tx.db);
  const givenAway = rows.map((row) => row.userId);
  await notify(tx, givenAway, alertOf(meetup, userId, 'warned'));
  return true;
}

/**
 * Tells `audience` of a newcomer, except across a block. Whoever blocks the newcomer is alerted, and
 * so is a newcomer who `wasApproved` beside someone they block, who may have come during the wait.
 */
export async function tellOfJoin(tx, meetup, userId, audience, { wasApproved } = {}) {
  const { blockedIds, blockerIds } = await readBlocksAmong(tx.db, meetup, userId);
  const unblocked = audience.filter((id) => ![...blockedIds, ...blockerIds].includes(id));
  await notify(tx, unblocked, { kind: 'participant_joined', meetupId: meetup.id, actorId: userId });
  const alerted = wasApproved && blockedIds.length > 0 ? [...blockerIds, userId] : blockerIds;
  await notify(tx, alerted, alertOf(meetup, userId, 'joined'));
}
