// An answer can be older than what reached the phone while it was on its way. Data that has a
// version is compared with `newer`. For data that has none, an event log replays what the answer
// may have missed. A request that nobody wants any more is dropped by its AbortSignal.

/** The copy with the higher `field`, and `held` if they are equal. Either may be missing. */
export const newer = (held, copy, field = 'version') =>
  !held || copy?.[field] > held[field] ? copy : held;

/** A linked list, so an event is freed as soon as no request that left before it is remembered. */
export function createEventLog() {
  let last = {};
  return {
    record(event) {
      last.next = { event };
      last = last.next;
    },

    /** Call it as a request leaves. The function that it returns lists the events since then. */
    follow() {
      const start = last;
      return () => {
        const events = [];
        for (let link = start.next; link; link = link.next) events.push(link.event);
        return events;
      };
    },
  };
}
