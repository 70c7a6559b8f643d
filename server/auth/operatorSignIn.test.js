import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { DORMANT_AFTER_MS } from '../../rules/signIn.js';
import { updateUser } from '../users/users.js';
import { readSettings } from '../runtime/settings.js';
import { ADULT } from '../testing/accounts.js';
import { runBeongae } from '../testing/processes.js';
import { startSmsGateway } from '../testing/smsGateway.js';
import { startTestServer } from '../testing/startTestServer.js';
import { TRIES_PER_CODE } from './codes.js';
import { REVIEW_PHONE as phone } from '../users/reviewAccount.js';

const REVIEW_CODE = '482913';
const gateway = await startSmsGateway();
const env = { SMS_GATEWAY_URL: gateway.url };
const server = await startTestServer({
  demo: false,
  env: { ...env, REVIEW_CODE, RATE_LIMIT_SCALE: '1' },
});
after(() => Promise.all([server.close(), gateway.close()]));

describe("a store's review account", () => {
  const guest = server.caller();
  const tryCode = (code) => guest.refusalOf('POST', '/api/auth/session', { phone, code });
  async function signIn() {
    await guest.post('/api/auth/code', { phone: '010-0000-7384' });
    const { token } = await guest.post('/api/auth/session', { phone, code: REVIEW_CODE });
    return server.caller(token);
  }

  test('needs no text, has spots, is no moderator, and ends with its setting', async (t) => {
    const me = await (await signIn()).put('/api/me/profile', ADULT);
    assert.deepEqual(gateway.texts, []);
    assert.ok(me.reviewSpots.some((spot) => server.services.boundaryIndex.dongAt(spot)));
    assert.equal((await (await server.person()).get('/api/me')).reviewSpots, undefined);
    await assert.rejects(updateUser(server.db, me.id, { role: 'moderator' }), /no_moderator/);

    server.clock.advance(DORMANT_AFTER_MS);
    const renewed = server.caller((await (await signIn()).post('/api/auth/renew')).token);
    const { settings } = server.services;
    t.after(() => (settings.reviewCode = REVIEW_CODE));
    settings.reviewCode = undefined;
    assert.equal(await renewed.refusalOf('GET', '/api/me'), 'signed_out');
    await guest.post('/api/auth/code', { phone });
    assert.notEqual(await tryCode(REVIEW_CODE), undefined);
  });

  test('has the usual tries for a code, and codes for an hour', async () => {
    const askForCode = () => {
      server.clock.advance(30_000);
      return guest.refusalOf('POST', '/api/auth/code', { phone });
    };
    await askForCode();
    for (let count = 0; count < TRIES_PER_CODE; count++) await tryCode('111111');
    assert.equal(await tryCode(REVIEW_CODE), 'code_expired');
    assert.deepEqual([await askForCode(), await askForCode()], [undefined, 'rate_limited']);
  });

  test('is off by default, and takes no code that anyone would guess', () => {
    assert.equal(readSettings({}).reviewCode, undefined);
    for (const code of ['000000', '12345', 'abcdef']) {
      assert.throws(() => readSettings({ REVIEW_CODE: code }), /REVIEW_CODE must be/);
    }
  });
});

test('`beongae sms test` sends both shapes of text, and says why one failed', async () => {
  const run = (settings) => runBeongae(['sms', 'test', '010-1234-5678'], settings);
  gateway.texts.length = 0;
  const sent = await run(env);
  const [signIn, news] = gateway.texts;
  assert.deepEqual(
    [sent.code, signIn.to, news.to, news.code],
    [0, '+821012345678', signIn.to, undefined]
  );
  assert.ok(signIn.text.includes(signIn.code) && sent.output.includes(signIn.code));

  gateway.answerNextWith((response) => response.writeHead(401).end());
  const refused = await run(env);
  assert.equal(refused.code, 1);
  assert.match(refused.output, /answered 401/);
});
