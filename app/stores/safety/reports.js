import { useMutation } from '@tanstack/react-query';
import { create } from 'zustand';
import { createReport } from '../../api/safety';

/** What the report sheet is open for. No screen holds it, since a lost seat can take one away. */
export const useReportTarget = create(() => ({ target: null, unsaved: false }));

/** `target` is `{ targetType, targetId }`, with `meetupId` for a person who was met there. */
export const openReport = (target) => useReportTarget.setState({ target, unsaved: false });
export const closeReport = () => openReport(null);
export const setReportUnsaved = (unsaved) => useReportTarget.setState({ unsaved });

export const useSendReport = () => useMutation({ mutationFn: createReport });
