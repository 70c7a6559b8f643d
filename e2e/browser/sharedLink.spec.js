import { randomUUID } from 'node:crypto';
import { startSmsGateway } from '../../server/testing/smsGateway.js';
import { button, confirm, field, shown, tap } from './support/controls.js';
import { expect, expectAccessible, test } from './support/fixtures.js';

const TITLE = '커피 "$&" <b>한잔';

const tagOf = (page, name) => page.locator(`meta[property="og:${name}"]`);

test('a link shows its meetup without scripts, and at sign-in', async ({ server, openApp }) => {
  const host = await server.person({ nickname: '밤산책' });
  const meetup = await host.host({ title: TITLE });
  const path = `/m/${meetup.id}`;

  const preview = await openApp({ path, language: 'ko', javaScriptEnabled: false });
  await expect(tagOf(preview, 'title')).toHaveAttribute('content', TITLE);
  const line = await tagOf(preview, 'description').getAttribute('content');
  expect(line).toMatch(/^카페 · \d+월 \d+일 .* · 망원1동$/);
  expect(await preview.content()).not.toMatch(/망원시장|밤산책/);

  const page = await openApp({ path, language: 'ko' });
  await expect(shown(page, TITLE)).toBeVisible();
  await expect(shown(page, line)).toBeVisible();
  await expect(button(page, '앱에서 열기')).toHaveCount(0);
  await expectAccessible(page);

  await server.db.updateTable('meetups').set({ hiddenAt: new Date() }).execute();
  for (const address of [path, `/m/${randomUUID()}`, '/m/nonsense']) {
    expect((await preview.goto(address)).status()).toBe(200);
    await expect(tagOf(preview, 'title')).toHaveCount(0);
  }
});

test('the policy and how to delete an account need no sign-in', async ({ openApp }) => {
  const page = await openApp({ path: '/policy' });
  await expect(page.getByRole('heading', { name: '신고와 제재' })).toBeVisible();
  await expect(page.locator('script')).toHaveCount(0);
  await expectAccessible(page);
  await page.goto('/delete-account');
  await expect(page.getByRole('heading', { name: 'What is erased' })).toBeVisible();
});

test('in the demo, a new tab is a new person', async ({ server, openApp }) => {
  const page = await openApp({ as: await server.person(), path: '/me' });
  await expect(button(page, 'Sign out')).toBeVisible();
  const secondTab = await page.context().newPage();
  await secondTab.goto('/me');
  await expect(field(secondTab, 'Phone number')).toBeVisible();
});

test.describe('on a real server', () => {
  test.use({
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here
    serverOptions: async ({}, provide) => {
      const gateway = await startSmsGateway();
      const env = { SMS_GATEWAY_URL: gateway.url, APP_ID: 'org.example.beongae' };
      await provide({ demo: false, env });
      await gateway.close();
    },
  });

  test('a second link costs no second sign-in, and offers the app', async ({ server, openApp }) => {
    const meetup = await (await server.person()).host();
    const path = `/m/${meetup.id}`;
    const page = await openApp({ as: await server.person(), path: '/me' });
    await expect(button(page, 'Sign out')).toBeVisible();

    const secondTab = await page.context().newPage();
    await secondTab.goto(path);
    await expect(button(secondTab, 'Join')).toBeVisible();
    await expect(button(secondTab, 'Open in the app')).toBeVisible();

    await tap(page, 'Sign out');
    await confirm(page, 'Sign out');
    await expect(field(secondTab, 'Phone number')).toBeVisible();
    await secondTab.goto(path);
    await expect(field(secondTab, 'Phone number')).toBeVisible();
    await expect(button(secondTab, 'Open in the app')).toBeVisible();
  });

  test('a tab whose session ends leaves a later sign-in alone', async ({ server, openApp }) => {
    const person = await server.person();
    const page = await openApp({ as: person, path: '/me' });
    await expect(button(page, 'Sign out')).toBeVisible();
    // What another tab stores when it signs in and types, while this one sleeps.
    const later = {
      'beongae.token': server.services.tokens.sign({ sub: person.id, role: person.role }),
      [`beongae:${person.id}:meetupDraft:new`]: '{}',
    };
    await page.evaluate((rows) => Object.assign(localStorage, rows), later);

    await person.delete('/api/auth/session');
    await expect(field(page, 'Phone number')).toBeVisible();
    await page.goto('/me');
    await expect(button(page, 'Sign out')).toBeVisible();
    expect(await page.evaluate(() => ({ ...localStorage }))).toMatchObject(later);
  });
});
