import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../testing/startTestServer.js';
import { OperatorError } from './OperatorError.js';
import { readSettings } from './settings.js';

test('TRUST_PROXY takes addresses, ranges or none, and words anything else', () => {
  for (const TRUST_PROXY of ['10.0.0.0/8, ::1', 'uniquelocal', '10.0.0.0/255.0.0.0', 'none']) {
    assert.doesNotThrow(() => readSettings({ TRUST_PROXY }), TRUST_PROXY);
  }
  for (const TRUST_PROXY of ['true', 'false', '1', 'nginx', '10.0.0.0/99', '::1,']) {
    assert.throws(
      () => readSettings({ TRUST_PROXY }),
      (error) => error instanceof OperatorError && /^TRUST_PROXY must be/.test(error.message),
      TRUST_PROXY
    );
  }
});

test('by default a proxy on this machine is believed, and nobody else', async (t) => {
  const server = await startTestServer({ env: { RATE_LIMIT_SCALE: '1' } });
  t.after(() => server.close());
  let phoneCount = 0;
  async function countRefused(remoteAddress) {
    const replies = await Promise.all(
      Array.from({ length: 101 }, (_, at) =>
        server.http.inject({
          method: 'POST',
          url: '/api/auth/code',
          remoteAddress,
          headers: { 'x-forwarded-for': `203.0.113.${at}` },
          payload: { phone: `010-2345-${1000 + phoneCount++}` },
        })
      )
    );
    return replies.filter(({ statusCode }) => statusCode !== 200).length;
  }
  assert.equal(await countRefused('127.0.0.1'), 0);
  assert.equal(await countRefused('198.51.100.7'), 1);
});
