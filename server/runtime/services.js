import { randomBytes } from 'node:crypto';
import { createTokens } from '../auth/tokens.js';
import { createAuthorizer } from '../auth/viewers.js';
import { createAtlas } from '../boundaries/atlas.js';
import { keepFirstFact } from '../db/facts.js';
import { installFunctions } from '../db/functions.js';
import { openServingPools, shareEmbedded } from '../db/servingPools.js';
import { createTransactionRunner } from '../db/transactions.js';
import { createRealtime } from '../realtime/realtime.js';
import { closeStaleSockets } from '../realtime/staleSockets.js';
import { createJobs } from './jobs.js';
import { holdNodeLock } from './nodeLock.js';
import { createLimitDefiner } from './rateLimits.js';
import { connectRedis } from './redis.js';

/**
 * What features depend on. They find it as `api.services`, and in a transaction as `work`.
 * Whatever must be closed afterwards goes to `onClose`.
 */
export async function createServices({ settings, db, clock, log }, onClose) {
  const jobs = createJobs({ clock, log });
  const { databaseUrl, redisUrl } = settings;
  if (databaseUrl) onClose(await holdNodeLock({ settings, jobs, log }));
  const secret =
    settings.secret ?? (await keepFirstFact(db, 'secret', randomBytes(32).toString('hex')));
  const functions = await installFunctions(db);
  const { close, ...pools } = databaseUrl ? openServingPools(databaseUrl, log) : shareEmbedded(db);
  onClose(close);
  const [redis, subscriber] = redisUrl ? connectRedis(redisUrl, log) : [];
  onClose(() => [redis, subscriber].forEach((connection) => connection?.disconnect()));

  const services = { settings, ...pools, clock, log, secret, functions, redis, jobs };
  services.tokens = createTokens(services);
  services.authorize = createAuthorizer(services);
  services.defineLimit = createLimitDefiner(settings, redis);
  services.atlas = await createAtlas(services);
  services.inTransaction = createTransactionRunner(services);
  Object.assign(services, createRealtime(services, subscriber));
  onClose(closeStaleSockets(services));
  return services;
}
