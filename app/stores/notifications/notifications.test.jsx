import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { HOUR_MS, MINUTE_MS } from '../../../rules/time.js';
import { socket } from '../../api/socket';
import { renderScreen } from '../../testing/renderScreen';
import { tray } from '../../testing/trayStandIn';
import { useChats } from '../chat/chat';
import { startNotificationPermission, useNotificationPermission } from './notificationPermission';
import { startNotifications, unregisterDevice } from './notifications';
import { useSession } from '../session/session';

jest.mock('expo-device', () => ({
  osName: require('react-native').Platform.select({ ios: 'iPadOS', android: 'POCO/vayu:11' }),
}));

const startAt = Date.now() + HOUR_MS;
const meetup = { id: 'm1', title: '커피', status: 'open', startAt, durationMin: 60 };
const event = (id, kind) => ({ id, kind, meetupId: 'm1', meetupTitle: '커피', startAt });

const serverSays = (name, payload) =>
  act(async () => socket.listeners(name).forEach((listener) => listener(payload)));
const changeMe = (changes) =>
  act(async () => useSession.setState(({ me }) => ({ me: { ...me, ...changes } })));
const minutesToReminders = () =>
  [...tray.scheduled.values()].map(({ trigger }) =>
    Math.round((trigger.date - startAt) / MINUTE_MS)
  );

let stops;
afterEach(() => stops.forEach((stop) => stop()));

async function openApp({ permission = { granted: true }, state = 'active', lastTap = null } = {}) {
  const app = { meetups: [meetup], unseen: [] };
  const rendered = await renderScreen(() => null, {
    api: {
      'GET /me/meetups': () => ({ items: app.meetups }),
      'GET /notifications': () => ({ items: app.unseen }),
      'POST /notifications/seen': {},
      'PUT /me/devices': {},
      'DELETE /me/devices': {},
    },
  });
  AppState.currentState = state;
  tray.reset(permission);
  tray.lastTap = lastTap;
  const onIncoming = (listener) => {
    app.hearMessage = listener;
    return () => {};
  };
  useChats.setState({ sync: { onIncoming } });
  await act(async () => {
    stops = [startNotificationPermission(), startNotifications('me')];
  });
  app.sent = (route) => rendered.requests.filter((request) => request.route === route);
  app.seenIds = () => app.sent('POST /notifications/seen').flatMap(({ body }) => body.ids);
  return Object.assign(app, rendered);
}

test('the reminder follows an edit, a cancellation, leaving and its setting', async () => {
  const app = await openApp();
  const expectAfter = async (meetups, name, minutes) => {
    app.meetups = meetups;
    await serverSays(name);
    await waitFor(() => expect(minutesToReminders()).toEqual(minutes));
  };
  await waitFor(() => expect(minutesToReminders()).toEqual([-30]));
  await expectAfter([{ ...meetup, startAt: startAt + HOUR_MS }], 'meetup:touched', [30]);
  await expectAfter([{ ...meetup, status: 'cancelled' }], 'meetup:touched', []);
  await expectAfter([meetup], 'meetup:touched', [-30]);
  await expectAfter([], 'room:left', []);
  await expectAfter([meetup], 'meetup:touched', [-30]);
  await changeMe({ notificationSettings: { reminders: false } });
  await waitFor(() => expect(minutesToReminders()).toEqual([]));
});

test.each([
  ['is dropped when the phone has rung', true, 0],
  ['takes the place of one that is overdue', false, 1],
])("the server's reminder %s", async (_, rung, banners) => {
  const app = await openApp();
  await waitFor(() => expect(tray.scheduled.size).toBe(1));
  if (rung) tray.ring(...tray.scheduled.keys());
  app.meetups = [{ ...meetup, startAt: Date.now() + 29 * MINUTE_MS }];
  await serverSays('notification', event('n1', 'meetup_reminder'));
  await waitFor(() => expect(app.seenIds()).toEqual(['n1']));
  expect(screen.queryAllByText(/Time to get ready/)).toHaveLength(banners);
  expect(tray.scheduled.size).toBe(0);
});

test('an event that comes both live and in the list reaches the tray once', async () => {
  const app = await openApp({ state: 'background' });
  app.unseen = [event('n1', 'meetup_cancelled')];
  await serverSays('notification', app.unseen[0]);
  expect(tray.shown.delete('n1')).toBe(true);
  await serverSays('connect');
  await waitFor(() => expect(app.seenIds()).toContain('n1'));
  expect(tray.shown.size).toBe(0);
});

test('a message reaches the tray only in the background, and goes when hidden', async () => {
  const app = await openApp();
  const chat = { meetupId: 'm1', meetup, people: { u2: { nickname: '라떼' } } };
  const hear = (id) =>
    act(async () => app.hearMessage({ message: { id, senderId: 'u2', text: '{{when}}' }, chat }));
  await hear('c1');
  AppState.currentState = 'background';
  await hear('c2');
  await changeMe({ notificationSettings: { messages: false } });
  await hear('c3');
  expect([...tray.shown.keys()]).toEqual(['c2']);
  expect(tray.shown.get('c2').content.body).toBe('라떼: {{when}}');
  await serverSays('message:hidden', { id: 'c2' });
  expect(tray.shown.size).toBe(0);
});

test('a tap that launched the app opens its screen', async () => {
  const route = { name: 'MeetupChat', params: { meetupId: 'm1' } };
  const app = await openApp({
    lastTap: { notification: { request: { content: { data: { route } } } } },
  });
  expect(app.currentRoute()).toMatchObject(route);
  expect(tray.lastTap).toBeNull();
});

test('permission is asked on joining a meetup, not at launch', async () => {
  await openApp({ permission: { canAskAgain: true } });
  expect(useNotificationPermission.getState().permission).toBe('askable');
  expect(tray.scheduled.size).toBe(0);
  await changeMe({ activeMeetupIds: ['m1'] });
  await waitFor(() => expect(minutesToReminders()).toEqual([-30]));
});

test('the device registers one token with its platform, and takes it back', async () => {
  const app = await openApp();
  await serverSays('connect');
  await waitFor(() => expect(app.sent('PUT /me/devices')).toHaveLength(1));
  await unregisterDevice();
  const [{ params }] = app.sent('DELETE /me/devices');
  expect(app.sent('PUT /me/devices')[0].body).toEqual({ ...params, platform: Platform.OS });
});
