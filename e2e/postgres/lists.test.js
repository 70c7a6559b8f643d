import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { sql } from 'kysely';
import { MANGWON } from '../../server/testing/people.js';
import { startPostgres, startRedis } from '../../server/testing/realServices.js';
import { startTestServer } from '../../server/testing/startTestServer.js';

let postgres, redis, nodes, viewer;
before(async () => {
  [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
  const env = { DATABASE_URL: await postgres.createDatabase(), REDIS_URL: redis.url };
  nodes = [await startTestServer({ env }), await startTestServer({ env })];
  viewer = await nodes[1].person();
});
after(async () => {
  await Promise.all(nodes.map((node) => node.close()));
  await Promise.all([postgres.stop(), redis.stop()]);
});

const hostOne = async () => (await nodes[0].person()).host();

async function listedTitle({ id }) {
  const { items } = await viewer.get(`/api/meetups?area=${MANGWON.code}&limit=500`);
  return items.find((item) => item.id === id)?.title;
}

const retitle = (db, { id }, title) =>
  sql`update meetups set title = ${title}, version = version + 1 where id = ${id}`.execute(db);

test("racing edits on one node are each in the other node's very next list", async () => {
  const editInTurn = async () => {
    const host = await nodes[0].person();
    const meetup = await host.host();
    for (let edit = 0; edit < 15; edit += 1) {
      const title = `바뀐 제목 ${edit}`;
      await host.patch(`/api/meetups/${meetup.id}`, { title });
      assert.equal(await listedTitle(meetup), title);
    }
  };
  await Promise.all(Array.from({ length: 8 }, editInTurn));
});

test('a transaction that begins early and commits late is not missed', async () => {
  const [slow, quick] = [await hostOne(), await hostOne()];
  await nodes[0].db.transaction().execute(async (transaction) => {
    await retitle(transaction, slow, '늦게 저장된 제목');
    await retitle(nodes[1].db, quick, '먼저 저장된 제목');
    assert.equal(await listedTitle(quick), '먼저 저장된 제목');
    assert.equal(await listedTitle(slow), slow.title);
  });
  assert.equal(await listedTitle(slow), '늦게 저장된 제목');
});

test('more changes than the feed tells of, or a replaced table, are read anew', async () => {
  const { db } = nodes[0];
  const meetup = await hostOne();
  await sql`insert into meetups select copy.* from meetups, generate_series(1, 6000) n,
    jsonb_populate_record(meetups, jsonb_build_object('id', md5(n::text), 'place_lat', 35)) copy
    where meetups.id = ${meetup.id}`.execute(db);
  await listedTitle(meetup);
  await sql`update meetups set version = version + 1 where place_lat = 35`.execute(db);
  await retitle(db, meetup, '맨 나중에 바뀐 제목');
  assert.equal(await listedTitle(meetup), '맨 나중에 바뀐 제목');

  await sql`truncate meetups cascade`.execute(db);
  assert.equal(await listedTitle(meetup), undefined);
});
