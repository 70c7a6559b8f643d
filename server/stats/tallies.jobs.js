import { MINUTE_MS } from '../../rules/time.js';
import { updateTallies } from './tallies.js';

export default async function tallyJobs({ services: { db, clock, jobs } }) {
  jobs.add('update the tallies', 10 * MINUTE_MS, () => updateTallies(db, clock.now()));
}
