import { useCallback, useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { countsAsUnread } from '../../../rules/chat.js';
import { failureCode } from '../live/connection';
import { useBlockedIds } from '../safety/blocks';
import { useMe } from '../session/session';
import { showError } from '../toast';
import { useChats, useChatSync } from './chat';
import { rowsOf } from './chatTimeline';
import { createReader, hasUnread, skipsUnread } from './reading';
import { emptyHistory, windowOf } from './sync/historyUpdates';
import { sliceOf, widened } from './timelineSlice';
import {
  adjusted,
  arriving,
  goingToLatest,
  goingToUnread,
  holds,
  isFollowing,
  reachesLatest,
} from './timelineView';
import { useSteadyHandler } from './useSteadyHandler';

const NOT_LOADED = emptyHistory(Infinity);

/** The history's window with its `rows`, newest first. `counts(message)` says if it can be unread. */
function useRows(chat, history, missed) {
  const { meetupId, people, proposals, joinedSeq } = chat;
  const { hostId } = chat.meetup;
  const myId = useMe()?.id;
  const blockedIds = useBlockedIds();
  // Without the member's own seat: their reading follows each message, and would redraw the list.
  const members = useChats(
    useShallow((state) => state.chats[meetupId]?.members.filter(({ id }) => id !== myId) ?? [])
  );
  const unsent = useChats((state) => state.outbox[meetupId]);

  return useMemo(() => {
    const stretch = windowOf(history);
    const isLoaded = history.status === 'ready';
    const room = { unsent, members, people, proposals, joinedSeq, isLoaded };
    const counts = (message) => countsAsUnread(message, myId, (id) => blockedIds.has(id), hostId);
    const rows = rowsOf(stretch, room, { myId, blockedIds, counts, missed });
    return { ...stretch, syncedSeq: history.syncedSeq, rows, counts };
  }, [history, unsent, members, people, proposals, joinedSeq, hostId, myId, blockedIds, missed]);
}

/** What `value` was in the last draw. */
function usePrevious(value) {
  const [previous, setPrevious] = useState(value);
  if (value !== previous) setPrevious(value);
  return previous;
}

/**
 * What the room's list draws, and where. It opens at the first unread message, follows those that
 * come while the reader `isWatching` its end, goes back to any that they missed there, and otherwise
 * keeps their place.
 */
export function useTimeline(chat, isWatching) {
  const { meetupId } = chat;
  const sync = useChatSync();
  const history = useChats((state) => state.histories[meetupId]) ?? NOT_LOADED;
  const [view, setView] = useState(() => arriving(chat));
  const timeline = useRows(chat, history, view.missed);
  const following = isFollowing(timeline, view);

  const cameBack = !usePrevious(isWatching) && isWatching;
  // Live messages come one number at a time. More at once were fetched, after a cut or a lost event.
  const caughtUp = history.syncedSeq > usePrevious(history.syncedSeq) + 1;
  const hasMissed = (cameBack || caughtUp) && view.goal !== 'latest' && hasUnread(timeline, chat);
  const next =
    hasMissed && following
      ? goingToUnread(view, chat, history.syncedSeq)
      : (adjusted(view, timeline) ?? arriving(chat, view.turn + 1));
  if (next !== view) setView(next);

  const lacksUnread = view.goal === 'unread' && skipsUnread(timeline, chat);
  const seeksUnread = lacksUnread && view.atEnd === true;
  const unreadSeq = history.status === 'ready' && seeksUnread ? chat.readSeq + 1 : null;
  useEffect(() => {
    if (unreadSeq) sync.showAround(meetupId, unreadSeq);
  }, [sync, meetupId, unreadSeq]);

  // A reader who has moved on is not pulled away by a jump that was still on its way.
  const hasMovedOn = lacksUnread && !seeksUnread;
  useEffect(() => {
    if (hasMovedOn) sync.showLatest(meetupId);
  }, [sync, meetupId, hasMovedOn]);

  const reader = useMemo(
    () => createReader((seq) => sync.markRead(meetupId, seq)),
    [sync, meetupId]
  );
  useEffect(() => reader.flush, [reader, isWatching]);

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

  /** The list says what it shows, whether it is at its lower end, and which ends are near. */
  const onMove = useSteadyHandler(({ visibleRows, nearEnds, ...place }) => {
    const atEnd = place.atEnd && !ends.newer;
    if (atEnd !== view.atEnd) amend({ atEnd });
    if (view.goal === 'latest' && isWatching) amend({ goal: null });
    reader.see(visibleRows, { timeline, view, chat, isWatching });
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

  const showLatest = useSteadyHandler(() => {
    if (!following || lacksUnread) sync.showLatest(meetupId);
    setView((current) => goingToLatest(current, { following }));
  });

  const stateOf = (side) => (ends[side] ? (history.paging?.[side] ?? 'loading') : null);
  const awaitsUnread = seeksUnread && history.paging?.around !== 'failed';
  return {
    rows: awaitsUnread ? [] : rows,
    status: awaitsUnread ? 'loading' : history.status,
    turn: view.turn,
    target: view.target,
    following,
    isAway: !following && view.atEnd !== null,
    /** Each null at the room's own end, or else 'loading' or 'failed'. */
    older: stateOf('older'),
    newer: stateOf('newer'),
    retry,
    jumpTo,
    showLatest,
    onMove,
  };
}
