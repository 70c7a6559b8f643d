import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHAT_OPEN_AFTER_END_MS } from '../../rules/limits.js';
import { nextSeoulMidnight } from '../../rules/seoulTime.js';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { sendAs } from '../../server/testing/accounts.js';
import { pathOf } from '../../server/testing/meetupScene.js';
import { MANGWON } from '../../server/testing/people.js';
import { startPostgres } from '../../server/testing/realServices.js';
import { seeAll, startSmsServer, unseenBy } from '../../server/testing/smsServer.js';

const NEIGHBORHOOD = `/api/me/neighborhoods/${MANGWON.code}`;

test('one evening in a town of twenty, with every app closed between steps', async (t) => {
  const postgres = await startPostgres();
  const service = await startSmsServer({
    DATABASE_URL: await postgres.createDatabase(),
    RATE_LIMIT_SCALE: '1',
  });
  t.after(() => service.close().finally(postgres.stop));
  const { server, gateway } = service;
  const midnight = nextSeoulMidnight(server.clock.now());
  const at = (hour, minute = 0) => midnight + hour * HOUR_MS + minute * MINUTE_MS;

  /** Lets every job run each minute until `time`, and asserts who was sent what meanwhile. */
  async function waitUntil(time, ...expected) {
    const earlier = gateway.texts.length;
    while (server.clock.now() < time) {
      server.clock.advance(MINUTE_MS);
      await server.runJobs();
    }
    assert.deepEqual(
      gateway.texts
        .slice(earlier)
        .map(({ to, text }) => `${to} ${text}`)
        .sort(),
      expected.map(([{ phone }, text]) => `${phone} [번개] ${text}`).sort()
    );
  }

  async function openApp(person) {
    const kinds = (await unseenBy(person)).map(({ kind }) => kind);
    await seeAll(person);
    return kinds;
  }

  server.clock.set(at(18));
  const town = await Promise.all(Array.from({ length: 20 }, () => server.person()));
  const [host, guest, absentee] = town;
  const walkers = town.slice(1, 8);
  for (const person of walkers) await person.put(`${NEIGHBORHOOD}/alert`, { categories: ['walk'] });
  for (const person of town.slice(8, 12)) {
    await person.put(`${NEIGHBORHOOD}/alert`, { categories: ['drinks'] });
  }
  assert.deepEqual(await host.get(`${NEIGHBORHOOD}/waiting`), { atLeast: 10 });
  assert.deepEqual(await host.get(`${NEIGHBORHOOD}/waiting?category=walk`), { atLeast: 5 });

  const startAt = new Date(at(19)).toISOString();
  const meetup = await host.host({ category: 'walk', startAt, approvalRequired: true });
  await waitUntil(at(18, 5));
  for (const person of town) {
    assert.deepEqual(await openApp(person), walkers.includes(person) ? ['meetup_nearby'] : []);
  }

  await guest.join(meetup);
  await waitUntil(at(18, 10), [host, '오늘 19:00 모임에 참여 신청이 왔어요. 앱에서 답해 주세요']);
  await absentee.join(meetup);
  await waitUntil(at(18, 15));

  assert.deepEqual(await openApp(host), ['join_requested', 'join_requested']);
  for (const { id } of [absentee, guest])
    await host.post(pathOf(meetup, `/requests/${id}/approve`));
  const approved = '오늘 19:00 모임 참여가 승인됐어요';
  await waitUntil(at(18, 58), [guest, approved], [absentee, approved]);

  assert.deepEqual(await openApp(guest), ['meetup_reminder', 'request_approved']);
  await sendAs(guest, meetup, '어디세요?');
  const unread = '오늘 19:00 모임 채팅에 안 읽은 메시지가 있어요';
  await waitUntil(at(19, 1), [host, unread], [absentee, unread]);
  assert.deepEqual(await openApp(host), ['chat_message', 'meetup_reminder']);
  await sendAs(host, meetup, '시장 입구예요');
  await waitUntil(at(19, 5), [guest, unread]);
  await sendAs(guest, meetup, '한 분은 안 오시나 봐요');
  await waitUntil(at(20, 1));

  for (const person of [host, guest]) {
    await person.put(pathOf(meetup, '/attendance'), { absentIds: [absentee.id] });
  }
  server.clock.set(at(20) + CHAT_OPEN_AFTER_END_MS);
  await waitUntil(server.clock.now() + MINUTE_MS);
  const profiles = await Promise.all(
    [host, guest, absentee].map(({ id }) => town.at(-1).get(`/api/users/${id}`))
  );
  assert.deepEqual(
    profiles.map((one) => [one.mannerScore, one.meetupCount, one.hostedCount]),
    [
      [51, 1, 1],
      [51, 1, 0],
      [47, 0, 0],
    ]
  );
  assert.equal(gateway.texts.length, 6);
});
