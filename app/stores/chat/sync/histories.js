import { readOnlyReason } from '../../../../rules/meetupStatus.js';
import {
  emptyHistory,
  isBehind,
  keepingNewest,
  syncedTo,
  withLiveMessage,
  withMessages,
  withoutExcerpt,
  withPage,
} from './historyUpdates.js';
import { createPaging } from './paging.js';
import { roomMap } from './state.js';
import { createTaskQueue } from './taskQueue.js';

export const KEPT_WHILE_CLOSED = 200;
const LARGE_PAGE = 200;
// Further behind than this, the newest page is fetched instead of all that was missed.
const MAX_CATCH_UP = 500;

/**
 * Keeps `state.histories` for open rooms, cached ones, and all that can still be written in, so
 * that those open at once and offline. It calls `onFetched(meetupId, page)` for each page, and
 * `onRefused(meetupId)` when the server denies the seat.
 */
export function createHistories(context, { onFetched, onRefused }) {
  const { store, api, now, openRooms } = context;
  const chats = roomMap(store, 'chats');
  const histories = roomMap(store, 'histories');
  // Each room has a queue. Forgetting the room aborts it, so answers still under way do nothing.
  const queues = new Map();

  function update(meetupId, change) {
    const before = histories.get(meetupId);
    if (!before) return;
    const after = change(before);
    const isOpen = openRooms.has(meetupId);
    histories.set(meetupId, isOpen ? after : keepingNewest(after, KEPT_WHILE_CLOSED));
  }

  const markFailed = (meetupId) =>
    update(meetupId, (one) => (one.status === 'loading' ? { ...one, status: 'error' } : one));

  function enqueue(meetupId, key, task) {
    if (!histories.get(meetupId)) return false;
    if (!queues.has(meetupId))
      queues.set(meetupId, { queue: createTaskQueue(context), seat: new AbortController() });
    const { queue, seat } = queues.get(meetupId);
    const change = (apply) => seat.signal.aborted || update(meetupId, apply);
    async function fetchPage(params, apply) {
      const data = await api.fetchMessages(meetupId, params);
      if (seat.signal.aborted) return { items: [], next: null };
      onFetched(meetupId, data);
      if (apply) change((history) => apply(history, data));
      return data;
    }
    return queue(key, async () => {
      try {
        if (!seat.signal.aborted) await task(histories.get(meetupId), fetchPage, change);
      } catch (error) {
        if (error.code === 'not_member') onRefused(meetupId);
        markFailed(meetupId);
        throw error;
      }
    });
  }

  async function fetchSince(since, fetchPage) {
    let cursor;
    let headSeq;
    do {
      const fetched = await fetchPage({ since, cursor, limit: LARGE_PAGE }, (history, page) => {
        headSeq ??= page.headSeq;
        const merged = withMessages(history, page.items);
        return page.next === null ? syncedTo(merged, headSeq) : merged;
      });
      cursor = fetched.next;
    } while (cursor !== null);
  }

  const startAfresh = (history, page) =>
    withPage({ ...withoutExcerpt(history), syncedSeq: null, ahead: [] }, page);

  const catchUp = (meetupId) =>
    enqueue(meetupId, 'catch up', async (history, fetchPage) => {
      const { headSeq } = chats.get(meetupId);
      if (!isBehind(history, headSeq)) return;
      if (history.syncedSeq === null) {
        await fetchPage({ latest: true }, withPage);
      } else if (headSeq - history.syncedSeq > MAX_CATCH_UP) {
        await fetchPage({ latest: true }, startAfresh);
        follow(meetupId);
      } else {
        await fetchSince(history.syncedSeq, fetchPage);
      }
    });

  function forget(meetupId) {
    queues.get(meetupId)?.seat.abort();
    queues.delete(meetupId);
    histories.set(meetupId, undefined);
  }

  /** Brings a room's history level with its chat, if the room is one to keep. */
  async function follow(meetupId) {
    const chat = chats.get(meetupId);
    if (!chat) return;
    if (histories.get(meetupId)?.joinedSeq !== chat.joinedSeq) {
      forget(meetupId);
      if (!openRooms.has(meetupId) && readOnlyReason(chat.meetup, now())) return;
      histories.set(meetupId, emptyHistory(chat.joinedSeq));
    }
    if (isBehind(histories.get(meetupId), chat.headSeq)) await catchUp(meetupId);
  }

  return {
    follow,
    forget,
    paging: createPaging({ histories, update, enqueue, follow }),
    trim: (meetupId) => update(meetupId, (history) => history),
    hearMessage: (message) => update(message.meetupId, (one) => withLiveMessage(one, message)),

    /** Shows an open room as loading, or as failed, before its chat is known. */
    awaitChat(meetupId, status) {
      if (!openRooms.has(meetupId) || store.getState().gone[meetupId]) return;
      histories.set(meetupId, { ...emptyHistory(Infinity), status });
    },
  };
}
