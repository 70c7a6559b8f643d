import { PATIENCE_MS, serverBusy } from '../runtime/busy.js';

const MAX_BATCH = 200;
const MAX_WAITING = 10_000;
// A batch that takes this long no longer keeps the next one waiting, unless several are stuck.
const SLOW_BATCH_MS = 250;
// Nor does any, once this many rooms are waiting.
const WORTH_A_SECOND_BATCH = 12;
const MAX_RUNNING = 4;
const MAX_LOCKED_PAUSE_MS = 100;

// Bad data, a broken constraint, a deadlock or a lock: what one send can bring on its batch.
const mayBeOneSendsFault = (error) => /^(22|23|40|55P03)/.test(error.code);

/**
 * `store(send)` resolves, once committed, to that send's result from `storeTexts`.
 *
 * Sends that arrive while a batch is in the database share the next round trip and commit. Each
 * room has a queue of its own and is in one batch at a time, which keeps its order. A room that is
 * locked waits here, holding neither a connection nor another room.
 */
export function createTextBatches(storeTexts) {
  const rooms = new Map();
  const readyRooms = new Set();
  let waitingCount = 0;
  let runningCount = 0;
  // The batch that the next one waits for.
  let current = null;
  let isScheduled = false;

  const mustWait = () => current && (runningCount > 1 || readyRooms.size < WORTH_A_SECOND_BATCH);

  function schedule() {
    if (isScheduled || mustWait()) return;
    isScheduled = true;
    setImmediate(() => {
      isScheduled = false;
      startBatch();
    });
  }

  /** Puts a room back in line, less the sends that have waited too long. */
  function release(room) {
    const cutoff = performance.now() - PATIENCE_MS;
    while (room.queue[0]?.arrivedAt < cutoff) room.queue.shift().reject(serverBusy());
    if (room.queue.length > 0) readyRooms.add(room);
    else rooms.delete(room.id);
  }

  function releaseLater(room) {
    room.pauseMs = Math.min(room.pauseMs * 2 || 1, MAX_LOCKED_PAUSE_MS);
    setTimeout(() => {
      release(room);
      schedule();
    }, room.pauseMs);
  }

  /** A repeat waits for the next batch, where it finds the first one stored. A suspect goes alone. */
  function takeBatch() {
    const batch = [];
    const keys = new Set();
    for (const room of readyRooms) {
      while (room.queue.length > 0) {
        const [{ send, isSuspect }] = room.queue;
        const key = send.senderId + send.clientId;
        if (keys.has(key) || (isSuspect && batch.length > 0)) break;
        keys.add(key);
        readyRooms.delete(room);
        batch.push(room.queue.shift());
        if (isSuspect || batch.length === MAX_BATCH) return batch;
      }
    }
    return batch;
  }

  const putBack = (entries) => entries.toReversed().forEach((one) => one.room.queue.unshift(one));

  /** Resolves to the rooms that were locked. */
  async function commit(batch) {
    try {
      const { results, lockedRoomIds } = await storeTexts(batch.map(({ send }) => send));
      const isLocked = ({ room }) => lockedRoomIds.includes(room.id);
      putBack(batch.filter(isLocked));
      // Announcing waits a turn, so that the database works on the next batch meanwhile.
      setImmediate(() => batch.forEach((one, at) => isLocked(one) || one.resolve(results[at])));
      return lockedRoomIds;
    } catch (error) {
      if (batch.length > 1 && mayBeOneSendsFault(error)) {
        putBack(batch.map((one) => ({ ...one, isSuspect: true })));
      } else {
        batch.forEach(({ reject }) => reject(error));
      }
      return [];
    }
  }

  async function startBatch() {
    if (mustWait() || runningCount === MAX_RUNNING || readyRooms.size === 0) return;
    const batch = (current = takeBatch());
    function letNextStart() {
      if (current === batch) current = null;
      startBatch();
    }
    runningCount += 1;
    const slowTimer = setTimeout(letNextStart, SLOW_BATCH_MS);
    const lockedRoomIds = await commit(batch);
    clearTimeout(slowTimer);
    runningCount -= 1;
    for (const room of new Set(batch.map((one) => one.room))) {
      if (lockedRoomIds.includes(room.id)) releaseLater(room);
      else release(room);
    }
    letNextStart();
  }

  function roomOf(id) {
    if (!rooms.has(id)) {
      rooms.set(id, { id, queue: [], pauseMs: 0 });
      readyRooms.add(rooms.get(id));
    }
    return rooms.get(id);
  }

  return async (send) => {
    if (waitingCount >= MAX_WAITING) throw serverBusy();
    waitingCount += 1;
    try {
      return await new Promise((resolve, reject) => {
        const room = roomOf(send.meetupId);
        room.queue.push({ send, room, resolve, reject, arrivedAt: performance.now() });
        schedule();
      });
    } finally {
      waitingCount -= 1;
    }
  };
}
