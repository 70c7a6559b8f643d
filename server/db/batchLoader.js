import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { compiledOnce } from './compiledOnce.js';
import { groupedBy } from './groupedBy.js';

// Callers gather while a read is under way, but do not wait out one that is stuck.
const LONGEST_WAIT_MS = 20;

/**
 * Turns `readMany(keys)`, which resolves to a value for each key, into `read(key)`. Calls that arrive
 * together share a call of it, so a crowd costs few queries. That begins after them: nothing is cached.
 */
export function batchLoader(readMany) {
  let underWay = Promise.resolve();
  const loader = new DataLoader(
    (keys) => {
      const reading = readMany(keys);
      underWay = new Promise((resolve) => {
        const timer = setTimeout(resolve, LONGEST_WAIT_MS);
        const end = () => resolve(clearTimeout(timer));
        reading.then(end, end);
      });
      return reading;
    },
    { cache: false, batchScheduleFn: (read) => underWay.then(() => setImmediate(read)) }
  );
  return (key) => loader.load(key);
}

/**
 * A query that is compiled once, and run once for all who ask together. `types` names its values,
 * with their SQL types, and `build` makes the SQL for one caller from them.
 * The result, `select(values)`, resolves to that caller's rows.
 */
export function sharedQuery(db, types, build) {
  const names = Object.keys(types);
  const columns = names.map((_, at) => sql.raw(`value_${at}`));
  const values = Object.fromEntries(names.map((name, at) => [name, sql`asked.${columns[at]}`]));
  // Each array is in a subquery: a planner that saw its length would plan anew for every call.
  const typed = (array, at) => sql`(select ${array}::${sql.raw(types[names[at]])}[])`;
  const select = compiledOnce(
    (_, ...arrays) => sql`
      select asked.caller::integer, found.*
      from unnest(${sql.join(arrays.map(typed))})
        with ordinality as asked (${sql.join(columns)}, caller),
        lateral (${build(values)} offset 0) as found`
  );
  return batchLoader(async (calls) => {
    const rows = await select(db, ...names.map((name) => calls.map((call) => call[name] ?? null)));
    const rowsOf = groupedBy(rows, ({ caller }) => caller);
    return calls.map((_, at) => rowsOf(at + 1));
  });
}
