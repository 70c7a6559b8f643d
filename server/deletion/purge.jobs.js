import { HOUR_MS } from '../../rules/time.js';
import { forgetPhoneHashes, purgeDeletedAccounts } from './purge.js';

export default async function purgeJobs(api) {
  const { db, clock, jobs, inTransaction } = api.services;

  jobs.add('purge deleted accounts', HOUR_MS, async () => {
    let purged;
    do purged = await inTransaction(purgeDeletedAccounts);
    while (purged > 0);
    await forgetPhoneHashes(db, clock.now());
  });
}
