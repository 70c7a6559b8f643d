import { RateLimiterMemory, RateLimiterRedis } from 'rate-limiter-flexible';
import { Refusal } from './Refusal.js';

export const tooManyRequests = (waitMs) =>
  new Refusal(429, 'rate_limited', 'Too many requests. Wait a moment.', {
    retryAfterS: Math.ceil(waitMs / 1000),
  });

/**
 * `defineLimit(name, { count, perSeconds })` returns `spend(key)`, which throws a 429 past the
 * limit. Nodes count together in Redis, and each by itself while Redis is away.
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
    return (key) =>
      limiter.consume(key).catch((outcome) => {
        throw outcome instanceof Error ? outcome : tooManyRequests(outcome.msBeforeNext);
      });
  };
