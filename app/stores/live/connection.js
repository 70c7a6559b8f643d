import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { create } from 'zustand';
import { observeClient } from '../../api/client';
import { refreshServerConfig } from '../serverConfig';

const PROBE_EVERY_MS = 3000;

/** `online` is false from the moment that the network or the server is lost until it answers. */
export const useConnection = create(() => ({ online: true }));
export const useOnline = () => useConnection((connection) => connection.online);

/** Calls `handler` each time the server answers again. Returns the function that stops. */
export const onBackOnline = (handler) =>
  useConnection.subscribe((now, before) => {
    if (now.online && !before.online) handler();
  });

function setOnline(online) {
  if (online === useConnection.getState().online) return;
  useConnection.setState({ online });
  onlineManager.setOnline(online);
}

/** Asks the server for its settings and time. The client's observer hears how that went. */
export const probeServer = () => refreshServerConfig().catch(() => {});

export function watchConnection() {
  observeClient({ onReachable: setOnline });
  const network = addNetworkStateListener(({ isConnected }) =>
    isConnected ? probeServer() : setOnline(false)
  );
  const prober = setInterval(() => {
    if (!useConnection.getState().online) probeServer();
  }, PROBE_EVERY_MS);

  return () => {
    network.remove();
    clearInterval(prober);
  };
}
