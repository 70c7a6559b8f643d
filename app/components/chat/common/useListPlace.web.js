import { useEffectEvent, useLayoutEffect, useRef } from 'react';
import { ABOVE_TARGET_PX, AT_END_PX, placeOf } from './listPlace';

// A browser's own scroll anchoring is off at the list's very end, just where newer pages arrive.
const OWN_ANCHORING = { overflowAnchor: 'none' };

/** As on a phone, but from the page's own layout, so that each move is made before it is painted. */
export function useListPlace({ rows, targetKey, following, onMove }) {
  const list = useRef(null);
  const anchor = useRef(null);

  const settle = useEffectEvent(() => {
    const scroller = list.current?.getScrollableNode();
    // Under another screen it has no size.
    const frame = scroller?.clientHeight;
    if (!frame) return;
    const cells = [...scroller.firstElementChild.children].slice(1, -1);
    const endOf = (cell) => cell.offsetTop + cell.offsetHeight;

    if (!anchor.current) {
      const target = cells[rows.findIndex(({ key }) => key === targetKey)];
      if (target) scroller.scrollTop = endOf(target) + ABOVE_TARGET_PX - frame;
    } else if (anchor.current.cell?.isConnected) {
      const { cell, top, offset } = anchor.current;
      const shift = cell.offsetTop - top;
      // At its far end, a list that shrank has had its offset pulled in already.
      const from =
        scroller.scrollTop + frame >= scroller.scrollHeight - 1 ? offset : scroller.scrollTop;
      if (shift) scroller.scrollTop = following && from <= AT_END_PX ? 0 : from + shift;
    }

    const { scrollTop: offset, scrollHeight: content } = scroller;
    const lowest = cells.findIndex((cell) => endOf(cell) > offset);
    anchor.current = { cell: cells[lowest], top: cells[lowest]?.offsetTop, offset };
    onMove({ ...placeOf({ offset, content, frame }), lowestSeen: rows[lowest] });
  });

  useLayoutEffect(() => {
    settle();
  }, [rows]);

  useLayoutEffect(() => {
    const scroller = list.current.getScrollableNode();
    const resizing = new ResizeObserver(() => settle());
    const onScroll = () => settle();
    [scroller, scroller.firstElementChild].forEach((node) => resizing.observe(node));
    scroller.addEventListener('scroll', onScroll, { passive: true });
    return () => {
      resizing.disconnect();
      scroller.removeEventListener('scroll', onScroll);
    };
  }, []);

  return { ref: list, style: OWN_ANCHORING };
}
