import { centerOf, distanceKm, venueOf } from '../../rules/distance.js';
import { fromSeoulWallClock, inSeoul } from '../../rules/seoulTime.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, toMs } from '../../rules/time.js';
import { MANGWON } from '../../server/testing/people.js';
import { expect, expectAccessible, SMALL_PHONE, test } from './support/fixtures.js';
import {
  button,
  chooseFromMenu,
  confirm,
  detailPath,
  field,
  pickPlace,
  PLACES,
  shown,
  withPlaces,
} from './support/meetups.js';

const FORM = '/meetup-form';
const TITLE = '퇴근하고 커피 한잔';

const storedMeetups = (server) => server.db.selectFrom('meetups').selectAll().execute();
const alerts = (page) => page.getByRole('alert').filter({ visible: true });

/** Moves the server to this time tomorrow in Seoul, which the app's clock follows. */
function setSeoulTime(server, time) {
  const tomorrow = inSeoul(Date.now() + DAY_MS).format('YYYY-MM-DD');
  server.clock.set(fromSeoulWallClock(`${tomorrow}T${time}`));
}

async function fillForm(page) {
  await field(page, 'Title').fill(TITLE);
  await pickPlace(page, '망원', PLACES.station.name);
}

async function create(page) {
  await button(page, 'Create meetup').click();
  await expect(button(page, 'Open chat')).toBeVisible();
}

test.use({ serverOptions: withPlaces });

test('acceptance 4: Create meetup', async ({ server, openApp }) => {
  setSeoulTime(server, '17:58');
  const page = await openApp({ as: await server.person() });
  await button(page, 'Create').first().click();
  await page.getByRole('radio', { name: 'Cafes' }).click();
  await field(page, 'Title').fill(TITLE);
  await button(page, 'In 1 h').click();
  await pickPlace(page, 'ㅁㅇ', PLACES.station.name);
  await field(page, 'Where').fill('망원역 2번 출구');
  await expect(shown(page, 'Up to 4')).toBeVisible();
  await expectAccessible(page);
  await create(page);

  await expect(shown(page, /^Open$/)).toBeVisible();
  await expect(shown(page, 'Today, 7:00 PM – 8:00 PM')).toBeVisible();
  await button(page, 'Back').click();
  const card = page.getByRole('button', { name: TITLE });
  await expect(card).toContainText('1/4');
  await expect(card).toContainText('망원역 2번 출구');
  expect(await storedMeetups(server)).toMatchObject([
    { category: 'cafe', maxParticipants: 4, placeAddress: PLACES.station.address },
  ]);
});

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
  await create(page);
  expect(await storedMeetups(server)).toMatchObject([{ title: TITLE }]);
});

test('the full picker works in Seoul time, and offers only allowed starts', async ({
  server,
  openApp,
}) => {
  setSeoulTime(server, '22:31');
  const page = await openApp({ as: await server.person(), path: FORM, viewport: SMALL_PHONE });
  const cell = (row, name) =>
    page.getByRole('radiogroup', { name: row }).getByRole('radio', { name, exact: true });
  await expect(button(page, 'Tomorrow evening')).toBeVisible();
  await fillForm(page);

  await button(page, 'Today, 11:35 PM').click();
  await expect(cell('Hour', '9')).toBeDisabled();
  await cell('Hour', '10').click();
  await expect(cell('Minute', '45')).toBeDisabled();
  await expect(cell('Minute', '50')).toBeChecked();
  await expectAccessible(page);
  await cell('Day', 'Tomorrow').click();
  await cell('AM or PM', 'AM').click();
  await cell('Hour', '12').click();
  await button(page, 'Done').click();
  await create(page);

  await expect(shown(page, 'Tomorrow, 12:50 AM')).toBeVisible();
  const [{ startAt }] = await storedMeetups(server);
  expect(startAt.toISOString()).toMatch(/T15:50:00/);
});

test('a pin starts at the centre, and needs a name and a public place', async ({
  server,
  openApp,
}) => {
  const fix = { lat: 37.5555, lng: 126.904 };
  const page = await openApp({ as: await server.person(), fix, path: FORM });
  await field(page, 'Title').fill(TITLE);
  await button(page, 'Choose a place').click();
  await field(page, 'Search places').fill('없는 가게');
  await button(page, 'Use a map pin').click();
  await button(page, 'Use this place').click();
  await expect(alerts(page)).toHaveText([/required/, /public place/]);
  await expectAccessible(page);

  await field(page, 'Place name').fill('공원 정문');
  await page.getByRole('checkbox', { name: 'public place' }).click();
  await button(page, 'Use this place').click();
  await create(page);
  expect((await storedMeetups(server)).map(venueOf)).toEqual([centerOf(MANGWON)]);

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

test('each fault is shown at its field, and the first is brought into view', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ as: await server.person(), path: FORM, viewport: SMALL_PHONE });
  await field(page, 'Title').fill('커피');
  await field(page, 'Minimum age').fill('17');
  await page.getByRole('radio', { name: 'Women only' }).click();
  await button(page, 'Create meetup').click();
  await expect(alerts(page)).toHaveText([
    /4 to 40 characters/,
    /Choose a place/,
    /from 18 to 120/,
    /your own conditions/,
  ]);
  await expect(field(page, 'Title')).toBeFocused();

  await field(page, 'Title').fill(TITLE);
  await field(page, 'Minimum age').fill('');
  await button(page, 'Create meetup').click();
  await expect(shown(page, /Choose a place, and/)).toBeInViewport();

  await page.getByRole('radio', { name: 'Anyone' }).click();
  await page.getByRole('radio', { name: 'Drinks' }).click();
  await pickPlace(page, '망원', PLACES.station.name);
  await create(page);
  expect(await storedMeetups(server)).toMatchObject([{ category: 'drinks', minAge: 19 }]);
});

