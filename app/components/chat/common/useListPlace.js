import { createElement, useCallback, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSteadyHandler } from '../../../stores/chat/useSteadyHandler';
import { AT_END_PX, offsetAt, placeOf } from './listPlace';

const KEEP_PLACE = { minIndexForVisible: 0 };
const FOLLOW = { ...KEEP_PLACE, autoscrollToTopThreshold: AT_END_PX };
// For this long after new rows or the app have moved the list, scroll events may still tell of where it was.
const LATE_EVENTS_MS = 150;

/**
 * Props for an inverted list that goes to each new `target`, holds still as rows come and go unless
 * it is `following` the latest, and tells `onMove` what is visible, again when `isWatching` changes.
 */
export function useListPlace({ rows, target, following, isWatching, onMove }) {
  const list = useRef(null);
  const known = useRef({ offset: 0, content: 0, frame: 0, boxes: new Map() });
  const timers = useRef({});

  const report = useSteadyHandler((measureAgain) => {
    const place = known.current;
    const { content, frame, landedOn, newest, anchor, lastOffset } = place;
    const boxes = rows.map(({ key }) => place.boxes.get(key));
    if (!content || !frame || boxes.includes(undefined)) return;
    const markAt = (index) => rows[index] && { key: rows[index].key, y: boxes[index].y };
    const shiftOf = (mark) =>
      place.boxes.has(mark?.key) ? place.boxes.get(mark.key).y - mark.y : 0;

    function assume(offset) {
      Object.assign(place, { offset, assumed: offset });
      clearTimeout(timers.current.moved);
      timers.current.moved = setTimeout(() => measureAgain({ assumed: null }), LATE_EVENTS_MS);
    }
    function moveTo(offset) {
      assume(offset);
      list.current.scrollToOffset({ offset, animated: false });
    }

    if (landedOn !== target) moveTo(offsetAt(place.boxes.get(target.key), place));
    // The list's own glide to its end is lost when a second message comes during it.
    else if (following && shiftOf(newest) > 0) moveTo(0);
    // The list makes up for new rows by itself, but says so only later.
    else if (!following && shiftOf(anchor)) assume(Math.max(0, lastOffset + shiftOf(anchor)));

    const offset = place.assumed ?? place.offset;
    Object.assign(place, {
      lastOffset: offset,
      landedOn: target,
      newest: markAt(0),
      anchor: markAt(boxes.findIndex(({ y, height }) => y + height > offset)),
    });
    onMove(placeOf({ offset, content, frame }, rows, boxes));
  });

  // The layouts of one draw arrive one by one.
  const measure = useCallback(
    function note(sizes) {
      Object.assign(known.current, sizes);
      cancelAnimationFrame(timers.current.frame);
      timers.current.frame = requestAnimationFrame(() => report(note));
    },
    [report]
  );

  useLayoutEffect(() => {
    const { boxes, frame } = known.current;
    const drawn = new Set(rows.map(({ key }) => key));
    for (const key of boxes.keys()) if (!drawn.has(key)) boxes.delete(key);
    if (frame) measure();
  }, [measure, rows, target, isWatching]);

  useLayoutEffect(() => {
    const running = timers.current;
    return () => {
      cancelAnimationFrame(running.frame);
      clearTimeout(running.moved);
    };
  }, []);

  const Cell = useCallback(
    ({ cellKey, onLayout, style, children }) => {
      function noteBox(event) {
        known.current.boxes.set(cellKey, event.nativeEvent.layout);
        measure();
        onLayout?.(event);
      }
      return createElement(View, { testID: 'timeline-cell', style, onLayout: noteBox }, children);
    },
    [measure]
  );

  return {
    ref: list,
    CellRendererComponent: Cell,
    maintainVisibleContentPosition: following ? FOLLOW : KEEP_PLACE,
    // With a longer pause, Android drops events, and may drop the last.
    scrollEventThrottle: 16,
    onLayout: ({ nativeEvent }) => measure({ frame: nativeEvent.layout.height }),
    onContentSizeChange: (width, content) => measure({ content }),
    onScrollBeginDrag: () => (known.current.assumed = null),
    onScroll: ({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.y }),
  };
}
