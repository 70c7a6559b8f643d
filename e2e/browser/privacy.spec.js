import { once } from 'node:events';
import { createServer } from 'node:http';
import { sql } from 'kysely';
import { MEETUPS_PER_PAGE } from '../../app/api/live.js';
import { distanceKm } from '../../rules/distance.js';
import { tileOf } from '../../rules/tiles.js';
import { sampleDongs } from '../../server/testing/sampleDongs.js';
import { MANGWON } from '../../server/testing/people.js';
import { plantMeetups, pointAt, setClockToNoon } from '../../server/testing/plantMeetups.js';
import { tap } from './support/controls.js';
import { expect, setFix, test } from './support/fixtures.js';
import { browseFrom, cardsOf, COORDINATES, dragMap, HOME } from './support/nearby.js';

// The first is 12 m from its tile's western edge.
const FIXES = [
  { lat: 37.552873, lng: 126.900137 },
  { lat: 37.554691, lng: 126.905329 },
];
const ABOUT_A_PLACE = /meetups|boundaries|neighborhoods|streets|landmarks|watch_areas|catch-up/;
// These follow the clock, so one visit may see more of them than the other.
const HEARTBEAT = /^socket (\["rooms:check",\{"current":true\}\])?$/;
const PAGES = 2;
const QUIET_MS = 1000;

// A street map's server sees the viewport, so one of our own is recorded too.
test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
  serverOptions: async ({}, provide) => {
    const streets = createServer((request, response) => response.writeHead(204).end());
    await once(streets.listen(0, '127.0.0.1'), 'listening');
    const MAP_TILE_URL = `http://127.0.0.1:${streets.address().port}/streets/{z}/{x}/{y}.png`;
    await provide({ env: { MAP_TILE_URL, MAP_ATTRIBUTION: '© Test streets' } });
    streets.close();
  },
});

/** Records all that the page sends, and all that the socket tells it. */
function record(page) {
  const traffic = { sent: [], heard: [] };
  page.on('request', (request) => {
    const { 'if-none-match': _, ...headers } = request.headers();
    traffic.sent.push(
      [request.method(), request.url(), request.postData(), JSON.stringify(headers)].join(' ')
    );
  });
  page.on('websocket', (socket) => {
    // The leading digits number the packet; a frame of digits alone is a heartbeat.
    socket.on('framesent', ({ payload }) =>
      traffic.sent.push(`socket ${payload.replace(/^\d+/, '')}`)
    );
    socket.on('framereceived', ({ payload }) => traffic.heard.push(payload));
  });
  return traffic;
}

async function visit(openApp, me, fix) {
  let traffic;
  const page = await openApp({ as: me, beforeLoad: (fresh) => (traffic = record(fresh)) });
  async function quiet() {
    for (let count = -1; count < traffic.sent.length; await page.waitForTimeout(QUIET_MS)) {
      count = traffic.sent.length;
    }
  }
  await expect(page.getByText('Within 3 km of 신촌동 center')).toBeVisible();
  await quiet();
  const sentBeforeFix = traffic.sent.length;

  await setFix(page, fix);
  await browseFrom(page, 'Near me');
  await expect(page.getByText('Within 3 km of you')).toBeVisible();
  await quiet();
  const cards = await cardsOf(page).allTextContents();
  await page.getByTestId('meetup-list').evaluate((list) => list.scrollTo(0, list.scrollHeight));
  await tap(page, 'Cafes');

  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByRole('img', { name: 'You are here' })).toBeVisible();
  await expect(page.getByText('© Test streets')).toBeVisible();
  await quiet();
  await tap(page, 'Zoom in');
  await quiet();
  await dragMap(page, 120, 60);
  await quiet();

  await page.getByRole('button', { name: /^Browse from/ }).click();
  await tap(page, 'Manage neighborhoods');
  await quiet();
  await tap(page, 'Verify where I am');
  await expect(page.getByText('Accurate to 20 m')).toBeVisible();
  await quiet();
  await tap(page, 'Verify');
  await expect(page.getByText('망원1동 is verified')).toBeVisible();
  await quiet();

  const storage = await page.context().storageState({ indexedDB: true });
  const session = await page.evaluate(() => JSON.stringify([sessionStorage, history.state]));
  await page.context().close();
  const asked = traffic.sent.slice(sentBeforeFix).filter((line) => !HEARTBEAT.test(line));
  return { traffic, asked: asked.sort(), cards, storage, session };
}

