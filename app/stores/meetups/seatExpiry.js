import { useEffect } from 'react';
import { isLive } from '../../../rules/meetupStatus.js';
import { useChats } from '../chat/chat';
import { useClock } from '../clock';
import { refreshAccount } from '../live/accountChanges';
import { useSession } from '../session/session';

// The phone's idea of the server's time may run a little ahead of it.
const MARGIN_MS = 2000;

function countEndedSeats(now) {
  const { chats } = useChats.getState();
  const held = useSession.getState().me?.activeMeetupIds ?? [];
  return held.filter((id) => chats[id] && !isLive(chats[id].meetup, now - MARGIN_MS)).length;
}

/** A meetup ends by the clock, which no event announces, and then counts toward no limit. */
export function useSeatExpiry() {
  const ended = useClock(countEndedSeats);
  useEffect(() => {
    if (ended > 0) refreshAccount({ changed: 'meetups' });
  }, [ended]);
}
