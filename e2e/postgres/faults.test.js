import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { Redis } from 'ioredis';
import { eventually } from '../../server/testing/caller.js';
import { inChat } from '../../server/testing/chatRoom.js';
import { startPostgres, startRedis } from '../../server/testing/realServices.js';
import { startNodes, startTraffic } from './traffic.js';

const NODE_COUNT = Number(process.env.NODES ?? 2);

let postgres, redis, cluster;
before(async () => {
  [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
  cluster = await startNodes(NODE_COUNT, {
    DATABASE_URL: await postgres.createDatabase(),
    REDIS_URL: redis.url,
  });
});
after(async () => {
  await cluster.close();
  await Promise.all([postgres.stop(), redis.stop()]);
});

/** Runs `fault` in the middle of traffic, then checks every promise of the chat. */
function underTraffic(name, fault, nodesOf = () => cluster) {
  test(name, { timeout: 5 * 60_000 }, async (t) => {
    const nodes = await nodesOf(t);
    const traffic = await startTraffic(nodes);
    try {
      await traffic.flows();
      await fault(traffic, nodes);
      t.diagnostic(await traffic.audit());
    } finally {
      await traffic.stop();
    }
  });
}

underTraffic('a node is killed', async (traffic) => {
  await cluster.kill(1);
  await traffic.removeGuest();
  await traffic.flows();
  await cluster.revive(1);
  await traffic.flows();
});

underTraffic('PostgreSQL restarts', async (traffic) => {
  await postgres.restart(() => sleep(1500));
  await traffic.removeGuest();
  await traffic.flows();
});

underTraffic('Redis restarts, and nobody sends afterwards', (traffic) =>
  redis.restart(async () => {
    await traffic.removeGuest();
    await traffic.flows();
    await traffic.quiet();
  })
);

underTraffic('Redis stops answering, and requests go on', async (traffic) => {
  const admin = new Redis(redis.url);
  await admin.client('PAUSE', 600_000, 'WRITE');
  try {
    await traffic.removeGuest();
  } finally {
    await admin.client('UNPAUSE');
    admin.disconnect();
  }
  await traffic.flows();
});

underTraffic('a client that never reads is cut off, and nobody else is', async (traffic) => {
  const [host, guest] = [await cluster.person(0), await cluster.person(1)];
  const meetup = await host.host();
  await guest.join(meetup);
  const [talker, deaf] = [await inChat(host, meetup), await inChat(guest, meetup)];
  const { ws } = deaf.socket.io.engine.transport;
  let reason;
  deaf.socket.on('disconnect', (why) => (reason = why));
  ws.pause();
  // 25 MB: far more than the kernel's buffers and the server's allowance together.
  const count = 1000;
  const longest = '👨‍👩‍👧‍👦'.repeat(1000);
  for (let sent = 0; sent < count; sent += 25) {
    const acks = await Promise.all(Array.from({ length: 25 }, () => talker.say(longest)));
    assert.ok(acks.every(({ id }) => id));
  }
  ws.resume();
  assert.equal(await eventually(() => reason, 'the cut'), 'transport close');
  assert.ok(deaf.socket.heard.length < count / 2, 'the server kept what was not read');
  talker.socket.close();
  await traffic.removeGuest();
  await traffic.flows();
});

underTraffic(
  'kill -9 of a lone server, 10 times',
  async (traffic, lone) => {
    for (let kills = 0; kills < 10; kills += 1) {
      await lone.kill(0);
      await lone.revive(0);
      await traffic.flows();
    }
  },
  async (t) => {
    const lone = await startNodes(1, { DATABASE_URL: await postgres.createDatabase() });
    t.after(lone.close);
    return lone;
  }
);
