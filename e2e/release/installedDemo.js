import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ROOT } from '../../scripts/lib/run.js';
import { launchServer } from '../../server/testing/processes.js';
import { launchBrowser, openPhone } from '../browser/support/browser.js';
import { signUp } from '../browser/support/signUp.js';

export const shell = (command, cwd) => execSync(command, { cwd, encoding: 'utf8', stdio: 'pipe' });

export function emptyFolder(t) {
  const folder = mkdtempSync(path.join(tmpdir(), 'beongae-install-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Installs `source` in `folder` as a user would, and signs up on the demo that it serves. */
export async function checkInstalledDemo(source, folder) {
  shell(`npm install --prefix . --no-audit --no-fund "${source}"`, folder);
  assert.match(shell('npx --no -- beongae --help', folder), /demo/);

  // The program that npx runs, started directly so that a signal reaches it.
  const demo = await launchServer([path.join(folder, 'node_modules/.bin/beongae'), 'demo'], {
    DATA_DIR: path.join(folder, 'data'),
    // Given boundaries, the first start downloads none.
    BOUNDARIES: path.join(ROOT, 'server/boundaries/sampleMap.geojson'),
  });
  const browser = await launchBrowser();
  try {
    const page = await openPhone(browser, demo.url);
    await signUp(page, { phone: '010-2345-6789', nickname: '새이웃' });
    await page.waitForURL(/\/verify/);
  } finally {
    await Promise.all([browser.close(), demo.stop()]);
  }
}
