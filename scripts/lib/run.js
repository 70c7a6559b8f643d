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
export const TO_STDERR = ['ignore', 2, 2];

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

/** Starts Expo's CLI in the app's folder. It needs no account, and calls no Expo service. */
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
