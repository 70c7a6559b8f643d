import { listenToSocket, socket } from '../../api/socket';
import { onAppResume } from '../../device/appState';
import { addToInbox } from '../notifications/inbox';
import { endSession } from '../session/session';
import { onBackOnline } from './connection';
import { keepConnected } from './sync/keepConnected.js';

/** Keeps the socket connected while a member is signed in. */
export function startSocketSession() {
  const connection = keepConnected(socket, { onSessionEnded: endSession });
  const stops = [
    onBackOnline(connection.hurry),
    onAppResume(connection.hurry),
    listenToSocket({ 'session:ended': ({ code }) => endSession(code), notification: addToInbox }),
    connection.stop,
  ];
  return () => stops.forEach((stop) => stop());
}
