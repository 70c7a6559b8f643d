import { centerOf } from '../../rules/distance.js';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { sampleDongs } from '../../server/testing/sampleDongs.js';
import { MANGWON } from '../../server/testing/people.js';
import { setClockToNoon } from '../../server/testing/plantMeetups.js';
import { banner, button, confirm, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { advanceClocks, chooseFromMenu, detailPath } from './support/meetups.js';
import { signInByCode } from './support/signUp.js';

const FAR_DONG = sampleDongs()['대흥동'];
const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

const copied = (page) => page.evaluate(() => navigator.clipboard.readText());

async function hosted(server, overrides) {
  const host = await server.person({ nickname: '밤산책' });
  const meetup = await host.host(overrides);
  const read = () => host.get(`/api/meetups/${meetup.id}`);
  return { host, meetup, read, path: detailPath(meetup) };
}

test('acceptance 6: Meetup fills up', async ({ server, openApp }) => {
  const { read, path } = await hosted(server, { maxParticipants: 2 });
  const second = await openApp({ as: await server.person(), path });
  const third = await openApp({ as: await server.person(), path });
  await expect(button(third, 'Join')).toBeEnabled();
  await expect(shown(third, /^New/)).toBeVisible();
  await expectAccessible(third);

  await button(second, 'Join').click();
  await expect(button(second, 'Open chat')).toBeVisible();
  await expect(button(third, 'Full')).toBeDisabled();
  expect(await read()).toMatchObject({ status: 'full', participantCount: 2 });

  await chooseFromMenu(second, 'Leave meetup');
  await confirm(second, 'Leave meetup');
  await expect(button(second, 'Join')).toBeEnabled();
  await expect(button(third, 'Join')).toBeEnabled();
});

test('acceptance 7: Approval flow', async ({ server, openApp }) => {
  const { host, path } = await hosted(server, { approvalRequired: true });
  const hostPage = await openApp({ as: host, path });
  const page = await openApp({ as: await server.person({ nickname: '라떼' }), path });
  await button(page, 'Request to join').click();
  await expect(button(page, 'Pending')).toBeDisabled();

  await hostPage.getByRole('button', { name: /1 person is waiting/ }).click();
  const request = hostPage.getByRole('group', { name: '라떼' });
  await expect(request).toBeVisible();
  await expectAccessible(hostPage);
  await button(request, 'Approve').click();

  await expect(banner(page, 'Your request was approved')).toBeVisible();
  await expect(button(page, 'Open chat')).toBeVisible();
  await expect(shown(hostPage, 'No requests waiting')).toBeVisible();
});

test('a request can be withdrawn and made again, but not after a rejection', async ({
  server,
  openApp,
}) => {
  const { host, path } = await hosted(server, { approvalRequired: true });
  const hostPage = await openApp({ as: host, path: `${path}/requests` });
  const page = await openApp({ as: await server.person(), path });

  await button(page, 'Request to join').click();
  await expect(button(hostPage, 'Approve')).toBeVisible();
  await button(page, 'Withdraw request').click();
  await confirm(page, 'Withdraw request');
  await expect(shown(hostPage, 'No requests waiting')).toBeVisible();

  await button(page, 'Request to join').click();
  await button(hostPage, 'Reject').click();
  await confirm(hostPage, 'Reject');
  await expect(page.getByRole('status')).toContainText('not accepted');
  await expect(button(page, 'Request to join')).toBeDisabled();
});

test('the host removes a guest, then cancels, and each sees it live', async ({
  server,
  openApp,
}) => {
  const { host, meetup, read, path } = await hosted(server);
  const guest = await server.person({ nickname: '라떼' });
  await guest.join(meetup);
  const page = await openApp({ as: guest, path });
  const hostPage = await openApp({ as: host, path });
  await expect(button(hostPage, '라떼')).toBeVisible();

  await chooseFromMenu(hostPage, 'Remove a member');
  await button(hostPage, 'Remove 라떼').click();
  await confirm(hostPage, 'Remove');
  await expect(page.getByRole('status')).toContainText('no longer in this meetup');
  await expect(shown(hostPage, '1/4 · 3 seats left')).toBeVisible();

  await chooseFromMenu(hostPage, 'Cancel meetup');
  await button(hostPage.getByRole('dialog', { name: 'Cancel this' }), 'Cancel meetup').click();
  await expect(button(page, 'Cancelled')).toBeDisabled();
  expect(await read()).toMatchObject({ status: 'cancelled' });
});

test('the button follows the clock to In progress and Ended', async ({ server, openApp }) => {
  const { path } = await hosted(server);
  const beforeLoad = (opening) => opening.clock.install();
  const page = await openApp({ as: await server.person(), path, beforeLoad });
  await expect(button(page, 'Join')).toBeEnabled();

  for (const label of ['In progress', 'Ended']) {
    server.clock.advance(HOUR_MS + MINUTE_MS);
    await page.clock.fastForward(HOUR_MS + MINUTE_MS);
    await expect(button(page, label)).toBeDisabled();
  }
});

test('a visitor whose current dong qualifies verifies it right there, and joins', async ({
  server,
  openApp,
}) => {
  const { path } = await hosted(server);
  const visitor = await server.person({ neighborhoods: [FAR_DONG] });
  const atHome = await openApp({ as: visitor, fix: centerOf(FAR_DONG), path });
  await expect(atHome.getByRole('status')).toContainText("outside your neighborhood's range");
  await expect(button(atHome, 'Join')).toBeDisabled();

  const page = await openApp({ as: visitor, fix: centerOf(MANGWON), path });
  await button(page, 'Verify 망원1동').click();
  await button(page, 'Verify').click();
  await button(page, 'Join').click();
  await expect(button(page, 'Open chat')).toBeVisible();
});

test('a blocker is warned before joining, and a blocked host is unavailable', async ({
  server,
  openApp,
}) => {
  const { host, meetup, read, path } = await hosted(server);
  const [blocker, blocked] = [await server.person(), await server.person()];
  await blocked.join(meetup);
  await blocker.put(`/api/blocks/${blocked.id}`);
  const page = await openApp({ as: blocker, path });

  await expect(shown(page, '밤산책')).toBeVisible();
  await expect(shown(page, 'Someone you blocked')).toHaveCount(0);
  await button(page, 'Join').click();
  await confirm(page, 'Not now');
  expect(await read()).toMatchObject({ participantCount: 2 });
  await button(page, 'Join').click();
  await confirm(page, 'Join anyway');
  await expect(button(page, 'Open chat')).toBeVisible();

  await host.put(`/api/blocks/${blocker.id}`);
  await expect(shown(page, 'This meetup is unavailable')).toBeVisible();
  await expect(shown(page, meetup.title)).toHaveCount(0);
});

test('a shared link opens the meetup after sign-in; a damaged one is unavailable', async ({
  server,
  openApp,
}) => {
  const { host, meetup, path } = await hosted(server, { placeAddress: '마포구 포은로8길 14' });
  const hostPage = await openApp({ as: host, path, ...CLIPBOARD });
  await expect(shown(hostPage, meetup.placeAddress)).toBeVisible();
  await button(hostPage, 'Copy address').click();
  await expect.poll(() => copied(hostPage)).toBe(meetup.placeAddress);
  await button(hostPage, 'Share').click();
  await expect.poll(() => copied(hostPage)).toBe(server.url + path);

  await server.person({ phone: '+821023456789' });
  const page = await openApp({ path: await copied(hostPage) });
  await signInByCode(page, '010-2345-6789');
  await expect(page.getByRole('heading', { name: meetup.title })).toBeVisible();

  await page.goto(path.slice(0, -3));
  await expect(shown(page, 'This meetup is unavailable')).toBeVisible();
  await button(page, 'See meetups nearby').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a tapped card draws with no answer from the server, and Join waits for one', async ({
  server,
  openApp,
}) => {
  setClockToNoon(server);
  const { meetup } = await hosted(server);
  const page = await openApp({ as: await server.person() });
  const card = page.getByRole('button', { name: meetup.title });
  await expect(card).toBeVisible();

  await page.context().setOffline(true);
  await card.click();
  await expect(page.getByRole('heading', { name: meetup.title })).toBeVisible();
  await expect(shown(page, '1/4 · 3 seats left')).toBeVisible();
  await expect(shown(page, /^Offline/)).toBeVisible();
  await expect(button(page, 'Join')).toBeDisabled();

  await page.context().setOffline(false);
  await expect(shown(page, '밤산책')).toBeVisible();
  await button(page, 'Join').click();
  await expect(button(page, 'Open chat')).toBeVisible();
});

test('the limit of three lifts when one of them ends', async ({ server, openApp }) => {
  const [me, host] = [await server.person(), await server.person()];
  const inMinutes = (minutes) => new Date(server.clock.now() + minutes * 60_000).toISOString();
  const first = await me.host({ startAt: inMinutes(20), durationMin: 30 });
  await me.host();
  await me.host();
  const fourth = await host.host();
  server.clock.set(Date.parse(first.startAt) + 30 * 60_000 - 60_000);
  const page = await openApp({ as: me, path: detailPath(fourth) });
  await expect(button(page, 'See my meetups')).toBeVisible();

  await advanceClocks(server, page, 70_000);
  await expect(button(page, 'Join')).toBeEnabled();
});
