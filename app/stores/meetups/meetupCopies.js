import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createMeetupCopies, listedIn, withNewer } from './sync/meetupCopies.js';

export const meetupCopies = createMeetupCopies();

const useRecords = () => useStore(meetupCopies.store, ({ records }) => records);

/** What the nearby lists hold, in no order. */
export function useListedMeetups() {
  const records = useRecords();
  return useMemo(() => listedIn(records), [records]);
}

/** `held`, a meetup as some answer gave it, brought up to the newest version that the phone has. */
export function useNewest(meetupId, held) {
  const copy = useStore(meetupCopies.store, ({ records }) => records.get(meetupId)?.meetup);
  return useMemo(() => withNewer(held, copy), [held, copy]);
}

/** The same for a list. */
export function useNewestOfEach(meetups) {
  const records = useRecords();
  return useMemo(
    () => meetups?.map((held) => withNewer(held, records.get(held.id)?.meetup)),
    [meetups, records]
  );
}