async function dumpDatabase(db) {
  const tables = await db.introspection.getTables();
  const dumps = await Promise.all(
    tables.map(({ name }) => sql`select t::text from ${sql.table(name)} t`.execute(db))
  );
  return JSON.stringify(dumps.map(({ rows }) => rows));
}

test('two fixes in one dong and tile cause the same requests, and are found nowhere', async ({
  server,
  openApp,
}) => {
  test.slow();
  expect(distanceKm(...FIXES)).toBeCloseTo(0.5, 1);
  expect(tileOf(FIXES[0])).toBe(tileOf(FIXES[1]));
  setClockToNoon(server);
  // A ring about 3 km out, so that the two fixes keep different parts of every page.
  const ring = Array.from({ length: PAGES * MEETUPS_PER_PAGE - 400 }, (_, index) => ({
    title: `모임 ${index}번`,
    at: pointAt(HOME, 2.7 + (index % 7) * 0.1, index * 37),
    inMinutes: 30 + Math.floor(index / 3),
  }));
  await plantMeetups(server, ring);
  const me = await server.person({ neighborhoods: [sampleDongs()['신촌동']] });

  const visits = [];
  for (const fix of FIXES) {
    const seen = await visit(openApp, me, fix);
    const kept = { ...seen, database: await dumpDatabase(server.db), logs: server.logLines };
    for (const [where, content] of Object.entries(kept)) {
      for (const degrees of [fix.lat, fix.lng]) {
        const written = new RegExp(`(${degrees}|${degrees.toFixed(5)})(?!\\d)`);
        expect(written.test(JSON.stringify(content)), `${degrees} in ${where}`).toBe(false);
      }
    }
    expect(seen.traffic.sent.filter((line) => line.match(COORDINATES))).toEqual([]);
    visits.push(seen);
    await me.delete(`/api/me/neighborhoods/${MANGWON.code}`);
  }

  const [first, second] = visits;
  expect(first.cards).not.toEqual(second.cards);
  expect(new Set(first.asked)).toEqual(new Set(second.asked));
  // Two refetches of the account can merge, by timing. What concerns a place must match in number.
  const aboutPlaces = ({ asked }) => asked.filter((line) => ABOUT_A_PLACE.test(line));
  expect(aboutPlaces(first)).toEqual(aboutPlaces(second));
  const distinct = (part) =>
    new Set(first.asked.map((line) => line.split(' ')[1]).filter((url) => url.includes(part)));
  expect(distinct(`area=${MANGWON.code}`).size).toBe(PAGES);
  expect(distinct('/streets/').size).toBeGreaterThan(0);
  const referersTo = (path) =>
    new Set(
      first.traffic.sent
        .filter((line) => line.includes(path))
        .map((line) => line.match(/"referer":"(.*?)"/)?.[1] ?? '')
    );
  expect(referersTo('/streets/')).toEqual(new Set([`${server.url}/`]));
  expect(referersTo('/api/')).toEqual(new Set(['']));
  expect(server.logLines.join()).not.toContain(MANGWON.code);

  // Nothing derived from the fix is stored either: the cached lists and tiles are the same.
  const cached = ({ storage }) =>
    Object.fromEntries(
      storage.origins[0].localStorage
        .filter(({ name }) => /:(meetups|tiles):/.test(name))
        .map(({ name, value }) => [name, { ...JSON.parse(value), loadedAt: null }])
    );
  expect(Object.keys(cached(first)).join()).toContain(`meetups:${MANGWON.code}`);
  expect(cached(first)).toEqual(cached(second));
});
