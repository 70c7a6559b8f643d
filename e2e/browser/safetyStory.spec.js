import { MINUTE_MS } from '../../rules/time.js';
import { sendReport } from './support/account.js';
import { composerOf, messageOf, say, write } from './support/chatRoom.js';
import { banner, button, confirm, openTab, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { detailPath } from './support/meetups.js';

const SHIELD = 'Block, report or leave';
const named = (page, name) => page.getByRole('button', { name }).filter({ visible: true });
const radio = (page, name) => page.getByRole('radio', { name });
const chatPath = (meetup) => `${detailPath(meetup)}/chat`;

async function gather(server) {
  // Home opens on Today, so the server's clock is set to noon in Seoul.
  server.clock.set('2030-05-14T12:00:00+09:00');
  const host = await server.person({ nickname: '밤산책', gender: 'f' });
  const she = await server.person({ nickname: '하늘', gender: 'f' });
  const he = await server.person({ nickname: '그림자', gender: 'm' });
  const meetup = await host.host();
  for (const guest of [she, he]) await guest.join(meetup);
  return { host, she, he, meetup };
}

test('she gets out in four taps, is heard, and he loses his seat', async ({ server, openApp }) => {
  const { she, he, meetup } = await gather(server);
  const [hers, his] = await Promise.all(
    [she, he].map((as) => openApp({ as, path: chatPath(meetup) }))
  );
  const desk = await openApp({ as: await server.person({ role: 'moderator' }), path: '/me' });
  await write(his, '집이 어딘지 알아요');
  await say(he, meetup, ...'abcdefg');
  await expect(messageOf(hers, '집이 어딘지 알아요')).toBeVisible();

  await tap(hers, SHIELD);
  await tap(hers, 'Block 그림자');
  await radio(hers, 'Harassment').click();
  await expect(hers.getByRole('dialog')).toContainText(/Call 112.*Even when blocked/);
  await expectAccessible(hers);
  await tap(hers, 'Block, report and leave');
  await expect(banner(hers, 'Report sent · Blocked · You left')).toBeVisible();
  await expect(shown(his, '하늘 left')).toBeVisible();
  await expect(shown(his, /block|report/i)).toHaveCount(0);

  await named(desk, /Moderation.*1 waiting/).click();
  const report = desk.getByRole('article');
  await expect(report).toContainText(RegExp(`${meetup.title}.*집이 어딘지 알아요`));
  await tap(report, 'Suspend 7 days');
  await expect(desk.getByRole('checkbox', { name: 'free their seats' })).toBeChecked();
  await tap(desk.getByRole('dialog'), 'Suspend');
  await expect(banner(hers, 'reviewed your report and took action')).toBeVisible();
  await expect(his.getByRole('alertdialog')).toContainText('Reason: Harassment');
  await confirm(his, 'Close');
  await expect(messageOf(his, '집이 어딘지 알아요')).toHaveCount(0);

  await hers.goto('/');
  await openTab(hers, 'My page');
  await named(hers, 'My meetups').click();
  await radio(hers, 'Left').click();
  await named(hers, meetup.title).click();
  await expect(named(hers, /밤산책|그림자/)).toHaveCount(2);
  await expectAccessible(hers);
  await radio(hers, 'Messages').click();
  const threat = hers.getByRole('group', { name: '그림자' }).last();
  await expect(threat).not.toContainText('집이 어딘지 알아요');
  await tap(threat, 'Show this blocked message');
  await expect(threat).toContainText('집이 어딘지 알아요');
  await expectAccessible(hers);
  await tap(threat, 'Report this message');
  await sendReport(hers, 'Harassment');
  await expect(report).toHaveText([/Suspended until/, /Reported집이 어딘지 알아요/]);
});

/** She has blocked him and left, and is now a guest at a walk. */
async function moveOn(server) {
  const { host, she, he, meetup } = await gather(server);
  await she.put(`/api/blocks/${he.id}`);
  await she.post(`/api/meetups/${meetup.id}/leave`);
  const startAt = new Date(server.clock.now() + 50 * MINUTE_MS).toISOString();
  const walk = await host.host({ title: '강변 점심 산책', startAt });
  await she.join(walk);
  return { host, she, he, walk };
}

test('he cannot see where she goes next, even if he blocks her back', async ({
  server,
  openApp,
}) => {
  const { host, she, he, walk } = await moveOn(server);
  await he.put(`/api/blocks/${she.id}`);
  const womenOnly = await host.host({ title: '여자끼리 달리기', genderLimit: 'f' });
  await she.join(womenOnly);
  const his = await openApp({ as: he });
  for (const next of [walk, womenOnly]) {
    await named(his, next.title).click();
    await expect(shown(his, "Only members see the guests' names.")).toBeVisible();
    expect(await his.content()).not.toMatch(RegExp(`하늘|${she.id}`));
    await expect(shown(his, /blocked/i)).toHaveCount(0);
    await tap(his, 'Back');
  }
});

test('if he joins her by chance she is told at once, and the host removes him', async ({
  server,
  openApp,
}) => {
  const { host, she, he, walk } = await moveOn(server);
  const his = await openApp({ as: he });
  const hers = await openApp({ as: she, path: chatPath(walk) });
  await tap(hers, 'On my way');
  await named(his, walk.title).click();
  await tap(his, 'Join');
  await expect(shown(hers, /you blocked/i).first()).toBeVisible();
  await tap(his, 'Open chat');
  await expect(composerOf(his)).toBeVisible();
  await expect(shown(hers, '하늘 on the way')).toBeVisible();
  await expect(shown(his, '하늘 on the way')).toHaveCount(0);

  const hosting = await openApp({ as: host, path: detailPath(walk) });
  await button(hers, 'Ask the host to remove them').first().click();
  await expect(shown(hosting, 'A guest asks you to remove 그림자').first()).toBeVisible();
  await tap(hosting, SHIELD);
  await radio(hosting, '그림자').click();
  await tap(hosting, 'Remove from meetup');
  await expect(composerOf(his)).toHaveCount(0);
  await expect(shown(hers, '2 people')).toBeVisible();
});

test('a failed report keeps its note, and holds up neither the block nor leaving', async ({
  server,
  openApp,
}) => {
  const { she, he } = await gather(server);
  const page = await openApp({ as: she, path: `/u/${he.id}` });
  await page.route('**/api/reports', (route) => route.fulfill({ status: 500 }), { times: 1 });
  await tap(page, 'Block');
  await radio(page, 'Harassment').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('계속 따라와요');
  await tap(page, 'Block, report and leave');
  await expect(page.getByRole('dialog')).toContainText('Blocked · You left');
  expect(await she.get('/api/me')).toMatchObject({ blockedIds: [he.id], activeMeetupIds: [] });
  await tap(page, 'Block, report and leave');
  await expect(banner(page, 'Report sent')).toBeVisible();
  const reports = await server.db.selectFrom('reports').select('note').execute();
  expect(reports).toEqual([{ note: '계속 따라와요' }]);
});
