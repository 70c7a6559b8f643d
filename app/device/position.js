import * as Location from 'expo-location';
import { withDeadline } from '../utils/deadline';

export const FIX_TIMEOUT_MS = 15_000;

/** One new reading, as `{ fix }`. The system's request can hang for good, hence the deadline. */
export function readPosition(options, timeoutMs = FIX_TIMEOUT_MS) {
  const reading = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    ...options,
  }).then(({ coords, timestamp, mocked }) => ({
    fix: {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy ?? Infinity,
      takenAt: timestamp,
      mocked: Boolean(mocked),
    },
  }));
  return withDeadline(reading, timeoutMs, { failure: 'timeout' });
}
