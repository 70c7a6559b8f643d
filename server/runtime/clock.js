const TOLERANCE_MS = 60_000;
// A node and its database on one machine step together, so agreeing is not enough: it must last.
export const STEP_SETTLES_MS = 60_000;

const isClose = (one, other) => Math.abs(one - other) <= TOLERANCE_MS;

/**
 * The machine's clock, without its sudden steps. After a step, `now()` counts on from before it by
 * the monotonic clock, until `compare(databaseNow)` has confirmed the new time for a minute.
 * `isInDoubt()` holds until then, and whenever the database disagrees.
 */
export function createSteadyClock() {
  const measureOffset = () => Date.now() - performance.now();
  let offset = measureOffset();
  let agrees = true;
  let confirmedSince = null;

  const hasStepped = () => !isClose(measureOffset(), offset);

  return {
    now: () => (hasStepped() ? Math.round(performance.now() + offset) : Date.now()),
    isInDoubt: () => !agrees || hasStepped(),
    compare(databaseNow) {
      agrees = isClose(Date.now(), databaseNow);
      confirmedSince = agrees && hasStepped() ? (confirmedSince ?? performance.now()) : null;
      const isSettling =
        confirmedSince !== null && performance.now() - confirmedSince < STEP_SETTLES_MS;
      if (agrees && !isSettling) offset = measureOffset();
    },
  };
}
