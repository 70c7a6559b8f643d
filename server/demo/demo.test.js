import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { joinRefusal } from '../../rules/joining.js';
import { CATEGORIES } from '../../rules/limits.js';
import { inSeoul } from '../../rules/seoulTime.js';
import { fromSeoulWallClock } from '../../rules/testing/seoulWallClock.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, toMs } from '../../rules/time.js';
import { MANGWON } from '../testing/people.js';
import { startTestServer } from '../testing/startTestServer.js';
import { SCENES } from './sampleScenes.js';

let server;
before(async () => (server = await startTestServer({ samples: true })));
after(() => server.close());

const readDemo = () => server.caller().get('/api/demo');

async function signInAs(index) {
  const { code, accounts } = await readDemo();
  const { phone } = accounts.at(index);
  await server.caller().post('/api/auth/code', { phone });
  return server.caller((await server.caller().post('/api/auth/session', { phone, code })).token);
}

const listMeetups = async (caller, query = '') =>
  (await caller.get(`/api/meetups?area=${MANGWON.code}${query}`)).items;

async function assertCanJoinSoon(caller, query) {
  const me = await caller.get('/api/me');
  const now = server.clock.now();
  const joinable = (await listMeetups(caller, query)).filter(
    (meetup) => !joinRefusal(meetup, me, now) && toMs(meetup.startAt) < now + 2 * HOUR_MS
  );
  assert.ok(joinable.length >= 2, `${joinable.length} to join at ${inSeoul(now).format()}`);
}

test('the first request finds every scene, every category, and places to search', async () => {
  const host = await signInAs(0);
  const meetups = await listMeetups(host);
  assert.equal(meetups.length, SCENES.length);
  assert.deepEqual(new Set(meetups.map(({ category }) => category)), new Set(CATEGORIES));
  assert.deepEqual(
    new Set(meetups.map(({ status }) => status)),
    new Set(['open', 'full', 'ongoing'])
  );
  const { items } = await host.get(`/api/places?area=${MANGWON.code}&q=합정역`);
  assert.equal(items[0].name, '합정역');
  assert.equal((await readDemo()).spots.length, 4);
  await assertCanJoinSoon(host);
});

test('two sample accounts share a chat, and the moderator has reports', async () => {
  const [first, second] = [await signInAs(0), await signInAs(1)];
  assert.deepEqual((await first.get('/api/notifications?unseen=true')).items, []);
  const [shared] = (await second.get('/api/chats')).items;
  const { items } = await first.get(`/api/meetups/${shared.meetupId}/messages`);
  assert.deepEqual(
    new Set(items.map(({ kind }) => kind)),
    new Set(['system', 'text', 'photo', 'proposal'])
  );
  assert.ok(items.some(({ replyToId, reactions }) => replyToId && Object.keys(reactions).length));
  assert.equal((await first.get(`/api/meetups/${shared.meetupId}`)).host.isSample, true);

  assert.equal((await (await signInAs(-1)).get('/api/me')).role, 'moderator');
  assert.equal((await server.db.selectFrom('reports').select('id').execute()).length, 3);
});

test('a sample host approves a request, and greets the guest once', async () => {
  const guest = await server.person();
  const meetup = (await listMeetups(guest)).find(({ maxAge }) => maxAge);
  await guest.join(meetup);
  await server.runJobs();
  await server.runJobs();
  const { items } = await guest.get(`/api/meetups/${meetup.id}/messages`);
  assert.deepEqual(
    items.map(({ kind }) => kind),
    ['system', 'text']
  );
});

test('a restart adds nothing that is still there', async () => {
  await server.restart();
  assert.equal((await listMeetups(await signInAs(0))).length, SCENES.length);
});

test('while it runs, an account always has meetups to join within two hours', async () => {
  for (let step = 0; step < 8; step++) {
    server.clock.advance(40 * MINUTE_MS);
    await server.runJobs();
    await assertCanJoinSoon(await signInAs(0));
  }
});

test('weeks later, just before midnight, Today still has meetups to join', async () => {
  await (await signInAs(0)).delete('/api/me');
  const day = inSeoul(server.clock.now() + 40 * DAY_MS).format('YYYY-MM-DD');
  await server.restart(() => server.clock.set(fromSeoulWallClock(`${day}T23:45`)));
  assert.equal((await readDemo()).accounts.length, 5);
  await assertCanJoinSoon(await signInAs(0), '&when=today');
});
