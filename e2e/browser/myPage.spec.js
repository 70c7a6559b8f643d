import sharp from 'sharp';
import { storedKeysOf } from './support/account.js';
import { banner, button, confirm, field, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { detailPath } from './support/meetups.js';

async function chooseFile(page, name, mimeType, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

const cameraShot = () =>
  sharp({ create: { width: 3000, height: 2000, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { ImageDescription: 'taken at home' } })
    .jpeg()
    .toBuffer();

test('acceptance 12: Account deletion', async ({ server, openApp }) => {
  const [host, guest] = [await server.person(), await server.person()];
  const meetup = await host.host();
  await guest.join(meetup);
  const guestPage = await openApp({ as: guest, path: '/me' });
  const page = await openApp({ as: host, path: '/me' });

  await button(page, 'Delete account').click();
  await confirm(page, 'Delete');
  await banner(guestPage, 'was cancelled').click();
  await expect(field(page, /phone/i)).toBeVisible();
  await expect.poll(() => storedKeysOf(page, host)).toEqual([]);

  await expect(guestPage).toHaveURL(detailPath(meetup));
  await expect(shown(guestPage, 'Deleted user')).toBeVisible();
  expect(await guest.get(`/api/meetups/${meetup.id}`)).toMatchObject({ status: 'cancelled' });
  await guestPage.goto(`/u/${host.id}`);
  await expect(shown(guestPage, 'Deleted user')).toBeVisible();
});

test('a photo is shrunk and stripped before it leaves the phone', async ({ server, openApp }) => {
  const me = await server.person();
  const page = await openApp({ as: me, path: '/me' });
  await button(page, 'Edit profile').click();

  for (const [name, mimeType] of [
    ['notes.txt', 'text/plain'],
    ['notes.jpg', 'image/jpeg'],
  ]) {
    await chooseFile(page, name, mimeType, Buffer.from('not a picture'));
    await expect(banner(page, 'That file is not a photo')).toBeVisible();
  }

  await chooseFile(page, 'me.jpg', 'image/jpeg', await cameraShot());
  await expect(button(page, 'Remove photo')).toBeVisible();
  await expect(banner(page, 'That file is not a photo')).toHaveCount(0);
  const upload = page.waitForRequest('**/api/me/photo');
  await button(page, 'Save').click();
  const sent = await sharp((await upload).postDataBuffer()).metadata();
  expect([sent.width, sent.height, sent.exif]).toEqual([1024, 683, undefined]);

  const avatar = page.locator('img[src*="/api/photos/"]').filter({ visible: true }).first();
  await expect.poll(() => avatar.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await button(page, 'Edit profile').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit profile')).toBeVisible();
  expect((await me.get('/api/me')).photoUrl).toBeNull();
});

test('an edit survives a refusal, Back and being offline', async ({ server, openApp }) => {
  const me = await server.person();
  const page = await openApp({ as: me, path: '/me' });
  await expect(shown(page, '망원1동')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Edit profile').click();
  await field(page, 'Nickname').fill('가');
  await field(page, 'Bio').fill('저녁 산책을 좋아해요');
  await button(page, 'Save').click();
  await expect(banner(page, 'This is too short.')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Nickname').fill('하늘');
  await page.getByRole('radio', { name: 'Female' }).click();
  await button(page, 'Back').click();
  await confirm(page, 'Keep editing');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(banner(page, 'Cannot reach the server')).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Save').click();

  await expect(button(page, 'Edit profile')).toBeVisible();
  await expect(shown(page, '저녁 산책을 좋아해요')).toBeVisible();
  expect(await me.get('/api/me')).toMatchObject({ nickname: '하늘', gender: 'f' });
});

test('My page lists my meetups, and signing out leaves nothing', async ({ server, openApp }) => {
  const me = await server.person();
  await me.host({ title: '내가 연 모임' });
  const joined = await (await server.person()).host({ title: '참여한 모임' });
  await me.join(joined);
  const page = await openApp({ as: me, path: '/me' });
  const titles = shown(page, /^(내가 연|참여한) 모임$/);

  await page.getByRole('button', { name: 'My meetups' }).click();
  await expect(titles).toHaveCount(2);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Hosted' }).click();
  await expect(titles).toHaveText(['내가 연 모임']);
  await page.getByRole('radio', { name: 'Joined' }).click();
  await expect(titles).toHaveText(['참여한 모임']);
  await titles.click();
  await expect(page).toHaveURL(detailPath(joined));

  await page.goto('/me');
  await button(page, 'Sign out').click();
  await confirm(page, 'Sign out');
  await expect(field(page, /phone/i)).toBeVisible();
  await expect.poll(() => me.refusalOf('GET', '/api/me')).toBe('signed_out');
  await expect.poll(() => storedKeysOf(page, me)).toEqual([]);
});

test('My meetups lists a request, and follows its answer', async ({ server, openApp }) => {
  const [host, me] = [await server.person(), await server.person()];
  const meetup = await host.host({ approvalRequired: true });
  await me.join(meetup);
  const page = await openApp({ as: me, path: '/me/meetups' });
  const card = page.getByRole('button', { name: meetup.title });
  await expect(card).toContainText('Pending');

  await host.post(`/api/meetups/${meetup.id}/requests/${me.id}/approve`);
  await expect(card).toContainText('2/4');
  await expect(card).not.toContainText('Pending');
});
