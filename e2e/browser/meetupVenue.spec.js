import { centerOf, distanceKm, venueOf } from '../../rules/distance.js';
import { sampleDongs } from '../../server/testing/sampleDongs.js';
import { MANGWON } from '../../server/testing/people.js';
import { seatTwo } from './support/chatRoom.js';
import { alerts, button, field, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import {
  chooseFromMenu,
  detailPath,
  FORM,
  pickPlace,
  PLACES,
  storedMeetups,
  submitNewMeetup,
  TITLE,
  withPlaces,
} from './support/meetups.js';

test.use({ serverOptions: withPlaces });

const tapMapCenter = (page) => page.getByRole('dialog').locator('.leaflet-container').click();

test('acceptance 5: Venue too far', async ({ server, openApp }) => {
  expect(distanceKm(centerOf(MANGWON), PLACES.far)).toBeCloseTo(5, 1);
  const page = await openApp({ as: await server.person(), path: FORM });
  await field(page, 'Title').fill(TITLE);
  await button(page, 'Choose a place').click();
  await field(page, 'Search places').fill('커피');
  const results = page.getByRole('dialog').getByRole('button', { name: '커피' });
  await expect(results).toHaveText([/합정 골목 커피.*~1\.5 km/, /멀리 커피.*Out of range/]);
  await expectAccessible(page);
  await results.last().click();
  await button(page, 'Create meetup').click();

  await expect(alerts(page)).toHaveText(/more than 3 km from your verified neighborhoods/);
  expect(await storedMeetups(server)).toEqual([]);

  await pickPlace(page, '합저', PLACES.cafe.name);
  await submitNewMeetup(page);
  expect(await storedMeetups(server)).toMatchObject([{ title: TITLE }]);
});

test('search starts from the neighborhood that the host is in, and can switch', async ({
  server,
  openApp,
}) => {
  const host = await server.person({ neighborhoods: [sampleDongs()['대흥동'], MANGWON] });
  const page = await openApp({ as: host, fix: centerOf(MANGWON) });
  await expect(shown(page, 'Within 3 km of you')).toBeVisible();
  await button(page, 'Create').first().click();
  await button(page, 'Choose a place').click();
  await field(page, 'Search places').fill('커피');
  const results = page.getByRole('dialog').getByRole('button', { name: '커피' });
  await expect(results).toHaveText([/합정 골목 커피/, /멀리 커피.*km/]);

  await button(page, 'Near 망원1동. Switch to 대흥동').click();
  await expect(results).toHaveText([/멀리 커피/, /합정 골목 커피/]);
});

test('a pin needs a tap, a name and a public place', async ({ server, openApp }) => {
  const fix = { lat: 37.5555, lng: 126.904 };
  const page = await openApp({ as: await server.person(), fix, path: FORM });
  await field(page, 'Title').fill(TITLE);
  await button(page, 'Choose a place').click();
  await field(page, 'Search places').fill('없는 가게');
  await button(page, 'Use a map pin').click();
  await button(page, 'Use this place').click();
  await expect(alerts(page)).toHaveText([/Tap the map/, /required/, /public place/]);
  await expectAccessible(page);

  await field(page, 'Place name').fill('공원 정문');
  await page.getByRole('checkbox', { name: 'public place' }).click();
  await button(page, 'Use this place').click();
  await expect(alerts(page)).toHaveText([/Tap the map/]);
  await tapMapCenter(page);
  await button(page, 'Use this place').click();
  await submitNewMeetup(page);
  const [pinned] = await storedMeetups(server);
  expect(distanceKm(venueOf(pinned), centerOf(MANGWON))).toBeLessThan(0.1);

  await chooseFromMenu(page, 'Edit');
  await button(page, 'Change').click();
  await page.getByRole('radio', { name: 'Map pin' }).click();
  const map = page.getByRole('group', { name: 'Map for choosing the place' });
  await expect(map.locator('.leaflet-container')).toBeVisible();
  await map.click({ position: { x: 12, y: 12 } });
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(/more than 3 km/);
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width * 0.7, y: height / 2 } });
  await field(page, 'Place name').fill('시장 입구');
  await page.getByRole('checkbox', { name: 'public place' }).click();
  await button(page, 'Use this place').click();
  await button(page, 'Save').click();

  await expect(shown(page, 'Changes saved')).toBeVisible();
  const [moved] = await storedMeetups(server);
  expect(moved.placeName).toBe('시장 입구');
  expect(moved.placeLng).toBeGreaterThan(MANGWON.centerLng + 0.005);
});

test('an edit renames plainly, and its pin opens on the present venue', async ({
  server,
  openApp,
}) => {
  const host = await server.person();
  const meetup = await host.host({
    placeAddress: PLACES.cafe.address,
    placeLat: PLACES.cafe.lat,
    placeLng: PLACES.cafe.lng,
  });
  const page = await openApp({ as: host, path: detailPath(meetup) });
  await chooseFromMenu(page, 'Edit');
  await button(page, 'Add an exit or floor to the name').click();
  await expect(field(page, 'Rename this place')).toHaveValue(meetup.placeName);
  await expect(shown(page, /The address and pin stay/)).toBeVisible();

  await button(page, 'Change').click();
  await expect(button(page.getByRole('dialog'), new RegExp(meetup.placeName))).toBeVisible();
  await field(page, 'Search places').fill('붙여 넣은 글 '.repeat(60));
  await button(page, 'Use a map pin').click();
  await tapMapCenter(page);
  await field(page, 'Place name').fill('2층 창가');
  await page.getByRole('checkbox', { name: 'public place' }).click();
  await button(page, 'Use this place').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Changes saved')).toBeVisible();
  const [pinned] = await storedMeetups(server);
  expect(pinned).toMatchObject({ placeName: '2층 창가', placeAddress: '' });
  expect(distanceKm(venueOf(pinned), venueOf(meetup))).toBeLessThan(0.1);
});

test("a guest's search marks the host's range, not their own", async ({ server, openApp }) => {
  const { guest, path } = await seatTwo(server);
  await guest.post('/api/me/neighborhoods', { code: sampleDongs()['대흥동'].code, accuracyM: 20 });
  const page = await openApp({ as: guest, path });
  await button(page, 'Settle the plan').click();
  await button(page, 'Propose another place').click();
  await button(page, 'Choose a place').click();
  await field(page, 'Search places').fill('커피');
  const results = page.getByRole('dialog').getByRole('button', { name: '커피' });
  await expect(results).toHaveText([/합정 골목 커피.*km/, /멀리 커피.*Too far for the host/]);
  await results.last().click();
  await button(page, 'Propose').click();
  await expect(alerts(page)).toHaveText(/the host's verified neighborhoods/);
});
