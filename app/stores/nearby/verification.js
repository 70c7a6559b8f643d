import { MAX_ACCURACY_M, NEIGHBORHOOD_LIFETIME_MS } from '../../../rules/limits.js';
import { DAY_MS, MINUTE_MS, toMs } from '../../../rules/time.js';

const FRESH_MS = 2 * MINUTE_MS;
const NUDGE_DAYS = 3;
// Distances are shown in steps of this size.
const ROUGH_FROM_M = 500;

/** A fix is stamped by the phone's clock or by the satellites', so either of `clocks` may vouch. */
export const isFresh = (fix, clocks) =>
  clocks.some((now) => Math.abs(now - fix.takenAt) <= FRESH_MS);

/** Why a fix that is good enough for browsing cannot verify a neighborhood, or null. */
export function fixProblem(fix) {
  if (fix.mocked) return 'mocked';
  if (fix.approximate) return 'approximate';
  if (fix.stale) return 'stale';
  return fix.accuracyM <= MAX_ACCURACY_M ? null : 'inaccurate';
}

export const isRough = (fix) => fix.approximate || fix.accuracyM > ROUGH_FROM_M;

/** Rounded up, so it is 0 only once the neighborhood has expired. */
export function daysLeft({ expiresAt }, now) {
  // A screen's clock ticks in steps, so it can lie just before a fresh verification.
  const leftMs = Math.min(toMs(expiresAt) - now, NEIGHBORHOOD_LIFETIME_MS);
  return Math.max(0, Math.ceil(leftMs / DAY_MS));
}

export const needsRenewal = (neighborhood, now) => daysLeft(neighborhood, now) <= NUDGE_DAYS;

/** Those to renew. First comes the one that can be renewed from `hereCode`, then the older. */
export const dueForRenewal = (neighborhoods, hereCode, now) =>
  neighborhoods
    .filter((one) => needsRenewal(one, now))
    .sort(
      (a, b) =>
        (b.code === hereCode) - (a.code === hereCode) || toMs(a.expiresAt) - toMs(b.expiresAt)
    );
