import { focusManager } from '@tanstack/react-query';
import { observeClient } from '../api/client';
import { onAppResume } from '../device/appState';
import { onBackOnline, probeServer, watchConnection } from './live/connection';
import { restoreServerConfig } from './serverConfig';
import { endSession, refreshMe, restoreSession } from './session/session';

/** Starts what runs for as long as the app does. Returns the function that stops it. */
export function startApp() {
  observeClient({ onUnauthorized: endSession });
  const stops = [
    watchConnection(),
    onBackOnline(refreshMe),
    onAppResume(() => {
      probeServer();
      refreshMe();
      focusManager.onFocus();
    }),
  ];
  probeServer();
  restoreServerConfig().finally(restoreSession);
  return () => stops.forEach((stop) => stop());
}
