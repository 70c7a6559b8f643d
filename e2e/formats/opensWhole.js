import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { sql } from 'kysely';
import { reportOn, sendAs, signInByCode } from '../../server/testing/accounts.js';
import { MANGWON } from '../../server/testing/people.js';
import { restoreDatabase, serveRestored } from './restore.js';
import { testSinceFormat2 } from './sinceFormat2.js';

// A migration raises these to make phones catch up.
const COUNTERS = ['head_seq', 'change_seq', 'version'];

/** A stored row with its values where the migrations put them on purpose. */
function migrated(table, row, { users }) {
  const isBanned = (id) => users.some((user) => user.id === id && user.status === 'banned');
  // When a meetup last changed was only bookkeeping for the lists.
  const { changed_at, ...kept } = row;
  if (table !== 'users' || !isBanned(row.id)) return kept;
  const { nickname, ...account } = kept;
  return { ...account, hidden_nickname: nickname };
}

/** The stored rows that no row of today's table holds whole, with the same values. */
async function lostRows(db, tables) {
  const lost = [];
  await sql`set time zone 'UTC'`.execute(db);
  for (const name of Object.keys(tables)) {
    const stored = tables[name].map((row) => migrated(name, row, tables));
    const { rows } = await sql`
      select old from jsonb_array_elements(${JSON.stringify(stored)}::text::jsonb) as old
      where not exists (
        select from ${sql.table(name)} as entry, to_jsonb(entry) as today
        where today @> (old - ${COUNTERS}::text[]) and not exists (
          select from unnest(${COUNTERS}::text[]) as counter
          where today -> counter < old -> counter))`.execute(db);
    lost.push(...rows.map(({ old }) => [name, old]));
  }
  return lost;
}

/** Declares the tests that `format` opens whole, on the empty database that `openPool` gives. */
export const testFormat = (format, openPool) =>
  describe(`format ${format.version}`, async () => declareTests(format, await openPool()));

