import { createStore } from 'zustand/vanilla';
import { createLiveData } from '../stores/live/sync/liveData.js';
import { createQueryClient } from '../stores/live/sync/queries.js';
import { createRefresher } from '../stores/live/sync/refresher.js';
import { createWatched } from '../stores/live/sync/watching.js';
import { createMeetupCopies } from '../stores/meetups/sync/meetupCopies.js';
import { memoryStorage } from './memoryStorage.js';

const ignore = async () => {};

/**
 * The app's event table and catch-up without React, listing the dongs in `areas`. It needs `socket`,
 * `api`, `chat` and `storage`, and the other `needs` replace its defaults.
 */
export function startLiveLayer({ areas = [], cache = memoryStorage(), ...needs }) {
  const queryClient = createQueryClient(needs.timing);
  const stores = {
    queryClient,
    refresher: createRefresher(queryClient),
    copies: createMeetupCopies(),
    lists: createStore(() => ({})),
    watched: createWatched(),
  };
  stores.watched.setState({ areas });
  const live = createLiveData({
    ...stores,
    cache,
    now: Date.now,
    connection: {
      isOnline: () => true,
      hearConnect: ignore,
      hearDisconnect: ignore,
      hearFailure: ignore,
    },
    inbox: { hear: ignore, reset: ignore },
    registerDevice: ignore,
    onConfig: ignore,
    onSessionEnded: ignore,
    ...needs,
  });

  function stop() {
    live.stop();
    queryClient.clear();
  }
  return { ...stores, live, stop };
}
