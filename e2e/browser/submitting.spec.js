import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { globSync } from 'tinyglobby';
import { ACCOUNT_FORMS } from './support/accountForms.js';
import { seatTwo } from './support/chatRoom.js';
import { button, shown } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { MEETUP_FORMS } from './support/meetupForms.js';

/**
 * Every form and dialog that sends something. `file` is its component, `at(scene)` gives the options
 * of `openApp`, and `fill(page, scene)` leads up to the button `submit`, which sends a request to
 * `path`. The text `done` shows once it has worked. Where the app cannot look up what came of a lost
 * answer, the member taps `again`.
 */
const FORMS = { ...ACCOUNT_FORMS, ...MEETUP_FORMS };

const CONTROLS =
  'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=link]';
const LIVE = `:is(${CONTROLS}):not(:disabled, [aria-disabled=true], [readonly])`;

const dialogsOf = (page) => page.locator('[role=dialog], [role=alertdialog]');

/** Holds the next write to `path`. The function that this resolves to gives its route, once it came. */
async function holdNextWrite(page, path) {
  let held;
  await page.route(path, (route) => {
    if (held || route.request().method() === 'GET') return route.fallback();
    held = route;
  });
  return () => held;
}

async function expectLocked(page) {
  const dialogCount = await dialogsOf(page).count();
  const form = dialogCount > 0 ? dialogsOf(page).last() : page;
  await expect(form.locator(LIVE).filter({ visible: true, hasNotText: 'Call 112' })).toHaveText([]);
  await page.keyboard.press('Escape');
  // The backdrop of a dialog, or a screen's Back, beside any banner.
  await page.mouse.click(8, 24);
  expect(await dialogsOf(page).count()).toBe(dialogCount);
  await expect(form.locator('[aria-busy=true]').last()).toBeVisible();
}

for (const [name, { at, fill, submit, path, again, done }] of Object.entries(FORMS)) {
  test(`${name}: locked while its request is held, and right when its answer is lost`, async ({
    server,
    openApp,
  }) => {
    const scene = { server, ...(await seatTwo(server)) };
    const page = await openApp(await at?.(scene));
    if (submit) await fill(page, scene);
    const held = await holdNextWrite(page, path);
    await (submit ? button(page, submit).last().click() : fill(page, scene));
    await expect.poll(() => Boolean(held())).toBe(true);
    await expectLocked(page);

    expect((await held().fetch()).ok()).toBe(true);
    await held().abort();
    const error = shown(page, 'Cannot reach the server');
    if (again) {
      await expect(error).toBeVisible();
      await button(page, again).last().click();
    }
    await expect(shown(page, done).first()).toBeVisible();
    await expect(dialogsOf(page)).toHaveCount(0);
    if (!again) expect(await error.count()).toBe(0);
  });
}

test('every form and dialog that submits is walked', () => {
  const submits = (source) =>
    /<(FormScreen|Sheet|ConfirmDialog)\b/.test(source) && /\bloading[=:]/.test(source);
  const walked = Object.values(FORMS).map(({ file }) => file);
  const missing = globSync('app/components/!(common)/**/!(*.test).jsx')
    .filter((file) => submits(readFileSync(file, 'utf8')))
    .map((file) => basename(file, '.jsx'))
    // Its spinner is for reading the location, outside its dialog.
    .filter((file) => !walked.includes(file) && file !== 'LocationProblem');
  expect(missing).toEqual([]);
});

test('a line that dies silently shows as offline within 20 s', async ({ server, openApp }) => {
  const line = { isDead: false, isUp: false };
  async function beforeLoad(phone) {
    await phone.clock.install();
    await phone.route('**/api/**', (route) => line.isDead || route.fallback());
    await phone.routeWebSocket(/socket\.io/, (socket) => {
      if (line.isDead) return;
      socket.connectToServer().onMessage((frame) => line.isDead || socket.send(frame));
    });
    phone.on('response', (response) => (line.isUp ||= response.url().includes('catch-up')));
  }
  const page = await openApp({ as: await server.person(), beforeLoad });
  await expect.poll(() => line.isUp).toBe(true);
  line.isDead = true;
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.clock.runFor(15_000);
  await expect(shown(page, /^Offline/)).toBeVisible();
});
