import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { HOUR_MS } from '../../../rules/time.js';
import { FIX_TIMEOUT_MS } from '../../device/position';
import { startLocation, useLocation } from '../../stores/nearby/location';
import { useServerConfig } from '../../stores/serverConfig';
import { refusal } from '../../testing/fakeApi';
import { dong, held, setDevice, tileRoute } from '../../testing/locationStandIn';
import { press } from '../../testing/press';
import { renderScreen, sampleMe } from '../../testing/renderScreen';
import NeighborhoodsScreen from './NeighborhoodsScreen';
import VerifyNeighborhoodScreen from './VerifyNeighborhoodScreen';

jest.mock('expo-location', () => require('../../testing/locationStandIn'));
jest.mock('expo-linking', () => ({ createURL: () => 'beongae://', openSettings: jest.fn() }));

const VERIFY = 'POST /me/neighborhoods';
const bodiesSent = (requests) =>
  requests.filter(({ route }) => route === VERIFY).map(({ body }) => body);

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  useLocation.setState(useLocation.getInitialState());
  useServerConfig.setState({ boundariesEdition: 'old' });
  setDevice();
});

const open = (options) =>
  renderScreen(VerifyNeighborhoodScreen, {
    ...options,
    api: { ...tileRoute(), 'GET /me': sampleMe, ...options?.api },
  });

test.each([
  ['Location access is needed', 'Allow location', { permission: { granted: false } }],
  [
    'Location access is turned off',
    'Open settings',
    { permission: { granted: false, canAskAgain: false } },
  ],
  ['Location services are off', 'Retry', { services: false }],
  ['Precise location is off', 'Open settings', { permission: { ios: { accuracy: 'reduced' } } }],
  ['Precise location is off', 'Open settings', { permission: { android: { accuracy: 'coarse' } } }],
  ['The signal is too weak', 'Retry', { coords: { accuracy: 200.5 } }],
  ['The signal is too weak', 'Retry', { coords: { accuracy: null } }],
  ['This location is simulated', 'Retry', { reading: { mocked: true } }],
  ['This location is out of date', 'Retry', { reading: { timestamp: Date.now() - HOUR_MS } }],
  ['You are outside every neighborhood', 'Retry', { coords: { latitude: 37.59 } }],
  ['You are offline', 'Retry', { coords: { latitude: 35.1 } }],
])('"%s" offers %s, and no Verify', async (title, wayOut, device) => {
  setDevice(device);
  await open();
  await screen.findByText(title);
  expect(screen.queryByRole('button', { name: 'Verify' })).toBeNull();

  setDevice();
  press(wayOut);
  if (wayOut === 'Open settings') expect(openSettings).toHaveBeenCalled();
  else await screen.findByText('Accurate to 25 m');
});

test('a reading that never comes times out', async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  await open();
  await act(() => jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS));
  expect(screen.getByText('Could not find your location')).toBeOnTheScreen();
  jest.useRealTimers();
});

test('a third neighborhood asks which to replace, sends no position, and shows a refusal', async () => {
  const neighborhoods = [
    held(9, { code: '1', name: '연남동' }),
    held(2, { code: '2', name: '합정동' }),
  ];
  const { requests } = await open({
    me: { neighborhoods },
    api: { [VERIFY]: refusal(429, 'neighborhood_daily_limit') },
  });
  await screen.findByText('You are in 마포구');
  press('Verify');
  fireEvent.press(await screen.findByText('Replace 마포구 합정동'));
  await screen.findByText(/5 new neighborhoods a day/);
  expect(bodiesSent(requests)).toEqual([{ code: dong.code, accuracyM: 25, replace: '2' }]);
});

