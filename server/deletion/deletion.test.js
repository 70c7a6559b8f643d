import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { hashPhone } from '../users/phoneSecrets.js';
import {
  ADULT,
  newPhone,
  reportOn,
  ruleOn,
  sendAs,
  signInByCode,
  tablesHolding,
} from '../testing/accounts.js';
import { MANGWON } from '../testing/people.js';
import { canvas, portraitsOn } from '../testing/portraits.js';
import { startTestServer } from '../testing/startTestServer.js';
import { PURGE_DELAY_MS } from './purge.js';

const server = await startTestServer();
after(() => server.close());

const { upload, download } = portraitsOn(server);

async function signUp(phone) {
  const person = await signInByCode(server, phone);
  return { ...(await person.put('/api/me/profile', ADULT)), ...person };
}

describe('deletion', () => {
  test('it signs out every device, cancels, frees seats and anonymises at once', async () => {
    const [leaver, other] = [await server.person(), await server.person()];
    const [hosted, joined] = [await leaver.host(), await other.host({ maxParticipants: 2 })];
    await other.join(hosted);
    await leaver.join(joined);
    const { id } = await sendAs(leaver, joined, '곧 도착해요');
    const device = await leaver.connect();
    const gone = await leaver.delete('/api/me');

    assert.deepEqual([gone.id, gone.nickname, gone.status], [leaver.id, 'Deleted user', 'deleted']);
    assert.deepEqual(await device.hears('session:ended'), { code: 'account_deleted' });
    assert.equal(await leaver.refusalOf('GET', '/api/me'), 'account_deleted');
    assert.equal((await other.get(`/api/meetups/${hosted.id}`)).status, 'cancelled');
    assert.equal((await other.get(`/api/meetups/${joined.id}`)).status, 'open');
    const { items } = await other.get('/api/notifications');
    assert.ok(items.some((one) => one.kind === 'meetup_cancelled' && one.meetupId === hosted.id));
    assert.ok(!JSON.stringify(items).includes(leaver.nickname));
    const profile = await other.get(`/api/users/${leaver.id}`);
    assert.deepEqual([profile.nickname, profile.neighborhoodName], ['Deleted user', null]);
    const history = await other.get(`/api/meetups/${joined.id}/messages`);
    const message = history.items.find((one) => one.id === id);
    assert.deepEqual([message.text, message.senderId], ['곧 도착해요', null]);
  });

  test("a host's deletion leaves a running meetup and its chat to the guests", async () => {
    const [host, guest] = [await server.person(), await server.person()];
    const meetup = await host.host();
    await guest.join(meetup);
    server.clock.advance(HOUR_MS);
    await host.delete('/api/me');
    const running = await guest.get(`/api/meetups/${meetup.id}`);
    assert.deepEqual([running.status, running.host.deleted], ['ongoing', true]);
    assert.ok((await sendAs(guest, meetup, '우리끼리 계속해요')).id);
  });

  test('blocks and removals follow the number until the purge', async () => {
    const [blocker, remover, other] = await Promise.all([1, 2, 3].map(() => server.person()));
    const phone = newPhone();
    async function joinAfresh() {
      const person = await signUp(phone);
      await person.post('/api/me/neighborhoods', { code: MANGWON.code, accuracyM: 20 });
      const tryJoining = ({ id }) => person.refusalOf('POST', `/api/meetups/${id}/join`);
      return { ...person, tryJoining };
    }
    const meetups = [await blocker.host(), await remover.host()];
    const first = await joinAfresh();
    for (const meetup of meetups) await first.tryJoining(meetup);
    await blocker.put(`/api/blocks/${first.id}`);
    await remover.delete(`/api/meetups/${meetups[1].id}/participants/${first.id}`);
    await first.put(`/api/blocks/${other.id}`);
    await first.delete('/api/me');

    const second = await joinAfresh();
    assert.deepEqual(await Promise.all(meetups.map(second.tryJoining)), [
      'meetup_unavailable',
      'not_readmitted',
    ]);
    assert.deepEqual((await second.get('/api/blocks')).items, []);
    await second.delete('/api/me');

    server.clock.advance(PURGE_DELAY_MS);
    await server.runJobs();
    assert.deepEqual((await blocker.get('/api/blocks')).items, []);
    assert.equal(await (await joinAfresh()).tryJoining(await blocker.host()), undefined);
  });

  test("a blocked author's messages stay collapsed and silent until the purge", async () => {
    const [host, blocker, leaver] = await Promise.all([1, 2, 3].map(() => server.person()));
    const meetup = await host.host();
    for (const guest of [blocker, leaver]) await guest.join(meetup);
    const { id } = await sendAs(leaver, meetup, '듣기 싫은 말');
    await blocker.put(`/api/blocks/${leaver.id}`);
    await leaver.delete('/api/me');
    const senderId = async () =>
      (await blocker.get(`/api/meetups/${meetup.id}/messages`)).items.find((one) => one.id === id)
        .senderId;

    const [blocked] = (await blocker.get('/api/blocks')).items;
    assert.deepEqual([await senderId(), blocked.nickname], [blocked.id, 'Deleted user']);
    assert.equal((await blocker.get(`/api/chats/${meetup.id}`)).unreadCount, 0);
    server.clock.advance(PURGE_DELAY_MS);
    await server.runJobs();
    assert.equal(await senderId(), null);
  });

  test('after the purge no table holds anything personal', async () => {
    const phone = newPhone();
    const phoneHash = hashPhone(server.services.secret, phone);
    const personal = { nickname: '사라질사람', birthDate: '1987-03-14', bio: '나만의 소개' };
    const leaver = await server.person({ phone, phoneHash, ...personal });
    await signInByCode(server, phone);
    const [other, moderator] = [await server.person(), await server.person({ role: 'moderator' })];
    const { photoUrl } = await upload(leaver, await canvas(64, 64, '#123456').png().toBuffer());
    const photo = (await download(photoUrl)).rawPayload.toString('hex');
    await leaver.put('/api/me/devices', { token: 'device-of-leaver', platform: 'ios' });
    const [hosted, joined] = [await leaver.host(), await other.host()];
    await other.join(hosted);
    await leaver.join(joined);
    const message = await sendAs(leaver, joined, '남는 글');
    for (const [type, target] of Object.entries({ user: leaver, meetup: hosted, message })) {
      const report = await reportOn(other, type, target, { note: '사라질사람 님이 그랬어요' });
      await ruleOn(moderator, report, type === 'user' ? 'hide' : 'warn');
    }
    const traces = [
      phone.slice(3),
      phoneHash,
      photo,
      'device-of-leaver',
      ...Object.values(personal),
    ];
    for (const trace of traces) assert.notDeepEqual(await tablesHolding(server.db, trace), []);

    await leaver.delete('/api/me');
    await server.restart(() => server.clock.advance(PURGE_DELAY_MS));
    await server.runJobs();

    assert.ok(PURGE_DELAY_MS < 30 * DAY_MS);
    for (const trace of traces) assert.deepEqual(await tablesHolding(server.db, trace), [], trace);
    const stillLinked = await tablesHolding(server.db, leaver.id);
    for (const table of ['neighborhoods', 'photos', 'device_tokens']) {
      assert.ok(!stillLinked.includes(table), table);
    }
    assert.deepEqual(await tablesHolding(server.db, '남는 글'), ['messages']);
  });

  test('the same number can start afresh, and the old token stays dead', async () => {
    const phone = newPhone();
    const before = await signUp(phone);
    await before.delete('/api/me');
    const again = await signUp(phone);
    assert.notEqual(again.id, before.id);
    assert.equal(again.status, 'active');
    assert.equal(await before.refusalOf('PUT', '/api/me/profile', ADULT), 'account_deleted');
  });

  test('a suspension follows the number, and so does its undoing', async () => {
    const phone = newPhone();
    const [subject, moderator] = [await signUp(phone), await server.person({ role: 'moderator' })];
    const report = await reportOn(await server.person(), 'user', subject);
    const { actions } = await ruleOn(moderator, report, 'suspend');
    await subject.delete('/api/me');
    const again = await signUp(phone);
    assert.deepEqual([again.status, again.suspendedUntil], ['suspended', actions[0].until]);
    assert.equal(again.sanctions[0].reason, 'spam');
    await moderator.post(`/api/moderation/reports/${report.id}/undo`);
    assert.equal((await again.get('/api/me')).status, 'active');
  });

  test('deleting ahead of a ruling escapes no ban, even after the purge', async () => {
    const [returning, absent] = [newPhone(), newPhone()];
    const [reporter, moderator] = [
      await server.person(),
      await server.person({ role: 'moderator' }),
    ];
    const reports = [];
    for (const phone of [returning, absent]) {
      const subject = await signUp(phone);
      reports.push(await reportOn(reporter, 'user', subject));
      await subject.delete('/api/me');
    }
    server.clock.advance(PURGE_DELAY_MS);
    await server.runJobs();
    const again = await signUp(returning);
    const halfway = await signInByCode(server, absent);
    for (const report of reports) await ruleOn(moderator, report, 'ban');
    await server.runJobs();

    assert.equal(await again.refusalOf('GET', '/api/me'), 'banned');
    assert.equal(await halfway.refusalOf('PUT', '/api/me/profile', ADULT), 'banned');
    for (const phone of [returning, absent]) {
      await assert.rejects(signInByCode(server, phone), /"banned"/);
    }
  });
});
