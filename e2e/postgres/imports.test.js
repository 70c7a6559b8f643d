import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { createCaller } from '../../server/testing/caller.js';
import { collection, feature, ring } from '../../server/testing/outlines.js';
import { MANGWON } from '../../server/testing/people.js';
import { launchBeongae, runBeongae } from '../../server/testing/processes.js';
import { startPostgres, startRedis } from '../../server/testing/realServices.js';

const BOUNDARIES = path.join(import.meta.dirname, '../../server/boundaries/sampleMap.geojson');

let postgres, publisher, BOUNDARIES_URL;
let downloads = 0;
before(async () => {
  postgres = await startPostgres();
  publisher = createServer((request, response) => {
    downloads++;
    createReadStream(BOUNDARIES).pipe(response);
  });
  await once(publisher.listen(0, '127.0.0.1'), 'listening');
  BOUNDARIES_URL = `http://127.0.0.1:${publisher.address().port}/`;
});
after(() => (publisher.close(), postgres.stop()));

/** Starts the demo, and stops it once it has answered. */
async function visitDemo(flags, env) {
  const demo = await launchBeongae(['demo', ...flags], env);
  const visitor = createCaller(demo.url);
  const answers = Promise.all([visitor.get('/api/config'), visitor.get('/api/demo')]);
  const [config, offer] = await answers.finally(demo.stop);
  return { ...config, ...offer, output: demo.output() };
}

test('the demo uses the sample map until a download works, and then downloads no more', async () => {
  const DATABASE_URL = await postgres.createDatabase();
  const offline = await visitDemo([], { DATABASE_URL });
  assert.match(offline.output, /^Could not download .* sample map.*\n/);
  assert.deepEqual([offline.sampleMap, offline.accounts.length], [true, 5]);

  for (let start = 0; start < 2; start++) {
    const online = await visitDemo(['--empty'], { DATABASE_URL, BOUNDARIES_URL });
    assert.deepEqual([online.sampleMap, online.accounts, downloads], [false, [], 1]);
  }
});

test('import boundaries downloads when given no path, and keeps other ground unless told to replace', async (t) => {
  const DATABASE_URL = await postgres.createDatabase();
  const failed = await runBeongae(['import', 'boundaries'], { DATABASE_URL });
  assert.equal(failed.code, 1);
  assert.match(failed.output, /^Could not download/);
  const { output } = await runBeongae(['import', 'boundaries'], { DATABASE_URL, BOUNDARIES_URL });
  assert.match(output, /Imported 18 dongs/);

  const folder = await mkdtemp(path.join(tmpdir(), 'beongae-boundaries-'));
  t.after(() => rm(folder, { recursive: true }));
  await writeFile(
    path.join(folder, 'a.json'),
    collection(feature('1100000001', [ring('88 98 99 88')]))
  );
  const run = async (...flags) =>
    (await runBeongae(['import', 'boundaries', folder, ...flags], { DATABASE_URL })).output;
  assert.match(await run(), /Kept 18/);
  assert.match(await run('--replace'), /Retired 18/);
});

test('two nodes that start at once import once, and a demo then refuses their database', async (t) => {
  const DATABASE_URL = await postgres.createDatabase();
  const redis = await startRedis();
  t.after(redis.stop);
  const env = {
    DATABASE_URL,
    REDIS_URL: redis.url,
    BOUNDARIES,
    SMS_GATEWAY_URL: 'http://127.0.0.1:9/',
  };
  const nodes = await Promise.all([launchBeongae(['serve'], env), launchBeongae(['serve'], env)]);
  t.after(() => Promise.all(nodes.map(({ stop }) => stop())));
  assert.equal(nodes.filter(({ output }) => output().includes('Imported')).length, 1);
  for (const { url } of nodes) {
    const { features } = await createCaller(url).get('/api/boundaries/375_1269');
    assert.ok(features.some(({ properties }) => properties.code === MANGWON.code));
  }

  const { code, output } = await runBeongae(['demo'], { DATABASE_URL, PORT: '0' });
  assert.equal(code, 1);
  assert.match(output, /real service has used this database/);
});
