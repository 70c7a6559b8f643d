import { sql } from 'kysely';
import { settleMember } from '../../rules/attendance.js';
import { seoulDate } from '../../rules/seoulTime.js';
import { lockRows } from '../db/transactions.js';
import { announceProfileChange } from '../meetupStore/profileChanges.js';
import { blockedEitherWay } from '../users/blockedEitherWay.js';
import { updateUser } from '../users/users.js';
import { readRoster } from './answers.js';

async function readMembers(db, ids, day) {
  const { rows } = await sql`
    select id, manner_score, ${blockedEitherWay('users.id')} as blocked_either_way_ids,
      array(select by_id from manner_raises where user_id = users.id) as raiser_ids,
      exists(select from manner_raises where user_id = users.id and day = ${day}) as raised_today
    from users where id = any(${ids}) and purged_at is null`.execute(db);
  return rows;
}

/** It deletes the answers that it counts, so a second node finds none and changes nothing. */
export async function settleMeetup(tx, meetupId) {
  const { db } = tx;
  const memberIds = (await readRoster(db, meetupId)).map(({ userId }) => userId);
  await lockRows(db, 'users', memberIds);
  const [meetup] = await lockRows(db, 'meetups', [meetupId]);
  const answers = await db
    .deleteFrom('attendanceAnswers')
    .where('meetupId', '=', meetupId)
    .returningAll()
    .execute();
  if (answers.length === 0 || meetup.hiddenAt) return;

  const day = seoulDate(meetup.endAt);
  for (const member of await readMembers(db, memberIds, day)) {
    const { attendance, mannerScore, newRaiserIds } = settleMember(member, answers);
    const userId = member.id;
    await db
      .updateTable('participations')
      .set({ attendance })
      .where((eb) => eb.and({ meetupId, userId }))
      .execute();
    const raises = newRaiserIds.map((byId) => ({ userId, byId, day }));
    if (raises.length > 0) await db.insertInto('mannerRaises').values(raises).execute();
    if (mannerScore === member.mannerScore) continue;
    await updateUser(db, userId, { mannerScore });
    await announceProfileChange(tx, userId);
  }
}
