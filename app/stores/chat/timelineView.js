import { UNREAD_DIVIDER } from './chatTimeline.js';
import { narrowed, rangeAround, sliceOf, widened } from './timelineSlice.js';

// Where the reader is in a room, as plain data:
// - `visit` is how far they had read on arriving, which places the divider.
// - `goal` is where the list should go: 'unread', 'latest', a message's number, or null.
// - `turn` counts the jumps. Each draws the list anew, at the row `targetKey`.
// - `atEnd` says whether the list rests at the latest message. It is null until a jump has landed.
// - `latestTaps` counts the returns to the latest message that need only a scroll.
// - `awaitsOlder` is set while the reader waits at the top for a page.
// - `backlog` is the timeline's, as last seen.

export const arriving = ({ readSeq, headSeq }, now, turn = 0) => ({
  visit: { readSeq, headSeq, at: now },
  goal: 'unread',
  turn,
  targetKey: null,
  range: null,
  atEnd: true,
  backlog: null,
  latestTaps: 0,
});

export const goingToLatest = (view, { following }) =>
  following
    ? { ...view, goal: 'latest', latestTaps: view.latestTaps + 1 }
    : {
        ...view,
        goal: 'latest',
        turn: view.turn + 1,
        targetKey: null,
        range: null,
        atEnd: true,
        latestTaps: 0,
      };

export const holds = ({ fromSeq, toSeq, hasOlder }, seq) =>
  (!hasOlder || fromSeq <= seq) && seq <= toSeq;

export const reachesLatest = ({ hasNewer }, { range }) =>
  !hasNewer && (!range || range.to === Infinity);

export const isFollowing = (timeline, view) => reachesLatest(timeline, view) && view.atEnd === true;

function jumpedTo(view, timeline, index) {
  const { key } = timeline.rows.at(index);
  const range = rangeAround(timeline, index < 0 ? timeline.rows.length - 1 : index);
  return {
    ...view,
    turn: view.turn + 1,
    targetKey: key,
    range,
    awaitsOlder: false,
    atEnd: null,
    latestTaps: 0,
  };
}

const indexOfSeq = ({ rows }, seq) => rows.findIndex(({ order }) => order <= seq);

function towardUnread(view, timeline) {
  const { rows, backlog, hasNewer } = timeline;
  if (backlog === view.backlog) return view;
  const noted = { ...view, backlog };
  // What was missed can turn up in parts. It moves only a reader who would be carried past it.
  if (view.atEnd === false || (view.range && view.range.to !== Infinity)) return noted;
  const divider = rows.findIndex(({ key }) => key === UNREAD_DIVIDER);
  if (divider >= 0) return jumpedTo(noted, timeline, divider);
  return hasNewer ? jumpedTo(noted, timeline, indexOfSeq(timeline, view.visit.readSeq)) : noted;
}

/** The view after the `timeline` changed: the same object if it still fits, or null if it is lost. */
export function adjusted(view, timeline) {
  if (timeline.rows.length === 0) return view;
  if (typeof view.goal === 'number' && holds(timeline, view.goal)) {
    return jumpedTo({ ...view, goal: null }, timeline, indexOfSeq(timeline, view.goal));
  }
  const moved = view.goal === 'unread' ? towardUnread(view, timeline) : view;
  if (moved !== view || !view.range) return moved;

  const slice = sliceOf(timeline.rows, view.range);
  if (slice.length === 0 || (timeline.hasOlder && view.range.from < timeline.fromSeq)) return null;
  // At once: the top row loses its date and name to the new page, and a shorter list would move.
  const wider = view.awaitsOlder && widened(timeline, slice, 'older');
  if (wider) return { ...view, range: wider, awaitsOlder: false };
  const range = narrowed(timeline, slice, { keepsNewest: isFollowing(timeline, view) });
  return range ? { ...view, range } : view;
}
