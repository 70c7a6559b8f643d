import { useEffect, useRef } from 'react';
import { useChats, useChatSync } from './chat';

const TELL_EVERY_MS = 500;

/**
 * Marks a room read as far as it has been on screen: all of it while the list is `following` the
 * latest message, and otherwise up to the number given to the returned function.
 */
export function useReading(meetupId, { mayRead, following }) {
  const sync = useChatSync();
  const syncedSeq = useChats((state) => state.histories[meetupId]?.syncedSeq);
  const untold = useRef(0);

  useEffect(() => {
    if (mayRead && following && syncedSeq) sync.markRead(meetupId);
  }, [sync, meetupId, mayRead, following, syncedSeq]);

  return (seq) => {
    if (!mayRead || following || seq <= useChats.getState().chats[meetupId]?.readSeq) return;
    // It outlives the screen: what was seen just before leaving has been read too.
    if (!untold.current) {
      setTimeout(() => {
        sync.markRead(meetupId, untold.current);
        untold.current = 0;
      }, TELL_EVERY_MS);
    }
    untold.current = Math.max(untold.current, seq);
  };
}
