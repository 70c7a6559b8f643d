import { MINUTE_MS } from '../../rules/time.js';
import { reportOn, ruleOn, sendAs } from '../../server/testing/accounts.js';
import { sendReport } from './support/account.js';
import { banner, button, confirm, field, openTab, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { detailPath } from './support/meetups.js';

const named = (page, name) => page.getByRole('button', { name }).filter({ visible: true });
const confirmSheet = (page, name) => button(page.getByRole('dialog'), name).click();

// Home opens on Today, so the server's clock is set to noon in Seoul.
test.beforeEach(({ server }) => server.clock.set('2030-05-14T12:00:00+09:00'));

async function openModeration(server, openApp) {
  const page = await openApp({ as: await server.person({ role: 'moderator' }), path: '/me' });
  await named(page, 'Moderation').click();
  return page;
}

test('acceptance 9: Block hides meetups', async ({ server, openApp }) => {
  const host = await server.person({ nickname: '밤산책', bio: '강변을 걸어요' });
  await host.host({ title: '사라질 커피 모임' });
  const other = await server.person();
  await other.host({ title: '남아 있을 산책', placeLat: 37.549, placeLng: 126.914 });
  const page = await openApp({ as: await server.person() });
  await openTab(page, 'Map');
  await expect(named(page, '사라질 커피 모임')).toBeVisible();
  await openTab(page, 'Home');

  await named(page, '사라질 커피 모임').click();
  await named(page, '밤산책').first().click();
  await expect(shown(page, '강변을 걸어요')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Block').click();
  await confirmSheet(page, 'Block');
  await expect(button(page, 'Unblock')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'See meetups nearby').click();

  for (const tab of ['Home', 'Map']) {
    await openTab(page, tab);
    await expect(named(page, '남아 있을 산책')).toBeVisible();
    await expect(named(page, '사라질 커피 모임')).toHaveCount(0);
  }

  await openTab(page, 'My page');
  await button(page, 'Blocked users').click();
  await expect(shown(page, '밤산책')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Unblock').click();
  await expect(shown(page, 'You have not blocked anyone')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Home');
  await expect(named(page, '사라질 커피 모임')).toBeVisible();
});

test('acceptance 11: Suspension', async ({ server, openApp }) => {
  const [host, member] = [await server.person(), await server.person({ nickname: '라떼' })];
  const joined = await host.host();
  const another = await host.host({ title: '둘러볼 수 있는 모임' });
  await member.join(joined);
  await reportOn(host, 'user', member, { reason: 'harassment' });
  const page = await openApp({ as: member, path: `${detailPath(joined)}/chat` });
  await expect(field(page, 'Message')).toBeVisible();

  const moderation = await openModeration(server, openApp);
  await button(moderation, 'Suspend 7 days').click();
  await moderation.getByRole('checkbox', { name: 'free their seats', checked: true }).click();
  await confirmSheet(moderation, 'Suspend');
  await expect(shown(moderation, 'Suspended until May 21, 2030')).toBeVisible();

  await expect(page.getByRole('alertdialog')).toContainText(
    /suspended until May 21, 2030 12:0\d PM\. Reason: Harassment/
  );
  await confirm(page, 'Close');
  await expect(field(page, 'Message')).toHaveCount(0);
  expect(await sendAs(member, joined, '안녕')).toMatchObject({ error: { code: 'suspended' } });

  await page.goto('/');
  await named(page, another.title).click();
  await expect(button(page, 'Join')).toBeDisabled();
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  expect(await member.refusalOf('POST', `/api/meetups/${another.id}/join`)).toBe('suspended');

  await button(moderation, 'Undo').click();
  await expect(button(page, 'Join')).toBeEnabled();
});

test('a reported message is hidden, and comes back on undo', async ({ server, openApp }) => {
  const [host, reader] = [await server.person({ nickname: '밤산책' }), await server.person()];
  const meetup = await host.host();
  await reader.join(meetup);
  const page = await openApp({ as: reader, path: `${detailPath(meetup)}/chat` });
  await expect(field(page, 'Message')).toBeVisible();
  await sendAs(host, meetup, '<b>코인</b> 방에 오세요');
  const bubble = page.getByLabel('Messages').getByText('<b>코인</b> 방에 오세요');

  await bubble.click({ delay: 700 });
  await button(page, 'Report').click();
  await expect(button(page, 'Send report')).toBeDisabled();
  await expectAccessible(page);
  await sendReport(page, 'Spam', '계속 홍보해요');

  const moderation = await openModeration(server, openApp);
  const report = moderation.getByRole('article');
  await expect(report).toContainText(/밤산책.*<b>코인<\/b> 방에 오세요.*계속 홍보해요/);
  await button(report, 'Hide').click();
  await confirmSheet(moderation, 'Hide');
  await expect(shown(page, 'Message hidden')).toBeVisible();
  await expect(bubble).toHaveCount(0);

  await moderation.getByRole('radio', { name: 'Decided' }).click();
  await expect(report).toContainText('Manner 45');
  await expectAccessible(moderation);
  await button(report, 'Undo').click();
  await expect(bubble).toBeVisible();
  await expect(report).toContainText(/Manner 50.*undone by/);
  await button(report, 'Dismiss').click();
  await expect(report).toContainText('Dismissed');
  await moderation.getByRole('radio', { name: 'Open' }).click();
  await expect(shown(moderation, 'No open reports')).toBeVisible();
});

test('an underage report tops the queue, and a ban signs out', async ({ server, openApp }) => {
  const [reporter, subject] = [await server.person(), await server.person()];
  await reportOn(reporter, 'meetup', await (await server.person()).host());
  server.clock.advance(MINUTE_MS);
  const profile = await openApp({ as: reporter, path: `/u/${subject.id}` });
  await button(profile, 'Report').click();
  await sendReport(profile, 'Underage');
  const page = await openApp({ as: subject, path: '/me' });
  await expect(button(page, 'Edit profile')).toBeVisible();

  const moderation = await openModeration(server, openApp);
  const reports = moderation.getByRole('article');
  await expect(reports).toHaveText([/^Underage/, /^Spam/]);
  await button(reports.first(), 'Ban').click();
  await confirmSheet(moderation, 'Ban');
  await expect(banner(page, 'This account is banned')).toBeVisible();
  await expect(field(page, /phone/i)).toBeVisible();
});

test('a moderator looks up an advertiser, and one ban takes every advert', async ({
  server,
  openApp,
}) => {
  const advertiser = await server.person({ nickname: '코인부자', bio: '수익 보장' });
  for (const number of [1, 2, 3]) await advertiser.host({ title: `투자 설명회 ${number}` });
  const home = await openApp({ as: await server.person() });
  await expect(named(home, '투자 설명회')).toHaveCount(3);

  const page = await openModeration(server, openApp);
  await page.getByRole('radio', { name: 'People' }).click();
  await field(page, 'Nickname or phone number').fill('코인');
  await button(page, 'Look up').click();
  await named(page, '코인부자').click();
  await expect(shown(page, 'By nickname')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open a case').first().click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await confirmSheet(page, 'Open a case');
  await button(page.getByRole('article'), 'Ban').click();
  await expect(page.getByRole('checkbox', { name: 'hide every message' })).toBeChecked();
  await expectAccessible(page);
  await confirmSheet(page, 'Ban');
  await expect(page.getByRole('article')).toContainText('Banned · All posts hidden · Spam');
  await expect(named(home, '투자 설명회')).toHaveCount(0);

  await home.goto(`/u/${advertiser.id}`);
  await expect(button(home, 'Report')).toBeVisible();
  await expect(shown(home, /코인부자|수익 보장/)).toHaveCount(0);
});

test('a warning says why once, and members see no moderation', async ({ server, openApp }) => {
  const member = await server.person();
  const report = await reportOn(await server.person(), 'user', member, { reason: 'no-show' });
  await ruleOn(await server.person({ role: 'moderator' }), report, 'warn');
  const page = await openApp({ as: member, path: '/me' });
  await expect(page.getByRole('alertdialog')).toContainText('Reason: No-show');
  await confirm(page, 'Close');

  await page.reload();
  await expect(shown(page, 'Reason: No-show')).toBeVisible();
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
  await expect(button(page, 'Moderation')).toHaveCount(0);
  await page.goto('/moderation');
  await expect(shown(page, 'Only moderators can do this.')).toBeVisible();
});
