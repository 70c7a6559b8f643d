import { replaceEqualDeep } from '@tanstack/query-core';
import { countsAsUnread } from '../../../../rules/chat.js';
import { readOnlyReason } from '../../../../rules/meetupStatus.js';
import { withMessage, withRead } from './chatUpdates.js';
import { roomMap } from './state.js';
import { createTaskQueue } from './taskQueue.js';

/**
 * Keeps `state.chats`. It calls `onFetched(meetupId, isNewSeat)` for each chat that the server
 * sent, and `onGone(meetupId)` for each that the user is no longer in.
 */
export function createChats(context, { onFetched, onGone }) {
  const { store, http, socket, userId, isBlocked, now } = context;
  const chats = roomMap(store, 'chats');
  const gone = roomMap(store, 'gone');
  const enqueue = createTaskQueue(context);
  let pagesLoaded = 1;
  let nextPage = null;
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

  const replayable = (apply) => (event) => {
    heardDuringFetch?.push(() => apply(event));
    apply(event);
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
        accept((await http.get(`/chats/${meetupId}`)).data, before);
      } catch (error) {
        // A link can name a meetup that is not even an id.
        if (!['not_member', 'invalid_input'].includes(error.code)) throw error;
        forget(meetupId);
      }
    });

  async function fetchPage(params, before) {
    const { items, next } = (await http.get('/chats', { params })).data;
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
      const { items, next } = await fetchPage({ cursor }, before);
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

  return {
    refreshOne,
    refreshList,
    markRead,

    refreshCurrent: () =>
      fetching('current', async (before) => {
        const { items } = await fetchPage({ current: true }, before);
        for (const { meetupId, meetup } of absentFrom(items)) {
          if (!readOnlyReason(meetup, now())) refreshOne(meetupId);
        }
      }),

    loadMore: () =>
      fetching('more', async (before) => {
        if (nextPage === null) return;
        endListAt((await fetchPage({ cursor: nextPage }, before)).next);
        pagesLoaded += 1;
      }),

    hearMessage: replayable((message) => {
      const { meetupId, seq, changeSeq } = message;
      const chat = chats.get(meetupId);
      if (changeSeq <= chat?.headSeq) return;
      const isUnread = countsAsUnread(message, userId, isBlocked, chat?.meetup.hostId);
      if (chat) chats.set(meetupId, withMessage(chat, message, isUnread));
      // Only the server knows what a gap or a hide did to the count.
      if (changeSeq !== chat?.headSeq + 1 || changeSeq !== seq) refreshOne(meetupId);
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
