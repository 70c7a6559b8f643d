/** Puts a socket in `roomOf(key)` for each key, and in no other room of that kind. */
export function watchOnly(socket, roomOf, keys) {
  // A socket that closed in the meantime would stay in these rooms for good.
  if (!socket.connected) return;
  for (const room of socket.rooms) {
    if (room.startsWith(roomOf(''))) socket.leave(room);
  }
  socket.join(keys.map(roomOf));
}
