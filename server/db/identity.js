import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { withAdvisoryLock } from './advisoryLock.js';
import { readInstallationValue, writeInstallationValue } from './installationValues.js';

// A restored or copied database holds everything that its original did, secret included. Two ids
// tell them apart:
//
// - The `service` is `{ id, since, ancestors }`. Its id is in tokens and in Redis's names. A node
//   that starts on a copy founds a new service, whose ancestors are those it was copied from.
// - The `epoch` changes whenever rows may have gone back to an earlier state, also under running
//   nodes. Phones then drop what they cached.

// A dump is restored into new files, and a database made from a template has another oid.
const LOCATION = sql`concat_ws('/',
  (select system_identifier from pg_control_system()),
  (select oid from pg_database where datname = current_database()),
  pg_relation_filenode('epoch'))`;

const newId = () => randomBytes(6).toString('hex');

/** `epochId` is undefined if the database has been restored or copied since it was last served. */
export async function readIdentity(db) {
  const { rows } = await sql`select id from epoch where location = ${LOCATION}`.execute(db);
  const service = await readInstallationValue(db, 'service');
  return { service: service && JSON.parse(service), epochId: rows[0]?.id };
}

/** Returns the identity, after giving a restored database the one that `serviceFor(stored)` picks. */
export const claimDatabase = (db, serviceFor) =>
  withAdvisoryLock(db, 'identity', async (transaction) => {
    const stored = await readIdentity(transaction);
    if (stored.epochId && stored.service) return stored;
    const identity = { service: serviceFor(stored.service), epochId: newId() };
    await writeInstallationValue(transaction, 'service', JSON.stringify(identity.service));
    await sql`with former as (delete from epoch)
      insert into epoch values (${identity.epochId}, ${LOCATION})`.execute(transaction);
    return identity;
  });

export const serviceAfter = (original, now) => ({
  id: newId(),
  since: now,
  ancestors: original ? [...original.ancestors, original.id] : [],
});

export const beginEpoch = (db) => db.updateTable('epoch').set({ id: newId() }).execute();
