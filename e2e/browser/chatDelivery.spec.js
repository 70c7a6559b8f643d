import {
  composerOf,
  messageOf,
  say,
  seatTwo,
  sendButtonOf,
  storedTexts,
  weakLine,
  write,
} from './support/chatRoom.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test('acceptance 8: Live chat', async ({ server, openApp }) => {
  const { host, guest, path } = await seatTwo(server);
  const [hostPage, guestPage] = [
    await openApp({ as: host, path }),
    await openApp({ as: guest, path }),
  ];
  await expect(hostPage.getByText('하늘 joined')).toBeVisible();

  await composerOf(guestPage).fill('지금 출발해요');
  await expect(hostPage.getByText('하늘 is typing…')).toBeVisible();
  await sendButtonOf(guestPage).click();
  await expect(messageOf(hostPage, '지금 출발해요')).toBeVisible({ timeout: 2000 });
  await expect(composerOf(guestPage)).toHaveValue('');
  await expect(composerOf(guestPage)).toBeFocused();
  await expectAccessible(hostPage);
});

test('the list, its badge and the read mark follow the reader', async ({ server, openApp }) => {
  const { host, guest, path } = await seatTwo(server);
  const hostPage = await openApp({ as: host, path });
  const guestPage = await openApp({ as: guest, path: '/chats' });
  const otherDevice = await openApp({ as: guest, path: '/chats' });

  await write(hostPage, '어서 오세요');
  await expect(hostPage.getByLabel('1 yet to read')).toBeVisible();
  const unreadRow = { name: /1 unread, 밤산책: 어서 오세요/ };
  await expect(otherDevice.getByRole('button', unreadRow)).toBeVisible();
  await expect(otherDevice.getByRole('tab', { name: /Chats/ })).toContainText('1');
  await expectAccessible(otherDevice);

  await guestPage.getByRole('button', unreadRow).click();
  await expect(hostPage.getByLabel('1 yet to read')).toBeHidden();
  await expect(otherDevice.getByRole('tab', { name: /Chats/ })).not.toContainText('1');
});

test('a message in another room raises a banner that opens it', async ({ server, openApp }) => {
  const { host, guest, path } = await seatTwo(server);
  const walk = await host.host({ title: '한강 저녁 산책', category: 'walk' });
  await guest.join(walk);
  const page = await openApp({ as: guest, path });
  await write(page, '연결됐어요');
  await expect(page.getByLabel('1 yet to read')).toBeVisible();

  await page.getByRole('button', { name: 'Members and settings' }).click();
  await say(host, walk, '우산 챙기세요');
  await page.getByRole('alert').filter({ hasText: '밤산책: 우산 챙기세요' }).click();
  await expect(page.getByRole('heading', { name: '한강 저녁 산책' })).toBeVisible();
  await expect(messageOf(page, '우산 챙기세요')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('offline, the draft and the plan stay, and what was missed follows', async ({
  server,
  openApp,
}) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  const page = await openApp({ as: guest, path });
  await composerOf(page).fill('지하철이에요');

  await page.context().setOffline(true);
  await expect(page.getByRole('alert').filter({ hasText: 'Offline' }).last()).toBeVisible();
  await expect(sendButtonOf(page)).toBeDisabled();
  await composerOf(page).press('Enter');
  await expect(page.getByTestId('plan')).toContainText(meetup.placeName);
  await server.restart();
  await say(host, meetup, '하나', '둘');

  await page.context().setOffline(false);
  await expect(messageOf(page, '둘')).toBeVisible();
  await expect(composerOf(page)).toHaveValue('지하철이에요');
  await sendButtonOf(page).click();
  await expect.poll(() => storedTexts(host, meetup)).toEqual(['하나', '둘', '지하철이에요']);
});

test('history and the draft open with no server to ask', async ({ server, openApp }) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  await say(host, meetup, '2번 출구예요');
  const page = await openApp({ as: guest, path });
  await expect(messageOf(page, '2번 출구예요')).toBeVisible();
  await composerOf(page).fill('쓰다 만 글');
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toMatch(/^(?=.*쓰다 만 글)(?=.*2번 출구예요)/);

  await page.route('**/api/**', (request) => request.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await expect(messageOf(page, '2번 출구예요')).toBeVisible();
  await expect(composerOf(page)).toHaveValue('쓰다 만 글');
});

test('an unanswered message fails after 30 s, and Retry sends it once', async ({
  server,
  openApp,
}) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  const line = weakLine();
  const page = await openApp({ as: guest, path, beforeLoad: line.beforeLoad });
  const message = messageOf(page, '들리나요?');

  await write(page, '들리나요?');
  await expect(message).toContainText('Sending');
  await page.clock.fastForward(15_000);
  await expect(message).toContainText('Sending');
  await page.clock.fastForward(15_000);
  await expect(message).toContainText('Not sent');

  line.swallows = false;
  await page.reload();
  await expect(message).toContainText('Not sent');
  expect(await storedTexts(host, meetup)).toEqual([]);
  await message.getByRole('button', { name: 'Retry' }).click();
  await expect(message.getByLabel('1 yet to read')).toBeVisible();
  expect(await storedTexts(host, meetup)).toEqual(['들리나요?']);
});

test('a Hangul syllable in composition is sent whole and leaves nothing', async ({
  server,
  openApp,
}) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  const page = await openApp({ as: guest, path });
  const ime = await page.context().newCDPSession(page);
  const commit = (text) => ime.send('Input.insertText', { text });
  async function compose(...steps) {
    for (const text of steps) {
      await ime.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
    }
  }

  await composerOf(page).click();
  await compose('ㅇ', '아', '안');
  await commit('안');
  await compose('ㄴ', '녀', '녕');
  await sendButtonOf(page).click();
  await expect(composerOf(page)).toHaveValue('');

  // Enter in mid-composition comes twice: once for the IME, then as itself.
  await compose('ㄴ', '네');
  await ime.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await commit('네');
  await page.keyboard.press('Enter');
  await expect(composerOf(page)).toHaveValue('');

  await commit('위');
  await page.keyboard.press('Shift+Enter');
  await commit('아래');
  await page.keyboard.press('Enter');
  await expect.poll(() => storedTexts(host, meetup)).toEqual(['안녕', '네', '위\n아래']);
});

test('a burst of messages breaks neither an open room nor Home', async ({ server, openApp }) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  const third = await server.person();
  await third.join(meetup);
  const [room, home] = [await openApp({ as: guest, path }), await openApp({ as: third })];
  const chatsTab = home.getByRole('tab', { name: /^Chats/ });
  await say(host, meetup, '시작');
  await expect(messageOf(room, '시작')).toBeVisible();
  await expect(chatsTab).toContainText('1');

  await say(host, meetup, ...Array.from({ length: 150 }, (_, index) => `말 ${index + 1}`));
  await expect(messageOf(room, '말 150')).toBeVisible();
  await expect(chatsTab).toHaveAccessibleName('Chats, 151 unread');
});
