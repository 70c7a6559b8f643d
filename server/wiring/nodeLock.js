import { openPostgresPool } from '../db/postgresPool.js';
import { OperatorError } from '../runtime/OperatorError.js';

const RENEW_EVERY_MS = 5000;
// A node that vanished without closing its connection loses the lock after this long.
const LEASE = "set idle_session_timeout = '20s'";
// The connection of a node that was just killed takes a moment to close.
const WAIT_MS = 3000;

const EXPLANATION =
  'Another node is running on this database, and one of the two has no REDIS_URL, so messages ' +
  'would not pass between them. Set the same REDIS_URL on every node, or stop the other one first.';

/**
 * Nodes that have Redis share a lock in the database, and a node without it needs that lock alone.
 * Resolves to the function that gives it up.
 */
export async function holdNodeLock({ settings, jobs, log }) {
  const take = `select pg_advisory_lock${settings.redisUrl ? '_shared' : ''}(hashtext('nodes'))`;
  // The pool replaces a connection that was lost, and each new one takes the lock.
  const pool = openPostgresPool(settings.databaseUrl, log, {
    max: 1,
    idleTimeoutMillis: 0,
    lock_timeout: WAIT_MS,
    query_timeout: 2 * WAIT_MS,
    onConnect: (client) => client.query(`${LEASE}; ${take}`),
  });
  const isTaken = () =>
    pool.query('select').then(
      () => false,
      (error) => error.code === '55P03' || Promise.reject(error)
    );

  if (await isTaken()) {
    await pool.end();
    throw new OperatorError(EXPLANATION);
  }
  jobs.add('keep the node lock', RENEW_EVERY_MS, async () => {
    if (await isTaken()) log.error(EXPLANATION);
  });
  return () => pool.end();
}
