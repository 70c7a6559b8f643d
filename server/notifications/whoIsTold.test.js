import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { NOTIFICATION_KINDS } from '../../rules/notificationKinds.js';
import { NOTIFICATION_SETTINGS } from '../../rules/notifications.js';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { reportOn, ruleOn, sendAs } from '../testing/accounts.js';
import { MANGWON } from '../testing/people.js';
import { seeAll, startSmsServer, unseenBy } from '../testing/smsServer.js';

const { server, pass, smsTo, close } = await startSmsServer();
after(close);

const ROLES = ['host', 'guest', 'other', 'requester', 'outsider'];
const moderator = await server.person({ role: 'moderator' });
const fromNow = (ms) => new Date(server.clock.now() + ms).toISOString();

/** A meetup an hour off, with two guests (`guest`, `other`), a request and one free seat. */
async function setScene() {
  const scene = {};
  for (const role of ROLES) scene[role] = await server.person();
  const meetup = await scene.host.host({ approvalRequired: true });
  const path = `/api/meetups/${meetup.id}`;
  const answer = (role, verdict) =>
    scene.host.post(`${path}/requests/${scene[role].id}/${verdict}`);
  for (const role of ['guest', 'other', 'requester']) await scene[role].join(meetup);
  for (const role of ['guest', 'other']) await answer(role, 'approve');
  return { ...scene, meetup, path, answer };
}

const edit =
  (changes) =>
  ({ host, path }) =>
    host.patch(path, changes());
const block = (blocker, blocked) => (scene) =>
  scene[blocker].put(`/api/blocks/${scene[blocked].id}`);
const hostLeaves = ({ host }) => host.delete('/api/me');
const remove = ({ host, guest, path }) => host.delete(`${path}/participants/${guest.id}`);
const cancel = ({ host, path }) => host.post(`${path}/cancel`);
const leave = (role) => (scene) => scene[role].post(`${scene.path}/leave`);
const arrive =
  (arrival) =>
  ({ guest, meetup }) =>
    guest.put(`/api/chats/${meetup.id}/arrival`, { arrival });

const rule =
  (targetType, target, ...types) =>
  async (scene) => {
    // What a reporter hears of the report has a row of its own.
    await scene.other.patch('/api/me', { notificationSettings: { moderation: false } });
    scene.report = await reportOn(scene.other, targetType, scene[target]);
    for (const type of types) await ruleOn(moderator, scene.report, type);
  };
const undo = ({ report }) => moderator.post(`/api/moderation/reports/${report.id}/undo`);
const write = async (scene) => (scene.message = await sendAs(scene.guest, scene.meetup, '안녕'));

async function propose({ guest, path }) {
  const plan = { startAt: fromNow(2 * HOUR_MS), clientId: randomUUID() };
  const { id } = await guest.post(`${path}/proposals`, plan);
  return id;
}

async function fillAndWait({ host, outsider, path }) {
  await host.patch(path, { maxParticipants: 3 });
  await outsider.put(`${path}/seat-alert`);
}

const everyone = (kind) => ({ guest: kind, other: kind, requester: kind });
const CHANGED = everyone('plan_changed');
const CANCELLED = everyone('meetup_cancelled');
const HIDDEN = everyone('meetup_hidden');

