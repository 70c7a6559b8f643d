import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import sharp from 'sharp';
import { DAY_MS } from '../../rules/time.js';
import { hashPhone } from '../auth/phoneSecrets.js';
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
import { startTestServer } from '../testing/startTestServer.js';
import { PURGE_DELAY_MS } from './purge.js';

const server = await startTestServer();
after(() => server.close());

const canvas = (width, height, background) =>
  sharp({ create: { width, height, channels: 3, background } });

async function upload({ token }, body, type = 'image/jpeg') {
  const { payload } = await server.http.inject({
    method: 'PUT',
    url: '/api/me/photo',
    headers: { authorization: `Bearer ${token}`, ...(type && { 'content-type': type }) },
    payload: body,
  });
  return JSON.parse(payload);
}

const download = (photoUrl) => server.http.inject(photoUrl);

async function signUp(phone) {
  const person = await signInByCode(server, phone);
  return { ...(await person.put('/api/me/profile', ADULT)), ...person };
}

describe('profiles', () => {
  test('an edit changes only what it names, and lengths are as people count', async () => {
    const person = await server.person({ bio: '산책 좋아해요' });
    const nickname = '👩‍👩‍👧'.repeat(12);
    const me = await person.patch('/api/me', { nickname, role: 'moderator', mannerScore: 99 });
    assert.deepEqual(
      [me.nickname, me.bio, me.role, me.mannerScore],
      [nickname, '산책 좋아해요', 'member', 50]
    );
    const { body } = await person.request('PATCH', '/api/me', { nickname: `${nickname}가` });
    assert.equal(body.error.fields.nickname, 'too_long');
    assert.equal((await person.patch('/api/me', {})).nickname, nickname);
  });

  test('gender can be given once, and the birth date never changes', async () => {
    const person = await server.person();
    assert.equal((await person.patch('/api/me', { gender: 'f' })).gender, 'f');
    for (const gender of ['m', 'none']) {
      assert.equal(await person.refusalOf('PATCH', '/api/me', { gender }), 'gender_fixed');
    }
    const edit = { birthDate: '1980-01-01' };
    assert.equal(await person.refusalOf('PATCH', '/api/me', edit), 'birth_date_fixed');
  });

  test('others get an allow-list of fields', async () => {
    const [viewer, other] = [await server.person(), await server.person({ bio: '안녕' })];
    await other.host();
    await other.post(`/api/meetups/${(await other.host()).id}/cancel`);
    assert.deepEqual(await viewer.get(`/api/users/${other.id}`), {
      id: other.id,
      nickname: other.nickname,
      bio: '안녕',
      photoUrl: null,
      mannerScore: 50,
      neighborhoodName: MANGWON.name,
      meetupCount: 1,
      blocked: false,
      deleted: false,
      isSample: false,
    });
  });
});

describe('photos', () => {
  test('a photo is turned upright, resized and stripped of EXIF', async () => {
    const redLeftHalf = { input: await canvas(600, 1200, 'red').png().toBuffer(), left: 0, top: 0 };
    const original = await canvas(1200, 1200, 'blue')
      .composite([redLeftHalf])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 15/1' } })
      .jpeg()
      .toBuffer();
    assert.ok((await sharp(original).metadata()).exif);
    const { photoUrl } = await upload(await server.person(), original);
    const stored = sharp((await download(photoUrl)).rawPayload);
    const { width, height, exif } = await stored.metadata();
    assert.deepEqual([width, height, exif], [512, 512, undefined]);
    const [red, , blue] = await stored
      .extract({ left: 500, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    assert.ok(red > blue, 'the left half is now on top');
  });

  test('the bytes decide the type, and a replaced or removed photo is gone', async () => {
    const person = await server.person();
    const first = await upload(person, await canvas(8, 8, 'red').png().toBuffer(), 'text/plain');
    const second = await upload(person, await canvas(8, 8, 'red').webp().toBuffer(), null);
    assert.equal((await download(first.photoUrl)).statusCode, 404);
    assert.equal((await download(second.photoUrl)).statusCode, 200);
    assert.equal((await person.delete('/api/me/photo')).photoUrl, null);
    assert.equal((await download(second.photoUrl)).statusCode, 404);
  });

  test('a file that is no photo, or too large, is refused and the old photo stays', async () => {
    const person = await server.person();
    const jpeg = await canvas(800, 800, 'red').jpeg().toBuffer();
    const { photoUrl } = await upload(person, jpeg);
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
    for (const file of ['', 'words', svg, jpeg.subarray(0, 200)]) {
      assert.equal((await upload(person, file)).error.code, 'not_an_image');
    }
    const vast = Buffer.from(jpeg);
    vast.writeUInt32BE(0x4000_4000, jpeg.indexOf('ffc0', 'hex') + 5);
    for (const file of [Buffer.alloc(11 * 2 ** 20), vast]) {
      assert.equal((await upload(person, file)).error.code, 'photo_too_large');
    }
    assert.equal((await person.get('/api/me')).photoUrl, photoUrl);
  });

  test('a report keeps the photo, and hiding a profile can be undone', async () => {
    const [subject, reporter] = [await server.person({ bio: '광고' }), await server.person()];
    const moderator = await server.person({ role: 'moderator' });
    await upload(subject, await canvas(8, 8, 'green').png().toBuffer());
    const { id, snapshot } = await ruleOn(
      moderator,
      await reportOn(reporter, 'user', subject),
      'hide'
    );
    const hidden = await subject.get('/api/me');
    assert.deepEqual([hidden.bio, hidden.photoUrl], ['', null]);
    const evidence = await download(snapshot.photoUrl);
    await moderator.post(`/api/moderation/reports/${id}/undo`);
    const restored = await subject.get('/api/me');
    assert.equal(restored.bio, '광고');
    assert.deepEqual((await download(restored.photoUrl)).rawPayload, evidence.rawPayload);
  });
});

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
      await ruleOn(moderator, report, 'warn');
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
    assert.deepEqual(await tablesHolding(server.db, '남는 글'), ['messages', 'reports']);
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
