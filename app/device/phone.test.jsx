// What only a phone's native side would get wrong, as far as JavaScript can show it.
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { useEffect, useState } from 'react';
import { BackHandler, Image, Keyboard, Platform } from 'react-native';
import { dispatchCommand } from 'react-native/Libraries/ReactNative/RendererProxy';
import App from '../App';
import ProfileSetupScreen from '../components/auth/ProfileSetupScreen';
import Sheet from '../components/common/Sheet';
import TextField from '../components/common/TextField';
import { hasMap } from '../components/map/hasMap';
import ProviderMap from '../components/map/common/ProviderMap';
import { navigationRef } from '../stores/navigation';
import { useSession } from '../stores/session/session';
import { fakeApi } from '../testing/fakeApi';
import { renderScreen, sampleMe } from '../testing/renderScreen';
import { readFix } from './location';
import { tokenStore } from './tokenStore';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('expo-linking', () => ({ createURL: () => 'beongae://', getLinkingURL: () => null }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('expo-location', () => ({
  Accuracy: {},
  hasServicesEnabledAsync: jest.fn(async () => false),
  enableNetworkProviderAsync: jest.fn(async () => {}),
  requestForegroundPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
}));
jest.mock('../assets/useAppFonts', () => ({ useAppFonts: () => true }));
// The real one, since it is what writes text back to the native box.
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  dispatchCommand: jest.fn(),
}));

beforeAll(() =>
  tokenStore.write(`a.${btoa(JSON.stringify({ sub: 'me', role: 'member', exp: 4e9 }))}.z`)
);

const isAndroid = Platform.OS === 'android';
const TAB_ROLE = isAndroid ? 'tab' : 'button';

beforeEach(() => {
  jest.clearAllMocks();
  isRunningInExpoGo.mockReturnValue(false);
});

test('a returning member waits, reaches Home, and opens every tab', async () => {
  let answer;
  const me = new Promise((resolve) => (answer = resolve));
  fakeApi({ 'GET /config': { now: new Date().toISOString() }, 'GET /me': () => me });
  await renderAsync(<App />);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  answer(sampleMe);
  await screen.findByRole('button', { name: 'Verify neighborhood' });
  for (const [label, route] of [
    [/^Map/, 'Map'],
    [/^Chats/, 'Chats'],
    [/^My page/, 'MyPage'],
  ]) {
    await act(async () => fireEvent.press(screen.getAllByRole(TAB_ROLE, { name: label }).at(-1)));
    expect(navigationRef.getCurrentRoute().name).toBe(route);
  }
});

describe('a sheet', () => {
  function NameSheet() {
    const [name, setName] = useState('하');
    return (
      <Sheet visible title="Place">
        <TextField label="Name" value={name} onChangeText={(text) => setName(text.trim())} />
      </Sheet>
    );
  }

  test('leaves a syllable alone while it is composed, yet can still correct the text', async () => {
    const written = () => dispatchCommand.mock.calls.map(([, , [, text]]) => text);
    const type = (text, eventCount) =>
      act(async () =>
        screen.getByLabelText('Name').props.onChange({ nativeEvent: { text, eventCount } })
      );
    await renderScreen(NameSheet);

    await type('한', 1);
    expect(written()).toEqual([]);
    await type('한 ', 2);
    expect(written()).toEqual(['한']);
  });

  test('puts the keyboard away and fills the screen', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await renderScreen(NameSheet);
    expect(dismiss).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('modal-surface')).toHaveStyle(
      isAndroid ? { height: '100%' } : { flex: 1 }
    );
  });
});

test("Android's Back asks before it drops a half-filled profile", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen(ProfileSetupScreen);
  fireEvent.changeText(screen.getByLabelText('Nickname'), '하늘');
  await act(async () => listen.mock.calls.some(([, onBack]) => onBack()));
  expect(screen.queryAllByRole('button', { name: 'Discard' })).toHaveLength(isAndroid ? 1 : 0);
  expect(useSession.getState().phase).toBe('member');
});

describe('the map', () => {
  const center = { lat: 37.55, lng: 126.95 };
  const pin = (key) => ({ key, ids: [key], label: key, ...center });
  const onPress = jest.fn();
  let showPins;

  function Map() {
    const [markers, setMarkers] = useState([pin('a'), pin('c')]);
    useEffect(() => {
      showPins = (keys) => act(async () => setMarkers(keys.map(pin)));
    }, []);
    const frame = { center, spanKm: 2, size: { width: 390, height: 500 }, onZoomChange: jest.fn() };
    return <ProviderMap {...frame} {...{ markers, onPress }} highlighted={[]} circles={[]} />;
  }
  const mapView = () => screen.UNSAFE_queryByType('MapView');

  test('is drawn when the build has a key, but not by Expo Go on Android', () => {
    process.env.ANDROID_MAPS_KEY = 'key';
    Constants.expoConfig.extra = require('../app.config').default.extra;
    expect(hasMap()).toBe(true);
    isRunningInExpoGo.mockReturnValue(true);
    expect(hasMap()).toBe(!isAndroid);
  });

  test('gives each phone the kind of pin that it can draw, and takes a tap on a shop', async () => {
    await renderScreen(Map);
    const marker = screen.getByLabelText('a');
    expect(Boolean(marker.props.image)).toBe(isAndroid);
    expect(marker.findAllByType(Image)).toHaveLength(isAndroid ? 0 : 1);

    mapView().props.onPoiClick({ nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });
    expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
  });

  test('on Android puts no pin between others, and changes none out of view', async () => {
    await renderScreen(Map);
    const last = screen.getByLabelText('c');
    await showPins(['a', 'b', 'c']);
    expect(screen.getByLabelText('c') === last).toBe(!isAndroid);

    const panned = { latitude: 37.6, longitude: 127, latitudeDelta: 0.1, longitudeDelta: 0.1 };
    await act(async () => mapView().props.onRegionChangeComplete(panned));
    await act(async () => navigationRef.navigate('MeetupDetail'));
    expect(mapView() === null).toBe(isAndroid);
    await act(async () => navigationRef.goBack());
    expect(mapView().props.initialRegion.latitude).toBe(isAndroid ? 37.6 : 37.55);
  });
});

test("with location services off, only a request by the user opens the system's dialog", async () => {
  expect(await readFix({ ask: false })).toEqual({ failure: 'services_off' });
  expect(Location.enableNetworkProviderAsync).not.toHaveBeenCalled();

  Location.hasServicesEnabledAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  expect(await readFix({ ask: true })).toEqual({ failure: 'denied' });
  expect(Location.enableNetworkProviderAsync).toHaveBeenCalled();
});
