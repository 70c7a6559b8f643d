import { centerOf } from '../../rules/distance.js';
import { MINUTE_MS } from '../../rules/time.js';
import { sampleDongs } from '../../server/testing/sampleDongs.js';
import { MANGWON } from '../../server/testing/people.js';
import { plantMeetups, pointAt, setClockToNoon } from '../../server/testing/plantMeetups.js';
import { button, openTab, shown, tap } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { cardsOf, HOME } from './support/nearby.js';

// Requests count as ended once the page has sent none for this long.
const QUIET_MS = 2500;
const FAR_DONG = Object.values(sampleDongs()).toSorted((a, b) => b.centerLng - a.centerLng)[0];

const around = (center, count) =>
  Array.from({ length: count }, (_, index) => ({
    title: `모임 ${index}번`,
    at: pointAt(center, (index % 9) / 10, index * 47),
    inMinutes: 60 + Math.floor(index / 2),
  }));

/** Opens the app. `take()` gives the API requests since the last call, once they have ended. */
async function openCounted(openApp, options) {
  const requests = [];
  const page = await openApp({
    ...options,
    beforeLoad(fresh) {
      fresh.on('request', (request) => request.url().includes('/api/') && requests.push(request));
      return options.beforeLoad?.(fresh);
    },
  });
  async function take() {
    for (let count = -1; count < requests.length; await page.waitForTimeout(QUIET_MS)) {
      count = requests.length;
    }
    return requests.splice(0);
  }
  return { page, take, requests };
}

function expectAtMost(limit, requests, action) {
  const routes = requests.map((one) => `${one.method()} ${new URL(one.url()).pathname}`);
  test.info().annotations.push({ type: action, description: routes.join(', ') });
  expect.soft(routes.length, `${action}: ${routes.join(', ')}`).toBeLessThanOrEqual(limit);
}

async function bodyBytesOf(requests) {
  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  return sizes.reduce((sum, size) => sum + size.requestBodySize + size.responseBodySize, 0);
}

test.beforeEach(({ server }) => {
  setClockToNoon(server);
});

test('a first launch with one neighborhood of 300 meetups', async ({ server, openApp }) => {
  await plantMeetups(server, around(HOME, 300));
  const { page, take } = await openCounted(openApp, { as: await server.person(), fix: HOME });
  await expect(page.getByText('Within 3 km of you')).toBeVisible();
  await expect(cardsOf(page).first()).toBeVisible();
  expectAtMost(8, await take(), 'First launch');
});

test('with two neighborhoods of 1,000 meetups, no action grows with the lists', async ({
  server,
  openApp,
}) => {
  test.slow();
  await plantMeetups(server, [...around(HOME, 1000), ...around(centerOf(FAR_DONG), 1000)]);
  const host = await server.person();
  await host.host({
    title: '같이 갈 모임',
    startAt: new Date(server.clock.now() + 45 * MINUTE_MS),
  });
  const me = await server.person({ neighborhoods: [MANGWON, FAR_DONG] });
  const beforeLoad = (fresh) => fresh.clock.install();
  const { page, take, requests } = await openCounted(openApp, { as: me, fix: HOME, beforeLoad });
  await expect(cardsOf(page).first()).toContainText('같이 갈 모임');
  expectAtMost(12, await take(), 'First launch');

  await cardsOf(page).first().click();
  await expect(shown(page, host.nickname).first()).toBeVisible();
  await take();
  await tap(page, 'Join');
  await expect(button(page, 'Open chat')).toBeVisible();
  expectAtMost(4, await take(), 'Join');

  await tap(page, 'Back');
  await openTab(page, 'My page');
  await page.getByRole('button', { name: /^Notification/ }).click();
  const other = await openCounted(openApp, { as: me, path: new URL(page.url()).pathname });
  await expect(other.page.getByRole('switch').first()).toBeChecked();
  await Promise.all([take(), other.take()]);
  await page.getByRole('switch').first().click();
  await expect(other.page.getByRole('switch').first()).not.toBeChecked();
  expectAtMost(1, await take(), 'Change a setting');
  expectAtMost(1, await other.take(), 'The same, on another device');
  await other.page.context().close();

  await server.restart();
  await expect.poll(() => requests.some((one) => one.url().includes('catch-up'))).toBe(true);
  const reconnection = await take();
  expectAtMost(3, reconnection, 'Reconnect');
  expect(await bodyBytesOf(reconnection)).toBeLessThan(5000);

  // In short steps, each with time for the socket's answers. Its pings keep to the real clock, so
  // a message stands in for them.
  for (let seconds = 0; seconds < 300; seconds += 5) {
    await page.clock.runFor(5000);
    server.services.realtime.io.sockets.sockets.forEach(({ conn }) => conn.sendPacket('ping'));
    await page.waitForTimeout(100);
  }
  expectAtMost(1, await take(), 'Five idle minutes');
});
