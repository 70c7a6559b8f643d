import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';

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

/** Written apart from the rules, so that it can disagree with them. */
function isUnread({ kind, data, hidden, takenBack, senderId }, ignoredIds) {
  if (hidden || takenBack || ignoredIds.includes(senderId)) return false;
  return kind !== 'system' || !['created', 'joined', 'left'].includes(data.event);
}

async function assertEqualsFreshFetch({ person, state, blockedIds, keptFiles }) {
  const { items } = await person.get('/api/chats');
  const chats = Object.fromEntries(items.map((chat) => [chat.meetupId, chat]));
  assert.deepEqual([state().outbox, state().reacting, keptFiles()], [{}, {}, []]);
  assert.deepEqual(state().chats, chats);
  assert.deepEqual(
    Object.keys(state().histories).filter((id) => !chats[id]),
    []
  );
  for (const { meetupId, readSeq, unreadCount } of items) {
    const stored = await fetchHistory(person, meetupId);
    const { messages, hasOlder, excerpt } = state().histories[meetupId];
    assert.deepEqual(messages, hasOlder ? stored.slice(-messages.length) : stored);
    if (excerpt) {
      const isInside = ({ seq }) => seq >= excerpt.fromSeq && seq <= excerpt.toSeq;
      assert.deepEqual(excerpt.messages, stored.filter(isInside));
    }
    for (const [id, quoted] of Object.entries(state().quotes[meetupId]?.byId ?? {})) {
      assert.deepEqual(quoted, stored.find((message) => message.id === id) ?? null);
    }
    const unread = stored.filter(
      (one) => one.seq > readSeq && isUnread(one, [person.id, ...blockedIds])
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
    sync.showLatest(meetupId);
    while (state().histories[meetupId].hasOlder) assert.ok(await sync.loadOlder(meetupId));
    assert.deepEqual(state().histories[meetupId].messages, await fetchHistory(person, meetupId));
  }
}

const contentOf = ({ kind, text, data }) => (kind === 'photo' ? `photo ${data.width}` : text);

function assertStoredOnceInOrder({ person, taps, acks }, rows) {
  const own = rows.filter(
    ({ senderId, kind }) => senderId === person.id && ['text', 'photo'].includes(kind)
  );
  const byContent = new Map(own.map((row) => [contentOf(row), row]));
  assert.equal(byContent.size, own.length, 'a message was stored twice');
  for (const { id, seq, clientId } of acks) {
    const row = byContent.get(contentOf(taps.get(clientId)));
    assert.deepEqual([row?.id, row?.seq], [id, seq], 'an acknowledged message was lost');
  }
  const storedIds = new Set(rows.map(({ id }) => id));
  const lastSeqs = {};
  for (const tap of taps.values()) {
    if (tap.abandoned) continue;
    const row = byContent.get(contentOf(tap));
    assert.ok(row, `"${contentOf(tap)}" was lost`);
    assert.equal(row.replyToId, storedIds.has(tap.replyToId) ? tap.replyToId : null);
    if (tap.everFailed) continue;
    const lane = `${tap.meetupId} ${tap.kind}`;
    assert.ok(row.seq > (lastSeqs[lane] ?? 0), `"${contentOf(tap)}" is out of order`);
    lastSeqs[lane] = row.seq;
  }
}

/** By the room's own lines, whatever reached this phone was said while its user had a seat. */
function assertHeardOnlyWhileSeated({ person, heard }, rows) {
  const moves = rows.filter(({ kind, data }) => kind === 'system' && data.userId === person.id);
  for (const { meetupId, seq, changeSeq, kind, hidden, takenBack, text, data } of heard) {
    const move = moves.findLast((line) => line.meetupId === meetupId && line.seq <= changeSeq);
    assert.match(move?.data.event ?? 'outside', /created|joined/, 'heard without a seat');
    assert.ok(seq >= move.seq || kind === 'proposal', 'heard of a message from before joining');
    if (hidden || takenBack) assert.deepEqual([text, data], ['', null]);
  }
}

/** Each photo is served as itself, and only to those who may read its message. */
async function assertPhotosServed({ person, state, url }, rows) {
  for (const { id, meetupId, seq, data, hidden, takenBackAt } of rows.filter(
    ({ kind }) => kind === 'photo'
  )) {
    const reply = await fetch(`${url()}/api/meetups/${meetupId}/messages/${id}/photo`, {
      headers: { authorization: `Bearer ${person.token}` },
    });
    const bytes = await reply.arrayBuffer();
    assert.equal(reply.ok, seq >= state().chats[meetupId]?.joinedSeq && !hidden && !takenBackAt);
    if (reply.ok) assert.equal((await sharp(bytes).metadata()).width, data.width);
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
    await assertPhotosServed(phone, rows);
    await assertScrollsBackWhole(phone);
  }
  const taps = phones.flatMap((phone) => [...phone.taps.values()]);
  const acks = phones.flatMap((phone) => phone.acks);
  return {
    sent: taps.length,
    failedThenRetried: taps.filter(({ everFailed }) => everFailed).length,
    repeatedAcks: acks.length - new Set(acks.map(({ id }) => id)).size,
    hidden: rows.filter(({ hidden }) => hidden).length,
    photos: rows.filter(({ kind }) => kind === 'photo').length,
    replies: rows.filter(({ replyToId }) => replyToId).length,
    reactedTo: rows.filter(({ reactions }) => reactions).length,
    takenBack: rows.filter(({ takenBackAt }) => takenBackAt).length,
    leaves: rows.filter(({ data }) => data?.event === 'left').length,
  };
}
