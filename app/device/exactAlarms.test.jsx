import { fireEvent, screen } from '@testing-library/react-native';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import NotificationSettingsScreen from '../components/account/NotificationSettingsScreen';
import { renderScreen } from '../testing/renderScreen';

jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { extra: {}, android: { package: 'org.example.beongae' } } },
}));

test.each([30, 31])(
  'the switch for exact alarms is offered from Android 12 only (API %i)',
  async (version) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    startActivityAsync.mockClear();
    await renderScreen(NotificationSettingsScreen);
    screen
      .queryAllByRole('button', { name: /Reminders on time/ })
      .forEach((row) => fireEvent.press(row));
    const opened = [
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:org.example.beongae' },
    ];
    expect(startActivityAsync.mock.calls).toEqual(
      Platform.OS === 'android' && version === 31 ? [opened] : []
    );
  }
);
