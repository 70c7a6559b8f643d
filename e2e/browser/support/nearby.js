import { centerOf } from '../../../rules/distance.js';
import { MANGWON } from '../../../server/testing/people.js';

export const HOME = centerOf(MANGWON);

/** Latitudes and longitudes around Seoul, but not the seconds of a time. */
export const COORDINATES = /(?<!\d|\d:)(37|126)\.\d+/g;

export const cardsOf = (page) => page.getByTestId('meetup-card');

export async function browseFrom(page, name) {
  await page.getByRole('button', { name: /^Browse from/ }).click();
  await page.getByRole('radio', { name }).click();
}

export async function dragMap(page, x, y) {
  const box = await page.getByTestId('map').boundingBox();
  const from = [box.x + 20, box.y + box.height / 3];
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(from[0] + x, from[1] + y, { steps: 4 });
  // Held still before letting go, so that the map does not glide.
  await page.waitForTimeout(200);
  await page.mouse.up();
}

/** Each of `cardsOf(page)` must contain its text, in order, and there must be no others. */
export const containing = (...texts) => texts.map((text) => new RegExp(text));
