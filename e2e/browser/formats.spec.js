import { FORMAT_2, FORMATS, serveRestored } from '../formats/restore.js';
import { composerOf, messageOf, storedTexts } from './support/chatRoom.js';
import { button, openTab, shown } from './support/controls.js';
import { test as base, expect } from './support/fixtures.js';

const testOn = (format) =>
  base.extend({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here
    server: async ({}, provide) => {
      const server = await serveRestored(format);
      await provide(server);
      await server.close();
    },
  });

/** Runs in the page, before the app. */
function fillStorage({ phoneStorage, phoneFiles = {} }) {
  Object.assign(localStorage, phoneStorage);
  for (const [database, stores] of Object.entries(phoneFiles)) {
    indexedDB.open(database).onupgradeneeded = ({ target }) => {
      for (const [name, files] of Object.entries(stores)) {
        const store = target.result.createObjectStore(name);
        for (const [key, base64] of Object.entries(files)) {
          store.put(Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)).buffer, key);
        }
      }
    };
  }
}

/** The guest's phone as that release left it. It has no network while `line.isCutOff`. */
const storedPhone = ({ people, phoneStorage, phoneFiles, recordedAt }, line) => ({
  as: people.guest,
  async beforeLoad(phone) {
    await phone.clock.install({ time: Date.parse(recordedAt) + 60_000 });
    await phone.addInitScript(fillStorage, { phoneStorage, phoneFiles });
    await phone.route('**/api/**', (route) => (line.isCutOff ? route.abort() : route.fallback()));
    await phone.routeWebSocket(/socket\.io/, (socket) =>
      line.isCutOff ? socket.close() : socket.connectToServer()
    );
  },
});

for (const format of FORMATS) {
  testOn(format)(
    `a phone of format ${format.version} opens signed in, with its lists, draft and unsent message`,
    async ({ server, openApp }) => {
      const line = { isCutOff: true };
      const page = await openApp(storedPhone(format, line));

      await expect(shown(page, '퇴근하고 커피 한잔').first()).toBeVisible();
      await openTab(page, 'Chats');
      await expect(shown(page, '지난 칼국수 모임')).toBeVisible();
      await shown(page, '보내지 못한 말').click();
      await expect(composerOf(page)).toHaveValue('쓰다 만 글');
      await expect(messageOf(page, '보내지 못한 말')).toBeAttached();
      await page.getByTestId('timeline').hover();
      await page.mouse.wheel(0, -3000);
      await expect(messageOf(page, '어서 오세요')).toBeAttached();
      await expect(page.getByText('차단된 사람의 말')).toHaveCount(0);
      await expect(page.getByRole('alertdialog')).toHaveCount(0);

      line.isCutOff = false;
      await expect(shown(page, /^Offline/)).toHaveCount(0, { timeout: 45_000 });
      await button(messageOf(page, '보내지 못한 말'), 'Retry').click();
      const host = server.caller(format.people.host.token);
      const room = { id: format.meetups.live };
      await expect.poll(() => storedTexts(host, room)).toContain('보내지 못한 말');
      await expect(composerOf(page)).toHaveValue('쓰다 만 글');
    }
  );
}

const test = testOn(FORMAT_2);
const { people, meetups } = FORMAT_2;

test('a photo that format 2 left unsent can still be sent', async ({ server, openApp }) => {
  server.clock.advance(60_000);
  const page = await openApp({ ...storedPhone(FORMAT_2, {}), path: `/m/${meetups.live}/chat` });
  await expect(button(page, 'Retry')).toHaveCount(2);
  await button(
    page.getByTestId('message').filter({ hasNotText: '보내지 못한 말' }),
    'Retry'
  ).click();
  const host = server.caller(people.host.token);
  await expect
    .poll(async () => (await host.get(`/api/meetups/${meetups.live}/messages`)).items.at(-1))
    .toMatchObject({ kind: 'photo', senderId: people.guest.id });
});

test('an edit that format 2 left unsaved is still in its form', async ({ openApp }) => {
  const path = `/meetup-form?meetupId=${meetups.soon}`;
  const page = await openApp({ ...storedPhone(FORMAT_2, {}), path });
  await expect(page.getByRole('textbox').first()).toHaveValue('고치다 만 제목');
});
