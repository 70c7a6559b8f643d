/** Within this distance of its lower end, the list follows new messages. */
export const AT_END_PX = 80;
/** How much of what came before shows above a row that the list opens at. */
export const ABOVE_TARGET_PX = 48;
const NEAR_END_PX = 600;

/** Where an inverted list is, from its scroll `offset` and the heights of its `content` and `frame`. */
export const placeOf = ({ offset, content, frame }) => ({
  atEnd: offset <= AT_END_PX,
  nearEnds: [
    offset < NEAR_END_PX && 'newer',
    content - frame - offset < NEAR_END_PX && 'older',
  ].filter(Boolean),
});
