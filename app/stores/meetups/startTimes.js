import { START_LEAD_MS } from '../../../rules/limits.js';
import { startRefusal } from '../../../rules/planning.js';
import { inSeoul } from '../../../rules/seoulTime.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../rules/time.js';

// Times here are epoch milliseconds. Seoul has no daylight saving, so every day has 24 hours.

const STEP_MS = 5 * MINUTE_MS;
const EVENING_MS = 19 * HOUR_MS;
const SAVING_MARGIN_MS = 20_000;
const HALF_DAY_MS = DAY_MS / 2;

const stepUp = (at) => Math.ceil(at / STEP_MS) * STEP_MS;
const stepDown = (at) => Math.floor(at / STEP_MS) * STEP_MS;
const midnightOf = (at) => inSeoul(at).startOf('day').valueOf();

/** The one-tap starts by name. Once it is too late for this evening, tomorrow's is offered. */
export function startPresets(now) {
  const evening = midnightOf(now) + EVENING_MS;
  return {
    halfHour: stepUp(now + 30 * MINUTE_MS),
    hour: stepUp(now + HOUR_MS),
    ...(startRefusal(evening, now) ? { tomorrowEvening: evening + DAY_MS } : { evening }),
  };
}

/** The first whole minute that is still allowed by the time that a save arrives. */
export const earliestStart = (now) =>
  Math.ceil((now + START_LEAD_MS.min + SAVING_MARGIN_MS) / MINUTE_MS) * MINUTE_MS;

/** The allowed start on the five-minute grid that is nearest to `at`. */
export function nearestStart(at, now) {
  const earliest = stepUp(now + START_LEAD_MS.min);
  const latest = stepDown(now + START_LEAD_MS.max);
  return Math.min(Math.max(stepUp(at), earliest), latest);
}

/**
 * The full picker's rows around the allowed start `at`. Tapping a cell leads to its `at`, which
 * keeps the smaller units where it can. A cell that holds no allowed start is `disabled`.
 */
export function startGrid(at, now) {
  const row = (first, span, count) =>
    Array.from({ length: count }, (_, index) => {
      const from = first + index * span;
      const holds = (time) => time >= from && time < from + span;
      const target = nearestStart(from + ((((at - first) % span) + span) % span), now);
      return { from, at: target, selected: holds(at), disabled: !holds(target) };
    });

  const midnight = midnightOf(at);
  const dayCount = START_LEAD_MS.max / DAY_MS + 1;
  return {
    days: row(midnightOf(now), DAY_MS, dayCount).filter((day) => !day.disabled),
    halves: row(midnight, HALF_DAY_MS, 2),
    hours: row(at - ((at - midnight) % HALF_DAY_MS), HOUR_MS, 12),
    minutes: row(at - (at % HOUR_MS), STEP_MS, HOUR_MS / STEP_MS),
  };
}
