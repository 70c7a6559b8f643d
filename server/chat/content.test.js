import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import sharp from 'sharp';
import { PHOTO_LIMITS } from '../../rules/chat.js';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { setMeetupHidden } from '../meetups/hiding.js';
import { reportOn } from '../testing/accounts.js';
import { openChatRoom, samplePicture } from '../testing/chatRoom.js';
import { startTestServer } from '../testing/startTestServer.js';
import { setMessageHidden } from '../messageStore/withholding.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const picture = await samplePicture();
const pathOf = ({ meetupId, id }) => `/api/meetups/${meetupId}/messages/${id}`;
const inTransaction = (task) => server.services.inTransaction(task);
const stored = ({ id }) =>
  server.db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
const isPhotoKept = async ({ id }) =>
  (await server.db.selectFrom('messagePhotos').selectAll().where('messageId', '=', id).execute())
    .length > 0;
const download = ({ token }, message, headers) =>
  fetch(`${server.url}${pathOf(message)}/photo`, {
    headers: { authorization: `Bearer ${token}`, ...headers },
  });
const statusesOf = (people, message) =>
  Promise.all(people.map(async (one) => (await download(one, message)).status));
const decide = (moderator, report) =>
  moderator.post(`/api/moderation/reports/${report.id}/actions`, { type: 'dismiss' });

describe('replies', () => {
  test('a reply holds only an id, and each reader gets only the originals that they may read', async () => {
    const { host, guests, path, admit } = await openChatRoom(server, 1);
    const early = await host.say('early secret');
    const newcomer = await admit();
    const [hidden, taken, plain] = [
      await host.say('hidden secret'),
      await host.say('taken secret'),
      await host.say('plain'),
    ];
    await inTransaction((tx) => setMessageHidden(tx, hidden.id, true));
    await host.delete(pathOf(taken));
    const originals = [early, hidden, taken, plain];
    for (const { id } of originals) {
      const reply = await guests[0].reply(id, 'agreed');
      assert.equal(reply.replyToId, id);
      assert.deepEqual((await newcomer.history()).items.at(-1), reply);
    }
    const elsewhere = await (await openChatRoom(server, 0)).host.say('other secret');
    const ids = [...originals, elsewhere].map(({ id }) => id);
    const { items } = await newcomer.get(`${path}/quotes?ids=${ids}`);
    assert.deepEqual(
      items.map(({ id, text }) => [id, text]),
      [
        [hidden.id, ''],
        [taken.id, ''],
        [plain.id, 'plain'],
      ]
    );
    for (const id of [elsewhere.id, randomUUID()]) {
      assert.equal((await host.reply(id, 'what?')).error.code, 'message_not_found');
    }
  });
});

describe('reactions', () => {
  test('one a person, caught up by `since`, and neither unread nor news', async () => {
    const { host, guests, admit } = await openChatRoom(server, 1);
    const [guest] = guests;
    const message = await host.say('dinner?');
    const react = (who, emoji) => who.request('PUT', `${pathOf(message)}/reaction`, { emoji });
    const news = await host.get('/api/notifications');
    await Promise.all([react(guest, '👍'), react(host, '👌')]);
    const { body } = await react(guest, '😂');
    assert.deepEqual(body.reactions, { [guest.id]: '😂', [host.id]: '👌' });
    assert.deepEqual((await react(guest, '😂')).body, body);
    assert.deepEqual((await host.history(`since=${message.seq}`)).items, [body]);
    await host.socket.hears('message:changed', ({ changeSeq }) => changeSeq === body.changeSeq);
    assert.equal((await host.chat()).unreadCount, 0);
    assert.deepEqual(await host.get('/api/notifications'), news);
    assert.deepEqual((await react(host, null)).body.reactions, { [guest.id]: '😂' });

    assert.equal((await react(guest, '💩')).body.error.code, 'invalid_input');
    assert.equal((await react(await admit(), '👍')).body.error.code, 'message_not_found');
    await inTransaction((tx) => setMessageHidden(tx, message.id, true));
    assert.equal((await react(guest, '👍')).body.error.code, 'message_not_found');
  });
});

