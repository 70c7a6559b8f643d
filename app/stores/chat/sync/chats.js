import { replaceEqualDeep } from '@tanstack/query-core';
import { countsAsUnread, MAX_CHECKED_PAGES } from '../../../../rules/chat.js';
import { readOnlyReason } from '../../../../rules/meetupStatus.js';
import { doubted, needsRefetch, withMessage, withPerson, withRead } from './chatUpdates.js';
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
  const { store, api, socket, userId, isBlocked, now } = context;
  const chats = roomMap(store, 'chats');
  const gone = roomMap(store, 'gone');
  const enqueue = createTaskQueue(context);
  let pagesLoaded = 1;
  // Undefined until this run of the app has fetched the list.
  let nextPage;
  let heardDuringFetch = null;

  /** An answer can be older than events that overtook it, so those are applied again after it. */
  const fetching = (key, task) =>
    enqueue(key, async () => {
      heardDuringFetch = [];
      try {
        await task(chats.all());
        heardDuringFetch.forEach((apply) => apply());
      } finally {
        heardDuringFetch = null;
      }
    });

  const replayable =
    (apply) =>
    (...event) => {
      heardDuringFetch?.push(() => apply(...event));
      apply(...event);
    };

  function markRead(meetupId, seq) {
    chats.set(meetupId, withRead(chats.get(meetupId), { userId, seq }, userId));
    // If this is lost, the next fetch shows the server to be behind, and it is sent again.
    if (socket.connected) socket.emit('room:read', { meetupId, seq });
  }

  function accept(fetched, chatsBefore) {
    const { meetupId } = fetched;
    const known = chats.get(meetupId);
    // A head that went back means that the server was restored from a backup.
    const isSameSeat =
      known?.joinedSeq === fetched.joinedSeq && !(chatsBefore[meetupId]?.headSeq > fetched.headSeq);
    const seq = isSameSeat ? known.readSeq : 0;
    chats.set(meetupId, replaceEqualDeep(known, withRead(fetched, { userId, seq }, userId)));
    gone.set(meetupId, undefined);
    if (seq > fetched.readSeq) markRead(meetupId, seq);
    onFetched(meetupId, Boolean(known) && !isSameSeat);
  }

  function forget(meetupId) {
    gone.set(meetupId, true);
    chats.set(meetupId, undefined);
    onGone(meetupId);
  }

  const refreshOne = (meetupId) =>
    fetching(meetupId, async (before) => {
      try {
        accept(await api.fetchChat(meetupId), before);
      } catch (error) {
        // A link can name a meetup that is not even an id.
        if (!['not_member', 'invalid_input'].includes(error.code)) throw error;
        forget(meetupId);
      }
    });

  async function fetchPage(cursor, before) {
    const { items, next } = await api.fetchChats(cursor);
    items.forEach((chat) => accept(chat, before));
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

  async function fetchList(before) {
    const listed = [];
    let cursor;
    for (let page = 0; page < pagesLoaded && cursor !== null; page += 1) {
      const { items, next } = await fetchPage(cursor, before);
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
    staleRoomIds(chats.all(), rooms, isExpected).forEach(refreshOne);
  }

  return {
    refreshOne,
    refreshAll,
    refreshCurrent,
    markRead,

    loadMore: () =>
      fetching('more', async (before) => {
        if (!nextPage) return;
        endListAt((await fetchPage(nextPage, before)).next);
        pagesLoaded += 1;
      }),

    hearMessage: replayable((message, change) => {
      const { meetupId, changeSeq } = message;
      const chat = chats.get(meetupId);
      if (changeSeq <= chat?.headSeq) return;
      const isUnsure = needsRefetch(chat, message, change);
      if (chat) {
        const isUnread = countsAsUnread(message, userId, isBlocked, chat.meetup.hostId);
        const updated = withMessage(chat, message, isUnread);
        chats.set(meetupId, isUnsure ? doubted(updated) : updated);
      }
      if (isUnsure) refreshOne(meetupId);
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
      if (isPartlyRead && read.seq === updated.readSeq) refreshOne(read.meetupId);
    }),

    hearLeft: replayable(({ meetupId }) => {
      forget(meetupId);
      // Events can arrive out of order: the user may have come back since.
      refreshList();
    }),
  };
}
