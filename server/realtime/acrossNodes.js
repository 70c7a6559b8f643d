import { createAdapter } from '@socket.io/redis-adapter';

// Connections and nodes come back at about the same time, and phones need catch up only once.
const GATHER_MS = 500;

/**
 * Redis keeps nothing for a node that was away, and a node keeps only so much for Redis. So after
 * any outage the phones that may have missed something hear `resync`, as does the bus.
 */
export function shareThroughRedis(io, bus, { redis, redisPrefix }, subscriber) {
  io.adapter(createAdapter(redis, subscriber, { key: redisPrefix }));

  let timer;
  function resyncSoon() {
    timer ??= setTimeout(() => {
      timer = undefined;
      bus.publishLocally('resync');
      io.local.emit('resync');
    }, GATHER_MS).unref();
  }
  bus.subscribe('a node was cut off', resyncSoon);
  subscriber.on('recovered', resyncSoon);
  redis.on('recovered', () => bus.publish('a node was cut off'));
}
