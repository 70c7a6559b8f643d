import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback relay to the service at `url`, for cutting one node off from it. */
export async function startRelay(url) {
  const target = new URL(url);
  const sockets = new Set();
  let isCut = false;
  const server = createServer((near) => {
    if (isCut) return near.destroy();
    const pair = [near, connect(target.port, target.hostname)];
    for (const socket of pair) {
      sockets.add(socket);
      socket.on('error', () => {});
      socket.on('close', () => (sockets.delete(socket), pair.forEach((one) => one.destroy())));
    }
    near.pipe(pair[1]).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const dropAll = () => sockets.forEach((socket) => socket.destroy());
  return {
    url: Object.assign(new URL(url), { port: server.address().port }).href,
    async cut(whileCut) {
      isCut = true;
      dropAll();
      try {
        await whileCut();
      } finally {
        isCut = false;
      }
    },
    close: () => (server.close(), dropAll()),
  };
}
