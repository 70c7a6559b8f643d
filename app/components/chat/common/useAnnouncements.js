import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { countsAsUnread } from '../../../../rules/chat.js';
import { previewOf } from '../../../stores/chat/chatWording';
import { useIsInView } from '../../../stores/inView';
import { useBlockedIds } from '../../../stores/safety/blocks';
import { useMe } from '../../../stores/session/session';

/**
 * Has a phone's screen reader speak each message that comes while the room is in view. A browser
 * has no such call, so there it returns true, and the list is a live region.
 */
export function useAnnouncements({ lastMessage, people, meetup, headSeq }) {
  const myId = useMe()?.id;
  const blockedIds = useBlockedIds();
  const inView = useIsInView();
  const [openedAtSeq] = useState(headSeq);

  const announce = useEffectEvent(() => {
    const isNews = countsAsUnread(lastMessage, myId, (id) => blockedIds.has(id), meetup.hostId);
    if (!inView || !isNews) return;
    const line = previewOf(lastMessage, people);
    AccessibilityInfo.announceForAccessibilityWithOptions(line, { queue: true });
  });

  const inBrowser = Platform.OS === 'web';
  const seq = lastMessage?.seq;
  useEffect(() => {
    if (seq > openedAtSeq && !inBrowser) announce();
  }, [seq, openedAtSeq, inBrowser]);

  return inBrowser;
}
