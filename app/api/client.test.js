import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { createClient } from './createClient.js';
import { isTemporary, retryDelayMs } from './retry.js';

const JSON_TYPE = { 'content-type': 'application/json' };
const ANSWERS = {
  '/api/fine': [200, JSON_TYPE, '{}'],
  '/api/proxy': [502, {}, 'Bad Gateway'],
  '/api/busy': [503, { 'retry-after': '7' }, ''],
  '/api/portal': [200, {}, '<html>Sign in</html>'],
  '/api/cut': [200, JSON_TYPE, '{"items":['],
  '/api/elsewhere': [404, {}, 'Not Found'],
  '/api/refused': [409, JSON_TYPE, '{"error":{"code":"meetup_full","message":"Full."}}'],
};

const server = createServer((request, response) => {
  if (request.url === '/api/dropped') request.socket.destroy();
  if (!ANSWERS[request.url]) return;
  const [status, headers, body] = ANSWERS[request.url];
  response.writeHead(status, headers).end(body);
});
before(() => once(server.listen(0, '127.0.0.1'), 'listening'));
after(() => server.close().closeAllConnections());

const connect = () => createClient(`http://127.0.0.1:${server.address().port}`, { proxy: false });

test('no answer, a 5xx and a malformed reply are three errors, and only the first is offline', async () => {
  const { client, observeClient } = connect();
  const unanswered = [];
  observeClient({ onNoAnswer: (path) => unanswered.push(path) });
  for (const [path, ...expected] of [
    ['/dropped', 'network', undefined, true],
    ['/proxy', 'server_error', 502, true],
    ['/portal', 'bad_reply', undefined, true],
    ['/cut', 'bad_reply', undefined, true],
    ['/elsewhere', 'bad_reply', undefined, true],
    ['/refused', 'meetup_full', 409, false],
  ]) {
    const error = await client.get(path).catch((failure) => failure);
    assert.deepEqual([error.code, error.status, isTemporary(error)], expected, path);
  }
  assert.deepEqual(unanswered, ['/dropped']);
});

test('signing out aborts what is under way, and renewing the token does not', async () => {
  const { client, setToken } = connect();
  setToken('first');
  const [silent, fine] = [client.get('/silent'), client.get('/fine')];
  setToken('renewed');
  await fine;
  setToken(null);
  await assert.rejects(silent, { code: 'aborted' });
});

test('a wait honours Retry-After, is spread, and has a ceiling', async () => {
  const { client } = connect();
  const busy = await client.get('/busy').catch((failure) => failure);
  const isInBounds = (failures) => {
    const waits = Array.from({ length: 20 }, () => retryDelayMs(failures, busy));
    return new Set(waits).size > 1 && waits.every((ms) => ms >= 7000 && ms <= 27_000);
  };
  fc.assert(fc.property(fc.nat(2000), isInBounds), { seed: 20270106 });
});
