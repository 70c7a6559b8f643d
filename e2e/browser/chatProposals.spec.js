import { randomUUID } from 'node:crypto';
import { latDegrees } from '../../rules/distance.js';
import { seatTwo } from './support/chatRoom.js';
import { alerts, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { loseNextAnswer } from './support/lostAnswer.js';

async function proposeCafe(person, meetup) {
  const path = `/api/meetups/${meetup.id}/proposals`;
  const { id } = await person.post(path, {
    clientId: randomUUID(),
    placeName: '골목 카페',
    placeLat: meetup.placeLat + latDegrees(0.3),
    placeLng: meetup.placeLng,
  });
  return `${path}/${id}`;
}

test('a proposed place says how far it is, and opens on a map', async ({ server, openApp }) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  await proposeCafe(guest, meetup);
  const page = await openApp({ as: host, path });
  await expect(page.getByTestId('proposal')).toContainText('300 m from the present place');

  await tap(page, 'See on the map');
  const sheet = page.getByRole('dialog', { name: 'The proposed place' });
  await expect(sheet.getByTestId('map')).toBeInViewport();
  await expect(sheet).toContainText(new RegExp(`골목 카페300 m.*${meetup.placeName}`));
  await expectAccessible(page);
  await tap(sheet, 'Close');

  await page.getByTestId('plan').click();
  await tap(page.getByRole('dialog'), 'See on the map');
  await tap(sheet, 'Close');
  await expect(page.getByRole('dialog', { name: 'The plan' })).toBeVisible();
});

test('a newcomer sees how a proposal ended, and its tally stays as it closed', async ({
  server,
  openApp,
}) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  const proposal = await proposeCafe(guest, meetup);
  const newcomer = await server.person({ nickname: '라떼' });
  await newcomer.join(meetup);
  const page = await openApp({ as: newcomer, path });
  const card = page.getByTestId('proposal');
  await tap(card, 'Works');
  await expect(card).toContainText('2 of 3 agree');

  await host.post(`${proposal}/decline`);
  await guest.post(`/api/meetups/${meetup.id}/leave`);
  await page.getByText('2 people').waitFor();
  await expect(card).toContainText(/2 of 3 agree.*Declined by the host/);
  await page.reload();
  await expect(card).toContainText(/2 of 3 agree.*Declined by the host/);
});

test('a proposal whose answer is lost is posted once, with no error', async ({
  server,
  openApp,
}) => {
  const { guest, path } = await seatTwo(server);
  const page = await openApp({ as: guest, path });
  await loseNextAnswer(page, '**/proposals');
  for (const name of ['Settle the plan', 'Propose another time', '15 min later', 'Propose'])
    await tap(page, name);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('proposal')).toHaveCount(1);
  await expect(alerts(page)).toHaveCount(0);
});

test('the room calls the next shop a change of place, and says how far a pin moved', async ({
  server,
  openApp,
}) => {
  const { host, guest, meetup, path } = await seatTwo(server);
  const page = await openApp({ as: guest, path });
  const { placeLat, placeLng } = meetup;
  const moveTo = (lat) =>
    host.patch(`/api/meetups/${meetup.id}`, { placeName: '옆집', placeLat: lat, placeLng });
  const newest = page.getByTestId('plan-news').first();

  await moveTo(placeLat);
  await expect(newest).toContainText(`Place${meetup.placeName} → 옆집`);
  await moveTo(placeLat + latDegrees(0.2));
  await expect(newest).toContainText(/Place옆집 → .*200 m/);
});
