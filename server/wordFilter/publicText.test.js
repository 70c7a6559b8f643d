import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import iconv from 'iconv-lite';
import { storePlaces } from '../places/storePlaces.js';
import { ADULT, newPhone, sendAs, signInByCode } from '../testing/accounts.js';
import { meetupInput } from '../testing/people.js';
import { startTestServer } from '../testing/startTestServer.js';
import { readOwnWords } from './ownWords.js';

const folder = await mkdtemp(path.join(tmpdir(), 'beongae-words-'));
const wordsFile = path.join(folder, 'words.txt');
await writeFile(wordsFile, iconv.encode('다단계 \r\n\r\n포교\r\n', 'cp949'));
const server = await startTestServer({ env: { BLOCKED_WORDS_FILE: wordsFile } });
after(() => Promise.all([server.close(), rm(folder, { recursive: true })]));

test('every public field refuses the word by name, and the chat does not', async () => {
  const [host, guest] = [await server.person(), await server.person()];
  const newcomer = await signInByCode(server, newPhone());
  const meetup = await host.host({ approvalRequired: true });
  const at = `/api/meetups/${meetup.id}`;
  const input = meetupInput(server.clock.now());
  const meetupFields = ['title', 'description', 'placeName', 'placeAddress'];
  for (const [caller, method, url, body, fields] of [
    [newcomer, 'PUT', '/api/me/profile', ADULT, ['nickname', 'bio']],
    [guest, 'PATCH', '/api/me', {}, ['nickname', 'bio']],
    [host, 'POST', '/api/meetups', input, meetupFields],
    [host, 'PATCH', at, {}, meetupFields],
    [host, 'POST', `${at}/proposals`, { ...input, clientId: 'p' }, ['placeName']],
    [guest, 'POST', `${at}/join`, {}, ['note']],
    [host, 'POST', `${at}/cancel`, {}, ['reason']],
  ]) {
    for (const field of fields) {
      for (const word of ['씨 발', '다단계']) {
        const reply = await caller.request(method, url, { ...body, [field]: `${word} 모임` });
        const { message, ...error } = reply.body.error ?? {};
        assert.deepEqual([reply.status, error], [400, { code: 'blocked_word', field, word }], url);
        assert.ok(message.includes(word));
      }
    }
  }
  assert.ok((await sendAs(host, meetup, '시발 010-1234-5678')).id);
});

test("an imported place's name passes, also in the title, and excuses nothing else", async () => {
  const shop = { name: '씨발낙지', kind: 'restaurant', address: '', lat: 37.5553, lng: 126.9055 };
  await storePlaces(server.db, [shop]);
  const host = await server.person();
  const meetup = await host.host({ placeName: shop.name, title: `${shop.name}에서 저녁` });
  const edit = (body) => host.refusalOf('PATCH', `/api/meetups/${meetup.id}`, body);
  assert.equal(await edit({ description: `${shop.name} 2층` }), undefined);
  assert.equal(await edit({ description: '씨발 배고파' }), 'blocked_word');
});

test('what is stored already stays editable, and takes no new word', async () => {
  const person = await server.person({ nickname: '병신년생', bio: '오픈채팅 좋아요' });
  const edit = (bio) => person.refusalOf('PATCH', '/api/me', { nickname: '병신년생', bio });
  assert.equal(await edit('오픈채팅 좋아해요'), undefined);
  assert.equal(await edit('오픈채팅 010-1234-5678'), 'blocked_word');
});

test('a list that cannot be read stops the start, by name', () =>
  assert.rejects(readOwnWords(path.join(folder, 'missing.txt')), /BLOCKED_WORDS_FILE/));

test('a reserved name is refused, unless it is the one that the account has', async () => {
  const person = await server.person({ nickname: '운영진' });
  const rename = async (nickname) => (await person.request('PATCH', '/api/me', { nickname })).body;
  assert.deepEqual((await rename('Admin')).error.fields, { nickname: 'name_reserved' });
  assert.deepEqual((await rename('\ufffc\ufffc')).error.fields, { nickname: 'hidden_characters' });
  for (const name of ['운영진', '카페운영자']) assert.equal((await rename(name)).nickname, name);
});
