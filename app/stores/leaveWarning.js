import { useEffect } from 'react';
import { warnBeforeUnload } from '../device/leaveWarning';

export const useLeaveWarning = (unsaved) =>
  useEffect(() => (unsaved ? warnBeforeUnload() : undefined), [unsaved]);
