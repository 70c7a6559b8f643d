import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function findChromium() {
  const onPath = process.env.PATH.split(path.delimiter)
    .flatMap((folder) => BROWSER_NAMES.map((name) => path.join(folder, name)))
    .find(existsSync);
  const found = process.env.CHROMIUM_PATH || onPath;
  if (!found) throw new Error('Install Chromium or Chrome, or set CHROMIUM_PATH to its program.');
  return found;
}

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-background-networking', '--disable-quic', '--disable-component-update'],
});

export const launchBrowser = () => chromium.launch(launchOptions());

function signInOnce(token) {
  // Once only, so that a reload after signing out stays signed out.
  if (sessionStorage.getItem('test.signedIn')) return;
  sessionStorage.setItem('test.signedIn', 'yes');
  sessionStorage.setItem('beongae.token', token);
}

/**
 * Opens the app at `url` + `path` on a phone of its own, and returns the page.
 * - `as`: who is signed in, as `server.person()` gives them. Without it, nobody.
 * - `fix`: the GPS's `{ lat, lng, accuracy }`. Without it, location permission is not given.
 * - `beforeLoad(page)` runs before the first request. Other options go to Playwright's context.
 */
export async function openPhone(browser, url, options = {}) {
  const { as, fix, language = 'en', path: appPath = '/', beforeLoad, ...contextOptions } = options;
  const context = await browser.newContext({
    baseURL: url,
    viewport: PHONE,
    locale: { en: 'en-US', ko: 'ko-KR' }[language],
    // Far from Seoul, so that a time shown in the phone's own zone fails a test.
    timezoneId: 'America/Los_Angeles',
    ...contextOptions,
  });
  const page = await context.newPage();
  if (fix) await setFix(page, fix);
  if (as) await page.addInitScript(signInOnce, as.token);
  await beforeLoad?.(page);
  await page.goto(appPath);
  return page;
}

/** Grants location permission, and puts the phone's GPS at this fix. */
export async function setFix(page, { lat, lng, accuracy = 20 }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}
