/** What the chat sends on the socket. The benchmarks send the same. `onAnswer` gets the acknowledgement. */
export const createChatEvents = (socket) => ({
  joinRoom: (meetupId, onAnswer) => socket.emit('join_room', { meetupId }, onAnswer),
  send: ({ meetupId, text, clientId, replyToId }, onAnswer) =>
    socket.emit('message:send', { meetupId, text, clientId, replyToId }, onAnswer),
  tellTyping: (meetupId) => socket.emit('typing', { meetupId }),
  markRead: (meetupId, seq) => socket.emit('room:read', { meetupId, seq }),
  checkRooms: (scope, onAnswer) => socket.emit('rooms:check', scope, onAnswer),
});
