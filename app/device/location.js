import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { readPosition } from './position';

// Android's switch is not among the app's settings, but a system dialog turns it on in one tap.
async function areServicesOn({ ask }) {
  if (await Location.hasServicesEnabledAsync()) return true;
  if (ask) await Location.enableNetworkProviderAsync().catch(() => {});
  return Location.hasServicesEnabledAsync();
}

/**
 * Resolves to `{ fix }`, or to `{ failure }`: denied, blocked, services_off or timeout. Only with
 * `ask` may the system show a prompt.
 */
export async function readFix({ ask }) {
  if (!(await areServicesOn({ ask }))) return { failure: 'services_off' };

  const permission = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!permission.granted) return { failure: permission.canAskAgain ? 'denied' : 'blocked' };

  // The dialog asks for Google's location service too, and declining it would fail a GPS reading.
  const { fix, failure } = await readPosition({ mayShowUserSettingsDialog: false });
  const approximate =
    permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return fix ? { fix: { ...fix, approximate } } : { failure };
}

export const openLocationSettings = () => openSettings();
