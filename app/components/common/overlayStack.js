import { useEffect, useId } from 'react';
import { create } from 'zustand';

const useOpenOverlays = create(() => []);

// A browser ignores these, and keeps its reader inside a dialog by `aria-modal`.
const UNREAD = {
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no-hide-descendants',
};

export const useHasOverlay = () => useOpenOverlays((ids) => ids.length > 0);

/** Props for the view that holds the screens: a screen reader skips it while an overlay is open. */
export const useBeneathOverlays = () => (useHasOverlay() ? UNREAD : null);

/** Counts an overlay as open, and gives the same props while a later one covers it. */
export function useOverlayLayer() {
  const id = useId();
  useEffect(() => {
    useOpenOverlays.setState((ids) => [...ids, id], true);
    return () => useOpenOverlays.setState((ids) => ids.filter((one) => one !== id), true);
  }, [id]);
  return useOpenOverlays((ids) => ids.includes(id) && ids.at(-1) !== id) ? UNREAD : null;
}
