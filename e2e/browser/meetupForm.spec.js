import { inSeoul } from '../../rules/seoulTime.js';
import { fromSeoulWallClock } from '../../rules/testing/seoulWallClock.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { alerts, button, confirm, field, shown } from './support/controls.js';
import { expect, expectAccessible, SMALL_PHONE, test } from './support/fixtures.js';
import {
  FORM,
  pickPlace,
  PLACES,
  storedMeetups,
  submitNewMeetup,
  TITLE,
  withPlaces,
} from './support/meetups.js';

/** Moves the server to this time tomorrow in Seoul, which the app's clock follows. */
function setSeoulTime(server, time) {
  const tomorrow = inSeoul(Date.now() + DAY_MS).format('YYYY-MM-DD');
  server.clock.set(fromSeoulWallClock(`${tomorrow}T${time}`));
}

async function fillForm(page) {
  await field(page, 'Title').fill(TITLE);
  await pickPlace(page, '망원', PLACES.station.name);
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
  await button(page, 'Add an exit or floor to the name').click();
  await field(page, 'Rename this place').fill('망원역 2번 출구');
  await expect(shown(page, 'Up to 4')).toBeVisible();
  await expectAccessible(page);
  await submitNewMeetup(page);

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
  await submitNewMeetup(page);

  await expect(shown(page, 'Tomorrow, 12:50 AM')).toBeVisible();
  const [{ startAt }] = await storedMeetups(server);
  expect(startAt.toISOString()).toMatch(/T15:50:00/);
});

test('each fault is shown at its field, and the first is brought into view', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ as: await server.person(), path: FORM, viewport: SMALL_PHONE });
  await field(page, 'Title').fill('커피');
  await field(page, 'From age').fill('17');
  await button(page, 'Women only').click();
  await button(page, 'Create meetup').click();
  await expect(alerts(page)).toHaveText([
    /4 to 40 characters/,
    /Choose a place/,
    /from 18 to 120/,
    /your own conditions/,
  ]);
  await expect(field(page, 'Title')).toBeFocused();

  await field(page, 'Title').fill(TITLE);
  await field(page, 'From age').fill('');
  await button(page, 'Create meetup').click();
  await expect(shown(page, /Choose a place, and/)).toBeInViewport();

  await button(page, 'Anyone').click();
  await page.getByRole('radio', { name: 'Drinks' }).click();
  await pickPlace(page, '망원', PLACES.station.name);
  await submitNewMeetup(page);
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
  await submitNewMeetup(page);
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
  await expect(page.getByText(PLACES.station.name, { exact: true })).toBeVisible();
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

test("the browser's own Back asks too, and Discard then leaves", async ({ server, openApp }) => {
  const page = await openApp({ as: await server.person() });
  await button(page, 'Create').first().click();
  await field(page, 'Title').fill(TITLE);
  await page.goBack();
  await confirm(page, 'Keep editing');
  await expect(field(page, 'Title')).toHaveValue(TITLE);

  await button(page, 'Back').click();
  await confirm(page, 'Discard');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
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
