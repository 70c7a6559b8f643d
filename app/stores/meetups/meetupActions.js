import { useMutation } from '@tanstack/react-query';
import * as meetupsApi from '../../api/meetups';
import { refreshMeetup, rememberMeetup } from './meetupDetail';
import { refreshMe } from '../session/session';
import { showError } from '../toast';

/** A mutation that creates a meetup from its input, or with a `meetupId` applies an edit. */
export const useSaveMeetup = (meetupId) =>
  useMutation({
    mutationFn: (input) =>
      meetupId ? meetupsApi.editMeetup(meetupId, input) : meetupsApi.createMeetup(input),
    onSuccess: rememberMeetup,
    onSettled: () => void refreshMe(),
  });

// A refusal usually means that the phone's copy was old, so both outcomes bring it up to date.
const useAction = (meetupId, mutationFn) =>
  useMutation({
    mutationFn,
    onSuccess: (reply) => (reply.viewer ? rememberMeetup(reply) : refreshMeetup(meetupId)),
    onError: (error) => {
      showError(error);
      refreshMeetup(meetupId);
    },
    onSettled: () => void refreshMe(),
  });

export const useJoin = (meetupId) =>
  useAction(meetupId, (request) => meetupsApi.joinMeetup(meetupId, request));

/** Takes whether to be told when a seat opens. */
export const useSeatAlert = (meetupId) =>
  useAction(meetupId, (on) => meetupsApi.setSeatAlert(meetupId, on));

/** Gives up a seat, or withdraws a request. */
export const useLeave = (meetupId) => useAction(meetupId, () => meetupsApi.leaveMeetup(meetupId));

/** Takes `{ reason }`. */
export const useCancel = (meetupId) =>
  useAction(meetupId, (cancellation) => meetupsApi.cancelMeetup(meetupId, cancellation));

/** Takes the member's id. */
export const useRemoveMember = (meetupId) =>
  useAction(meetupId, (userId) => meetupsApi.removeParticipant(meetupId, userId));

/** Takes `approve` or `reject`. */
export const useAnswerRequest = (meetupId, userId) =>
  useAction(meetupId, (answer) => meetupsApi.answerJoinRequest(meetupId, userId, answer));
