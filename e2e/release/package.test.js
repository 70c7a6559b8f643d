import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROOT } from '../../scripts/lib/run.js';
import { checkInstalledDemo, emptyFolder, shell } from './installedDemo.js';

test("npm pack's tarball holds no tests, and runs the whole app", async (t) => {
  const folder = emptyFolder(t);
  const [{ filename, files }] = JSON.parse(
    shell(`npm pack --json --pack-destination "${folder}"`, ROOT)
  );
  const own = files.filter((file) => !file.path.startsWith('node_modules/'));
  const strays = own.filter((file) => /\.test\.|testing\/|^\.data/.test(file.path));
  assert.deepEqual(strays, []);
  await checkInstalledDemo(`./${filename}`, folder);
});