describe('taking back', () => {
  test('only its author can, while the room is open, and then it shows nowhere', async () => {
    const { host, guests, path } = await openChatRoom(server, 1);
    const [guest] = guests;
    await host.patch(path, { note: 'call 010-1234' });
    const note = (await host.chat()).lastMessage;
    const kept = await host.say('kept');
    const message = await host.say('call 010-5678', 'again');
    assert.equal(await guest.refusalOf('DELETE', pathOf(message)), 'not_own_message');
    const taken = await host.delete(pathOf(message));
    await host.delete(pathOf(note));
    assert.deepEqual([taken.takenBack, taken.seq], [true, message.seq]);
    assert.deepEqual(await guest.socket.hears('message:changed'), taken);
    assert.deepEqual(await host.delete(pathOf(message)), taken);
    for (const hidden of [true, false]) {
      await inTransaction((tx) => setMessageHidden(tx, note.id, hidden));
    }
    const views = await Promise.all([
      ...['/api/chats', '/api/notifications', path].map((one) => guest.get(one)),
      guest.history(),
      host.say('call 010-5678', 'again'),
    ]);
    assert.doesNotMatch(JSON.stringify(views), /call 010/);
    assert.equal((await guest.chat()).unreadCount, 1);

    await host.post(`${path}/cancel`);
    assert.equal(await host.refusalOf('DELETE', pathOf(kept)), 'chat_closed');
    assert.equal(
      await guest.refusalOf('PUT', `${pathOf(kept)}/reaction`, { emoji: '👍' }),
      'chat_closed'
    );
  });

  test('its content is erased after 7 days, or once an open report is decided', async () => {
    const { host, guests } = await openChatRoom(server, 1);
    const moderator = await server.person({ role: 'moderator' });
    const [plain, reported, photo] = [
      await host.say('oops'),
      await host.say('rude words'),
      await host.sendPhoto(picture),
    ];
    for (const one of [plain, reported, photo]) await host.delete(pathOf(one));
    const report = await reportOn(guests[0], 'message', reported);
    const kept = async () => {
      await server.runJobs();
      return [(await stored(plain)).text, (await stored(reported)).text, await isPhotoKept(photo)];
    };
    server.clock.advance(7 * DAY_MS - HOUR_MS);
    assert.deepEqual(await kept(), ['oops', 'rude words', true]);
    server.clock.advance(HOUR_MS);
    assert.deepEqual(await kept(), ['', 'rude words', false]);
    assert.match(JSON.stringify(await moderator.get('/api/moderation/reports')), /rude words/);
    await decide(moderator, report);
    assert.deepEqual(await kept(), ['', '', false]);
    assert.doesNotMatch(
      JSON.stringify(await server.db.selectFrom('reports').selectAll().execute()),
      /rude words/
    );
  });
});

