import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { NOTIFICATION_SETTINGS } from '../../rules/notifications.js';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { reportOn, ruleOn, sendAs } from '../testing/accounts.js';
import { startTestServer } from '../testing/startTestServer.js';
import { NOTIFICATION_LIFETIME_MS } from './inbox.js';
import { notify } from './notify.js';

const server = await startTestServer();
after(() => server.close());

const inboxOf = async (person, query = '') =>
  (await person.get(`/api/notifications${query}`)).items;
const kindsOf = async (person, query) => (await inboxOf(person, query)).map(({ kind }) => kind);

/** Resolves to the function that undoes it. */
async function hide(reporter, targetType, target) {
  const moderator = await server.person({ role: 'moderator' });
  const { id } = await ruleOn(moderator, await reportOn(reporter, targetType, target), 'hide');
  return () => moderator.post(`/api/moderation/reports/${id}/undo`);
}

async function roomOfThree() {
  const [host, reader, other] = [
    await server.person(),
    await server.person(),
    await server.person(),
  ];
  const meetup = await host.host();
  await other.join(meetup);
  await reader.join(meetup);
  return { host, reader, other, meetup, path: `/api/meetups/${meetup.id}` };
}

test('changing one setting keeps the others', async () => {
  const person = await server.person();
  await person.patch('/api/me', { notificationSettings: { messages: false } });
  const me = await person.patch('/api/me', { notificationSettings: { reminders: false } });
  const off = NOTIFICATION_SETTINGS.filter((setting) => !me.notificationSettings[setting]);
  assert.deepEqual(off.sort(), ['messages', 'reminders']);
});

test('an open app hears what the list holds, and only its owner marks it seen', async (t) => {
  const [host, guest] = [await server.person(), await server.person()];
  const device = await host.connect();
  t.after(() => device.close());
  await guest.join(await host.host());
  const heard = await device.hears('notification');
  assert.equal(heard.actor.nickname, guest.nickname);
  await guest.post('/api/notifications/seen', { ids: [heard.id] });
  assert.deepEqual(await inboxOf(host, '?unseen=true'), [heard]);
  await host.post('/api/notifications/seen', { ids: [heard.id] });
  assert.deepEqual(await inboxOf(host, '?unseen=true'), []);
  assert.deepEqual(await inboxOf(host), [{ ...heard, seen: true }]);
  await host.post('/api/notifications/seen', { ids: [heard.id], read: true });
  assert.deepEqual(await inboxOf(host), [{ ...heard, seen: true, read: true }]);
});

test('an unread room is one notification, shown once for each latest message', async () => {
  const { host, reader, meetup } = await roomOfThree();
  await sendAs(host, meetup, '하나');
  const { id } = await sendAs(host, meetup, '둘');
  assert.deepEqual(
    (await inboxOf(reader)).map((one) => [one.id, one.text]),
    [[id, '둘']]
  );
  assert.ok(!(await kindsOf(host)).includes('chat_message'));
  await reader.post('/api/notifications/seen', { ids: [id] });
  assert.deepEqual(await inboxOf(reader, '?unseen=true'), []);
  await sendAs(host, meetup, '셋');
  assert.equal((await inboxOf(reader, '?unseen=true'))[0].text, '셋');
});

test('a room that was read, muted or left is silent', async () => {
  const { host, reader, meetup, path } = await roomOfThree();
  const setSeat = (columns) =>
    server.db.updateTable('participations').set(columns).where('userId', '=', reader.id).execute();
  const { seq } = await sendAs(host, meetup, '하나');
  await setSeat({ readSeq: seq });
  assert.deepEqual(await inboxOf(reader), []);
  await sendAs(host, meetup, '둘');
  await setSeat({ muted: true });
  assert.deepEqual(await inboxOf(reader), []);
  await setSeat({ muted: false });
  assert.deepEqual(await kindsOf(reader), ['chat_message']);
  await reader.post(`${path}/leave`);
  assert.deepEqual(await inboxOf(reader), []);
});

test('a block silences for the blocker alone', async () => {
  const { reader, other, meetup } = await roomOfThree();
  await sendAs(reader, meetup, '저 왔어요');
  assert.deepEqual(await kindsOf(other), ['chat_message', 'participant_joined']);
  await other.put(`/api/blocks/${reader.id}`);
  await sendAs(other, meetup, '안녕하세요');
  assert.deepEqual(await kindsOf(other), []);
  assert.deepEqual(await kindsOf(reader), ['chat_message']);
});

