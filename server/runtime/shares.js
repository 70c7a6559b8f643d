import { RateLimiterMemory, RateLimiterRedis } from 'rate-limiter-flexible';
import { Refusal } from './Refusal.js';
import { SHARES } from './shareTable.js';

// Nobody knows when something that is held will be given back.
const RETRY_HELD_AFTER_MS = 5000;

export function tooManyRequests(waitMs) {
  const retryAfterS = Math.max(1, Math.ceil(waitMs / 1000));
  const message = `Too many requests. Try again in ${retryAfterS} s.`;
  return new Refusal(429, 'rate_limited', message, { retryAfterS });
}

/** Nodes count together in Redis, and each by itself while Redis is away. */
function createLimiter(options, redis) {
  const local = new RateLimiterMemory(options);
  if (!redis) return local;
  return new RateLimiterRedis({
    ...options,
    storeClient: redis,
    insuranceLimiter: local,
    rejectIfRedisNotReady: true,
  });
}

/**
 * Enforces the rows of `SHARES`. `name` is a row's, and `key` says whose share it is: an account's
 * id, as a rule. Every refusal is a 429 that says how long to wait.
 */
export function createShares({ settings, redis, redisPrefix }) {
  const limiters = {};
  const heldCounts = new Map();

  const sizeOf = (name) =>
    Math.ceil(SHARES[name].size * (SHARES[name].fixed ? 1 : settings.rateLimitScale));

  const limiterOf = (name) =>
    (limiters[name] ??= createLimiter(
      {
        keyPrefix: `${redisPrefix}:${name}`,
        points: sizeOf(name),
        duration: SHARES[name].perMs / 1000,
      },
      redis
    ));

  const spend = (name, key, amount = 1) =>
    limiterOf(name)
      .consume(key, amount)
      .catch((outcome) => {
        if (outcome instanceof Error) throw outcome;
        const { perMs } = SHARES[name];
        if (outcome.msBeforeNext <= perMs) throw tooManyRequests(outcome.msBeforeNext);
        // The count began under a clock that was ahead, and would outlast its window.
        return limiterOf(name).set(key, amount, perMs / 1000);
      });

  return {
    sizeOf,
    spend,

    /** Runs `task` if each `[name, key, amount?]` fits. Nothing is spent unless it succeeds. */
    async spendOn(costs, task) {
      const counted = [];
      try {
        for (const cost of costs) {
          // The limiter counts a refused try too.
          counted.push(cost);
          await spend(...cost);
        }
        return await task();
      } catch (error) {
        await Promise.all(counted.map(([name, ...cost]) => limiterOf(name).reward(...cost)));
        throw error;
      }
    },

    /** Takes one of a row with no `perMs`, on this node. Returns the function that gives it back. */
    hold(name, key) {
      const holder = `${name} ${key}`;
      const count = () => heldCounts.get(holder) ?? 0;
      if (count() >= sizeOf(name)) throw tooManyRequests(RETRY_HELD_AFTER_MS);
      heldCounts.set(holder, count() + 1);
      return () => (count() > 1 ? heldCounts.set(holder, count() - 1) : heldCounts.delete(holder));
    },

    /** For use that the database records, and so outlives a restart: only rows after this count. */
    windowStart: (name, now) => new Date(now - SHARES[name].perMs),

    /** Refuses if the recorded uses, at `times`, leave no room for another. */
    requireRoom(name, times, now) {
      const decisive = times.map(Number).sort((a, b) => b - a)[sizeOf(name) - 1];
      const waitMs = Math.min(decisive, now) + SHARES[name].perMs - now;
      if (waitMs > 0) throw tooManyRequests(waitMs);
    },
  };
}
