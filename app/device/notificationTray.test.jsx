import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { tray } from '../testing/trayStandIn';
import { notificationTray } from './notificationTray';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));

test.each([
  ['a release build', false, Platform.select({ android: 'chat' })],
  ['Expo Go', true, undefined],
])('in %s, a notice goes to a channel that exists', async (_, inExpoGo, channelId) => {
  isRunningInExpoGo.mockReturnValue(inExpoGo);
  tray.reset({ granted: true });
  await notificationTray.prepare('chat', 'Chat');
  await notificationTray.show({ topic: 'n1', channel: 'chat' });
  expect([...tray.channels.keys()][0]).toBe(channelId);
  expect(tray.shown.get('n1').trigger).toEqual({ channelId });
});
