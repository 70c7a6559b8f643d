import { sendDueSms } from '../notifications/smsSender.js';
import { startSmsGateway } from './smsGateway.js';
import { startTestServer } from './startTestServer.js';

/** A real service with a gateway on loopback. `smsTo(person)` lists what that was asked to send. */
export async function startSmsServer(env) {
  const gateway = await startSmsGateway();
  const server = await startTestServer({
    demo: false,
    env: { SMS_GATEWAY_URL: gateway.url, ...env },
  });

  // An SMS goes only when the test says so.
  await server.services.jobs.stop();

  return {
    server,
    gateway,
    smsTo: ({ phone }) => gateway.texts.filter(({ to }) => to === phone).map(({ text }) => text),
    /** Moves the clock on, and resolves once every text that is due has had its try. */
    async pass(ms) {
      server.clock.advance(ms);
      await sendDueSms(server.services);
    },
    close: () => server.close().finally(gateway.close),
  };
}

export const unseenBy = async (person) =>
  (await person.get('/api/notifications?unseen=true')).items;

/** As an open app does. */
export async function seeAll(person) {
  const ids = (await unseenBy(person)).map(({ id }) => id);
  await person.post('/api/notifications/seen', { ids });
}
