import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { createWatched } from './sync/watching.js';

export const watched = createWatched();

const holders = {};

/** Has the socket watch a `meetupId` or a `userId` while this screen is on top. */
export function useWatch(field, id) {
  useFocusEffect(
    useCallback(() => {
      const mine = {};
      holders[field] = mine;
      watched.setState({ [field]: id });
      return () => holders[field] === mine && watched.setState({ [field]: null });
    }, [field, id])
  );
}
