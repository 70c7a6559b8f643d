import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { MANGWON } from '../../server/testing/people.js';
import { plantMeetups, pointAt, setClockToNoon } from '../../server/testing/plantMeetups.js';
import { sampleDongs } from '../../server/testing/sampleDongs.js';
import { alerts, button, openTab, shown, tap } from './support/controls.js';
import { expect, expectAccessible, setFix, test } from './support/fixtures.js';
import { browseFrom, cardsOf, HOME } from './support/nearby.js';

const SINCHON = sampleDongs()['신촌동'];

test.beforeEach(({ server }) => setClockToNoon(server));

test('a meetup near me but beyond my centre says so, and why', async ({ server, openApp }) => {
  const fix = pointAt(HOME, 0.25, 90);
  await plantMeetups(server, [{ at: pointAt(HOME, 3.15, 90) }]);
  const page = await openApp({ as: await server.person(), fix });
  await expect(cardsOf(page)).toContainText("Outside your neighborhood's range");
  await cardsOf(page).click();
  await expect(shown(page, /3\.2 km from the center of 망원1동/)).toBeInViewport({ ratio: 1 });
  await expect(button(page, /Verify/)).toHaveCount(0);
});

test('Renew names the dong that it would renew, and an old error goes with its fix', async ({
  server,
  openApp,
}) => {
  const me = await server.person({ neighborhoods: [MANGWON, SINCHON] });
  const page = await openApp({ as: me, fix: HOME, path: '/me/neighborhoods' });
  await tap(page.getByRole('group', { name: '신촌동', exact: true }), 'Renew');
  const error = { code: 'neighborhood_daily_limit' };
  await page.route('**/me/neighborhoods', (route) =>
    route.fulfill({ status: 429, json: { error } })
  );
  await tap(page, 'Renew 망원1동');
  await expect(alerts(page)).toContainText('5 new neighborhoods a day');

  await setFix(page, pointAt(HOME, 0.1));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(alerts(page)).toHaveCount(0);
});

test("once the town's only meetup has begun, Home offers the alert, and its pin says so", async ({
  server,
  openApp,
}) => {
  await (
    await server.person()
  ).host({ title: '하나뿐인 모임', placeLat: HOME.lat, placeLng: HOME.lng });
  server.clock.advance(HOUR_MS + MINUTE_MS);
  const page = await openApp({ as: await server.person(), fix: HOME });
  await expect(shown(page, '1 meetup under way')).toBeInViewport();
  await expect(button(page, 'Tell me when one opens')).toBeInViewport();
  await expect(button(page, 'Create')).toHaveCount(1);
  await expectAccessible(page);

  await openTab(page, 'Map');
  const pin = await button(page, '하나뿐인 모임 (under way)').boundingBox();
  const dot = await page.getByRole('img', { name: 'You are here' }).boundingBox();
  expect(Math.hypot(pin.x - dot.x, pin.y - dot.y)).toBeGreaterThan(27);
});

test('my own meetup has a heading under any filter', async ({ server, openApp }) => {
  const me = await server.person();
  await me.host();
  const page = await openApp({ as: me });
  await tap(page, 'Walks');
  await expect(page.getByRole('heading', { name: 'Your meetup' })).toBeInViewport();
});

test('Home names the district of a namesake, and says when its origin is gone', async ({
  server,
  openApp,
}) => {
  const me = await server.person({ neighborhoods: [MANGWON, SINCHON] });
  for (const [{ code }, district] of [
    [MANGWON, '강남구'],
    [SINCHON, '관악구'],
  ]) {
    await server.db
      .updateTable('neighborhoods')
      .set({ name: '신사동', district })
      .where('code', '=', code)
      .execute();
  }
  const page = await openApp({ as: me });
  await browseFrom(page, '관악구 신사동');
  await expect(shown(page, 'Within 3 km of 관악구 신사동 center')).toBeVisible();

  await me.delete(`/api/me/neighborhoods/${SINCHON.code}`);
  await expect(shown(page, /is no longer yours/)).toBeInViewport();
  await tap(page, 'Close');
  await expect(shown(page, /is no longer yours/)).toHaveCount(0);
});

test('an empty Home says who is waiting, by the same requests as one that is not empty', async ({
  server,
  openApp,
}) => {
  for (let count = 0; count < 6; count++) {
    const neighbor = await server.person();
    await neighbor.put(`/api/me/neighborhoods/${MANGWON.code}/alert`, { categories: ['walk'] });
  }
  await plantMeetups(server, [{ at: pointAt(HOME, 3.1, 90), category: 'walk' }]);
  const me = await server.person();

  async function visit(fix, expected) {
    const asked = new Set();
    const beforeLoad = (fresh) => fresh.on('request', (request) => asked.add(request.url()));
    const page = await openApp({ as: me, fix, beforeLoad });
    const hasAsked = (end) =>
      expect.poll(() => [...asked].some((url) => url.endsWith(end))).toBe(true);
    await expect(shown(page, 'Within 3 km of you')).toBeVisible();
    await hasAsked('/waiting');
    await tap(page, 'Walks');
    await expect(expected(page)).toBeInViewport();
    await hasAsked('/waiting?category=walk');
    return [...asked]
      .filter((url) => /api\/(meetups|boundaries|me\/neighborhoods)/.test(url))
      .sort();
  }
  const empty = await visit(HOME, (page) =>
    shown(page, '5 or more neighbors are waiting for a walk')
  );
  expect(await visit(pointAt(HOME, 0.25, 90), cardsOf)).toEqual(empty);
});
