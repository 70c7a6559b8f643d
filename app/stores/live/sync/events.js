import { afterAccountChange, afterListChange, afterTouch, INBOX } from './staleQueries.js';

/** What each socket event does. `stale` takes a function that gives the starts of query keys. */
const eventTable = ({
  catchUp,
  chat,
  connection,
  dialer,
  feeds,
  inbox,
  stale,
  watching,
  onSessionEnded,
}) => ({
  connect() {
    dialer.reset();
    connection.hearConnect();
    watching.forget();
    feeds.hearConnect();
    catchUp.hearConnect();
  },
  disconnect(reason) {
    dialer.hearDisconnect(reason);
    connection.hearDisconnect(reason);
    chat.hearDisconnect();
    feeds.hearDisconnect();
    catchUp.hearDisconnect();
  },
  connect_error({ data: refusal }) {
    connection.hearFailure(refusal);
    dialer.hearFailure(refusal);
  },
  resync: catchUp.everything,
  'session:ended': ({ code }) => onSessionEnded(code),

  'account:changed': (change) => stale((cache) => afterAccountChange(change, cache)),
  'user:changed': ({ userId }) => stale(() => [['user', userId], INBOX]),
  'moderation:changed': () => stale(() => [['moderation'], INBOX]),
  notification(notification) {
    inbox.hear(notification);
    // Urgent news can also make earlier news false.
    if (notification.urgent) stale(() => [INBOX]);
  },

  'meetup:changed'(meetup) {
    feeds.hear(meetup);
    watching.hearChange(meetup.id);
    stale((cache) => afterListChange(meetup, cache));
  },
  'meetup:touched'(touch) {
    chat.hearTouch(touch);
    stale((cache) => afterTouch(touch, cache));
  },

  'message:new': chat.hearMessage,
  'message:changed': chat.hearMessage,
  'message:hidden'(message) {
    chat.hearMessage(message);
    // The line may have been a cancellation's reason.
    if (message.kind === 'system') stale(() => [INBOX]);
  },
  system: chat.hearMessage,
  typing: chat.hearTyping,
  'room:read': chat.hearRead,
  'room:person': chat.hearPerson,
  'room:left': chat.hearLeft,
});

/** The app's only listeners. An unknown event is skipped. Returns the function that stops. */
export function listenToSocket(socket, parts) {
  const rows = Object.entries(eventTable(parts));
  rows.forEach(([event, handler]) => socket.on(event, handler));
  socket.io.on('ping', parts.feeds.hearPing);
  return () => {
    rows.forEach(([event, handler]) => socket.off(event, handler));
    socket.io.off('ping', parts.feeds.hearPing);
  };
}
