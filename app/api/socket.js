import { io } from 'socket.io-client';
import { getToken } from './client';
import { serverUrl } from './serverUrl';
import { SOCKET_OPTIONS } from './socketOptions.js';

/** The one socket. It is connected while a member is signed in. */
export const socket = io(serverUrl, {
  ...SOCKET_OPTIONS,
  auth: (send) => send({ token: getToken() }),
});

/** Adds `{ eventName: handler }` listeners, and returns the function that removes them. */
export function listenToSocket(handlers) {
  const entries = Object.entries(handlers);
  entries.forEach(([event, handler]) => socket.on(event, handler));
  return () => entries.forEach(([event, handler]) => socket.off(event, handler));
}
