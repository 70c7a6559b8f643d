import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { sql } from 'kysely';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { withdrawEverywhere } from '../meetups/departures.js';
import { reportOn } from '../testing/accounts.js';
import { inChat, openChatRoom } from '../testing/chatRoom.js';
import { startTestServer } from '../testing/startTestServer.js';
import { anonymiseMessages, FIRST_ROOM } from '../messageStore/anonymising.js';
import { setMessageHidden } from '../messageStore/withholding.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const codeOf = async (ack) => (await ack).error?.code;
const textsOf = ({ items }) => items.filter(({ kind }) => kind === 'text').map(({ text }) => text);
const setUser = ({ id }, values) =>
  server.db.updateTable('users').set(values).where('id', '=', id).execute();
const setHidden = ({ id }, hidden) =>
  server.services.inTransaction((tx) => setMessageHidden(tx, id, hidden));
/** All that a socket has heard, once whatever was sent to it earlier has arrived. */
async function heardBy({ socket }) {
  await socket.timeout(5000).emitWithAck('no_such_event');
  return JSON.stringify(socket.heard);
}

describe('sending', () => {
  test('a message reaches every member and the sender, as it is stored', async () => {
    const { host, guests } = await openChatRoom(server, 1);
    const ack = await host.say(' <b>안녕</b> "\\\' '.normalize('NFD'));
    assert.equal(ack.text, '<b>안녕</b> "\\\'');
    assert.deepEqual(await guests[0].socket.hears('message:new'), ack);
    assert.deepEqual(await host.socket.hears('message:new'), ack);
    assert.deepEqual((await host.history()).items.at(-1), ack);
    assert.equal((await host.ask('join_room')).headSeq, ack.seq);
  });

  test('a retry gives the same message, leaves no gap, and is announced once', async () => {
    const { host, guests, path } = await openChatRoom(server, 1);
    const [first, twin] = await Promise.all([host.say('once', 'a'), host.say('once', 'a')]);
    assert.deepEqual(twin, first);
    assert.equal((await host.say('next')).seq, first.seq + 1);
    assert.equal((await heardBy(guests[0])).match(/once/g).length, 1);
    await guests[0].socket.hears('meetup:touched');
    assert.notEqual((await guests[0].say('mine', 'a')).id, first.id);
    await host.post(`${path}/cancel`);
    assert.equal((await host.say('once', 'a')).id, first.id);
    const elsewhere = await inChat(host, await host.host());
    assert.equal(await codeOf(elsewhere.say('other', 'a')), 'client_id_reused');
  });

  test("concurrent sends keep each sender's order, and bad ones fail alone", async () => {
    const { host, guests } = await openChatRoom(server, 2);
    const outsider = await inChat(await server.person(), { id: (await host.chat()).meetupId });
    await sql`alter table messages add constraint poisoned check (text <> 'poison')`.execute(
      server.db
    );
    const numbers = Array.from({ length: 30 }, (_, n) => String(n));
    const [poison, stray, ...acks] = await Promise.all([
      host.say('poison'),
      outsider.say('stray'),
      ...numbers.flatMap((text) => [host, ...guests].map((one) => one.say(text))),
    ]);
    assert.deepEqual([poison.error.code, stray.error.code], ['server_error', 'not_member']);
    const { items, headSeq } = await host.history('limit=200');
    assert.equal(items.length, headSeq);
    assert.deepEqual(
      items.slice(3),
      acks.toSorted((a, b) => a.seq - b.seq)
    );
    for (const { id } of [host, ...guests]) {
      assert.deepEqual(
        textsOf({ items: items.filter(({ senderId }) => senderId === id) }),
        numbers
      );
    }
  });

  test('too long, empty or malformed is refused, and the socket carries on', async () => {
    const { host } = await openChatRoom(server, 0);
    const faultOf = async (text) => (await host.say(text)).error.fields.text;
    assert.equal(await faultOf('가'.repeat(1001)), 'too_long');
    assert.equal(await faultOf(' \n'), 'required');
    assert.equal(await faultOf('a\0'), 'invalid_characters');
    for (const payload of [null, 'text', [], { meetupId: 1, text: {}, clientId: [] }]) {
      assert.equal(await codeOf(host.socket.emitWithAck('message:send', payload)), 'invalid_input');
    }
    assert.equal((await host.say('👨‍👩‍👧‍👦'.repeat(1000))).kind, 'text');
  });

  test('a suspended member reads but does not write, until the suspension ends', async () => {
    const { host } = await openChatRoom(server, 0);
    const until = (ms) => ({
      status: 'suspended',
      suspendedUntil: new Date(server.clock.now() + ms),
    });
    await setUser(host, until(HOUR_MS));
    assert.equal(await codeOf(host.say('hi')), 'suspended');
    assert.equal(await codeOf(host.ask('typing')), 'suspended');
    assert.equal((await host.history()).items.length, 1);
    await setUser(host, until(-1));
    assert.equal((await host.say('hi')).text, 'hi');
  });

  test('a room is read-only once cancelled, and from 24 hours after the end', async () => {
    const [cancelled, ended] = [await openChatRoom(server, 0), await openChatRoom(server, 0)];
    await cancelled.host.post(`${cancelled.path}/cancel`);
    assert.equal((await cancelled.host.say('hi')).error.reason, 'cancelled');
    server.clock.advance(2 * HOUR_MS + DAY_MS - 60_000);
    assert.equal((await ended.host.say('thanks')).text, 'thanks');
    server.clock.advance(60_000);
    assert.equal((await ended.host.say('late')).error.reason, 'ended');
    assert.deepEqual(textsOf(await ended.host.history()), ['thanks']);
    assert.deepEqual((await ended.host.get('/api/chats?current=true')).items, []);
  });
});

