import { useQuery } from '@tanstack/react-query';
import { fetchLeftLines, fetchLeftMeetup, fetchLeftMeetups } from '../../api/safety';
import { usePagedQuery } from '../pagedQuery';

const LEFT = 'leftMeetups';

export const useLeftMeetups = () => useQuery({ queryKey: [LEFT], queryFn: fetchLeftMeetups });

export const useLeftMeetup = (meetupId) =>
  useQuery({ queryKey: [LEFT, meetupId], queryFn: () => fetchLeftMeetup(meetupId) });

/** What the member could read there, latest first. It is never stored on the phone. */
export const useLeftLines = (meetupId) =>
  usePagedQuery([LEFT, meetupId, 'lines'], (cursor) => fetchLeftLines(meetupId, cursor));
