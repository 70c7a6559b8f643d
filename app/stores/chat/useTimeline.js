import { useCallback, useEffect, useInsertionEffect, useMemo, useRef, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { serverNow } from '../clock';
import { useIsInView } from '../inView';
import { failureCode } from '../live/connection';
import { useBlockedIds } from '../safety/blocks';
import { useMe } from '../session/session';
import { showError } from '../toast';
import { useChats, useChatSync } from './chat';
import { buildTimeline } from './chatTimeline';
import { emptyHistory, windowOf, withoutExcerpt } from './sync/historyUpdates';
import { messageKey } from './sync/selectors';
import { sliceOf, widened } from './timelineSlice';
import {
  adjusted,
  arriving,
  goingToLatest,
  holds,
  isFollowing,
  reachesLatest,
} from './timelineView';
import { useReading } from './useReading';

const NOT_LOADED = emptyHistory(Infinity);

/** The history's window with its `rows`, newest first. */
function useRows(chat, history, unsent, { visit, goal }) {
  const { meetupId, people, proposals, joinedSeq } = chat;
  const { hostId } = chat.meetup;
  const myId = useMe()?.id;
  const blockedIds = useBlockedIds();
  // Without the member's own seat: their reading follows each message, and would redraw the list.
  const members = useChats(
    useShallow((state) => state.chats[meetupId]?.members.filter(({ id }) => id !== myId) ?? [])
  );
  const leavesExcerpt = goal === 'latest' && Boolean(history.excerpt);

  return useMemo(() => {
    const stretch = windowOf(leavesExcerpt ? withoutExcerpt(history) : history);
    const isLoaded = history.status === 'ready';
    const room = { unsent, members, people, proposals, joinedSeq, hostId, isLoaded };
    return { ...stretch, ...buildTimeline(stretch, room, { myId, blockedIds, visit }) };
  }, [
    history,
    leavesExcerpt,
    unsent,
    members,
    people,
    proposals,
    joinedSeq,
    hostId,
    myId,
    blockedIds,
    visit,
  ]);
}

/** A function that never changes and calls the newest `handler`, even from a child's layout effect. */
function useSteadyHandler(handler) {
  const newest = useRef(handler);
  useInsertionEffect(() => {
    newest.current = handler;
  });
  return useCallback((input) => newest.current(input), []);
}

/** Whether `value` differs from the last draw's. */
function useHasChanged(value) {
  const [previous, setPrevious] = useState(value);
  if (value !== previous) setPrevious(value);
  return value !== previous;
}

/**
 * What the room's list draws, and where. It opens at the first unread message, returns there after
 * an absence, goes to the latest message on a send, and otherwise keeps the reader's place.
 */
export function useTimeline(chat) {
  const { meetupId } = chat;
  const sync = useChatSync();
  const myId = useMe()?.id;
  const inView = useIsInView();
  const history = useChats((state) => state.histories[meetupId]) ?? NOT_LOADED;
  const unsent = useChats((state) => state.outbox[meetupId]);
  const [view, setView] = useState(() => arriving(chat, serverNow()));
  const timeline = useRows(chat, history, unsent, view);
  const following = isFollowing(timeline, view);

  const newest = unsent?.at(-1) ?? chat.lastMessage;
  const hasNewest = useHasChanged(newest && messageKey(newest));
  const justSent = hasNewest && newest?.senderId === myId && newest.kind !== 'system';
  const cameBack = useHasChanged(inView) && inView;

  function nextView() {
    const afresh = () => arriving(chat, serverNow(), view.turn + (following ? 0 : 1));
    if (cameBack && following) return afresh();
    if (justSent && inView) return goingToLatest(view, { following });
    return adjusted(view, timeline) ?? afresh();
  }
  const next = nextView();
  if (next !== view) setView(next);

  const isReady = history.status === 'ready';
  const skipsUnread =
    chat.unreadCount > 0 && timeline.hasOlder && timeline.fromSeq > chat.readSeq + 1;
  const seeksUnread = skipsUnread && view.goal === 'unread' && view.atEnd === true;
  const unreadSeq = isReady && inView && seeksUnread ? chat.readSeq + 1 : null;
  useEffect(() => {
    if (unreadSeq) sync.showAround(meetupId, unreadSeq);
  }, [sync, meetupId, unreadSeq]);

  // A reader who has moved on is not pulled away by a jump that was still on its way.
  const staysAtLatest =
    view.goal === 'latest' || (skipsUnread && view.goal === 'unread' && !seeksUnread);
  useEffect(() => {
    if (staysAtLatest) sync.showLatest(meetupId);
  }, [sync, meetupId, staysAtLatest]);

  const mayRead = inView && (!skipsUnread || view.goal === 'latest');
  const noteSeen = useReading(meetupId, { mayRead, following });

  const rows = useMemo(() => sliceOf(timeline.rows, view.range), [timeline, view.range]);
  const ends = {
    older: timeline.hasOlder || rows.at(-1) !== timeline.rows.at(-1),
    newer: !reachesLatest(timeline, view),
  };

  const amend = (change) =>
    setView((current) => (current.turn === view.turn ? { ...current, ...change } : current));

  function load(side) {
    if (side === 'newer') return sync.loadNewer(meetupId);
    amend({ awaitsOlder: true });
    return sync.loadOlder(meetupId);
  }

  /** Draws more rows on that side, and says so, or else asks the server for them. */
  function extend(side) {
    const range = widened(timeline, rows, side);
    const isOnServer = side === 'older' ? timeline.hasOlder : timeline.hasNewer;
    if (range) amend({ range });
    else if (isOnServer && !history.paging?.[side]) load(side);
    return Boolean(range);
  }

  /** The list says where it is: at its lower end or not, the lowest row seen, and the ends near. */
  const onMove = useSteadyHandler(({ lowestSeen, nearEnds, ...place }) => {
    const atEnd = place.atEnd && !ends.newer;
    if (atEnd !== view.atEnd) amend({ atEnd });
    if (lowestSeen) noteSeen(lowestSeen.order);
    nearEnds.filter((side) => ends[side]).some(extend);
  });
  const retry = useSteadyHandler(load);

  const jumpTo = useCallback(
    async (seq) => {
      setView((current) => ({ ...current, goal: seq }));
      const held = useChats.getState().histories[meetupId];
      if (holds(windowOf(held), seq) || (await sync.showAround(meetupId, seq))) return;
      setView((current) => (current.goal === seq ? { ...current, goal: null } : current));
      sync.cancelJump(meetupId);
      showError(failureCode());
    },
    [sync, meetupId]
  );

  const stateOf = (side) => (ends[side] ? (history.paging?.[side] ?? 'loading') : null);
  const awaitsUnread = seeksUnread && history.paging?.around !== 'failed' && !view.range;
  return {
    rows: awaitsUnread ? [] : rows,
    status: awaitsUnread ? 'loading' : history.status,
    turn: view.turn,
    latestTaps: view.latestTaps,
    targetKey: view.targetKey,
    following,
    isAway: !following && view.atEnd !== null,
    /** Each null at the room's own end, or else 'loading' or 'failed'. */
    older: stateOf('older'),
    newer: stateOf('newer'),
    retry,
    jumpTo,
    showLatest: () => setView((current) => goingToLatest(current, { following })),

    onMove,
  };
}
