import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

const HEALS_WITHIN_MS = 45_000;

async function fetchHistory(person, meetupId) {
  const messages = [];
  for (let cursor = 0; cursor !== null;) {
    const page = await person.get(`/api/meetups/${meetupId}/messages?limit=200&cursor=${cursor}`);
    messages.push(...page.items);
    cursor = page.next;
  }
  return messages;
}

async function assertEqualsFreshFetch({ person, state, blockedIds }) {
  const { items } = await person.get('/api/chats');
  const chats = Object.fromEntries(items.map((chat) => [chat.meetupId, chat]));
  assert.deepEqual(state().outbox, {});
  assert.deepEqual(state().chats, chats);
  assert.deepEqual(
    Object.keys(state().histories).filter((id) => !chats[id]),
    []
  );
  for (const { meetupId, readSeq, unreadCount } of items) {
    const stored = await fetchHistory(person, meetupId);
    const { messages, hasOlder } = state().histories[meetupId];
    assert.deepEqual(messages, hasOlder ? stored.slice(-messages.length) : stored);
    const unread = stored.filter(
      ({ seq, kind, hidden, senderId }) =>
        seq > readSeq &&
        kind !== 'system' &&
        !hidden &&
        ![person.id, ...blockedIds].includes(senderId)
    );
    assert.equal(unreadCount, Math.min(unread.length, 999));
  }
}

/** Waits for a phone to equal a fresh fetch. Its user only presses Retry: nothing prompts a catch-up. */
async function assertHeals(phone) {
  const deadline = Date.now() + HEALS_WITHIN_MS;
  for (;;) {
    phone.retryFailed();
    try {
      return await assertEqualsFreshFetch(phone);
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(300);
    }
  }
}

async function assertScrollsBackWhole({ person, sync, state }) {
  for (const meetupId of Object.keys(state().chats)) {
    await sync.openRoom(meetupId);
    while (state().histories[meetupId].hasOlder) assert.ok(await sync.loadOlder(meetupId));
    assert.deepEqual(state().histories[meetupId].messages, await fetchHistory(person, meetupId));
  }
}

function assertStoredOnceInOrder({ person, taps, acks }, rows) {
  const own = rows.filter(({ senderId, kind }) => senderId === person.id && kind === 'text');
  const byText = new Map(own.map((row) => [row.text, row]));
  assert.equal(byText.size, own.length, 'a message was stored twice');
  for (const { id, seq, clientId } of acks) {
    const row = byText.get(taps.get(clientId).text);
    assert.deepEqual([row?.id, row?.seq], [id, seq], 'an acknowledged message was lost');
  }
  const lastSeqs = {};
  for (const { meetupId, text, everFailed, abandoned } of taps.values()) {
    if (abandoned) continue;
    assert.ok(byText.has(text), `"${text}" was lost`);
    if (everFailed) continue;
    const { seq } = byText.get(text);
    assert.ok(seq > (lastSeqs[meetupId] ?? 0), `"${text}" is out of order`);
    lastSeqs[meetupId] = seq;
  }
}

/** By the room's own lines, whatever reached this phone was said while its user had a seat. */
function assertHeardOnlyWhileSeated({ person, heard }, rows) {
  const moves = rows.filter(({ kind, data }) => kind === 'system' && data.userId === person.id);
  for (const { meetupId, changeSeq } of heard) {
    const move = moves.findLast((line) => line.meetupId === meetupId && line.seq <= changeSeq);
    assert.match(move?.data.event ?? 'outside', /created|joined/, 'heard without a seat');
  }
}

/** Everything that the chat promises, checked against the database. Resolves to what it counted. */
export async function auditPhones(phones, db, meetupIds) {
  // Twice, since one phone's retries are news to those that were checked before it.
  await Promise.all(phones.map(assertHeals));
  await Promise.all(phones.map(assertHeals));
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where('meetupId', 'in', meetupIds)
    .orderBy('seq')
    .execute();
  for (const phone of phones) {
    assert.deepEqual(phone.bugs, []);
    assertStoredOnceInOrder(phone, rows);
    assertHeardOnlyWhileSeated(phone, rows);
    await assertScrollsBackWhole(phone);
  }
  const taps = phones.flatMap((phone) => [...phone.taps.values()]);
  const acks = phones.flatMap((phone) => phone.acks);
  return {
    sent: taps.length,
    failedThenRetried: taps.filter(({ everFailed }) => everFailed).length,
    repeatedAcks: acks.length - new Set(acks.map(({ id }) => id)).size,
    hidden: rows.filter(({ hidden }) => hidden).length,
    leaves: rows.filter(({ data }) => data?.event === 'left').length,
  };
}
