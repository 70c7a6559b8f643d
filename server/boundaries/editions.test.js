import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { findDong } from '../../rules/tiles.js';
import { collection, feature, file, ring } from '../testing/outlines.js';
import { startTestServer } from '../testing/startTestServer.js';
import { readEdition, storeEdition } from './editions.js';
import { importChangedBoundaries } from './importBoundaries.js';

const dong = (number, corners) => feature(`110000000${number}`, [ring(corners)]);
const WEST = dong(1, '11 31 33 13 11');
const EAST = dong(2, '31 51 53 33 31');
const WEST_SOUTH = dong(3, '11 31 32 12 11');
const WEST_NORTH = dong(4, '12 32 33 13 12');

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const store = (features, options) =>
  storeEdition(server.db, [file(collection(...features))], options);

/** The last digit of the dong at each corner, as the server and a phone find it. */
async function dongsAt(corners) {
  const { boundaryIndex } = server.services;
  await boundaryIndex.refresh();
  const tile = await server.caller().get('/api/boundaries/375_1269');
  return ring(corners).map(([lng, lat]) => {
    const point = { lat: lat + 0.005, lng: lng + 0.005 };
    assert.equal(findDong(tile, point)?.properties.code, boundaryIndex.dongAt(point)?.code);
    return boundaryIndex.dongAt(point)?.code.at(-1);
  });
}

test('an import changes only the ground that it covers', async () => {
  await store([WEST, EAST]);
  const editions = new Set([await readEdition(server.db)]);

  assert.deepEqual(await store([WEST_SOUTH]), { stored: 1, retired: 0, kept: 2 });
  assert.deepEqual(await dongsAt('11 12 41'), ['3', '1', '2']);
  assert.equal(await store([WEST_SOUTH]), null);
  editions.add(await readEdition(server.db));

  assert.deepEqual(await store([WEST_SOUTH, WEST_NORTH]), { stored: 2, retired: 1, kept: 1 });
  assert.deepEqual(await dongsAt('11 12 41'), ['3', '4', '2']);
  editions.add(await readEdition(server.db));

  const replaced = await store([WEST_SOUTH, WEST_NORTH], { replace: true });
  assert.deepEqual(replaced, { stored: 2, retired: 1, kept: 0 });
  assert.deepEqual(await dongsAt('11 12 41'), ['3', '4', undefined]);
  assert.equal(editions.add(await readEdition(server.db)).size, 4);
});

test('BOUNDARIES is imported when it changes, and undoes no later import', async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'beongae-boundaries-'));
  t.after(() => rm(folder, { recursive: true }));
  const write = (...features) => writeFile(path.join(folder, 'a.json'), collection(...features));

  await write(WEST, EAST);
  assert.equal((await importChangedBoundaries(server.db, folder)).stored, 2);
  await store([WEST_SOUTH]);
  assert.equal(await importChangedBoundaries(server.db, folder), null);
  assert.deepEqual(await dongsAt('11'), ['3']);
  await write(WEST);
  assert.deepEqual(await importChangedBoundaries(server.db, folder), {
    stored: 1,
    retired: 1,
    kept: 1,
  });
});
