import { importBoundaries } from '../boundaries/importBoundaries.js';
import { storeSampleMap } from '../boundaries/sampleMap.js';
import { openDatabase } from '../db/database.js';
import { createLog } from '../runtime/log.js';
import { readSettings } from '../runtime/settings.js';
import { startServer } from '../wiring/startServer.js';
import { createCaller } from './caller.js';
import { addPerson } from './people.js';
import { backUp, openTestDatabase } from './testDatabase.js';

/** A clock that runs, and that a test can move. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance: (ms) => (offsetMs += ms),
    set: (instant) => (offsetMs = new Date(instant).getTime() - Date.now()),
  };
}

async function openWithMap(settings, log) {
  const db = settings.databaseUrl ? await openDatabase(settings, log) : await openTestDatabase();
  await (settings.boundaries ? importBoundaries(db, [settings.boundaries]) : storeSampleMap(db));
  return db;
}

/**
 * The real server on a free loopback port, as the demo without samples, with loose rate limits.
 * `env` holds settings; without `DATABASE_URL` there, the database is in memory.
 * The map is `env.BOUNDARIES`, or else the sample. `prepare(db)` runs before the server starts.
 * `db` is a database to serve as it is, and `now` where the clock starts.
 */
export async function startTestServer(options = {}) {
  const { env, demo = true, samples = false, prepare, now } = options;
  const settings = {
    ...readSettings({ PORT: '0', RATE_LIMIT_SCALE: '1000', ...env }),
    demo,
    samples,
  };
  const clock = createTestClock();
  if (now) clock.set(now);
  const logLines = [];
  const log = createLog('debug', {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= 50) process.stderr.write(line);
    },
  });
  let db = options.db ?? (await openWithMap(settings, log));
  await prepare?.(db);

  let node = await startServer({ settings, db, clock, log });
  const { url } = node;
  settings.port = Number(new URL(url).port);

  /** A new node on the same port and database. `whileDown` runs in between. */
  async function restart(whileDown) {
    await node.close();
    await whileDown?.();
    node = await startServer({ settings, db, clock, log });
  }

  return {
    url,
    get db() {
      return db;
    },
    clock,
    logLines,
    get services() {
      return node.services;
    },
    get http() {
      return node.http;
    },
    caller: (token) => createCaller(url, token),
    person: (options) => addPerson({ url, ...node.services }, options),
    runJobs: () => node.services.jobs.runAll(),
    restart,
    /** A snapshot of the in-memory database, as a physical backup would hold it. */
    backUp: () => backUp(db),
    /** Restarts the node on what `backUp()` gave. */
    async restore(backup) {
      const restored = await openTestDatabase(backup);
      await restart(async () => {
        await db.destroy();
        db = restored;
      });
    },
    async close() {
      await node.close();
      await db.destroy();
    },
  };
}
