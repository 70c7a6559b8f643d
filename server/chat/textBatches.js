import { CompiledQuery } from 'kysely';
import { CHAT_OPEN_AFTER_END_MS } from '../../rules/limits.js';
import { tooManyRequests } from '../runtime/rateLimits.js';
import { newMessageId } from './messages.js';

const MAX_BATCH = 200;
const MAX_WAITING = 10_000;
const STORE = 'select store_texts($1::text::json, $2, $3, $4) as outcomes';

// Bad data, a broken constraint, a deadlock or a room that stays locked: what one send can bring on its batch.
const mayBeOneSendsFault = (error) => /^(22|23|40|55P03)/.test(error.code);

/**
 * `store({ meetupId, senderId, clientId, text })` resolves, once committed, to
 * `{ message, recipients }`, or to null for a send that is refused or already stored.
 *
 * Sends that arrive while a batch is in the database share the next round trip and commit. One
 * batch runs at a time, which keeps each sender's order.
 */
export function createTextBatches({ db, clock }) {
  const plainDb = db.withoutPlugins();
  const waiting = [];
  let running = false;

  async function commit(batch) {
    const now = clock.now();
    const sentAt = new Date(now).toISOString();
    const sends = batch.map(({ send }, position) => ({ position, id: newMessageId(now), ...send }));
    const { rows } = await plainDb.executeQuery(
      CompiledQuery.raw(STORE, [
        JSON.stringify(sends),
        sends.map(({ meetupId }) => meetupId),
        sentAt,
        new Date(now - CHAT_OPEN_AFTER_END_MS).toISOString(),
      ])
    );
    const results = batch.map(() => null);
    for (const [position, seq, recipients] of rows[0].outcomes) {
      const { id, meetupId, senderId, clientId, text } = sends[position];
      const message = {
        id,
        meetupId,
        seq,
        changeSeq: seq,
        kind: 'text',
        senderId,
        clientId,
        text,
        data: null,
        hidden: false,
        sentAt,
      };
      results[position] = { message, recipients };
    }
    // Announcing waits a turn, so that the database works on the next batch meanwhile.
    setImmediate(() => batch.forEach(({ resolve }, position) => resolve(results[position])));
  }

  async function settle(batch) {
    try {
      await commit(batch);
    } catch (error) {
      if (batch.length > 1 && mayBeOneSendsFault(error)) {
        for (const one of batch) await settle([one]);
      } else {
        batch.forEach(({ reject }) => reject(error));
      }
    }
  }

  /** A repeat starts the next batch, where it finds the first one stored. */
  function takeBatch() {
    const keys = new Set();
    for (const { send } of waiting) {
      const key = send.senderId + send.clientId;
      if (keys.size === MAX_BATCH || keys.has(key)) break;
      keys.add(key);
    }
    return waiting.splice(0, keys.size);
  }

  async function run() {
    while (waiting.length > 0) await settle(takeBatch());
    running = false;
  }

  return (send) =>
    new Promise((resolve, reject) => {
      if (waiting.length >= MAX_WAITING) throw tooManyRequests(1000);
      waiting.push({ send, resolve, reject });
      if (!running) setImmediate(run);
      running = true;
    });
}
