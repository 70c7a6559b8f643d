import pg from 'pg';
import { createPreparedStatements, isStalePlan } from './preparedStatements.js';
import { openPostgresPool } from './postgresPool.js';
import { queryBuilderOn } from './queryBuilder.js';

const GENERAL_CONNECTIONS = 11;
const URGENT_CONNECTIONS = 5;

// Set after connecting, since PgBouncer refuses them as start-up parameters.
const SESSION_SETTINGS = [
  'set statement_timeout = 5000',
  'set lock_timeout = 2000',
  // So that a node that is paused or cut off in mid-transaction gives up its locks.
  'set idle_in_transaction_session_timeout = 5000',
  // Compiling a plan takes longer than any of these statements runs.
  'set jit = off',
].join('; ');
// A transaction hardly waits for a lock at first: `inTransaction` gives it a place in line instead.
const BEGIN = 'begin; set local lock_timeout = 25';
// A backend that is stopped enforces none of the above.
const SILENCE_LIMIT_MS = 6000;

// A full disk, an I/O error, and a database that is read-only.
const CANNOT_WRITE = ['53100', '58030', '25006'];

/**
 * The connections that a running node works on, where nothing may wait for long. `urgentDb` is for
 * storing texts and for the health check, so that no other work can leave them without one.
 * `lastWriteFaultAt()` is on the clock of `performance.now()`.
 */
export function openServingPools(databaseUrl, log) {
  let writeFaultAt = -Infinity;
  const plans = createPreparedStatements();

  class Client extends pg.Client {
    // Given the name in an object of options, pg would copy that object, descriptor by descriptor.
    #run(text, values, name) {
      return new Promise((resolve, reject) => {
        const settle = (error, result) => (error ? reject(error) : resolve(result));
        super.query(Object.assign(new pg.Query(text, values, settle), { name }));
      });
    }

    async query(statement, values) {
      const text = statement === 'begin' ? BEGIN : statement;
      const isInTransaction = this.getTransactionStatus() === 'T';
      // pg's own `query_timeout` would hand the stuck connection to the next caller.
      const hangUp = setTimeout(() => this.end(), SILENCE_LIMIT_MS);
      try {
        return await this.#run(text, values, plans.nameOf(text, values));
      } catch (error) {
        if (CANNOT_WRITE.includes(error.code)) writeFaultAt = performance.now();
        if (!isStalePlan(error)) throw error;
        plans.forgetAll();
        // A transaction has failed as a whole, and `inTransaction` runs it again.
        if (isInTransaction) throw error;
        return await this.#run(text, values);
      } finally {
        clearTimeout(hangUp);
      }
    }
  }

  const onConnect = (client) => client.query(SESSION_SETTINGS, []);
  const open = (max) => openPostgresPool(databaseUrl, log, { Client, max, onConnect });
  const general = open(GENERAL_CONNECTIONS);
  const [db, urgentDb] = [general, open(URGENT_CONNECTIONS)].map(queryBuilderOn);
  return {
    pools: {
      db,
      urgentDb,
      lastWriteFaultAt: () => writeFaultAt,
      isDatabaseBehind: () => general.waitingCount > 0,
    },
    close: () => Promise.all([db.destroy(), urgentDb.destroy()]),
  };
}

/** For the embedded database, which has one connection, and for an operator's command. */
export const sharing = (db) => ({
  db,
  urgentDb: db,
  lastWriteFaultAt: () => -Infinity,
  isDatabaseBehind: () => false,
});
