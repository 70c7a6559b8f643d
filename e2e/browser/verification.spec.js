import { centerOf } from '../../rules/distance.js';
import { DAY_MS } from '../../rules/time.js';
import { sampleDongs } from '../../server/testing/sampleDongs.js';
import { MANGWON } from '../../server/testing/people.js';
import { tap } from './support/controls.js';
import { expect, expectAccessible, setFix, test } from './support/fixtures.js';
import { HOME } from './support/nearby.js';
import { signUp } from './support/signUp.js';

const { 연남동: YEONNAM, 합정동: HAPJEONG } = sampleDongs();
const PARIS = { lat: 48.8566, lng: 2.3522 };

const namesHeldBy = async (person) =>
  (await person.get('/api/me')).neighborhoods.map(({ name }) => name).sort();

test('acceptance 2: Location denied', async ({ server, openApp }) => {
  const page = await openApp({ permissions: [] });
  await signUp(page, { phone: '010-2222-0002', nickname: '하늘' });

  await expect(page.getByText(/Beongae needs your location/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Open settings');
  await expect(page.getByText(/set Location to Allow/)).toBeVisible();
  expect(await server.db.selectFrom('neighborhoods').selectAll().execute()).toEqual([]);

  await setFix(page, HOME);
  await page.getByRole('alertdialog').getByRole('button', { name: 'Retry' }).click();
  await tap(page, 'Verify');
  await expect(page.getByText('Within 3 km of you')).toBeVisible();
  expect(await server.db.selectFrom('neighborhoods').select('name').execute()).toEqual([
    { name: '망원1동' },
  ]);
});

test('a weak signal and a lost connection each have a way out', async ({ server, openApp }) => {
  const me = await server.person({ neighborhoods: [] });
  const page = await openApp({ as: me, fix: { ...HOME, accuracy: 201 }, path: '/verify' });
  await expect(page.getByText('The signal is too weak')).toBeVisible();

  await setFix(page, { ...HOME, accuracy: 200 });
  await tap(page, 'Retry');
  await expect(page.getByText('Accurate to 200 m')).toBeVisible();
  await expect(page.getByRole('img', { name: 'You are here' })).toBeInViewport();
  await expect(page.getByText('Sample map')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(true);
  await expect(page.getByText('You are offline')).toBeVisible();
  await page.context().setOffline(false);
  await tap(page, 'Verify');
  await expect.poll(() => namesHeldBy(me)).toEqual(['망원1동']);
});

test('the demo can be verified from outside Korea', async ({ server, openApp }) => {
  const me = await server.person({ neighborhoods: [] });
  const [spot] = (await me.get('/api/demo')).spots;
  const page = await openApp({ as: me, fix: PARIS, path: '/verify' });
  await expect(page.getByText('You are outside every neighborhood')).toBeVisible();

  await tap(page, 'Demo: stand in Seoul');
  await tap(page, spot.name);
  await tap(page, 'Verify');
  await expect(page.getByText(`Within 3 km of ${spot.name} (demo)`)).toBeVisible();
  expect(await namesHeldBy(me)).toEqual([server.services.boundaryIndex.dongAt(spot).name]);

  await page.reload();
  await expect(page.getByText(`Within 3 km of ${spot.name} (demo)`)).toBeVisible();
});

test('a neighborhood is renewed from its nudge, replaced and removed', async ({
  server,
  openApp,
}) => {
  const me = await server.person({ neighborhoods: [MANGWON, YEONNAM] });
  await server.db
    .updateTable('neighborhoods')
    .set({ expiresAt: new Date(server.clock.now() + 2.5 * DAY_MS) })
    .where('code', '=', MANGWON.code)
    .execute();
  const page = await openApp({ as: me, fix: HOME });
  await expect(page.getByText('망원1동 expires in 3 days.')).toBeVisible();
  await tap(page, 'Renew');
  await expect(page.getByText('Already yours')).toBeVisible();
  await tap(page, 'Renew');
  await expect(page.getByText('망원1동 is verified')).toBeVisible();
  await expect(page.getByText(/expires in/)).toHaveCount(0);

  await setFix(page, centerOf(HAPJEONG));
  await page.goto('/me/neighborhoods');
  await expect(page.getByText('30 days left')).toHaveCount(2);
  await expectAccessible(page);
  await tap(page, 'Replace one with where I am');
  await tap(page, 'Verify');
  await page.getByRole('button', { name: /^Replace.* 연남동/ }).click();
  await expect.poll(() => namesHeldBy(me)).toEqual(['망원1동', '합정동']);

  const mangwon = page.getByRole('group', { name: '망원1동', exact: true });
  await mangwon.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Remove' }).click();
  await expect(mangwon).toHaveCount(0);
  expect(await namesHeldBy(me)).toEqual(['합정동']);
});
