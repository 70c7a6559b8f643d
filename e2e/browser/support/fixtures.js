import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../../server/testing/startTestServer.js';
import { openPhone } from './browser.js';
import { watchInterceptions } from './interceptions.js';

export { expect };
export { PHONE, SMALL_PHONE, setFix } from './browser.js';

export const test = base.extend({
  /** `startTestServer`'s options: `test.use({ serverOptions: { env, prepare } })`. */
  serverOptions: [{}, { option: true }],

  /** A real server with an empty database, for this test alone. */
  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer(serverOptions);
    await provide(server);
    await server.close();
  },

  /**
   * `await openApp({ as, fix, language, path })`, as `openPhone`. An uncaught error fails the test,
   * and so does an intercepted route that is never hit.
   */
  openApp: async ({ browser, server }, provide) => {
    const pages = [];
    const uncaught = [];
    const unhit = new Set();
    await provide((options = {}) =>
      openPhone(browser, server.url, {
        ...options,
        beforeLoad: (page) => {
          pages.push(page);
          watchInterceptions(page, unhit);
          page.on('pageerror', (error) => uncaught.push(error.stack));
          return options.beforeLoad?.(page);
        },
      })
    );
    try {
      expect(uncaught).toEqual([]);
      // A socket may dial only after the test's last check.
      await expect.poll(() => [...unhit]).toEqual([]);
    } finally {
      await Promise.all(pages.map((page) => page.context().close()));
    }
  },
});

/** Fails on what axe rates serious or critical. */
export async function expectAccessible(page) {
  // The app has no frames, so axe needs no second page in which to join their results.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  const faults = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, where: nodes.map((node) => node.html) }));
  expect(faults).toEqual([]);
}
