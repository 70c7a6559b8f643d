import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { reportOn, ruleOn, sendAs } from '../testing/accounts.js';
import { personalColumns } from '../testing/personalColumns.js';
import { canvas } from '../testing/portraits.js';
import { startTestServer } from '../testing/startTestServer.js';
import { SECTIONS } from './sections.js';

const EXCUSED = {
  signInCodes: 'holds only hashes of secrets, for an hour',
  endedSignUps: 'holds the ids of sessions that ended before there was an account',
};

const server = await startTestServer();
after(() => server.close());

test('every table and column about a person is exported, or left out by name', async () => {
  const undecided = [];
  for (const [table, columns] of Object.entries(await personalColumns())) {
    if (table in EXCUSED) continue;
    const decided = Object.values(SECTIONS)
      .filter((section) => section.table === table)
      .flatMap(({ owner = 'userId', key = 'id', exported, omitted = [] }) => [
        owner,
        key,
        ...exported.map((column) => column.split(' as ')[0]),
        ...omitted,
      ]);
    undecided.push(
      ...columns.filter((one) => !decided.includes(one)).map((one) => `${table}.${one}`)
    );
  }
  assert.deepEqual(undecided, []);
});

test("an export has all of one's own words, and none of anybody else's", async () => {
  const me = await server.person({ nickname: 'own-name', bio: 'own-bio' });
  const other = await server.person({ nickname: 'their-name', bio: 'their-bio' });
  const moderator = await server.person({ role: 'moderator' });
  const mine = await me.host({ title: 'own-title', description: 'own-description' });
  const theirs = await other.host({ title: 'their-title', approvalRequired: true });
  const at = `/api/meetups/${mine.id}`;
  await me.post(`/api/meetups/${theirs.id}/join`, { note: 'own-request' });
  await other.join(mine);
  await sendAs(me, mine, 'own-message');
  const theirLine = await sendAs(other, mine, 'their-message');
  await me.put(`${at}/messages/${theirLine.id}/reaction`, { emoji: '👍' });
  await me.patch(at, { note: 'own-note' });
  const picture = await canvas(8, 8, 'red').jpeg().toBuffer();
  await me.put('/api/me/photo', picture);
  await me.post(`${at}/photos?clientId=a`, picture);
  await reportOn(me, 'message', theirLine, { note: 'own-report' });
  await ruleOn(moderator, await reportOn(other, 'user', me, { note: 'their-report' }), 'warn');
  await me.post(`${at}/cancel`, { reason: 'own-reason' });

  const data = await me.get('/api/me/export');
  const text = JSON.stringify(data);
  assert.deepEqual(
    [...new Set(text.match(/(own|their)-\w+/g))].sort(),
    'bio description message name note reason report request title'
      .split(' ')
      .map((one) => `own-${one}`)
  );
  for (const secret of [other.phone, moderator.id]) assert.ok(!text.includes(secret));
  assert.equal(data.account[0].phone, me.phone);
  assert.equal(data.reactionsAndVotes[0].reaction, '👍');
  assert.equal(data.sanctions[0].type, 'warn');
  for (const photos of [data.profilePhotos, data.chatPhotos]) {
    assert.deepEqual(
      photos.map(({ jpegBase64 }) => jpegBase64.slice(0, 4)),
      ['/9j/']
    );
  }
});

test('an export of many pages has each row once', async () => {
  const me = await server.person();
  const { id } = await me.host();
  await sql`insert into messages (meetup_id, seq, change_seq, sender_id, client_id, kind, text, sent_at)
    select ${id}::uuid, n + 9, n + 9, ${me.id}::uuid, n, 'text', n, now() from generate_series(1, 4000) n
  `.execute(server.db);
  const { messages } = await me.get('/api/me/export');
  assert.deepEqual([messages.length, new Set(messages.map(({ text }) => text)).size], [4000, 4000]);
});
