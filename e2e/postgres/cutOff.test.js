import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eventually } from '../../server/testing/caller.js';
import { inChat } from '../../server/testing/chatRoom.js';
import { startPostgres, startRedis } from '../../server/testing/realServices.js';
import { startRelay } from '../../server/testing/relay.js';
import { startTestServer } from '../../server/testing/startTestServer.js';

const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
const relay = await startRelay(redis.url);
const DATABASE_URL = await postgres.createDatabase();
const steady = await startTestServer({ env: { DATABASE_URL, REDIS_URL: redis.url } });
const shaky = await startTestServer({ env: { DATABASE_URL, REDIS_URL: relay.url } });
after(async () => {
  await Promise.all([steady.close(), shaky.close()]);
  relay.close();
  await Promise.all([postgres.stop(), redis.stop()]);
});

const redisIs = (isUp) =>
  eventually(() => (shaky.services.redis.status === 'ready') === isUp, 'Redis');

async function whileCutOff(task) {
  await redisIs(true);
  await relay.cut(() => redisIs(false).then(task));
}

test("every outage, a new node's first too, ends in a resync on both sides of it", async () => {
  const sockets = [await (await steady.person()).connect(), await (await shaky.person()).connect()];
  for (let outage = 0; outage < 2; outage += 1) {
    await whileCutOff(() => sockets.forEach(({ heard }) => heard.splice(0)));
    await Promise.all(sockets.map((socket) => socket.hears('resync')));
  }
});

test('a session that ends while its node is cut off stores nothing more, and is closed later', async () => {
  const host = await shaky.person();
  const meetup = await host.host();
  const [stayer, leaver, deleted] = await Promise.all(
    [0, 1, 2].map(async () => {
      const guest = await shaky.person();
      await guest.join(meetup);
      return inChat(guest, meetup);
    })
  );
  await whileCutOff(async () => {
    await steady.caller(leaver.token).delete('/api/auth/session');
    await steady.caller(deleted.token).delete('/api/me');
    assert.equal((await leaver.say('아직 있어요')).error.code, 'signed_out');
    assert.equal((await deleted.say('아직 있어요')).error.code, 'account_deleted');
  });
  assert.deepEqual(await leaver.socket.hears('session:ended'), { code: 'signed_out' });
  assert.deepEqual(await deleted.socket.hears('session:ended'), { code: 'account_deleted' });
  await eventually(() => !leaver.socket.connected && !deleted.socket.connected, 'the closing');

  assert.ok((await stayer.say('남았어요')).id);
  const texts = (await stayer.history()).items.filter(({ kind }) => kind === 'text');
  assert.equal(texts.length, 1);
});
