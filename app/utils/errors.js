import i18next from 'i18next';

/** "40 s", "12 min" or "3 h", rounded up so that waiting that long is enough. */
export function waitText(seconds) {
  const minutes = Math.ceil(seconds / 60);
  if (seconds <= 60) return i18next.t('common.time.seconds', { seconds });
  if (minutes <= 60) return i18next.t('common.time.minutes', { minutes });
  return i18next.t('common.time.hours', { hours: Math.ceil(minutes / 60) });
}

/**
 * Words a refusal in the user's language. Takes a code, or anything with a `code`: an ApiError or
 * the `error` of a socket acknowledgement. `values` fill the wording's placeholders.
 */
export function errorText(error, values) {
  const code = typeof error === 'string' ? error : error?.code;
  if (code === 'rate_limited' && error.retryAfterS) {
    return i18next.t('common.tryAgainIn', { wait: waitText(error.retryAfterS) });
  }
  return i18next.t([`errors.${code}`, 'errors.unknown'], {
    replace: { word: error?.word, ...values },
  });
}

/** A refusal's faults by field, each for `errorText`: a code, or a code with the word at fault. */
export const fieldFaultsOf = (error) =>
  error?.word ? { [error.field]: { code: error.code, word: error.word } } : (error?.fields ?? {});

/** Puts a refusal's `fields` on a react-hook-form form. Returns whether it had any. */
export function applyFieldErrors(error, setError) {
  const fields = Object.entries(fieldFaultsOf(error));
  fields.forEach(([name, fault], index) =>
    setError(name, { type: 'server', message: fault }, { shouldFocus: index === 0 })
  );
  return fields.length > 0;
}
