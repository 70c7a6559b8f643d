import { randomBytes } from 'node:crypto';
import { createTokens } from '../auth/tokens.js';
import { createAuthorizer } from '../auth/viewers.js';
import { createAtlas } from '../boundaries/atlas.js';
import { keepFirstFact } from '../db/facts.js';
import { installFunctions } from '../db/functions.js';
import { createTransactionRunner } from '../db/transactions.js';
import { createRealtime } from '../realtime/realtime.js';
import { createJobs } from './jobs.js';
import { createLimitDefiner } from './rateLimits.js';
import { connectRedis } from './redis.js';

/** What features depend on. They find it as `api.services`, and in a transaction as `work`. */
export async function createServices({ settings, db, clock, log }) {
  const secret =
    settings.secret ?? (await keepFirstFact(db, 'secret', randomBytes(32).toString('hex')));
  const functions = await installFunctions(db);
  const [redis, subscriber] = settings.redisUrl ? connectRedis(settings.redisUrl, log) : [];

  const services = { settings, db, clock, log, secret, functions, redis };
  services.tokens = createTokens(services);
  services.authorize = createAuthorizer(services);
  services.defineLimit = createLimitDefiner(settings, redis);
  services.jobs = createJobs(services);
  services.atlas = await createAtlas(services);
  services.inTransaction = createTransactionRunner(services);
  Object.assign(services, createRealtime(services, subscriber));

  function disconnect() {
    redis?.disconnect();
    subscriber?.disconnect();
  }
  return { services, disconnect };
}
