import { useMutation } from '@tanstack/react-query';
import { actOnReport, fetchReports, undoReport } from '../../api/moderation';
import { usePagedQuery } from '../pagedQuery';
import { queryClient } from '../queryClient';
import { showError } from '../toast';

export { photoSourceOf } from '../../api/photoSource';

const QUEUES = ['moderation'];

/** `status` is open or decided. */
export const useReportQueue = (status) =>
  usePagedQuery([...QUEUES, status], (cursor) => fetchReports(status, cursor));

// The report keeps its place until the next fetch, so that more actions, or an undo, can follow.
function replaceInPlace(report) {
  const { subject } = report;
  const update = (one) => {
    if (one.id === report.id) return report;
    return subject && one.subject?.id === subject.id ? { ...one, subject } : one;
  };
  queryClient.setQueriesData(
    { queryKey: QUEUES },
    (queue) =>
      queue && {
        ...queue,
        pages: queue.pages.map((page) => ({
          ...page,
          items: page.items.map(update),
        })),
      }
  );
}

/** A mutation that takes one of the report's `availableActions`, or `undo`. */
export const useRuling = (reportId) =>
  useMutation({
    mutationFn: (type) => (type === 'undo' ? undoReport(reportId) : actOnReport(reportId, type)),
    onSuccess: replaceInPlace,
    onError(error) {
      showError(error);
      // Another moderator got there first.
      if (error.status === 409) queryClient.invalidateQueries({ queryKey: QUEUES });
    },
  });
