import { CompiledQuery } from 'kysely';
import { CHAT_OPEN_AFTER_END_MS } from '../../rules/limits.js';
import { newMessageId } from '../messageStore/messages.js';
import { toMessage } from '../messageStore/shapes.js';

/**
 * `storeTexts(sends)` is one call of `db/functions/store_texts.sql`, and one commit. It resolves to
 * the `lockedRoomIds` that it passed over, and to `results`: for each send `{ message, recipients }`,
 * or null where it stored nothing.
 */
export function createTextStore({ urgentDb, clock, functions }) {
  const statement = `select ${functions.store_texts}($1::text::json, $2, $3, $4) as outcome`;
  const plainDb = urgentDb.withoutPlugins();

  return async (sends) => {
    const now = clock.now();
    const sentAt = new Date(now).toISOString();
    const rows = sends.map((send, position) => ({ position, id: newMessageId(now), ...send }));
    const reply = await plainDb.executeQuery(
      CompiledQuery.raw(statement, [
        JSON.stringify(rows),
        [...new Set(sends.map(({ meetupId }) => meetupId))],
        sentAt,
        new Date(now - CHAT_OPEN_AFTER_END_MS).toISOString(),
      ])
    );
    const { stored, locked } = reply.rows[0].outcome;
    const results = sends.map(() => null);
    for (const [position, seq, recipients] of stored) {
      const rest = { seq, changeSeq: seq, sentAt };
      results[position] = { message: toMessage(Object.assign(rows[position], rest)), recipients };
    }
    return { results, lockedRoomIds: locked };
  };
}
