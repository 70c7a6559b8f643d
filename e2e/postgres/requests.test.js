import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { DAY_MS } from '../../rules/time.js';
import { reportOn, sendAs } from '../../server/testing/accounts.js';
import { runBeongae } from '../../server/testing/processes.js';
import { startPostgres } from '../../server/testing/realServices.js';
import { startSmsGateway } from '../../server/testing/smsGateway.js';
import { startTestServer } from '../../server/testing/startTestServer.js';

const [postgres, gateway] = [await startPostgres(), await startSmsGateway()];
const env = { DATABASE_URL: await postgres.createDatabase(), SMS_GATEWAY_URL: gateway.url };
const server = await startTestServer({ demo: false, env });
after(() => server.close().finally(() => Promise.all([postgres.stop(), gateway.close()])));

const manual = await readFile(new URL('../../docs/requests.md', import.meta.url), 'utf8');
/** The arguments of the manual's own example of a command. */
const documented = (name) =>
  manual
    .match(new RegExp(`^npx beongae (${name}[^>\\n]*)`, 'm'))[1]
    .trim()
    .split(' ');

const member = await server.person({ phone: '+821012345678' });
const guest = await server.person();
const meetup = await member.host();
await guest.get('/api/me');
await guest.join(meetup);
await sendAs(member, meetup, '어서 오세요');

test('export prints what the person can download themselves', async () => {
  const { code, output } = await runBeongae(documented('export'), env);
  assert.equal(code, 0, output);
  const printed = JSON.parse(output);
  assert.equal(printed.messages[0].text, '어서 오세요');
  assert.deepEqual(printed, {
    ...(await member.get('/api/me/export')),
    exportedAt: printed.exportedAt,
  });
  assert.match((await runBeongae(['export', '010-0000-1111'], env)).output, /No account/);
});

test('a birth date is corrected as people write dates, and never to an impossible one', async () => {
  const birthDate = async () => (await member.get('/api/me')).birthDate;
  const correct = (date) => runBeongae(documented('birth-date').with(-1, date), env);
  assert.equal((await runBeongae(documented('birth-date'), env)).code, 0);
  assert.equal(await birthDate(), '1995-03-02');
  await correct('1994. 3. 2.');
  assert.match((await correct('1994-02-30')).output, /is not a date/);
  assert.match((await correct('03/02/1995')).output, /year first/);
  assert.match((await correct(`${new Date().getFullYear() - 5}0101`)).output, /under 18/);
  assert.equal(await birthDate(), '1994-03-02');
});

test('stats prints counts, and nothing of a person', async () => {
  await member.host({ title: '아무도 안 온 모임' });
  await server.caller().post('/api/auth/code', { phone: guest.phone });
  await reportOn(guest, 'user', member);
  await server.db
    .updateTable('reports')
    .set({ createdAt: new Date(Date.now() - DAY_MS) })
    .execute();
  const { code, output } = await runBeongae(documented('stats'), env);
  assert.equal(code, 0, output);
  const weeks = output.match(/^\d{4}-.*/gm).map((line) => line.split(/ +/).slice(1).map(Number));
  const totals = weeks.reduce((sums, week) => sums.map((sum, column) => sum + week[column]));
  assert.deepEqual([weeks.length, totals], [8, [2, 2, 2, 1, 0, 1, 0]]);
  assert.match(output, /Open reports: 1, the oldest 24\.0 hours old\./);
  assert.doesNotMatch(output, /[가-힣]|1012345678/);
});
