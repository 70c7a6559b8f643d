import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import Toast from 'react-native-toast-message';
import { HOUR_MS, MINUTE_MS } from '../../../rules/time.js';
import { setToken } from '../../api/client';
import { openDownloadCache } from '../../caching/downloadCache';
import { accountStorage } from '../../caching/storage';
import { readFix } from '../../device/location';
import { tokenStore } from '../../device/tokenStore';
import { fakeApi, refusal } from '../../testing/fakeApi';
import { errorText } from '../../utils/errors';
import { useBlocks } from '../safety/blocks';
import { serverNow, syncClock } from '../clock';
import { startLocation } from '../nearby/location';
import { saveProfile } from './profile';
import { queryClient } from '../queryClient';
import { refreshServerConfig, restoreServerConfig, useServerConfig } from '../serverConfig';
import { showError } from '../toast';
import { followMe } from './followMe';
import { useSession } from './session';
import { endSession, restoreSession, signOut } from './signIn';

jest.mock('../../device/location', () => ({ readFix: jest.fn() }));

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const routesOf = (requests) => requests.map(({ route }) => route);

function beSignedIn(accountId, neighborhoods = []) {
  setToken(`token of ${accountId}`);
  useSession.setState({ accountId, phase: 'member', me: { id: accountId, neighborhoods } });
}

function pending() {
  let resolve;
  const promise = new Promise((settle) => (resolve = settle));
  return { promise, resolve };
}

beforeEach(() => {
  jest.useFakeTimers();
  return AsyncStorage.clear();
});
afterEach(() => {
  queryClient.clear();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('signing out', () => {
  test('ends work under way, which would go on as the next account', async () => {
    const saved = pending();
    const requests = fakeApi({ 'PATCH /me': () => saved.promise });
    beSignedIn('first');
    const saving = saveProfile({ bio: '' }, { base64: '' }).catch(({ code }) => code);
    await pass(0);
    await signOut();
    beSignedIn('second');
    saved.resolve({});
    expect(await saving).toBe('aborted');
    expect(routesOf(requests)).toEqual(['PATCH /me', 'DELETE /auth/session']);
  });

  test('by a ban says so, and not that the work under way failed', async () => {
    const toasts = jest.spyOn(Toast, 'show').mockImplementation(() => {});
    const saved = pending();
    fakeApi({ 'PATCH /me': () => saved.promise });
    beSignedIn('banned');
    const saving = saveProfile({ bio: '' }).catch(showError);
    await pass(0);
    await endSession('banned');
    saved.resolve({});
    await saving;
    expect(toasts.mock.calls.map(([{ text1 }]) => text1)).toEqual([errorText('banned')]);
  });

  test('drops a fix that comes afterwards, with no tile fetched or stored', async () => {
    const reading = pending();
    readFix.mockReturnValue(reading.promise);
    const requests = fakeApi({ 'GET /boundaries/375_1269': { features: [] } });
    beSignedIn('third');
    const stopLocation = startLocation();
    await signOut();
    stopLocation();
    reading.resolve({ fix: { lat: 37.55, lng: 126.95, takenAt: Date.now() } });
    await pass(0);
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(routesOf(requests)).toEqual(['DELETE /auth/session']);
  });

  test('empties the cache of profile photos, which mere expiry keeps', async () => {
    const clearing = jest.spyOn(Image, 'clearDiskCache');
    fakeApi();
    beSignedIn('fifth');
    await endSession('session_expired');
    expect(clearing).not.toHaveBeenCalled();
    beSignedIn('fifth');
    await signOut();
    expect(clearing).toHaveBeenCalledTimes(1);
  });

  test('erases the token last, so a kill leaves no data without an owner', async () => {
    fakeApi();
    beSignedIn('fourth');
    await accountStorage('fourth').set('me', {});
    let keysLeft;
    jest
      .spyOn(tokenStore, 'erase')
      .mockImplementation(async () => (keysLeft = await AsyncStorage.getAllKeys()));
    await signOut();
    expect(keysLeft).toEqual([]);
  });
});

describe('a wrong phone clock', () => {
  const config = () => ({ now: new Date(Date.now() + HOUR_MS).toISOString() });

  test('is corrected from the start of an offline launch', async () => {
    fakeApi({ 'GET /config': config });
    await refreshServerConfig();
    syncClock(0);
    useServerConfig.setState({ loaded: false });
    await restoreServerConfig();
    expect(serverNow() - Date.now()).toBe(HOUR_MS);
  });

  test('is not set by an answer that waited while the app was suspended', async () => {
    fakeApi({ 'GET /config': config });
    await refreshServerConfig();
    fakeApi({
      'GET /config': () => {
        const answer = config();
        jest.setSystemTime(Date.now() + 10 * MINUTE_MS);
        return answer;
      },
    });
    await refreshServerConfig();
    expect(serverNow() - Date.now()).toBe(HOUR_MS);
  });
});

test('after a failure the account is fetched again, or the app would stay on its spinner', async () => {
  const busy = refusal(503, 'server_error');
  const answers = [busy, busy, busy, { id: 'me', nickname: '하늘' }];
  fakeApi({ 'GET /me': () => answers.shift() });
  useSession.setState({ accountId: 'me', phase: 'starting', me: null });
  followMe();
  await pass(MINUTE_MS);
  expect(useSession.getState().phase).toBe('member');
});

test('the blocks that 0.1 stored apart hold from the start of an offline launch', async () => {
  fakeApi();
  const token = `a.${btoa(JSON.stringify({ sub: 'old', role: 'member', exp: 4e9 }))}.z`;
  jest.spyOn(tokenStore, 'read').mockResolvedValue(token);
  await accountStorage('old').set('me', { id: 'old', nickname: '하늘' });
  await accountStorage('old').set('blockedIds', ['pest']);
  await restoreSession();
  expect([...useBlocks.getState().ids]).toEqual(['pest']);
});

test('a full store gives up every account’s downloads, and nothing else', async () => {
  await openDownloadCache('me', 'tiles', 100).set('a', {});
  await openDownloadCache('other', 'meetups', 100).set('b', {});
  await accountStorage('other').set('me', {});
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await accountStorage('me').set('chat:unsent', {});
  expect(await AsyncStorage.getAllKeys()).toEqual(['beongae:other:me', 'beongae:me:chat:unsent']);
});
