import { Platform } from 'react-native';
import { HOUR_MS, MINUTE_MS, toMs } from '../../../rules/time.js';
import { createPhone } from '../../testing/realPhone';
import { startRealServer } from '../../testing/realServer';

jest.mock('expo-device', () => ({
  osName: require('react-native').Platform.select({ ios: 'iPadOS', android: 'POCO/vayu:11' }),
}));
jest.setTimeout(180_000);

const platform = Platform.OS;
let server, phone, host, me, meetup, path;

beforeAll(async () => (server = await startRealServer()));
afterAll(() => server.close());
beforeEach(async () => {
  [host, me] = [await server.person({ nickname: '라떼' }), await server.person()];
  meetup = await host.host();
  path = `/api/meetups/${meetup.id}`;
  await me.join(meetup);
  phone = createPhone(server);
});
afterEach(() => phone.kill());

const later = (ms) => new Date(toMs(meetup.startAt) + ms).toISOString();
const unseen = async () =>
  (await me.get('/api/notifications?unseen=true')).items.map(({ kind }) => kind);
const trayTexts = () => [...phone.tray.shown.values()].map(({ content }) => content.body);

/** When each reminder rings, in minutes from the first start, by the server's clock. */
async function reminders() {
  const start = toMs(meetup.startAt) - ((await server.now()) - Date.now());
  return [...phone.tray.scheduled.values()].map(({ trigger }) =>
    Math.round((trigger.date - start) / MINUTE_MS)
  );
}
const until = (read, expected) => phone.waitFor(async () => expect(await read()).toEqual(expected));

test('with the app dead and the phone locked, the task fills the tray and moves the reminder', async () => {
  await phone.signIn(me);
  await until(reminders, [-30]);
  expect([...phone.scheduler.registered.values()]).toEqual([{ minimumInterval: 15 }]);
  await phone.closeScreens();
  await phone.kill();
  await host.patch(path, { startAt: later(HOUR_MS), placeName: '옆 가게', placeLat: 37.556 });

  phone.keychain.lock = 'restarted';
  expect(await phone.runBackgroundTasks()).toEqual(['failed']);
  phone.keychain.lock = 'locked';
  phone.tray.permission = { canAskAgain: false };
  await phone.runBackgroundTasks();
  expect([await unseen(), await reminders()]).toEqual([['plan_changed'], [-30]]);

  phone.tray.permission = { granted: true };
  expect(await phone.runBackgroundTasks()).toEqual(['success']);
  expect(trayTexts()).toEqual([
    expect.stringMatching(/^Time: .+ → .+\nPlace: 망원시장 입구 → 옆 가게$/),
  ]);
  expect([await unseen(), await reminders()]).toEqual([[], [30]]);

  await host.post(`${path}/cancel`, { reason: '비가 와요' });
  await phone.runBackgroundTasks();
  expect(trayTexts()).toEqual([expect.stringMatching(/was cancelled.*\nReason: 비가 와요$/)]);
  expect(await reminders()).toEqual([]);

  await phone.kill();
  phone.keychain.lock = 'unlocked';
  phone.tray.tap(...phone.tray.shown.keys());
  await phone.launch();
  await until(() => phone.route()?.params, { meetupId: meetup.id });
  expect(phone.route().name).toBe('MeetupDetail');
  await until(
    async () => (await me.get('/api/notifications')).items.map(({ read }) => read),
    [true, true]
  );
  expect(phone.tray.lastTap).toBeNull();
});

test('a channel that is turned off silences no other, and what it cannot show stays unseen', async () => {
  // iOS has no channels, and shows everything.
  const onAndroid = (android, ios) => Platform.select({ android, ios });
  const channels = () => [...phone.tray.shown.values()].map(({ trigger }) => trigger.channelId);
  await phone.signIn(me);
  await until(reminders, [-30]);
  await phone.closeScreens();
  await phone.kill();

  phone.tray.turnOff('chat');
  await host.say(meetup, '어디세요?');
  await host.patch(path, { durationMin: 90 });
  await phone.runBackgroundTasks();
  expect(channels()).toEqual(onAndroid(['urgent'], [undefined, undefined]));
  expect(await unseen()).toEqual(onAndroid(['chat_message'], []));

  phone.tray.turnOff('urgent');
  await host.post(`${path}/cancel`);
  await phone.runBackgroundTasks();
  expect(await unseen()).toEqual(onAndroid(['meetup_cancelled', 'chat_message'], []));
});

