import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { fetchJoinRequests, fetchMeetup } from '../../api/meetups';
import { listenToSocket, socket } from '../../api/socket';
import { useAreaLists } from '../nearby/areaLists';
import { queryClient } from '../queryClient';

const queryKeyOf = (meetupId) => ['meetup', meetupId];

/** Fetches a meetup and its requests again. A fetch under way may be too early, so it is dropped. */
export async function refreshMeetup(meetupId) {
  const filter = { queryKey: queryKeyOf(meetupId) };
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}

/** Keeps the server's reply to an action, unless a newer copy overtook it. */
export const rememberMeetup = (meetup) =>
  queryClient.setQueryData(queryKeyOf(meetup.id), (held) =>
    held?.version > meetup.version ? held : meetup
  );

// A socket watches one meetup: that of the screen on top.
let watched = null;

function sendWatch() {
  const meetupId = watched?.meetupId ?? null;
  if (!socket.connected) return;
  socket.emit('watch_meetup', { meetupId }, () => meetupId && refreshMeetup(meetupId));
}

function watch(meetupId) {
  const mine = { meetupId };
  watched = mine;
  sendWatch();
  return () => {
    if (watched !== mine) return;
    watched = null;
    sendWatch();
  };
}

export const startMeetupDetails = () =>
  listenToSocket({
    connect: sendWatch,
    resync: sendWatch,
    'account:changed': () => watched && refreshMeetup(watched.meetupId),
    'meetup:touched': ({ meetupId }) => refreshMeetup(meetupId),
  });

const listedIn = (lists, meetupId) =>
  Object.values(lists)
    .map((list) => list.items[meetupId])
    .find((item) => item && item.status !== 'hidden');

const amongMine = (meetupId) =>
  queryClient
    .getQueriesData({ queryKey: ['myMeetups'] })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === meetupId);

/**
 * The meetup's `{ data, error, refetch }`, kept live while the screen is on top. Until the detail
 * comes, and offline, `data` is the list item that the phone already has: that has no `viewer`.
 */
export function useMeetup(meetupId) {
  useFocusEffect(useCallback(() => watch(meetupId), [meetupId]));
  const listed = useAreaLists((lists) => listedIn(lists, meetupId));
  const { data, error, refetch } = useQuery({
    queryKey: queryKeyOf(meetupId),
    queryFn: () => fetchMeetup(meetupId),
  });
  return { data: data ?? listed ?? amongMine(meetupId), error, refetch };
}

/** Live on a screen that also has `useMeetup`. */
export const useJoinRequests = (meetupId) =>
  useQuery({
    queryKey: [...queryKeyOf(meetupId), 'requests'],
    queryFn: () => fetchJoinRequests(meetupId),
  });
