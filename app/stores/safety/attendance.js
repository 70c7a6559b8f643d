import { useMutation, useQuery } from '@tanstack/react-query';
import { isAttendanceOpen } from '../../../rules/attendance.js';
import { recoverLostAnswer } from '../../api/lostAnswer';
import { answerAttendance, fetchAttendanceQuestions } from '../../api/safety';
import { useChats } from '../chat/chat';
import { useClock } from '../clock';
import { queryClient } from '../queryClient';
import { showError } from '../toast';

const QUESTIONS = ['attendance'];
// The phone's idea of the server's time may run a little ahead of it.
const MARGIN_MS = 2000;

/**
 * The meetups about which the member can say who came. It asks the server only while one of their
 * chats belongs to an ended meetup, or `always` for someone who may have left after the end.
 */
export function useAttendanceQuestions({ always = false }) {
  const chats = useChats((state) => state.chats);
  const endedIds = useClock((now) =>
    Object.keys(chats)
      .filter((id) => isAttendanceOpen(chats[id].meetup, now - MARGIN_MS))
      .sort()
      .join()
  );
  const { data } = useQuery({
    queryKey: [...QUESTIONS, endedIds],
    queryFn: fetchAttendanceQuestions,
    enabled: always || endedIds !== '',
  });
  return data ?? [];
}

async function isStored(meetupId, absentIds) {
  const question = (await fetchAttendanceQuestions()).find((one) => one.meetupId === meetupId);
  return question?.absentIds?.join() === absentIds.join();
}

/** A mutation that takes the ids of those who did not come. */
export const useAnswerAttendance = (meetupId) =>
  useMutation({
    mutationFn: (absentIds) =>
      recoverLostAnswer(answerAttendance(meetupId, absentIds), () => isStored(meetupId, absentIds)),
    onSuccess: (reply, absentIds) =>
      queryClient.setQueriesData({ queryKey: QUESTIONS }, (questions) =>
        questions?.map((one) => (one.meetupId === meetupId ? { ...one, absentIds } : one))
      ),
    onError: showError,
  });
