import path from 'node:path';
import { NAMESPACES } from '../../../app/testing/strings.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { findFaults, scrollOn } from './inspect.js';

const { SCREENSHOTS } = process.env;
const MOST_SCREENFULS = 2;

async function photograph(page, name) {
  for (let part = 1; part <= MOST_SCREENFULS; part++) {
    await page.screenshot({ path: path.join(SCREENSHOTS, `${name}-${part}.png`) });
    if (!(await page.evaluate(scrollOn))) return;
  }
}

/** Holds the page at a tour's stop to every rule. */
export const examine = (phone) => (page, name) =>
  test.step(name, async () => {
    expect.soft(await page.evaluate(findFaults, NAMESPACES), name).toEqual([]);
    // Larger text changes nothing that axe looks at.
    if (!phone.textScale) await expectAccessible(page);
    if (SCREENSHOTS) await photograph(page, `${phone.name}/${name}`);
  });
