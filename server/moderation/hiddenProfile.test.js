import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { readPhoto, setPhoto } from '../photos/photos.js';
import { reportOn, ruleOn } from '../testing/accounts.js';
import { addModerator } from '../testing/moderation.js';
import { startTestServer } from '../testing/startTestServer.js';
import { PROFILE_PARTS } from './hiddenProfile.js';

const server = await startTestServer();
after(() => server.close());

const moderator = await addModerator(server);
const reporter = await server.person();

async function owner() {
  const person = await server.person({ neighborhoods: [] });
  const write = {
    nickname: (nickname) => person.patch('/api/me', { nickname }),
    bio: (bio) => person.patch('/api/me', { bio }),
    photo: (bytes) =>
      server.services.inTransaction((tx) => setPhoto(tx, person.id, Buffer.from(bytes))),
  };
  async function shown() {
    const { nickname, bio, photoUrl } = await reporter.get(`/api/users/${person.id}`);
    const photo = photoUrl && (await readPhoto(server.db, photoUrl.split('/').at(-1)));
    return {
      nickname: nickname === `이웃${person.id.slice(0, 4)}` ? '' : nickname,
      bio,
      photo: String(photo ?? ''),
    };
  }
  async function writeAll(value) {
    for (const part of PROFILE_PARTS) await write[part](value);
  }
  return { ...person, write, writeAll, shown };
}

const eachPart = (valueOf) =>
  Object.fromEntries(PROFILE_PARTS.map((part) => [part, valueOf(part)]));

test('a hide takes only what the case showed, and each one that takes something is announced', async () => {
  const person = await owner();
  const noticeCount = async () => (await person.get('/api/notifications')).items.length;
  await person.writeAll('rude');
  const first = await reportOn(reporter, 'user', person);
  await person.write.bio('newer');
  assert.equal((await moderator.caseOf(first)).profileChanged, true);
  const { photoUrl } = await person.get('/api/me');
  await ruleOn(moderator, first, 'hide');
  assert.deepEqual(await person.shown(), { nickname: '', bio: 'newer', photo: '' });
  assert.equal((await server.http.inject(photoUrl)).statusCode, 404);

  await ruleOn(moderator, await reportOn(reporter, 'user', person), 'hide');
  assert.equal(await noticeCount(), 2);
  await moderator.undo(first);
  assert.deepEqual(await person.shown(), { nickname: 'rude', bio: '', photo: 'rude' });
  assert.equal(await noticeCount(), 1);
});

test('in any order, a part shows unless a ban stands, or a hide whose case showed it', async () => {
  const ruling = fc.record({ at: fc.nat(2), type: fc.constantFrom('hide', 'hide', 'ban', 'undo') });
  const step = fc.oneof(fc.constantFrom(...PROFILE_PARTS), ruling, ruling, ruling);
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 14 }), async (plan) => {
      const person = await owner();
      await person.writeAll('first');
      const written = eachPart(() => 'first');
      const write = (part, value) => person.write[part]((written[part] = value));
      const cases = [];
      for (const part of PROFILE_PARTS) {
        await write(part, 'second');
        const report = await reportOn(reporter, 'user', person);
        cases.push({ report, showed: { ...written }, standing: new Set() });
      }
      const isBanned = () => cases.some(({ standing }) => standing.has('ban'));
      const isHidden = (part) =>
        cases.some(
          ({ standing, showed }) => standing.has('hide') && showed[part] === written[part]
        );
      const undoAll = cases.map((_, at) => ({ at, type: 'undo' }));

      for (const [turn, move] of [...plan, ...undoAll].entries()) {
        if (move.type === 'undo') {
          cases[move.at].standing.clear();
          await moderator.undo(cases[move.at].report);
        } else if (move.type) {
          cases[move.at].standing.add(move.type);
          await ruleOn(moderator, cases[move.at].report, move.type);
        } else if (!isBanned()) {
          await write(move, `v${turn}`);
        }
        const expected = eachPart((part) => (isBanned() || isHidden(part) ? '' : written[part]));
        assert.deepEqual(await person.shown(), expected);
      }
    }),
    { seed: 1, numRuns: 8 }
  );
});
