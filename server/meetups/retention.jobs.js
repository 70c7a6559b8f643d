import { REPORTABLE_FOR_MS } from '../../rules/chat.js';
import { HOUR_MS } from '../../rules/time.js';
import { deleteOlder } from '../db/deleteOlder.js';
import { dropLapsedRemovalRequests } from './removalRequests.js';

export default async function retentionJobs(api) {
  const { db, clock, jobs } = api.services;

  jobs.add('drop old departures and removal requests', HOUR_MS, async () => {
    await deleteOlder(db, 'departures', 'leftAt', new Date(clock.now() - REPORTABLE_FOR_MS));
    await dropLapsedRemovalRequests(db, clock.now());
  });
}
