import { doubleTap } from './support/doubleTap.js';
import { expect, PHONE, SMALL_PHONE, test } from './support/fixtures.js';
import { withPlaces } from './support/meetups.js';
import { examine } from './tour/examine.js';
import { TOURS } from './tour/tours.js';
import { buildTown } from './tour/town.js';
import { visit } from './tour/visitor.js';

// With SCREENSHOTS=<folder>, every stop is also photographed.
const PHONES = [
  { name: 'ko-small', language: 'ko', viewport: SMALL_PHONE },
  { name: 'en', language: 'en', viewport: PHONE },
  { name: 'en-small-large-text', language: 'en', viewport: SMALL_PHONE, textScale: 2 },
];

test.use({ serverOptions: withPlaces });

for (const phone of PHONES) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`every screen: ${name}, ${phone.name}`, async ({ server, openApp }) => {
      const manner = { ...phone, press: doubleTap, atStop: examine(phone) };
      await tour((options) => visit(openApp, manner, options), await buildTown(server));
    });
  }
}

test('a sheet keeps the keyboard inside, and gives the focus back', async ({ server, openApp }) => {
  const page = await openApp({ as: await server.person() });
  const opener = page.getByRole('button', { name: /^Browse from/ });
  await opener.press('Enter');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toBeFocused();

  for (const key of ['Shift+Tab', ...Array(8).fill('Tab')]) {
    await page.keyboard.press(key);
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
});
