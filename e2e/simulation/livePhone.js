import { randomUUID } from 'node:crypto';
import { QueryObserver } from '@tanstack/query-core';
import { jwtDecode } from 'jwt-decode';
import { io } from 'socket.io-client';
import { createClient } from '../../app/api/createClient.js';
import { createLiveApi } from '../../app/api/live.js';
import { SOCKET_OPTIONS } from '../../app/api/socketOptions.js';
import { createChatSync } from '../../app/stores/chat/sync/chatSync.js';
import { startLiveLayer } from '../../app/testing/liveLayer.js';
import { memoryPhotoFiles } from '../../app/testing/memoryPhotoFiles.js';
import { memoryStorage } from '../../app/testing/memoryStorage.js';

/**
 * The app's own client, socket, chat and live layer, without React, listing the dongs in `areas`.
 * Its disk is `storage`, and `cache` for the lists. `socketOptions`, `httpOptions` and `chatTiming`
 * replace the app's defaults, and the other options go to `startLiveLayer`.
 */
export function startLivePhone(url, token, { socketOptions, httpOptions, chatTiming, ...options }) {
  const { storage = memoryStorage(), now = Date.now } = options;
  const { client, setToken } = createClient(url, { proxy: false, ...httpOptions });
  setToken(token);
  const socket = io(url, { ...SOCKET_OPTIONS, ...socketOptions, auth: { token }, forceNew: true });
  const chat = createChatSync({
    userId: jwtDecode(token).sub,
    socket,
    http: client,
    storage,
    photoFiles: memoryPhotoFiles(),
    timing: chatTiming,
    now,
    newId: randomUUID,
    onStalled: () => socket.disconnect().connect(),
  });
  chat.start();
  const api = createLiveApi(client, socket);
  // Registering is the catch-up's last step.
  let hasCaughtUp = false;
  const registerDevice = async () => (hasCaughtUp = true);
  socket.on('disconnect', () => (hasCaughtUp = false));
  const layer = startLiveLayer({ ...options, socket, api, chat, storage, now, registerDevice });
  const closers = new Set();
  const get = async (path) => (await client.get(path)).data;

  return {
    ...layer,
    socket,
    chat,
    client,
    get,
    hasCaughtUp: () => hasCaughtUp,

    /** Holds a query as a screen would. Returns the function that closes the screen. */
    show(queryKey, pathOrFetch) {
      const queryFn = typeof pathOrFetch === 'string' ? () => get(pathOrFetch) : pathOrFetch;
      const close = new QueryObserver(layer.queryClient, { queryKey, queryFn }).subscribe(() => {});
      closers.add(close);
      return close;
    },

    /** Resolves once the chat is on disk. */
    stop() {
      closers.forEach((close) => close());
      layer.stop();
      setToken(null);
      return chat.stop();
    },
  };
}
