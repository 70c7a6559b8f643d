import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { readOnlyReason } from '../../../rules/meetupStatus.js';
import { standingOf } from '../../../rules/standing.js';
import { buildTimeline } from './chatTimeline';
import { useBlockedIds } from '../safety/blocks';
import { useChats, useChatSync } from './chat';
import { serverNow, useClock } from '../clock';
import { useIsInView } from '../inView';
import { useMe } from '../session/session';
import { showError } from '../toast';

/** Keeps the room open while its screen has the focus, and read while someone can see it. */
export function useRoomPresence(meetupId) {
  const sync = useChatSync();
  const focused = useIsFocused();
  const inView = useIsInView();
  const hasChat = useChats((state) => meetupId in state.chats);
  const syncedSeq = useChats((state) => state.histories[meetupId]?.syncedSeq);

  useEffect(() => {
    if (!sync || !focused) return undefined;
    sync.openRoom(meetupId);
    return () => sync.closeRoom(meetupId);
  }, [sync, focused, meetupId]);

  useEffect(() => {
    if (inView && hasChat && syncedSeq) sync.markRead(meetupId);
  }, [sync, inView, hasChat, syncedSeq, meetupId]);
}

/** The room's rows, newest first. The unread divider stays where it was when the room opened. */
export function useTimeline({ meetupId, people, proposals, joinedSeq, readSeq, headSeq }) {
  const myId = useMe()?.id;
  const blockedIds = useBlockedIds();
  const history = useChats((state) => state.histories[meetupId]);
  const unsent = useChats((state) => state.outbox[meetupId]);
  // Without the member's own seat: their reading follows each message, and would redraw the list.
  const members = useChats(
    useShallow((state) => state.chats[meetupId]?.members.filter(({ id }) => id !== myId) ?? [])
  );
  const [opened] = useState(() => ({ readSeq, headSeq, at: serverNow() }));

  const rows = useMemo(
    () =>
      buildTimeline(
        { history, unsent, members, people, proposals, joinedSeq },
        { myId, blockedIds, opened }
      ),
    [history, unsent, members, people, proposals, joinedSeq, myId, blockedIds, opened]
  );
  return { rows, status: history?.status ?? 'loading', loadingOlder: history?.loadingOlder };
}

/** Why the member cannot write: `hidden`, `cancelled`, `ended` or `suspended`. Otherwise null. */
export function useReadOnlyReason(meetup) {
  const me = useMe();
  return useClock(
    (now) =>
      readOnlyReason(meetup, now) ??
      (me && standingOf(me, now) === 'suspended' ? 'suspended' : null)
  );
}

/** A mutation around `act(sync, input)`. A refusal is shown, unless `options` handles it. */
export function useChatAction(act, options) {
  const sync = useChatSync();
  return useMutation({ mutationFn: (input) => act(sync, input), onError: showError, ...options });
}
