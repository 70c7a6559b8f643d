import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { create } from 'zustand';
import { observeClient } from '../../api/client';
import { CONFIG_PATH } from '../../api/config';
import { createRetry } from '../../api/retry.js';
import { listenToSocket, socket } from '../../api/socket';
import { refreshServerConfig } from '../serverConfig';

const PROBE_TIMING = { longestMs: 5000 };
// A socket that is dialling finds the server sooner, and costs it less.
const LEAVE_TO_SOCKET_MS = 20_000;

/**
 * `online` is false from the moment that the network or the server gives no answer, until it does.
 * A 5xx or a malformed reply is an answer, and a matter for the screen that asked.
 */
export const useConnection = create(() => ({ online: true }));
export const useOnline = () => useConnection((connection) => connection.online);

/** Calls `handler` each time the server answers again. Returns the function that stops. */
export const onBackOnline = (handler) =>
  useConnection.subscribe((now, before) => {
    if (now.online && !before.online) handler();
  });

/** The same, for each time that the socket connects. */
export const onSocketConnected = (handler) => listenToSocket({ connect: handler });

/** The error code for a request that failed, where only the failure was kept. */
export const failureCode = ({ online } = useConnection.getState()) =>
  online ? 'server_error' : 'network';

let probing = null;

/** Asks the server for its settings and time. The client's observer hears how that went. */
export const probeServer = () =>
  (probing ??= refreshServerConfig()
    .catch(() => {})
    .finally(() => (probing = null)));

/** Drops the socket, which may only look alive, and dials at once. */
export function redial() {
  if (socket.active) socket.disconnect().connect();
}

export function watchConnection() {
  let socketLostAt = -Infinity;
  let hasRedialled = true;
  let networkType;

  const prober = createRetry(async () => {
    if (socket.connected || Date.now() - socketLostAt > LEAVE_TO_SOCKET_MS) await probeServer();
    if (!useConnection.getState().online) prober.later();
  }, PROBE_TIMING);

  function setOnline(online) {
    if (online === useConnection.getState().online) return;
    if (online) prober.reset();
    else prober.later();
    useConnection.setState({ online });
    onlineManager.setOnline(online);
  }

  observeClient({
    onAnswer: () => setOnline(true),
    // While the socket is up, one silent route is not yet a lost server.
    onNoAnswer: (path) =>
      socket.connected && path !== CONFIG_PATH ? probeServer() : setOnline(false),
  });

  const network = addNetworkStateListener(({ isConnected, type }) => {
    // Android also reports each change of a network's strength or speed.
    if (isConnected && type === networkType && useConnection.getState().online) return;
    // A socket on the network that was left would look alive until its pings ran out.
    if (socket.connected && (!isConnected || type !== networkType)) redial();
    networkType = type;
    if (isConnected) probeServer();
    else setOnline(false);
  });

  const stopListening = listenToSocket({
    connect: () => setOnline(true),
    disconnect() {
      [socketLostAt, hasRedialled] = [Date.now(), false];
    },
    // Only the first failure counts, since a network may block sockets and pass requests.
    connect_error({ data: refusal }) {
      if (!hasRedialled && !refusal) setOnline(false);
      hasRedialled = true;
    },
  });

  return () => {
    network.remove();
    stopListening();
    prober.reset();
  };
}
