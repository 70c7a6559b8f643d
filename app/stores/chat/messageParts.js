import { useEffect, useMemo, useState } from 'react';
import { photoPathOf } from '../../api/chat';
import { photoSourceOf } from '../../api/photoSource';
import { onBackOnline } from '../live/connection';
import { useMe } from '../session/session';
import { useChats, useChatSync } from './chat';
import { findHeld } from './sync/selectors.js';

/**
 * A photo's `source` for expo-image, and the `progress` (0 to 1) of its upload, or null. One that
 * `hasFailed` loads again on `retry()`, and by itself once online. `localUri` is a copy to show first.
 */
export function usePhoto(message, localUri) {
  const { id, meetupId, senderId, clientId, delivery } = message;
  const isMine = senderId === useMe()?.id;
  const upload = useChats(({ uploads }) => (isMine ? uploads[clientId] : null));
  const [state, setState] = useState('first');
  // A local copy that failed is gone, so later tries ask the server.
  const uri = (state === 'first' || !id) && (localUri ?? upload?.uri);
  const source = useMemo(
    () =>
      state !== 'failed' && (uri ? { uri } : id && photoSourceOf(photoPathOf({ id, meetupId }))),
    [state, uri, id, meetupId]
  );

  const hasFailed = state === 'failed';
  useEffect(() => (hasFailed ? onBackOnline(() => setState('again')) : undefined), [hasFailed]);

  return {
    source,
    hasFailed,
    progress: delivery === 'sending' ? (upload?.progress ?? 0) : null,
    fail: () => setState('failed'),
    retry: () => setState('again'),
  };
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
