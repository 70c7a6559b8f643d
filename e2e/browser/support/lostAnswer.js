/** The server gets the next such request, and the phone never hears back. */
export const loseNextAnswer = (page, url) =>
  page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 }
  );
