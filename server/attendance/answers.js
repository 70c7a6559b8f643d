import { sql } from 'kysely';
import { isAttendanceOpen } from '../../rules/attendance.js';
import { CHAT_OPEN_AFTER_END_MS } from '../../rules/limits.js';
import { lockMeetups } from '../meetupStore/locks.js';
import { defineRefusals } from '../runtime/Refusal.js';
import { readPeople } from '../users/publicProfile.js';
import { heldSeatAtEnd } from '../users/trackRecord.js';
import { announceAccountChange } from '../users/users.js';

const refuseAnswer = defineRefusals({
  not_member: [403, 'Only those who were in the meetup can say who came.'],
  attendance_closed: [409, 'Attendance is asked from the end of a meetup until its chat closes.'],
  not_participant: [409, 'Name only other people who were in this meetup.'],
});

/** The participations of those who were members when the meetup ended. */
export const readRoster = (db, meetupId) =>
  db
    .selectFrom('participations as seat')
    .innerJoin('meetups', 'meetups.id', 'seat.meetupId')
    .select(['seat.userId', 'seat.attendance'])
    .where('seat.meetupId', '=', meetupId)
    .where(heldSeatAtEnd('seat'))
    .execute();

/** The meetups about which someone is asked now, latest first, with their answer so far. */
export async function readQuestions(db, userId, now) {
  const { rows } = await sql`
    select meetups.id as meetup_id, title, absent_ids,
      array(select user_id from participations other
        where other.meetup_id = meetups.id and other.user_id <> ${userId}
          and ${heldSeatAtEnd('other')}
          and not exists (
            select from blocks where blocker_id = ${userId} and blocked_id = other.user_id)
        order by joined_seq) as other_ids
    from participations seat join meetups on meetups.id = seat.meetup_id
      left join attendance_answers using (meetup_id, user_id)
    where seat.user_id = ${userId} and ${heldSeatAtEnd('seat')}
      and end_at <= ${new Date(now)} and end_at > ${new Date(now - CHAT_OPEN_AFTER_END_MS)}
      and cancelled_at is null and hidden_at is null
    order by end_at desc, meetups.id`.execute(db);
  const asked = rows.filter(({ otherIds }) => otherIds.length > 0);
  const personOf = await readPeople(
    db,
    asked.flatMap(({ otherIds }) => otherIds)
  );
  return asked.map((row) => ({ ...row, people: row.otherIds.map(personOf) }));
}

/** A later answer replaces the earlier one. */
export async function saveAnswer(tx, meetupId, userId, absentIds) {
  const [meetup] = await lockMeetups(tx, [meetupId]);
  const roster = await readRoster(tx.db, meetupId);
  const own = roster.find((seat) => seat.userId === userId);
  if (!own) throw refuseAnswer('not_member');
  // A node whose clock is ahead of this one's may have settled it already.
  if (own.attendance || roster.length < 2 || !isAttendanceOpen(meetup, tx.now)) {
    throw refuseAnswer('attendance_closed');
  }
  const isOther = (id) => id !== userId && roster.some((seat) => seat.userId === id);
  if (!absentIds.every(isOther)) throw refuseAnswer('not_participant');
  await tx.db
    .insertInto('attendanceAnswers')
    .values({ meetupId, userId, absentIds })
    .onConflict((conflict) => conflict.columns(['meetupId', 'userId']).doUpdateSet({ absentIds }))
    .execute();
  announceAccountChange(tx, [userId], { changed: 'attendance' });
}
