import { configure } from '@testing-library/react-native';
import '../locales';

// The default second is too short when a first render compiles its modules on a busy machine.
configure({ asyncUtilTimeout: 15_000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
// The presets pass for Expo Go, and the tests are of a release build unless they say otherwise.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-notifications', () => require('./trayStandIn'));
jest.mock('expo-secure-store', () => require('./keychainStandIn'));
jest.mock('expo-task-manager', () => require('./taskStandIn'));
jest.mock('expo-background-task', () => require('./taskStandIn'));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('../api/serverUrl', () => ({ serverUrl: 'http://127.0.0.1' }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polygon: 'Polygon',
}));