describe('photos', () => {
  test('one is stored once, upright, scaled down and without its EXIF data', async () => {
    const { host, guests } = await openChatRoom(server, 1);
    const turned = await sharp(await samplePicture(4000, 2000))
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Copyright: 'where I stood' } })
      .toBuffer();
    const [message, twin] = await Promise.all([1, 2].map(() => host.sendPhoto(turned, 'once')));
    assert.deepEqual([twin, await host.sendPhoto(turned, 'once')], [message, message]);
    assert.deepEqual([message.kind, message.data], ['photo', { width: 979, height: 1959 }]);
    assert.deepEqual(await guests[0].socket.hears('message:new'), message);
    assert.equal((await guests[0].chat()).unreadCount, 1);
    const { width, exif } = await sharp(
      await (await download(guests[0], message)).arrayBuffer()
    ).metadata();
    assert.deepEqual([width, exif], [979, undefined]);

    assert.equal((await host.say('text', 'once')).error.code, 'client_id_reused');
    assert.equal((await host.sendPhoto(Buffer.from('no picture'))).error.code, 'not_an_image');
    assert.equal((await host.sendPhoto(Buffer.alloc(11 * 2 ** 20))).error.code, 'photo_too_large');
    assert.equal((await host.chat()).headSeq, message.seq);
  });

  test('it is served only to those who may read its message, and to moderators once reported', async () => {
    const { host, guests, path, admit } = await openChatRoom(server, 2);
    const [guest, leaver] = guests;
    const moderator = await server.person({ role: 'moderator' });
    const message = await host.sendPhoto(picture);
    const copy = { 'if-none-match': (await download(leaver, message)).headers.get('etag') };
    await leaver.post(`${path}/leave`);
    const people = [guest, await admit(), leaver, moderator];
    assert.deepEqual(await statusesOf(people, message), [200, 404, 403, 403]);
    assert.equal((await download(guest, message, copy)).status, 304);
    assert.equal((await download(leaver, message, copy)).status, 403);
    const other = await openChatRoom(server, 0);
    assert.deepEqual(
      await statusesOf([other.host], { ...message, meetupId: other.meetup.id }),
      [404]
    );

    await reportOn(guest, 'message', message);
    await inTransaction((tx) => setMessageHidden(tx, message.id, true));
    assert.deepEqual(await statusesOf(people, message), [404, 404, 403, 200]);
    await inTransaction((tx) => setMessageHidden(tx, message.id, false));
    assert.deepEqual(await statusesOf([guest], message), [200]);
    await host.delete(pathOf(message));
    assert.deepEqual(await statusesOf([host, guest, moderator], message), [404, 404, 200]);
  });

  test("a member's photos in one chat are limited, and a closed chat takes none", async () => {
    const { host, guests, meetup, path } = await openChatRoom(server, 1);
    const texts = await Promise.all(
      Array.from({ length: PHOTO_LIMITS.perMember - 1 }, () => host.say('.'))
    );
    const rows = texts.map(({ id }) => ({
      messageId: id,
      meetupId: meetup.id,
      authorId: host.id,
      jpeg: picture,
    }));
    await server.db.insertInto('messagePhotos').values(rows).execute();
    const racing = await Promise.all([host.sendPhoto(picture), host.sendPhoto(picture)]);
    assert.deepEqual(racing.map(({ kind, error }) => kind ?? error.code).sort(), [
      'photo',
      'too_many_photos',
    ]);
    await server.db.deleteFrom('messagePhotos').where('meetupId', '=', meetup.id).execute();
    await host.post(`${path}/cancel`);
    assert.equal((await guests[0].sendPhoto(picture)).error.code, 'chat_closed');
  });

  test("it is erased 7 days after the chat closes, unless reported, and at its author's purge", async () => {
    const { host, guests } = await openChatRoom(server, 1);
    const [guest] = guests;
    const moderator = await server.person({ role: 'moderator' });
    const photos = [
      await guest.sendPhoto(picture),
      await host.sendPhoto(picture),
      await host.sendPhoto(picture),
    ];
    const report = await reportOn(guest, 'message', photos[2]);
    await guest.delete('/api/me');
    const kept = () => server.runJobs().then(() => Promise.all(photos.map(isPhotoKept)));
    assert.deepEqual(await kept(), [true, true, true]);
    server.clock.advance(8 * DAY_MS);
    assert.deepEqual(await kept(), [false, true, true]);
    const { headSeq } = await host.chat();
    server.clock.advance(3 * HOUR_MS);
    assert.deepEqual(await kept(), [false, false, true]);
    const [erased] = (await host.history(`since=${headSeq}`)).items;
    assert.deepEqual([erased.id, erased.data.erased], [photos[1].id, true]);
    assert.deepEqual(await statusesOf([host], erased), [404]);
    await decide(moderator, report);
    assert.deepEqual(await kept(), [false, false, false]);
  });
});

test("a hidden meetup's notes and places show nowhere, also to a phone that had them", async () => {
  const { host, guests, meetup, path } = await openChatRoom(server, 1);
  const [guest] = guests;
  const place = (placeName) => ({ placeName, placeLat: 37.556, placeLng: 126.906 });
  await host.patch(path, place('secret place'));
  await guest.post(`${path}/proposals`, { clientId: 'p', ...place('secret proposal') });
  await host.patch(path, { note: 'secret old note' });
  await host.patch(path, { note: 'secret note' });
  const [history, chat] = [await guest.history(), await guest.chat()];
  const setHidden = (hidden) => inTransaction((tx) => setMeetupHidden(tx, meetup.id, hidden));

  await setHidden(true);
  const paths = ['/api/chats', '/api/notifications', `${path}/quotes?ids=${chat.lastMessage.id}`];
  const views = await Promise.all([guest.history(), ...paths.map((one) => guest.get(one))]);
  assert.doesNotMatch(JSON.stringify(views), /secret/);
  assert.equal((await guest.chat()).unreadCount, 0);
  assert.equal((await guest.history(`since=${history.headSeq}`)).items.length, 4);

  await setHidden(false);
  const contents = ({ items }) => items.map(({ text, data }) => [text, data]);
  assert.deepEqual(contents(await guest.history()), contents(history));
});
