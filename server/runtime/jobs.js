const TICK_MS = 5000;

/**
 * Timed work. Every node runs every job, so a job claims its rows in the statement that finds
 * them, and picks them by their state, never by the time since its last run.
 */
export function createJobs({ clock, log }) {
  const jobs = [];
  let timer;
  let round = Promise.resolve();

  async function run(job) {
    job.dueAt = clock.now() + job.everyMs;
    await job.task();
  }

  async function runDue() {
    for (const job of jobs.filter(({ dueAt }) => dueAt <= clock.now())) {
      await run(job).catch((err) => log.error({ err, job: job.name }, 'timed work failed'));
    }
  }

  function tick() {
    round = runDue().then(() => {
      if (timer !== null) timer = setTimeout(tick, TICK_MS);
    });
  }

  return {
    add: (name, everyMs, task) => jobs.push({ name, everyMs, task, dueAt: 0 }),
    start: tick,
    async runAll() {
      await round;
      for (const job of jobs) await run(job);
    },
    async stop() {
      clearTimeout(timer);
      timer = null;
      await round;
    },
  };
}
