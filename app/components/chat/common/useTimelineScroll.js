import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { countNewSince, UNREAD_DIVIDER } from '../../../stores/chat/chatTimeline';

const NEAR_LATEST_PX = 80;
const ABOVE_DIVIDER_PX = 48;
const SEEK_AGAIN_MS = 50;
// A browser does the same by itself, with scroll anchoring.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_LATEST_PX };

/**
 * Opens the list at the unread divider, keeps the reader's place as messages arrive, and returns
 * to the latest one when they send. `newCount` is what came since they scrolled `away` from it.
 */
export function useTimelineScroll(rows) {
  const list = useRef(null);
  const offset = useRef(0);
  const seeking = useRef({ done: false, timer: null });
  const newestSeq = rows.find((row) => row.message?.seq)?.message.seq ?? 0;
  const [leftAtSeq, setLeftAtSeq] = useState(null);
  const away = leftAtSeq !== null;

  function showLatest() {
    // Even a scroll that moves nothing costs a layout, just when a new bubble is due.
    if (offset.current > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function seekDivider() {
    const index = list.current?.props.data.findIndex(({ key }) => key === UNREAD_DIVIDER);
    if (!(index >= 0)) return;
    list.current.scrollToIndex({
      index,
      viewPosition: 1,
      viewOffset: -ABOVE_DIVIDER_PX,
      animated: false,
    });
  }

  function seekSoon() {
    clearTimeout(seeking.current.timer);
    seeking.current.timer = setTimeout(seekDivider, SEEK_AGAIN_MS);
  }

  // The divider may turn up after the first draw, once the phone has caught up.
  const hasDivider = rows.some(({ key }) => key === UNREAD_DIVIDER);
  const openAtDivider = useEffectEvent(() => {
    if (!seeking.current.done) seekSoon();
    seeking.current.done = true;
  });
  useEffect(() => {
    if (hasDivider) openAtDivider();
  }, [hasDivider]);

  // Rows have no fixed height, so the list can only jump as far as it has drawn.
  function onScrollToIndexFailed({ index, averageItemLength }) {
    list.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    seekSoon();
  }

  function onScroll({ nativeEvent }) {
    offset.current = nativeEvent.contentOffset.y;
    const isAway = offset.current > NEAR_LATEST_PX;
    if (isAway) seeking.current.done = true;
    if (isAway !== away) setLeftAtSeq(isAway ? newestSeq : null);
  }

  useEffect(() => () => clearTimeout(seeking.current.timer), []);

  const justSentKey = rows[0]?.mine ? rows[0].key : null;
  useEffect(() => {
    if (justSentKey) showLatest();
  }, [justSentKey]);

  // Scroll anchoring holds a browser's list still even when it is only a little off the end.
  useEffect(() => {
    if (offset.current <= NEAR_LATEST_PX) showLatest();
  }, [newestSeq]);

  return {
    away,
    newCount: away ? countNewSince(rows, leftAtSeq) : 0,
    showLatest,
    listProps: {
      ref: list,
      maintainVisibleContentPosition: KEEP_PLACE,
      scrollEventThrottle: 32,
      onScroll,
      onScrollToIndexFailed,
    },
  };
}
