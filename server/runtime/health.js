import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';

const ANSWER_WITHIN_MS = 1200;
// The route is public, so callers share a probe, and probes keep their distance.
const PROBE_GAP_MS = 100;
const WRITE_FAULT_MEMORY_MS = 5000;

/** `canWrite()` resolves in good time, whatever the database does. */
export function createHealthCheck({ urgentDb, lastWriteFaultAt, functions }) {
  let nextProbe;
  let previousEnded = Promise.resolve();

  const probe = () =>
    sql`select ${sql.ref(functions.probe_write)}()`.execute(urgentDb).then(
      () => true,
      () => false
    );
  const orFalse = (answer) =>
    Promise.race([answer, sleep(ANSWER_WITHIN_MS, false, { ref: false })]);

  // One that hangs is left to the pool's time limit: the next takes another connection.
  function startProbe() {
    nextProbe = undefined;
    const answer = orFalse(probe());
    previousEnded = answer.then(() => sleep(PROBE_GAP_MS));
    return answer;
  }

  return async () =>
    performance.now() - lastWriteFaultAt() > WRITE_FAULT_MEMORY_MS &&
    orFalse((nextProbe ??= previousEnded.then(startProbe)));
}
