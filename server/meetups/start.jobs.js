import { sql } from 'kysely';
import { REMINDER_LEAD_MS } from '../../rules/limits.js';
import { notify } from '../notifications/notify.js';
import { announceTouched } from './changes.js';
import { endPendingRequests } from './seats.js';

const EVERY_MS = 5000;
const BATCH = 50;

/** Rows that another node or a writer holds are left for the next round. */
const claimMeetups = (db) =>
  db.selectFrom('meetups').select(['id', 'memberIds']).limit(BATCH).forNoKeyUpdate().skipLocked();

async function rejectUnansweredRequests(work) {
  const withRequests = work.db
    .selectFrom('participations')
    .select('meetupId')
    .where('state', '=', 'pending');
  const meetups = await claimMeetups(work.db)
    .where('id', 'in', withRequests)
    .where('startAt', '<=', new Date(work.now))
    .execute();
  for (const meetup of meetups) {
    const requesters = await endPendingRequests(work, meetup, 'rejected');
    await notify(work, requesters, { kind: 'request_rejected', meetupId: meetup.id });
    announceTouched(work, meetup);
  }
  return meetups.length;
}

async function remindMembers(work) {
  const meetups = await claimMeetups(work.db)
    .where('startAt', '>', new Date(work.now))
    .where('startAt', '<=', new Date(work.now + REMINDER_LEAD_MS))
    .where('cancelledAt', 'is', null)
    .where('hiddenAt', 'is', null)
    .whereRef('remindedFor', 'is distinct from', 'startAt')
    .execute();
  for (const { id, memberIds } of meetups) {
    await work.db
      .updateTable('meetups')
      .set({ remindedFor: sql`start_at` })
      .where('id', '=', id)
      .execute();
    await notify(work, memberIds, { kind: 'meetup_reminder', meetupId: id });
  }
  return meetups.length;
}

export default async function startJobs(api) {
  const { jobs, inTransaction } = api.services;
  for (const runBatch of [rejectUnansweredRequests, remindMembers]) {
    jobs.add(runBatch.name, EVERY_MS, async () => {
      while ((await inTransaction(runBatch)) === BATCH);
    });
  }
}
