import { sql } from 'kysely';
import { batchLoader } from '../db/batchLoader.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { requireSeat, updateSeat } from '../messageStore/membership.js';
import { serverBusy } from '../runtime/busy.js';

/**
 * `markRead(claims, { meetupId, seq })` stores and announces a read position, and returns it. Every
 * viewer sends one for every message, so those that arrive together share one statement.
 */
export function createReadMarker({ db, functions, authorize, inTransaction, realtime }) {
  const call = compiledOnce(
    (_, batch) => sql`select ${sql.raw(functions.store_read_marks)}(${batch}::text::json) as stored`
  );

  /** Resolves to `{ readSeq, recipients }` for each mark, or null where it stored nothing. */
  async function storeMarks(connection, marks) {
    const batch = marks.map((mark, position) => ({ position, ...mark }));
    const [{ stored }] = await call(connection, JSON.stringify(batch));
    const results = marks.map(() => null);
    for (const [position, readSeq, recipients] of stored)
      results[position] = { readSeq, recipients };
    return results;
  }

  /** The batch only says no. This throws the reason, or waits for a seat that was locked. */
  async function storeAlone(claims, mark) {
    await authorize(claims, 'member');
    return inTransaction(async (tx) => {
      await updateSeat(tx.db, mark.meetupId, mark.userId, { readSeq: sql`read_seq` });
      await requireSeat(tx.db, mark.meetupId, mark.userId);
      const [result] = await storeMarks(tx.db, [mark]);
      if (!result) throw serverBusy();
      return result;
    });
  }

  const plainDb = db.withoutPlugins();
  const store = batchLoader((marks) => storeMarks(plainDb, marks));

  return async (claims, { meetupId, seq }) => {
    const mark = { meetupId, userId: claims.sub, sessionId: claims.sid, seq };
    const { readSeq, recipients } = (await store(mark)) ?? (await storeAlone(claims, mark));
    realtime.emitTo(recipients, 'room:read', { meetupId, userId: claims.sub, seq: readSeq });
    return { readSeq };
  };
}
