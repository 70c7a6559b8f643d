import { notify } from '../notifications/notify.js';
import { announceTouched } from '../meetupStore/changes.js';
import { endPendingRequests } from './seats.js';

const EVERY_MS = 5000;
const BATCH = 50;

/** Rows that another node or a writer holds are left for the next round. */
const claimMeetups = (db) =>
  db.selectFrom('meetups').select(['id', 'memberIds']).limit(BATCH).forNoKeyUpdate().skipLocked();

async function rejectUnansweredRequests(tx) {
  const withRequests = tx.db
    .selectFrom('participations')
    .select('meetupId')
    .where('state', '=', 'pending');
  const meetups = await claimMeetups(tx.db)
    .where('id', 'in', withRequests)
    .where('startAt', '<=', new Date(tx.now))
    .execute();
  for (const meetup of meetups) {
    const requesters = await endPendingRequests(tx, meetup, 'rejected');
    await notify(tx, requesters, { kind: 'request_rejected', meetupId: meetup.id });
    announceTouched(tx, meetup);
  }
  return meetups.length;
}

export default async function startJobs(api) {
  const { jobs, inTransaction } = api.services;
  jobs.add('reject unanswered requests', EVERY_MS, async () => {
    while ((await inTransaction(rejectUnansweredRequests)) === BATCH);
  });
}
