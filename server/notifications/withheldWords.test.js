import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { sendAs } from '../testing/accounts.js';
import { eventually } from '../testing/caller.js';
import { meetupScene, pathOf } from '../testing/meetupScene.js';

const { server, people } = await meetupScene();

const inboxOf = async (person) => (await person.get('/api/notifications')).items;

test('a guest who was blocked or removed learns of no later title or start', async () => {
  const [host, blocked, removed, staying] = await people(4);
  const meetup = await host.host();
  for (const guest of [blocked, removed, staying]) await guest.join(meetup);
  await host.patch(pathOf(meetup), { durationMin: 90 });
  await host.put(`/api/blocks/${blocked.id}`);
  await host.delete(pathOf(meetup, `/participants/${removed.id}`));
  const startAt = new Date(server.clock.now() + 2 * HOUR_MS).toISOString();
  await host.patch(pathOf(meetup), { title: '너 보라고 쓴 제목', startAt });

  for (const guest of [blocked, removed]) {
    assert.deepEqual(
      (await inboxOf(guest)).map((one) => [one.kind, one.meetupTitle, one.startAt]),
      ['seat_lost', 'plan_changed'].map((kind) => [kind, meetup.title, meetup.startAt])
    );
  }
  assert.equal((await inboxOf(staying)).at(-1).meetupTitle, '너 보라고 쓴 제목');
});

test('a guest who blocks her host learns that the place changed, without his words', async (t) => {
  const [host, guest] = await people(2);
  const meetup = await host.host();
  await guest.join(meetup);
  server.clock.advance(HOUR_MS + MINUTE_MS);
  await guest.put(`/api/blocks/${host.id}`);
  const socket = await guest.connect();
  t.after(() => socket.close());
  await host.patch(pathOf(meetup), { placeName: '너 보라고 쓴 장소' });

  const isChange = (one) => one?.kind === 'plan_changed';
  const heard = () => socket.heard.map(({ payload }) => payload).find(isChange);
  await eventually(heard);
  for (const { urgent, change, ...rest } of [heard(), (await inboxOf(guest)).find(isChange)]) {
    assert.deepEqual([urgent, change.to.placeName], [true, '']);
    assert.doesNotMatch(JSON.stringify(rest), /너 보라고/);
  }
});

test("a guest who copies the host's nickname is tagged, as in the room", async () => {
  const [host, copier] = await Promise.all([1, 2].map(() => server.person({ nickname: '민지' })));
  const [reader] = await people(1);
  const meetup = await host.host();
  for (const guest of [reader, copier]) await guest.join(meetup);
  await sendAs(copier, meetup, '장소를 옮겼어요');
  assert.deepEqual(
    (await inboxOf(reader)).map(({ actor }) => actor.nickname),
    Array(2).fill(`민지 #${copier.id.slice(0, 4)}`)
  );
});