test('a task that the system held back until the app is in front leaves the news to the banners', async () => {
  await host.patch(path, { placeName: '옆 가게' });
  await phone.signIn(me);
  await phone.runBackgroundTasks();
  expect(trayTexts()).toEqual([]);
});

test('a running app follows the plan, uses the tray while away, and leaves nothing at sign-out', async () => {
  const tokens = async () =>
    (await server.rows('deviceTokens')).filter(({ userId }) => userId === me.id);
  await phone.signIn(me);
  await until(tokens, [expect.objectContaining({ platform })]);
  await until(async () => (await me.get('/api/me')).language, 'en');

  await phone.setAppState('background');
  const message = await host.say(meetup, '{{when}}');
  await until(trayTexts, ['라떼: {{when}}']);
  const moderator = await server.person({ role: 'moderator' });
  const report = await me.post('/api/reports', {
    targetType: 'message',
    targetId: message.id,
    reason: 'spam',
  });
  await moderator.post(`/api/moderation/reports/${report.id}/actions`, { type: 'hide' });
  await until(trayTexts, [expect.stringContaining('reviewed your report')]);

  await host.patch(path, { startAt: later(HOUR_MS) });
  await until(reminders, [30]);
  await until(unseen, []);
  expect(trayTexts()).toHaveLength(2);
  phone.tray.shown.clear();
  await phone.runBackgroundTasks();
  expect(trayTexts()).toEqual([]);

  await phone.setAppState('active');
  await me.patch('/api/me', { notificationSettings: { reminders: false } });
  await until(reminders, []);
  await me.patch('/api/me', { notificationSettings: { reminders: true } });
  await until(reminders, [30]);

  await phone.press('My profile');
  await phone.press('Sign out');
  await host.patch(path, { placeName: '옆 가게' });
  await phone.screen.findByText(/옆 가게/);
  await phone.press('Sign out');
  await phone.screen.findByRole('button', { name: 'Send code' });
  expect(phone.screen.queryByText(/옆 가게/)).toBeNull();
  expect(await tokens()).toEqual([]);
  const { tray, keychain, scheduler } = phone;
  await until(
    () =>
      [tray.scheduled, tray.shown, keychain.items, scheduler.registered].map(({ size }) => size),
    [0, 0, 0, 0]
  );
});

test("the server's reminder takes the place of one that is overdue, and not of one that rang", async () => {
  const other = await host.host({ title: '늦게 울린 모임' });
  await me.join(other);
  phone.tray.permission = { canAskAgain: true };
  await phone.signIn(me);
  expect(phone.tray.permission).toEqual({ canAskAgain: true });
  await me.join(await host.host({ startAt: later(5 * HOUR_MS) }));
  await until(() => phone.tray.scheduled.size, 3);

  await phone.kill();
  phone.tray.ring([...phone.tray.scheduled.keys()].find((id) => id.includes(meetup.id)));
  await server.pass(31 * MINUTE_MS);
  // The phone's own clock has not moved, so it is told that it is behind.
  const key = 'beongae:public:config';
  phone.storage[key] = JSON.stringify({
    ...JSON.parse(phone.storage[key]),
    clockOffsetMs: (await server.now()) - Date.now(),
  });
  await phone.runBackgroundTasks();
  const titles = [...phone.tray.shown.values()].map(({ content }) => content.title);
  expect(titles).toEqual([meetup.title, other.title]);
  expect([phone.tray.scheduled.size, await unseen()]).toEqual([1, []]);
});

test('the token is carried over from 0.1, outlives a kill and a locked start, but not a reinstall', async () => {
  const isSignedIn = () => phone.screen.findByRole('button', { name: 'My profile' });
  phone.keychain.items.set('beongae.token', { value: me.token, accessible: 'whenUnlocked' });
  phone.storage[`beongae:${me.id}:blockedIds`] = '[]';

  phone.keychain.lock = 'locked';
  await phone.launch({ appState: 'background' });
  await until(() => require('../serverConfig').useServerConfig.getState().loaded, true);
  expect(require('../session/session').useSession.getState().phase).toBe('starting');
  phone.keychain.lock = 'unlocked';
  await phone.setAppState('active');
  await isSignedIn();
  expect([...phone.keychain.items.values()].map(({ accessible }) => accessible)).toEqual([
    'afterFirstUnlockThisDeviceOnly',
  ]);

  await phone.kill();
  await phone.launch();
  await isSignedIn();

  await phone.kill();
  Object.keys(phone.storage).forEach((key) => delete phone.storage[key]);
  await phone.launch();
  await phone.screen.findByRole('button', { name: 'Send code' });
  expect(phone.keychain.items.size).toBe(0);
});
