import { observeClient } from '../api/client';
import { probeServer, watchConnection } from './live/connection';
import { restoreServerConfig } from './serverConfig';
import { endSession, restoreSession } from './session/signIn';

/** Starts what runs for as long as the app does. Returns the function that stops it. */
export function startApp() {
  observeClient({ onUnauthorized: endSession });
  const stop = watchConnection();
  probeServer();
  restoreServerConfig().finally(restoreSession);
  return stop;
}
