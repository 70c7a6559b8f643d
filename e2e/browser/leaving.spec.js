import { say, seatTwo } from './support/chatRoom.js';
import { banner, button, field } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { chooseFromMenu, detailPath, FORM, TITLE } from './support/meetups.js';
import { signUp } from './support/signUp.js';

test('a reload asks before it drops a form', async ({ server, openApp }) => {
  const page = await openApp({ as: await server.person(), path: FORM });
  await field(page, 'Title').click();
  await field(page, 'Title').fill(TITLE);

  const asked = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await asked;
  await expect(field(page, 'Title')).toHaveValue(TITLE);
});

test("the browser's Back asks before it drops a report", async ({ server, openApp }) => {
  const { guest, meetup } = await seatTwo(server);
  const page = await openApp({ as: guest, path: '/me/meetups' });
  await page.getByRole('button', { name: meetup.title }).click();
  await chooseFromMenu(page, 'Report');
  await page.getByRole('dialog').getByText('Spam').click();
  await field(page, 'Note').fill('쓰는 중');

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Note')).toHaveValue('쓰는 중');
});

test("the browser's Back leads from the first verification to Home", async ({ openApp }) => {
  const page = await openApp();
  await signUp(page, { phone: '010-2222-3333', nickname: '하늘' });
  await expect(page).toHaveURL(/\/verify/);

  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test("a banner's chat and meetup open over another meetup's form", async ({ server, openApp }) => {
  const { host, guest, meetup } = await seatTwo(server);
  const own = await guest.host({ title: '저녁 산책 가요' });
  const page = await openApp({ as: guest, path: detailPath(own) });
  await chooseFromMenu(page, 'Edit');
  await field(page, 'Title').fill('고치는 중인 제목');

  await say(host, meetup, '어디쯤이세요?');
  await banner(page, '어디쯤이세요?').click();
  await page.getByRole('link', { name: meetup.title }).click();
  await expect(page).toHaveURL(detailPath(meetup));
  await button(page, 'Open chat').click();
  await expect(page).toHaveURL(`${detailPath(meetup)}/chat`);
  await button(page, 'Back').click();
  await expect(field(page, 'Title')).toHaveValue('고치는 중인 제목');
});
