import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { nextSeoulMidnight } from '../../rules/seoulTime.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { reportOn, ruleOn } from '../testing/accounts.js';
import { eventually } from '../testing/caller.js';
import { addModerator } from '../testing/moderation.js';
import { startTestServer } from '../testing/startTestServer.js';
import { seeAll, startSmsServer, unseenBy } from '../testing/smsServer.js';

const service = await startSmsServer();
const { server, gateway, pass, smsTo } = service;
after(service.close);

const UNSEEN_MS = MINUTE_MS + 1000;
let midnight;
const at = (hours) => new Date(midnight + hours * HOUR_MS).toISOString();

// Each test starts at 18:00 in Seoul, on a day of its own.
beforeEach(() => {
  midnight = nextSeoulMidnight(server.clock.now());
  server.clock.set(at(18));
});

async function seatGuest(fields, { on = server, guest } = {}) {
  const host = await on.person();
  const meetup = await host.host({ startAt: at(19.25), ...fields });
  const path = `/api/meetups/${meetup.id}`;
  const seated = guest ?? (await on.person());
  await seated.join(meetup);
  return {
    guest: seated,
    host,
    meetup,
    path,
    remove: () => host.delete(`${path}/participants/${seated.id}`),
    edit: (changes) => host.patch(path, changes),
    cancel: (body) => host.post(`${path}/cancel`, body),
  };
}

test('an SMS goes after a minute unseen, once, with no code and no typed word', async () => {
  const { guest, cancel } = await seatGuest();
  await cancel({ reason: '비가 와요' });
  await pass(30_000);
  assert.deepEqual(smsTo(guest), []);
  await pass(31_000);
  await pass(10 * MINUTE_MS);
  const sent = gateway.texts.filter(({ to }) => to === guest.phone);
  assert.deepEqual(JSON.parse(JSON.stringify(sent)), [
    { to: guest.phone, text: '[번개] 오늘 19:15 모임이 취소됐어요' },
  ]);
});

test("it is in the account's language, and can be turned off", async () => {
  const { guest, cancel, path } = await seatGuest();
  const unwilling = await server.person();
  await unwilling.post(`${path}/join`);
  await guest.patch('/api/me', { language: 'en' });
  await cancel();
  await unwilling.patch('/api/me', { notificationSettings: { texts: false } });
  await pass(UNSEEN_MS);
  assert.deepEqual(smsTo(guest), ['[Beongae] Your meetup (today 19:15) was cancelled']);
  assert.deepEqual(smsTo(unwilling), []);
});

test('news of a later meetup waits until 3 hours before, unless it is seen by then', async () => {
  const [missed, seen] = [
    await seatGuest({ startAt: at(23) }),
    await seatGuest({ startAt: at(23) }),
  ];
  await Promise.all([missed.cancel(), seen.cancel()]);
  await pass(2 * HOUR_MS - MINUTE_MS);
  assert.deepEqual(smsTo(missed.guest), []);
  await seeAll(seen.guest);
  await pass(MINUTE_MS);
  assert.deepEqual([smsTo(missed.guest).length, smsTo(seen.guest).length], [1, 0]);
});

