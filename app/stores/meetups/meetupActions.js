import { useMutation } from '@tanstack/react-query';
import { changesIn } from '../../../rules/planning.js';
import { recoverLostAnswer } from '../../api/lostAnswer';
import * as meetupsApi from '../../api/meetups';
import { MEETUP_LISTS } from '../live/sync/staleQueries.js';
import { refreshMeetup, rememberMeetup } from './meetupDetail';
import { editMe, refreshMe, useSession } from '../session/session';
import { showError } from '../toast';

/** These refusals get a question or a notice on the screen, and no toast. */
const isShownInPlace = ({ code, reason }) =>
  ['blocked_member', 'blocked_word'].includes(code) || reason === 'left_often';

async function refetched(meetupId) {
  const meetup = await meetupsApi.fetchMeetup(meetupId);
  rememberMeetup(meetup);
  return meetup;
}

function saveMeetup(meetupId, input) {
  const { clientId, repeatOf, ...fields } = input;
  const write = meetupId ? meetupsApi.editMeetup(meetupId, input) : meetupsApi.createMeetup(input);
  return recoverLostAnswer(write, async () => {
    const saved = await (meetupId ? refetched(meetupId) : meetupsApi.fetchCreatedWith(clientId));
    return saved && Object.keys(changesIn(fields, saved)).length === 0 && saved;
  });
}

/** A mutation that creates a meetup from its input, or with a `meetupId` applies an edit. */
export const useSaveMeetup = (meetupId) =>
  useMutation({
    mutationFn: (input) => saveMeetup(meetupId, input),
    onSuccess: rememberMeetup,
    onSettled: () => void refreshMe(),
  });

/**
 * A refusal usually means that the phone's copy was old, so both outcomes bring it up to date. If
 * only the answer was lost, a fresh copy passes `isDone(meetup, input)`, and the action succeeds.
 */
const useAction = (meetupId, write, { isDone, ...options }) =>
  useMutation({
    mutationFn: (input) =>
      recoverLostAnswer(write(input), async () => {
        const meetup = await refetched(meetupId);
        return (await isDone(meetup, input)) && meetup;
      }),
    onSuccess: (reply) => (reply.viewer ? rememberMeetup(reply) : refreshMeetup(meetupId)),
    onError: (error) => {
      if (!isShownInPlace(error)) showError(error);
      refreshMeetup(meetupId);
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

/** Asks the host to remove the guests whom the member blocks. */
export const useAskForRemoval = (meetupId) =>
  useAction(meetupId, () => meetupsApi.askForRemoval(meetupId), {
    isDone: ({ viewer }) => viewer.askedForRemoval,
  });

/** Takes `approve` or `reject`. */
export const useAnswerRequest = (meetupId, userId) =>
  useAction(meetupId, (answer) => meetupsApi.answerJoinRequest(meetupId, userId, answer), {
    async isDone(meetup, answer) {
      if (answer === 'approve') return isSeated(meetup, userId);
      const requests = await meetupsApi.fetchJoinRequests(meetupId);
      return !isSeated(meetup, userId) && !requests.some(({ id }) => id === userId);
    },
    onSuccess: () => refreshMeetup(meetupId),
  });
