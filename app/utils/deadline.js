/** Settles as `work` does, or resolves to `fallback` once `ms` have passed. */
export function withDeadline(work, ms, fallback) {
  let timer;
  const late = new Promise((resolve) => {
    timer = setTimeout(resolve, ms, fallback);
  });
  return Promise.race([work, late]).finally(() => clearTimeout(timer));
}
