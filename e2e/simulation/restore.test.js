import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eventually } from '../../server/testing/caller.js';
import { MANGWON } from '../../server/testing/people.js';
import { startTestServer } from '../../server/testing/startTestServer.js';
import { memoryStorage } from '../../app/testing/memoryStorage.js';
import { say } from '../browser/support/chatRoom.js';
import { startLivePhone } from './livePhone.js';

const server = await startTestServer();
after(() => server.close());

for (const isClosed of [true, false]) {
  test(`a restore fools no ${isClosed ? 'closed' : 'open'} phone, and loses nothing that it typed`, async (t) => {
    const [host, guest] = [await server.person(), await server.person()];
    const meetup = await host.host();
    const { id } = meetup;
    await guest.join(meetup);
    const disk = { storage: memoryStorage(), cache: memoryStorage() };
    const launch = () =>
      startLivePhone(server.url, guest.token, { ...disk, areas: [MANGWON.code] });
    let phone = launch();
    t.after(() => phone.stop());
    const chat = () => phone.chat.store.getState();
    const shown = () => ({
      texts: chat().histories[id]?.messages.flatMap(({ kind, text }) =>
        kind === 'text' ? text : []
      ),
      titles: [
        chat().chats[id]?.meetup.title,
        phone.copies.store.getState().records.get(id)?.meetup.title,
      ],
    });
    const untilShown = (expected) =>
      eventually(() => JSON.stringify(shown()) === JSON.stringify(expected)).catch(() =>
        assert.deepEqual(shown(), expected)
      );

    const backup = await server.backUp();
    await host.patch(`/api/meetups/${id}`, { title: 'Lost title' });
    await say(host, meetup, 'lost 1', 'lost 2', 'lost 3');
    await untilShown({
      texts: ['lost 1', 'lost 2', 'lost 3'],
      titles: ['Lost title', 'Lost title'],
    });
    phone.chat.markRead(id, Infinity);
    phone.socket.disconnect();
    phone.chat.send(id, 'unsent');
    phone.chat.setDraft(id, 'draft');
    if (isClosed) await phone.stop();

    // The meetup reaches the same version again, and the room a higher number.
    await server.restore(backup);
    await host.patch(`/api/meetups/${id}`, { title: 'New title' });
    await say(host, meetup, '1', '2', '3', '4');
    if (isClosed) phone = launch();
    else phone.socket.connect();

    await untilShown({ texts: ['1', '2', '3', '4', 'unsent'], titles: ['New title', 'New title'] });
    await eventually(phone.hasCaughtUp);
    assert.equal(chat().drafts[id], 'draft');
    assert.equal((await guest.get(`/api/chats/${id}`)).unreadCount, 4);
    await phone.stop();
    assert.doesNotMatch(JSON.stringify([...disk.storage.rows, ...disk.cache.rows]), /lost/i);
  });
}
