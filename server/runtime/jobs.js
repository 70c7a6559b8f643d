const TICK_MS = 5000;

/**
 * Timed work. Every node runs every job, so a job claims its rows in the statement that finds
 * them, and picks them by their state, never by the time since its last run. A job that is slow
 * holds up no other, and never runs beside itself on one node.
 */
export function createJobs({ clock, log }) {
  const jobs = [];
  let timer;

  function run(job) {
    // Half a tick early, or a timer's jitter would make it miss every other one.
    job.dueAt = clock.now() + job.everyMs - TICK_MS / 2;
    const outcome = (async () => job.task())();
    const markIdle = () => (job.running = null);
    job.running = outcome.then(markIdle, markIdle);
    return outcome;
  }

  function tick() {
    for (const job of jobs.filter(({ running, dueAt }) => !running && dueAt <= clock.now())) {
      run(job).catch((err) => log.error({ err, job: job.name }, 'timed work failed'));
    }
  }

  const allIdle = () => Promise.all(jobs.map(({ running }) => running));

  return {
    add: (name, everyMs, task) => jobs.push({ name, everyMs, task, dueAt: 0, running: null }),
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
      clearInterval(timer);
      await allIdle();
    },
  };
}
