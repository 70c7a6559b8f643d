import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { createCaller, eventually } from '../../server/testing/caller.js';
import { MANGWON, meetupInput } from '../../server/testing/people.js';
import { startPostgres, startRedis } from '../../server/testing/realServices.js';
import { startTestServer } from '../../server/testing/startTestServer.js';

let postgres, redis, nodes;
before(async () => {
  [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
  const env = { DATABASE_URL: await postgres.createDatabase(), REDIS_URL: redis.url };
  // Both migrate and import at once.
  nodes = await Promise.all([startTestServer({ env }), startTestServer({ env })]);
});
after(async () => {
  await Promise.all(nodes.map((node) => node.close()));
  await Promise.all([postgres.stop(), redis.stop()]);
});

const people = (count) =>
  Promise.all(Array.from({ length: count }, (_, index) => nodes[index % 2].person()));
const rowsOf = async (query) => (await query.execute(nodes[0].db)).rows;
const tally = (codes) =>
  codes.reduce((counts, code = 'ok') => ({ ...counts, [code]: (counts[code] ?? 0) + 1 }), {});

test('50 racing joins take exactly the seats that there are', async () => {
  for (const maxParticipants of [2, 10]) {
    const [host, ...guests] = await people(51);
    const { id } = await host.host({ maxParticipants });
    const codes = await Promise.all(
      guests.map((guest) => guest.refusalOf('POST', `/api/meetups/${id}/join`))
    );
    assert.deepEqual(tally(codes), { ok: maxParticipants - 1, meetup_full: 51 - maxParticipants });
    assert.equal((await host.get(`/api/meetups/${id}`)).participants.length, maxParticipants);
  }
});

test('racing joins, creates and approvals never make a fourth meetup', async () => {
  for (let round = 0; round < 5; round += 1) {
    const [guest, ...hosts] = await people(9);
    const meetups = await Promise.all(
      hosts.map((host, index) => host.host({ approvalRequired: index < 4 }))
    );
    await Promise.all(meetups.slice(0, 4).map(guest.join));
    const codes = await Promise.all([
      ...meetups.map(({ id, approvalRequired }, index) =>
        approvalRequired
          ? hosts[index].refusalOf('POST', `/api/meetups/${id}/requests/${guest.id}/approve`)
          : guest.refusalOf('POST', `/api/meetups/${id}/join`)
      ),
      ...[1, 2, 3].map((n) =>
        guest.refusalOf(
          'POST',
          '/api/meetups',
          meetupInput(Date.now(), { title: `나의 모임 ${n}` })
        )
      ),
    ]);
    assert.equal(tally(codes).ok, 3);
    assert.equal((await guest.get('/api/me')).activeMeetupIds.length, 3);
  }
});

test('approval turned off everywhere at once makes no fourth meetup', async () => {
  const [hosts, guests] = [await people(5), await people(3)];
  const meetups = await Promise.all(hosts.map((host) => host.host({ approvalRequired: true })));
  await Promise.all(guests.flatMap((guest) => meetups.map(guest.join)));
  await Promise.all(
    meetups.map(({ id }, at) => hosts[at].patch(`/api/meetups/${id}`, { approvalRequired: false }))
  );
  for (const guest of guests) {
    const { activeMeetupIds, pendingMeetupIds } = await guest.get('/api/me');
    assert.deepEqual([activeMeetupIds.length, pendingMeetupIds], [3, []]);
  }
});

test('two nodes that announce together tell of five meetups a day, each once', async () => {
  const [waiting, ...hosts] = await people(13);
  await waiting.put(`/api/me/neighborhoods/${MANGWON.code}/alert`);
  await Promise.all(hosts.map((host) => host.host()));
  await eventually(async () => {
    await Promise.all(nodes.map((node) => node.runJobs()));
    return (await rowsOf(sql`select from unannounced_meetups`)).length === 0;
  });
  const { items } = await waiting.get('/api/notifications');
  assert.deepEqual([items.length, new Set(items.map(({ meetupId }) => meetupId)).size], [5, 5]);
});

test('a storm of every kind of write neither deadlocks nor parts seats from members', async () => {
  const crowd = await people(16);
  const hosts = crowd.slice(0, 6);
  const meetups = await Promise.all(
    hosts.map((host, index) => host.host({ approvalRequired: index < 2 }))
  );
  const sockets = await Promise.all(crowd.map((person) => person.connect()));
  const path = (at, suffix) => `/api/meetups/${meetups[at].id}/${suffix}`;
  const send = (who, at) => {
    const message = { meetupId: meetups[at].id, text: '안녕하세요', clientId: crypto.randomUUID() };
    return sockets[who].emitWithAck('message:send', message).then(
      ({ error }) => error?.code,
      () => 'account_deleted'
    );
  };
  const join = (who, at) => crowd[who].refusalOf('POST', path(at, 'join'));
  const actions = [
    ...[join, join, join, send, send],
    (who, at) => crowd[who].refusalOf('POST', path(at, 'leave')),
    (who, at) => hosts[at].refusalOf('POST', path(at, `requests/${crowd[who].id}/approve`)),
    (who, at) => crowd[who].refusalOf('PUT', `/api/blocks/${hosts[at].id}`),
    (who, at) => crowd[who].refusalOf('DELETE', `/api/blocks/${hosts[at].id}`),
  ];
  const steps = fc.sample(fc.tuple(fc.constantFrom(...actions), fc.nat(15), fc.nat(5)), {
    seed: 7,
    numRuns: 800,
  });
  const codes = [];
  while (steps.length > 0) {
    const isLast = steps.length === 100;
    const wave = steps.splice(0, 100).map(([act, who, at]) => act(who, at));
    const deletions = isLast
      ? crowd.slice(3, 9).map((one) => one.refusalOf('DELETE', '/api/me'))
      : [];
    codes.push(...(await Promise.all([...wave, ...deletions])));
  }
  sockets.forEach((socket) => socket.close());

  assert.equal(tally(codes).server_error, undefined);
  assert.ok(tally(codes).ok > 100);
  const apart = await rowsOf(sql`
    select id from meetups
    where array(select unnest(member_ids) order by 1) <> array(
      select user_id from participations where meetup_id = meetups.id and state = 'joined' order by 1)`);
  assert.deepEqual(apart, []);
});

test("one node's cached list and watching phones follow a write on the other", async () => {
  const [host, watcher] = await people(2);
  const socket = await watcher.connect();
  await socket.emitWithAck('watch_areas', { areas: [MANGWON.code] });
  const hostElsewhere = createCaller(nodes[1].url, host.token);
  const list = async () =>
    (await hostElsewhere.get(`/api/meetups?area=${MANGWON.code}&category=hobby`)).items;

  assert.deepEqual(await list(), []);
  const { id } = await host.host({ category: 'hobby' });
  assert.deepEqual(
    (await list()).map((item) => item.id),
    [id]
  );
  await host.post(`/api/meetups/${id}/cancel`);
  assert.deepEqual(await list(), []);
  await socket.hears('meetup:changed', (item) => item.id === id && item.status === 'cancelled');
  socket.close();
});
