const TICK_MS = 5000;
const RETRY_WITHIN_MS = 60_000;

/**
 * Timed work, scheduled by the monotonic clock. Every node runs every job, so a job claims its rows
 * in the statement that finds them, and picks them by their state, never by the time since its last
 * run. A job that is slow holds up no other, and never runs beside itself on one node.
 *
 * Jobs reject, send and erase by the time of day, so they wait while the clock is in doubt. Only
 * those added with `addUpkeep`, which look after the node itself, go on.
 */
export function createJobs({ clock, log }) {
  const jobs = [];
  let timer;
  let isStopping = false;

  function run(job) {
    // Half a tick early, or a timer's jitter would make it miss every other one.
    job.dueAt = performance.now() + job.everyMs - TICK_MS / 2;
    const outcome = (async () => job.task())();
    job.running = outcome
      .then(
        () => (job.succeededAt = clock.now()),
        () => (job.dueAt = Math.min(job.dueAt, performance.now() + RETRY_WITHIN_MS))
      )
      .finally(() => (job.running = null));
    return outcome;
  }

  const mayGoOn = () => !isStopping && !clock.isInDoubt?.();

  function tick() {
    for (const job of jobs) {
      if (job.running || job.dueAt > performance.now() || !(job.isUpkeep || mayGoOn())) continue;
      run(job).catch((err) => log.error({ err, job: job.name }, 'timed work failed'));
    }
  }

  const allIdle = () => Promise.all(jobs.map(({ running }) => running));
  const adding = (isUpkeep) => (name, everyMs, task) =>
    jobs.push({ name, everyMs, task, isUpkeep, dueAt: 0, running: null, succeededAt: 0 });

  return {
    add: adding(false),
    addUpkeep: adding(true),
    /** A job with a long backlog asks between its batches. */
    mayGoOn,
    lastSuccesses: () => jobs.map(({ name, succeededAt }) => [name, succeededAt]),
    start() {
      timer = setInterval(tick, TICK_MS);
      tick();
    },
    async runAll() {
      await allIdle();
      for (const job of jobs) {
        while (job.running) await job.running;
        await run(job);
      }
    },
    async stop() {
      isStopping = true;
      clearInterval(timer);
      await allIdle();
      // `runAll` still works once the timer has stopped.
      isStopping = false;
    },
  };
}
