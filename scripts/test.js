import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { ensureInstalled } from './lib/install.js';
import { APP, PIPED, say, startNode, tool } from './lib/run.js';

await ensureInstalled();
// Imported only now, because they need the packages.
const { nodeTestArgs } = await import('./lib/nodeTests.js');
const { prepareDatabaseCopy } = await import('../server/testing/testDatabase.js');

const NODE_TESTS = [
  '{rules,server,e2e/formats,bench/support,app/{api,locales,stores,utils}}/**/*.test.js',
];
const CACHE = ['--cache', '--cache-location'];
const halfTheCores = Math.max(2, Math.floor(availableParallelism() / 2));
const failures = [];

/** Runs one check. Its output is held until it ends, so that checks do not print over each other. */
async function check(name, args, options) {
  const startedAt = Date.now();
  const child = startNode(args, { stdio: PIPED, ...options });
  const output = [];
  child.stdout.on('data', (chunk) => output.push(chunk));
  child.stderr.on('data', (chunk) => output.push(chunk));
  const [code] = await once(child, 'close');
  process.stdout.write(Buffer.concat(output));
  if (code !== 0) failures.push(name);
  say(`${code === 0 ? '✔' : '✖'} ${name} (${Math.round((Date.now() - startedAt) / 1000)} s)`);
}

async function checkLint() {
  await check('Prettier', tool('prettier/bin/prettier.cjs', '--check', '--cache', '.'));
  await check('ESLint', tool('eslint/bin/eslint.js', ...CACHE, 'node_modules/.cache/eslint/'));
}

async function checkScreens() {
  const jest = tool('jest/bin/jest.js', `--maxWorkers=${halfTheCores}`);
  await check('Screens, on the iOS and Android presets', jest, { cwd: APP });
}

async function checkRulesAndServer() {
  // Made once here, or the first test files would each make their own.
  await prepareDatabaseCopy();
  // Optimising PGlite's WebAssembly costs each short test file more than it gains.
  const args = ['--liftoff-only', ...(await nodeTestArgs(NODE_TESTS, halfTheCores))];
  await check('Rules, server and chat sync', args);
}

say('Running lint and tests…');
await Promise.all([checkLint(), checkScreens(), checkRulesAndServer()]);
say(failures.length > 0 ? `\nFailed: ${failures.join('; ')}` : '\nAll checks passed.');
// Not process.exit(), which would cut off what is still on its way into a pipe.
process.exitCode = failures.length > 0 ? 1 : 0;
