import sharp from 'sharp';
import { alerts, button, confirm, field, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { loseNextAnswer } from './support/lostAnswer.js';
import { chooseTransparentPhoto, signInByCode, submitProfile } from './support/signUp.js';

test('a sign-up whose answer is lost carries on, with its photo on white', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signInByCode(page, '010-2345-6789');
  await button(page, 'Continue').click();
  await expect(alerts(page)).toHaveCount(3);
  await field(page, 'Nickname').fill('하늘');
  await field(page, 'Birth date').fill('19950302');
  for (const box of await page.getByRole('checkbox').all()) await box.check();
  await expect(alerts(page)).toHaveCount(0);

  await chooseTransparentPhoto(page);
  await loseNextAnswer(page, '**/api/me/profile');
  await submitProfile(page, { nickname: '하늘' });
  await expect(page).toHaveURL(/\/verify/);
  const storedPhotos = () => server.db.selectFrom('photos').select('jpeg').execute();
  await expect.poll(storedPhotos).toHaveLength(1);
  const [{ jpeg }] = await storedPhotos();
  expect((await sharp(jpeg).stats()).channels[0].min).toBeGreaterThan(250);
});

test('an edit sends only what was touched, and says what a failed save kept', async ({
  server,
  openApp,
}) => {
  const me = await server.person({ nickname: '하늘', bio: '예전 소개' });
  const stored = () => me.get('/api/me');
  const page = await openApp({ as: me, path: '/me' });
  await button(page, 'Edit profile').click();
  await field(page, 'Nickname').fill('바다');
  await me.patch('/api/me', { bio: '다른 폰에서 쓴 소개' });
  await page.getByRole('radio', { name: 'Female' }).click();
  await chooseTransparentPhoto(page);
  const json = { error: { code: 'server_error', message: 'Something went wrong.' } };
  await page.route('**/api/me/photo', (route) => route.fulfill({ status: 500, json }), {
    times: 1,
  });
  await button(page, 'Save').click();

  await expect(shown(page, 'Already saved: Nickname, Gender.')).toBeVisible();
  await expectAccessible(page);
  expect(await stored()).toMatchObject({
    nickname: '바다',
    gender: 'f',
    bio: '다른 폰에서 쓴 소개',
  });
  await button(page, 'Back').click();
  await confirm(page, 'Keep editing');

  await button(page, 'Remove photo').click();
  await field(page, 'Nickname').fill('하늘');
  await button(page, 'Save').click();
  await expect(button(page, 'Edit profile')).toBeVisible();
  expect(await stored()).toMatchObject({ nickname: '하늘', bio: '다른 폰에서 쓴 소개' });
});
