import { expect } from '@playwright/test';

const GAPS_MS = [120, 250, 400];
let turn = 0;

// In the page and on its own timers, so that a busy machine cannot stretch the gap.
function tapAgainAfter(gapMs) {
  window.secondTap = new Promise((resolve) => {
    function repeat({ clientX, clientY }) {
      const target = document.elementFromPoint(clientX, clientY);
      target.dispatchEvent(new MouseEvent('click', { bubbles: true, clientX, clientY }));
      resolve(target.dataset.testid ?? target.outerHTML.slice(0, 200));
    }
    const wait = (first) => setTimeout(repeat, gapMs, first);
    addEventListener('click', wait, { capture: true, once: true });
  });
}

/** Taps a control, and the same spot again 120 to 400 ms later. The second must reach nothing. */
export async function doubleTap(control) {
  const page = control.page();
  await page.evaluate(tapAgainAfter, GAPS_MS[turn++ % GAPS_MS.length]);
  await control.click();
  expect(await page.evaluate(() => window.secondTap), String(control)).toBe('tap-shield');
}
