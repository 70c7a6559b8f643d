import { expect } from '@playwright/test';
import { stringsOf } from '../../../app/testing/strings.js';
import { enlargeText } from './inspect.js';

const FADE_MS = 250;

async function markNewsSeen(person) {
  const { items } = await person.get('/api/notifications');
  await person.post('/api/notifications/seen', { ids: items.map(({ id }) => id) });
}

/**
 * Opens the app on `phone`, and returns what a tour does there. Controls are named by string key.
 * `phone` also says how to `press(control)`, and what to do `atStop(page, name)`.
 * Only `withBanners` lets waiting notifications show, since they would cover each screen.
 */
export async function visit(openApp, phone, { withBanners, ...options }) {
  if (options.as && !withBanners) await markNewsSeen(options.as);
  const { language, viewport, textScale, press, atStop } = phone;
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
    return role === 'tab' ? control.click() : press(control);
  }

  /** Stops once the text `key` shows. */
  async function check(name, key) {
    await text(key).waitFor();
    await page.waitForTimeout(FADE_MS);
    await atStop(page, name);
  }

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
