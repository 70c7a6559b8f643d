import { useEffect, useMemo } from 'react';
import { photoPathOf } from '../../api/chat';
import { photoSourceOf } from '../../api/photoSource';
import { useMe } from '../session/session';
import { useChats, useChatSync } from './chat';
import { findHeld } from './sync/selectors.js';

/** A photo's `source` for expo-image, and the `progress` (0 to 1) of its upload, or null. */
export function usePhoto(message) {
  const { id, meetupId, senderId, clientId, delivery } = message;
  const isMine = senderId === useMe()?.id;
  const upload = useChats(({ uploads }) => (isMine ? uploads[clientId] : null));
  const uri = upload?.uri;
  const source = useMemo(
    () => (uri ? { uri } : id && photoSourceOf(photoPathOf({ id, meetupId }))),
    [uri, id, meetupId]
  );
  return { source, progress: delivery === 'sending' ? (upload?.progress ?? 0) : null };
}

/** The message that a reply quotes: null if the member may not read it, undefined until that is known. */
export function useQuoted({ meetupId, replyToId }) {
  const sync = useChatSync();
  const original = useChats(
    ({ histories, quotes }) =>
      findHeld(histories[meetupId], replyToId) ?? quotes[meetupId]?.byId[replyToId]
  );
  const isUnknown = Boolean(replyToId) && original === undefined;

  useEffect(() => {
    if (isUnknown) sync?.loadQuote(meetupId, replyToId);
  }, [sync, isUnknown, meetupId, replyToId]);

  return original;
}
