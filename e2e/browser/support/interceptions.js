/**
 * Watches every route that a test sets on `page` or its context. `unhit` holds the patterns that
 * have matched nothing so far: a test that holds or breaks such a request proves nothing.
 */
export function watchInterceptions(page, unhit) {
  for (const owner of [page, page.context()]) {
    for (const method of ['route', 'routeWebSocket']) {
      const intercept = owner[method].bind(owner);
      owner[method] = (pattern, handler, options) => {
        const entry = { neverHit: String(pattern) };
        unhit.add(entry);
        const noteHit = (...request) => {
          unhit.delete(entry);
          return handler(...request);
        };
        return intercept(pattern, noteHit, options);
      };
    }
  }
}
