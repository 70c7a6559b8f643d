import { QueryObserver } from '@tanstack/query-core';
import { io } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';
import { createClient } from '../../app/api/createClient.js';
import { createLiveApi } from '../../app/api/live.js';
import { SOCKET_OPTIONS } from '../../app/api/socketOptions.js';
import { keepConnected } from '../../app/stores/live/sync/keepConnected.js';
import { createLiveData } from '../../app/stores/live/sync/liveData.js';
import { createQueryClient } from '../../app/stores/live/sync/queries.js';
import { createRefresher } from '../../app/stores/live/sync/refresher.js';
import { createWatched } from '../../app/stores/live/sync/watching.js';
import { createMeetupCopies } from '../../app/stores/meetups/sync/meetupCopies.js';

/**
 * The app's own client, socket and live layer, without React, listing the dongs in `areas`.
 * `cache` is its storage. `timing`, `socketOptions` and `httpOptions` replace the app's defaults.
 */
export function startLivePhone(url, token, { areas, cache, now = Date.now, ...options }) {
  const { timing, socketOptions, httpOptions } = options;
  const { client, setToken } = createClient(url, { proxy: false, ...httpOptions });
  setToken(token);
  const socket = io(url, { ...SOCKET_OPTIONS, ...socketOptions, auth: { token }, forceNew: true });
  const queryClient = createQueryClient(timing);
  const parts = {
    socket,
    queryClient,
    refresher: createRefresher(queryClient),
    copies: createMeetupCopies(),
    lists: createStore(() => ({})),
    watched: createWatched(),
  };
  parts.watched.setState({ areas });
  const api = createLiveApi(client, socket);
  const isOnline = () => true;
  const live = createLiveData({ ...parts, api, cache, now, timing, isOnline, onConfig() {} });
  const connection = keepConnected(socket, { timing, onSessionEnded() {} });
  const closers = new Set();
  const get = async (path) => (await client.get(path)).data;

  return {
    ...parts,
    live,
    client,
    get,

    /** Holds a query as a screen would. Returns the function that closes the screen. */
    show(queryKey, pathOrFetch) {
      const queryFn = typeof pathOrFetch === 'string' ? () => get(pathOrFetch) : pathOrFetch;
      const close = new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(() => {});
      closers.add(close);
      return close;
    },

    stop() {
      closers.forEach((close) => close());
      connection.stop();
      live.stop();
      setToken(null);
      queryClient.clear();
    },
  };
}
