import { createStore } from 'zustand/vanilla';
import { listingOf } from '../../../../rules/listDigest.js';
import { endOf } from '../../../../rules/meetupStatus.js';

// What a detail or My meetups adds to a list's item depends on who asks, and stays in its query.
const itemOf = ({ viewer, host, participants, description, placeAddress, note, ...rest }) => {
  const { pending, pendingCount, ...item } = rest;
  return item;
};

// Read once, since every comparison and save goes through all the records.
const outlineOf = (meetup) => ({
  ...listingOf(meetup),
  end: endOf(meetup),
  isCancelled: meetup.status === 'cancelled',
});

const UNKNOWN = {
  meetup: undefined,
  ...outlineOf({ id: '' }),
  listed: false,
  version: 0,
  listedAt: 0,
  copiedAt: 0,
};

/** `held`, with the fields of `copy` if that is newer. Either may be missing. */
export function withNewer(held, copy) {
  if (!held || !(copy?.version > held.version)) return held ?? copy;
  const hasMoved = copy.placeLat !== held.placeLat || copy.placeLng !== held.placeLng;
  // A list's item has no address, and the old one would lead people to the old place.
  return { ...held, ...(hasMoved && held.placeAddress && { placeAddress: '' }), ...copy };
}

/**
 * The phone's one copy of each meetup, in which the higher version wins. The state's `records` maps
 * an id to `{ meetup, listed, version }`: whether the nearby lists have it, as of which version.
 * A record is also its meetup's listing (rules/listDigest.js).
 *
 * An answer can be older than an event that overtook it. So a request takes a `mark()` when it is
 * sent, and each record notes when its copy (`copiedAt`) and its listing (`listedAt`) were learned.
 */
export function createMeetupCopies() {
  const store = createStore(() => ({ records: new Map() }));
  let clock = 0;

  /** Runs `edit(get, set)`. The map is replaced only if something was set. */
  function change(edit) {
    const before = store.getState().records;
    let records = before;
    edit(
      (id) => records.get(id),
      (id, fields) => {
        if (records === before) records = new Map(before);
        const outline = fields.meetup && outlineOf(fields.meetup);
        records.set(id, { ...(records.get(id) ?? UNKNOWN), ...fields, ...outline });
      }
    );
    if (records !== before) store.setState({ records });
  }

  return {
    store,
    mark: () => ++clock,

    /** Takes copies that say nothing of the lists: a detail, a chat's, a row of My meetups. */
    keep: (meetups) =>
      change((get, set) => {
        for (const meetup of meetups) {
          if (get(meetup.id)?.meetup?.version >= meetup.version) continue;
          set(meetup.id, { meetup: itemOf(meetup), copiedAt: ++clock });
        }
      }),

    /**
     * Takes `meetup:changed` events. One that is hidden from this member has only its id and version.
     * A block withdraws a meetup, and an unblock returns it, with no new version.
     */
    hear: (events) =>
      change((get, set) => {
        for (const event of events) {
          const { version = 0, meetup } = get(event.id) ?? {};
          if (event.version < version) continue;
          const listed = event.status !== 'hidden';
          const isNewer = listed && !(meetup?.version > event.version);
          const copy = isNewer && { meetup: event, copiedAt: ++clock };
          set(event.id, { ...copy, version: event.version, listed, listedAt: ++clock });
        }
      }),

    /**
     * Takes the answer to a request marked `askedAt`: of the records that `covers` accepts, exactly
     * `items` are listed. An `isExact` answer came from no cache, so it may also lower a version,
     * as after the server was restored from a backup.
     */
    settle: ({ items, covers, askedAt, isExact = false }) =>
      change((get, set) => {
        const ids = new Set(items.map(({ id }) => id));
        for (const { id, listedAt } of listedRecords(store.getState().records, covers)) {
          if (listedAt < askedAt && !ids.has(id)) set(id, { listed: false, listedAt: askedAt });
        }
        for (const item of items) {
          const { meetup, version = 0, listedAt = 0, copiedAt } = get(item.id) ?? {};
          const isRolledBack = isExact && copiedAt < askedAt && meetup?.version > item.version;
          if (isRolledBack || !(meetup?.version >= item.version)) {
            set(item.id, { meetup: item, copiedAt: askedAt });
          }
          const isNews = listedAt < askedAt && (isExact || item.version >= version);
          if (isNews || item.version > version) {
            set(item.id, { version: item.version, listed: true, listedAt: askedAt });
          }
        }
      }),

    /** Takes a list from the phone's storage, which is older than anything heard since the launch. */
    restore: (items) =>
      change((get, set) => {
        for (const item of items) {
          const { meetup, listedAt } = get(item.id) ?? {};
          if (listedAt > 0 || item.status === 'hidden') continue;
          const copy = !(meetup?.version >= item.version) && { meetup: item };
          set(item.id, { ...copy, listed: true });
        }
      }),

    forgetEnded(now) {
      const { records } = store.getState();
      const ended = listedRecords(records, ({ end }) => end <= now);
      if (ended.length === 0) return;
      const kept = new Map(records);
      ended.forEach(({ id }) => kept.delete(id));
      store.setState({ records: kept });
    },

    clear: () => store.setState({ records: new Map() }),
  };
}

/** The records of listed meetups that `accepts` takes. */
export function listedRecords(records, accepts) {
  const found = [];
  for (const record of records.values()) if (record.listed && accepts(record)) found.push(record);
  return found;
}

export const listedIn = (records) => listedRecords(records, Boolean).map(({ meetup }) => meetup);
