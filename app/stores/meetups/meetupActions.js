import { useMutation } from '@tanstack/react-query';
import * as meetupsApi from '../../api/meetups';
import { MEETUP_LISTS } from '../live/sync/refreshTable.js';
import { heldMeetup, refreshMeetup, rememberMeetup } from './meetupDetail';
import { editMe, refreshMe, useSession } from '../session/session';
import { hideToast, showError } from '../toast';

/** A mutation that creates a meetup from its input, or with a `meetupId` applies an edit. */
export const useSaveMeetup = (meetupId) =>
  useMutation({
    mutationFn: (input) =>
      meetupId ? meetupsApi.editMeetup(meetupId, input) : meetupsApi.createMeetup(input),
    onSuccess: rememberMeetup,
    onSettled: () => void refreshMe(),
  });

/**
 * A refusal usually means that the phone's copy was old, so both outcomes bring it up to date. If
 * only the answer was lost, the fresh copy passes `isDone(meetup, input)`, and the error goes again.
 */
const useAction = (meetupId, mutationFn, { isDone, ...options } = {}) =>
  useMutation({
    mutationFn,
    onSuccess: (reply) => (reply.viewer ? rememberMeetup(reply) : refreshMeetup(meetupId)),
    onError: (error, input) => {
      showError(error);
      refreshMeetup(meetupId).then(() => {
        const meetup = heldMeetup(meetupId);
        if (!error.status && meetup && isDone?.(meetup, input)) hideToast();
      });
    },
    onSettled: () => void refreshMe(),
    ...options,
  });

const isInvolved = ({ viewer }) => viewer.state in MEETUP_LISTS;
const isSeated = ({ participants }, userId) => participants.some(({ id }) => id === userId);

/** A join's reply says all that it changed in the account, unless that was fetched meanwhile. */
function noteJoin(reply, error, request, meBefore) {
  const { me } = useSession.getState();
  const list = MEETUP_LISTS[reply?.viewer.state];
  if (!list || me !== meBefore) return void refreshMe();
  const without = (ids) => ids.filter((id) => id !== reply.id);
  editMe({
    pendingMeetupIds: without(me.pendingMeetupIds),
    [list]: [...without(me[list]), reply.id],
  });
}

export const useJoin = (meetupId) =>
  useAction(meetupId, (request) => meetupsApi.joinMeetup(meetupId, request), {
    isDone: (meetup, request) =>
      isInvolved(meetup) &&
      (meetup.viewer.state === 'joined' || meetup.viewer.requestNote === (request?.note ?? '')),
    onMutate: () => useSession.getState().me,
    onSettled: noteJoin,
  });

/** Takes whether to be told when a seat opens. */
export const useSeatAlert = (meetupId) =>
  useAction(meetupId, (on) => meetupsApi.setSeatAlert(meetupId, on), {
    isDone: ({ viewer }, on) => viewer.seatAlert === on,
  });

/** Gives up a seat, or withdraws a request. */
export const useLeave = (meetupId) =>
  useAction(meetupId, () => meetupsApi.leaveMeetup(meetupId), {
    isDone: (meetup) => !isInvolved(meetup),
  });

/** Takes `{ reason }`. */
export const useCancel = (meetupId) =>
  useAction(meetupId, (cancellation) => meetupsApi.cancelMeetup(meetupId, cancellation), {
    isDone: ({ status }) => status === 'cancelled',
  });

/** Takes the member's id. */
export const useRemoveMember = (meetupId) =>
  useAction(meetupId, (userId) => meetupsApi.removeParticipant(meetupId, userId), {
    isDone: (meetup, userId) => !isSeated(meetup, userId),
  });

/** Takes `approve` or `reject`. */
export const useAnswerRequest = (meetupId, userId) =>
  useAction(meetupId, (answer) => meetupsApi.answerJoinRequest(meetupId, userId, answer), {
    isDone: (meetup, answer) => answer === 'approve' && isSeated(meetup, userId),
  });
