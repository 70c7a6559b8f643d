import { banner, button } from './controls.js';

/** Moves the app to the `hidden` background or the `visible` foreground. */
export const setVisibility = (page, value) =>
  page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

/** Fills in the open report sheet, and sends it. */
export async function sendReport(page, reason, note = '') {
  await page.getByRole('radio', { name: reason }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await button(page, 'Send report').click();
  await banner(page, 'Report sent').click();
}

export const storedKeysOf = (page, { id }) =>
  page.evaluate((owner) => Object.keys(localStorage).filter((key) => key.includes(owner)), id);
