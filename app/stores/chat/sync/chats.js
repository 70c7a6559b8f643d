import { replaceEqualDeep } from '@tanstack/query-core';
import { throttle } from 'es-toolkit/function';
import { countsAsUnread, MAX_CHECKED_PAGES, MAX_UNREAD_COUNT } from '../../../../rules/chat.js';
import { readOnlyReason } from '../../../../rules/meetupStatus.js';
import { createEventLog } from '../../../utils/lateReplies.js';
import { asStale, needsRefetch, withMessage, withPerson, withRead } from './chatUpdates.js';
import { askForMarks, staleRoomIds } from './checking.js';
import { roomMap } from './state.js';
import { createTaskQueue } from './taskQueue.js';

// With more rooms than this out of date, the list is the cheaper request.
const MAX_FETCHED_SINGLY = 2;

/**
 * Keeps `state.chats`. It calls `onFetched(meetupId, isNewSeat)` for each chat that the server
 * sent, and `onGone(meetupId)` for each that the user is no longer in.
 */
export function createChats(context, { onFetched, onGone }) {
  const { store, api, socket, events, userId, isBlocked, now, timers, timing, signal } = context;
  const chats = roomMap(store, 'chats');
  const gone = roomMap(store, 'gone');
  const enqueue = createTaskQueue(context);
  const log = createEventLog();
  // The rooms that were read further than the server knows.
  const unsentReads = new Set();
  let pagesLoaded = 1;
  // Undefined until this run of the app has fetched the list.
  let nextPage;

  /** An answer can be older than events that overtook it, so those are applied again after it. */
  const fetching = (key, task) =>
    enqueue(key, async () => {
      const heardSince = log.follow();
      await task();
      heardSince().forEach((replay) => replay());
    });

  const replayable =
    (apply) =>
    (...event) => {
      log.record(() => apply(...event));
      apply(...event);
    };

  const isUnread = (message, { meetup }) =>
    countsAsUnread(message, userId, isBlocked, meetup.hostId);

  /** Until the server has counted anew, the count falls by the messages that the phone holds. */
  function withOwnRead(chat, seq) {
    const { messages = [], excerpt } = store.getState().histories[chat.meetupId] ?? {};
    const read = [...(excerpt?.messages ?? []), ...messages].filter(
      (one) => one.seq > chat.readSeq && one.seq <= seq && isUnread(one, chat)
    );
    const fallen =
      chat.unreadCount < MAX_UNREAD_COUNT ? Math.min(read.length, chat.unreadCount) : 0;
    return withRead({ ...chat, unreadCount: chat.unreadCount - fallen }, { userId, seq }, userId);
  }

  function markRead(meetupId, seq) {
    chats.set(meetupId, withOwnRead(chats.get(meetupId), seq));
    // If this is lost, the next fetch shows the server to be behind, and it is sent again.
    if (socket.connected) events.markRead(meetupId, seq);
  }

  function sendReads() {
    for (const id of unsentReads) if (chats.get(id)) markRead(id, chats.get(id).readSeq);
    unsentReads.clear();
  }

  function accept(fetched) {
    const { meetupId } = fetched;
    const known = chats.get(meetupId);
    const isSameSeat = known?.joinedSeq === fetched.joinedSeq;
    const seq = isSameSeat ? known.readSeq : 0;
    chats.set(meetupId, replaceEqualDeep(known, withOwnRead(fetched, seq)));
    gone.set(meetupId, undefined);
    if (seq > fetched.readSeq) unsentReads.add(meetupId);
    onFetched(meetupId, Boolean(known) && !isSameSeat);
  }

  function forget(meetupId) {
    gone.set(meetupId, true);
    chats.set(meetupId, undefined);
    onGone(meetupId);
  }

  const refreshOne = (meetupId) =>
    fetching(meetupId, async () => {
      try {
        accept(await api.fetchChat(meetupId));
      } catch (error) {
        // A link can name a meetup that is not even an id.
        if (!['not_member', 'invalid_input'].includes(error.code)) throw error;
        forget(meetupId);
      }
    });

  // Others decide how often a room changes, and must not use up this member's requests.
  const touched = new Set();
  const refreshTouched = throttle(
    () => {
      [...touched].filter(chats.get).forEach(refreshOne);
      touched.clear();
    },
    timing.refetchEveryMs,
    { signal }
  );

  function hearTouch({ meetupId }) {
    // It also comes for a meetup that the user is only looking at.
    if (!chats.get(meetupId)) return;
    touched.add(meetupId);
    refreshTouched();
  }

  async function fetchPage(cursor) {
    const { items, next } = await api.fetchChats(cursor);
    items.forEach(accept);
    return { items, next };
  }

  const absentFrom = (items) =>
    Object.values(chats.all()).filter(({ meetupId }) =>
      items.every((item) => item.meetupId !== meetupId)
    );

  function endListAt(next) {
    nextPage = next;
    store.setState({ listStatus: 'ready', hasMoreChats: next !== null });
  }

  async function fetchList() {
    const listed = [];
    let cursor;
    for (let page = 0; page < pagesLoaded && cursor !== null; page += 1) {
      const { items, next } = await fetchPage(cursor);
      listed.push(...items);
      cursor = next;
    }
    const isWhole = cursor === null && pagesLoaded === 1;
    for (const { meetupId, liveUntil } of absentFrom(listed)) {
      if (isWhole) forget(meetupId);
      else if (cursor === null || liveUntil >= listed.at(-1).liveUntil) refreshOne(meetupId);
    }
    endListAt(cursor);
  }

  async function refreshList() {
    const succeeded = await fetching('list', fetchList);
    if (!succeeded && store.getState().listStatus === 'loading') {
      store.setState({ listStatus: 'error' });
    }
    return succeeded;
  }

  /** Waits for the fetches under way, whose answers may be all that is needed. */
  async function check(scope) {
    await enqueue('idle', () => {});
    return nextPage === undefined ? null : askForMarks(context, scope);
  }

  /** Fetches only what differs from the server's marks, or the list if the socket gives none. */
  async function refreshAll() {
    const answer = pagesLoaded <= MAX_CHECKED_PAGES && (await check({ pages: pagesLoaded }));
    if (!answer) return refreshList();
    if (answer.error) return context.onError(answer.error);
    const { rooms, hasMore } = answer;
    const last = hasMore && chats.get(rooms.at(-1).meetupId);
    const stale = staleRoomIds(
      chats.all(),
      rooms,
      (chat) => !hasMore || chat.liveUntil > last?.liveUntil
    );
    const hasPagingMoved = hasMore
      ? !nextPage || stale.some((id) => !last || !chats.get(id))
      : nextPage;
    if (hasPagingMoved || stale.length > MAX_FETCHED_SINGLY) return refreshList();
    return Promise.all(stale.map(refreshOne));
  }

  /** The same for the rooms that can still be written in. Without an answer, the next one will do. */
  async function refreshCurrent() {
    const { rooms, hasMore } = (await check({ current: true })) ?? {};
    if (!rooms) return;
    const isExpected = ({ meetup }) => !hasMore && !readOnlyReason(meetup, now());
    await Promise.all(staleRoomIds(chats.all(), rooms, isExpected).map(refreshOne));
  }

  /** An event is lost with no sign of it when a node dies between a commit and its announcement. */
  function checkPeriodically() {
    // Phones that connected together must not all ask together. The rest of the period is for the repair.
    timers.set('check', timing.checkEveryMs * (0.75 + Math.random() * 0.15), () => {
      checkPeriodically();
      refreshCurrent().then(sendReads);
    });
  }

  return {
    refreshOne,
    refreshAll,
    checkPeriodically,
    markRead,
    sendReads,
    hearTouch,

    /** Forgets every chat, once the fetch under way has ended, and calls `onForgotten` for each. */
    reset: (onForgotten) =>
      enqueue('reset', () => {
        Object.keys(chats.all()).forEach(onForgotten);
        [pagesLoaded, nextPage] = [1, undefined];
        store.setState({ chats: {}, gone: {}, listStatus: 'loading', hasMoreChats: false });
        // An unsent message would otherwise wait unseen for a seat that is no more.
        Object.keys(store.getState().outbox).forEach(refreshOne);
      }),

    loadMore: () =>
      fetching('more', async () => {
        if (!nextPage) return;
        endListAt((await fetchPage(nextPage)).next);
        pagesLoaded += 1;
      }),

    hearMessage: replayable((message, change) => {
      const { meetupId, changeSeq } = message;
      const chat = chats.get(meetupId);
      if (changeSeq <= chat?.headSeq) return;
      const isUnsure = needsRefetch(chat, message, change);
      if (chat) {
        const updated = withMessage(chat, message, isUnread(message, chat));
        chats.set(meetupId, isUnsure ? asStale(updated) : updated);
      }
      if (changeSeq !== chat?.headSeq + 1) refreshOne(meetupId);
      else if (isUnsure) hearTouch(message);
    }),

    hearPerson: replayable(({ meetupId, person }) => {
      if (chats.get(meetupId)) chats.set(meetupId, withPerson(chats.get(meetupId), person));
    }),

    hearRead: replayable((read) => {
      const chat = chats.get(read.meetupId);
      if (!chat) return;
      const updated = withRead(chat, read, userId);
      chats.set(read.meetupId, updated);
      const isPartlyRead = read.userId === userId && updated.unreadCount > 0;
      if (isPartlyRead && read.seq === updated.readSeq) hearTouch(read);
    }),

    hearLeft: replayable(({ meetupId }) => {
      forget(meetupId);
      // Events can arrive out of order: the user may have come back since.
      refreshList();
    }),
  };
}
