import { createStore } from 'zustand/vanilla';
import { listingOf } from '../../../../rules/listDigest.js';
import { itemOf } from '../../../../rules/meetupItem.js';
import { endOf } from '../../../../rules/meetupStatus.js';
import { changesPlace, planChangeOf } from '../../../../rules/planChange.js';
import { createEventLog, newer } from '../../../utils/lateReplies.js';

// Read once, since every comparison and save goes through all the records.
const outlineOf = (meetup) => ({
  ...listingOf(meetup),
  end: endOf(meetup),
  isCancelled: meetup.status === 'cancelled',
});

const UNKNOWN = { meetup: undefined, ...outlineOf({ id: '' }), listed: undefined, knownVersion: 0 };

/** `held`, with the fields of `copy` if that is newer. Either may be missing. */
export function withNewer(held, copy) {
  if (!held || newer(held, copy) === held) return held ?? copy;
  const change = held.placeAddress && planChangeOf(held, { ...held, ...copy });
  // A list's item has no address, and the old one would lead people to the old place.
  return { ...held, ...(change && changesPlace(change) && { placeAddress: '' }), ...copy };
}

/**
 * The newest list item that the phone has of each meetup. The state's `records` maps an id to
 * `{ meetup, listed, knownVersion }`: whether the nearby lists have it, and the highest version that
 * the server has named since the launch. A record is also its meetup's listing (rules/listDigest.js).
 */
export function createMeetupCopies() {
  const store = createStore(() => ({ records: new Map() }));
  const log = createEventLog();

  /** Runs `edit(get, set)`. The map is replaced only if something was set. */
  function change(edit) {
    const before = store.getState().records;
    let records = before;
    const get = (id) => records.get(id) ?? UNKNOWN;
    edit(get, (id, fields) => {
      // An equal version counts: a block withdraws a meetup, and an unblock returns it, with no new one.
      if (newer(fields, get(id), 'knownVersion') !== fields) return;
      if (records === before) records = new Map(before);
      records.set(id, { ...get(id), ...fields, ...(fields.meetup && outlineOf(fields.meetup)) });
    });
    if (records !== before) store.setState({ records });
  }

  // One that is hidden from this member has only its id and version.
  function list(items, set) {
    for (const meetup of items) {
      const listed = meetup.status !== 'hidden';
      set(meetup.id, { ...(listed && { meetup }), listed, knownVersion: meetup.version });
    }
  }

  return {
    store,

    /** Takes copies that say nothing of the lists: a detail, or a row of My meetups. */
    keep: (meetups) =>
      change((get, set) => {
        for (const meetup of meetups.filter(
          ({ id, version }) => get(id).knownVersion !== version || !get(id).meetup
        )) {
          set(meetup.id, { meetup: itemOf(meetup), knownVersion: meetup.version });
        }
      }),

    /** Takes `meetup:changed` events. */
    hear(events) {
      events.forEach(log.record);
      change((get, set) => list(events, set));
    },

    /**
     * Call it as a request for a list leaves. The function that it returns takes the answer: of the
     * records that `covers` accepts, exactly `items` are listed.
     */
    expectList() {
      const heardSince = log.follow();
      return (items, covers) =>
        change((get, set) => {
          const ids = new Set(items.map(({ id }) => id));
          const isGone = (record) => !ids.has(record.id) && covers(record);
          listedRecords(store.getState().records, isGone).forEach(({ id }) =>
            set(id, { listed: false })
          );
          list([...items, ...heardSince()], set);
        });
    },

    /** Takes a list from the phone's storage, which is older than anything heard since the launch. */
    restore: (items) =>
      change((get, set) => {
        for (const item of items.filter(({ id }) => get(id).listed === undefined)) {
          set(item.id, { meetup: get(item.id).meetup ?? item, listed: true });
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
