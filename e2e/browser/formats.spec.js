import { FORMAT_1, serveRestored } from '../formats/restore.js';
import { composerOf, messageOf, storedTexts } from './support/chatRoom.js';
import { openTab, shown, tap } from './support/controls.js';
import { test as base, expect } from './support/fixtures.js';

const { people, meetups, phoneStorage, recordedAt } = FORMAT_1;

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here
  server: async ({}, provide) => {
    const server = await serveRestored(FORMAT_1);
    await provide(server);
    await server.close();
  },
});

test('a phone of format 1 opens signed in, with its lists, draft and unsent message', async ({
  server,
  openApp,
}) => {
  let isCutOff = true;
  const page = await openApp({
    as: people.guest,
    beforeLoad: async (phone) => {
      await phone.clock.install({ time: Date.parse(recordedAt) + 60_000 });
      await phone.addInitScript((rows) => Object.assign(localStorage, rows), phoneStorage);
      await phone.route('**/api/**', (route) => (isCutOff ? route.abort() : route.fallback()));
      await phone.routeWebSocket(/socket\.io/, (line) =>
        isCutOff ? line.close() : line.connectToServer()
      );
    },
  });

  await expect(shown(page, '퇴근하고 커피 한잔').first()).toBeVisible();
  await openTab(page, 'Chats');
  await expect(shown(page, '지난 칼국수 모임')).toBeVisible();
  await shown(page, '보내지 못한 말').click();
  await expect(composerOf(page)).toHaveValue('쓰다 만 글');
  await expect(messageOf(page, '어서 오세요')).toBeAttached();
  await expect(messageOf(page, '보내지 못한 말')).toBeAttached();
  await expect(page.getByText('차단된 사람의 말')).toHaveCount(0);
  await expect(page.getByRole('alertdialog')).toHaveCount(0);

  isCutOff = false;
  await expect(shown(page, /^Offline/)).toHaveCount(0, { timeout: 45_000 });
  await tap(page, 'Retry');
  const host = server.caller(people.host.token);
  await expect.poll(() => storedTexts(host, { id: meetups.live })).toContain('보내지 못한 말');
  await expect(composerOf(page)).toHaveValue('쓰다 만 글');
});
