import { fork } from 'node:child_process';
import { once } from 'node:events';

const PROGRAM = new URL('./reencode.js', import.meta.url);
const MAX_DECODE_MS = 20_000;
const MAX_IDLE_MS = 60_000;

// A process of its own: malloc keeps what decoders free, and a stuck one can only be killed.
// Starting it costs three times as much as a phone's picture, so it stays while it is small.
let running = null;

function start() {
  const child = fork(PROGRAM, { execArgv: [], serialization: 'advanced' });
  const decoder = { child, onOutcome() {} };
  decoder.closed = once(child, 'exit')
    .catch((error) => [error.code])
    .then(([exitCode, signal]) => {
      if (running === decoder) running = null;
      decoder.onOutcome(signal ? { refusal: 'not_an_image', hasDied: true } : { exitCode });
    });
  child.on('message', (outcome) => decoder.onOutcome(outcome));
  // It ends with its channel, so with this process.
  child.unref();
  child.channel?.unref();
  return decoder;
}

function retire(decoder) {
  if (running === decoder) running = null;
  if (decoder.child.connected) decoder.child.disconnect();
  return decoder.closed;
}

/** Resolves to `{ picture }` or `{ refusal }`. Call it for one picture at a time. */
export async function decode(bytes, shape) {
  const isReused = running !== null;
  const decoder = (running ??= start());
  clearTimeout(decoder.idleTimer);
  const deadline = setTimeout(() => {
    retire(decoder);
    decoder.child.kill('SIGKILL');
  }, MAX_DECODE_MS);
  const outcome = await new Promise((resolve) => {
    decoder.onOutcome = resolve;
    // A send fails only if the process has gone, which is an outcome too.
    decoder.child.send?.({ bytes, shape }, () => {});
  });
  if (outcome.isBloated) await retire(decoder);
  else decoder.idleTimer = setTimeout(() => retire(decoder), MAX_IDLE_MS).unref();
  clearTimeout(deadline);
  // It may have died before this picture came.
  if (outcome.hasDied && isReused && !decoder.child.killed) return decode(bytes, shape);
  if ('exitCode' in outcome) throw new Error(`The picture decoder ended with ${outcome.exitCode}.`);
  return outcome;
}
