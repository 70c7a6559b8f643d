import { inSeoul } from '../../rules/seoulTime.js';
import { DAY_MS } from '../../rules/time.js';
import { storedKeysOf } from './support/account.js';
import { expect, expectAccessible, SMALL_PHONE, test } from './support/fixtures.js';
import { signInByCode, signUp, submitProfile } from './support/signUp.js';

const PHONE_NUMBER = '010-2345-6789';
const STORED_NUMBER = '+821023456789';

const homeTab = (page) => page.getByRole('tab', { name: 'Home' });
const storedUsers = (server) => server.db.selectFrom('users').selectAll().execute();

test('acceptance 1: Underage sign-up', async ({ server, openApp }) => {
  const page = await openApp();
  const seventeen = inSeoul(server.clock.now()).subtract(18, 'years').add(2, 'days');
  await signUp(page, {
    phone: PHONE_NUMBER,
    nickname: '열일곱',
    birthDate: seventeen.format('YYYY. M. D.'),
  });

  await expect(page.getByText('This service is for adults 18+')).toBeVisible();
  await expectAccessible(page);
  expect(await storedUsers(server)).toEqual([]);
});

test('a new user is told what is wrong, then signs up and goes on to verify', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ viewport: SMALL_PHONE });
  await page.getByLabel('Phone number').fill('02-123-4567');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toContainText('Korean mobile number');
  await expectAccessible(page);

  await signInByCode(page, PHONE_NUMBER, '123456');
  await expect(page.getByRole('alert')).toContainText('not the code');
  await expectAccessible(page);
  await page.getByLabel('Code', { exact: true }).fill('Code: 000 000');

  await submitProfile(page, { nickname: '가'.repeat(13), birthDate: '19950230' });
  await expect(page.getByRole('alert')).toHaveText([/too long/, /real date/]);

  await page.getByRole('button', { name: 'Policy', exact: true }).click();
  await expect(page.getByText(/vuski\/admdongkor/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();

  const nickname = `${'가'.repeat(11)}👩‍👩‍👧`;
  await submitProfile(page, { nickname, birthDate: '95.3.2' });
  await expect(page).toHaveURL(/\/verify/);
  expect(await storedUsers(server)).toMatchObject([{ nickname, birthDate: '1995-03-02' }]);
});

test('a link that is opened while signed out leads to its meetup after sign-in', async ({
  server,
  openApp,
}) => {
  const meetup = await (await server.person()).host();
  await server.person({ phone: STORED_NUMBER });
  const page = await openApp({ path: `/m/${meetup.id}` });
  await signInByCode(page, PHONE_NUMBER);

  await expect(page.getByRole('button', { name: 'Join', exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(homeTab(page)).toBeVisible();
});

test('a returning user gets in from the cache while the API is unreachable', async ({
  server,
  openApp,
}) => {
  const person = await server.person();
  const page = await openApp({ as: person });
  await expect.poll(() => storedKeysOf(page, person)).toContain(`beongae:${person.id}:me`);

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(homeTab(page)).toBeVisible();
  await expect(page.getByText(/^Offline/)).toBeVisible();

  await page.unrouteAll();
  await expect(page.getByText(/^Offline/)).toBeHidden();
});

test('use renews the token, and an expired one signs out but keeps the cache', async ({
  server,
  openApp,
}) => {
  const person = await server.person();
  server.clock.advance(20 * DAY_MS);
  const page = await openApp({ as: person });
  const token = () => page.evaluate(() => sessionStorage.getItem('beongae.token'));
  await expect(homeTab(page)).toBeVisible();
  await expect.poll(token).not.toBe(person.token);

  await page.goto('/api/health');
  server.clock.advance(31 * DAY_MS);
  await page.goto('/');
  await expect(page.getByText('Your sign-in has expired')).toBeVisible();
  await expect(page.getByLabel('Phone number')).toBeVisible();
  expect(await token()).toBeNull();
  expect(await storedKeysOf(page, person)).not.toEqual([]);
});

test('a deletion on another device signs this one out and erases its cache', async ({
  server,
  openApp,
}) => {
  const person = await server.person();
  const page = await openApp({ as: person, language: 'ko' });
  await expect(page.getByRole('tab', { name: '홈' })).toBeVisible();

  await person.delete('/api/me');
  await expect(page.getByLabel('휴대폰 번호')).toBeVisible();
  await expect.poll(() => storedKeysOf(page, person)).toEqual([]);
});

test('on a wide window the app keeps to a phone-width column', async ({ server, openApp }) => {
  const page = await openApp({ as: await server.person(), viewport: { width: 1400, height: 900 } });
  const { x, width } = await page.getByRole('tablist').last().boundingBox();
  expect(width).toBeLessThanOrEqual(430);
  expect(x + width / 2).toBeCloseTo(700, 0);
});
