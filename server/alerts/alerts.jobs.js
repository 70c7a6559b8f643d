import { HOUR_MS } from '../../rules/time.js';
import { announceNextMeetup } from './nearbyAlerts.js';
import { dropLapsedSeatAlerts } from './seatAlerts.js';

const EVERY_MS = 1000;

export default async function alertJobs(api) {
  const { db, clock, jobs, inTransaction } = api.services;

  jobs.add('announce new meetups', EVERY_MS, async () => {
    while ((await inTransaction(announceNextMeetup)) && jobs.mayGoOn());
  });
  jobs.add('drop lapsed seat alerts', HOUR_MS, () => dropLapsedSeatAlerts(db, clock.now()));
}
