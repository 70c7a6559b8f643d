import { client } from './client';
import { socket } from './socket';

const WATCH_TIMEOUT_MS = 3000;

/** One page of the meetups within 3 km of a dong's bounds. */
export const fetchAreaPage = async (area, cursor) =>
  (await client.get('/meetups', { params: { area, cursor } })).data;

/** Replaces the dongs whose changes the socket sends. Resolves to whether the server agreed. */
export async function watchAreas(areas) {
  if (!socket.connected) return false;
  return socket
    .timeout(WATCH_TIMEOUT_MS)
    .emitWithAck('watch_areas', { areas })
    .then(
      ({ error }) => !error,
      () => false
    );
}
