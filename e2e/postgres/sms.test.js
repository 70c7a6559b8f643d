import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { eventually } from '../../server/testing/caller.js';
import { startPostgres, startRedis } from '../../server/testing/realServices.js';
import { startSmsGateway } from '../../server/testing/smsGateway.js';
import { seeAll } from '../../server/testing/smsServer.js';
import { startNodes } from './traffic.js';

// More than one node claims at a time.
const GUESTS = 60;
const PATIENCE_MS = 120_000;

const CHANGES = [
  ({ host, path }) => host.post(`${path}/cancel`),
  ({ host, path }) => host.patch(path, { placeName: '옆 가게' }),
  ({ host, path, guest }) => host.delete(`${path}/participants/${guest.id}`),
];

test('each urgent notice becomes one SMS, though the gateway refuses and hangs and nodes die', async (t) => {
  const [postgres, redis, gateway] = await Promise.all([
    startPostgres(),
    startRedis(),
    startSmsGateway(),
  ]);
  const settings = {
    DATABASE_URL: await postgres.createDatabase(),
    REDIS_URL: redis.url,
    SMS_GATEWAY_URL: gateway.url,
  };
  const cluster = await startNodes(2, settings, ['serve']);
  t.after(async () => {
    gateway.close();
    await cluster.close();
    await Promise.all([postgres.stop(), redis.stop()]);
  });

  async function tellGuest(index) {
    const [host, guest] = [await cluster.person(index % 2), await cluster.person(1 - (index % 2))];
    const meetup = await host.host();
    await guest.join(meetup);
    // Or the host would get an SMS too, about their first guest.
    await seeAll(host);
    await CHANGES[index % CHANGES.length]({ host, guest, path: `/api/meetups/${meetup.id}` });
    return guest;
  }

  // The nodes keep real time, so the waits before a try are cut short. A claim runs out by itself.
  const count = async (condition) =>
    (await sql`select from notice_texts where ${condition}`.execute(cluster.db)).rows.length;
  const hurry = () =>
    sql`update notice_texts set due_at = now() where due_at > now() and sent_at is null`.execute(
      cluster.db
    );

  const tries = [];
  async function until(outcome, answer, isEnough) {
    gateway.answerAllWith((response, request) => {
      tries.push({ ...request, outcome });
      answer(response);
    });
    await hurry();
    await eventually(isEnough, `the gateway to have ${outcome} enough`, PATIENCE_MS);
  }
  const phones = (outcome) => tries.filter((one) => one.outcome === outcome).map(({ to }) => to);
  const everyoneHad = (outcome) => new Set(phones(outcome)).size === GUESTS;
  const nothingUnderWay = async () => (await count(sql`sent_at is not null`)) === 0;

  const refuse = (response) => response.writeHead(503).end();
  gateway.answerAllWith(refuse);
  const [attentive, ...guests] = await Promise.all(
    Array.from({ length: GUESTS + 1 }, (_, index) => tellGuest(index))
  );
  await seeAll(attentive);

  await until('refused', refuse, () => everyoneHad('refused') && nothingUnderWay());
  await until(
    'let time out',
    () => {},
    () => count(sql`tries > 1 and sent_at is null`)
  );
  await until(
    'left hanging',
    () => {},
    () => phones('left hanging').length > 0
  );
  await Promise.all([cluster.kill(0), cluster.kill(1)]);
  assert.ok(!(await nothingUnderWay()), 'a node died with a claim');
  await until(
    'accepted',
    (response) => response.end(),
    async () => {
      if (!cluster.nodes[0].isRunning()) await Promise.all([cluster.revive(0), cluster.revive(1)]);
      return (await count(sql`due_at is not null`)) === 0;
    }
  );

  assert.deepEqual(phones('accepted').sort(), guests.map(({ phone }) => phone).sort());
  assert.equal(new Set(tries.map(({ to, key }) => to + key)).size, GUESTS);
  assert.equal(new Set(tries.map(({ key }) => key)).size, GUESTS);
});
