export const MAX_BACKLOG = 1_000_000;

// One function for every connection, which arrives as `this`: a closure each would cost memory.
function countBacklog({ data }) {
  this.backlogChars = (this.writeBuffer.length > 0 ? this.backlogChars : 0) + (data?.length ?? 0);
  if (this.backlogChars > MAX_BACKLOG) this.close(true);
}

/**
 * Engine.IO keeps without limit what a client does not read. Past a backlog, the connection is
 * dropped: a phone that was only slow reconnects and catches up.
 */
export function cutOffWhenBehind(connection) {
  connection.backlogChars = 0;
  connection.on('packetCreate', countBacklog);
}
