import path from 'node:path';
import { NAMESPACES, stringsOf } from '../../../app/testing/strings.js';
import { doubleTap } from '../support/doubleTap.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { enlargeText, findFaults, scrollOn } from './inspect.js';

const { SCREENSHOTS } = process.env;
const MOST_SCREENFULS = 2;
const FADE_MS = 250;

async function photograph(page, name) {
  for (let part = 1; part <= MOST_SCREENFULS; part++) {
    await page.screenshot({ path: path.join(SCREENSHOTS, `${name}-${part}.png`) });
    if (!(await page.evaluate(scrollOn))) return;
  }
}

async function markNewsSeen(person) {
  const { items } = await person.get('/api/notifications');
  await person.post('/api/notifications/seen', { ids: items.map(({ id }) => id) });
}

/**
 * Opens the app on `phone`, and returns what a tour does there. Controls are named by string key.
 * Only `withBanners` lets waiting notifications show, since they would cover each screen.
 */
export async function visit(openApp, phone, { withBanners, ...options }) {
  if (options.as && !withBanners) await markNewsSeen(options.as);
  const { language, viewport, textScale } = phone;
  async function beforeLoad(fresh) {
    if (textScale) await fresh.addInitScript(enlargeText, textScale);
    await options.beforeLoad?.(fresh);
  }
  const page = await openApp({ language, viewport, ...options, beforeLoad });
  const strings = stringsOf(language);
  // A key stands for its string, whatever fills the placeholders. Other text stands for itself.
  const wording = (key) => {
    if (!strings[key]) return key;
    const literal = strings[key].replace(/[.*+?^$()|[\]\\]/g, '\\$&');
    return new RegExp(`^${literal.replace(/{{\w+}}/g, '.+').replace(/\s/g, '\\s')}`);
  };
  const last = (locator) => locator.filter({ visible: true }).last();
  const text = (key) => last(page.getByText(wording(key)));
  function tap(key, role = 'button') {
    const control = last(page.getByRole(role, { name: wording(key) }));
    // The tab bar never moves, so it needs no guard against a second tap.
    return role === 'tab' ? control.click() : doubleTap(control);
  }

  /** Waits for the text `key`, and holds the page to every rule. */
  const check = (name, key) =>
    test.step(name, async () => {
      await text(key).waitFor();
      await page.waitForTimeout(FADE_MS);
      expect.soft(await page.evaluate(findFaults, NAMESPACES), name).toEqual([]);
      // Larger text changes nothing that axe looks at.
      if (!textScale) await expectAccessible(page);
      if (SCREENSHOTS) await photograph(page, `${phone.name}/${name}`);
    });

  return {
    page,
    text,
    tap,
    check,
    type: (key, value) => last(page.getByRole('textbox', { name: wording(key) })).fill(value),
    /** Taps a button, checks the sheet or dialog that opens, and closes it with Escape. */
    async peek(name, buttonKey, textKey) {
      await tap(buttonKey);
      await check(name, textKey);
      await page.keyboard.press('Escape');
      await expect(page.locator('[role=dialog], [role=alertdialog]')).toHaveCount(0);
    },
  };
}
