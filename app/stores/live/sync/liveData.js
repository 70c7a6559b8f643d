import { createAreaFeeds } from '../../nearby/sync/areaFeeds.js';
import { createCatchUp } from './catchUp.js';
import { REFRESHES } from './refreshTable.js';
import { createWatching } from './watching.js';

// The server pings every 25 s and waits 20 s. After a longer silence the app was suspended.
const LONGEST_SILENCE_MS = 45_000;

const QUERY_OF_WATCHED = { meetupId: 'meetup', userId: 'user' };

/**
 * Keeps all that is on screen current, the chat aside. docs/architecture.md describes it.
 *
 * It writes to `queryClient`, the meetup `copies` and the store `lists`, and follows the store
 * `watched`. It also needs `socket`, `api` (api/live.js), `refresher`, `cache` (for the lists),
 * `now`, `isOnline` and `onConfig`. Tests shorten `timing`.
 */
export function createLiveData(needs) {
  const { socket, queryClient, refresher, watched, now } = needs;
  const watching = createWatching(needs);
  const feeds = createAreaFeeds(needs);
  const catchUp = createCatchUp(needs, { watching, feeds });
  let heardAt = now();

  function noteSignOfLife() {
    if (now() - heardAt < LONGEST_SILENCE_MS) heardAt = now();
  }

  /** Subscribing comes first here too, and then the screen's query is fetched again. */
  async function watchThenRefresh(...keys) {
    if (!socket.connected) return;
    const failure = await watching.renew();
    if (failure) catchUp.retryLater(failure);
    refresher.refreshSoon(() => keys);
  }

  function followWatched(state, before) {
    if (state.areas !== before.areas) {
      feeds.follow(state.areas);
      catchUp.whatIsNew();
    }
    for (const [field, name] of Object.entries(QUERY_OF_WATCHED)) {
      if (state[field] !== before[field]) {
        watchThenRefresh(...(state[field] ? [[name, state[field]]] : []));
      }
    }
  }

  const refreshing = Object.entries(REFRESHES).map(([event, keysOf]) => [
    event,
    (payload) => refresher.refreshSoon(() => keysOf(payload ?? {}, queryClient)),
  ]);
  const listeners = [
    ...refreshing,
    ...Object.entries({
      connect() {
        heardAt = now();
        watching.forget();
        catchUp.everything();
      },
      resync: catchUp.everything,
      disconnect() {
        for (const feed of feeds.all()) {
          if (feed.isFollowed) feed.wasRightAt(heardAt);
          feed.isFollowed = false;
        }
        catchUp.awaitSocket();
      },
      'meetup:changed'(event) {
        noteSignOfLife();
        feeds.hear(event);
        // The server refuses to watch a meetup that is withheld, and this one may be back.
        if (event.id === watched.getState().meetupId) watching.renew();
      },
    }),
  ];

  listeners.forEach(([event, listener]) => socket.on(event, listener));
  socket.io.on('ping', noteSignOfLife);
  const stopFollowing = watched.subscribe(followWatched);
  feeds.follow(watched.getState().areas);
  catchUp.whatIsNew();

  return {
    catchUp: catchUp.everything,
    refreshLists: catchUp.lists,

    /** Whether every list is known to be right, and is being kept so. */
    isCurrent: () => socket.connected && feeds.all().every((feed) => feed.isFollowed),

    loadMore(codes) {
      const chosen = feeds.all().filter(({ code }) => codes.includes(code));
      chosen.forEach((feed) => feed.wantMore());
      return Promise.all(chosen.map((feed) => feed.fill().catch(catchUp.retryLater)));
    },

    stop() {
      stopFollowing();
      listeners.forEach(([event, listener]) => socket.off(event, listener));
      socket.io.off('ping', noteSignOfLife);
      catchUp.stop();
      feeds.stop();
    },
  };
}
