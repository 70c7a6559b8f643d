import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS } from '../../rules/time.js';
import { SHARES } from '../runtime/shareTable.js';
import { newPhone } from '../testing/accounts.js';
import { startSmsGateway } from '../testing/smsGateway.js';
import { startTestServer } from '../testing/startTestServer.js';

const gateway = await startSmsGateway();
const env = { RATE_LIMIT_SCALE: '1', SMS_GATEWAY_URL: gateway.url };
after(() => gateway.close());
beforeEach(() => (gateway.texts.length = 0));

async function start(t, more) {
  const server = await startTestServer({ demo: false, env: { ...env, ...more } });
  t.after(server.close);
  const askFrom = (address, phone = newPhone()) =>
    server.http.inject({
      method: 'POST',
      url: '/api/auth/code',
      headers: { 'x-forwarded-for': address },
      payload: { phone },
    });
  return { server, askFrom };
}

test('a hundred people behind one address get codes, and its limit spares others', async (t) => {
  const { askFrom } = await start(t);
  const statusFor = async (address) => (await askFrom(address)).statusCode;
  for (let count = 0; count < 100; count++) assert.equal(await statusFor('192.0.2.1'), 200);
  assert.deepEqual([await statusFor('192.0.2.1'), await statusFor('192.0.2.2')], [429, 200]);
});

test("the addresses of one /64 share one limit, and cannot spend the day's codes", async (t) => {
  const { askFrom } = await start(t);
  const machineNow = Date.now;
  t.after(() => (Date.now = machineNow));
  const { size, perMs } = SHARES.codeRequestsPerAddress;
  const totals = [];
  for (const round of [0, 1, 2, 3]) {
    Date.now = () => machineNow() + round * perMs;
    for (let count = 0; count < size + 5; count++) await askFrom(`2001:db8:0:1:${count % 21}::1`);
    totals.push(gateway.texts.length);
  }
  assert.deepEqual(totals, [100, 200, 300, 300]);
  assert.equal((await askFrom('2001:db8:0:2::1')).statusCode, 200);
});

test('CODE_TEXTS_PER_DAY holds across a restart, and keeps a quarter for members', async (t) => {
  const { server, askFrom } = await start(t, { CODE_TEXTS_PER_DAY: '8' });
  const askAsMember = async () => askFrom('192.0.2.200', (await server.person()).phone);
  gateway.answerNextWith((response) => response.writeHead(500).end());
  assert.equal((await askFrom('192.0.2.200')).statusCode, 503);

  const replies = await Promise.all(
    Array.from({ length: 20 }, (_, at) => askFrom(`192.0.2.${at}`))
  );
  const refused = replies.filter(({ statusCode }) => statusCode === 429);
  assert.equal(refused.length, 14);
  assert.ok(refused.every(({ headers }) => headers['retry-after'] > 86_000));
  assert.equal(server.logLines.filter((line) => line.includes('CODE_TEXTS_PER_DAY')).length, 1);

  await server.restart();
  assert.equal((await askFrom('192.0.2.200')).statusCode, 429);
  for (const status of [200, 200, 429]) assert.equal((await askAsMember()).statusCode, status);
  assert.deepEqual(await server.services.budgets.code_sms(), { spent: 8, size: 8 });

  server.clock.advance(DAY_MS);
  assert.equal((await askFrom('192.0.2.200')).statusCode, 200);
});

test('an SMS that the gateway was too slow to confirm is counted, since it may be billed', async (t) => {
  const { server, askFrom } = await start(t);
  const patience = new AbortController();
  t.mock.method(AbortSignal, 'timeout', () => patience.signal);
  gateway.answerNextWith(() => patience.abort(new DOMException('', 'TimeoutError')));
  assert.equal((await askFrom('192.0.2.1')).json().error.code, 'sms_failed');
  assert.equal((await server.services.budgets.code_sms()).spent, 1);
});