// What happens, what each role is told of it, and what was so before. A role that is not named is
// told nothing, and that covers whoever did it. `gone` has no account left to be told in.
const TABLE = {
  'the host moves the start': [edit(() => ({ startAt: fromNow(2 * HOUR_MS) })), CHANGED],
  'the host changes the duration': [edit(() => ({ durationMin: 90 })), CHANGED],
  'the host moves the pin': [edit(() => ({ placeLat: 37.556 })), CHANGED],
  'the host moves start and place at once': [
    edit(() => ({ startAt: fromNow(2 * HOUR_MS), placeName: '옆 가게' })),
    CHANGED,
  ],
  'the host corrects the title': [edit(() => ({ title: '고친 제목', maxParticipants: 5 })), {}],
  'the host confirms a proposal': [
    ({ host, path, proposalId }) => host.post(`${path}/proposals/${proposalId}/confirm`),
    CHANGED,
    { before: async (scene) => (scene.proposalId = await propose(scene)) },
  ],
  'the host cancels': [cancel, CANCELLED],
  'the host deletes the account': [hostLeaves, CANCELLED, { gone: 'host' }],
  'the host is banned': [rule('user', 'host', 'ban'), CANCELLED, { gone: 'host' }],
  'the meetup is hidden': [rule('meetup', 'meetup', 'hide'), { ...HIDDEN, host: 'meetup_hidden' }],
  'the meetup is hidden, then its host banned': [
    rule('meetup', 'meetup', 'hide', 'ban'),
    HIDDEN,
    { gone: 'host' },
  ],
  'the host is banned, then the meetup hidden': [
    rule('meetup', 'meetup', 'ban', 'hide'),
    HIDDEN,
    { gone: 'host', passing: 'meetup_cancelled' },
  ],
  'a hide is undone': [
    undo,
    { ...everyone('meetup_restored'), host: 'meetup_restored' },
    { before: rule('meetup', 'meetup', 'hide') },
  ],
  "a guest's message is hidden": [
    rule('message', 'message', 'hide'),
    { guest: 'content_hidden' },
    { before: write },
  ],
  "a guest's profile is hidden": [rule('user', 'guest', 'hide'), { guest: 'content_hidden' }],
  'someone asks to join': [
    ({ outsider, meetup }) => outsider.join(meetup),
    { host: 'join_requested' },
  ],
  'someone joins': [
    ({ outsider, meetup }) => outsider.join(meetup),
    { ...everyone('participant_joined'), host: 'participant_joined' },
    { before: edit(() => ({ approvalRequired: false, maxParticipants: 5 })) },
  ],
  'the host approves': [
    ({ answer }) => answer('requester', 'approve'),
    { requester: 'request_approved', guest: 'participant_joined', other: 'participant_joined' },
  ],
  'the host turns approval off': [
    edit(() => ({ approvalRequired: false })),
    { requester: 'request_approved', guest: 'participant_joined', other: 'participant_joined' },
  ],
  'the host rejects': [
    ({ answer }) => answer('requester', 'reject'),
    { requester: 'request_rejected' },
  ],
  'the host blocks the requester': [block('host', 'requester'), { requester: 'request_rejected' }],
  'the requester withdraws': [leave('requester'), {}],
  'the requester blocks the host': [block('requester', 'host'), {}],
  'a guest leaves': [leave('guest'), { host: 'participant_left' }],
  'a guest deletes the account': [
    ({ guest }) => guest.delete('/api/me'),
    { host: 'participant_left' },
    { gone: 'guest' },
  ],
  'a guest is banned': [
    rule('user', 'guest', 'ban'),
    { host: 'participant_left' },
    { gone: 'guest' },
  ],
  'a guest leaves a cancelled meetup': [leave('guest'), {}, { before: cancel }],
  'the host removes a guest': [remove, { guest: 'seat_lost' }],
  'the host blocks a guest': [block('host', 'guest'), { guest: 'seat_lost' }],
  'a guest blocks the host': [block('guest', 'host'), { host: 'participant_left' }],
  'the host approves someone whom a guest blocks': [
    ({ answer }) => answer('requester', 'approve'),
    { requester: 'request_approved', guest: 'blocked_person_near', other: 'participant_joined' },
    { before: block('guest', 'requester') },
  ],
  'a guest asks the host to remove someone she blocks': [
    ({ guest, path }) => guest.post(`${path}/removal-requests`),
    { host: 'removal_requested' },
    { before: block('guest', 'other') },
  ],
  'the host turns approval off with no seat left': [
    edit(() => ({ approvalRequired: false, maxParticipants: 3 })),
    { requester: 'request_closed' },
  ],
  'the host cancels while someone waits for a seat': [
    cancel,
    { ...CANCELLED, outsider: 'meetup_cancelled' },
    { before: fillAndWait },
  ],
  'a guest reports harassment': [
    ({ guest, other }) => reportOn(guest, 'user', other, { reason: 'harassment' }),
    { outsider: 'report_waiting' },
    {
      before: ({ outsider }) =>
        server.db
          .updateTable('users')
          .set({ role: 'moderator' })
          .where('id', '=', outsider.id)
          .execute(),
    },
  ],
  "a guest's report is dismissed": [
    ({ report }) => ruleOn(moderator, report, 'dismiss'),
    { guest: 'report_decided' },
    { before: async (scene) => (scene.report = await reportOn(scene.guest, 'user', scene.other)) },
  ],
  'a guest is late': [arrive('late'), { host: 'participant_late', other: 'participant_late' }],
  'a guest is on the way': [arrive('on_my_way'), {}],
  'a guest writes': [write, { host: 'chat_message', other: 'chat_message' }],
  'the start is 30 minutes off': [
    () => server.clock.advance(31 * MINUTE_MS),
    { host: 'meetup_reminder', guest: 'meetup_reminder', other: 'meetup_reminder' },
  ],
  'a seat opens': [
    leave('guest'),
    { host: 'participant_left', outsider: 'seat_opened' },
    { before: fillAndWait },
  ],
  'a guest hosts it again': [
    ({ guest, meetup }) => guest.host({ repeatOf: meetup.id }),
    { host: 'invited', other: 'invited' },
    { before: cancel },
  ],
  'a meetup opens nearby': [
    ({ host }) => host.host({ category: 'study' }),
    { outsider: 'meetup_nearby' },
    {
      before: ({ outsider }) =>
        outsider.put(`/api/me/neighborhoods/${MANGWON.code}/alert`, { categories: ['study'] }),
    },
  ],
};