describe('who may read', () => {
  test('outsiders, requesters, leavers, the removed and the banned get nothing', async () => {
    const { meetup, path, host, guests } = await openChatRoom(server, 3);
    const [leaver, removed, banned] = guests;
    const outsider = await inChat(await server.person(), meetup);
    const pending = await inChat(await server.person(), meetup);
    const earlier = await leaver.say('bye', 'bye');
    await host.patch(path, { approvalRequired: true });
    await pending.join(meetup);
    await leaver.post(`${path}/leave`);
    await host.delete(`${path}/participants/${removed.id}`);
    await setUser(banned, { status: 'banned' });
    await server.services.inTransaction((tx) => withdrawEverywhere(tx, banned.id));

    const secret = await host.say('secret');
    await host.patch(path, { note: 'secret note' });
    await host.ask('typing');
    await host.ask('room:read', { seq: secret.seq });
    await setHidden(earlier, true);
    for (const one of [outsider, pending, leaver, removed, banned]) {
      const codes = await Promise.all([
        ...['join_room', 'typing', 'room:read'].map((event) => codeOf(one.ask(event, { seq: 1 }))),
        codeOf(one.say('bye', 'bye')),
        one.refusalOf('GET', `${path}/messages`),
        one.refusalOf('GET', `/api/chats/${meetup.id}`),
        one.refusalOf('PATCH', `/api/chats/${meetup.id}`, { muted: true }),
        one.refusalOf('PUT', `/api/chats/${meetup.id}/arrival`, { arrival: 'late' }),
        one.refusalOf('POST', `${path}/proposals`, { clientId: 'p', startAt: meetup.startAt }),
        one.refusalOf('PUT', `${path}/proposals/${secret.id}/vote`, { vote: 'no' }),
      ]);
      assert.deepEqual([...new Set(codes)], [one === banned ? 'banned' : 'not_member']);
      assert.doesNotMatch(await heardBy(one), /secret|typing|room:read|message:hidden/);
      await assert.rejects(reportOn(one, 'message', secret));
      if (one !== banned) assert.deepEqual((await one.get('/api/chats')).items, []);
    }
  });

  test('a newcomer reads from their own join, plus the plan', async () => {
    const { host, guests, path, admit } = await openChatRoom(server, 1);
    const old = await host.say('before', 'old');
    await host.patch(path, { note: 'red cap' });
    await guests[0].post(`${path}/leave`);
    const newcomer = await admit();
    await host.say('before', 'old');
    await setHidden(old, true);
    await setHidden(old, false);
    await host.say('after');
    for (const query of ['', 'since=0', 'since=1', `after=${old.id}`, 'latest=true', 'cursor=1']) {
      assert.deepEqual(textsOf(await newcomer.history(query)), ['after'], query);
    }
    assert.doesNotMatch(await heardBy(newcomer), /before/);
    const { meetup, people } = await newcomer.chat();
    assert.equal(meetup.note, 'red cap');
    assert.deepEqual(Object.keys(people).sort(), [host.id, newcomer.id].sort());
    await reportOn(newcomer, 'message', { id: meetup.noteMessageId });
    await assert.rejects(reportOn(newcomer, 'message', old), /report_target_unavailable/);
  });
});

