import { useMutation } from '@tanstack/react-query';
import { createReport } from '../../api/safety';

export const useSendReport = () => useMutation({ mutationFn: createReport });
