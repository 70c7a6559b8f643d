import { useEffect, useMemo, useRef, useState } from 'react';

const SETTLE_MS = 500;
// A touch whose view is removed never reports its end.
const LONGEST_TOUCH_MS = 10_000;

/**
 * Keeps rows in their places while the list is touched or moving. What they show stays live; rows
 * come, go and reorder once it is still. Returns the rows to draw, and the list's touch handlers.
 */
export function useSteadyRows(rows) {
  const [held, setHeld] = useState(null);
  const touching = useRef(false);
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  function letGo() {
    touching.current = false;
    setHeld(null);
  }

  function hold(isTouching) {
    touching.current = isTouching;
    clearTimeout(timer.current);
    setHeld((current) => current ?? rows);
    timer.current = setTimeout(letGo, isTouching ? LONGEST_TOUCH_MS : SETTLE_MS);
  }

  const steady = useMemo(() => {
    if (!held || held === rows) return rows;
    const live = new Map(rows.map((row) => [row.id, row]));
    const kept = held.map((row) => live.get(row.id) ?? { ...row, gone: true });
    // Rows beyond the end push nothing aside, so later pages need not wait.
    const heldIds = new Set(held.map((row) => row.id));
    const end = held.at(-1)?.startsAt ?? -Infinity;
    return [...kept, ...rows.filter((row) => row.startsAt > end && !heldIds.has(row.id))];
  }, [held, rows]);

  const [press, release] = [() => hold(true), () => hold(false)];
  const handlers = {
    onTouchStart: press,
    onTouchEnd: release,
    // A phone cancels the touch when it turns into a drag.
    onTouchCancel: release,
    onScrollBeginDrag: press,
    onScrollEndDrag: release,
    onScroll: () => hold(touching.current),
  };
  return [steady, handlers];
}
