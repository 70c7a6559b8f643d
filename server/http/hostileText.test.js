import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { everyField, pileOfMarks } from '../testing/everyField.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());
const fields = await everyField(server, await server.person({ role: 'moderator' }));

test('the search finds fields in bodies, queries and socket events', () => {
  const names = fields.map(({ name }) => name);
  for (const name of [
    'post /api/auth/code phone',
    'get /api/places ?q',
    'socket message:send text',
  ]) {
    assert.ok(names.includes(name), name);
  }
});

// `npm run bench -- hostileText` has the times.
test('no field hands normalize() what would be slow, and each refuses it', async (t) => {
  const normalize = t.mock.method(String.prototype, 'normalize');
  for (const { name, send } of fields) {
    for (const text of [pileOfMarks(1000), pileOfMarks(120_000), 'ǘ'.repeat(120_000)]) {
      const refusal = await send(text);
      assert.ok(
        ['invalid_input', 'not_found'].includes(refusal?.code),
        `${name}: ${refusal?.code}`
      );
    }
    const isSlow = (text) => text.length > 32_000 || /\p{M}{101}/u.test(text);
    assert.ok(!normalize.mock.calls.some((call) => isSlow(call.this)), name);
    normalize.mock.resetCalls();
  }
});

test('no text in any field is a server error', async () => {
  const awkward = fc.constantFrom(...'_-0179 \0\n\ud800%\\\'"가ㅎ\u0301');
  const text = fc.string({ unit: fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 1 })) });
  const property = fc.asyncProperty(fc.constantFrom(...fields), text, async ({ send }, typed) => {
    assert.notEqual((await send(typed.toWellFormed()))?.code, 'server_error');
  });
  await fc.assert(property, { seed: 20270106, numRuns: 600 });
});
