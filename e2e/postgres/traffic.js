import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { createTokens } from '../../server/auth/tokens.js';
import { openDatabase } from '../../server/db/database.js';
import { createLog } from '../../server/runtime/log.js';
import { createCaller, eventually } from '../../server/testing/caller.js';
import { addPerson } from '../../server/testing/people.js';
import { launchBeongae } from '../../server/testing/processes.js';
import { auditPhones } from '../simulation/audit.js';
import { startPhone } from '../simulation/phone.js';

const SECRET = 'a secret that only these tests use';
const BOUNDARIES = fileURLToPath(
  new URL('../../server/boundaries/sampleMap.geojson', import.meta.url)
);
const SEATS = 5;

/** Server processes on one database, and a way to put people in it. */
export async function startNodes(count, settings, command = ['demo', '--empty']) {
  const env = { SECRET, BOUNDARIES, RATE_LIMIT_SCALE: '1000', ...settings };
  const launch = (PORT) => launchBeongae(command, { ...env, PORT });
  const nodes = await Promise.all(Array.from({ length: count }, () => launch()));
  const db = await openDatabase({ databaseUrl: env.DATABASE_URL }, createLog('silent'));
  const tokens = createTokens({ secret: SECRET, clock: Date });
  return {
    nodes,
    db,
    person: (index = 0) => addPerson({ url: nodes[index].url, db, clock: Date, tokens }),
    kill: (index) => nodes[index].stop('SIGKILL'),
    revive: async (index) => (nodes[index] = await launch(nodes[index].port)),
    close: () => Promise.all([db.destroy(), ...nodes.map((node) => node.stop())]),
  };
}

/**
 * One room of five seats, on every node at once: three regulars and a guest who will be removed
 * chat without pause, while three more people keep taking and giving up the last seat.
 */
export async function startTraffic({ nodes, db, person }) {
  const urls = nodes.map(({ url }) => url);
  const startingAt = (first) => [...urls.slice(first), ...urls.slice(0, first)];
  const people = await Promise.all(Array.from({ length: 7 }, () => person()));
  const [host, , , removed, ...rivals] = people;
  const meetup = await host.host({ maxParticipants: SEATS });
  for (const guest of people.slice(1, 4)) await guest.join(meetup);
  const phones = await Promise.all(
    people.map((one, index) => startPhone(one, startingAt(index % urls.length)))
  );
  const seatCounts = new Set();
  let isRunning = true;
  let sent = 0;

  const tryOn = (url, { token }, method, path) =>
    createCaller(url, token)
      .request(method, `/api/meetups/${meetup.id}${path}`)
      .catch(() => ({}));

  async function chat(phone) {
    for (; isRunning; await sleep(15)) {
      const sending = phone.waiting().filter(({ delivery }) => delivery === 'sending');
      if (phone.state().chats[meetup.id] && sending.length < 3) phone.send(meetup.id, `${sent++}`);
    }
  }

  async function contend(rival, index) {
    for (let turn = index; isRunning; turn += 1) {
      const { body } = await tryOn(urls[turn % urls.length], rival, 'POST', '/join');
      seatCounts.add(body?.participantCount ?? 0);
      await sleep(150);
      await tryOn(urls[(turn + 1) % urls.length], rival, 'POST', '/leave');
    }
  }

  const loops = Promise.all([...phones.map(chat), ...rivals.map(contend)]);
  const ackCount = () => phones.reduce((sum, { acks }) => sum + acks.length, 0);

  async function quiet() {
    isRunning = false;
    await loops;
  }

  return {
    quiet,

    /** Resolves once this many more messages have been acknowledged. */
    flows(count = 100) {
      const goal = ackCount() + count;
      return eventually(() => ackCount() >= goal, 'traffic to flow', 60_000);
    },

    removeGuest: (url = urls[0]) =>
      eventually(async () => {
        const { status } = await tryOn(url, host, 'DELETE', `/participants/${removed.id}`);
        return status === 200;
      }, 'the removal'),

    async audit() {
      await quiet();
      const counts = await auditPhones(phones, db, [meetup.id]);
      const seated = await db
        .selectFrom('participations')
        .select('userId')
        .where('meetupId', '=', meetup.id)
        .where('state', '=', 'joined')
        .execute();
      const { participants } = await host.get(`/api/meetups/${meetup.id}`);
      assert.deepEqual(
        seated.map(({ userId }) => userId).sort(),
        participants.map(({ id }) => id).sort()
      );
      assert.equal(Math.max(...seatCounts), SEATS);
      assert.ok(
        nodes.every((node) => node.isRunning()),
        'a node died'
      );
      return JSON.stringify(counts);
    },

    async stop() {
      await quiet();
      phones.forEach((phone) => phone.stop());
    },
  };
}
