import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { DEMO_CODE } from '../auth/codes.js';

export const ADULT = { nickname: '새이웃', birthDate: '1991-07-23', adultConfirmed: true };

let phoneCount = 0;
export const newPhone = () => `+8210${19_000_000 + phoneCount++}`;

/** Signs in to a demo server as a phone does, and returns a caller. */
export async function signInByCode(server, phone) {
  const guest = server.caller();
  await guest.post('/api/auth/code', { phone });
  const { token } = await guest.post('/api/auth/session', { phone, code: DEMO_CODE });
  return server.caller(token);
}

export const reportOn = (reporter, targetType, { id }, more) =>
  reporter.post('/api/reports', { targetType, targetId: id, reason: 'spam', ...more });

export const ruleOn = (moderator, report, type, more) =>
  moderator.post(`/api/moderation/reports/${report.id}/actions`, { type, ...more });

/** Sends one message on a socket of its own, and resolves to the acknowledgement. */
export async function sendAs(sender, meetup, text) {
  const socket = await sender.connect();
  const message = { meetupId: meetup.id, text, clientId: randomUUID() };
  return socket.emitWithAck('message:send', message).finally(() => socket.close());
}

/** The names of all tables in which some row holds `text`. Bytes are searched as hex. */
export async function tablesHolding(db, text) {
  const { rows: tables } =
    await sql`select tablename from pg_tables where schemaname = 'public'`.execute(db);
  const found = [];
  for (const { tablename } of tables) {
    const { rows } = await sql`select from ${sql.table(tablename)} as entry
      where strpos(entry::text, ${text}) > 0`.execute(db);
    if (rows.length > 0) found.push(tablename);
  }
  return found.sort();
}
