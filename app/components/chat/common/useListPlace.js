import { createElement, useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { ABOVE_TARGET_PX, AT_END_PX, placeOf } from './listPlace';

const KEEP_PLACE = { minIndexForVisible: 0 };
const FOLLOW = { ...KEEP_PLACE, autoscrollToTopThreshold: AT_END_PX };

/**
 * Props for an inverted list that opens at the row `targetKey`, holds still as rows come and go
 * unless it is `following` the latest, and tells `onMove` where it is.
 */
export function useListPlace(options) {
  const list = useRef(null);
  const latest = useRef(options);
  const known = useRef({ offset: 0, content: 0, frame: 0, boxes: new Map(), anchor: null });
  const frameRequest = useRef(null);

  const report = useCallback(() => {
    const { rows, targetKey, following, onMove } = latest.current;
    const place = known.current;
    const { content, frame, boxes, anchor } = place;
    if (!content || !frame || rows.some(({ key }) => !boxes.has(key))) return;

    const target = !anchor && boxes.get(targetKey);
    if (target) {
      const top = Math.min(target.y + target.height + ABOVE_TARGET_PX, content);
      place.offset = Math.max(0, top - frame);
      list.current.scrollToOffset({ offset: place.offset, animated: false });
    } else if (anchor?.key && !following) {
      // The list makes up for new rows by itself, but says so only later.
      place.offset += boxes.get(anchor.key).y - anchor.y;
    }
    const endOf = ({ key }) => boxes.get(key).y + boxes.get(key).height;
    const lowestSeen = rows.find((row) => endOf(row) > place.offset);
    place.anchor = { key: lowestSeen?.key, y: boxes.get(lowestSeen?.key)?.y };
    onMove({ ...placeOf(place), lowestSeen });
  }, []);

  // The layouts of one draw arrive one by one.
  const measure = useCallback(
    (sizes) => {
      Object.assign(known.current, sizes);
      cancelAnimationFrame(frameRequest.current);
      frameRequest.current = requestAnimationFrame(report);
    },
    [report]
  );

  useEffect(() => {
    latest.current = options;
  });
  useEffect(() => {
    if (known.current.frame) measure();
    return () => cancelAnimationFrame(frameRequest.current);
  }, [options.rows, measure]);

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
    maintainVisibleContentPosition: options.following ? FOLLOW : KEEP_PLACE,
    scrollEventThrottle: 32,
    onLayout: ({ nativeEvent }) => measure({ frame: nativeEvent.layout.height }),
    onContentSizeChange: (width, content) => measure({ content }),
    onScroll: ({ nativeEvent }) =>
      measure({ offset: nativeEvent.contentOffset.y, anchor: known.current.anchor && {} }),
  };
}
