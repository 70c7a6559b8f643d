import { io } from 'socket.io-client';
import { getToken } from './client';
import { serverUrl } from './serverUrl';

/** The one socket. It is connected while a member is signed in. */
export const socket = io(serverUrl, {
  autoConnect: false,
  // Without long polling, several nodes need no sticky sessions.
  transports: ['websocket'],
  auth: (send) => send({ token: getToken() }),
  reconnectionDelay: 500,
  reconnectionDelayMax: 5000,
});

/** Adds `{ eventName: handler }` listeners, and returns the function that removes them. */
export function listenToSocket(handlers) {
  const entries = Object.entries(handlers);
  entries.forEach(([event, handler]) => socket.on(event, handler));
  return () => entries.forEach(([event, handler]) => socket.off(event, handler));
}
