import { dropUnusedFunctions, versionOf } from '../db/functions.js';
import { claimDatabase, serviceAfter } from '../db/identity.js';
import { openServingPools } from '../db/servingPools.js';
import { createHttpServer } from './httpServer.js';
import { coalesceWrites } from '../realtime/writeCoalescing.js';
import { closeStaleSockets } from '../realtime/staleSockets.js';
import { createSteadyClock } from '../runtime/clock.js';
import { compareClocks } from './compareClocks.js';
import { followEpoch } from './followEpoch.js';
import { holdNodeLock } from './nodeLock.js';
import { createServices } from './services.js';

const DRAIN_MS = 10_000;
// After a restart every phone dials at once, and one that finds no room waits a second or more.
const BACKLOG = 4096;

/** Serves the API and the socket on one port, and returns the function that drains them. */
function joinServers(http, { realtime: { io }, jobs, noteConnection }) {
  const connections = new Set();
  http.server.on('connection', (connection) => {
    noteConnection();
    connections.add(connection);
    connection.once('close', () => connections.delete(connection));
  });
  io.attach(http.server);
  io.engine.on('connection', coalesceWrites);

  return async () => {
    const cutOff = setTimeout(() => connections.forEach((one) => one.destroy()), DRAIN_MS);
    const closing = http.close();
    // Closing the transport, unlike a disconnect, tells phones to reconnect.
    io.engine.close();
    await Promise.all([closing, jobs.stop()]);
    clearTimeout(cutOff);
  };
}

// The embedded database has no clock of its own to compare with.
const clockFor = ({ databaseUrl }) => (databaseUrl ? createSteadyClock() : Date);

/** Starts one node on an open database. `close()` drains it, and leaves the database open. */
export async function startServer({ settings, db, log, clock = clockFor(settings) }) {
  const closers = [];
  async function close() {
    while (closers.length > 0) await closers.pop()();
  }

  try {
    const serving = settings.databaseUrl && openServingPools(settings.databaseUrl, log);
    if (serving) closers.push(serving.close);
    const { services, disconnect } = await createServices({
      settings,
      db,
      pools: serving?.pools,
      identity: await claimDatabase(db, (original) => serviceAfter(original, clock.now())),
      clock,
      log,
    });
    closers.push(disconnect, closeStaleSockets(services));
    if (serving) closers.push(await holdNodeLock(services));
    else await dropUnusedFunctions(db, () => [versionOf(services.functions)]);
    if (clock.compare) await compareClocks(services);
    followEpoch(services);
    const http = await createHttpServer(services);
    closers.push(joinServers(http, services));
    await http.listen({ port: settings.port, host: settings.host, backlog: BACKLOG });
    services.jobs.start();
    return { url: http.listeningOrigin, http, services, close };
  } catch (error) {
    await close();
    throw error;
  }
}
