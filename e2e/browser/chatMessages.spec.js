import { reportOn, ruleOn } from '../../server/testing/accounts.js';
import { actOn, cameraPicture, openLibrary, widthOfPicture } from './support/chatMessages.js';
import { fillHistory, messageOf, say, seatTwo, write } from './support/chatRoom.js';
import { banner, button, confirm, field, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test('a photo shows at once, reaches the other phone small, and is taken back', async ({
  server,
  openApp,
}) => {
  const { host, guest, path } = await seatTwo(server);
  const [page, other] = [await openApp({ as: guest, path }), await openApp({ as: host, path })];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route(/\/photos\?/, (upload) => released.then(() => upload.continue()));
  const [sent, received] = [page, other].map((one) => button(one, 'Photo from 하늘'));

  const pick = await openLibrary(page);
  await pick(await cameraPicture({ width: 2400, height: 1800 }));
  await expect(page.getByRole('progressbar', { name: 'Uploading the photo' })).toBeVisible();
  await expect.poll(() => widthOfPicture(sent)).toBeGreaterThan(0);
  release();
  await expect.poll(() => widthOfPicture(received)).toBeGreaterThan(0);
  expect(await widthOfPicture(received)).toBeLessThan(2400);
  await expect(page.getByRole('progressbar')).toBeHidden();

  await received.click();
  const viewer = other.getByRole('dialog', { name: 'Photo from 하늘' });
  expect(await viewer.boundingBox()).toMatchObject(other.viewportSize());
  await expect.poll(() => widthOfPicture(viewer)).toBeGreaterThan(0);
  await expectAccessible(other);

  await sent.click();
  await tap(page.getByRole('dialog'), 'More');
  await tap(page, 'Take back');
  await confirm(page, 'Take back');
  await expect(viewer).toBeHidden();
  await expect(messageOf(other, 'Message taken back')).toBeVisible();
  await expect(other.locator('img')).toHaveCount(0);
});

test('a quote leads to its message, and shows only what the reader may read', async ({
  server,
  openApp,
}) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  const asked = await say(host, meetup, '몇 번 출구예요?');
  const page = await openApp({ as: guest, path });
  await actOn(page, asked.text, 'Reply');
  await expect(field(page, 'Message')).toBeFocused();
  await fillHistory(server, meetup, host, { count: 300 });
  const late = await server.person({ nickname: '라떼' });
  await late.join(meetup);
  await write(page, '2번이요');
  await expect(page.getByTestId('replying')).toBeHidden();

  const latePage = await openApp({ as: late, path });
  await expect(messageOf(latePage, '2번이요')).toContainText('from before you joined');
  await expect(latePage.getByText('Messages from before you joined are not shown.')).toBeVisible();
  await expect(latePage.getByText(asked.text)).toHaveCount(0);

  const hostPage = await openApp({ as: host, path });
  const quote = messageOf(hostPage, '2번이요').getByRole('button', { name: asked.text });
  await quote.click();
  await expect(messageOf(hostPage, '2번이요')).toBeHidden();
  await expect(messageOf(hostPage, asked.text)).toBeInViewport();
  await tap(hostPage, 'Go to the latest message');
  await expect(quote).toBeInViewport();

  await ruleOn(
    await server.person({ role: 'moderator' }),
    await reportOn(guest, 'message', asked),
    'hide'
  );
  await expect(messageOf(hostPage, '2번이요')).toContainText('Message hidden');
  await expect(hostPage.getByText(asked.text)).toHaveCount(0);
});

