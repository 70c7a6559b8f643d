import assert from 'node:assert/strict';
import { test } from 'node:test';
import { memoryStorage } from '../../app/testing/memoryStorage.js';
import { ADULT, newPhone, reportOn, ruleOn, sendAs } from '../../server/testing/accounts.js';
import { createCaller, eventually } from '../../server/testing/caller.js';
import { MANGWON } from '../../server/testing/people.js';
import { runBeongae } from '../../server/testing/processes.js';
import { startRedis } from '../../server/testing/realServices.js';
import { startLivePhone } from '../simulation/livePhone.js';
import { serve, startBackingServices } from './service.js';

const { newSettings, signIn, signUp, dump, restore } = await startBackingServices();

// Each returns once a node serves the restored database at the old address.
const RESTORES = {
  async 'into a new database'(t, env, node) {
    await node.stop();
    const restored = { ...(await newSettings()), PORT: node.port };
    await restore(restored);
    await serve(t, restored);
  },
  'under the running node': (t, env) => restore(env, '--clean'),
};

for (const [how, phoneIs] of [
  ['into a new database', 'closed'],
  ['into a new database', 'open'],
  ['under the running node', 'open'],
]) {
  test(`a restore ${how} fools no phone that was ${phoneIs}`, async (t) => {
    const env = await newSettings();
    const node = await serve(t, env);
    const [host, guest] = [await signUp(node.url), await signUp(node.url)];
    const meetup = await host.host();
    const { id } = meetup;
    await guest.join(meetup);
    const disk = { storage: memoryStorage(), cache: memoryStorage(), areas: [MANGWON.code] };
    let phone = startLivePhone(node.url, guest.token, disk);
    t.after(() => phone.stop());

    const chat = () => phone.chat.store.getState();
    const shown = () => ({
      texts: chat()
        .histories[id]?.messages.filter(({ kind }) => kind === 'text')
        .map(({ text }) => text),
      inChats: chat().chats[id]?.meetup.title,
      inList: phone.copies.store.getState().records.get(id)?.meetup.title,
    });
    async function shows(title, texts) {
      const wanted = { texts, inChats: title, inList: title };
      await eventually(() => JSON.stringify(shown()) === JSON.stringify(wanted)).catch(() => {});
      assert.deepEqual(shown(), wanted);
    }
    async function write(title, texts) {
      await host.patch(`/api/meetups/${id}`, { title });
      for (const text of texts) await sendAs(host, meetup, text);
    }

    await write('처음 제목', ['kept']);
    await dump(env);
    const newcomer = await signUp(node.url);
    await write('잃어버린 제목', ['lost 1', 'lost 2', 'lost 3']);
    await shows('잃어버린 제목', ['kept', 'lost 1', 'lost 2', 'lost 3']);
    phone.chat.setDraft(id, 'half a thought');
    if (phoneIs === 'closed') await phone.stop();

    await RESTORES[how](t, env, node);
    const fresh = ['new 1', 'new 2', 'new 3', 'new 4'];
    await write('새로운 제목', fresh);
    if (phoneIs === 'closed') phone = startLivePhone(node.url, guest.token, disk);
    await shows('새로운 제목', ['kept', ...fresh]);
    assert.match(JSON.stringify(chat().drafts[id]), /half a thought/);
    assert.equal(await newcomer.refusalOf('GET', '/api/me'), 'signed_out');
  });
}

test('a copy on the same Redis shares no message, token or limit with its original', async (t) => {
  const redis = await startRedis();
  const env = { ...(await newSettings()), REDIS_URL: redis.url };
  const production = await serve(t, env);
  const member = await signUp(production.url);
  const meetup = await member.host();
  await dump(env);
  const copied = { ...(await newSettings()), REDIS_URL: redis.url };
  await restore(copied);
  const staging = await serve(t, copied);
  const secondNode = await serve(t, env);
  t.after(redis.stop);

  const socket = await member.connect();
  const tester = await signIn(staging.url, member.phone);
  assert.ok((await sendAs(tester, meetup, 'from staging')).id);
  await sendAs(createCaller(secondNode.url, member.token), meetup, 'from production');
  assert.equal((await socket.hears('message:new')).text, 'from production');

  const stray = createCaller(production.url, tester.token);
  assert.equal(await stray.refusalOf('GET', '/api/me'), 'signed_out');
  let edits = 0;
  await eventually(
    async () =>
      (await tester.refusalOf('PATCH', '/api/me', { bio: `${edits++}` })) === 'rate_limited'
  );
  await member.patch('/api/me', { bio: '그대로예요' });
});

test('sign-out-everyone ends every session beside a live node, and a ban still holds', async (t) => {
  const env = await newSettings();
  const { url } = await serve(t, env);
  const [moderator, offender] = [await signUp(url), await signUp(url)];
  await runBeongae(['moderator', 'grant', moderator.phone], env);
  await ruleOn(moderator, await reportOn(await signUp(url), 'user', offender), 'ban');
  assert.equal((await runBeongae(['erase', offender.phone], env)).code, 0);
  const signingUp = await signIn(url, newPhone());
  const socket = await moderator.connect();

  assert.match((await runBeongae(['sign-out-everyone'], env)).output, /signed out: 2\./);
  assert.equal(await moderator.refusalOf('GET', '/api/me'), 'signed_out');
  assert.deepEqual(await socket.hears('session:ended'), { code: 'signed_out' });
  assert.equal(await signingUp.refusalOf('PUT', '/api/me/profile', ADULT), 'signed_out');
  assert.equal((await (await signIn(url, moderator.phone)).get('/api/me')).id, moderator.id);
  await assert.rejects(signIn(url, offender.phone), /banned/);
});
