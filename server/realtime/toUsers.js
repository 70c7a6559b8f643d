// Socket.IO's packet type for an event, which is followed by `[name, payload]` as JSON.
const EVENT_PACKET = '2';

/**
 * Returns `emitTo(userIds, event, payload)`, which reaches their sockets on every node, once
 * for each time that a user is named. Every chat
 * message goes this way, and Socket.IO's rooms would add a tenth to its cost.
 */
export function createUserEmitter(io, bus) {
  const connectionsByUser = new Map();
  const connectionsOf = (userId) => connectionsByUser.get(userId) ?? [];

  // One function for every socket, which arrives as `this`: a closure each would cost memory.
  function forget() {
    const userId = this.data.claims.sub;
    const others = connectionsOf(userId).filter((connection) => connection !== this.conn);
    if (others.length > 0) connectionsByUser.set(userId, others);
    else connectionsByUser.delete(userId);
  }

  io.on('connection', (socket) => {
    const userId = socket.data.claims.sub;
    connectionsByUser.set(userId, [...connectionsOf(userId), socket.conn]);
    socket.on('disconnect', forget);
  });

  bus.subscribe('to users', ({ userIds, packet }) => {
    for (const userId of userIds) {
      for (const connection of connectionsOf(userId)) connection.write(packet);
    }
  });

  return (userIds, event, payload) => {
    if (userIds.length === 0) return;
    bus.publish('to users', { userIds, packet: EVENT_PACKET + JSON.stringify([event, payload]) });
  };
}
