import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { sql } from 'kysely';
import fc from 'fast-check';
import { fromSeoulWallClock } from '../../rules/testing/seoulWallClock.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { setMeetupHidden } from '../meetups/hiding.js';
import { MANGWON } from '../testing/people.js';
import { startTestServer } from '../testing/startTestServer.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());
// Whatever an earlier test made has ended.
beforeEach(() => server.clock.advance(8 * DAY_MS));

const LIST = `/api/meetups?area=${MANGWON.code}`;
const fromNow = (ms) => new Date(server.clock.now() + ms).toISOString();

async function listAll(viewer, filters = '') {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await viewer.get(`${LIST}${filters}${cursor && `&cursor=${cursor}`}`);
    items.push(...page.items);
    cursor = page.next;
  }
  return items;
}
const titles = async (...query) => (await listAll(...query)).map(({ title }) => title);

/** More meetups than the limit of three would let one host make. */
async function addCopies(meetup, count) {
  const { id, ...row } = await server.db
    .selectFrom('meetups')
    .selectAll()
    .where('id', '=', meetup.id)
    .executeTakeFirstOrThrow();
  await server.db.insertInto('meetups').values(Array(count).fill(row)).execute();
}

test('pages that break inside a tie hold every meetup once', async () => {
  const host = await server.person();
  await addCopies(await host.host(), 119);
  const ids = (await listAll(host)).map(({ id }) => id);
  assert.equal(new Set(ids).size, 120);
  assert.deepEqual(ids, ids.toSorted());
});

test('a meetup at 00:50 in Seoul is Upcoming before midnight, and Today after it', async () => {
  server.clock.set(fromSeoulWallClock('2040-03-01T23:00'));
  const host = await server.person();
  await host.host({ title: '자정 전 모임', startAt: fromNow(30 * MINUTE_MS), category: 'walk' });
  await host.host({ title: '자정 뒤 모임', startAt: fromNow(110 * MINUTE_MS) });
  assert.deepEqual(await titles(host, '&when=today'), ['자정 전 모임']);
  assert.deepEqual(await titles(host, '&when=upcoming'), ['자정 뒤 모임']);
  assert.deepEqual(await titles(host, '&category=cafe'), ['자정 뒤 모임']);
  server.clock.advance(65 * MINUTE_MS);
  assert.deepEqual(await titles(host, '&when=today'), ['자정 전 모임', '자정 뒤 모임']);
  server.clock.advance(30 * MINUTE_MS);
  assert.deepEqual(await titles(host), ['자정 뒤 모임']);
});

test('a block hides meetups both ways, in the list and live, and from nobody else', async () => {
  const [host, blocker, bystander] = await Promise.all([1, 2, 3].map(() => server.person()));
  const earlier = await host.host({ title: '차단된 모임' });
  await blocker.host({ title: '차단한 모임', startAt: fromNow(2 * HOUR_MS) });
  await blocker.join(earlier);
  await blocker.put(`/api/blocks/${host.id}`);
  assert.deepEqual(await titles(bystander), ['차단된 모임', '차단한 모임']);
  assert.deepEqual(await titles(blocker), ['차단한 모임']);
  assert.deepEqual(await titles(host), ['차단된 모임']);
  assert.equal(await blocker.refusalOf('GET', `/api/meetups/${earlier.id}`), 'meetup_unavailable');
  assert.equal((await host.get(`/api/meetups/${earlier.id}`)).participantCount, 1);

  const socket = await blocker.connect();
  await socket.emitWithAck('watch_areas', { areas: [MANGWON.code] });
  await host.host({ title: '보이지 않을 모임' });
  const visible = await bystander.host();
  assert.equal((await socket.hears('meetup:changed')).id, visible.id);
  await server.services.inTransaction((tx) => setMeetupHidden(tx, visible.id, true));
  assert.deepEqual(await socket.hears('meetup:changed', ({ status }) => status === 'hidden'), {
    id: visible.id,
    version: 2,
    status: 'hidden',
  });
  socket.close();
});

test('after any change, the lists in memory equal a fresh read', async () => {
  const [host, guest] = await Promise.all([server.person(), server.person()]);
  const filler = await server.person();
  await addCopies(await filler.host({ startAt: fromNow(2 * HOUR_MS) }), 50);
  const path = `/api/meetups/${(await host.host()).id}`;
  const change = fc.oneof(
    fc.constantFrom([guest, 'POST', `${path}/join`], [guest, 'POST', `${path}/leave`]),
    fc
      .oneof(
        fc.record({ startAt: fc.constantFrom(1, 3, 30).map((hours) => fromNow(hours * HOUR_MS)) }),
        fc.record({ category: fc.constantFrom('cafe', 'walk') }),
        fc.record({ maxParticipants: fc.constantFrom(2, 5) })
      )
      .map((edit) => [host, 'PATCH', path, edit])
  );
  const readViews = () =>
    Promise.all(['', '&category=walk', '&when=upcoming'].map((filters) => listAll(guest, filters)));

  await readViews();
  for (const [person, ...call] of fc.sample(change, { seed: 20270106, numRuns: 30 })) {
    await person.request(...call);
    const cached = await readViews();
    // A rewritten table is read anew.
    await sql`vacuum full meetups`.execute(server.db);
    assert.deepEqual(cached, await readViews(), JSON.stringify(call));
  }
});

test('a bad area or cursor is refused, and no area is logged', async () => {
  const viewer = await server.person();
  assert.equal(await viewer.refusalOf('GET', '/api/meetups?area=9999999999'), 'dong_not_found');
  assert.equal(await viewer.refusalOf('GET', `${LIST}&cursor=1e99_x`), 'invalid_input');
  assert.doesNotMatch(server.logLines.join(), new RegExp(MANGWON.code));
});

test('a client that takes no gzip gets the same page', async () => {
  const host = await server.person();
  await addCopies(await host.host(), 200);
  const expected = await host.get(`${LIST}&limit=150`);
  for (const [accepted, encoding] of [
    ['br, gzip;q=0.5', 'gzip'],
    ['identity', null],
    ['gzip;q=0, identity', null],
  ]) {
    const headers = { authorization: `Bearer ${host.token}`, 'accept-encoding': accepted };
    const reply = await fetch(`${server.url}${LIST}&limit=150`, { headers });
    assert.equal(reply.headers.get('content-encoding'), encoding);
    assert.deepEqual(await reply.json(), expected);
  }
});
