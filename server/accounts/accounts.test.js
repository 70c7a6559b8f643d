import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import sharp from 'sharp';
import { seoulDate } from '../../rules/seoulTime.js';
import { HOUR_MS } from '../../rules/time.js';
import { reportOn, ruleOn } from '../testing/accounts.js';
import { MANGWON } from '../testing/people.js';
import { canvas, portraitsOn } from '../testing/portraits.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

const { upload, download } = portraitsOn(server);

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

  test('others get an allow-list of fields, and a count of finished meetups', async () => {
    const [viewer, other] = [await server.person(), await server.person({ bio: '안녕' })];
    await viewer.join(await other.host());
    await other.post(`/api/meetups/${(await other.host({ durationMin: 30 })).id}/cancel`);
    server.clock.advance(2 * HOUR_MS);
    await other.host();
    assert.deepEqual(await viewer.get(`/api/users/${other.id}`), {
      id: other.id,
      nickname: other.nickname,
      bio: '안녕',
      photoUrl: null,
      mannerScore: 50,
      neighborhoodName: MANGWON.name,
      meetupCount: 1,
      hostedCount: 1,
      joinedMonth: seoulDate(other.createdAt).slice(0, 7),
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
