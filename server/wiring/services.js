import { randomBytes } from 'node:crypto';
import { createTokens } from '../auth/tokens.js';
import { createAuthorizer } from '../auth/viewers.js';
import { createBoundaryIndex } from '../boundaries/boundaryIndex.js';
import { keepFirstInstallationValue } from '../db/installationValues.js';
import { installFunctions } from '../db/functions.js';
import { sharing } from '../db/servingPools.js';
import { createTransactionRunner } from '../db/transactions.js';
import { createRealtime } from '../realtime/realtime.js';
import { createAdmission } from '../runtime/admission.js';
import { createJobs } from '../runtime/jobs.js';
import { connectRedis } from '../runtime/redis.js';
import { createShares } from '../runtime/shares.js';

/**
 * What features depend on. They find it as `api.services`, and in a transaction as `tx`.
 * `pools` are those of `openServingPools`; without them, everything shares `db`.
 * `identity` is that of `db/identity.js`, which only a node that serves needs.
 */
export async function createServices({
  settings,
  db,
  pools = sharing(db),
  identity = {},
  clock,
  log,
}) {
  const secret =
    settings.secret ??
    (await keepFirstInstallationValue(db, 'secret', randomBytes(32).toString('hex')));
  const functions = await installFunctions(db);
  const [redis, subscriber] = settings.redisUrl ? connectRedis(settings.redisUrl, log) : [];

  const services = { settings, ...pools, clock, log, secret, functions, redis };
  services.service = identity.service;
  services.epoch = { id: identity.epochId };
  services.redisPrefix = `beongae:${identity.service?.id}`;
  // A feature adds `name: async () => ({ spent, size })` for what all accounts share, for the metrics.
  services.budgets = {};
  services.shares = createShares(services);
  Object.assign(services, createAdmission(pools));
  services.jobs = createJobs(services);
  services.tokens = createTokens(services);
  services.authorize = createAuthorizer(services);
  services.boundaryIndex = await createBoundaryIndex(services);
  services.inTransaction = createTransactionRunner(services);
  Object.assign(services, createRealtime(services, subscriber));

  function disconnect() {
    redis?.disconnect();
    subscriber?.disconnect();
  }
  return { services, disconnect };
}
