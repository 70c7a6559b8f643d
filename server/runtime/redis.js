import { Redis } from 'ioredis';

export function connectRedis(url, log) {
  // The adapter leaves its commands' promises unhandled, so one that gave up would end the
  // process. They wait for Redis to come back instead.
  const redis = new Redis(url, { maxRetriesPerRequest: null, enableAutoPipelining: true });
  let reported = false;
  redis.on('ready', () => (reported = false));
  redis.on('error', (err) => {
    if (!reported) log.warn({ err }, 'cannot reach Redis');
    reported = true;
  });
  return redis;
}
