import { PATIENCE_MS, serverBusy } from './busy.js';

export const MAX_RUNNING = 64;
/** A queue this short is never shed, however slow the machine. */
export const SHORT_QUEUE = 256;

// Time is counted in ticks, so a pause of the whole process, however long, counts as one.
const TICK_MS = 100;
const TICKS_A_SECOND = 1000 / TICK_MS;
const LEASE_TICKS = 3;
const RETRY_AFTER_S = 2;

const createLane = () => ({ queue: [], limit: Infinity, admittedByTick: [0] });

/**
 * Only so much work runs at once, which keeps each turn of the event loop short for the sends that
 * do not queue at all. The rest waits here, `chat` ahead of `other`.
 *
 * `admit(lane, start, refuse)` calls `start(done)` when it is this work's turn, or `refuse(refusal)`.
 * Once the first in a lane has waited a second, the lane takes only what it can serve in about
 * half of one, and refuses the rest at once until it has emptied.
 */
export function createAdmission({ isDatabaseBehind }) {
  const lanes = { chat: createLane(), other: createLane() };
  const running = new Set();
  let tick = 0;
  let timer;

  function run(lane, start) {
    const turn = { since: tick };
    running.add(turn);
    lane.admittedByTick[0] += 1;
    start(() => running.delete(turn) && timer && setImmediate(fill));
  }

  function fill() {
    for (const lane of [lanes.chat, lanes.other]) {
      while (running.size < MAX_RUNNING && lane.queue.length > 0)
        run(lane, lane.queue.shift().start);
    }
  }

  function shed(lane) {
    const { queue, admittedByTick } = lane;
    const waited = () => (queue.length > 0 ? tick - queue[0].since : 0);
    if (queue.length === 0) lane.limit = Infinity;
    else if (lane.limit < Infinity || waited() >= TICKS_A_SECOND) {
      const lastSecond = admittedByTick.reduce((sum, count) => sum + count);
      lane.limit = Math.max(SHORT_QUEUE, Math.floor(lastSecond / 2));
    }
    lane.admittedByTick = [0, ...admittedByTick.slice(0, TICKS_A_SECOND - 1)];
    const refused = queue.splice(lane.limit);
    while (waited() >= PATIENCE_MS / TICK_MS) refused.push(queue.shift());
    for (const { refuse } of refused) refuse(serverBusy(RETRY_AFTER_S));
  }

  function onTick() {
    tick += 1;
    // Work that lasts while the database is free is waiting for a lock, a gateway or its client.
    if (!isDatabaseBehind()) {
      for (const turn of running) if (tick - turn.since >= LEASE_TICKS) running.delete(turn);
    }
    fill();
    Object.values(lanes).forEach(shed);
    if (lanes.chat.queue.length + lanes.other.queue.length === 0) timer = void clearInterval(timer);
  }

  return (laneName, start, refuse) => {
    const lane = lanes[laneName];
    const isAnyoneAhead = lane.queue.length + lanes.chat.queue.length > 0;
    if (running.size < MAX_RUNNING && !isAnyoneAhead) return run(lane, start);
    if (lane.queue.length >= lane.limit) return refuse(serverBusy(RETRY_AFTER_S));
    lane.queue.push({ start, refuse, since: tick });
    if (!timer) {
      Object.values(lanes).forEach((one) => (one.admittedByTick = [0]));
      timer = setInterval(onTick, TICK_MS).unref();
    }
  };
}

/** Runs an async `task` in its turn. */
export async function whenAdmitted(admit, lane, task) {
  const done = await new Promise((resolve, reject) => admit(lane, resolve, reject));
  try {
    return await task();
  } finally {
    done();
  }
}
