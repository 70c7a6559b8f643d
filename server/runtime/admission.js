import { PATIENCE_MS, serverBusy } from './busy.js';
import { watchDialing } from './dialing.js';

export const MAX_RUNNING = 64;
/** A queue this short is never shed, however slow the machine. */
export const SHORT_QUEUE = 256;

const TICK_MS = 20;
// A pause of the whole process, however long, counts as no more than this.
const LONGEST_TICK_MS = 200;
const SECOND_MS = 1000;
const LEASE_MS = 300;
const BUSY_SHARE = 0.8;
const RETRY_AFTER_S = 2;

const createLane = () => ({ queue: [], limit: Infinity, perSecond: 0 });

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
  const inOrder = Object.values(lanes);
  const running = new Set();
  const { isRush, noteConnection } = watchDialing(fill);
  const hasRoom = () => running.size < MAX_RUNNING && !isRush();
  // It advances only while something waits.
  let time = 0;
  let timer, lastTickAt, lastUse;

  function run(lane, start) {
    const turn = { since: time };
    running.add(turn);
    lane.perSecond += 1;
    start(() => running.delete(turn) && timer && setImmediate(fill));
  }

  function fill() {
    for (const lane of inOrder) {
      while (hasRoom() && lane.queue.length > 0) run(lane, lane.queue.shift().start);
    }
  }

  function shed(lane, elapsedMs) {
    const { queue } = lane;
    const waitedMs = () => (queue.length > 0 ? time - queue[0].since : 0);
    lane.perSecond *= 1 - elapsedMs / SECOND_MS;
    if (lane.limit < Infinity || waitedMs() >= SECOND_MS) {
      lane.limit = Math.max(SHORT_QUEUE, Math.floor(lane.perSecond / 2));
    }
    const refused = queue.splice(lane.limit);
    while (waitedMs() >= PATIENCE_MS) refused.push(queue.shift());
    if (queue.length === 0) lane.limit = Infinity;
    for (const { refuse } of refused) refuse(serverBusy(RETRY_AFTER_S));
  }

  /** Work that keeps neither the database nor this process busy waits for something else. */
  function endLeases() {
    const isIdle = performance.eventLoopUtilization(lastUse).utilization < BUSY_SHARE;
    if (isDatabaseBehind()) return;
    for (const turn of running) if (isIdle || time - turn.since >= LEASE_MS) running.delete(turn);
  }

  function noteTick() {
    lastTickAt = performance.now();
    lastUse = performance.eventLoopUtilization();
  }

  function onTick() {
    const elapsedMs = Math.min(performance.now() - lastTickAt, LONGEST_TICK_MS);
    time += elapsedMs;
    endLeases();
    noteTick();
    fill();
    for (const lane of inOrder) shed(lane, elapsedMs);
    if (inOrder.every(({ queue }) => queue.length === 0)) timer = void clearInterval(timer);
  }

  function admit(laneName, start, refuse) {
    const lane = lanes[laneName];
    const isAnyoneAhead = lane.queue.length + lanes.chat.queue.length > 0;
    if (hasRoom() && !isAnyoneAhead) return run(lane, start);
    if (lane.queue.length >= lane.limit) return refuse(serverBusy(RETRY_AFTER_S));
    lane.queue.push({ start, refuse, since: time });
    if (timer) return;
    for (const one of inOrder) one.perSecond = 0;
    noteTick();
    timer = setInterval(onTick, TICK_MS).unref();
  }

  return { admit, noteConnection };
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
