import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { readPhoto, setPhoto } from '../photos/photos.js';
import { reportOn, ruleOn } from '../testing/accounts.js';
import { addModerator } from '../testing/moderation.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

const moderator = await addModerator(server);
const reporter = await server.person();

async function owner() {
  const person = await server.person({ neighborhoods: [] });
  const write = {
    bio: (bio) => person.patch('/api/me', { bio }),
    photo: (bytes) =>
      server.services.inTransaction((tx) => setPhoto(tx, person.id, Buffer.from(bytes))),
  };
  async function shown() {
    const { bio, photoUrl } = await reporter.get(`/api/users/${person.id}`);
    const photo = photoUrl && (await readPhoto(server.db, photoUrl.split('/').at(-1)));
    return { bio, photo: String(photo ?? '') };
  }
  return { ...person, write, shown };
}

test('an undo brings back what the hide took, not what was reported', async () => {
  const person = await owner();
  for (const part of ['bio', 'photo']) await person.write[part]('abuse');
  const report = await reportOn(reporter, 'user', person);
  for (const part of ['bio', 'photo']) await person.write[part]('clean');
  const { photoUrl } = await person.get('/api/me');
  await ruleOn(moderator, report, 'hide');
  assert.deepEqual(await person.shown(), { bio: '', photo: '' });
  assert.equal((await server.http.inject(photoUrl)).statusCode, 404);
  await moderator.undo(report);
  assert.deepEqual(await person.shown(), { bio: 'clean', photo: 'clean' });
});

test('in any order, the newest bio and photo show unless a hide since then stands', async () => {
  const step = fc.oneof(fc.constantFrom('bio', 'photo'), fc.nat(2));
  const steps = fc.array(step, { minLength: 8, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(steps, async (plan) => {
      const person = await owner();
      const reports = [];
      for (const bio of ['a', 'b', 'c']) {
        await person.write.bio(bio);
        reports.push(await reportOn(reporter, 'user', person));
      }
      const model = {
        bio: { value: 'c', hides: new Set() },
        photo: { value: '', hides: new Set() },
      };
      const standing = new Set();
      for (const [turn, move] of plan.entries()) {
        if (move in model) {
          model[move] = { value: `v${turn}`, hides: new Set() };
          await person.write[move](`v${turn}`);
        } else if (standing.delete(move)) {
          for (const part of Object.values(model)) part.hides.delete(move);
          await moderator.undo(reports[move]);
        } else {
          standing.add(move);
          for (const part of Object.values(model)) part.hides.add(move);
          await ruleOn(moderator, reports[move], 'hide');
        }
        const expected = ({ value, hides }) => (hides.size > 0 ? '' : value);
        assert.deepEqual(await person.shown(), {
          bio: expected(model.bio),
          photo: expected(model.photo),
        });
      }
    }),
    { seed: 1, numRuns: 8 }
  );
});