test('a screen left open reads again before it verifies', async () => {
  const { requests } = await open();
  await screen.findByText('You are in 마포구');
  await act(async () =>
    useLocation.setState(({ fix }) => ({ fix: { ...fix, takenAt: Date.now() - HOUR_MS } }))
  );
  setDevice({ coords: { accuracy: 900 } });
  press('Verify');
  await screen.findByText('The signal is too weak');
  expect(bodiesSent(requests)).toEqual([]);
});

test('Neighborhoods shows the days left, and leads to renewing', async () => {
  const neighborhoods = [held(11.5), held(-1, { code: '2', name: '합정동' })];
  const { currentRoute } = await renderScreen(NeighborhoodsScreen, { me: { neighborhoods } });
  expect(screen.getByText('12 days left')).toBeOnTheScreen();
  expect(screen.getByText('Expired')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByRole('button', { name: 'Renew' })[1]);
  expect(currentRoute()).toMatchObject({ name: 'VerifyNeighborhood', params: { renew: '2' } });
});

test.each([
  'hasServicesEnabledAsync',
  'requestForegroundPermissionsAsync',
  'getCurrentPositionAsync',
])('an error from the system in %s offers Retry', async (call) => {
  Location[call].mockRejectedValue(new Error('Current location is unavailable'));
  await open();
  await screen.findByText('Could not find your location');
  setDevice();
  press('Retry');
  await screen.findByText('Accurate to 25 m');
});

test("location that the system's dialog turns on is read at once", async () => {
  setDevice({ services: false });
  Location.enableNetworkProviderAsync.mockImplementation(async () => setDevice());
  await open();
  await screen.findByText('Accurate to 25 m');
});

test('coming back from settings with permission finds the dong, without a tap', async () => {
  setDevice({ permission: { granted: false, canAskAgain: false } });
  const listeners = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove() {} });
  await open();
  let stop;
  await act(async () => (stop = startLocation('me')));
  await screen.findByText('Location access is turned off');

  setDevice();
  await act(async () => listeners.mock.calls.forEach(([, listener]) => listener('active')));
  await screen.findByText('Accurate to 25 m');
  await act(async () => stop());
});

test('two neighborhoods of one name are told apart, with what replacing one costs', async () => {
  const sinsa = (code, district) => held(9, { code, district, name: '신사동' });
  await open({ me: { neighborhoods: [sinsa('1', '강남구'), sinsa('2', '관악구')] } });
  await screen.findByText('You are in 마포구');
  press('Verify');
  await screen.findByText('Replace 강남구 신사동');
  expect(screen.getByText('Replace 관악구 신사동')).toBeOnTheScreen();
  expect(screen.getAllByText(/To get it back, you must be there again/)).toHaveLength(2);
});

test('a new edition replaces a cached tile, and its nearest part is the one verified', async () => {
  const parts = [
    { id: 'far', centerLat: 37.6, centerLng: 126.95 },
    { id: 'near', centerLat: 37.552, centerLng: 126.954 },
  ];
  const [[route, before]] = Object.entries(tileRoute());
  const after = tileRoute({ centerLat: 37.52, parts })[route];
  const { requests } = await open({
    me: { neighborhoods: [held(9, { centerLat: 37.52 })] },
    api: {
      [route]: ({ params }) => (params.edition === 'old' ? before : after),
      'GET /config': { boundariesEdition: 'new', now: Date.now() },
      [VERIFY]: ({ body }) => (body.part ? held(30) : refusal(404, 'dong_not_found')),
    },
  });
  let stop;
  await act(async () => (stop = startLocation('me')));
  await screen.findByText('You are in 마포구');
  press('Renew');
  press('Move and renew');
  await screen.findByText('This part of 망원1동');
  expect(screen.getByText(/its center moves to this part/)).toBeOnTheScreen();

  press('Renew');
  press('Move and renew');
  await waitFor(() => expect(bodiesSent(requests)).toHaveLength(2));
  expect(bodiesSent(requests)[1]).toEqual({ code: dong.code, part: 'near', accuracyM: 25 });
  await act(async () => stop());
});