test('only the latest state is sent, under the start that the guest last knew', async () => {
  const moved = await seatGuest();
  await moved.edit({ startAt: at(20) });
  await moved.edit({ startAt: at(24 + 19) });
  const movedCloser = await seatGuest({ startAt: at(24 + 19) });
  await movedCloser.edit({ startAt: at(20), placeName: '옆 가게', placeLat: 37.556 });
  const movedAndCancelled = await seatGuest();
  await movedAndCancelled.edit({ startAt: at(24 + 19) });
  await movedAndCancelled.cancel();
  const movedBack = await seatGuest();
  await movedBack.edit({ startAt: at(20) });
  await movedBack.edit({ startAt: at(19.25) });
  const removed = await seatGuest({ approvalRequired: true });
  await removed.host.post(`${removed.path}/requests/${removed.guest.id}/approve`);
  await removed.remove();
  const left = await seatGuest();
  await left.edit({ durationMin: 90 });
  await left.guest.post(`${left.path}/leave`);

  await pass(UNSEEN_MS);
  await pass(23 * HOUR_MS);
  assert.deepEqual(
    [moved, movedCloser, movedAndCancelled, movedBack, removed, left].map(({ guest }) =>
      smsTo(guest)
    ),
    [
      ['[번개] 오늘 19:15 모임 시간이 바뀌었어요: 내일 19:00'],
      ['[번개] 내일 19:00 모임 시간과 장소가 바뀌었어요: 오늘 20:00, 장소는 앱에서 확인'],
      ['[번개] 오늘 19:15 모임이 취소됐어요'],
      [],
      ['[번개] 오늘 19:15 모임에 더 이상 참여할 수 없어요'],
      [],
    ]
  );
});

test('a lost seat is told under the start that it had, whatever the meetup does next', async () => {
  const moderator = await addModerator(server);
  const hide = async ({ meetup }) =>
    ruleOn(moderator, await reportOn(await server.person(), 'meetup', meetup), 'hide');
  const scenes = await Promise.all([1, 2, 3, 4].map(() => seatGuest({ startAt: at(23) })));
  const [hidden, putOff, broughtForward, blockedWhileHidden] = scenes;
  for (const { remove } of [hidden, putOff, broughtForward]) await remove();
  await hide(hidden);
  await putOff.edit({ startAt: at(24 + 19) });
  await broughtForward.edit({ startAt: at(18.5) });
  const report = await hide(blockedWhileHidden);
  await blockedWhileHidden.host.put(`/api/blocks/${blockedWhileHidden.guest.id}`);
  await moderator.undo(report);

  await pass(2 * HOUR_MS);
  for (const [index, { guest }] of scenes.entries()) {
    assert.deepEqual(
      [(await unseenBy(guest)).map(({ kind, startAt }) => [kind, startAt]), smsTo(guest)],
      [[['seat_lost', at(23)]], ['[번개] 오늘 23:00 모임에 더 이상 참여할 수 없어요']],
      `scene ${index}`
    );
  }
});

test('the next shop at the same point is a new place, also when the time changes too', async () => {
  const [moved, movedAndPutOff] = [await seatGuest(), await seatGuest()];
  await moved.edit({ placeName: '6번 출구' });
  await movedAndPutOff.edit({ placeName: '옆 가게', startAt: at(20) });
  await pass(UNSEEN_MS);
  assert.deepEqual(
    [moved, movedAndPutOff].flatMap(({ guest }) => smsTo(guest)),
    [
      '[번개] 오늘 19:15 모임 장소가 바뀌었어요. 앱에서 확인하세요',
      '[번개] 오늘 19:15 모임 시간과 장소가 바뀌었어요: 오늘 20:00, 장소는 앱에서 확인',
    ]
  );
});

test('an undone hide is sent to those who heard of the hide, and to nobody else', async () => {
  const moderator = await addModerator(server);
  const HIDDEN = '[번개] 오늘 19:15 모임이 운영 정책에 따라 중단됐어요';
  const BACK_ON = '[번개] 중단됐던 오늘 19:15 모임이 다시 열려요. 앱에서 확인하세요';
  const hideAgain = (_, report) =>
    moderator.undo(report).then(() => ruleOn(moderator, report, 'hide'));
  for (const [meanwhile, expected] of [
    [() => pass(UNSEEN_MS), [HIDDEN, BACK_ON]],
    [(...scene) => pass(UNSEEN_MS).then(() => hideAgain(...scene)), [HIDDEN, BACK_ON]],
    [seeAll, [BACK_ON]],
    [() => pass(20_000), []],
  ]) {
    const { guest, meetup } = await seatGuest();
    const report = await ruleOn(moderator, await reportOn(guest, 'meetup', meetup), 'hide');
    await meanwhile(guest, report);
    await moderator.undo(report);
    await pass(45_000);
    await pass(UNSEEN_MS);
    assert.deepEqual(smsTo(guest), expected);
  }
});

