import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import sharp from 'sharp';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { updateUser } from '../users/users.js';
import { insertPhoto } from '../photos/photos.js';
import { accessTable, CALLERS } from '../testing/accessTable.js';
import { ADULT, newPhone, reportOn, signInByCode } from '../testing/accounts.js';
import { MANGWON } from '../testing/people.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
const { db } = server;
const now = server.clock.now();
const inMs = (ms) => new Date(now + ms).toISOString();

const cast = { signedOut: server.caller(), noProfile: await signInByCode(server, newPhone()) };
for (const kind of CALLERS.filter((one) => !cast[one])) {
  const role = kind === 'moderator' ? 'moderator' : 'member';
  cast[kind] = await server.person({ role, birthDate: ADULT.birthDate });
}
const { host, member, pending } = cast;
const bystander = await server.person();
const meetup = await host.host({
  approvalRequired: true,
  maxParticipants: 10,
  startAt: inMs(25 * MINUTE_MS),
});
const path = `/api/meetups/${meetup.id}`;
for (const guest of [member, cast.suspended, cast.banned, cast.deleted]) {
  await guest.join(meetup);
  await host.post(`${path}/requests/${guest.id}/approve`);
}
await pending.join(meetup);
await host.put(`/api/blocks/${cast.blocked.id}`);

// Sockets open first, and the status changes in the database alone, as if this node had missed
// the announcement. So each event must check for itself.
const sockets = {};
for (const kind of CALLERS) sockets[kind] = await cast[kind].connect().catch(({ data }) => data);
for (const status of ['suspended', 'banned', 'deleted']) {
  await updateUser(db, cast[status].id, { status, suspendedUntil: inMs(HOUR_MS) });
}
after(() => server.close());

const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();
const scene = {
  now,
  picture,
  text: '아무도 모를 이야기',
  phone: newPhone(),
  meetupId: meetup.id,
  bystanderId: bystander.id,
  pendingId: pending.id,
  memberId: member.id,
  photoId: (await insertPhoto(db, { userId: host.id, jpeg: picture })).id,
  proposalId: (
    await member.post(`${path}/proposals`, { startAt: inMs(2 * HOUR_MS), clientId: 'p' })
  ).id,
  photoMessageId: (await member.post(`${path}/photos?clientId=photo`, picture)).id,
  reportId: (await reportOn(member, 'user', bystander)).id,
};
await server.caller().post('/api/auth/code', { phone: scene.phone });
const table = accessTable(scene);

/** Copies the tables aside, and returns a function that puts them back. */
async function saveScene() {
  const { rows } = await sql`select tablename from pg_tables
    where schemaname = 'public' and tablename !~ '^(kysely|dongs|place)'`.execute(db);
  const forEachTable = (statement) =>
    sql
      .raw(
        `do $$ begin set local session_replication_role = replica;
      ${rows.map(({ tablename }) => statement(tablename)).join(' ')} end $$`
      )
      .execute(db);
  await forEachTable((name) => `create table saved_${name} as table ${name};`);
  return () =>
    forEachTable((name) => `delete from ${name}; insert into ${name} table saved_${name};`);
}
const restoreScene = await saveScene();

async function emit(kind, event, { body }) {
  const socket = sockets[kind];
  return socket.code ?? (await socket.emitWithAck(event, body)).error?.code ?? 'ok';
}

async function call(kind, method, pattern, { params, query, body }) {
  const { token } = cast[kind];
  const reply = await server.http.inject({
    method,
    path: pattern.replace(/:(\w+)/g, (_, name) => ({ id: meetup.id, ...params })[name]),
    query,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(Buffer.isBuffer(body) && { 'content-type': 'image/jpeg' }),
    },
    payload: body,
  });
  return reply.statusCode === 200 ? 'ok' : reply.json().error.code;
}

test('every route and socket event has a row', () => {
  const events = [...server.services.realtime.events.keys()].map((event) => `socket ${event}`);
  assert.deepEqual(Object.keys(table).sort(), [...server.http.apiRoutes, ...events].sort());
});

