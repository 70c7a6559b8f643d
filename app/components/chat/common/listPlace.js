// The geometry of an inverted list: a row's `y` and the scroll `offset` count up from the lower end.

/** Within this distance of its lower end, the list follows new messages. */
export const AT_END_PX = 80;
// How much of what came before shows above a row that the list goes to.
const ABOVE_TARGET_PX = 48;
const NEAR_END_PX = 600;
// A row is visible once its words are: most of a short one, or a tall one's name and first line.
const MOST_OF_ROW = 0.7;
const FIRST_LINE_PX = 56;

/** The offset that shows a row's `box` near the top. With no box, it is the lower end. */
export const offsetAt = (box, { content, frame }) =>
  box ? Math.max(0, Math.min(box.y + box.height + ABOVE_TARGET_PX, content) - frame) : 0;

/** What a list shows, from its `offset`, the heights of its `content` and `frame`, and its rows' boxes. */
export function placeOf({ offset, content, frame }, rows, boxes) {
  const visibleRows = rows.filter((row, index) => {
    const { y, height } = boxes[index];
    const shown = Math.min(y + height, offset + frame) - Math.max(y, offset);
    return shown >= Math.min(height * MOST_OF_ROW, FIRST_LINE_PX);
  });
  return {
    visibleRows,
    atEnd: offset < 1 || (offset <= AT_END_PX && visibleRows[0] === rows[0]),
    nearEnds: [
      offset < NEAR_END_PX && 'newer',
      content - frame - offset < NEAR_END_PX && 'older',
    ].filter(Boolean),
  };
}
