import { useMemo } from 'react';
import uuid from 'react-native-uuid';
import { create } from 'zustand';
import { MINUTE_MS } from '../../../rules/time.js';
import { client } from '../../api/client';
import { socket } from '../../api/socket';
import { accountStorage } from '../../caching/storage';
import { onAppStateChange } from '../../device/appState';
import { openPhotoFiles } from '../../device/photoFiles';
import { createChatSync } from './sync/chatSync.js';
import { sortChats, totalUnread, withOwnReactions } from './sync/selectors.js';
import { EMPTY_STATE } from './sync/state.js';
import { onBlocksChanged, useBlocks } from '../safety/blocks';
import { serverNow, useNow } from '../clock';
import { redial } from '../live/connection';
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

/** Tests pass the stand-in's `dependencies`. */
export function startChat(accountId, dependencies) {
  const sync = createChatSync({
    userId: accountId,
    socket,
    http: client,
    storage: accountStorage(accountId),
    photoFiles: openPhotoFiles(accountId),
    now: serverNow,
    newId: () => uuid.v4(),
    isBlocked: (userId) => useBlocks.getState().ids.has(userId),
    onStalled: redial,
    onWithheld: withdrawMessage,
    ...dependencies,
  });
  useChats.setState({ ...sync.store.getState(), sync });

  const stops = [
    onAppStateChange((state) => (state === 'active' ? sync.refresh() : sync.flush())),
    sync.store.subscribe((state) => useChats.setState(withOwnReactions(state, accountId))),
    sync.onIncoming(hearMessage),
    onBlocksChanged(() => sync.refresh()),
  ];
  sync.start();

  return () => {
    stops.forEach((stop) => stop());
    sync.stop();
    useChats.setState(useChats.getInitialState(), true);
  };
}
