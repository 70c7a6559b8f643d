import { createHmac, randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { dropUnusedFunctions, installFunctions, versionOf } from '../db/functions.js';
import { openPostgresPool } from '../db/postgresPool.js';
import { OperatorError } from '../runtime/OperatorError.js';

const RENEW_EVERY_MS = 5000;
const TIDY_EVERY_MS = 600_000;
// A node that vanished without closing its connection loses the lock after this long.
const LEASE_MS = 20_000;
// The connection of a node that was just killed takes a moment to close.
const WAIT_MS = 3000;
const LOOK_AGAIN_MS = 250;

const LACKS_REDIS =
  'Another node is running on this database, and one of the two has no REDIS_URL, so messages ' +
  'would not pass between them. Set the same REDIS_URL on every node, or stop the other one first.';
const OTHER_REDIS =
  'Another node is running on this database, and cannot be found in the Redis at this REDIS_URL, ' +
  'so messages would not pass between them. Set the same REDIS_URL on every node.';
const OTHER_SECRET =
  'Another node is running on this database with a different SECRET, so each would refuse the ' +
  "other's tokens. Set the same SECRET on every node, or stop them all before changing it.";

// A node describes itself in the name of the connection that holds its lock. That goes when the
// node does, and is in no backup.
const FIELDS = ['id', 'secret', 'redisUrl', 'functions'];
const nameOf = (node) => ['beongae', ...FIELDS.map((field) => node[field])].join(' ');
const nodeOf = (name) =>
  Object.fromEntries(FIELDS.map((field, at) => [field, name.split(' ')[at + 1]]));

const HOLDERS = `
  select application_name as name from pg_locks join pg_stat_activity using (pid)
  where locktype = 'advisory' and objid = hashtext('nodes')::oid and granted
    and datname = current_database()`;

/**
 * Nodes that have Redis share a lock in the database, and a node without it needs that lock alone.
 * Those that share it must have one secret and one Redis. Resolves to the function that gives it up.
 */
export async function holdNodeLock(services) {
  const { settings, db, secret, functions, redis, redisPrefix, jobs, log } = services;
  const digest = (text) => createHmac('sha256', secret).update(text).digest('hex').slice(0, 8);
  const self = {
    id: randomBytes(6).toString('hex'),
    secret: digest('node'),
    redisUrl: digest(`node ${settings.redisUrl}`),
    functions: versionOf(functions),
  };
  let isNewConnection;
  // The pool replaces a connection that was lost, and each new one takes the lock.
  const pool = openPostgresPool(settings.databaseUrl, log, {
    max: 1,
    idleTimeoutMillis: 0,
    query_timeout: 2 * WAIT_MS,
    async onConnect(client) {
      await client.query(`set lock_timeout = ${WAIT_MS}; set idle_session_timeout = ${LEASE_MS};
        set application_name = '${nameOf(self)}';
        select pg_advisory_lock${redis ? '_shared' : ''}(hashtext('nodes'))`);
      isNewConnection = true;
    },
  });
  const readNodes = async () => (await pool.query(HOLDERS)).rows.map(({ name }) => nodeOf(name));
  const redisKeyOf = ({ id }) => `${redisPrefix}:node:${id}`;

  /** Resolves to false if another node keeps this one out. */
  async function renew() {
    await redis?.set(redisKeyOf(self), '', 'PX', LEASE_MS).catch(() => {});
    try {
      await pool.query('select');
    } catch (error) {
      if (error.code === '55P03') return false;
      throw error;
    }
    // While this node held no lock, another version may have dropped its functions.
    if (isNewConnection) await installFunctions(db);
    isNewConnection = false;
    return true;
  }

  async function findMismatch() {
    const others = (await readNodes()).filter(({ id }) => id && id !== self.id);
    if (others.length === 0) return null;
    if (others.some((node) => node.secret !== self.secret)) return OTHER_SECRET;
    // One Redis can have several addresses, so the addresses count only while it is away.
    const sharesRedis = await redis
      .exists(others.map(redisKeyOf))
      .catch(() => others.some(({ redisUrl }) => redisUrl === self.redisUrl));
    return sharesRedis ? null : OTHER_REDIS;
  }

  try {
    if (!(await renew())) throw new OperatorError(LACKS_REDIS);
    // After Redis has restarted, the others are missing from it until they renew.
    const deadline = performance.now() + RENEW_EVERY_MS + WAIT_MS;
    for (let mismatch; (mismatch = await findMismatch()); await sleep(LOOK_AGAIN_MS)) {
      if (performance.now() > deadline) throw new OperatorError(mismatch);
    }
  } catch (error) {
    await pool.end();
    throw error;
  }
  jobs.addUpkeep('keep the node lock', RENEW_EVERY_MS, async () => {
    if (!(await renew())) log.error(LACKS_REDIS);
  });
  jobs.addUpkeep('drop unused SQL functions', TIDY_EVERY_MS, () =>
    dropUnusedFunctions(db, async () => (await readNodes()).map((node) => node.functions))
  );
  return () => pool.end();
}
