import { composerOf, messageOf, seatTwo, write } from './support/chatRoom.js';
import { expect, test } from './support/fixtures.js';

const expectStored = (page, text) =>
  expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);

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
