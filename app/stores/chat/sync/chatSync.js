import { createStore } from 'zustand/vanilla';
import { countsAsUnread, isKnownMessage, isWithheld } from '../../../../rules/chat.js';
import { createChatApi } from '../../../api/chat.js';
import { createCache } from './cache.js';
import { createCatchingUp } from './catchingUp.js';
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
  checkEveryMs: 20_000,
  saveEveryMs: 1200,
};

// A change of plan and a cancellation come with a notification of their own.
const isToldHere = (message) =>
  isKnownMessage(message) && (message.kind !== 'system' || message.data.event === 'note_changed');

/**
 * The phone's copy of its chats, and its outbox. It needs `userId`, `socket` (the caller connects
 * it), `http` (axios), `storage`, `photoFiles`, `now`, `newId`, and `onStalled`, which replaces a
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
  let stopped = false;
  const context = {
    ...options,
    api: createChatApi(options.http),
    timing: { ...TIMING, ...options.timing },
    store,
    timers,
    openRooms,
    isBlocked,
    warn,
    isStopped: () => stopped,
    onError(error) {
      // A request's error has a code, and is expected on a phone. Any other is a bug.
      if (!error.code) warn(error);
      if (!stopped) catchingUp.retryLater(error);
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
    save: () => !stopped && unsent.save(),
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
      if (!stopped) flush();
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
  const catchingUp = createCatchingUp(context, chats, histories, quotes);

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
    if (chat.muted || !countsAsUnread(message, userId, isBlocked) || !isToldHere(message)) return;
    incomingListeners.forEach((listener) => listener({ message, chat }));
  }

  const listeners = Object.entries({
    connect() {
      outbox.sendAll();
      catchingUp.refresh();
    },
    disconnect: outbox.hearDisconnect,
    resync: catchingUp.refresh,
    'message:new': hearMessage,
    'message:hidden': hearMessage,
    'message:changed': hearMessage,
    system: hearMessage,
    typing: typing.hear,
    'room:read': chats.hearRead,
    'room:person': chats.hearPerson,
    'room:left': chats.hearLeft,
    // It also comes for a meetup that the user is only looking at.
    'meetup:touched': ({ meetupId }) => known.get(meetupId) && chats.refreshOne(meetupId),
  });

  return {
    store,
    ...createRoomActions(context, { hearMessage, refreshChat: chats.refreshOne }),
    refresh: () => load().then(catchingUp.refresh),
    loadMoreChats: chats.loadMore,
    ...histories.paging,
    loadQuote: quotes.want,
    sendPhoto: outbox.sendPhoto,
    retry: outbox.retry,
    discard: outbox.discard,
    notifyTyping: typing.tell,
    flush,
    setDraft: (meetupId, text) => drafts.set(meetupId, text || undefined),

    async start() {
      await load();
      if (stopped) return;
      listeners.forEach(([event, listener]) => socket.on(event, listener));
      Object.values(shown.all()).forEach(({ messages }) => messages.forEach(outbox.settle));
      outbox.resume();
      catchingUp.checkPeriodically();
      catchingUp.refresh();
    },

    stop() {
      stopped = true;
      timers.stop();
      catchingUp.stop();
      outbox.stop();
      listeners.forEach(([event, listener]) => socket.off(event, listener));
      return flush();
    },

    async openRoom(meetupId) {
      openRooms.add(meetupId);
      gone.set(meetupId, undefined);
      await load();
      if (known.get(meetupId)) histories.follow(meetupId);
      else histories.awaitChat(meetupId, 'loading');
      await catchingUp.enterRoom(meetupId);
    },

    closeRoom(meetupId) {
      openRooms.delete(meetupId);
      quotes.forget(meetupId);
      if (known.get(meetupId)) histories.trim(meetupId);
      else histories.forget(meetupId);
    },

    send(meetupId, text, options) {
      const refusal = outbox.send(meetupId, text, options);
      if (refusal) return refusal;
      typing.sent(meetupId);
      drafts.set(meetupId, undefined);
      return null;
    },

    /** Reads up to `seenSeq`, or else all that the phone has. */
    markRead(meetupId, seenSeq = Infinity) {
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
