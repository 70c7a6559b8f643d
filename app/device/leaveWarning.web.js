/** Has the browser ask before the page is reloaded or closed. Returns the function that stops. */
export function warnBeforeUnload() {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
