const LONGEST_RUSH_MS = 500;

/**
 * Node accepts one connection in each turn of its event loop, so a busy node, whose turns are long,
 * would leave callers in the kernel's queue for a minute, unseen and unanswered. While connections
 * arrive turn after turn `isRush()` holds, and no new work should start: then the turns are short.
 * A rush takes at most half of the time, and ends with a call of `onOver`.
 */
export function watchDialing(onOver) {
  let rushBeganAt = null;
  let nextRushAt = 0;
  let hasAccepted = false;

  function afterTurn() {
    const now = performance.now();
    if (hasAccepted && now - rushBeganAt < LONGEST_RUSH_MS) {
      hasAccepted = false;
      return void setImmediate(afterTurn);
    }
    nextRushAt = now + Math.min(now - rushBeganAt, LONGEST_RUSH_MS);
    rushBeganAt = null;
    onOver();
  }

  return {
    isRush: () => rushBeganAt !== null,
    noteConnection() {
      hasAccepted = true;
      if (rushBeganAt !== null || performance.now() < nextRushAt) return;
      rushBeganAt = performance.now();
      setImmediate(afterTurn);
    },
  };
}