describe('history', () => {
  test('it pages forward, backward, and through what changed', async () => {
    const { host, path } = await openChatRoom(server, 0);
    const sent = await Promise.all([...'abcdefg'].map((text) => host.say(text)));
    async function pages(query, cursor) {
      const page = await host.history(`${query}&limit=3${cursor ? `&cursor=${cursor}` : ''}`);
      return [
        textsOf(page)
          .map((text) => text || '_')
          .join(''),
        ...(page.next ? await pages(query, page.next) : []),
      ];
    }
    assert.deepEqual(await pages(`after=${sent[0].id}`), ['bcd', 'efg']);
    assert.deepEqual(await pages('latest=true'), ['efg', 'bcd', 'a']);
    assert.deepEqual(await pages(`before=${sent[5].id}`), ['cde', 'ab']);
    await setHidden(sent[1], true);
    assert.deepEqual(await pages(`since=${sent[3].seq}`), ['_ef', 'g']);
    const refusalOf = (query) => host.refusalOf('GET', `${path}/messages?${query}`);
    assert.equal(await refusalOf(`since=1&after=${sent[0].id}`), 'invalid_input');
    assert.equal(await refusalOf(`after=${randomUUID()}`), 'message_not_found');
  });

  test('a hidden message or note loses its text everywhere, and an undo restores it', async () => {
    const { host, guests, path } = await openChatRoom(server, 1);
    const [guest] = guests;
    await host.patch(path, { note: 'rude note' });
    const note = { id: (await host.chat()).meetup.noteMessageId };
    const message = await host.say('rude', 'r');
    await setHidden(message, true);
    await setHidden(note, true);
    const views = () =>
      Promise.all([
        guest.history(),
        guest.get('/api/chats'),
        guest.get(path),
        host.say('rude', 'r'),
      ]);
    assert.doesNotMatch(
      JSON.stringify([await views(), await guest.socket.hears('message:hidden')]),
      /rude/
    );
    await setHidden(message, false);
    await setHidden(note, false);
    for (const view of await views()) assert.match(JSON.stringify(view), /rude/);
  });
});

describe('the chat list', () => {
  test("unread leaves out joins, and one's own, hidden and blocked messages", async () => {
    const { host, guests } = await openChatRoom(server, 2);
    const [friend, pest] = guests;
    await server.db
      .insertInto('blocks')
      .values({ blockerId: host.id, blockedId: pest.id, createdAt: new Date() })
      .execute();
    const first = await friend.say('one');
    await host.say('mine');
    await pest.say('blocked');
    await setHidden(await friend.say('hidden'), true);
    const last = await friend.say('two');
    const [row] = (await host.get('/api/chats')).items;
    assert.deepEqual([row.unreadCount, row.lastMessage], [2, last]);
    assert.equal((await pest.chat()).unreadCount, 3);

    await host.ask('room:read', { seq: first.seq });
    assert.equal((await friend.socket.hears('room:read')).seq, first.seq);
    assert.deepEqual(await host.ask('room:read', { seq: 0 }), { readSeq: first.seq });
    assert.equal((await host.chat()).unreadCount, 1);
    assert.deepEqual(await host.ask('room:read', { seq: 1e12 }), { readSeq: last.seq });
  });

  test('an unread message outlives its deleted sender, and its badge still clears', async () => {
    const { host, guests } = await openChatRoom(server, 1);
    const sent = await guests[0].say('goodbye');
    await setUser(guests[0], { status: 'deleted' });
    await server.services.inTransaction((tx) => anonymiseMessages(tx, guests[0].id, FIRST_ROOM));
    const [repaired] = (await host.history(`since=${sent.seq}`)).items;
    assert.deepEqual(repaired, {
      ...sent,
      senderId: null,
      clientId: null,
      changeSeq: sent.seq + 1,
    });
    const chat = await host.chat();
    assert.deepEqual([chat.unreadCount, chat.people[guests[0].id].nickname], [1, 'Deleted user']);
    await host.ask('room:read', { seq: sent.seq });
    assert.equal((await host.chat()).unreadCount, 0);
  });
});
