import { Redis } from 'ioredis';

// What a node holds for the others while Redis is away. Phones catch up on the rest afterwards.
const MAX_HELD_PUBLISHES = 10_000;
// Every request waits on a rate limit's command, and counts by itself when that fails.
const COMMAND_TIMEOUT_MS = 500;
const MAX_RECONNECT_DELAY_MS = 1000;

function connect(url, log, options) {
  // The adapter leaves its commands' promises unhandled, so one that gave up would end the
  // process. They wait for Redis to come back instead.
  const redis = new Redis(url, {
    maxRetriesPerRequest: null,
    retryStrategy: (tries) => Math.min(tries * 100, MAX_RECONNECT_DELAY_MS),
    keepAlive: 10_000,
    ...options,
  });
  let reported = false;
  let wasLost = false;
  redis.on('close', () => (wasLost = true));
  redis.on('ready', () => {
    if (wasLost) redis.emit('recovered');
    reported = wasLost = false;
  });
  redis.on('error', (err) => {
    if (!reported) log.warn({ err }, 'cannot reach Redis');
    reported = true;
  });
  return redis;
}

/**
 * Returns the connection for commands, and the one for subscriptions. Each emits `recovered` when
 * it is back after an outage.
 */
export function connectRedis(url, log) {
  const redis = connect(url, log, {
    enableAutoPipelining: true,
    commandTimeout: COMMAND_TIMEOUT_MS,
  });
  const publish = redis.publish.bind(redis);
  let heldCount = 0;
  redis.publish = (...args) => {
    heldCount = redis.status === 'ready' ? 0 : heldCount + 1;
    if (heldCount <= MAX_HELD_PUBLISHES) publish(...args).catch(() => {});
  };
  return [redis, connect(url, log)];
}
