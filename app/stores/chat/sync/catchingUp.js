import { createRetry } from '../../../api/retry.js';
import { roomMap } from './state.js';

/**
 * Decides when to ask the server. Besides the calls to `refresh`, a slow check runs, since an
 * event can be lost with no sign of it when a node dies between a commit and its announcement.
 */
export function createCatchingUp(
  { store, socket, timers, timing, openRooms },
  chats,
  histories,
  quotes
) {
  const known = roomMap(store, 'chats');
  const gone = roomMap(store, 'gone');
  const retry = createRetry(refresh, { firstMs: timing.retryMs, longestMs: timing.checkEveryMs });
  let errorCount = 0;

  async function enterRoom(meetupId, { isChecked } = {}) {
    if (socket.connected) {
      socket.emit('join_room', { meetupId }, ({ headSeq }) => {
        if (headSeq > known.get(meetupId)?.headSeq) chats.refreshOne(meetupId);
      });
    }
    if (!isChecked || !known.get(meetupId)) await chats.refreshOne(meetupId);
    if (!known.get(meetupId)) return histories.awaitChat(meetupId, 'error');
    await histories.follow(meetupId);
    await histories.paging.resumePaging(meetupId);
  }

  async function refresh() {
    const errorsBefore = errorCount;
    await chats.refreshAll();
    const entered = [...openRooms].filter((meetupId) => !gone.get(meetupId));
    await Promise.all([
      ...entered.map((meetupId) => enterRoom(meetupId, { isChecked: true })),
      ...Object.keys(known.all()).map(histories.follow),
      quotes.loadAll(),
    ]);
    if (errorCount === errorsBefore) retry.reset();
  }

  function checkPeriodically() {
    // Phones that connected together must not all ask together. The rest of the period is for the repair.
    const waitMs = timing.checkEveryMs * (0.75 + Math.random() * 0.15);
    timers.set('check', waitMs, () => {
      checkPeriodically();
      chats.refreshCurrent();
    });
  }

  return {
    enterRoom,
    refresh,
    checkPeriodically,
    stop: retry.reset,
    retryLater(error) {
      errorCount += 1;
      retry.later(error);
    },
  };
}