// Before the table, some of whose rows close the sockets.
test('on every route and event, a block gets the answer that a hide would', async () => {
  const report = { body: { targetType: 'meetup', targetId: meetup.id, reason: 'spam' } };
  // A link's preview needs no sign-in, so it cannot know of a block.
  const { 'GET /api/meetups/:id/invitation': preview, ...signedIn } = table;
  const calls = [...Object.entries(signedIn), ['POST /api/reports', [null, report]]];
  async function answersTo(kind, prepare) {
    const answers = [];
    for (const [row, [, input = {}]] of calls) {
      const [method, name] = row.split(' ');
      if (!`${row}${JSON.stringify(input)}`.match(`(meetups|chats)/:id|${meetup.id}`)) continue;
      await prepare();
      const answer =
        method === 'socket' ? emit(kind, name, input) : call(kind, method, name, input);
      answers.push([row, await answer]);
      if ((await answer) === 'ok') await restoreScene();
    }
    await restoreScene();
    return answers;
  }
  const hide = () =>
    db
      .updateTable('meetups')
      .set({ hiddenAt: new Date(now) })
      .execute();
  const block = () => host.put(`/api/blocks/${member.id}`);
  async function removeAndHide() {
    await host.request('DELETE', `${path}/participants/${member.id}`);
    await hide();
  }
  const asStranger = await answersTo('blocked', () => {});
  assert.ok(asStranger.length > 20);
  assert.deepEqual(asStranger, await answersTo('outsider', hide));
  assert.deepEqual(await answersTo('member', block), await answersTo('member', removeAndHide));
});

for (const [row, [outcomes, input = {}]] of Object.entries(table)) {
  test(row, async () => {
    const [method, name] = row.split(' ');
    const actual = {};
    for (const kind of CALLERS) {
      actual[kind] = await (method === 'socket'
        ? emit(kind, name, input)
        : call(kind, method, name, input));
      if (actual[kind] === 'ok' && method !== 'GET') await restoreScene();
    }
    const expected = CALLERS.map((kind) => [kind, outcomes[kind] ?? outcomes.others]);
    assert.deepEqual(actual, Object.fromEntries(expected));
  });
}

test('a request that needs no body takes an empty one, however it is labelled', async () => {
  const blockWith = async (type, body) => {
    const headers = { authorization: `Bearer ${member.token}`, 'content-type': type };
    const url = `${server.url}/api/blocks/${bystander.id}`;
    return (await fetch(url, { method: 'PUT', headers, body })).status;
  };
  for (const type of ['application/json', 'application/x-www-form-urlencoded', 'text/plain']) {
    assert.equal(await blockWith(type, ''), 200, type);
  }
  assert.equal(await blockWith('application/x-www-form-urlencoded', 'a=1'), 415);
});

test('a client that is still sending too large a body hears why it is refused', async () => {
  for (const size of [1e6, 2e7, 2e7, 2e7]) {
    assert.equal(
      await member.refusalOf('PATCH', '/api/me', { bio: 'x'.repeat(size) }),
      'too_large'
    );
  }
});

test('a mistaken cursor is refused by every list', async () => {
  const times = ['', '-1', '0000-01-01T00:00:00Z', '9'.repeat(17)];
  const cursors = [
    '',
    ...times.flatMap((time) => [`${time}_${member.id}`, `true_${time}_${member.id}`]),
  ];
  for (const [caller, list] of [
    [member, `meetups?area=${MANGWON.code}&`],
    [member, `meetups/${meetup.id}/messages?`],
    [member, 'me/meetups?'],
    [member, 'chats?'],
    [member, 'notifications?'],
    [cast.moderator, 'moderation/reports?'],
  ]) {
    for (const cursor of cursors) {
      const path = `/api/${list}cursor=${cursor}`;
      assert.equal(await caller.refusalOf('GET', path), 'invalid_input', path);
    }
  }
});

test('after all that, and failures, the log holds no phone, token, text or area', async (t) => {
  // PostgreSQL quotes the row that breaks a constraint.
  for (const name of ['users', 'messages']) {
    await sql`alter table ${sql.table(name)} add check (false) not valid`.execute(db);
  }
  await sql`alter table meetups rename column place_lat to lost`.execute(db);
  t.mock.method(process.stderr, 'write', () => true);
  const socket = await member.connect();
  const message = { meetupId: meetup.id, text: scene.text, clientId: 'c' };
  const failures = [
    await cast.noProfile.refusalOf('PUT', '/api/me/profile', ADULT),
    await member.refusalOf('PATCH', '/api/me', { bio: scene.text }),
    await member.refusalOf('GET', `/api/meetups?area=${MANGWON.code}&category=walk`),
    (await socket.emitWithAck('message:send', message)).error.code,
  ];
  assert.deepEqual(failures, Array(4).fill('server_error'));

  const log = server.logLines.join('');
  assert.match(log, /request failed/);
  assert.doesNotMatch(log, /\+8210\d{8}|eyJ[\w-]+\./);
  for (const secret of [scene.text, MANGWON.code]) assert.ok(!log.includes(secret), secret);
});
