import { HOUR_MS } from '../../rules/time.js';
import { deleteOlder } from '../db/deleteOlder.js';
import { NOTIFICATION_LIFETIME_MS } from './inbox.js';

export default async function notificationJobs(api) {
  const { db, clock, jobs } = api.services;

  jobs.add('drop old notifications', HOUR_MS, async () => {
    const oldest = new Date(clock.now() - NOTIFICATION_LIFETIME_MS);
    await deleteOlder(db, 'notifications', 'createdAt', oldest);
    await deleteOlder(db, 'noticeTexts', 'sentAt', oldest);
    await deleteOlder(db, 'noticeTexts', 'refusedAt', oldest);
  });
}
