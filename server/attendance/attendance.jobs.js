import { CHAT_OPEN_AFTER_END_MS } from '../../rules/limits.js';
import { settleMeetup } from './settlement.js';

const EVERY_MS = 20_000;

const readDue = (db, now) =>
  db
    .selectFrom('meetups')
    .select('id')
    .where('id', 'in', db.selectFrom('attendanceAnswers').select('meetupId'))
    .where('endAt', '<=', new Date(now - CHAT_OPEN_AFTER_END_MS))
    .orderBy('endAt')
    .orderBy('id')
    .execute();

export default async function attendanceJobs(api) {
  const { db, clock, jobs, inTransaction } = api.services;
  jobs.add('settle attendance', EVERY_MS, async () => {
    // One meetup that fails holds up no other.
    const failures = [];
    for (const { id } of await readDue(db, clock.now())) {
      await inTransaction((tx) => settleMeetup(tx, id)).catch((error) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  });
}
