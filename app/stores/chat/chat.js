import { useMemo } from 'react';
import uuid from 'react-native-uuid';
import { create } from 'zustand';
import { MINUTE_MS } from '../../../rules/time.js';
import { onAppStateChange } from '../../device/appState';
import { openPhotoFiles } from '../../device/photoFiles';
import { createChatSync } from './sync/chatSync.js';
import { sortChats, totalUnread, withOwnReactions } from './sync/selectors.js';
import { EMPTY_STATE } from './sync/state.js';
import { onBlocksChanged, useBlocks } from '../safety/blocks';
import { useNow } from '../clock';
import { useNewest } from '../meetups/meetupCopies';
import { hearMessage, withdrawMessage } from '../notifications/incomingMessages';

/** The signed-in member's chat `sync`, and a mirror of its state. `sync/state.js` describes that. */
export const useChats = create(() => ({ ...EMPTY_STATE, sync: null }));

export const useChatSync = () => useChats((state) => state.sync);

export function useChat(meetupId) {
  const chat = useChats((state) => state.chats[meetupId]);
  const meetup = useNewest(meetupId, chat?.meetup);
  return useMemo(
    () => (chat && meetup !== chat.meetup ? { ...chat, meetup } : chat),
    [chat, meetup]
  );
}

export const useUnreadTotal = () => useChats((state) => totalUnread(state.chats));

export function useSortedChats() {
  const chats = useChats((state) => state.chats);
  return sortChats(chats, useNow(MINUTE_MS));
}

/** `stores/live` gives it the `line` to the server, and feeds its `sync` with events. */
export function startChat(accountId, line) {
  const sync = createChatSync({
    userId: accountId,
    photoFiles: openPhotoFiles(accountId),
    newId: () => uuid.v4(),
    isBlocked: (userId) => useBlocks.getState().ids.has(userId),
    onWithheld: withdrawMessage,
    ...line,
  });
  useChats.setState({ ...sync.store.getState(), sync });

  const stops = [
    onAppStateChange((state) => state === 'active' || sync.flush()),
    sync.store.subscribe((state) => useChats.setState(withOwnReactions(state, accountId))),
    sync.onIncoming(hearMessage),
    onBlocksChanged(() => sync.refresh()),
  ];
  sync.start();

  function stop() {
    stops.forEach((one) => one());
    sync.stop();
    useChats.setState(useChats.getInitialState(), true);
  }
  return { sync, stop };
}
