import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { ROOT } from '../../scripts/lib/run.js';
import { checkInstalledDemo, emptyFolder } from './installedDemo.js';

test('the last commit, installed from its git URL, builds and runs the whole app', (t) =>
  checkInstalledDemo(`git+${pathToFileURL(ROOT)}`, emptyFolder(t)));
