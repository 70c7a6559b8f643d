import { expect, test } from '@playwright/test';
import { seoulDate } from '../../rules/seoulTime.js';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { launchBeongae, runBeongae } from '../../server/testing/processes.js';
import { publicData } from '../../server/testing/publicData.js';
import { openPhone } from '../browser/support/browser.js';
import { messageOf, write } from '../browser/support/chatRoom.js';
import { button, field, openTab, shown } from '../browser/support/controls.js';
import { pickPlace, TITLE } from '../browser/support/meetups.js';
import { signUp } from '../browser/support/signUp.js';

// Both stand in 망원1동. The guest is about 300 m from 망원역.
const HOST = { phone: '010-2345-0001', nickname: '밤산책', fix: { lat: 37.554, lng: 126.903 } };
const GUEST = { phone: '010-2345-0002', nickname: '하늘', fix: { lat: 37.5556, lng: 126.9068 } };

let server;
test.afterEach(() => server?.stop());

/** For comparing the screens by eye, once any toast has gone. */
async function photograph(page, name) {
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
}

async function signUpAndVerify(browser, { fix, ...person }) {
  const page = await openPhone(browser, server.url, { fix });
  await signUp(page, person);
  await expect(shown(page, /^망원1동$/).first()).toBeVisible();
  await expect(shown(page, 'You are in 마포구')).toBeVisible();
  await photograph(page, 'verify');
  await button(page, 'Verify').click();
  await expect(shown(page, 'No meetups nearby yet')).toBeVisible();
  return page;
}

/** This server runs on the real clock, and late in Seoul's evening the next hour is tomorrow's. */
async function findCard(page) {
  const crossesMidnight = seoulDate(Date.now() + HOUR_MS + 5 * MINUTE_MS) !== seoulDate(Date.now());
  if (crossesMidnight) await button(page, 'Next 2 h').click();
  return page.getByRole('button', { name: TITLE });
}

async function say(speaker, listener, text) {
  await write(speaker, text);
  await expect(messageOf(listener, text)).toBeVisible();
}

test('two new neighbors verify, meet and chat, and it all outlives a restart', async ({
  browser,
}) => {
  test.slow();
  const env = {
    DATA_DIR: test.info().outputPath('data'),
    BOUNDARIES: publicData('boundaries/2025'),
  };
  const imported = await runBeongae(['import', 'places', publicData('places/stations.csv')], env);
  expect(imported.code, imported.output).toBe(0);
  server = await launchBeongae(['demo', '--empty'], env);

  const host = await signUpAndVerify(browser, HOST);
  const guest = await signUpAndVerify(browser, GUEST);

  await test.step('the host creates a cafe meetup for an hour from now, for 4', async () => {
    await button(host, 'Create').first().click();
    await host.getByRole('radio', { name: 'Cafes' }).click();
    await field(host, 'Title').fill(TITLE);
    await button(host, 'In 1 h').click();
    await pickPlace(host, '망원', '망원역');
    await button(host, 'Add an exit or floor to the name').click();
    await field(host, 'Rename this place').fill('망원역 2번 출구');
    await field(host, 'Description').fill(
      '한 시간만 가볍게 이야기해요. 처음 오시는 분도 환영합니다.'
    );
    await photograph(host, 'create');
    await button(host, 'Create meetup').click();
    await button(host, 'Open chat').click();
  });

  await test.step('the guest sees it on Home, and joins', async () => {
    const card = await findCard(guest);
    await expect(card).toContainText('1/4');
    await expect(card).toContainText('~0.5 km');
    await photograph(guest, 'home');
    await card.click();
    await expect(shown(guest, 'Host · 망원1동')).toBeVisible();
    await photograph(guest, 'detail');
    await button(guest, 'Join').click();
    await button(guest, 'Open chat').click();
    await expect(shown(host, '하늘 joined').first()).toBeVisible();
  });

  await test.step('they chat live', async () => {
    await say(host, guest, '어서 오세요! 출구 앞에서 봬요');
    await say(guest, host, '네, 지금 출발해요');
    await photograph(guest, 'chat');
  });

  await test.step('after a restart, all of it is still there', async () => {
    await server.stop();
    server = await launchBeongae(['demo', '--empty'], { ...env, PORT: server.port });
    // With the phone's caches gone, whatever shows must come from the server.
    const token = await guest.evaluate(() => sessionStorage.getItem('beongae.token'));
    await guest.context().close();
    const again = await openPhone(browser, server.url, { as: { token }, fix: GUEST.fix });

    await expect(await findCard(again)).toContainText('2/4');
    await openTab(again, 'My page');
    await expect(shown(again, '망원1동').first()).toBeVisible();
    await openTab(again, 'Chats');
    await again.getByRole('button', { name: '네, 지금 출발해요' }).click();
    await expect(shown(again, '어서 오세요! 출구 앞에서 봬요')).toBeVisible();
    await say(again, host, '다 왔어요');
    await Promise.all([again, host].map((page) => page.context().close()));
  });
});
