import { roomMap } from './state.js';

/**
 * Decides when to ask the server. Besides the calls to `refresh`, a slow check runs, since an
 * event can be lost with no sign of it when a node dies between a commit and its announcement.
 */
export function createCatchingUp(
  { store, socket, timers, timing, openRooms, readBeforeVisit },
  chats,
  histories
) {
  const known = roomMap(store, 'chats');
  const gone = roomMap(store, 'gone');
  let failures = 0;

  async function enterRoom(meetupId) {
    if (socket.connected) {
      socket.emit('join_room', { meetupId }, ({ headSeq }) => {
        if (headSeq > known.get(meetupId)?.headSeq) chats.refreshOne(meetupId);
      });
    }
    await chats.refreshOne(meetupId);
    const chat = known.get(meetupId);
    if (chat) await histories.loadBackTo(meetupId, readBeforeVisit.get(meetupId) ?? chat.readSeq);
    else histories.awaitChat(meetupId, 'error');
  }

  async function refresh() {
    await chats.refreshList();
    const entered = [...openRooms].filter((meetupId) => !gone.get(meetupId));
    await Promise.all([
      ...entered.map(enterRoom),
      ...Object.keys(known.all()).map(histories.follow),
    ]);
    if (!timers.has('retry')) failures = 0;
  }

  // Phones that connected together must not all ask together.
  const jittered = (ms) => ms * (0.75 + Math.random() / 2);

  function checkPeriodically() {
    timers.set('check', jittered(timing.checkEveryMs), () =>
      chats.refreshCurrent().then(checkPeriodically)
    );
  }

  return {
    enterRoom,
    refresh,
    checkPeriodically,
    retryLater() {
      if (timers.has('retry')) return;
      const waitMs = Math.min(timing.retryMs * 2 ** failures, timing.checkEveryMs);
      failures += 1;
      timers.set('retry', jittered(waitMs), refresh);
    },
  };
}
