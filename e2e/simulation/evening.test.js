import { after, before, test } from 'node:test';
import { startTestServer } from '../../server/testing/startTestServer.js';
import { simulateEvening } from './evening.js';

const { SEEDS = 3, FIRST_SEED = 1 } = process.env;

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

for (let seed = Number(FIRST_SEED); seed < Number(FIRST_SEED) + Number(SEEDS); seed += 1) {
  test(`seed ${seed}: every phone ends as a fresh fetch, with nothing lost or doubled`, async (t) => {
    t.diagnostic(JSON.stringify(await simulateEvening(server, seed)));
  });
}
