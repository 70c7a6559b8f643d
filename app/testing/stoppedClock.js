import { mock } from 'node:test';

// For Node's test runner, with `mock.timers` enabled.

export const settle = () => new Promise(setImmediate);

/** Moves the clock in steps, so that what a timer starts can finish before the next one fires. */
export async function pass(ms) {
  await settle();
  for (let left = ms; left > 0; left -= 500) {
    mock.timers.tick(Math.min(left, 500));
    await settle();
  }
}
