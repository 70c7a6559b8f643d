import { LRUCache } from 'lru-cache';

const USES_BEFORE_PREPARING = 20;
// Each costs every backend some memory until its connection closes.
const MAX_PREPARED = 300;
const ID = /^[\da-f]{8}-[\da-f]{4}-/;

const isId = (value) => typeof value === 'string' && ID.test(value);
const namesRowsById = (values) => values.some((one) => isId(Array.isArray(one) ? one[0] : one));

/** A migration has changed the columns that a prepared statement returns. */
export const isStalePlan = (error) => error.routine === 'RevalidateCachedQuery';

/**
 * Planning takes PostgreSQL ten times as long as running most statements, and a named one is planned
 * once. `nameOf` names those that are frequent and find their rows by id, where one plan suits all
 * values. A search, whose best plan depends on what is asked, is planned each time.
 */
export function createPreparedStatements() {
  const uses = new LRUCache({ max: 1000 });
  const names = new Map();
  let preparedCount = 0;
  return {
    nameOf(text, values) {
      if (!names.has(text) && names.size < MAX_PREPARED && namesRowsById(values)) {
        uses.set(text, (uses.get(text) ?? 0) + 1);
        if (uses.get(text) >= USES_BEFORE_PREPARING) names.set(text, `kept_${preparedCount++}`);
      }
      return names.get(text);
    },
    forgetAll: () => names.clear(),
  };
}
