import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import fc from 'fast-check';
import { phoneNumber } from '../../rules/schemas/signIn.js';
import { seoulDate } from '../../rules/seoulTime.js';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { ADULT, newPhone, tablesHolding } from '../testing/accounts.js';
import { startSmsGateway } from '../testing/smsGateway.js';
import { startTestServer } from '../testing/startTestServer.js';
import { CODE_LIFETIME_MS, TRIES_PER_CODE } from './codes.js';
import { hashPhone } from '../users/phoneSecrets.js';

const gateway = await startSmsGateway();
const server = await startTestServer({
  demo: false,
  env: {
    RATE_LIMIT_SCALE: '1',
    SMS_GATEWAY_URL: gateway.url,
    SMS_GATEWAY_TOKEN: 'gateway-token',
    TRUST_PROXY: '127.0.0.1',
  },
});
after(() => Promise.all([server.close(), gateway.close()]));

const guest = server.caller();
const askForCode = (phone) => guest.request('POST', '/api/auth/code', { phone });
const tryCode = (phone, code) => guest.refusalOf('POST', '/api/auth/session', { phone, code });
const otherThan = (code) => (code === '111111' ? '222222' : '111111');
const claimsOf = (token) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));

async function receiveCode(phone) {
  await guest.post('/api/auth/code', { phone });
  return gateway.texts.at(-1).code;
}

async function signIn(phone) {
  const session = await guest.post('/api/auth/session', { phone, code: await receiveCode(phone) });
  return { ...server.caller(session.token), ...session };
}

describe('phone numbers', () => {
  test('every way of writing a number gives the same one', () => {
    const prefix = fc.constantFrom('0', '+82', '+82 0', '+82 (0)', '0082-', '\u202a+82 ', '０');
    const gap = fc.constantFrom('', '-', ' ', '.', '\u2011', '\u00a0');
    const digits = fc.stringMatching(/^\d{4}$/);
    fc.assert(
      fc.property(prefix, gap, digits, digits, (start, between, first, second) => {
        const typed = `${start}10${between}${first}${between}${second} `;
        assert.equal(phoneNumber.parse(typed), `+8210${first}${second}`);
      }),
      { seed: 1 }
    );
  });

  test('only Korean mobile numbers get a text', async () => {
    for (const phone of ['02-123-4567', '+1 202 555 0100', '010-1234-567', '070-1234-5678']) {
      assert.equal((await askForCode(phone)).body.error.fields.phone, 'invalid_phone');
    }
    assert.deepEqual(gateway.texts, []);
  });
});

