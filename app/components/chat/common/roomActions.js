import { createContext, use } from 'react';

/** What any part of a room can ask of its screen: `openSheet({ name, … })` and `jumpTo(seq)`. */
export const RoomActions = createContext(null);

export const useRoomActions = () => use(RoomActions);