/** Plays a row, with `prepare(people)` just before it happens, and returns who is left by role. */
async function play([act, , { before, gone } = {}], prepare) {
  const scene = await setScene();
  await Promise.all(ROLES.map((role) => seeAll(scene[role])));
  await before?.(scene);
  const people = ROLES.filter((role) => role !== gone).map((role) => [role, scene[role]]);
  await server.runJobs();
  await Promise.all(people.map(([, person]) => seeAll(person)));
  await Promise.all(people.map(([, person]) => prepare?.(person)));
  await act(scene);
  await server.runJobs();
  return people;
}

const listOf = (kind) => (kind ? [kind] : []);
// The outsider has no seat to lose. The one invitation here follows the host's cancellation.
const isSentBySms = ([role, kind]) =>
  (role !== 'outsider' && NOTIFICATION_KINDS[kind]?.urgent) ||
  (role !== 'host' && kind === 'invited') ||
  ['join_requested', 'report_waiting'].includes(kind);
const kindsOf = (notifications) => notifications.map(({ kind }) => kind);

for (const [name, row] of Object.entries(TABLE)) {
  const [, told, { passing } = {}] = row;

  test(`${name}: an open app hears it, a closed one finds it and gets an SMS if it matters`, async (t) => {
    const people = await play(row, async (person) => {
      person.socket = await person.connect();
      t.after(() => person.socket.close());
    });
    await pass(MINUTE_MS + 1000);
    for (const [role, person] of people) {
      // The answer comes after everything that was announced before it.
      await person.socket.emitWithAck('join_room', { meetupId: randomUUID() });
      const heard = person.socket.heard.flatMap(({ event, payload }) => {
        if (event === 'message:new' && payload.senderId !== person.id) return ['chat_message'];
        return event === 'notification' && payload.kind !== passing ? [payload.kind] : [];
      });
      assert.deepEqual(heard, listOf(told[role]), role);
      assert.deepEqual(kindsOf(await unseenBy(person)), heard, role);
      assert.equal(smsTo(person).length, isSentBySms([role, told[role]]) ? 1 : 0, role);
    }
  });

  if (!Object.entries(told).some(isSentBySms)) continue;
  test(`${name}: whoever saw it in an open app gets no SMS`, async () => {
    const people = (await play(row)).map(([, person]) => person);
    await Promise.all(people.map(seeAll));
    await pass(MINUTE_MS + 1000);
    assert.deepEqual(people.flatMap(smsTo), []);
  });
}

for (const [kind, { setting }] of Object.entries(NOTIFICATION_KINDS)) {
  test(`${kind} has a row in the table, and is silenced by ${setting ?? 'no setting'}`, async () => {
    const row = Object.values(TABLE).find(([, told]) => Object.values(told).includes(kind));
    assert.ok(row, 'Say in TABLE who is told this kind, and when.');
    const off = (setting ? [setting] : NOTIFICATION_SETTINGS).map((name) => [name, false]);
    const people = await play(row, (person) =>
      person.patch('/api/me', { notificationSettings: Object.fromEntries(off) })
    );
    for (const [role, person] of people) {
      const isTold = kindsOf(await unseenBy(person)).includes(kind);
      assert.equal(isTold, !setting && row[1][role] === kind, role);
    }
  });
}
