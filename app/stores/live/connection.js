import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { observeClient } from '../../api/client';
import { CONFIG_PATH } from '../../api/config';
import { createRetry } from '../../api/retry.js';
import { socket } from '../../api/socket';
import { onNetworkChange } from '../../device/network';
import { singleFlight } from '../../utils/singleFlight.js';
import { refreshServerConfig } from '../serverConfig';

const PROBE_TIMING = { longestMs: 5000 };
// A socket that is dialling finds the server sooner, and costs it less.
const LEAVE_TO_SOCKET_MS = 20_000;
// The socket closes after 18 s without a ping. An app that was only asleep is back within this.
const SILENT_REDIAL_MS = 1500;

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

/** The error code for a request that failed, where only the failure was kept. */
export const failureCode = ({ online } = useConnection.getState()) =>
  online ? 'server_error' : 'network';

/** Asks the server for its settings and time. The client's observer hears how that went. */
export const probeServer = singleFlight(() => refreshServerConfig().catch(() => {}));

/** Drops the socket, which may only look alive, and dials at once. */
export function redial() {
  if (socket.active) socket.disconnect().connect();
}

let socketLostAt = -Infinity;
let hasRedialled = true;
let redialDeadline;

const isOnline = () => useConnection.getState().online;

const prober = createRetry(async () => {
  if (socket.connected || Date.now() - socketLostAt > LEAVE_TO_SOCKET_MS) await probeServer();
  if (!isOnline()) prober.later();
}, PROBE_TIMING);

function setOnline(online) {
  clearTimeout(redialDeadline);
  if (online === isOnline()) return;
  if (online) prober.reset();
  else prober.later();
  useConnection.setState({ online });
  onlineManager.setOnline(online);
}

/** What the socket's events say about being online. */
export const connection = {
  isOnline,
  hearConnect: () => setOnline(true),
  hearDisconnect(reason) {
    [socketLostAt, hasRedialled] = [Date.now(), false];
    // On a line that died silently the next dial hangs too, and would fail only 20 s later.
    if (reason === 'ping timeout') redialDeadline = setTimeout(setOnline, SILENT_REDIAL_MS, false);
  },
  // Only the first failure counts, since a network may block sockets and pass requests.
  hearFailure(refusal) {
    if (!hasRedialled && !refusal) setOnline(false);
    hasRedialled = true;
  },
};

export function watchConnection() {
  let networkType;

  observeClient({
    onAnswer: () => setOnline(true),
    // While the socket is up, one silent route is not yet a lost server.
    onNoAnswer: (path) =>
      socket.connected && path !== CONFIG_PATH ? probeServer() : setOnline(false),
  });

  const stopListening = onNetworkChange(({ isConnected, type }) => {
    // Android also reports each change of a network's strength or speed.
    if (isConnected && type === networkType && isOnline()) return;
    // A socket on the network that was left would look alive until its pings ran out.
    if (socket.connected && (!isConnected || type !== networkType)) redial();
    networkType = type;
    if (isConnected) probeServer();
    else setOnline(false);
  });

  return () => {
    stopListening();
    prober.reset();
  };
}