async function declareTests(format, pool) {
  const { tables, people, meetups, reports, signedOutToken } = format;
  const db = await restoreDatabase(format, pool);
  // Before the server starts, whose jobs change rows.
  const lost = await db.connection().execute((connection) => lostRows(connection, tables));
  const server = await serveRestored(format, db);
  after(() => server.close());
  const as = (name) => ({ ...people[name], ...server.caller(people[name].token) });
  const [host, guest, moderator] = ['host', 'guest', 'moderator'].map(as);
  const live = `/api/meetups/${meetups.live}`;
  const itemsOf = async (caller, path) => (await caller.get(path)).items;

  test('the migrations keep every stored value', () => assert.deepEqual(lost, []));

  test('whoever was signed in still is, and whoever was out stays out', async () => {
    const me = await guest.get('/api/me');
    assert.deepEqual([me.nickname, me.bio, me.gender], ['샘플손님', '첫 줄\n둘째 줄', 'f']);
    assert.deepEqual([me.neighborhoods[0].code, me.sanctions[0].type], [MANGWON.code, 'warn']);
    assert.equal((await as('suspended').get('/api/me')).status, 'suspended');
    assert.equal((await host.get('/api/me')).notificationSettings.messages, false);
    const refusalFor = (caller) => caller.refusalOf('GET', '/api/me');
    assert.equal(await refusalFor(as('banned')), 'banned');
    assert.equal(await refusalFor(as('deleted')), 'account_deleted');
    assert.equal(await refusalFor(server.caller(signedOutToken)), 'signed_out');
    assert.equal((await (await signInByCode(server, host.phone)).get('/api/me')).id, host.id);
  });

  test('meetups, seats, requests, the map and places are all there', async () => {
    const listed = await itemsOf(guest, `/api/meetups?area=${MANGWON.code}`);
    assert.deepEqual(
      listed.map(({ id }) => id),
      [meetups.soon, meetups.live]
    );
    const detail = await guest.get(live);
    assert.deepEqual(
      [detail.placeName, detail.note, detail.participantCount],
      ['망원시장 후문', '파란 우산을 찾으세요', 4]
    );
    assert.equal((await fetch(server.url + detail.host.photoUrl)).status, 200);
    for (const status of ['ended', 'cancelled']) {
      assert.equal((await guest.get(`/api/meetups/${meetups[status]}`)).status, status);
    }
    assert.equal(
      await guest.refusalOf('GET', `/api/meetups/${meetups.hidden}`),
      'meetup_unavailable'
    );
    const requests = await itemsOf(guest, `/api/meetups/${meetups.soon}/requests`);
    assert.deepEqual(
      requests.map(({ id }) => id),
      [people.waiting.id]
    );
    assert.ok(await as('removed').refusalOf('POST', `${live}/join`));
    assert.ok((await guest.get('/api/boundaries/375_1269')).features.length > 0);
    const places = await itemsOf(guest, `/api/places?q=샘플&area=${MANGWON.code}`);
    assert.deepEqual(places.map(({ name }) => name).sort(), ['샘플공원', '샘플역']);
  });

  test('the chat reads as it did, and goes on', async () => {
    const stored = tables.messages.filter((row) => row.meetup_id === meetups.live);
    const history = await itemsOf(host, `${live}/messages`);
    assert.deepEqual(
      history.map(({ id, text }) => [id, text]),
      stored
        .toSorted((a, b) => a.seq - b.seq)
        .map((row) => [row.id, row.hidden || row.taken_back_at ? '' : row.text])
    );
    const { proposals, headSeq } = await host.get(`/api/chats/${meetups.live}`);
    assert.equal(proposals[0].data.votes[host.id], 'no');
    assert.equal((await host.get(`/api/chats/${meetups.soon}`)).muted, true);
    assert.equal((await sendAs(guest, { id: meetups.live }, '또 만나요')).seq, headSeq + 1);
  });

  test('notifications and blocks are all there', async () => {
    const shown = new Set((await itemsOf(guest, '/api/notifications')).map(({ id }) => id));
    // "Joined" is no longer told of someone who has gone since, or who is blocked.
    const gone = ['leaver', 'removed', 'deleted', 'blocked'].map((name) => people[name].id);
    const stored = tables.notifications.filter(
      (row) => row.user_id === guest.id && !gone.includes(row.actor_id)
    );
    assert.ok(stored.length > 3);
    assert.deepEqual(
      stored.filter(({ id }) => !shown.has(id)),
      []
    );
    assert.deepEqual(
      (await itemsOf(guest, '/api/blocks')).map(({ id }) => id),
      [people.blocked.id]
    );
  });

  test('open reports wait, and earlier rulings can be undone', async () => {
    assert.equal((await itemsOf(moderator, '/api/moderation/reports'))[0].id, reports.open);
    await moderator.post(`/api/moderation/reports/${reports.hiddenMessage}/undo`);
    assert.ok((await itemsOf(host, `${live}/messages`)).some(({ text }) => text === '숨겨진 말'));
    const restored = await as('suspended').get('/api/me');
    assert.deepEqual([restored.status, restored.mannerScore], ['active', 50]);

    await moderator.post(`/api/moderation/reports/${reports.hiddenProfile}/undo`);
    const profile = await guest.get(`/api/users/${people.oddlyNamed.id}`);
    assert.equal(profile.bio, '신고된 소개');
    assert.equal((await fetch(server.url + profile.photoUrl)).status, 200);
  });

  test('a stored name that could not be chosen today keeps working', async () => {
    const oddlyNamed = as('oddlyNamed');
    const { nickname } = tables.users.find(({ id }) => id === oddlyNamed.id);
    assert.equal((await oddlyNamed.patch('/api/me', { bio: '새 소개' })).nickname, nickname);
    await oddlyNamed.post(`${live}/join`);
    await reportOn(host, 'user', oddlyNamed);
  });

  if (format.version >= 2) testSinceFormat2(format, as);
}
