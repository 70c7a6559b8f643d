import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import { eventually } from './caller.js';

export const BEONGAE = fileURLToPath(new URL('../cli/beongae.js', import.meta.url));

// No test reaches the internet: a download that nobody pointed elsewhere fails at once.
const OFFLINE = { BOUNDARIES_URL: 'http://127.0.0.1:1/' };
export const OPERATOR_CONTACT = 'help@example.com';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** A child process that ends with this one. `output()` is all that it has printed. */
export function launch(command, args, options) {
  const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'pipe'], ...options });
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));
  const kill = () => child.kill('SIGINT');
  process.once('exit', kill);
  const exited = once(child, 'close').finally(() => process.off('exit', kill));
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  return {
    pid: child.pid,
    exited,
    isRunning,
    output: () => output,
    stop: (signal = 'SIGTERM') => (child.kill(signal), exited),
    until: (check, what) =>
      eventually(
        () => {
          if (!isRunning()) throw new Error(`${command} ended before ${what}:\n${output}`);
          return check();
        },
        what,
        120_000
      ),
  };
}

/** Runs a `beongae` command to its end. */
export async function runBeongae(args, env) {
  const child = launch(process.execPath, [BEONGAE, ...args], { env: { ...OFFLINE, ...env } });
  const [code] = await child.exited;
  return { code, output: child.output() };
}

/** A server in a process of its own, once it is healthy. Give `env.PORT` to restart one. */
export async function launchServer(args, env) {
  const PORT = env.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const child = launch(process.execPath, args, {
    env: { ...OFFLINE, OPERATOR_CONTACT, ...env, PORT },
  });
  const isHealthy = () =>
    fetch(`${url}/api/health`).then(
      ({ ok }) => ok,
      () => false
    );
  await child.until(isHealthy, 'it was healthy');
  return { ...child, url, port: PORT };
}

export const launchBeongae = (args, env) => launchServer([BEONGAE, ...args], env);
