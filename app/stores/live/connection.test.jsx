import { addNetworkStateListener } from 'expo-network';
import { client } from '../../api/client';
import { socket } from '../../api/socket';
import { fakeApi } from '../../testing/fakeApi';
import { connection, useConnection, watchConnection } from './connection';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const isOnline = () => useConnection.getState().online;
const networkSays = (state) => addNetworkStateListener.mock.lastCall[0](state);
const CONFIG = { 'GET /config': () => ({ now: new Date().toISOString() }) };

let stop;
beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(socket, 'active', 'get').mockReturnValue(true);
  jest.spyOn(socket, 'disconnect').mockReturnValue(socket);
  useConnection.setState({ online: true });
  socket.connected = false;
  stop = watchConnection();
  fakeApi(CONFIG);
  networkSays({ isConnected: true, type: 'WIFI' });
  socket.connected = true;
  return pass(0);
});
afterEach(() => {
  stop();
  jest.clearAllMocks();
  jest.useRealTimers();
});

test('going from Wi-Fi to mobile data dials again at once, and news of the same network costs nothing', async () => {
  const requests = fakeApi(CONFIG);
  jest.spyOn(socket, 'connect');
  networkSays({ isConnected: true, type: 'WIFI' });
  await pass(0);
  expect([socket.connect.mock.calls, requests]).toEqual([[], []]);
  networkSays({ isConnected: true, type: 'CELLULAR' });
  expect([socket.disconnect.mock.calls.length, socket.connect.mock.calls.length]).toEqual([1, 1]);
});

test('one silent route is not offline, a silent server is, and its return is found', async () => {
  await client.get('/silent').catch(() => {});
  await pass(0);
  expect(isOnline()).toBe(true);

  fakeApi();
  await client.get('/silent').catch(() => {});
  await pass(0);
  expect(isOnline()).toBe(false);
  fakeApi(CONFIG);
  await pass(5000);
  expect(isOnline()).toBe(true);
});

test('a network that blocks sockets is online once a request passes, and stays so', async () => {
  socket.connected = false;
  connection.hearDisconnect();
  connection.hearFailure();
  expect(isOnline()).toBe(false);
  await pass(30_000);
  connection.hearFailure();
  expect(isOnline()).toBe(true);
});

test('missed pings mean offline without waiting for the next dial, unless that connects', async () => {
  connection.hearDisconnect('ping timeout');
  await pass(700);
  connection.hearConnect();
  await pass(800);
  expect(isOnline()).toBe(true);

  socket.connected = false;
  connection.hearDisconnect('ping timeout');
  await pass(1500);
  expect(isOnline()).toBe(false);
});
