import { HOUR_MS, toMs } from '../../rules/time.js';
import { alerts, banner, button, confirm, field, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { loseNextAnswer } from './support/lostAnswer.js';
import {
  chooseFromMenu,
  detailPath,
  FORM,
  pickPlace,
  PLACES,
  storedMeetups,
  submitNewMeetup,
  TITLE,
  withPlaces,
} from './support/meetups.js';

test.use({ serverOptions: withPlaces });

/** Taps `name`; the server takes that save, and the phone neither hears so nor can look. */
async function saveUnanswered(page, name) {
  const pattern = /\/api\/(meetups(\/[\w-]+)?$|me\/meetups\?clientId)/;
  await page.route(pattern, async (route) => {
    if (route.request().method() !== 'GET') await route.fetch();
    return route.abort();
  });
  await tap(page, name);
  await banner(page, 'Cannot reach the server').waitFor();
  await page.unroute(pattern);
}

async function openFilledForm(openApp, as) {
  const page = await openApp({ as, path: FORM });
  page.on('dialog', (dialog) => dialog.accept());
  await field(page, 'Title').fill(TITLE);
  await pickPlace(page, '망원', PLACES.station.name);
  return page;
}

test('saves whose answers are lost end as the form last showed', async ({ server, openApp }) => {
  const page = await openFilledForm(openApp, await server.person());
  const heardOfIt = page.waitForResponse(/\/api\/chats\/[\w-]+$/);
  await saveUnanswered(page, 'Create meetup');
  await (await heardOfIt).finished();
  await field(page, 'Description').fill('2층에서 만나요');
  await expect(shown(page, /overlaps/)).toHaveCount(0);
  await submitNewMeetup(page);
  expect(await storedMeetups(server)).toMatchObject([{ description: '2층에서 만나요' }]);

  await chooseFromMenu(page, 'Edit');
  await tap(page, 'More people');
  await saveUnanswered(page, 'Save');
  expect(await storedMeetups(server)).toMatchObject([{ maxParticipants: 5 }]);
  await tap(page, 'Fewer people');
  await tap(page, 'Save');
  await expect(shown(page, '1/4 · 3 seats left')).toBeVisible();
  expect(await storedMeetups(server)).toMatchObject([{ maxParticipants: 4 }]);
});

test('a draft outlasts a restart and the limit of 3, until it is saved or discarded', async ({
  server,
  openApp,
}) => {
  const me = await server.person();
  const page = await openFilledForm(openApp, me);
  await page.reload();
  await expect(field(page, 'Title')).toHaveValue(TITLE);
  await expect(shown(page, 'what you typed last time')).toBeVisible();
  await expectAccessible(page);

  const first = await me.host({ title: '첫째 모임' });
  for (const title of ['둘째 모임', '셋째 모임']) await me.host({ title });
  await tap(page, 'Create meetup');
  await expect(button(page, 'See my meetups')).toBeVisible();
  await tap(page, 'Back');
  await confirm(page, 'Leave, and keep as a draft');
  await me.post(`/api/meetups/${first.id}/cancel`);
  await button(page, 'Create').click();
  await expect(shown(page, PLACES.station.address)).toBeVisible();
  await expect(shown(page, /overlaps/)).toHaveText(/둘째 모임.*셋째 모임/);

  await tap(page, 'Back');
  await confirm(page, 'Discard');
  await button(page, 'Create').click();
  await expect(field(page, 'Title')).toHaveValue('');
});

test('a draft that was published after all becomes an edit', async ({ server, openApp }) => {
  const page = await openFilledForm(openApp, await server.person());
  await saveUnanswered(page, 'Create meetup');
  await field(page, 'Description').fill('2층에서 만나요');
  await page.reload();
  await expect(shown(page, /was published after all/)).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('');

  await tap(page, 'Edit it');
  await expect(field(page, 'Description')).toHaveValue('2층에서 만나요');
  await tap(page, 'Save');
  await button(page, 'Open chat').waitFor();
  expect(await storedMeetups(server)).toMatchObject([{ description: '2층에서 만나요' }]);
});

test('an open form follows a confirmed proposal, and its errors go once mended', async ({
  server,
  openApp,
}) => {
  const host = await server.person();
  const meetup = await host.host();
  const page = await openApp({ as: host, path: detailPath(meetup) });
  await chooseFromMenu(page, 'Edit');
  await field(page, 'Title').fill('저녁 먹고 커피 한잔');
  await field(page, 'From age').fill('99');
  await field(page, 'To age').fill('60');
  await tap(page, 'Save');
  await expect(alerts(page)).toHaveCount(2);

  const startAt = new Date(toMs(meetup.startAt) + HOUR_MS).toISOString();
  const place = { placeName: '옆 골목 찻집', placeLat: 37.556, placeLng: 126.906 };
  const proposals = `/api/meetups/${meetup.id}/proposals`;
  const { id } = await host.post(proposals, { clientId: 'p', startAt, ...place });
  await host.post(`${proposals}/${id}/confirm`);
  await expect(shown(page, place.placeName)).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('저녁 먹고 커피 한잔');

  await field(page, 'From age').fill('20');
  await expect(alerts(page)).toHaveCount(0);
  await tap(page, 'Save');
  await button(page, 'Open chat').waitFor();
  expect(await host.get(`/api/meetups/${meetup.id}`)).toMatchObject({
    title: '저녁 먹고 커피 한잔',
    startAt,
    ...place,
  });
});

test('a join whose answer is lost is not called a failure', async ({ server, openApp }) => {
  const meetup = await (await server.person()).host();
  const page = await openApp({ as: await server.person(), path: detailPath(meetup) });
  await page.route('**/join', (route) => route.abort(), { times: 1 });
  await tap(page, 'Join');
  await banner(page, 'Cannot reach the server').click();

  // Stopped, so that the toast cannot go by its own timer.
  await page.evaluate(() => {
    const wait = setTimeout;
    window.setTimeout = (run, ms, ...rest) => (ms >= 2000 ? 0 : wait(run, ms, ...rest));
  });
  await loseNextAnswer(page, '**/join');
  await Promise.all([page.waitForEvent('requestfailed'), tap(page, 'Join')]);
  await expect(button(page, 'Open chat')).toBeVisible();
  await expect(alerts(page)).toHaveCount(0);
});
