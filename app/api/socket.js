import { io } from 'socket.io-client';
import { getToken } from './client';
import { serverUrl } from './serverUrl';
import { SOCKET_OPTIONS } from './socketOptions.js';

/** The one socket. It is connected while a member is signed in. */
export const socket = io(serverUrl, {
  ...SOCKET_OPTIONS,
  auth: (send) => send({ token: getToken() }),
});
