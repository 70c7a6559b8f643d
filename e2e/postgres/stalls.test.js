// One row, backend or node that is stuck must not stop the others. Each test keeps the fault in
// place while the others do their work, so none depends on how fast the machine is.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { lockRows } from '../../server/db/transactions.js';
import { eventually } from '../../server/testing/caller.js';
import { inChat, openChatRoom } from '../../server/testing/chatRoom.js';
import { startPostgres, startRedis } from '../../server/testing/realServices.js';
import { startNodes } from './traffic.js';

const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
const cluster = await startNodes(2, {
  DATABASE_URL: await postgres.createDatabase(),
  REDIS_URL: redis.url,
});
const { db } = cluster;
after(async () => {
  await cluster.close();
  await Promise.all([postgres.stop(), redis.stop()]);
});

const times = (count, call) => Promise.all(Array.from({ length: count }, (_, at) => call(at)));
const health = async (node = 0) => (await fetch(`${cluster.nodes[node].url}/api/health`)).status;
const execute = (statement) => sql.raw(statement).execute(db);
const backendsWhere = async (condition) =>
  (
    await execute(`select pid from pg_stat_activity where pid <> pg_backend_pid() and ${condition}`)
  ).rows.map(({ pid }) => pid);

const whileLocked = (table, id, task) =>
  db.transaction().execute(async (holder) => {
    await lockRows(holder, table, [id]);
    return task();
  });

async function whileStopped(pids, task) {
  pids.forEach((pid) => process.kill(pid, 'SIGSTOP'));
  try {
    return await task();
  } finally {
    pids.forEach((pid) => process.kill(pid, 'SIGCONT'));
  }
}

const textsIn = async ({ host }) =>
  (await host.history()).items.map(({ text }) => text).filter(Boolean);

async function assertChatsInOrder({ host }) {
  const seqs = (await times(20, (at) => host.say(`${at}`))).map(({ seq }) => seq);
  assert.deepEqual(
    seqs,
    seqs.map((_, at) => seqs[0] + at)
  );
}

test('only a locked meetup waits: its sends and joins go through, or can be tried again', async () => {
  const [stuck, other] = await times(2, () => openChatRoom(cluster, 2));
  const [passerBy, ...joiners] = await times(41, () => cluster.person());
  const join = (person) => person.request('POST', `${stuck.path}/join`);

  const late = await whileLocked('meetups', stuck.meetup.id, async () => {
    const sends = [stuck.host, ...stuck.guests].map((member) => member.say('기다려요'));
    const joins = joiners.map(join);
    let isAnyAnswered = false;
    Promise.race([...sends, ...joins]).then(() => (isAnyAnswered = true));
    await eventually(async () => (await backendsWhere("wait_event_type = 'Lock'")).length);

    await assertChatsInOrder(other);
    await passerBy.join(other.meetup);
    await passerBy.get(stuck.path);
    assert.equal(await health(), 200);
    assert.ok(!isAnyAnswered, 'the others had to wait until the stuck ones gave up');

    for (const { error } of await Promise.all(sends)) assert.ok(error.retryAfterS > 0);
    for (const { status, body } of await Promise.all(joins)) {
      assert.deepEqual([status, body.error.retryAfterS], [503, 1]);
    }
    const waiting = { sends: times(5, (at) => stuck.host.say(`${at}`)), join: join(joiners[0]) };
    await assertChatsInOrder(other);
    return waiting;
  });
  assert.equal((await late.join).body.participantCount, 4);
  await late.sends;
  assert.deepEqual(await textsIn(stuck), ['0', '1', '2', '3', '4']);
});

test('a node that is paused in a transaction gives up its locks', async () => {
  const room = await openChatRoom({ person: () => cluster.person(1) }, 0);
  const joiner = await cluster.person(0);
  // The join takes the meetup's lock, then lingers in a trigger until its node is paused.
  await execute(`
    create function linger() returns trigger language plpgsql
    as $$ begin perform pg_sleep(1); return new; end $$;
    create trigger linger before insert on participations for each row execute function linger()`);
  const joining = joiner.request('POST', `${room.path}/join`);
  await eventually(async () => (await backendsWhere("wait_event = 'PgSleep'")).length);
  await whileStopped([cluster.nodes[0].pid], async () => {
    await assertChatsInOrder(room);
    assert.equal(await health(1), 200);
  });
  await execute('drop function linger cascade');
  assert.equal((await joining).status, 500);
  assert.equal((await joiner.join(room.meetup)).participantCount, 2);
});

test('chat outlives the stop of the backends that store it, and health answers meanwhile', async () => {
  const [first, second] = await times(2, () => openChatRoom(cluster, 0));
  await first.host.say('하나');
  const pids = await backendsWhere("query like 'select store_texts%'");
  assert.ok(pids.length > 0);
  await whileStopped(pids, async () => {
    const caught = first.host.say('둘', 'two');
    await eventually(async () => (await second.host.say('딴 방')).id, 'another room');
    await eventually(async () => (await health()) === 200, 'health');
    assert.equal((await caught).error.code, 'server_error');
    await eventually(async () => (await first.host.say('둘', 'two')).id, 'the retry');
  });
  assert.deepEqual(await textsIn(first), ['하나', '둘']);
});

test("another node's migration fails no request, though it outdates the prepared statements", async () => {
  const person = await cluster.person();
  const calls = [() => person.get('/api/me'), () => person.patch('/api/me', { bio: '안녕' })];
  for (const [at, call] of calls.entries()) {
    for (let uses = 0; uses < 30; uses++) await call();
    await execute(`alter table users add column later_${at} text`);
    await times(5, call);
  }
});

test('health is 503 while writes fail, whether or not anyone tries one', async () => {
  const host = await cluster.person();
  const talker = await inChat(host, await host.host());

  await execute(`
    create function disk_full() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
    create trigger disk_full before insert on messages execute function disk_full()`);
  assert.equal((await talker.say('자리가 없어요')).error.code, 'server_error');
  assert.equal(await health(), 503);
  await execute('drop function disk_full cascade');

  // Node 1 has seen no write fail.
  for (const [change, status] of [
    ['set default_transaction_read_only = on', 503],
    ['reset default_transaction_read_only', 200],
  ]) {
    await execute(`alter system ${change}`);
    await execute('select pg_reload_conf()');
    await eventually(async () => (await health(1)) === status, change);
  }
  await eventually(async () => (await health()) === 200, 'health to return');
});
