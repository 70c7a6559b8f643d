import { sql } from 'kysely';
import { compiledOnce } from '../db/compiledOnce.js';
import { isAnyOf } from '../db/queryBuilder.js';

const MAX_CHANGES = 5000;

export const readMeetups = compiledOnce((db, ids) =>
  db.selectFrom('meetups').selectAll().where(isAnyOf('id', ids))
);

/**
 * Each call of `readChanges()` resolves to the rows of the meetups that changed since the call
 * before it, whichever node changed them. Null means that too much changed to tell. Calls must not overlap.
 */
export function createChangeFeed({ db, functions }) {
  const askSince = compiledOnce(
    (_, snapshot) =>
      sql`select ${sql.raw(functions.changed_meetups)}(${snapshot}, ${MAX_CHANGES}) as changes`
  );
  let last = { snapshot: null };

  return async () => {
    const [{ changes }] = await askSince(db, last.snapshot);
    const { origin, ids } = changes;
    const isWhole = origin === last.origin && ids.length < MAX_CHANGES;
    const rows = isWhole && ids.length > 0 ? await readMeetups(db, ids) : [];
    last = changes;
    return isWhole ? rows : null;
  };
}
