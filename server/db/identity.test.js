import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../../rules/time.js';
import { ADULT, newPhone, signInByCode } from '../testing/accounts.js';
import { startTestServer } from '../testing/startTestServer.js';
import { openTestDatabase } from '../testing/testDatabase.js';

async function epochFor(server, { token }) {
  const caller = server.caller(token);
  await caller.get('/api/me');
  return (await caller.get('/api/config')).epoch;
}

const renewed = async (server, { token }) =>
  server.caller((await server.caller(token).post('/api/auth/renew')).token);

test('a restore begins a new epoch and keeps the sessions of the accounts that it holds', async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const member = await server.person();
  const first = await epochFor(server, member);
  assert.equal((await member.get('/api/config')).epoch, first);
  await server.restart();
  assert.equal(await epochFor(server, member), first);

  const backup = await server.backUp();
  const newcomer = await signInByCode(server, newPhone());
  await newcomer.put('/api/me/profile', ADULT);
  const lost = [newcomer, await renewed(server, newcomer)];
  await server.restore(backup);
  const second = await epochFor(server, member);
  for (const caller of lost) {
    assert.equal(await caller.refusalOf('GET', '/api/me'), 'signed_out');
    await assert.rejects(caller.connect(), ({ data }) => data.code === 'signed_out');
  }

  const renewedInBetween = await renewed(server, member);
  await server.restore(backup);
  assert.equal(new Set([first, second, await epochFor(server, renewedInBetween)]).size, 3);
});

test("a copy and its original refuse each other's new tokens", async (t) => {
  const production = await startTestServer();
  t.after(production.close);
  const member = await production.person();
  const staging = await startTestServer({ db: await openTestDatabase(await production.backUp()) });
  t.after(staging.close);

  for (const [issuer, other] of [
    [staging, production],
    [production, staging],
  ]) {
    issuer.clock.advance(MINUTE_MS);
    for (const caller of [
      await signInByCode(issuer, member.phone),
      await renewed(issuer, member),
    ]) {
      assert.equal((await caller.get('/api/me')).id, member.id);
      assert.equal(await other.caller(caller.token).refusalOf('GET', '/api/me'), 'signed_out');
    }
  }
});
