import { createStore } from 'zustand/vanilla';
import { countsAsUnread, isWithheld } from '../../../../rules/chat.js';
import { traitsOf } from '../../../../rules/messageKinds.js';
import { createChatApi } from '../../../api/chat.js';
import { createChatEvents } from '../../../api/chatEvents.js';
import { createCache } from './cache.js';
import { createChats } from './chats.js';
import { createHistories } from './histories.js';
import { createOutbox } from './outbox.js';
import { createQuotes } from './quotes.js';
import { createRoomActions } from './roomActions.js';
import { findHeld } from './selectors.js';
import { EMPTY_STATE, roomMap } from './state.js';
import { createTimers } from './timers.js';
import { createTyping } from './typing.js';
import { createUnsent } from './unsent.js';

const TIMING = {
  failAfterMs: 30_000,
  ackTimeoutMs: 8000,
  retryMs: 1000,
  refetchEveryMs: 1000,
  checkEveryMs: 20_000,
  saveEveryMs: 1200,
};

/**
 * The phone's copy of its chats, and its outbox. It needs `userId`, `socket` (only to send
 * on), `http` (axios), `storage`, `photoFiles`, `now`, `newId`, and `onStalled`, which replaces a
 * socket that does not answer. `onWithheld` gets each message that turns out hidden or taken back.
 * `state.js` describes what `store` holds.
 */
