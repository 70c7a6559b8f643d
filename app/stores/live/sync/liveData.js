import { createAreaFeeds } from '../../nearby/sync/areaFeeds.js';
import { createCatchUp } from './catchUp.js';
import { createDialer } from './dialer.js';
import { listenToSocket } from './events.js';
import { createWatching } from './watching.js';

const QUERY_OF_WATCHED = { meetupId: 'meetup', userId: 'user' };

/**
 * Connects the socket, and keeps all that is on screen current: by `events.js` while it is up, and
 * by `catchUp.js` after a gap. `../live.js` lists the `needs`, and docs/architecture.md says more.
 */
export function createLiveData(needs) {
  const { socket, refresher, watched } = needs;
  const watching = createWatching(needs);
  const feeds = createAreaFeeds(needs);
  const dialer = createDialer(needs);
  const catchUp = createCatchUp(needs, { watching, feeds });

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

  const parts = { ...needs, watching, feeds, dialer, catchUp, stale: refresher.refreshSoon };
  const stops = [
    listenToSocket(socket, parts),
    watched.subscribe(followWatched),
    catchUp.stop,
    feeds.stop,
    dialer.reset,
    () => socket.disconnect(),
  ];
  feeds.follow(watched.getState().areas);
  catchUp.whatIsNew();
  socket.connect();

  return {
    /** For an app that is back in front, or back online. It skips the socket's wait to dial again. */
    resume() {
      if (!socket.connected) socket.disconnect().connect();
      return catchUp.everything();
    },

    refreshLists: catchUp.lists,

    loadMore(codes) {
      const chosen = feeds.all().filter(({ code }) => codes.includes(code));
      chosen.forEach((feed) => feed.wantMore());
      return Promise.all(chosen.map((feed) => feed.fill().catch(catchUp.retryLater)));
    },

    stop: () => stops.forEach((stop) => stop()),
  };
}
