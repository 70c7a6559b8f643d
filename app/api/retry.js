const TIMING = { firstMs: 1000, longestMs: 20_000 };
const LONGEST_RETRY_AFTER_S = 300;
const TEMPORARY_CODES = ['network', 'bad_reply', 'server_error', 'rate_limited'];

/** Whether the same request could succeed later. Also takes a socket acknowledgement's `error`. */
export const isTemporary = (error) => TEMPORARY_CODES.includes(error?.code) || error?.status >= 500;

/**
 * The wait before the next try, after `failures` earlier waits. It doubles, and is spread so that
 * phones that failed together do not come back together. It is never less than `Retry-After`.
 */
export function retryDelayMs(failures, error, timing) {
  const { firstMs, longestMs } = { ...TIMING, ...timing };
  const askedMs = Math.min(error?.retryAfterS ?? 0, LONGEST_RETRY_AFTER_S) * 1000;
  return askedMs + Math.min(firstMs * 2 ** failures, longestMs) * (0.5 + Math.random() / 2);
}

/** Runs `task` after each `later(error)`, one wait at a time. `reset` is for success and for the end. */
export function createRetry(task, timing) {
  let failures = 0;
  let timer = null;
  return {
    later(error) {
      timer ??= setTimeout(
        () => {
          timer = null;
          task();
        },
        retryDelayMs(failures++, error, timing)
      );
    },
    reset() {
      clearTimeout(timer);
      [failures, timer] = [0, null];
    },
  };
}
