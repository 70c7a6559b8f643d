import { useShallow } from 'zustand/react/shallow';
import { useChats } from '../chat/chat';

/** The meetups in which the member has a seat. Each has a chat, so this takes no request. */
export const useSeatedMeetups = () =>
  useChats(useShallow(({ chats }) => Object.values(chats).map(({ meetup }) => meetup)));