test('a blocked person who joins is sent at once, however far off the meetup is', async () => {
  const { guest, meetup } = await seatGuest({ startAt: at(24 + 19) });
  const blocked = await server.person();
  await guest.put(`/api/blocks/${blocked.id}`);
  await blocked.join(meetup);
  await pass(UNSEEN_MS);
  assert.deepEqual(smsTo(guest), [
    '[번개] 차단한 사람이 내일 19:00 모임에 참여했어요. 앱에서 확인하세요',
  ]);
});

test('3 a meetup and 6 a day, and a cancellation gets through both', async () => {
  const first = await seatGuest();
  const { guest } = first;
  const all = [first, await seatGuest({}, { guest }), await seatGuest({}, { guest })];
  const counts = [];
  for (const editing of [[first], [first], [first], [first], all, all]) {
    for (const { edit } of editing) await edit({ placeName: `가게 ${counts.length}` });
    await pass(UNSEEN_MS);
    counts.push(smsTo(guest).length);
  }
  assert.deepEqual(counts, [1, 2, 3, 3, 5, 6]);
  await first.cancel();
  await pass(UNSEEN_MS);
  assert.match(smsTo(guest)[6], /취소/);
});

test('a refused SMS is tried again, but not after the meetup', async () => {
  const refuseNext = () => gateway.answerNextWith((response) => response.writeHead(503).end());
  for (const [waitMs, tries] of [
    [MINUTE_MS, 2],
    [3 * HOUR_MS, 1],
  ]) {
    const { guest, cancel } = await seatGuest();
    await cancel();
    refuseNext();
    await pass(UNSEEN_MS);
    await pass(waitMs);
    await pass(MINUTE_MS);
    assert.equal(smsTo(guest).length, tries);
  }
});

test('a gateway that hangs delays no reminder', async () => {
  const [cancelled, soon] = [await seatGuest(), await seatGuest()];
  await cancelled.cancel();
  const held = new Promise((resolve) => gateway.answerNextWith(resolve));
  const sending = pass(UNSEEN_MS);
  const response = await held;
  await soon.edit({ startAt: at(18.4) });
  await server.runJobs();
  assert.equal((await unseenBy(soon.guest))[0].kind, 'meetup_reminder');
  assert.equal(smsTo(cancelled.guest).length, 1);
  assert.equal(response.destroyed, false);
  response.end();
  await sending;
});

test('NOTICE_TEXTS_PER_DAY caps the news of a day, and no sign-in code', async (t) => {
  const capped = await startSmsServer({ NOTICE_TEXTS_PER_DAY: '2' });
  t.after(capped.close);
  async function cancelThree() {
    const startAt = new Date(capped.server.clock.now() + HOUR_MS).toISOString();
    for (let count = 0; count < 3; count++) {
      await (await seatGuest({ startAt }, { on: capped.server })).cancel();
    }
    await capped.pass(UNSEEN_MS);
  }
  await cancelThree();
  await capped.server.caller().post('/api/auth/code', { phone: '010-2345-6789' });
  await capped.pass(DAY_MS);
  await cancelThree();
  assert.deepEqual(
    capped.gateway.texts.map((one) => 'code' in one),
    [false, false, true, false, false]
  );
});

test('the demo sends none, and logs the text without the number', async (t) => {
  const demo = await startTestServer({ env: { SMS_GATEWAY_URL: gateway.url } });
  t.after(() => demo.close());
  demo.clock.set(at(18));
  const { guest, cancel } = await seatGuest({}, { on: demo });
  await cancel();
  demo.clock.advance(UNSEEN_MS);
  await demo.runJobs();
  await eventually(() => demo.logLines.join().includes('오늘 19:15 모임이 취소됐어요'));
  assert.ok(!demo.logLines.join().includes(guest.phone));
  assert.deepEqual(smsTo(guest), []);
});
