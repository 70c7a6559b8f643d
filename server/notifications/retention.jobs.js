import { HOUR_MS } from '../../rules/time.js';
import { NOTIFICATION_LIFETIME_MS } from './inbox.js';

export default async function notificationJobs(api) {
  const { db, clock, jobs } = api.services;

  jobs.add('drop old notifications', HOUR_MS, async () => {
    const oldest = new Date(clock.now() - NOTIFICATION_LIFETIME_MS);
    await db.deleteFrom('notifications').where('createdAt', '<', oldest).execute();
    await db.deleteFrom('noticeTexts').where('sentAt', '<', oldest).execute();
  });
}
