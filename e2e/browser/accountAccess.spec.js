import { DORMANT_AFTER_MS } from '../../rules/signIn.js';
import { alerts, banner, button, confirm, field, shown } from './support/controls.js';
import { expect, expectAccessible, SMALL_PHONE, test } from './support/fixtures.js';
import { signInByCode, submitProfile } from './support/signUp.js';

const tokenOf = (page) => page.evaluate(() => sessionStorage.getItem('beongae.token'));
const homeTab = (page) => page.getByRole('tab', { name: 'Home', selected: true });

test.describe('with the real wait between codes', () => {
  test.use({ serverOptions: { env: { RATE_LIMIT_SCALE: '1' } } });

  test('a restart still reaches the code, and Back from setup revokes the token', async ({
    server,
    openApp,
  }) => {
    const page = await openApp({ viewport: SMALL_PHONE });
    const [input, send] = [field(page, 'Phone number'), button(page, 'Send code')];
    await expect(shown(page, 'This is a demo')).toBeVisible();
    const { y, height } = await shown(page, 'Other users never see it').boundingBox();
    expect(y + height).toBeLessThan((await send.boundingBox()).y);
    await input.fill('010-2345-6789');
    await send.click();
    await expect(field(page, 'Code')).toBeVisible();

    await page.reload();
    await input.fill('01023456789');
    await send.click();
    await expect(shown(page, 'still works')).toBeVisible();
    await field(page, 'Code').pressSequentially('111111');
    await expect(alerts(page)).toContainText('not the code');
    await page.keyboard.press('Backspace');
    await expect(alerts(page)).toHaveCount(0);
    await field(page, 'Code').fill('000000');

    await expect(field(page, 'Nickname')).toBeVisible();
    const abandoned = server.caller(await tokenOf(page));
    await button(page, 'Back').click();
    await expect.poll(() => abandoned.refusalOf('GET', '/api/me')).toBe('signed_out');
  });
});

test("an unused account opens to its owner, and not to the number's new one", async ({
  server,
  openApp,
}) => {
  const [owner, moved] = [await server.person(), await server.person({ nickname: '옛주인' })];
  server.clock.advance(DORMANT_AFTER_MS);
  const page = await openApp();
  await signInByCode(page, owner.phone);
  await field(page, 'Birth date').fill('19900101');
  await button(page, 'Sign in').click();
  await expect(alerts(page)).toContainText("not this account's birth date");
  await expect(shown(page, '4 tries left')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Birth date').fill('950505');
  await expect(alerts(page)).toHaveCount(0);
  await button(page, 'Sign in').click();
  await expect(homeTab(page)).toBeVisible();

  const newcomer = await openApp();
  await signInByCode(newcomer, moved.phone);
  await button(newcomer, 'This is not me').click();
  await confirm(newcomer, 'Delete and start');
  await submitProfile(newcomer, { nickname: '새주인' });
  await expect(newcomer).toHaveURL(/\/verify/);
  const caller = server.caller(await tokenOf(newcomer));
  expect(await caller.get(`/api/users/${moved.id}`)).toMatchObject({ deleted: true });
});

test('a lost phone is signed out from another', async ({ server, openApp }) => {
  const person = await server.person();
  const lost = await openApp({ as: person, path: '/me' });
  await expect(button(lost, 'Edit profile')).toBeVisible();
  const page = await openApp({ path: '/me' });
  await signInByCode(page, person.phone);
  await button(page, 'Sign out other devices').click();
  await confirm(page, 'Sign out');

  await expect(banner(page, 'Other devices are signed out')).toBeVisible();
  await expect(field(lost, 'Phone number')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Edit profile')).toBeVisible();
});

test('after a session expires, another account starts on Home', async ({ server, openApp }) => {
  const expired = await server.person();
  server.clock.advance(DORMANT_AFTER_MS);
  const other = await server.person();
  const page = await openApp({ as: expired, path: '/me/blocked' });
  await expect(banner(page, 'Your sign-in has expired')).toBeVisible();
  await expect.poll(() => tokenOf(page)).toBeNull();
  await page.reload();
  await signInByCode(page, other.phone);
  await expect(homeTab(page)).toBeVisible();
});

test.describe("a store's reviewer", () => {
  test.use({ serverOptions: { demo: false, env: { REVIEW_CODE: '482913' } } });

  test('signs up with no text, and verifies from abroad', async ({ openApp }) => {
    const page = await openApp({ fix: { lat: 37.33, lng: -122.01 } });
    await signInByCode(page, '010-0000-7384', '482913');
    await submitProfile(page, { nickname: 'Tester' });
    await page
      .getByRole('button', { name: /stand in Seoul/ })
      .filter({ visible: true })
      .click();
    await button(page, '망원시장').click();
    await page
      .getByRole('button', { name: /^Verify/ })
      .filter({ visible: true })
      .click();
    await expect(homeTab(page)).toBeVisible();
    await page.reload();
    await expect(shown(page, /망원시장/).first()).toBeVisible();
  });
});
