import { useLayoutEffect, useRef } from 'react';
import { useSteadyHandler } from '../../../stores/chat/useSteadyHandler';
import { AT_END_PX, offsetAt, placeOf } from './listPlace';

// A browser's own scroll anchoring is off at the list's very end, just where newer pages arrive.
const OWN_ANCHORING = { overflowAnchor: 'none' };
// Drawing the rows beyond the screen would hold up the room's opening, so they wait this long.
const OPENING_MS = 200;

/** As on a phone, but from the page's own layout, so that each move is made before it is painted. */
export function useListPlace({ rows, target, following, isWatching, onMove }) {
  const list = useRef(null);
  const last = useRef({});
  const isOpening = useRef(true);

  const settle = useSteadyHandler(() => {
    const scroller = list.current?.getScrollableNode();
    // Under another screen it has no size.
    if (!scroller?.clientHeight) return;
    const sizes = { frame: scroller.clientHeight, content: scroller.scrollHeight };
    const cells = [...scroller.firstElementChild.children].slice(1, -1);
    const boxes = cells.map((cell) => ({ y: cell.offsetTop, height: cell.offsetHeight }));

    const { landedOn, anchor, anchorY, offset: lastOffset } = last.current;
    const shift = anchor?.isConnected ? anchor.offsetTop - anchorY : 0;
    if (landedOn !== target) {
      scroller.scrollTop = offsetAt(boxes[rows.findIndex(({ key }) => key === target.key)], sizes);
    } else if (shift) {
      // At its far end, a list that shrank has had its offset pulled in already.
      const isAtTop = scroller.scrollTop + sizes.frame >= sizes.content - 1;
      const from = isAtTop ? lastOffset : scroller.scrollTop;
      scroller.scrollTop = following && from <= AT_END_PX ? 0 : from + shift;
    }

    const offset = scroller.scrollTop;
    const lowest = boxes.findIndex(({ y, height }) => y + height > offset);
    last.current = { landedOn: target, anchor: cells[lowest], anchorY: boxes[lowest]?.y, offset };
    const place = placeOf({ offset, ...sizes }, rows, boxes);
    const canWait = isOpening.current && sizes.content > sizes.frame;
    onMove(canWait ? { ...place, nearEnds: [] } : place);
  });

  useLayoutEffect(() => settle(), [settle, rows, target, isWatching]);

  useLayoutEffect(() => {
    const scroller = list.current.getScrollableNode();
    const resizing = new ResizeObserver(settle);
    [scroller, scroller.firstElementChild].forEach((node) => resizing.observe(node));
    scroller.addEventListener('scroll', settle, { passive: true });
    const opened = setTimeout(() => {
      isOpening.current = false;
      settle();
    }, OPENING_MS);
    return () => {
      clearTimeout(opened);
      resizing.disconnect();
      scroller.removeEventListener('scroll', settle);
    };
  }, [settle]);

  return { ref: list, style: OWN_ANCHORING };
}