describe('codes', () => {
  test('a code goes through the gateway, is stored hashed, and works once', async () => {
    const code = await receiveCode('010-1234-5678');
    const { to, text, authorization } = gateway.texts.at(-1);
    assert.deepEqual([to, authorization], ['+821012345678', 'Bearer gateway-token']);
    assert.ok(text.includes(code));
    const [stored] = await server.db.selectFrom('signInCodes').selectAll().execute();
    assert.ok(!Object.values(stored).includes(code));
    assert.deepEqual(await tablesHolding(server.db, '1012345678'), []);
    assert.equal(await tryCode('+82 010-1234-5678', code), undefined);
    assert.equal(await tryCode('01012345678', code), 'code_expired');
  });

  test('a sign-in whose answer was slow or lost can be repeated, by that phone alone', async () => {
    const phone = newPhone();
    const attempt = { phone, code: await receiveCode(phone), clientId: 'the-first-phone' };
    const send = (change) =>
      guest.refusalOf('POST', '/api/auth/session', { ...attempt, ...change });
    assert.deepEqual(await Promise.all([send(), send()]), [undefined, undefined]);
    const { token } = await guest.post('/api/auth/session', attempt);
    await server.caller(token).put('/api/me/profile', ADULT);

    assert.equal(await send({ clientId: 'another-phone' }), 'code_expired');
    assert.equal(await send({ clientId: undefined }), 'code_expired');
    assert.equal(await send({ code: otherThan(attempt.code) }), 'wrong_code');
    assert.equal(await send(), undefined);
    server.clock.advance(CODE_LIFETIME_MS);
    assert.equal(await send(), 'code_expired');
  });

  test('a code sent under a clock that was hours ahead leaves no wait behind', async () => {
    const phone = newPhone();
    server.clock.advance(9 * HOUR_MS);
    await receiveCode(phone);
    server.clock.advance(-9 * HOUR_MS);
    assert.equal((await askForCode(phone)).status, 200);
  });

  test('codes are random, and each is for one number', async () => {
    const phones = [newPhone(), newPhone(), newPhone()];
    const codes = [];
    for (const phone of phones) codes.push(await receiveCode(phone));
    const different = codes.find((code) => code !== codes[0]);
    assert.equal(await tryCode(phones[0], different), 'wrong_code');
  });

  test('a code expires', async () => {
    const phone = newPhone();
    const code = await receiveCode(phone);
    server.clock.advance(CODE_LIFETIME_MS);
    assert.equal(await tryCode(phone, code), 'code_expired');
  });

  test('parallel guesses get no extra tries', async () => {
    const phone = newPhone();
    const code = await receiveCode(phone);
    const guesses = Array.from({ length: 20 }, () => tryCode(phone, otherThan(code)));
    const wrong = (await Promise.all(guesses)).filter((refusal) => refusal === 'wrong_code');
    assert.equal(wrong.length, TRIES_PER_CODE - 1);
    assert.equal(await tryCode(phone, code), 'code_expired');
  });

  test('a resend waits, and signing in ends the wait', async () => {
    const phone = newPhone();
    const [sent, refused] = (await Promise.all([askForCode(phone), askForCode(phone)])).sort(
      (one, other) => one.status - other.status
    );
    assert.deepEqual([sent.body.resendAfterS, refused.status], [30, 429]);
    assert.ok(refused.body.error.retryAfterS <= 30);
    assert.equal((await askForCode(phone)).body.error.hasGoodCode, true);
    server.clock.advance(30_000);
    await signIn(phone);
    assert.equal((await askForCode(phone)).status, 200);
  });

  test('a number gets five texts an hour, and its last code outlives a refusal', async () => {
    const phone = newPhone();
    let code;
    for (let count = 0; count < 5; count++) {
      code = await receiveCode(phone);
      server.clock.advance(30_000);
    }
    assert.equal((await askForCode(phone)).status, 429);
    assert.equal(await tryCode(phone, code), undefined);
  });

  test('sends that the gateway refused spend no allowance, and a wait says how long', async () => {
    const phone = newPhone();
    for (let count = 0; count < 6; count++) {
      gateway.answerNextWith((response) => response.writeHead(500).end());
      const { error } = (await askForCode(phone)).body;
      assert.deepEqual([error.code, error.hasGoodCode], ['sms_failed', false]);
    }
    for (let count = 0; count < 5; count++) await signIn(phone);
    const { code, retryAfterS } = (await askForCode(phone)).body.error;
    assert.ok(code === 'rate_limited' && retryAfterS > 3000 && retryAfterS <= 3600);
  });

  for (const [fault, misbehave] of Object.entries({
    refuses: (response) => response.writeHead(500).end(),
    'hangs up': (response) => response.destroy(),
    'outlasts the timeout': (response, patience) => patience.abort(),
  })) {
    test(`a gateway that ${fault} gives a clear error, and no wait`, async (t) => {
      const patience = new AbortController();
      const timeout = t.mock.method(AbortSignal, 'timeout');
      timeout.mock.mockImplementationOnce(() => patience.signal);
      const phone = newPhone();
      gateway.answerNextWith((response) => misbehave(response, patience));
      const { status, body } = await askForCode(phone);
      assert.deepEqual([status, body.error.code], [503, 'sms_failed']);
      assert.equal((await askForCode(phone)).status, 200);
    });
  }
});

