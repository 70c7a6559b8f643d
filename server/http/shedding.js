const CHAT_ROUTE = /^\/api\/(chats|meetups\/:id\/(messages|photos|proposals|quotes))/;

/** Every request but the health check waits for its turn, or gets a 503 from a node past its capacity. */
export function shedLoad(http) {
  const { admit } = http.services;
  http.addHook('onRequest', (request, reply, next) => {
    const { url } = request.routeOptions;
    if (url === '/api/health') return next();
    admit(
      CHAT_ROUTE.test(url) ? 'chat' : 'other',
      (done) => {
        // Nobody is left to hear the answer.
        if (request.raw.socket.destroyed) return done();
        reply.raw.on('close', done);
        next();
      },
      next
    );
  });
}
