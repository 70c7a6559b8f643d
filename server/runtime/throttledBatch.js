import { setTimeout as sleep } from 'node:timers/promises';
import DataLoader from 'dataloader';

const REST_FACTOR = 4;
const LONGEST_REST_MS = 500;

/**
 * For work that costs about as much for one as for a crowd. The result takes a job, and resolves to
 * what the async `runRound(jobs)` gave for the round that it was in. After a round the next rests a
 * few times as long: cheap work hardly waits, and costly work is shared and leaves time for chat.
 */
export function throttledBatch(runBatch) {
  let rested = Promise.resolve();
  const loader = new DataLoader(
    async (jobs) => {
      const startedAt = performance.now();
      const round = runBatch(jobs);
      const rest = () =>
        sleep(Math.min((performance.now() - startedAt) * REST_FACTOR, LONGEST_REST_MS));
      rested = round.then(rest, rest);
      return Array(jobs.length).fill(await round);
    },
    { cache: false, batchScheduleFn: (run) => rested.then(() => setImmediate(run)) }
  );
  return (job) => loader.load(job);
}
