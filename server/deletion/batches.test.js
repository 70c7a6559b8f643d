import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { MESSAGES_PER_BATCH } from '../messageStore/anonymising.js';
import { plantMessages } from '../testing/plantMessages.js';
import { startTestServer } from '../testing/startTestServer.js';
import { findUser } from '../users/users.js';
import { PURGE_DELAY_MS } from './purge.js';

const server = await startTestServer();
const { db } = server;
after(() => server.close());

const countOf = async (rows) =>
  (await sql`select count(*)::integer from ${rows}`.execute(db)).rows[0].count;
const countNaming = (column, { id }) => countOf(sql`messages where ${sql.ref(column)} = ${id}`);

test("wherever the batches fall, all of a person's messages lose their author, and no others", () => {
  const nearBatch = fc.integer({ min: -4, max: 1 }).map((extra) => MESSAGES_PER_BATCH + extra);
  const sizes = fc.array(fc.oneof(fc.constantFrom(0, 3, 1500), nearBatch), { maxLength: 4 });
  return fc.assert(
    fc.asyncProperty(sizes, async (counts) => {
      const [leaver, other] = [await server.person(), await server.person()];
      for (const count of counts) {
        const meetup = await leaver.host();
        await plantMessages(db, meetup, other, 1);
        await plantMessages(db, meetup, leaver, count);
        await leaver.post(`/api/meetups/${meetup.id}/cancel`);
      }
      const written = await countNaming('senderId', leaver);
      await leaver.delete('/api/me');
      await server.runJobs();
      assert.equal(await countNaming('senderId', leaver), 0);
      assert.equal(await countNaming('formerSenderId', leaver), written);
      assert.equal(await countNaming('senderId', other), counts.length);
    }),
    { seed: 23, numRuns: 6 }
  );
});

test('someone in more rooms than a batch holds leaves them all, the live one at once', async () => {
  const [leaver, guest] = [await server.person(), await server.person()];
  for (let count = 0; count < 110; count++) {
    const meetup = await leaver.host();
    await plantMessages(db, meetup, leaver, 1);
    await leaver.post(`/api/meetups/${meetup.id}/cancel`);
  }
  const live = await leaver.host();
  await guest.join(live);
  await leaver.delete('/api/me');
  assert.equal((await guest.get(`/api/meetups/${live.id}`)).status, 'cancelled');

  await server.restart();
  await server.runJobs();
  const seats = sql`participations where user_id = ${leaver.id} and state = 'joined'`;
  assert.deepEqual([await countOf(seats), await countNaming('senderId', leaver)], [0, 0]);
});

test('a purge that fails holds up no other, shows as a failure, and is finished later', async () => {
  const people = await Promise.all([1, 2, 3].map(() => server.person()));
  for (const person of people) await person.delete('/api/me');
  await sql`create table obstacle as select id from neighborhoods where false`.execute(db);
  await sql`alter table obstacle add foreign key (id) references neighborhoods`.execute(db);
  await sql`insert into obstacle select id from neighborhoods where user_id = ${people[0].id}`.execute(
    db
  );
  const read = () => Promise.all(people.map(({ id }) => findUser(db, id)));
  const arePurged = async () => (await read()).map(({ purgedAt }) => Boolean(purgedAt));

  server.clock.advance(PURGE_DELAY_MS);
  await assert.rejects(server.runJobs(), { code: '23503' });
  assert.deepEqual(await arePurged(), [false, true, true]);
  assert.ok((await read()).every(({ phone }) => phone === null));

  await sql`drop table obstacle`.execute(db);
  await server.runJobs();
  assert.deepEqual(await arePurged(), [true, true, true]);
});
