import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { accessScene } from '../testing/accessScene.js';
import { CALLERS } from '../testing/accessTable.js';
import { ADULT } from '../testing/accounts.js';
import { MANGWON } from '../testing/people.js';

const { server, cast, meetup, scene, table, served, restoreScene, ask } = await accessScene();
const { db } = server;
const { host, member } = cast;
const path = `/api/meetups/${meetup.id}`;

test('every route and socket event has a row', () => {
  assert.deepEqual(Object.keys(table).sort(), served);
});

// Before the table, some of whose rows close the sockets.
test('on every route and event, a block gets the answer that a hide would', async () => {
  const report = { body: { targetType: 'meetup', targetId: meetup.id, reason: 'spam' } };
  // A route that needs no sign-in, such as a link's preview, cannot know of a block.
  const signedIn = Object.entries(table).filter(([, [outcomes]]) => outcomes.signedOut);
  const calls = [...signedIn, ['POST /api/reports', [null, report]]];
  async function answersTo(kind, prepare) {
    const answers = [];
    for (const [row, [, input = {}]] of calls) {
      if (!`${row}${JSON.stringify(input)}`.match(`(meetups|chats)/:id|${meetup.id}`)) continue;
      await prepare();
      const { outcome } = await ask(kind, row, input);
      answers.push([row, outcome]);
      if (outcome === 'ok') await restoreScene();
    }
    await restoreScene();
    return answers;
  }
  const hide = () =>
    db
      .updateTable('meetups')
      .set({ hiddenAt: new Date(scene.now) })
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
    const actual = {};
    for (const kind of CALLERS) {
      actual[kind] = (await ask(kind, row, input)).outcome;
      if (actual[kind] === 'ok' && !row.startsWith('GET')) await restoreScene();
    }
    const expected = CALLERS.map((kind) => [kind, outcomes[kind] ?? outcomes.others]);
    assert.deepEqual(actual, Object.fromEntries(expected));
  });
}

test('a request that needs no body takes an empty one, however it is labelled', async () => {
  const blockWith = async (type, body) => {
    const headers = { authorization: `Bearer ${member.token}`, 'content-type': type };
    const url = `${server.url}/api/blocks/${scene.bystanderId}`;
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
  t.mock.method(process.stderr, 'write', () => true);
  const socket = await member.connect();
  const message = { meetupId: meetup.id, text: scene.text, clientId: 'c' };
  const failures = [
    await cast.noProfile.refusalOf('PUT', '/api/me/profile', ADULT),
    await member.refusalOf('PATCH', '/api/me', { bio: scene.text }),
    (await socket.emitWithAck('message:send', message)).error.code,
  ];
  await sql`alter table meetups rename to lost`.execute(db);
  failures.push(await member.refusalOf('GET', `/api/meetups?area=${MANGWON.code}&category=walk`));
  assert.deepEqual(failures, Array(4).fill('server_error'));

  const log = server.logLines.join('');
  assert.match(log, /request failed/);
  assert.doesNotMatch(log, /\+8210\d{8}|eyJ[\w-]+\./);
  for (const secret of [scene.text, MANGWON.code]) assert.ok(!log.includes(secret), secret);
});
