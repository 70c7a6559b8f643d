import { Redis } from 'ioredis';

// What a node holds for the others while Redis is away. Phones catch up on the rest afterwards.
const MAX_HELD_COMMANDS = 10_000;

export function connectRedis(url, log) {
  // The adapter leaves its commands' promises unhandled, so one that gave up would end the
  // process. They wait for Redis to come back instead, and a refused `publish` is dropped.
  const redis = new Redis(url, { maxRetriesPerRequest: null, enableAutoPipelining: true });
  const publish = redis.publish.bind(redis);
  let heldCount = 0;
  redis.publish = (...args) => {
    heldCount = redis.status === 'ready' ? 0 : heldCount + 1;
    if (heldCount <= MAX_HELD_COMMANDS) publish(...args).catch(() => {});
  };
  let reported = false;
  redis.on('ready', () => (reported = false));
  redis.on('error', (err) => {
    if (!reported) log.warn({ err }, 'cannot reach Redis');
    reported = true;
  });
  return redis;
}
