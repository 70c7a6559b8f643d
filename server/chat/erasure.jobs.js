import { HOUR_MS } from '../../rules/time.js';
import { erasePhotosOfClosedChats, eraseTakenBack } from './erasure.js';

export default async function erasureJobs(api) {
  const { jobs, inTransaction } = api.services;

  jobs.add('erase what no report can need', HOUR_MS, async () => {
    for (const eraseSome of [eraseTakenBack, erasePhotosOfClosedChats]) {
      while (jobs.mayGoOn() && (await inTransaction(eraseSome)) > 0);
    }
  });
}
