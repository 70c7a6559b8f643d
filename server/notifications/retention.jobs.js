import { HOUR_MS } from '../../rules/time.js';
import { NOTIFICATION_LIFETIME_MS } from './inbox.js';

const BATCH = 5000;

export default async function notificationJobs(api) {
  const { db, clock, jobs } = api.services;

  async function dropOld(table, column) {
    const oldest = new Date(clock.now() - NOTIFICATION_LIFETIME_MS);
    const some = db.selectFrom(table).select('id').where(column, '<', oldest).limit(BATCH);
    const drop = db.deleteFrom(table).where('id', 'in', some.forUpdate().skipLocked());
    while (Number((await drop.executeTakeFirst()).numDeletedRows) === BATCH);
  }

  jobs.add('drop old notifications', HOUR_MS, async () => {
    await dropOld('notifications', 'createdAt');
    await dropOld('noticeTexts', 'sentAt');
  });
}
