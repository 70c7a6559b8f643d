import { chatClosesAt, endOf } from '../../rules/meetupStatus.js';
import { MINUTE_MS } from '../../rules/time.js';
import { seatTwo } from './support/chatRoom.js';
import { banner, button, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

test('Home asks once, one tap answers, and a newcomer gains a record', async ({
  server,
  openApp,
}) => {
  const { host, guest, meetup } = await seatTwo(server);
  const profile = await openApp({ as: guest, path: `/u/${host.id}` });
  await expect(shown(profile, 'New here')).toBeVisible();
  await expect(shown(profile, 'Manner 50')).toHaveCount(0);

  server.clock.set(endOf(meetup) + MINUTE_MS);
  const home = await openApp({ as: guest });
  await expect(shown(home, `Did everyone come to “${meetup.title}”?`)).toBeVisible();
  await expectAccessible(home);
  await tap(home, 'Everyone came');
  await expect(banner(home, 'Thank you')).toBeVisible();
  await expect(shown(home, 'Did everyone come')).toHaveCount(0);

  server.clock.set(chatClosesAt(meetup));
  await server.runJobs();
  await expect(shown(profile, 'Manner 51')).toBeVisible();
  await expect(shown(profile, /^Joined 1 meetup · Hosted 1 · Since \w+ \d{4}$/)).toBeVisible();
  await expectAccessible(profile);
  const own = await openApp({ as: host, path: '/me' });
  await expect(shown(own, 'Manner starts at 50. It rises by 1')).toBeVisible();
  await expectAccessible(own);
});

test('in a pair, naming the other absent offers the no-show report', async ({
  server,
  openApp,
}) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  server.clock.set(endOf(meetup) + MINUTE_MS);
  const room = await openApp({ as: host, path });
  await tap(room, 'Not everyone');
  await room.getByRole('checkbox', { name: '하늘' }).click();
  await expectAccessible(room);
  await tap(room, 'Send and report a no-show');
  await expect(room.getByRole('radio', { name: 'No-show' })).toBeChecked();
  await tap(room, 'Send report');
  await expect(banner(room, 'Report sent')).toBeVisible();
  expect(await server.db.selectFrom('reports').selectAll().execute()).toMatchObject([
    { targetId: guest.id, meetupId: meetup.id, reason: 'no-show' },
  ]);

  await tap(room, 'Change');
  await room.getByRole('checkbox', { name: '하늘', checked: true }).click();
  await button(room.getByRole('dialog'), 'Everyone came').click();
  await expect(room.getByRole('dialog')).toHaveCount(0);
  expect((await host.get('/api/me/attendance')).items).toMatchObject([{ absentIds: [] }]);
});
