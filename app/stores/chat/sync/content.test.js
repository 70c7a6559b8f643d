import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { PHOTO_LIMITS } from '../../../../rules/chat.js';
import { createChatStandIn } from '../../../testing/chatStandIn.js';
import { pass, settle } from '../../../testing/stoppedClock.js';
import { withOwnReactions } from './selectors.js';

// Photos, quotes, reactions and what they cost in requests, on a stopped clock.

const PHOTO = { uri: 'picked', width: 4000, height: 3000 };

let server, room, sync, http, files;

async function launch() {
  await sync?.stop();
  sync = await server.startSync();
  await settle();
}
const state = () => sync.store.getState();
const messages = () => state().histories[room].messages;
const waiting = () =>
  (state().outbox[room] ?? []).map(({ kind, delivery }) => `${kind} ${delivery}`);
const boSays = (text, fields) => server.post(room, { senderId: 'bo', text, ...fields });
const pathsOf = (spy) => spy.mock.calls.map(({ arguments: [path] }) => path);
/** Requests by `method` wait until the test calls `answer` or `refuse` on them. */
function hold(t, method) {
  const real = http[method];
  const held = [];
  t.mock.method(
    http,
    method,
    (...call) =>
      new Promise((resolve, refuse) =>
        held.push({ options: call[2], refuse, answer: () => resolve(real(...call)) })
      )
  );
  return held;
}

beforeEach(() => {
  mock.timers.enable({ apis: ['setTimeout', 'Date'], now: 1.8e12 });
  server = createChatStandIn({ userId: 'me' });
  ({ http } = server.dependencies);
  ({ files } = server.dependencies.photoFiles);
  room = server.addChat({ others: [{ id: 'bo' }] }).meetupId;
  return launch();
});
afterEach(async () => {
  await sync.stop();
  sync = null;
  mock.timers.reset();
});

test('a photo shows at once, outlasts a restart, is stored once and leaves no file', async () => {
  const { id } = boSays('where?');
  server.setConnected(false);
  sync.sendPhoto(room, PHOTO, { replyToId: id });
  const [{ clientId }] = state().outbox[room];
  assert.equal(state().uploads[clientId].uri, 'picked');
  files.set('left by a kill', 'jpeg');
  await launch();
  assert.deepEqual(
    [state().uploads[clientId].uri, [...files.keys()]],
    [`kept:${clientId}`, [clientId]]
  );
  server.setConnected(true);
  await settle();
  const photos = messages().filter(({ kind }) => kind === 'photo');
  assert.deepEqual(
    [photos.map(({ replyToId }) => replyToId), waiting(), files.size],
    [[id], [], 0]
  );
});

test('a slow upload holds up no text, and photos fail only once it stops moving', async (t) => {
  const uploads = hold(t, 'post');
  sync.sendPhoto(room, PHOTO);
  sync.sendPhoto(room, PHOTO);
  sync.send(room, 'by the window');
  for (const progress of [0.3, 0.6]) {
    await pass(25_000);
    uploads[0].options.onUploadProgress({ progress });
  }
  const [first, second] = state().outbox[room];
  assert.deepEqual(
    [messages().at(-1).text, state().uploads[first.clientId].progress],
    ['by the window', 0.6]
  );
  await pass(29_500);
  assert.deepEqual([waiting(), uploads.length], [['photo sending', 'photo sending'], 1]);
  await pass(500);
  assert.deepEqual(
    [waiting(), uploads[0].options.signal.aborted],
    [['photo failed', 'photo failed'], true]
  );

  sync.discard(room, second.clientId);
  sync.retry(room, first.clientId);
  await settle();
  uploads[1].refuse({ code: 'network' });
  await pass(1000);
  uploads[2].answer();
  await settle();
  assert.deepEqual([waiting(), messages().at(-1).clientId, files.size], [[], first.clientId, 0]);
});

