import { hasRealBoundaries } from '../boundaries/editions.js';
import { readInstallationValue, writeInstallationValue } from '../db/installationValues.js';
import { OperatorError } from '../runtime/OperatorError.js';
import { readSettings } from '../runtime/settings.js';
import { startServer } from '../wiring/startServer.js';
import { closeOnSignal, openEnvironment } from './environment.js';
import { applyBoundariesSetting } from './importBoundaries.js';

const NO_DATABASE = 'PostgreSQL is missing: set DATABASE_URL.';
const NO_GATEWAY = 'An SMS gateway is missing: set SMS_GATEWAY_URL.';
const NO_CONTACT = 'A contact for users and the stores is missing: set OPERATOR_CONTACT.';
const NO_BOUNDARIES = 'Boundaries are missing: run `beongae import boundaries`, or set BOUNDARIES.';
const USED_BY_DEMO =
  'A demo has used this database, so anyone could have signed in as anyone. Use a new database.';

/** Finds everything that is missing, so that an operator need not start it again for each. */
async function inspect(settings) {
  const faults = settings.smsGatewayUrl ? [] : [NO_GATEWAY];
  if (!settings.operatorContact) faults.push(NO_CONTACT);
  let environment;
  if (!settings.databaseUrl) faults.push(NO_DATABASE);
  else {
    environment = await openEnvironment(settings).catch((error) => {
      if (error instanceof OperatorError) throw error;
      faults.push(`PostgreSQL at DATABASE_URL cannot be used: ${error.message || error.code}.`);
    });
  }
  const db = environment?.db;
  if (db && (await readInstallationValue(db, 'usedBy')) === 'demo') faults.push(USED_BY_DEMO);
  if (!settings.boundaries && !(db && (await hasRealBoundaries(db)))) faults.push(NO_BOUNDARIES);
  return { environment, faults };
}

export async function serve() {
  const settings = { ...readSettings(), demo: false };
  const { environment, faults } = await inspect(settings);
  if (faults.length > 0) {
    throw new OperatorError(['beongae serve cannot start.', ...faults].join('\n- '));
  }
  const { db } = environment;
  await applyBoundariesSetting(environment);
  await writeInstallationValue(db, 'usedBy', 'serve');
  closeOnSignal(await startServer(environment), environment);
}