test('a reminder is void after leaving, or a move to a later time', async () => {
  const { host, reader, other, path } = await roomOfThree();
  const isReminded = async (person) => (await kindsOf(person)).includes('meetup_reminder');
  server.clock.advance(31 * MINUTE_MS);
  await server.runJobs();
  await other.post(`${path}/leave`);
  assert.deepEqual([await isReminded(reader), await isReminded(other)], [true, false]);
  await host.patch(path, { startAt: new Date(server.clock.now() + HOUR_MS).toISOString() });
  assert.equal(await isReminded(reader), false);
  server.clock.advance(31 * MINUTE_MS);
  await server.runJobs();
  assert.deepEqual(await kindsOf(reader), ['meetup_reminder', 'plan_changed']);
});

test('nobody is running late to a meetup that is cancelled or over', async () => {
  const isTold = async ({ reader }) => (await kindsOf(reader)).includes('participant_late');
  const [cancelled, ending] = [await roomOfThree(), await roomOfThree()];
  for (const { other, meetup } of [cancelled, ending]) {
    await other.put(`/api/chats/${meetup.id}/arrival`, { arrival: 'late' });
  }
  await cancelled.host.post(`${cancelled.path}/cancel`);
  assert.deepEqual([await isTold(cancelled), await isTold(ending)], [false, true]);
  server.clock.advance(2 * HOUR_MS);
  assert.equal(await isTold(ending), false);
});

test('a start moved to within 30 minutes is reminded of, unless the meetup is hidden', async () => {
  const [moved, hidden] = [await roomOfThree(), await roomOfThree()];
  const startAt = new Date(server.clock.now() + 16 * MINUTE_MS).toISOString();
  await hide(hidden.other, 'meetup', hidden.meetup);
  await moved.host.patch(moved.path, { startAt });
  await server.runJobs();
  assert.deepEqual(await kindsOf(moved.reader), ['meetup_reminder', 'plan_changed']);
  assert.ok((await kindsOf(moved.host)).includes('meetup_reminder'));
  server.clock.advance(31 * MINUTE_MS);
  await server.runJobs();
  assert.deepEqual(await kindsOf(hidden.reader), ['meetup_hidden']);
});

test('an edit is one notification and one line, old and new', async () => {
  const { host, reader, meetup, path } = await roomOfThree();
  const startAt = new Date(server.clock.now() + 2 * HOUR_MS).toISOString();
  await host.patch(path, { startAt, placeName: '옆 가게', title: '제목도 바꿔요' });
  const { placeName, placeLat, placeLng } = meetup;
  const change = {
    from: { startAt: meetup.startAt, placeName, placeLat, placeLng },
    to: { startAt, placeName: '옆 가게', placeLat, placeLng },
  };
  assert.deepEqual(
    (await inboxOf(reader)).map((one) => one.change),
    [change]
  );
  const [, ...lines] = (await reader.get(`${path}/messages`)).items;
  assert.deepEqual(
    lines.map(({ data }) => data),
    [{ event: 'plan_changed', ...change, placeAddress: '' }]
  );
  await hide(reader, 'message', lines[0]);
  assert.deepEqual(
    (await inboxOf(reader, '?unseen=true')).map((one) => [one.kind, one.change]),
    [
      ['report_decided', null],
      ['plan_changed', null],
    ],
    'the words go with the line, but the meetup has still moved'
  );
});

test("a cancellation's reason goes when it is hidden or blocked, and only its author hears why", async () => {
  const { host, reader, other, path } = await roomOfThree();
  const cancel = (reason) => host.refusalOf('POST', `${path}/cancel`, { reason });
  assert.ok(await cancel('가'.repeat(101)));
  assert.equal(await cancel(' 비가 와요 '), undefined);
  const line = (await reader.get(`${path}/messages`)).items.at(-1);
  const newest = async (person) => {
    const [{ kind, text, reason }] = await inboxOf(person);
    return [kind, text, reason];
  };
  assert.deepEqual(await newest(reader), ['meetup_cancelled', '비가 와요', null]);
  const undo = await hide(other, 'message', line);
  assert.deepEqual(await newest(reader), ['meetup_cancelled', null, null]);
  assert.deepEqual(await newest(host), ['content_hidden', null, 'spam']);
  await undo();
  assert.ok(!(await kindsOf(host)).includes('content_hidden'));
  await reader.put(`/api/blocks/${host.id}`);
  assert.deepEqual(await newest(reader), ['meetup_cancelled', null, null]);
  assert.deepEqual(await newest(other), ['meetup_cancelled', '비가 와요', null]);
});

