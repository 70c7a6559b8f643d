import { newer } from '../../../utils/lateReplies.js';

// A history holds every message from `fromSeq` on, as it stood at `syncedSeq` or later. `ahead`
// has the numbers that were heard beyond a gap. Until the first page comes, `syncedSeq` is null.
//
// An open room may also hold an `excerpt`: every message from its own `fromSeq` to its `toSeq`,
// further back and just as current. It is what the reader sees, until it grows to meet the rest.
// `paging` says which of the requests `older`, `newer` and `around` is 'loading' or has 'failed'.

export const emptyHistory = (joinedSeq) => ({
  messages: [],
  status: 'loading',
  hasOlder: false,
  joinedSeq,
  fromSeq: joinedSeq,
  syncedSeq: null,
  ahead: [],
});

/** Keeps the newer copy of each message, and the same objects for those that did not change. */
function merge(messages, incoming) {
  if (incoming.length === 1 && incoming[0].seq > (messages.at(-1)?.seq ?? 0)) {
    return [...messages, incoming[0]];
  }
  const bySeq = new Map(messages.map((message) => [message.seq, message]));
  const isNews = (held, copy) => newer(held, copy, 'changeSeq') !== held;
  const news = incoming.filter((message) => isNews(bySeq.get(message.seq), message));
  if (news.length === 0) return messages;
  news.forEach((message) => bySeq.set(message.seq, message));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

function mergedInto(stretch, incoming) {
  const { messages, fromSeq, toSeq = Infinity } = stretch;
  const inside = incoming.filter(({ seq }) => seq >= fromSeq && seq <= toSeq);
  return { ...stretch, messages: merge(messages, inside) };
}

export function withMessages(history, incoming) {
  const merged = mergedInto(history, incoming);
  return history.excerpt ? { ...merged, excerpt: mergedInto(history.excerpt, incoming) } : merged;
}

export function syncedTo(history, headSeq) {
  let syncedSeq = Math.max(headSeq, history.syncedSeq ?? 0);
  while (history.ahead.includes(syncedSeq + 1)) syncedSeq += 1;
  const ahead = history.ahead.filter((seq) => seq > syncedSeq);
  return { ...history, status: 'ready', syncedSeq, ahead };
}

export function withLiveMessage(history, message) {
  if (message.changeSeq <= history.syncedSeq) return history;
  const heard = withMessages({ ...history, ahead: [...history.ahead, message.changeSeq] }, [
    message,
  ]);
  return history.syncedSeq === null ? heard : syncedTo(heard, 0);
}

function startingAt(history, fromSeq) {
  const messages = history.messages.filter(({ seq }) => seq >= fromSeq);
  return { ...history, messages, fromSeq, hasOlder: fromSeq > history.joinedSeq };
}

/** Changes to messages that were not held were dropped, so it is only as current as the page. */
function filledWith(history, { items, headSeq }) {
  const isFirst = history.syncedSeq === null;
  const syncedSeq = isFirst ? headSeq : Math.min(history.syncedSeq, headSeq);
  const ahead = isFirst ? history.ahead : [];
  return syncedTo(withMessages({ ...history, syncedSeq, ahead }, items), syncedSeq);
}

/** Where a page that was read backward begins. */
export const startOf = ({ items, next }, { joinedSeq }) =>
  next === null ? joinedSeq : items[0].seq;

/** Where a page that was read forward ends. */
export const endOf = ({ items, next }) => (next === null ? Infinity : items.at(-1).seq);

/** Moves the start of the history to that of a page read backward. */
export const withPage = (history, page) =>
  filledWith(startingAt(history, startOf(page, history)), page);

export const withoutExcerpt = ({ excerpt, paging, ...history }) => history;

/** Sets the `excerpt`, which the `page` completes. One that meets the rest becomes part of it. */
export function withExcerpt(history, excerpt, page) {
  if (excerpt.toSeq + 1 < history.fromSeq) return filledWith({ ...history, excerpt }, page);
  const messages = [...excerpt.messages, ...history.messages];
  const fromSeq = Math.min(excerpt.fromSeq, history.fromSeq);
  return filledWith(startingAt({ ...history, messages, excerpt: undefined }, fromSeq), page);
}

export function keepingNewest(history, count) {
  const rest = history.excerpt || history.paging ? withoutExcerpt(history) : history;
  const fits = rest.messages.length <= count || rest.syncedSeq === null;
  return fits ? rest : startingAt(rest, rest.messages.at(-count).seq);
}

/** The stretch that the reader sees: the excerpt if there is one, or else the newest messages. */
export function windowOf({ excerpt, messages, fromSeq, joinedSeq }) {
  const stretch = excerpt ?? { messages, fromSeq, toSeq: Infinity };
  return { ...stretch, hasOlder: stretch.fromSeq > joinedSeq, hasNewer: Boolean(excerpt) };
}

export const isBehind = (history, headSeq) =>
  history.syncedSeq === null || history.syncedSeq < headSeq || history.ahead.length > 0;
