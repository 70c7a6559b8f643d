import { firstRange, narrowed, rangeAround, sliceOf, widened } from './timelineSlice.js';

// Where the reader is in a room, as plain data:
// - `missed` is the span of numbers that came while they were not looking. It places the divider.
// - `goal` is where the list has yet to go: 'unread', 'latest', a message's number, or null.
// - `target` is a new object for each jump, with the `key` of its row, or null for the latest.
// - `turn` counts the jumps that are too far for a scroll, and draw the list anew.
// - `range` is the slice of rows that is drawn.
// - `atEnd` says whether the list rests at the latest message. It is null until a jump has landed.
// - `awaitsOlder` is set while the reader waits at the top for a page.

const atLatest = (turn) => ({ turn, target: { key: null }, range: null, atEnd: true });

/** Sends the reader to the first message that they have not read. */
export const goingToUnread = (view, { readSeq, headSeq }, syncedSeq = 0) => ({
  ...view,
  goal: 'unread',
  missed: { afterSeq: readSeq, toSeq: Math.max(headSeq, syncedSeq) },
});

export const arriving = (chat, turn = 0) => goingToUnread(atLatest(turn), chat);

export const goingToLatest = (view, { following }) =>
  following
    ? { ...view, goal: 'latest', target: { key: null } }
    : { ...view, goal: 'latest', ...atLatest(view.turn + 1) };

export const holds = ({ fromSeq, toSeq, hasOlder }, seq) =>
  (!hasOlder || fromSeq <= seq) && seq <= toSeq;

export const reachesLatest = ({ hasNewer }, { range }) =>
  !hasNewer && (!range || range.to === Infinity);

export const isFollowing = (timeline, view) => reachesLatest(timeline, view) && view.atEnd === true;

function jumpedTo(view, timeline, index) {
  const row = timeline.rows.at(index);
  const range = rangeAround(timeline, timeline.rows.indexOf(row));
  const jumped = { ...view, goal: null, target: { key: row.key }, awaitsOlder: false, atEnd: null };
  const isDrawn = view.range?.from <= range.from && range.to <= view.range.to;
  const isLong = isDrawn && narrowed(timeline, sliceOf(timeline.rows, view.range), {});
  return isDrawn && !isLong ? jumped : { ...jumped, range, turn: view.turn + 1 };
}

const indexOfSeq = ({ rows }, seq) => rows.findIndex(({ order }) => order <= seq);

function towardUnread(view, timeline) {
  const divider = timeline.rows.findIndex(({ type }) => type === 'unread');
  if (divider < 0 && !timeline.hasNewer) return view;
  // A reader who has scrolled meanwhile is not pulled away.
  if (view.atEnd === false) return { ...view, goal: null };
  const index = divider >= 0 ? divider : indexOfSeq(timeline, view.missed.afterSeq);
  return jumpedTo(view, timeline, index);
}

/** The view after the `timeline` changed: the same object if it still fits, or null if it is lost. */
export function adjusted(view, timeline) {
  if (timeline.rows.length === 0) return view;
  if (typeof view.goal === 'number' && holds(timeline, view.goal)) {
    return jumpedTo(view, timeline, indexOfSeq(timeline, view.goal));
  }
  const moved = view.goal === 'unread' ? towardUnread(view, timeline) : view;
  if (moved !== view) return moved;
  if (!view.range) return { ...view, range: firstRange(timeline) };

  const slice = sliceOf(timeline.rows, view.range);
  if (slice.length === 0 || (timeline.hasOlder && view.range.from < timeline.fromSeq)) return null;
  // At once: the top row loses its date and name to the new page, and a shorter list would move.
  const wider = view.awaitsOlder && widened(timeline, slice, 'older');
  if (wider) return { ...view, range: wider, awaitsOlder: false };
  const range = narrowed(timeline, slice, { keepsNewest: isFollowing(timeline, view) });
  return range ? { ...view, range } : view;
}
