import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';

/** A meetup that 밤산책 hosts and 하늘 has joined. `overrides` are fields of the meetup. */
export async function seatTwo(server, overrides) {
  const host = await server.person({ nickname: '밤산책' });
  const guest = await server.person({ nickname: '하늘' });
  const meetup = await host.host(overrides);
  await guest.join(meetup);
  return { host, guest, meetup, path: `/m/${meetup.id}/chat` };
}

/** Sends each of `texts` as `person`, from another device, and returns the last message. */
export async function say(person, meetup, ...texts) {
  const socket = await person.connect();
  let reply;
  for (const text of texts) {
    const send = { meetupId: meetup.id, text, clientId: randomUUID() };
    reply = await socket.emitWithAck('message:send', send);
    if (reply.error) throw new Error(reply.error.code);
  }
  socket.close();
  return reply;
}

/** Stores "line 1" to "line `count`" from `sender`, some of them long, and `unread` of them unread. */
export async function fillHistory({ db }, meetup, sender, { count, unread = 0 }) {
  const { headSeq } = await db
    .updateTable('meetups')
    .set({ headSeq: sql`head_seq + ${count}` })
    .where('id', '=', meetup.id)
    .returning('headSeq')
    .executeTakeFirstOrThrow();
  await sql`
    insert into messages (meetup_id, seq, change_seq, sender_id, client_id, kind, text, sent_at)
    select ${meetup.id}::uuid, seq, seq, ${sender.id}::uuid, gen_random_uuid(), 'text',
      'line ' || n || case when n % 7 = 3 then repeat(' 조금 늦을 것 같아요', 6) else '' end,
      ${meetup.createdAt}::timestamptz
    from generate_series(1, ${count}::int) n, lateral (select ${headSeq - count}::int + n) as s(seq)
  `.execute(db);
  await db
    .updateTable('participations')
    .set({ readSeq: headSeq - unread })
    .where('meetupId', '=', meetup.id)
    .execute();
}

export const composerOf = (page) => page.getByRole('textbox', { name: 'Message' });
export const sendButtonOf = (page) => page.getByRole('button', { name: 'Send', exact: true });

/** The row of the message whose whole text is `text`. */
export const messageOf = (page, text) =>
  page.getByTestId('message').filter({ has: page.getByText(text, { exact: true }) });

/** The text of one of `fillHistory`'s lines. */
export const lineOf = (page, number) =>
  page.getByTestId('timeline').getByText(new RegExp(`^line ${number}\\b`));
export const dividerOf = (page) => page.getByText('Unread messages');

export async function write(page, text) {
  await composerOf(page).fill(text);
  await sendButtonOf(page).click();
}

/** The texts that the server holds for a meetup, oldest first. */
export async function storedTexts(person, meetup) {
  const { items } = await person.get(`/api/meetups/${meetup.id}/messages`);
  return items.filter(({ kind }) => kind === 'text').map(({ text }) => text);
}

/** A line that looks connected but, while `line.swallows`, loses every message sent. */
export function weakLine() {
  const line = { swallows: true };
  line.beforeLoad = async (page) => {
    await page.clock.install();
    await page.routeWebSocket(/socket\.io/, (phone) => {
      const server = phone.connectToServer();
      phone.onMessage((frame) => {
        if (!(line.swallows && frame.includes('message:send'))) server.send(frame);
      });
    });
  };
  return line;
}
