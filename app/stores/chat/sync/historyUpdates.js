// A history holds every message from `fromSeq` on, as it stood at `syncedSeq` or later. `ahead`
// has the numbers that were heard beyond a gap. Until the first page comes, `syncedSeq` is null.

export const emptyHistory = (joinedSeq) => ({
  messages: [],
  status: 'loading',
  hasOlder: false,
  loadingOlder: false,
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
  const news = incoming.filter(({ seq, changeSeq }) => !(bySeq.get(seq)?.changeSeq >= changeSeq));
  if (news.length === 0) return messages;
  news.forEach((message) => bySeq.set(message.seq, message));
  return [...bySeq.values()].sort((a, b) => a.seq - b.seq);
}

export const withMessages = (history, incoming) => ({
  ...history,
  messages: merge(
    history.messages,
    incoming.filter(({ seq }) => seq >= history.fromSeq)
  ),
});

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

/**
 * Moves the start of the history to that of a page read backward. Changes that were heard for
 * messages outside the history were dropped, so it is only as current as that page.
 */
export function withPage(history, { items, next, headSeq }) {
  const moved = startingAt(history, next === null ? history.joinedSeq : items[0].seq);
  const isFirst = history.syncedSeq === null;
  const syncedSeq = isFirst ? headSeq : Math.min(history.syncedSeq, headSeq);
  const ahead = isFirst ? history.ahead : [];
  return syncedTo(withMessages({ ...moved, syncedSeq, ahead }, items), syncedSeq);
}

export const keepingNewest = (history, count) =>
  history.messages.length <= count || history.syncedSeq === null
    ? history
    : startingAt(history, history.messages.at(-count).seq);

export const isBehind = (history, headSeq) =>
  history.syncedSeq === null || history.syncedSeq < headSeq || history.ahead.length > 0;
