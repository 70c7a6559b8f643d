import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT = path.join(import.meta.dirname, '../..');
export const APP = path.join(ROOT, 'app');
export const BEONGAE = path.join(ROOT, 'server/cli/beongae.js');

/** The arguments with which Node runs a tool; a path works where a `.bin` shim needs a shell. */
export const tool = (file, ...args) => [path.join(ROOT, 'node_modules', file), ...args];

/** Progress goes to stderr, which leaves stdout to `npm pack --json` and the like. */
export const say = (line) => console.error(line);
export const PIPED = ['ignore', 'pipe', 'pipe'];

export const startNode = (args, { env, ...options } = {}) =>
  spawn(process.execPath, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });

/** Waits for a child process. If it fails, this one exits too: the child has already said why. */
export async function finished(child) {
  const [code] = await once(child, 'close');
  if (code !== 0) process.exit(code ?? 1);
}

/** As `finished`, for a child whose output is piped. Shows progress, and that output on failure. */
export async function finishedQuietly(what, child) {
  const output = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (part) => output.push(part));
  process.stderr.write(what);
  const progress = setInterval(() => process.stderr.write('.'), 2000);
  const [code] = await once(child, 'close');
  clearInterval(progress);
  say(code === 0 ? ' done' : ` failed:\n${Buffer.concat(output)}`);
  if (code !== 0) process.exit(code ?? 1);
}

/** Starts Expo's CLI in the app's folder. By default it needs no account, and calls no service. */
export const startExpo = (args, { env, ...options } = {}) =>
  startNode(tool('expo/bin/cli', ...args), {
    cwd: APP,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });

/** npm passes SIGTERM only to its shell, which dies and would leave the server running unseen. */
export function stopWhenOrphaned() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 500).unref();
}