test('a form left open until its time is too soon says so', async ({ server, openApp }) => {
  const page = await openApp({
    as: await server.person(),
    path: FORM,
    beforeLoad: (opening) => opening.clock.install(),
  });
  await fillForm(page);
  await button(page, 'In 30 min').click();

  server.clock.advance(21 * MINUTE_MS);
  await page.clock.fastForward(21 * MINUTE_MS);
  await expect(alerts(page)).toHaveText(/too soon/);

  await button(page, 'In 30 min').click();
  await expect(alerts(page)).toHaveCount(0);
  await create(page);
});

test("the server's refusal lands on its field, and nothing typed is lost", async ({
  server,
  openApp,
}) => {
  const page = await openApp({ as: await server.person(), path: FORM });
  await fillForm(page);
  await field(page, 'Description').fill('처음 오시는 분도 환영해요');
  server.clock.advance(HOUR_MS);
  await button(page, 'Create meetup').click();

  await expect(alerts(page)).toHaveText(/too soon/);
  await expect(field(page, 'Description')).toHaveValue('처음 오시는 분도 환영해요');
  await expect(field(page, 'Where')).toHaveValue(PLACES.station.name);
});

test('offline, Create is disabled and the form waits; leaving it asks', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ as: await server.person(), path: FORM });
  await fillForm(page);
  await page.context().setOffline(true);
  await expect(button(page, 'Create meetup')).toBeDisabled();
  await expect(shown(page, /^Offline/)).toBeVisible();

  await button(page, 'Back').click();
  await confirm(page, 'Keep editing');
  await page.context().setOffline(false);
  await button(page, 'Create meetup').dblclick();
  await expect(button(page, 'Open chat')).toBeVisible();
  expect(await storedMeetups(server)).toMatchObject([{ title: TITLE }]);
});

test('someone who cannot host is told before they type', async ({ server, openApp }) => {
  const unverified = await openApp({ as: await server.person({ neighborhoods: [] }), path: FORM });
  await button(unverified, 'Verify neighborhood').click();
  await expect(unverified).toHaveURL(/\/verify/);

  const busy = await server.person();
  for (const title of ['첫째 모임', '둘째 모임', '셋째 모임']) await busy.host({ title });
  const page = await openApp({ as: busy, path: FORM });
  await expect(shown(page, /3 meetups at a time/)).toBeVisible();
  await expect(button(page, 'See my meetups')).toBeVisible();
});

test('an edit reaches a guest live, and keeps a change made meanwhile', async ({
  server,
  openApp,
}) => {
  const host = await server.person({ birthDate: '1980-01-01' });
  const guest = await server.person({ birthDate: '2000-01-01' });
  const meetup = await host.host();
  await guest.join(meetup);
  const guestPage = await openApp({ as: guest, path: detailPath(meetup) });
  const page = await openApp({ as: host, path: detailPath(meetup) });

  await chooseFromMenu(page, 'Edit');
  await field(page, 'Title').fill('저녁 먹고 커피 한잔');
  await field(page, 'Minimum age').fill('40');
  await button(page, 'Save').click();
  await expect(alerts(page)).toHaveText(/would exclude someone/);

  const startAt = new Date(toMs(meetup.startAt) + HOUR_MS).toISOString();
  await host.patch(`/api/meetups/${meetup.id}`, { startAt });
  await field(page, 'Minimum age').fill('');
  await button(page, 'More people').click();
  await button(page, 'Save').click();

  await expect(shown(page, '2/5 · 3 seats left')).toBeVisible();
  await expect(shown(guestPage, '저녁 먹고 커피 한잔')).toBeVisible();
  expect(await host.get(`/api/meetups/${meetup.id}`)).toMatchObject({ startAt });
});

test('after the start, only the place and the note can change', async ({ server, openApp }) => {
  const host = await server.person();
  const meetup = await host.host();
  server.clock.advance(HOUR_MS + MINUTE_MS);
  const page = await openApp({ as: host, path: detailPath(meetup) });
  await expect(shown(page, 'In progress')).toBeVisible();

  await chooseFromMenu(page, 'Edit');
  await pickPlace(page, '합정', PLACES.cafe.name);
  await expect(field(page, 'Title')).toHaveCount(0);
  await field(page, 'Note for members').fill('2층 창가');
  await button(page, 'Save').click();

  await expect(shown(page, "Host's note: 2층 창가")).toBeVisible();
  await expect(shown(page, PLACES.cafe.address)).toBeVisible();
});
