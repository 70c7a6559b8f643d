// The list draws a slice of a room's rows, all of it at once. So it can open at any row, and knows
// every height without guessing. A slice is kept as a `range` of the rows' `order`, so that it stays
// put as rows come and go.

const FIRST_ROWS = 16;
const ROWS_AROUND = { newer: 20, older: 6 };
const STEP = 25;
const MOST_ROWS = 150;

export const sliceOf = (rows, range) =>
  range ? rows.filter(({ order }) => order >= range.from && order <= range.to) : [];

/** By index, newest first. A range that reaches the latest message takes in those that follow. */
const rangeOf = ({ rows, hasNewer }, newest, oldest) => ({
  from: rows[Math.min(oldest, rows.length - 1)].order,
  to: newest <= 0 && !hasNewer ? Infinity : rows[Math.max(newest, 0)].order,
});

export const firstRange = (timeline) => rangeOf(timeline, 0, FIRST_ROWS - 1);

export const rangeAround = (timeline, index) =>
  rangeOf(timeline, index - ROWS_AROUND.newer, Math.max(index + ROWS_AROUND.older, FIRST_ROWS - 1));

function endsOf({ rows }, slice) {
  const newest = rows.indexOf(slice[0]);
  return { newest, oldest: newest + slice.length - 1 };
}

/** The range with more rows on its `older` or `newer` side, or null when none are loaded. */
export function widened(timeline, slice, side) {
  const { newest, oldest } = endsOf(timeline, slice);
  if (side === 'older') {
    if (oldest === timeline.rows.length - 1) return null;
    return rangeOf(timeline, Math.max(newest, oldest + STEP - MOST_ROWS), oldest + STEP);
  }
  if (newest === 0) return null;
  return rangeOf(timeline, newest - STEP, Math.min(oldest, newest - STEP + MOST_ROWS));
}

/** The range to cut a slice to once messages have made it too long, or null. */
export function narrowed(timeline, slice, { keepsNewest }) {
  if (slice.length <= MOST_ROWS + STEP) return null;
  const { newest, oldest } = endsOf(timeline, slice);
  return keepsNewest
    ? rangeOf(timeline, newest, newest + MOST_ROWS)
    : rangeOf(timeline, oldest - MOST_ROWS, oldest);
}
