import { createHttpServer } from './http/httpServer.js';
import { createServices } from './runtime/services.js';

const DRAIN_MS = 10_000;

/** Starts one node on an open database. `close()` drains it, and leaves the database open. */
export async function startServer({ settings, db, log, clock = Date }) {
  const { services, disconnect } = await createServices({ settings, db, clock, log });
  const { io } = services.realtime;
  const http = await createHttpServer(services);
  const connections = new Set();
  http.server.on('connection', (connection) => {
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  io.attach(http.server);

  async function close() {
    const cutOff = setTimeout(() => connections.forEach((one) => one.destroy()), DRAIN_MS);
    const closing = http.close();
    // Closing the transport, unlike a disconnect, tells phones to reconnect.
    io.engine.close();
    await Promise.all([closing, services.jobs.stop()]);
    clearTimeout(cutOff);
    disconnect();
  }

  try {
    await http.listen({ port: settings.port, host: settings.host });
  } catch (error) {
    await close();
    throw error;
  }
  services.jobs.start();
  return { url: http.listeningOrigin, http, services, close };
}