export function createChatSync({
  isBlocked = () => false,
  onWithheld = () => {},
  warn = console.warn,
  ...options
}) {
  const { socket, userId } = options;
  const store = createStore(() => EMPTY_STATE);
  const timers = createTimers();
  const openRooms = new Set();
  const incomingListeners = new Set();
  const lifetime = new AbortController();
  const { signal } = lifetime;
  let isStarted = false;
  let reportFailure = () => {};
  const context = {
    ...options,
    api: createChatApi(options.http),
    events: createChatEvents(socket),
    timing: { ...TIMING, ...options.timing },
    store,
    timers,
    openRooms,
    isBlocked,
    warn,
    signal,
    onError(error) {
      // A request's error has a code, and is expected on a phone. Any other is a bug.
      if (!error.code) warn(error);
      reportFailure(error);
    },
  };
  const [known, shown, drafts, gone] = ['chats', 'histories', 'drafts', 'gone'].map((name) =>
    roomMap(store, name)
  );

  const cache = createCache(context);
  const unsent = createUnsent(context);
  const load = () => Promise.all([cache.load(), unsent.load()]);
  const flush = () => Promise.all([unsent.save(), cache.save()]);
  const typing = createTyping(context);
  const quotes = createQuotes(context);
  const outbox = createOutbox(context, {
    save: () => !signal.aborted && unsent.save(),
    onStored: hearMessage,
  });
  const chats = createChats(context, {
    onFetched(meetupId, isNewSeat) {
      if (isNewSeat) forgetMessages(meetupId);
      histories.follow(meetupId);
    },
    onGone(meetupId) {
      forgetMessages(meetupId);
      outbox.forget(meetupId);
      drafts.set(meetupId, undefined);
      roomMap(store, 'replies').set(meetupId, undefined);
      if (!signal.aborted) flush();
    },
  });
  const histories = createHistories(context, {
    onFetched(meetupId, { items, headSeq }) {
      items.forEach(outbox.settle);
      items.filter(isWithheld).forEach(onWithheld);
      if (headSeq > known.get(meetupId).headSeq) chats.refreshOne(meetupId);
    },
    onRefused: chats.refreshOne,
  });

  function forgetMessages(meetupId) {
    histories.forget(meetupId);
    quotes.forget(meetupId);
  }

  /** True for a change, such as a reaction, that is known to neither withhold nor restore. */
  function isShownAsBefore(message) {
    const history = shown.get(message.meetupId);
    if (message.changeSeq === message.seq || history?.syncedSeq !== message.changeSeq - 1)
      return false;
    const former = findHeld(history, message.id);
    return former?.changeSeq < message.changeSeq && isWithheld(former) === isWithheld(message);
  }

  function hearMessage(message) {
    const { meetupId, seq, changeSeq } = message;
    const chat = known.get(meetupId);
    const change = { isShownAsBefore: isShownAsBefore(message) };
    outbox.settle(message);
    if (isWithheld(message)) onWithheld(message);
    quotes.hearMessage(message);
    histories.hearMessage(message);
    chats.hearMessage(message, change);
    histories.follow(meetupId);
    if (seq !== changeSeq || !(seq > chat?.headSeq)) return;
    typing.stop(meetupId, message.senderId);
    if (chat.muted || !countsAsUnread(message, userId, isBlocked) || !traitsOf(message).notifies)
      return;
    incomingListeners.forEach((listener) => listener({ message, chat }));
  }

  async function enterRoom(meetupId, { isChecked } = {}) {
    if (socket.connected) {
      context.events.joinRoom(meetupId, ({ headSeq }) => {
        if (headSeq > known.get(meetupId)?.headSeq) chats.refreshOne(meetupId);
      });
    }
    if (!isChecked || !known.get(meetupId)) await chats.refreshOne(meetupId);
    if (!known.get(meetupId)) return histories.awaitChat(meetupId, 'error');
    await histories.follow(meetupId);
    await histories.paging.resumePaging(meetupId);
  }

  async function refresh() {
    await load();
    await chats.refreshAll();
    const entered = [...openRooms].filter((meetupId) => !gone.get(meetupId));
    await Promise.all([
      ...entered.map((meetupId) => enterRoom(meetupId, { isChecked: true })),
      ...Object.keys(known.all()).map(histories.follow),
      quotes.loadAll(),
    ]);
  }

  // An event that comes before the cache is read is covered by the first catch-up.
  const onceStarted = (handler) => (event) => isStarted && handler(event);

  return {
    store,
    ...createRoomActions(context, { hearMessage, refreshChat: chats.refreshOne }),
    loadMoreChats: chats.loadMore,
    ...histories.paging,
    loadQuote: quotes.want,
    sendPhoto: outbox.sendPhoto,
    retry: outbox.retry,
    discard: outbox.discard,
    notifyTyping: typing.tell,
    flush,
    setDraft: (meetupId, text) => drafts.set(meetupId, text || undefined),

    // For the event table and the catch-up, in stores/live.
    hearMessage: onceStarted(hearMessage),
    hearTouch: onceStarted(chats.hearTouch),
    hearLeft: onceStarted(chats.hearLeft),
    hearRead: chats.hearRead,
    hearPerson: chats.hearPerson,
    hearTyping: typing.hear,
    hearDisconnect: outbox.hearDisconnect,
    sendOutbox: onceStarted(outbox.sendAll),
    sendReads: chats.sendReads,
    refresh,
    fill: () => load().then(() => store.getState().listStatus === 'ready' || refresh()),
    onFailure: (listener) => (reportFailure = listener),

    /** Forgets every chat and message, on disk too. Drafts and the outbox stay. */
    async reset() {
      await load();
      await chats.reset((meetupId) => {
        forgetMessages(meetupId);
        histories.awaitChat(meetupId, 'loading');
      });
      await cache.save();
    },

    async start() {
      await load();
      if (signal.aborted) return;
      isStarted = true;
      Object.values(shown.all()).forEach(({ messages }) => messages.forEach(outbox.settle));
      outbox.resume();
      chats.checkPeriodically();
    },

    stop() {
      lifetime.abort();
      timers.stop();
      outbox.stop();
      return flush();
    },

    async openRoom(meetupId) {
      openRooms.add(meetupId);
      gone.set(meetupId, undefined);
      await load();
      if (known.get(meetupId)) histories.follow(meetupId);
      else histories.awaitChat(meetupId, 'loading');
      await enterRoom(meetupId);
    },

    closeRoom(meetupId) {
      openRooms.delete(meetupId);
      typing.reset();
      quotes.forget(meetupId);
      if (known.get(meetupId)) histories.trim(meetupId);
      else histories.forget(meetupId);
    },

    send(meetupId, text, options) {
      const refusal = outbox.send(meetupId, text, options);
      if (refusal) return refusal;
      typing.reset();
      drafts.set(meetupId, undefined);
      return null;
    },

    markRead(meetupId, seenSeq) {
      const { messages = [], syncedSeq } = shown.get(meetupId) ?? {};
      // What lies in a gap has not been seen.
      const seq = Math.min(seenSeq, messages.findLast((message) => message.seq <= syncedSeq)?.seq);
      if (seq > known.get(meetupId)?.readSeq) chats.markRead(meetupId, seq);
    },

    onIncoming(listener) {
      incomingListeners.add(listener);
      return () => incomingListeners.delete(listener);
    },
  };
}