test('a hidden meetup leaves no words in the inbox, and only its host hears why', async () => {
  const { host, reader, other, meetup, path } = await roomOfThree();
  await host.patch(path, { placeName: '나쁜 말' });
  await hide(other, 'meetup', meetup);
  const told = async (person) =>
    (await inboxOf(person)).map(({ kind, meetupTitle, reason }) => [kind, meetupTitle, reason]);
  assert.deepEqual(await told(reader), [['meetup_hidden', '', null]]);
  assert.deepEqual(await told(host), [['meetup_hidden', '', 'spam']]);
});

test('of someone who keeps leaving and joining, only the latest is kept', async () => {
  const { host, reader, other, meetup, path } = await roomOfThree();
  for (let count = 0; count < 3; count++) {
    await reader.join(meetup);
    await reader.post(`${path}/leave`);
  }
  assert.deepEqual(
    (await inboxOf(host)).map(({ kind, actor }) => [kind, actor.id]),
    [
      ['participant_left', reader.id],
      ['participant_joined', other.id],
    ]
  );
  assert.deepEqual(await kindsOf(other), []);
});

test('a request counts as waiting until it is answered, and its approval goes with the seat', async () => {
  const [host, first, second] = [
    await server.person(),
    await server.person(),
    await server.person(),
  ];
  const meetup = await host.host({ approvalRequired: true });
  const path = `/api/meetups/${meetup.id}`;
  const waitingFor = async (person) =>
    (await person.get('/api/notifications')).agenda.map(({ waitingCount }) => waitingCount);
  await Promise.all([first.join(meetup), second.join(meetup)]);
  assert.deepEqual(await Promise.all([host, first].map(waitingFor)), [[2], []]);
  await host.post(`${path}/requests/${first.id}/approve`);
  assert.deepEqual(await Promise.all([host, first].map(waitingFor)), [[1], [0]]);
  await second.post(`${path}/leave`);
  assert.deepEqual(
    (await inboxOf(host)).map(({ actor, read }) => [actor.id, read]),
    [[first.id, true]]
  );
  await host.delete(`${path}/participants/${first.id}`);
  assert.deepEqual(await kindsOf(first), ['seat_lost']);
});

test('pages break inside a tie, and a week later nothing is kept', async () => {
  const person = await server.person();
  const event = { kind: 'content_hidden' };
  await server.services.inTransaction(async (tx) => {
    for (let count = 0; count < 60; count++) await notify(tx, [person.id], event);
  });
  const first = await person.get('/api/notifications');
  const second = await person.get(`/api/notifications?cursor=${first.next}`);
  assert.equal(new Set([...first.items, ...second.items].map(({ id }) => id)).size, 60);
  assert.equal(second.next, null);
  server.clock.advance(NOTIFICATION_LIFETIME_MS + 1);
  await server.runJobs();
  assert.deepEqual(await inboxOf(person), []);
});

test('a device token belongs to its latest user, who keeps at most ten', async () => {
  const [first, second] = [await server.person(), await server.person()];
  const tokensOf = ({ id }) =>
    server.db.selectFrom('deviceTokens').select('token').where('userId', '=', id).execute();
  const register = (person, token) => person.put('/api/me/devices', { token, platform: 'android' });
  await register(first, 'shared');
  await register(second, 'shared');
  await first.delete('/api/me/devices?token=shared');
  assert.deepEqual([await tokensOf(first), await tokensOf(second)], [[], [{ token: 'shared' }]]);
  await second.delete('/api/me/devices?token=shared');
  assert.deepEqual(await tokensOf(second), []);
  for (let count = 0; count < 12; count++) await register(first, `device-${count}`);
  assert.equal((await tokensOf(first)).length, 10);
});
