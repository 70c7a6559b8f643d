import { centerOf, distanceKm, venueOf } from '../../rules/distance.js';
import { storeEdition } from '../../server/boundaries/editions.js';
import { storePlaces } from '../../server/places/storePlaces.js';
import { collection, feature, file, ring } from '../../server/testing/outlines.js';
import { plantMeetups, pointAt, setClockToNoon } from '../../server/testing/plantMeetups.js';
import { button, field, openTab, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { storedMeetups, submitNewMeetup, TITLE } from './support/meetups.js';
import { COORDINATES, dragMap } from './support/nearby.js';

// About 16 × 9 km. People stand in its north-eastern corner.
const code = '4100000001';
const MYEON = feature(code, [ring('00 90 94 04 00', 0.02)], { adm_nm: '경기도 양평군 너른면' });
const CORNER = { lat: 37.573127, lng: 127.072419 };

test.use({ serverOptions: { prepare: (db) => storeEdition(db, [file(collection(MYEON))]) } });

const boxOf = (locator) => locator.boundingBox();
const middleOf = ({ x, y, width, height }) => [x + width / 2, y + height / 2];

async function verifyAt(openApp, me, fix, beforeLoad) {
  const page = await openApp({ as: me, fix, path: '/verify', beforeLoad });
  await expect(shown(page, 'This part of 너른면')).toBeVisible();
  await expect(page.getByRole('img', { name: 'You are here' })).toBeInViewport();
  await tap(page, 'Verify');
  await expect(shown(page, '너른면 is verified')).toBeVisible();
  return page;
}

test('in the far corner of a large dong, one verifies, hosts there and sees the whole circle', async ({
  server,
  openApp,
}) => {
  setClockToNoon(server);
  const me = await server.person({ neighborhoods: [] });
  const page = await verifyAt(openApp, me, CORNER);
  await button(page, 'Create').first().click();
  await field(page, 'Title').fill(TITLE);
  await tap(page, 'Choose a place');
  await page.getByRole('radio', { name: 'Map pin' }).click();
  await page.getByRole('dialog').getByTestId('map').click();
  await field(page, 'Place name').fill('마을회관');
  await page.getByRole('checkbox', { name: 'public place' }).click();
  await tap(page, 'Use this place');
  await submitNewMeetup(page);
  expect(distanceKm(venueOf((await storedMeetups(server))[0]), CORNER)).toBeLessThan(2);

  const rim = [0, 90, 180, 270].map((bearing) => ({
    title: `가장자리 ${bearing}`,
    at: pointAt(CORNER, 2.95, bearing),
  }));
  await plantMeetups(server, [...rim, { at: CORNER }, { at: CORNER }]);
  await page.goto('/map');
  const map = page.getByTestId('map');
  for (const { title } of rim) await expect(button(map, title)).toBeInViewport({ ratio: 0.5 });
  const [dot, count] = await Promise.all(
    [map.getByRole('img', { name: 'You are here' }), button(map, /^\d meetups/)].map(boxOf)
  ).then((boxes) => boxes.map(middleOf));
  expect(Math.hypot(dot[0] - count[0], dot[1] - count[1])).toBeGreaterThan(27);
});

test('two fixes in one part see its landmarks by the same requests, whatever the viewport', async ({
  server,
  openApp,
}) => {
  const { boundaryIndex } = server.services;
  const part = centerOf(
    boundaryIndex.partsOf(code).find((one) => distanceKm(centerOf(one), CORNER) < 2)
  );
  const place = (name, kind, km, bearing) => ({
    name,
    kind,
    address: '',
    ...pointAt(part, km, bearing),
  });
  await storePlaces(server.db, [
    place('너른역', 'station', 2, 270),
    place('너른 호수공원', 'park', 2.5, 180),
    place('<b>방앗간</b>', 'cafe', 0.1, 0),
  ]);

  const visits = [];
  for (const bearing of [200, 250]) {
    const asked = new Set();
    const me = await server.person({ neighborhoods: [] });
    const page = await verifyAt(openApp, me, pointAt(part, 0.7, bearing), (fresh) =>
      fresh.on('request', (request) => asked.add(`${request.url()} ${request.postData()}`))
    );
    await openTab(page, 'Map');
    const map = page.getByRole('group', { name: 'Map of meetups nearby' });
    await expect(map.getByText('너른 호수공원')).toBeVisible();
    await expect(map.getByText('방앗간')).toHaveCount(0);
    await expectAccessible(page);
    const opened = await boxOf(map.getByText('너른역'));

    for (let step = 0; step < 4; step++) await tap(page, 'Zoom in');
    await expect(map.getByText('<b>방앗간</b>')).toBeVisible();
    await dragMap(page, bearing / 2, 80);
    await tap(page, 'Recenter the map');
    await expect.poll(() => boxOf(map.getByText('너른역'))).toEqual(opened);
    visits.push([...asked].filter((line) => /boundaries|landmarks|neighborhoods|area=/.test(line)));
    expect([...asked].join().match(COORDINATES)).toBeNull();
  }
  expect(visits[0].sort()).toEqual(visits[1].sort());
  expect(visits[0].join()).toMatch(/"part":"\w+"/);
});

test('renewing in another part asks before the centre and its alert move', async ({
  server,
  openApp,
}) => {
  const me = await server.person({ neighborhoods: [] });
  const before = await me.post('/api/me/neighborhoods', { code, accuracyM: 20 });
  await me.put(`/api/me/neighborhoods/${code}/alert`, { categories: [] });
  const movedKm = async () =>
    distanceKm(centerOf(before), centerOf((await me.get('/api/me')).neighborhoods[0]));
  const page = await openApp({ as: me, fix: CORNER, path: '/verify' });
  await tap(page, 'Renew');
  await expect(shown(page, /your center, and its alert, by \d\.\d km/)).toBeInViewport({
    ratio: 1,
  });
  expect(await movedKm()).toBe(0);
  await tap(page, 'Move and renew');
  await expect(shown(page, '너른면 is verified')).toBeVisible();
  expect(await movedKm()).toBeGreaterThan(4);
});