test('a photo that cannot be read, or is one too many, says so', async (t) => {
  t.mock.method(server.dependencies.photoFiles, 'keep', () =>
    Promise.reject(new Error('No image'))
  );
  const refusals = Array.from({ length: PHOTO_LIMITS.waiting + 1 }, () =>
    sync.sendPhoto(room, PHOTO)
  );
  await settle();
  assert.deepEqual(refusals.slice(-2), [null, 'outbox_full']);
  assert.deepEqual(
    [...new Set(state().outbox[room].map(({ errorCode }) => errorCode))],
    ['photo_lost']
  );
});

test('quotes from outside the history share a request, and follow changes, unheard ones too', async (t) => {
  const [early, first, second] = ['early', 'first', 'second'].map((text) => boSays(text));
  server.rooms.get(room).members[0].joinedSeq = first.seq;
  await launch();
  const requests = t.mock.method(http, 'get');
  const quoted = () =>
    [early, first, second].map(({ id }) => state().quotes[room].byId[id]?.text ?? null);
  await Promise.all([early, first, second].map(({ id }) => sync.loadQuote(room, id)));
  assert.deepEqual(quoted(), [null, 'first', 'second']);
  boSays('more');
  await settle();
  assert.equal(pathsOf(requests).length, 1);

  server.change(room, first.id, { takenBack: true, text: '' });
  assert.deepEqual(quoted(), [null, '', 'second']);
  server.unheard(() => server.change(room, second.id, { hidden: true, text: '' }));
  await pass(20_000);
  assert.deepEqual(quoted(), [null, '', '']);
  sync.closeRoom(room);
  assert.deepEqual(state().quotes, {});
});

test('a reaction shows at once, the last tap wins, and a refused one goes away', async (t) => {
  const { id } = boSays('dinner?');
  const requests = hold(t, 'put');
  const drawn = () => withOwnReactions(state(), 'me').histories[room].messages.at(-1).reactions;
  const taps = [sync.react(room, id, '👍'), sync.react(room, id, '😂')];
  assert.deepEqual([drawn(), messages().at(-1).reactions, requests.length], [{ me: '😂' }, {}, 1]);
  requests[0].answer();
  await settle();
  assert.deepEqual(drawn(), { me: '😂' });
  requests[1].refuse({ code: 'chat_closed' });
  await assert.rejects(taps[1], { code: 'chat_closed' });
  assert.deepEqual([drawn(), state().reacting], [{ me: '👍' }, {}]);
});

test('idling, reconnecting and reactions cost no request, and a change costs only its room', async (t) => {
  const other = server.addChat().meetupId;
  const { id } = boSays('unread');
  await sync.openRoom(room);
  const requests = t.mock.method(http, 'get');
  server.change(room, id, { reactions: { bo: '👍' } });
  await pass(300_000);
  [false, true].forEach(server.setConnected);
  await sync.refresh();
  assert.deepEqual(pathsOf(requests), []);

  server.rooms.get(other).meetup.title = 'Changed in a tunnel';
  await sync.refresh();
  assert.deepEqual(pathsOf(requests), [`/chats/${other}`]);
  assert.equal(state().chats[other].meetup.title, 'Changed in a tunnel');
});

test('a count that could not be fetched again is mended by the next check', async (t) => {
  const { id } = boSays('oops');
  const outage = t.mock.method(http, 'get', () => Promise.reject({ code: 'network' }));
  server.change(room, id, { takenBack: true, text: '' });
  await settle();
  outage.mock.restore();
  assert.equal(state().chats[room].unreadCount, 1);
  await sync.refresh();
  assert.equal(state().chats[room].unreadCount, 0);
});

test('a newcomer has a name before any fetch, and an unknown kind raises nothing but keeps the sequence', async (t) => {
  const banners = [];
  sync.onIncoming(({ message }) => banners.push(message.text));
  const requests = t.mock.method(http, 'get');
  server.emit('room:person', { meetupId: room, person: { id: 'cy', nickname: 'Cy' } });
  boSays('from the future', { kind: 'poll' });
  boSays('', { kind: 'system', data: { event: 'pinned' } });
  boSays('plain');
  await settle();
  assert.equal(state().chats[room].people.cy.nickname, 'Cy');
  assert.deepEqual([banners, messages().length, pathsOf(requests)], [['plain'], 4, []]);
});
