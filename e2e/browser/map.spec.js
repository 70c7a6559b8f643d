import { plantMeetups, pointAt, setClockToNoon } from '../../server/testing/plantMeetups.js';
import { tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { cardsOf, containing, dragMap, HOME } from './support/nearby.js';

const MARKUP = '<img src=x onerror=alert(1)>';

test("the map has Home's meetups as pins, and each can be reached", async ({ server, openApp }) => {
  setClockToNoon(server);
  const shared = pointAt(HOME, 0.2, 90);
  const [walk, , second] = await plantMeetups(server, [
    { title: MARKUP, at: pointAt(HOME, 2), category: 'walk' },
    { title: '같은 곳 하나', at: shared, inMinutes: 70 },
    { title: '같은 곳 둘', at: shared, inMinutes: 80 },
    { title: '범위 밖', at: pointAt(HOME, 3.2, 180) },
  ]);
  const page = await openApp({ as: await server.person(), fix: HOME, path: '/map' });
  const map = page.getByTestId('map');
  await expect(map.getByRole('img', { name: 'You are here' })).toBeInViewport();
  await expect(map.getByText('합정동')).toBeVisible();
  await expect(map.getByRole('button', { name: '2 meetups' })).toBeVisible();
  await expect(map.getByRole('button', { name: '범위 밖' })).toHaveCount(0);
  await expectAccessible(page);

  await tap(page, 'Walks');
  await expect(map.getByRole('button', { name: '2 meetups' })).toHaveCount(0);
  await tap(page, MARKUP);
  await expect(page).toHaveURL(new RegExp(walk.id));
  await tap(page, 'Back');

  await tap(page, 'All');
  await tap(page, 'Zoom in');
  await tap(page, 'Zoom in');
  await tap(page, '2 meetups');
  await expect(cardsOf(page)).toHaveText(containing('같은 곳 하나', '같은 곳 둘'));
  await cardsOf(page).last().click();
  await expect(page).toHaveURL(new RegExp(second.id));
});

test('panning asks the server nothing, and a tile is fetched once', async ({ server, openApp }) => {
  const page = await openApp({ as: await server.person(), fix: HOME, path: '/map' });
  const name = page.getByTestId('map').getByText('망원1동');
  await expect(page.getByText('No meetups nearby yet')).toBeVisible();
  await page.waitForLoadState('networkidle');
  const before = await name.boundingBox();

  const asked = [];
  page.on('request', (request) => asked.push(request.url()));
  await dragMap(page, 100, 100);
  expect((await name.boundingBox()).y).toBeGreaterThan(before.y + 50);
  await tap(page, 'Zoom out');
  await tap(page, 'Zoom out');
  expect(asked).toEqual([]);

  await page.reload();
  await expect(page.getByText('Within 3 km of you')).toBeVisible();
  await expect(name).toBeVisible();
  expect(asked.filter((url) => url.includes('/boundaries/'))).toEqual([]);
});

test("if Leaflet's code cannot be fetched, outlines and pins still draw", async ({
  server,
  openApp,
}) => {
  setClockToNoon(server);
  const [meetup] = await plantMeetups(server, [{ at: pointAt(HOME, 1.5) }]);
  const page = await openApp({
    as: await server.person(),
    fix: HOME,
    path: '/map',
    beforeLoad: (fresh) => fresh.route(/LeafletMap.*\.js/, (route) => route.abort()),
  });
  await expect(page.getByTestId('map').getByText('합정동')).toBeVisible();
  await expect(page.getByRole('img', { name: 'You are here' })).toBeInViewport();
  await tap(page, meetup.title);
  await expect(page).toHaveURL(new RegExp(meetup.id));
});