describe('signing up', () => {
  test('nothing is kept of someone under 18, and the token still works', async () => {
    const phone = newPhone();
    const person = await signIn(phone);
    assert.equal(person.needsProfile, true);
    assert.ok(!JSON.stringify(claimsOf(person.token)).includes(phone.slice(3)));

    // 00:30 in Seoul, while it is still the day before in UTC.
    server.clock.set(`${seoulDate(server.clock.now() + DAY_MS)}T00:30+09:00`);
    const turning18 = (now) => seoulDate(now).replace(/^\d+/, (year) => year - 18);
    const withinLeapDay = (date) => date.replace('02-29', '03-01');
    const child = { ...ADULT, birthDate: withinLeapDay(turning18(server.clock.now() + DAY_MS)) };
    assert.equal(await person.refusalOf('PUT', '/api/me/profile', child), 'underage');
    for (const trace of [
      phone.slice(3),
      hashPhone(server.services.secret, phone),
      child.birthDate,
    ]) {
      assert.deepEqual(await tablesHolding(server.db, trace), []);
    }

    const birthDate = turning18(server.clock.now()).replace('02-29', '02-28');
    const me = await person.put('/api/me/profile', { ...ADULT, birthDate });
    assert.deepEqual([me.id, me.age, me.mannerScore], [claimsOf(person.token).sub, 18, 50]);
    assert.ok(me.policyAcceptedAt);
    assert.equal((await signIn(phone)).needsProfile, false);
  });

  test('the 18+ box must be ticked', async () => {
    const person = await signIn(newPhone());
    const { body } = await person.request('PUT', '/api/me/profile', {
      ...ADULT,
      adultConfirmed: false,
    });
    assert.equal(body.error.fields.adultConfirmed, 'adult_confirmation_required');
  });

  test('two devices and a repeated save make one account', async () => {
    const phone = newPhone();
    const devices = [await signIn(phone), await signIn(phone)];
    const saved = await Promise.all(
      [...devices, ...devices].map((device) => device.put('/api/me/profile', ADULT))
    );
    assert.equal(new Set(saved.map(({ id }) => id)).size, 1);
    const older = { ...ADULT, birthDate: '1970-01-01' };
    assert.equal(await devices[0].refusalOf('PUT', '/api/me/profile', older), 'birth_date_fixed');
  });

  test('a sign-up left open for hours is sent to sign in, if the number has signed up', async () => {
    const phone = newPhone();
    const idle = await signIn(phone);
    server.clock.advance(2 * HOUR_MS);
    await server.runJobs();
    await (await signIn(phone)).put('/api/me/profile', ADULT);
    assert.equal(await idle.refusalOf('PUT', '/api/me/profile', ADULT), 'signed_out');
  });
});

describe('tokens', () => {
  test('a token lasts 30 days and a restart, and renewing refreshes its role', async () => {
    const person = await server.person();
    await server.db
      .updateTable('users')
      .set('role', 'moderator')
      .where('id', '=', person.id)
      .execute();
    server.clock.advance(29 * DAY_MS);
    const { token } = await person.post('/api/auth/renew');
    assert.equal(claimsOf(token).role, 'moderator');
    server.clock.advance(DAY_MS);
    await server.restart();
    assert.equal(await person.refusalOf('GET', '/api/me'), 'session_expired');
    assert.equal((await server.caller(token).get('/api/me')).id, person.id);
  });

  test('signing out ends that session and its renewals, and no other', async () => {
    const phone = await server.person();
    const renewed = server.caller((await phone.post('/api/auth/renew')).token);
    const tablet = server.caller(server.services.tokens.sign({ sub: phone.id }));
    const [socket, tabletSocket] = [await phone.connect(), await tablet.connect()];
    await renewed.delete('/api/auth/session');

    assert.deepEqual(await socket.hears('session:ended'), { code: 'signed_out' });
    await assert.rejects(phone.connect(), ({ data }) => data.code === 'signed_out');
    assert.deepEqual(await tabletSocket.emitWithAck('watch_areas', { areas: [] }), {});
    await tablet.delete('/api/auth/session');
    for (const caller of [phone, renewed, tablet]) {
      assert.equal(await caller.refusalOf('GET', '/api/me'), 'signed_out');
    }
  });

  test('the role in a token grants nothing', async () => {
    const { id } = await server.person();
    const former = server.caller(server.services.tokens.sign({ sub: id, role: 'moderator' }));
    assert.equal(await former.refusalOf('GET', '/api/moderation/reports'), 'moderators_only');
  });

  test('the log holds no number, code or gateway token', () => {
    const log = server.logLines.join('');
    assert.match(log, /SMS gateway/);
    for (const { to, text } of gateway.texts)
      assert.ok(!log.includes(to.slice(3)) && !log.includes(text));
    assert.ok(!log.includes('gateway-token'));
  });
});
