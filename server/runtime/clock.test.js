import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settled } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { createSteadyClock, STEP_SETTLES_MS } from './clock.js';
import { createJobs } from './jobs.js';

const TICK_MS = 5000;
const START = Date.UTC(2027, 0, 1);

/** A node whose own clock and whose database's can each be set ahead of the true time. */
function startNode(t, ahead = { node: 0, database: 0 }) {
  let elapsedMs = 0;
  t.mock.timers.enable({ apis: ['setInterval'] });
  t.mock.method(performance, 'now', () => elapsedMs);
  t.mock.method(Date, 'now', () => START + elapsedMs + ahead.node);
  const clock = createSteadyClock();
  const compare = () => clock.compare(START + elapsedMs + ahead.database);
  const jobs = createJobs({ clock, log: { error() {} } });
  let errorsOfRuns = [];
  const errorMs = () => clock.now() - START - elapsedMs;
  jobs.addUpkeep('compare clocks', TICK_MS, compare);
  jobs.add('work', TICK_MS, () => errorsOfRuns.push(errorMs()));
  compare();
  jobs.start();
  t.after(jobs.stop);

  /** Resolves to how far the clock was from the true time at each run of the job. */
  async function pass(ms) {
    errorsOfRuns = [];
    for (const end = elapsedMs + ms; elapsedMs < end;) {
      await settled();
      elapsedMs += TICK_MS;
      t.mock.timers.tick(TICK_MS);
    }
    await settled();
    return errorsOfRuns;
  }
  return { ahead, jobs, errorMs, pass };
}

for (const [name, step] of Object.entries({
  'forward on the node': { node: 9 * HOUR_MS },
  'back on the node': { node: -9 * HOUR_MS },
  'on the database': { database: 9 * HOUR_MS },
  'on the machine that runs both': { node: 9 * HOUR_MS, database: 9 * HOUR_MS },
})) {
  test(`a brief step ${name} is never acted on, and stops nothing afterwards`, async (t) => {
    const node = startNode(t);
    Object.assign(node.ahead, step);
    assert.deepEqual(await node.pass(2 * TICK_MS), []);
    assert.equal(node.errorMs(), 0);
    Object.assign(node.ahead, { node: 0, database: 0 });
    assert.deepEqual(await node.pass(2 * TICK_MS), [0, 0]);
  });
}

test('a correction that the database confirms is followed after a minute', async (t) => {
  const node = startNode(t, { node: HOUR_MS, database: HOUR_MS });
  Object.assign(node.ahead, { node: 0, database: 0 });
  assert.deepEqual(await node.pass(STEP_SETTLES_MS + 2 * TICK_MS), [0, 0]);
});

test('a node that starts with a wrong clock does no timed work', async (t) => {
  const node = startNode(t, { node: 9 * HOUR_MS, database: 0 });
  assert.deepEqual(await node.pass(5 * MINUTE_MS), []);
  assert.equal(new Map(node.jobs.lastSuccesses()).get('work'), 0);
});

test('an hourly job that fails is tried again within a minute', async (t) => {
  const node = startNode(t);
  let runCount = 0;
  node.jobs.add('hourly', HOUR_MS, () => assert.ok(++runCount > 1));
  const lastSuccess = () => new Map(node.jobs.lastSuccesses()).get('hourly');
  await node.pass(TICK_MS);
  assert.deepEqual([runCount, lastSuccess()], [1, 0]);
  await node.pass(5 * MINUTE_MS);
  assert.deepEqual([runCount, lastSuccess()], [2, START + TICK_MS + MINUTE_MS]);
});
