import { MAX_QUOTES_AT_ONCE } from '../../../../rules/chat.js';
import { newer } from '../../../utils/lateReplies.js';
import { roomMap } from './state.js';
import { createTaskQueue } from './taskQueue.js';

/**
 * Keeps `state.quotes`: for an open room, the quoted messages that lie outside its history. In
 * `byId`, null is one that the user may not read. All are as they stood at `syncedSeq` or later.
 */
export function createQuotes(context) {
  const { store, api } = context;
  const chats = roomMap(store, 'chats');
  const quotes = roomMap(store, 'quotes');
  const enqueue = createTaskQueue(context);
  const wanted = new Map();

  const isBehind = (meetupId) => quotes.get(meetupId)?.syncedSeq < chats.get(meetupId)?.headSeq;

  async function fetchWanted(meetupId) {
    const asked = wanted.get(meetupId);
    const isAll = isBehind(meetupId);
    const ids = [...(asked ?? [])].filter(
      (id) => isAll || quotes.get(meetupId)?.byId[id] === undefined
    );
    if (ids.length === 0) return;
    const pages = [];
    for (let from = 0; from < ids.length; from += MAX_QUOTES_AT_ONCE) {
      pages.push(await api.fetchQuotes(meetupId, ids.slice(from, from + MAX_QUOTES_AT_ONCE)));
    }
    if (wanted.get(meetupId) !== asked) return;
    const found = new Map(pages.flatMap(({ items }) => items).map((one) => [one.id, one]));
    const held = quotes.get(meetupId);
    const byId = { ...held?.byId };
    for (const id of ids)
      byId[id] = found.has(id) ? newer(byId[id], found.get(id), 'changeSeq') : null;
    const syncedSeq = Math.min(pages[0].headSeq, held && !isAll ? held.syncedSeq : Infinity);
    quotes.set(meetupId, { byId, syncedSeq });
    if (isBehind(meetupId)) load(meetupId);
  }

  const load = (meetupId) => enqueue(meetupId, () => fetchWanted(meetupId));

  store.subscribe((state, before) => {
    for (const meetupId of wanted.keys()) {
      const hasMoved = state.chats[meetupId]?.headSeq !== before.chats[meetupId]?.headSeq;
      if (hasMoved && isBehind(meetupId)) load(meetupId);
    }
  });

  return {
    /** Those that are asked for together share a request. */
    want(meetupId, messageId) {
      wanted.set(meetupId, (wanted.get(meetupId) ?? new Set()).add(messageId));
      return load(meetupId);
    },

    loadAll: () => Promise.all([...wanted.keys()].map(load)),

    /** Call it before the chat hears the message, or the quotes look left behind. */
    hearMessage(message) {
      const { meetupId, id, changeSeq } = message;
      const held = quotes.get(meetupId);
      if (!held) return;
      const byId = held.byId[id]
        ? { ...held.byId, [id]: newer(held.byId[id], message, 'changeSeq') }
        : held.byId;
      const syncedSeq = changeSeq === held.syncedSeq + 1 ? changeSeq : held.syncedSeq;
      quotes.set(meetupId, { byId, syncedSeq });
    },

    forget(meetupId) {
      wanted.delete(meetupId);
      quotes.set(meetupId, undefined);
    },
  };
}
