import { RateLimiterMemory, RateLimiterRedis } from 'rate-limiter-flexible';
import { tooManyRequests } from './shares.js';

/**
 * `defineLimit(name, { count, perSeconds })` returns `spend(key)`, which throws a 429 past the
 * limit, and `spend.refund(key)` takes one back.
 * Nodes count together in Redis, and each by itself while Redis is away.
 */
export const createLimitDefiner =
  ({ rateLimitScale }, redis) =>
  (name, { count, perSeconds }) => {
    const options = {
      keyPrefix: `limit:${name}`,
      points: Math.ceil(count * rateLimitScale),
      duration: perSeconds,
    };
    const local = new RateLimiterMemory(options);
    const limiter = redis
      ? new RateLimiterRedis({
          ...options,
          storeClient: redis,
          insuranceLimiter: local,
          rejectIfRedisNotReady: true,
        })
      : local;
    const spend = (key) =>
      limiter.consume(key).catch((outcome) => {
        throw outcome instanceof Error ? outcome : tooManyRequests(outcome.msBeforeNext);
      });
    spend.refund = (key) => limiter.reward(key);
    return spend;
  };
