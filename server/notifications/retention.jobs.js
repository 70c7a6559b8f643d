import { HOUR_MS } from '../../rules/time.js';
import { NOTIFICATION_LIFETIME_MS } from './inbox.js';

export default async function notificationJobs(api) {
  const { db, clock, jobs } = api.services;

  jobs.add('drop old notifications', HOUR_MS, () =>
    db
      .deleteFrom('notifications')
      .where('createdAt', '<', new Date(clock.now() - NOTIFICATION_LIFETIME_MS))
      .execute()
  );
}
