import assert from 'node:assert/strict';
import { test } from 'node:test';
import { centerOf } from '../../rules/distance.js';
import { ensureWebBuild } from '../../scripts/lib/webBuild.js';
import { sendAs } from '../../server/testing/accounts.js';
import { MANGWON } from '../../server/testing/people.js';
import { startTestServer } from '../../server/testing/startTestServer.js';
import { openWebKit } from './webKit.js';

test("in Safari's engine, an invited person signs up, verifies, joins and chats", async (t) => {
  await ensureWebBuild();
  const { driver, field, shown, standAt, tap, type } = await openWebKit(t);
  const server = await startTestServer();
  t.after(() => server.close());
  const host = await server.person();
  const meetup = await host.host();
  const hostLine = await host.connect();
  await hostLine.emitWithAck('join_room', { meetupId: meetup.id });

  await driver.get(`${server.url}/m/${meetup.id}`);
  await standAt(centerOf(MANGWON));
  await shown(meetup.title);
  await type('Phone number', '01023450001');
  await tap('Send code');
  await type('Code', '000000');
  await type('Nickname', 'Haneul');
  await type('Birth date', '19950302');
  await tap('I am 18');
  await tap('I accept');
  await tap('Continue');

  await shown('Accurate to 20 m');
  await tap('Verify');
  await tap('Join');
  await tap('Open chat');

  const heightOf = async (element) => (await element.getRect()).height;
  const composer = await field('Message');
  const oneLine = await heightOf(composer);
  assert.ok(oneLine < 50, `the empty composer is ${oneLine} px high`);
  await type('Message', 'On my way');
  await tap('Send');
  await hostLine.hears('message:new', ({ text }) => text === 'On my way');
  await sendAs(host, meetup, '2층 창가에 있어요');
  await shown('2층 창가에 있어요');
  await type('Message', 'a long line that has to wrap '.repeat(3));
  assert.ok((await heightOf(composer)) > oneLine);
});
