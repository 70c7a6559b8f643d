import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { openDownloadCache } from '../../caching/downloadCache';
import { useChats } from '../../stores/chat/chat';
import { refreshAreaLists, startLive } from '../../stores/live/live';
import { startAreaLists } from '../../stores/nearby/areaLists';
import { chooseScope, setFilters, startBrowsing, useBrowsing } from '../../stores/nearby/browsing';
import { locate, useLocation } from '../../stores/nearby/location';
import { dong, held, meetup, setDevice, tileRoute } from '../../testing/locationStandIn';
import { press } from '../../testing/press';
import { renderScreen } from '../../testing/renderScreen';
import VerifyNeighborhoodScreen from '../neighborhood/VerifyNeighborhoodScreen';
import NearbyMapScreen from './NearbyMapScreen';
import NearbyScreen from './NearbyScreen';

jest.mock('expo-location', () => require('../../testing/locationStandIn'));
jest.mock('expo-linking', () => ({ createURL: () => 'beongae://' }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const TILE = tileRoute();

const layOutMap = () =>
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  });

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  useLocation.setState(useLocation.getInitialState());
  Constants.expoConfig.extra.hasAndroidMapsKey = true;
  setDevice();
});

describe('browsing', () => {
  let stop;
  afterEach(() => act(async () => stop()));

  async function open(Screen, items, me = { neighborhoods: [held(20)] }) {
    // Whatever the hour, this shows a meetup that starts in one.
    setFilters({ soon: true });
    const api = { ...TILE, ...(items && { 'GET /meetups': { items, next: null } }) };
    const rendered = await renderScreen(Screen, { me, api });
    await act(async () => {
      const stops = [startAreaLists(), startLive('me')];
      stop = () => stops.forEach((one) => one());
      await locate();
      await refreshAreaLists();
    });
    return rendered;
  }

  test('Home shows a card, and never prompts for permission', async () => {
    const { currentRoute } = await open(NearbyScreen, [
      meetup('a', { minAge: 25, approvalRequired: true }),
    ]);
    expect(screen.getByTestId('meetup-card')).toHaveTextContent(
      /모임 a.*망원시장.*~1\.5 km.*1\/4.*Age 25\+.*Approval/
    );
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    fireEvent.press(screen.getByTestId('meetup-card'));
    expect(currentRoute()).toMatchObject({ name: 'MeetupDetail', params: { meetupId: 'a' } });
  });

  test('a list that cannot load says so, and does not claim to be empty', async () => {
    await open(NearbyScreen, null);
    expect(screen.getByText('Could not load this')).toBeOnTheScreen();
    expect(screen.queryByText('No meetups nearby yet')).toBeNull();
  });

  test('with no fix and no neighborhood, Home leads to verification', async () => {
    setDevice({ permission: { granted: false } });
    const { currentRoute } = await open(NearbyScreen, [], {});
    press('Verify neighborhood');
    expect(currentRoute().name).toBe('VerifyNeighborhood');
  });

  test('an empty map offers Verify, and not Create, where the member cannot host', async () => {
    const { currentRoute } = await open(NearbyMapScreen, [], {});
    expect(screen.queryByRole('button', { name: 'Create' })).toBeNull();
    press('Verify neighborhood');
    expect(currentRoute().name).toBe('VerifyNeighborhood');
  });

  test("the member's own meetup shows the list's place while its chat is behind", async () => {
    await open(NearbyScreen, [meetup('a', { version: 2, placeName: '옆 가게' })]);
    const chats = { a: { meetup: meetup('a', { version: 1 }) } };
    await act(async () => useChats.setState({ chats }));
    expect(screen.getByText('Open chat')).toBeOnTheScreen();
    expect(screen.getByTestId('meetup-card')).toHaveTextContent(/옆 가게/);
    await act(async () => useChats.setState({ chats: {} }));
  });

  test("the map opens on the dong's centre, and gathers pins that share a venue", async () => {
    await open(NearbyMapScreen, [meetup('a'), meetup('b')]);
    layOutMap();
    const count = await screen.findByLabelText('2 meetups');
    expect(screen.UNSAFE_getByType('MapView').props).toMatchObject({
      initialRegion: { latitude: dong.centerLat, longitude: dong.centerLng },
      showsUserLocation: false,
    });
    fireEvent.press(count);
    await waitFor(() => expect(screen.getAllByTestId('meetup-card')).toHaveLength(2));
  });

  test.each([
    ['denied', { permission: { granted: false } }, 'Location access is needed'],
    [
      'blocked',
      { permission: { granted: false, canAskAgain: false } },
      'Location access is turned off',
    ],
    ['off', { services: false }, 'Location services are off'],
    ['outside', { coords: { latitude: 37.59 } }, 'You are outside every neighborhood'],
    ['no reading', { reading: { coords: undefined } }, 'Could not find your location'],
  ])('a location lost on refresh (%s) is said, and the centre serves', async (_, device, cause) => {
    await open(NearbyScreen, [meetup('a')]);
    expect(screen.queryByText(/Distances are from/)).toBeNull();
    setDevice(device);
    await act(() => locate());
    expect(
      screen.getByText(`${cause}. Distances are from your neighborhood's center.`)
    ).toBeOnTheScreen();
    expect(screen.getByTestId('meetup-card')).toBeOnTheScreen();

    setDevice();
    press('Find me');
    await screen.findByText('Within 3 km of you');
    expect(screen.queryByText(/Distances are from/)).toBeNull();
  });

  test.each([
    [{ coords: { accuracy: 6000 } }, /may be off by ~6\.0 km/],
    [{ coords: { accuracy: null } }, /Your location is rough/],
  ])('a rough fix is said to be one', async (device, notice) => {
    setDevice(device);
    await open(NearbyScreen, [meetup('a')]);
    expect(screen.getByText(notice)).toBeOnTheScreen();
  });

  test('Home names every neighborhood that is due, the one that the user is in first', async () => {
    const elsewhere = held(-1, { code: '1144068000', name: '합정동' });
    await open(NearbyScreen, [meetup('a')], { neighborhoods: [elsewhere, held(1.5)] });
    const notices = screen.getAllByText(/expires in|has expired/);
    expect(notices.map(({ props }) => props.children)).toEqual([
      '망원1동 expires in 2 days.',
      expect.stringContaining('합정동 has expired'),
    ]);
  });

  test("the switcher's choice outlasts a relaunch", async () => {
    const quit = startBrowsing('me');
    chooseScope(dong.code);
    quit();
    expect(useBrowsing.getState().choice).toBeNull();

    await open(NearbyScreen, [meetup('a')]);
    const quitAgain = startBrowsing('me');
    await screen.findByText('Within 3 km of 망원1동 center');
    await act(async () => quitAgain());
  });

  test("a count steps aside for the user's dot, and its sheet stays closed once it has emptied", async () => {
    const underDot = { placeLat: 37.5512, placeLng: 126.9534 };
    await open(NearbyMapScreen, [meetup('a', underDot), meetup('b', underDot)]);
    layOutMap();
    const count = await screen.findByLabelText('2 meetups');
    expect(count.props.coordinate.latitude).toBeGreaterThan(underDot.placeLat + 0.003);
    fireEvent.press(count);
    await screen.findAllByTestId('meetup-card');

    await act(async () => setFilters({ category: 'walk' }));
    await act(async () => setFilters({ category: null }));
    expect(screen.getByLabelText('2 meetups')).toBeOnTheScreen();
    expect(screen.queryAllByTestId('meetup-card')).toEqual([]);
  });

  test('without a maps key, Android lists the meetups and draws outlines by itself', async () => {
    Constants.expoConfig.extra.hasAndroidMapsKey = false;
    const isAndroid = Platform.OS === 'android';
    await open(NearbyMapScreen, [meetup('a')]);
    expect(screen.queryAllByText(/This build has no map|모임 a/)).toHaveLength(isAndroid ? 2 : 0);

    await screen.unmountAsync();
    const station = { name: '망원역', kind: 'station', lat: 37.546, lng: 126.946 };
    const api = { ...TILE, 'GET /landmarks': { items: [station] } };
    await renderScreen(VerifyNeighborhoodScreen, { api });
    await screen.findByText('You are in 마포구');
    layOutMap();
    await screen.findByLabelText('You are here');
    expect(screen.UNSAFE_queryAllByType('MapView')).toHaveLength(isAndroid ? 0 : 1);
    const names = () => screen.queryAllByText('망원역', { includeHiddenElements: true });
    await waitFor(() => expect(names()).toHaveLength(isAndroid ? 1 : 0));
  });
});

test('a download cache drops its oldest entries to stay within its size', async () => {
  const cache = openDownloadCache('me', 'notes', 25);
  await Promise.all(['a', 'b', 'c'].map((key) => cache.set(key, key.repeat(10))));
  await cache.set('huge', 'x'.repeat(30));
  expect(await Promise.all(['a', 'b', 'c', 'huge'].map(cache.get))).toEqual([
    null,
    'b'.repeat(10),
    'c'.repeat(10),
    null,
  ]);
});
