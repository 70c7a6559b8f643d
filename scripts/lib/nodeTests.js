import { glob } from 'tinyglobby';
import { ROOT } from './run.js';

/** Node's arguments for running the matching test files. Node 20 does not expand patterns. */
export async function nodeTestArgs(patterns, concurrency) {
  const files = await glob(patterns, { cwd: ROOT });
  if (files.length === 0) throw new Error(`No test file matches ${patterns.join(' ')}`);
  return ['--test', '--test-reporter=spec', `--test-concurrency=${concurrency}`, ...files.sort()];
}
