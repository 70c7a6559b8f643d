const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const pick = (values, test) => Object.fromEntries(Object.entries(values).filter(test));

/**
 * Knows which of a form's values the host typed: those that differ from `base`, and those that went
 * out in a save with no answer. The server may hold such a value, so putting the old one back is
 * a change too. `unanswered` names the fields of such saves in an earlier run.
 */
export function trackDirtyFields(base, unanswered = []) {
  const dirtyIn = (values) =>
    pick(values, ([field, value]) => unanswered.includes(field) || !isSame(value, base[field]));

  return {
    dirtyIn,
    unanswered: () => unanswered,

    /** Call it before a save goes out. The returned function is for when it was refused. */
    markSent(values) {
      const before = unanswered;
      unanswered = Object.keys(dirtyIn(values));
      return () => (unanswered = before);
    },

    /**
     * Takes the meetup's `latest` values as the base. `updates` are for the fields that were left
     * alone; `contested` names those that changed too while the host had typed something else.
     */
    follow(values, latest) {
      const typed = dirtyIn(values);
      const changed = pick(latest, ([field, value]) => !isSame(value, base[field]));
      base = latest;
      return {
        updates: pick(changed, ([field]) => !(field in typed)),
        contested: Object.keys(changed).filter(
          (field) => field in typed && !isSame(typed[field], latest[field])
        ),
      };
    },
  };
}
