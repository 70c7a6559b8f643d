import { after } from 'node:test';
import { sql } from 'kysely';
import sharp from 'sharp';
import { HOUR_MS, MINUTE_MS } from '../../rules/time.js';
import { insertPhoto } from '../photos/photos.js';
import { updateUser } from '../users/users.js';
import { accessTable, CALLERS } from './accessTable.js';
import { ADULT, newPhone, reportOn, signInByCode } from './accounts.js';
import { startTestServer } from './startTestServer.js';

const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

/** Copies the tables aside, and returns a function that puts them back. */
async function saveScene(db) {
  const { rows } = await sql`select tablename from pg_tables
    where schemaname = 'public' and tablename !~ '^(kysely|dongs|place)'`.execute(db);
  const forEachTable = (statement) =>
    sql
      .raw(
        `do $$ begin set local session_replication_role = replica;
      ${rows.map(({ tablename }) => statement(tablename)).join(' ')} end $$`
      )
      .execute(db);
  await forEachTable((name) => `create table saved_${name} as table ${name};`);
  return () =>
    forEachTable((name) => `delete from ${name}; insert into ${name} table saved_${name};`);
}

/**
 * Starts a server with the scene that the rows of `accessTable` describe. `addCallers` may return
 * further callers by name. `ask(caller, row, input)` resolves to `{ outcome, reply }`.
 */
export async function accessScene(addCallers) {
  const server = await startTestServer();
  const { db } = server;
  const now = server.clock.now();
  const inMs = (ms) => new Date(now + ms).toISOString();

  const cast = { signedOut: server.caller(), noProfile: await signInByCode(server, newPhone()) };
  for (const kind of CALLERS.filter((one) => !cast[one])) {
    const role = kind === 'moderator' ? 'moderator' : 'member';
    cast[kind] = await server.person({ role, birthDate: ADULT.birthDate });
  }
  const { host, member, pending } = cast;
  const bystander = await server.person();
  const meetup = await host.host({
    approvalRequired: true,
    maxParticipants: 10,
    startAt: inMs(25 * MINUTE_MS),
  });
  const path = `/api/meetups/${meetup.id}`;
  for (const guest of [member, cast.suspended, cast.banned, cast.deleted]) {
    await guest.join(meetup);
    await host.post(`${path}/requests/${guest.id}/approve`);
  }
  await pending.join(meetup);
  await host.put(`/api/blocks/${cast.blocked.id}`);
  await member.put('/api/me/photo', picture);
  Object.assign(cast, await addCallers?.({ server, meetup, cast }));

  // Sockets open first, and the status changes in the database alone, as if this node had missed
  // the announcement. So each event must check for itself.
  const sockets = {};
  for (const kind in cast) sockets[kind] = await cast[kind].connect().catch(({ data }) => data);
  for (const status of ['suspended', 'banned', 'deleted']) {
    await updateUser(db, cast[status].id, { status, suspendedUntil: inMs(HOUR_MS) });
  }
  after(() => server.close());

  const scene = {
    now,
    picture,
    text: '아무도 모를 이야기',
    phone: newPhone(),
    meetupId: meetup.id,
    bystanderId: bystander.id,
    pendingId: pending.id,
    memberId: member.id,
    guestPhotoKey: JSON.stringify(await cast.outsider.get(path)).match(/guest-photos\/([\w-]+)/)[1],
    photoId: (await insertPhoto(db, { userId: host.id, jpeg: picture })).id,
    proposalId: (
      await member.post(`${path}/proposals`, { startAt: inMs(2 * HOUR_MS), clientId: 'p' })
    ).id,
    photoMessageId: (await member.post(`${path}/photos?clientId=photo`, picture)).id,
    reportId: (await reportOn(member, 'user', bystander)).id,
  };
  await server.caller().post('/api/auth/code', { phone: scene.phone });
  const table = accessTable(scene);

  const restoreScene = await saveScene(db);

  async function emit(kind, event, { body }) {
    const socket = sockets[kind];
    const reply = socket.code ? { error: socket } : await socket.emitWithAck(event, body);
    return { outcome: reply.error?.code ?? 'ok', reply: JSON.stringify(reply) };
  }

  async function ask(kind, row, input = {}) {
    const [method, name] = row.split(' ');
    if (method === 'socket') return emit(kind, name, input);
    const { params, query, body } = input;
    const { token } = cast[kind];
    const reply = await server.http.inject({
      method,
      path: name.replace(/:(\w+)/g, (_, param) => ({ id: meetup.id, ...params })[param]),
      query,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(Buffer.isBuffer(body) && { 'content-type': 'image/jpeg' }),
      },
      payload: body,
    });
    return {
      outcome: reply.statusCode === 200 ? 'ok' : reply.json().error.code,
      reply: reply.body,
    };
  }

  const events = [...server.services.realtime.events.keys()].map((event) => `socket ${event}`);
  const served = [...server.http.apiRoutes, ...events].sort();
  return { server, cast, sockets, meetup, scene, table, served, restoreScene, ask };
}
