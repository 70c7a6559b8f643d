import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { readPosition } from './position';

/**
 * Resolves to `{ fix }`, or to `{ failure }`: denied, blocked, services_off or timeout. Only with
 * `ask` may the system show a prompt.
 */
export async function readFix({ ask }) {
  if (!(await Location.hasServicesEnabledAsync())) return { failure: 'services_off' };

  const permission = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (!permission.granted) return { failure: permission.canAskAgain ? 'denied' : 'blocked' };

  const { fix, failure } = await readPosition({ mayShowUserSettingsDialog: ask });
  const approximate =
    permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
  return fix ? { fix: { ...fix, approximate } } : { failure };
}

export const openLocationSettings = () => openSettings();
