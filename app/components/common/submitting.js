import { createContext, use, useLayoutEffect, useMemo, useState } from 'react';

// While a form or dialog is being submitted, all of it is locked: what is on screen is what is
// being saved, and nothing offers to cancel a request that has already left. FormScreen, Sheet and
// ConfirmDialog each provide a scope, a `loading` Button locks it, and every control obeys it.

export const SubmitScope = createContext({ submitting: false, setLocks() {} });

/** The value for a new SubmitScope. */
export function useSubmitScope() {
  const [locks, setLocks] = useState(0);
  const submitting = locks > 0;
  return useMemo(() => ({ submitting, setLocks }), [submitting]);
}

/** Whether the form or dialog around this control is being submitted. */
export const useSubmitting = () => use(SubmitScope).submitting;

/** Locks the form or dialog around this control for as long as its request `isPending`. */
export function useSubmitLock(isPending) {
  const { setLocks } = use(SubmitScope);
  useLayoutEffect(() => {
    if (!isPending) return undefined;
    setLocks((count) => count + 1);
    return () => setLocks((count) => count - 1);
  }, [isPending, setLocks]);
}
