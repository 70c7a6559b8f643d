import sharp from 'sharp';
import { HOUR_MS } from '../../rules/time.js';
import { reportOn, ruleOn, sendAs } from '../../server/testing/accounts.js';
import { sendReport } from './support/account.js';
import { banner, button, field, shown } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { detailPath } from './support/meetups.js';

test('a guest who loses the seat in mid-report still reports, and from the blocked list', async ({
  server,
  openApp,
}) => {
  const [host, guest] = [await server.person({ nickname: '밤산책' }), await server.person()];
  const meetup = await host.host();
  await guest.join(meetup);
  await sendAs(guest, meetup, '안녕하세요');
  await sendAs(host, meetup, '험한 말');
  const page = await openApp({ as: guest, path: `${detailPath(meetup)}/chat` });
  const bubble = page.getByLabel('Messages').getByText('험한 말');
  await bubble.click({ button: 'right' });
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await field(page, 'Note').fill('쓰던 내용');
  await host.put(`/api/blocks/${guest.id}`);
  await expect(bubble).toHaveCount(0);
  await expect(field(page, 'Note')).toHaveValue('쓰던 내용');
  await button(page, 'Send report').click();
  await expect(banner(page, 'Report sent')).toBeVisible();

  await guest.put(`/api/blocks/${host.id}`);
  await page.goto('/me/blocked');
  await button(page, 'Report').click();
  await sendReport(page, 'Other');

  const moderator = await server.person({ role: 'moderator' });
  const cases = (await openApp({ as: moderator, path: '/moderation' })).getByRole('article');
  await expect(cases).toHaveText([
    /Message.*밤산책.*안녕하세요.*Reported험한 말.*쓰던 내용/,
    /Profile.*밤산책.*퇴근하고 커피 한잔.*험한 말/,
  ]);
});

test('a case shows its reports, a photo taken back, a proposal and earlier sanctions', async ({
  server,
  openApp,
}) => {
  const [host, ...guests] = await Promise.all([1, 2, 3].map(() => server.person()));
  const moderator = await server.person({ role: 'moderator' });
  await ruleOn(moderator, await reportOn(guests[0], 'user', host), 'warn');
  const meetup = await host.host();
  const path = `/api/meetups/${meetup.id}`;
  for (const guest of guests) await guest.join(meetup);
  const startAt = new Date(server.clock.now() + 2 * HOUR_MS).toISOString();
  await host.post(`${path}/proposals`, { startAt, clientId: 'a' });
  const picture = sharp({ create: { width: 90, height: 60, channels: 3, background: 'teal' } });
  const photo = await host.post(`${path}/photos?clientId=b`, await picture.jpeg().toBuffer());
  await host.delete(`${path}/messages/${photo.id}`);
  await reportOn(guests[0], 'message', photo);
  const room = await openApp({ as: guests[1], path: `${detailPath(meetup)}/chat` });
  await room.getByRole('button', { name: /taken back.*Report/ }).click();
  await sendReport(room, 'Inappropriate content');

  const page = await openApp({ as: moderator, path: '/moderation' });
  const card = page.getByRole('article');
  await expect(card).toHaveText(
    /2 reports.*Earlier sanctions: Warn \(Spam.*Proposal.*Reported · Photo · Taken back/
  );
  const width = () => card.locator('img').evaluateAll((all) => all.at(-1)?.naturalWidth);
  await expect.poll(width).toBe(90);
  await expectAccessible(page);
  await button(card, 'Warn').click();
  await button(page.getByRole('dialog'), 'Warn').click();
  await expect(card).toContainText('Manner 40');
});

test('a suspension closes the requests, and the meetup takes no more', async ({
  server,
  openApp,
}) => {
  const [host, asker, late] = await Promise.all([1, 2, 3].map(() => server.person()));
  const meetup = await host.host({ approvalRequired: true });
  await asker.join(meetup);
  const page = await openApp({ as: late, path: detailPath(meetup) });
  await expect(button(page, 'Request to join')).toBeEnabled();
  const moderator = await server.person({ role: 'moderator' });
  await ruleOn(moderator, await reportOn(asker, 'user', host), 'suspend');
  await expect(shown(page, 'not taking anyone')).toBeVisible();

  const hosting = await openApp({ as: host, path: `${detailPath(meetup)}/requests` });
  await button(hosting.getByRole('alertdialog'), 'Close').click();
  await expect(shown(hosting, 'No requests waiting')).toBeVisible();
});
