import { createContext, use } from 'react';

/** What a room's parts ask of its screen: `openSheet({ name, … })`, `jumpTo(seq)` and `showLatest()`. */
export const RoomActions = createContext(null);

export const useRoomActions = () => use(RoomActions);
