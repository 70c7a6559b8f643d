import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchJoinRequests, fetchMeetup } from '../../api/meetups';
import { newer } from '../../utils/lateReplies.js';
import { useChats } from '../chat/chat';
import { useWatch } from '../live/watched';
import { queryClient, refresh } from '../queryClient';
import { meetupCopies, useNewest } from './meetupCopies';
import { withNewer } from './sync/meetupCopies.js';

const queryKeyOf = (meetupId) => ['meetup', meetupId];

/** Fetches a meetup and its requests again. */
export const refreshMeetup = (meetupId) => refresh(queryKeyOf(meetupId));

/** Keeps the server's reply to an action, unless a newer copy overtook it. */
export function rememberMeetup(meetup) {
  const queryKey = queryKeyOf(meetup.id);
  meetupCopies.keep([meetup]);
  if (newer(meetup, queryClient.getQueryData(queryKey)) !== meetup) return;
  const wasFetching = queryClient.isFetching({ queryKey, exact: true }) > 0;
  queryClient.setQueryData(queryKey, meetup);
  // That fetch may have been answered before the action.
  if (wasFetching) refresh(queryKey);
}

async function loadMeetup(meetupId) {
  const meetup = await fetchMeetup(meetupId);
  meetupCopies.keep([meetup]);
  return meetup;
}

/**
 * The meetup's `{ data, error, refetch }`, kept live while the screen is on top. Until the detail
 * comes, and offline, `data` is the list item that the phone already has: that has no `viewer`.
 */
export function useMeetup(meetupId) {
  useWatch('meetupId', meetupId);
  const { data, error, refetch } = useQuery({
    queryKey: queryKeyOf(meetupId),
    queryFn: () => loadMeetup(meetupId),
  });
  const held = useNewest(meetupId, data);
  // A room has too few of a meetup's fields to be one of the copies, but it may be the newest.
  const inRoom = useChats((state) => state.chats[meetupId]?.meetup);
  return { data: useMemo(() => held && withNewer(held, inRoom), [held, inRoom]), error, refetch };
}

/** Live on a screen that also has `useMeetup`. */
export const useJoinRequests = (meetupId) =>
  useQuery({
    queryKey: [...queryKeyOf(meetupId), 'requests'],
    queryFn: () => fetchJoinRequests(meetupId),
  });
