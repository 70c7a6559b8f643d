import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { upNextAmong } from '../../../rules/participation.js';
import { useChats } from '../chat/chat';
import { useNow } from '../clock';
import { useNewestOfEach } from './meetupCopies';

const meetupsOf = ({ chats }) => Object.values(chats).map(({ meetup }) => meetup);

/** The meetups in which the member has a seat. Each has a chat, so this takes no request. */
export const useSeatedMeetups = () => useNewestOfEach(useChats(useShallow(meetupsOf)));

export function useUpNext() {
  const seated = useSeatedMeetups();
  const now = useNow();
  return useMemo(() => upNextAmong(seated, now), [seated, now]);
}
