import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MINUTE_MS } from '../../rules/time.js';
import { sendAs } from '../testing/accounts.js';
import { pathOf } from '../testing/meetupScene.js';
import { seeAll, startSmsServer } from '../testing/smsServer.js';

const { server, gateway, pass, smsTo, close } = await startSmsServer();
after(close);

const UNSEEN_MS = MINUTE_MS + 1000;
const person = () => server.person({ language: 'en' });
const gistsTo = (one) =>
  smsTo(one).map((text) => text.match(/asks|first guest|unread|cancelled|new place/)[0]);

async function meetupOf(guestCount, fields) {
  const [host, ...guests] = await Promise.all(Array.from({ length: guestCount + 1 }, person));
  const meetup = await host.host({ maxParticipants: 10, ...fields });
  for (const guest of guests) await guest.join(meetup);
  return { host, guests, meetup };
}

describe('a host whose app is closed', () => {
  for (const [gist, approvalRequired] of [
    ['first guest', false],
    ['asks', true],
  ]) {
    test(`gets one SMS, however many ${approvalRequired ? 'ask' : 'join'}`, async () => {
      const { host, guests, meetup } = await meetupOf(2, { approvalRequired });
      await pass(UNSEEN_MS);
      await guests[0].post(pathOf(meetup, '/leave'));
      await guests[1].post(pathOf(meetup, '/leave'));
      await (await person()).join(meetup);
      await pass(UNSEEN_MS);
      assert.deepEqual([host, ...guests].map(gistsTo), [[gist], [], []]);
    });
  }

  test('gets none for what was seen, withdrawn, cancelled or turned off', async () => {
    const endings = [
      ({ host }) => seeAll(host),
      ({ guests, meetup }) => guests[0].post(pathOf(meetup, '/leave')),
      ({ host, meetup }) => host.post(pathOf(meetup, '/cancel')),
      ({ host, guests }) => host.put(`/api/blocks/${guests[0].id}`),
      ({ host }) => host.patch('/api/me', { notificationSettings: { texts: false } }),
    ];
    const hosts = [];
    for (const approvalRequired of [true, false]) {
      for (const end of endings) {
        const scene = await meetupOf(1, { approvalRequired });
        await end(scene);
        hosts.push(scene.host);
      }
    }
    await pass(UNSEEN_MS);
    assert.deepEqual(hosts.flatMap(gistsTo), []);
  });

  test('still gets it for a later request, having seen the first', async () => {
    const { host, meetup } = await meetupOf(1, { approvalRequired: true });
    await seeAll(host);
    await pass(UNSEEN_MS);
    await (await person()).join(meetup);
    await pass(UNSEEN_MS);
    assert.deepEqual(gistsTo(host), ['asks']);
  });
});

describe('an unread chat', () => {
  test('is one SMS, from 30 minutes before the start, to those who want it', async () => {
    const { host, guests, meetup } = await meetupOf(7);
    const [away, attentive, muting, blocking, noChat, noSms, leaver] = guests;
    await seeAll(host);
    const asker = await person();
    await asker.join(meetup);
    await muting.patch(`/api/chats/${meetup.id}`, { muted: true });
    await blocking.put(`/api/blocks/${asker.id}`);
    await noChat.patch('/api/me', { notificationSettings: { messages: false } });
    await noSms.patch('/api/me', { notificationSettings: { texts: false } });
    await sendAs(asker, meetup, '정말 모이나요?');
    await seeAll(attentive);
    await leaver.post(pathOf(meetup, '/leave'));

    await pass(29 * MINUTE_MS);
    assert.deepEqual(gistsTo(host), []);
    await pass(2 * MINUTE_MS);
    await seeAll(away);
    await sendAs(asker, meetup, '어디세요?');
    await seeAll(attentive);
    await pass(UNSEEN_MS);
    assert.deepEqual([host, away].map(gistsTo), [['unread'], ['unread']]);
    assert.deepEqual([asker, ...guests.slice(1)].flatMap(gistsTo), []);
  });

  test('waits a minute from the first unseen message, though more follow', async () => {
    const { host, guests, meetup } = await meetupOf(2);
    const [away, attentive] = guests;
    await pass(80 * MINUTE_MS);
    await sendAs(host, meetup, '어디세요?');
    await pass(40_000);
    await seeAll(attentive);
    await sendAs(host, meetup, '기다릴게요');
    assert.deepEqual(gistsTo(away), []);
    await pass(21_000);
    assert.deepEqual(guests.map(gistsTo), [['unread'], []]);
  });

  test('is none over 30 minutes after the start', async () => {
    const { host, guests, meetup } = await meetupOf(1);
    await pass(91 * MINUTE_MS);
    await sendAs(host, meetup, '2차 가요');
    await pass(UNSEEN_MS);
    assert.deepEqual(gistsTo(guests[0]), []);
  });

  test('yields to a cancellation, also once the gateway has refused it', async () => {
    const { host, guests, meetup } = await meetupOf(1);
    await pass(40 * MINUTE_MS);
    await sendAs(host, meetup, '비가 오네요');
    gateway.answerNextWith((response) => response.writeHead(503).end());
    await pass(UNSEEN_MS);
    await host.post(pathOf(meetup, '/cancel'));
    await pass(UNSEEN_MS);
    assert.deepEqual(gistsTo(guests[0]), ['unread', 'cancelled']);
  });

  test('takes none of the three SMS for changes of plan', async () => {
    const { host, guests, meetup } = await meetupOf(1);
    await sendAs(host, meetup, '자리가 없대요');
    await pass(40 * MINUTE_MS);
    for (const placeName of ['옆 가게', '그 옆 가게', '길 건너']) {
      await host.patch(pathOf(meetup), { placeName });
      await pass(UNSEEN_MS);
    }
    assert.deepEqual(gistsTo(guests[0]), ['unread', 'new place', 'new place', 'new place']);
  });
});
