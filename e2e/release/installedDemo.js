import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { globSync } from 'tinyglobby';
import { ROOT } from '../../scripts/lib/run.js';
import { launchServer } from '../../server/testing/processes.js';
import { launchBrowser, openPhone } from '../browser/support/browser.js';
import { signUp } from '../browser/support/signUp.js';

export const shell = (command, cwd) =>
  execSync(command, { cwd, encoding: 'utf8', stdio: 'pipe', maxBuffer: Infinity });

export function emptyFolder(t) {
  const folder = mkdtempSync(path.join(tmpdir(), 'beongae-install-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return folder;
}

const readJson = (...parts) => JSON.parse(readFileSync(path.join(...parts), 'utf8'));

/** Every library came with the package, at its place in the lock, but for sharp's pinned binaries. */
function checkVersions(folder) {
  const locked = readJson(ROOT, 'package-lock.json').packages;
  const manifests = globSync(
    ['**/node_modules/*/package.json', '**/node_modules/@*/*/package.json'],
    { cwd: folder, ignore: ['node_modules/beongae/package.json', '**/{test,fixtures}/**'] }
  );
  assert.ok(manifests.length > Object.keys(locked[''].dependencies).length);
  for (const manifest of manifests) {
    assert.match(manifest, /^node_modules\/(beongae\/|@img\/sharp-)/);
    const place = path.dirname(manifest).replace('node_modules/beongae/', '');
    assert.equal(readJson(folder, manifest).version, locked[place]?.version, place);
  }
  for (const [name, pin] of Object.entries(locked[''].optionalDependencies)) {
    assert.equal(pin, locked['node_modules/sharp'].version, name);
  }
}

/** Installs `source` in `folder` as a user would, and signs up on the demo that it serves. */
export async function checkInstalledDemo(source, folder) {
  shell(`npm install --prefix . --no-audit --no-fund "${source}"`, folder);
  checkVersions(folder);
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
