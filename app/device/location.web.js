import { FIX_TIMEOUT_MS, readPosition } from './position';

const PROMPT_ALLOWANCE_MS = 30_000;
const FAILURE_OF_CODE = { 1: 'denied', 2: 'services_off' };

const permissionState = async () =>
  (await navigator.permissions.query({ name: 'geolocation' })).state;

/** As on the phones. A browser asks for permission as part of the reading. */
export async function readFix({ ask }) {
  const permission = await permissionState();
  if (permission === 'denied') return { failure: 'blocked' };
  if (permission === 'prompt' && !ask) return { failure: 'denied' };

  try {
    const timeoutMs = FIX_TIMEOUT_MS + (permission === 'prompt' ? PROMPT_ALLOWANCE_MS : 0);
    const { fix, failure } = await readPosition({ maximumAge: 0 }, timeoutMs);
    // A desktop that has not moved repeats its first timestamp, though `maximumAge` made it look.
    return fix ? { fix: { ...fix, takenAt: Date.now() } } : { failure };
  } catch (error) {
    const blocked = (await permissionState()) === 'denied';
    return { failure: blocked ? 'blocked' : (FAILURE_OF_CODE[error.code] ?? 'timeout') };
  }
}

/** A page cannot open the browser's settings, so the screen explains the way there. */
export const openLocationSettings = null;
