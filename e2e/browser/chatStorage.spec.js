import { cameraPicture, openLibrary } from './support/chatMessages.js';
import { composerOf, messageOf, seatTwo, write } from './support/chatRoom.js';
import { button, confirm, tap } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

const expectStored = (page, text) =>
  expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);

/** How many photos wait in the account's IndexedDB. */
const countKeptPhotos = (page, { id }) =>
  page.evaluate(async (name) => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(globalThis.indexedDB.open(name));
    return resultOf(database.transaction('photos').objectStore('photos').count());
  }, `beongae:${id}:outbox`);

function fillStorage() {
  let filler = '';
  for (let step = 2 ** 23; step >= 1; step /= 2) {
    try {
      localStorage.setItem('beongae:other:shelf:tiles:filler', filler + 'x'.repeat(step));
      filler += 'x'.repeat(step);
    } catch {
      // Too much: the next step is smaller.
    }
  }
}

test('a draft outlasts what a second tab of the account writes', async ({ server, openApp }) => {
  const { host, guest, path } = await seatTwo(server);
  const walk = await host.host({ title: '한강 저녁 산책', category: 'walk' });
  await guest.join(walk);
  const page = await openApp({ as: guest, path });
  const opening = page.waitForEvent('popup');
  await page.evaluate((url) => void globalThis.open(url), `/m/${walk.id}/chat`);
  const secondTab = await opening;
  await composerOf(secondTab).waitFor();

  await composerOf(page).fill('쓰다 만 글');
  await expectStored(page, '쓰다 만 글');
  await expectStored(secondTab, '쓰다 만 글');
  await composerOf(secondTab).fill('다른 탭');
  await expectStored(page, '다른 탭');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).toContain('쓰다 만 글');
});

test('with the storage full, the chat works and a draft is kept', async ({ server, openApp }) => {
  const { host, guest, path } = await seatTwo(server);
  await guest.put(`/api/blocks/${(await server.person()).id}`);
  const page = await openApp({ as: guest, path: '/api/config' });
  await page.evaluate(fillStorage);
  await page.goto(path);
  await write(page, '가는 중이에요');
  await expect(messageOf(await openApp({ as: host, path }), '가는 중이에요')).toBeVisible();

  await composerOf(page).fill('쓰다 만 글');
  await expectStored(page, '쓰다 만 글');
  await page.reload();
  await expect(composerOf(page)).toHaveValue('쓰다 만 글');
});

test('a waiting photo outlasts a reload without its EXIF data, and goes with the sign-out', async ({
  server,
  openApp,
}) => {
  const { host, guest, path } = await seatTwo(server);
  const [page, other] = [await openApp({ as: guest, path }), await openApp({ as: host, path })];
  const downloads = [];
  other.on('request', (request) => request.url().endsWith('/photo') && downloads.push(request));
  const uploads = [];
  let isStalled = true;
  await page.route(/\/photos\?/, (upload) => {
    uploads.push(upload.request().postDataBuffer());
    return isStalled ? undefined : upload.continue();
  });
  const picture = await cameraPicture({ width: 2400, height: 1800 });
  await (
    await openLibrary(page)
  )(picture);
  await expect.poll(() => uploads.length).toBe(1);
  expect([picture.includes('Exif'), uploads[0].includes('Exif')]).toEqual([true, false]);

  isStalled = false;
  await page.reload();
  await expect(button(other, 'Photo from 하늘').locator('img')).toBeVisible();
  await expect.poll(() => countKeptPhotos(page, guest)).toBe(0);
  await write(other, '보여요');
  await expect(messageOf(page, '보여요')).toBeVisible();
  expect([uploads.length, downloads.length]).toEqual([2, 1]);

  isStalled = true;
  await (
    await openLibrary(page)
  )(picture);
  await expect.poll(() => countKeptPhotos(page, guest)).toBe(1);
  await page.goto('/me');
  await tap(page, 'Sign out');
  await confirm(page, 'Sign out');
  await expect.poll(() => countKeptPhotos(page, guest)).toBe(0);
});
