export const SOCKET_OPTIONS = {
  autoConnect: false,
  // Without long polling, several nodes need no sticky sessions.
  transports: ['websocket'],
  reconnectionDelay: 500,
  reconnectionDelayMax: 2500,
};
