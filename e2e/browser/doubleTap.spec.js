import { randomUUID } from 'node:crypto';
import { MINUTE_MS, toMs } from '../../rules/time.js';
import { composerOf, storedTexts, weakLine } from './support/chatRoom.js';
import { button, field, shown } from './support/controls.js';
import { doubleTap } from './support/doubleTap.js';
import { expect, test } from './support/fixtures.js';
import {
  detailPath,
  FORM,
  pickPlace,
  PLACES,
  storedMeetups,
  TITLE,
  withPlaces,
} from './support/meetups.js';

// The tour in everyScreen.spec.js double-taps whatever opens a screen or a sheet. These are the
// actions that change something.

test.use({ serverOptions: withPlaces });

/** Double-taps each named button in turn, in the dialog if one is open. */
async function twice(page, ...names) {
  for (const name of names) {
    const named = page.getByRole('button', { name, exact: true }).filter({ visible: true });
    const dialog = page.locator('[aria-modal=true]').last();
    const reachable = page.locator('body:not(:has([aria-modal=true]))').or(dialog);
    await doubleTap(reachable.getByRole('button').and(named).first());
  }
}

test('a second tap on any action acts on nothing', async ({ server, openApp }) => {
  test.slow();
  server.clock.set('2030-05-14T12:00:00+09:00');
  const person = (nickname) => server.person({ nickname });
  const me = await server.person({ nickname: '밤산책', role: 'moderator' });
  const [first, second, third] = [await person('하늘'), await person('라떼'), await person('수아')];
  const meetup = await me.host({ approvalRequired: true });
  const api = `/api/meetups/${meetup.id}`;
  const line = Object.assign(weakLine(), { swallows: false });
  const page = await openApp({
    as: me,
    path: `${detailPath(meetup)}/requests`,
    beforeLoad: line.beforeLoad,
  });
  const countOf = async (path) => (await me.get(path)).items.length;
  const chat = () => me.get(`/api/chats/${meetup.id}`);

  await test.step('answering requests', async () => {
    for (const one of [first, second, third]) await one.join(meetup);
    await expect(button(page, 'Approve')).toHaveCount(3);
    await twice(page, 'Approve');
    await expect(button(page, 'Approve')).toHaveCount(2);
    await twice(page, 'Reject', 'Reject');
    await expect(button(page, 'Approve')).toHaveCount(1);
    expect([(await chat()).members.length, await countOf(`${api}/requests`)]).toEqual([2, 1]);
  });

  await test.step('settling the plan', async () => {
    const later = (minutes) => new Date(toMs(meetup.startAt) + minutes * MINUTE_MS).toISOString();
    for (const minutes of [15, 30, 45]) {
      await first.post(`${api}/proposals`, { clientId: randomUUID(), startAt: later(minutes) });
    }
    await page.goto(`${detailPath(meetup)}/chat`);
    await twice(page, 'On my way', 'Works');
    await expect(button(page, 'Works, your answer')).toHaveCount(1);
    expect((await chat()).members[0].arrival).toBe('on_my_way');
    await twice(page, 'Decline');
    await expect(button(page, 'Decline')).toHaveCount(2);
    await twice(page, 'Confirm this plan');
    await expect(shown(page, 'Confirmed by the host')).toHaveCount(1);
    expect((await me.get(api)).startAt).toBe(later(30));
    await twice(page, 'Settle the plan', 'Propose another time', '15 min later', 'Propose');
    await twice(page, 'Withdraw');
    await expect(shown(page, 'Withdrawn')).toHaveCount(1);
  });

  await test.step('writing', async () => {
    line.swallows = true;
    for (const text of ['하나', '둘', '셋']) {
      await composerOf(page).fill(text);
      await twice(page, 'Send');
    }
    await page.clock.fastForward(30_000);
    await expect(button(page, 'Delete')).toHaveCount(3);
    line.swallows = false;
    await twice(page, 'Delete', 'Retry');
    await expect.poll(() => storedTexts(me, meetup)).toEqual(['둘']);
    await expect(button(page, 'Delete')).toHaveCount(1);

    const sent = page.getByTestId('timeline').getByText('둘', { exact: true });
    await expect(page.getByText('Sending')).toBeHidden();
    await sent.click({ button: 'right' });
    await twice(page, 'React with 👍');
    await expect(button(page, 'Reactions: 👍 1')).toBeVisible();
    await sent.click({ button: 'right' });
    await twice(page, 'Take back', 'Take back', 'Members and settings', /^Mute/, 'Close');
    await expect.poll(async () => (await chat()).muted).toBe(true);
  });

  await test.step('removing and cancelling', async () => {
    await page.goto(detailPath(meetup));
    await twice(page, 'More', 'Remove a member', 'Remove 하늘', 'Remove');
    await expect.poll(async () => (await chat()).members).toHaveLength(1);
    await page.goto(detailPath(meetup));
    await twice(page, 'More', 'Cancel meetup', 'Cancel meetup');
    await expect.poll(async () => (await me.get(api)).status).toBe('cancelled');
  });

  await test.step('joining, asking and leaving', async () => {
    const [open, closed] = [await second.host(), await third.host({ approvalRequired: true })];
    await page.goto(detailPath(open));
    await twice(page, 'Join');
    await expect(button(page, 'Open chat')).toBeVisible();
    await twice(page, 'More', 'Leave meetup', 'Leave meetup');
    await expect(button(page, 'Join')).toBeEnabled();
    await page.goto(detailPath(closed));
    await twice(page, 'Request to join', 'Withdraw request', 'Withdraw request');
    await expect(button(page, 'Request to join')).toBeEnabled();
  });

  await test.step('creating', async () => {
    await page.goto(FORM);
    await field(page, 'Title').fill(`${TITLE} 또`);
    await pickPlace(page, '망원', PLACES.station.name);
    await twice(page, 'Create meetup');
    await expect(button(page, 'Open chat')).toBeVisible();
    expect(await storedMeetups(server)).toHaveLength(4);
  });

  await test.step('editing, and asking for alerts', async () => {
    await twice(page, 'More', 'Edit');
    await field(page, 'Title').fill(`${TITLE} 다시`);
    await twice(page, 'Save');
    await expect(shown(page, `${TITLE} 다시`)).toBeVisible();

    const full = await second.host({ maxParticipants: 2 });
    await first.join(full);
    await page.goto(detailPath(full));
    await twice(page, 'Tell me if a seat opens', 'Stop waiting for a seat');
    await expect(button(page, 'Tell me if a seat opens')).toBeVisible();
    await page.goto('/me/neighborhoods');
    await twice(page, 'Tell me when one opens', 'Turn on', /^Alert on/, 'Turn off');
    await expect(button(page, 'Tell me when one opens')).toBeVisible();
  });

  await test.step('reporting, blocking and ruling', async () => {
    await page.goto(`/u/${second.id}`);
    await twice(page, 'Report');
    await doubleTap(page.getByRole('radio', { name: 'Spam' }));
    await twice(page, 'Send report', 'Block', 'Block', 'Unblock');
    await expect(button(page, 'Block')).toBeVisible();

    await page.goto('/moderation');
    await twice(page, 'Warn', 'Warn');
    await doubleTap(page.getByRole('radio', { name: 'Decided' }));
    await twice(page, 'Undo', 'Dismiss');
    await expect(page.getByRole('article')).toContainText(/undone by.*Dismissed(?!.*undone)/);
  });

  await test.step('the account', async () => {
    await page.goto('/me');
    await twice(page, 'Edit profile');
    await field(page, 'Nickname').fill('새벽산책');
    await twice(page, 'Save', 'Sign out other devices', 'Sign out', 'Delete account', 'Delete');
    await expect(field(page, 'Phone number')).toBeVisible();

    const other = await openApp({ as: third, path: '/me' });
    await twice(other, 'Sign out', 'Sign out');
    await expect(field(other, 'Phone number')).toBeVisible();
  });
});