test('reactions name people, also two of one name, and a message becomes the note', async ({
  server,
  openApp,
}) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  const namesake = await server.person({ nickname: guest.nickname });
  await namesake.join(meetup);
  const { id, text } = await say(host, meetup, '2층 창가예요');
  await namesake.put(`/api/meetups/${meetup.id}/messages/${id}/reaction`, { emoji: '👍' });
  const [page, hostPage] = [await openApp({ as: guest, path }), await openApp({ as: host, path })];

  await actOn(page, text, 'React with 👍');
  await tap(hostPage, 'Reactions: 👍 2');
  for (const person of [guest, namesake]) {
    await expect(hostPage.getByRole('dialog')).toContainText(`하늘 #${person.id.slice(0, 4)}`);
  }
  await expectAccessible(hostPage);
  await hostPage.keyboard.press('Escape');
  await actOn(page, text, 'Remove my 👍');
  await expect(button(hostPage, 'Reactions: 👍 1')).toBeVisible();

  await actOn(hostPage, text, 'Make it the note Pinned on top, also for those who join later');
  await expect(page.getByTestId('plan')).toContainText(text);
});

test('Back and a banner ask before a half-typed note is dropped', async ({ server, openApp }) => {
  const { host, guest, meetup } = await seatTwo(server);
  const walk = await guest.host({ title: '한강 저녁 산책', category: 'walk' });
  await host.join(walk);
  const page = await openApp({ as: host, path: '/chats' });
  await page.getByRole('button', { name: meetup.title }).click();
  await tap(page, 'Settle the plan');
  await tap(page, 'Note for finding the group');
  await field(page, 'Note').fill('2층, 빨간');

  await page.goBack();
  await confirm(page, 'Keep editing');
  await page.keyboard.press('Escape');
  await confirm(page, 'Keep editing');
  await say(guest, walk, '우산 챙기세요');
  await banner(page, '우산 챙기세요').click();
  await confirm(page, 'Keep editing');
  await expect(field(page, 'Note')).toHaveValue('2층, 빨간');

  await say(guest, walk, '비 와요');
  await banner(page, '비 와요').click();
  await confirm(page, 'Discard');
  await expect(page.getByRole('heading', { name: walk.title })).toBeVisible();
});

test("a reply's draft keeps what it answers", async ({ server, openApp }) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  const asked = await say(host, meetup, '몇 번 출구예요?');
  const page = await openApp({ as: guest, path });
  await actOn(page, asked.text, 'Reply');
  await field(page, 'Message').fill('2번이요');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('2번이요');

  await page.reload();
  await expect(page.getByTestId('replying')).toContainText(asked.text);
  await tap(page, 'Send');
  await expect(messageOf(page, '2번이요')).toContainText(asked.text);
  await expect(page.getByTestId('replying')).toBeHidden();
});

test('a banner leaves the pinned plan in view', async ({ server, openApp }) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  await host.patch(`/api/meetups/${meetup.id}`, { note: '빨간 모자' });
  const walk = await host.host({ title: '한강 저녁 산책', category: 'walk' });
  await guest.join(walk);
  const page = await openApp({ as: guest, path });
  await write(page, '안녕하세요');
  await page.getByLabel('1 yet to read').waitFor();

  await say(host, walk, '우산 챙기세요');
  const shown = await banner(page, '우산 챙기세요').boundingBox();
  const plan = await page.getByTestId('plan').boundingBox();
  expect(shown.y).toBeGreaterThanOrEqual(plan.y + plan.height);
});

test('the composer is one line high and grows, also without field-sizing', async ({
  server,
  openApp,
}) => {
  const { host, path } = await seatTwo(server);
  const beforeLoad = (page) =>
    page.addInitScript(() => {
      const supports = CSS.supports;
      CSS.supports = (...query) => query[0] !== 'field-sizing' && supports(...query);
    });
  const page = await openApp({ as: host, path, beforeLoad });
  const box = field(page, 'Message');
  await box.evaluate((node) => (node.style.fieldSizing = 'fixed'));
  const heightWith = async (text) => {
    await box.fill(text);
    return (await box.boundingBox()).height;
  };
  expect(await heightWith('하나')).toBe(44);
  expect(await heightWith('하나\n둘\n셋')).toBeGreaterThan(80);
  expect(await heightWith('')).toBe(44);
});
