import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { recoverLostAnswer } from '../../api/lostAnswer';
import * as moderationApi from '../../api/moderation';
import { usePagedQuery } from '../pagedQuery';
import { refresh } from '../queryClient';
import { showError } from '../toast';

export { photoSourceOf } from '../../api/photoSource';

const MODERATION = 'moderation';
// Apart from the live queue, since each fetch is recorded as a look-up.
const RECORD = 'personRecord';
const refreshAll = () => refresh([MODERATION], [RECORD]);

/**
 * The live queue of `status`, open or decided. A case given to `keep` holds its place when it leaves
 * that queue, so that more actions, or an undo, can follow.
 */
export function useReportQueue(status) {
  const query = usePagedQuery([MODERATION, status], (cursor) =>
    moderationApi.fetchReports(status, cursor)
  );
  const [kept, setKept] = useState([]);
  const data = query.data && [...query.data];
  for (const { report, index } of data ? kept : []) {
    if (!data.some(({ id }) => id === report.id)) data.splice(index, 0, report);
  }

  function keep(report) {
    const entry = { report, index: data.findIndex(({ id }) => id === report.id) };
    setKept((all) =>
      [...all.filter((one) => one.report.id !== report.id), entry].sort((a, b) => a.index - b.index)
    );
  }
  return { ...query, data, keep };
}

export const useOpenCaseCount = () =>
  useQuery({ queryKey: [MODERATION, 'summary'], queryFn: moderationApi.fetchSummary }).data
    ?.openCount ?? 0;

export const usePeopleFound = (q) =>
  useQuery({ queryKey: ['peopleFound', q], queryFn: () => moderationApi.findPeople(q) });

export const usePersonRecord = (userId) =>
  useQuery({
    queryKey: [RECORD, userId],
    queryFn: () => moderationApi.fetchRecord(userId),
  });

/** A mutation that takes `{ targetType, targetId, reason }`. */
export const useOpenCase = () =>
  useMutation({ mutationFn: moderationApi.openCase, onSuccess: refreshAll, onError: showError });

function rule({ id, actions }, ruling) {
  const isUndo = ruling.type === 'undo';
  const hasIt = (found) =>
    isUndo || found.actions.slice(actions.length).some(({ type }) => type === ruling.type);
  const request = isUndo ? moderationApi.undoReport(id) : moderationApi.actOnReport(id, ruling);
  return recoverLostAnswer(request, async () => {
    const { items } = await moderationApi.fetchReports(isUndo ? 'open' : 'decided');
    return items.find((found) => found.id === id && hasIt(found));
  });
}

/**
 * A mutation that takes `{ type, … }`, where `type` is one of the case's `availableActions` or
 * `undo`. `keep` gets the case before and after.
 */
export const useRuling = (report, keep) =>
  useMutation({
    mutationFn: (ruling) => rule(report, ruling),
    onMutate: () => keep?.(report),
    onSuccess(ruled) {
      keep?.(ruled);
      return refreshAll();
    },
    onError(error) {
      showError(error);
      // Another moderator may have got there first.
      refreshAll();
    },
  });
