import { CHAT_OPEN_AFTER_END_MS } from '../../rules/limits.js';
import { inTurns } from '../runtime/inTurns.js';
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
    const due = await readDue(db, clock.now());
    await inTurns(jobs, due, ({ id }) => inTransaction((tx) => settleMeetup(tx, id)));
  });
}
