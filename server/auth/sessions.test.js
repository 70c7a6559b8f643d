import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { BIRTH_DATE_TRIES, DORMANT_AFTER_MS } from '../../rules/signIn.js';
import { DAY_MS } from '../../rules/time.js';
import { updateUser } from '../users/users.js';
import { ADULT, newPhone, signInByCode } from '../testing/accounts.js';
import { inChat } from '../testing/chatRoom.js';
import { startTestServer } from '../testing/startTestServer.js';
import { DEMO_CODE } from './codes.js';
import { hashPhone } from '../users/phoneSecrets.js';

const server = await startTestServer();
after(() => server.close());

const guest = server.caller();

describe('signing out', () => {
  test('other devices lose their tokens and sockets, and can sign in again', async () => {
    const lost = await server.person();
    const meetup = await lost.host();
    const { socket } = await inChat(lost, meetup);
    const kept = await inChat(await signInByCode(server, lost.phone), meetup);
    await kept.delete('/api/auth/other-sessions');

    assert.deepEqual(await socket.hears('session:ended'), { code: 'signed_out' });
    assert.equal(await lost.refusalOf('POST', '/api/auth/renew'), 'signed_out');
    const renewed = server.caller((await kept.post('/api/auth/renew')).token);
    const found = await inChat(await signInByCode(server, lost.phone), meetup);
    for (const device of [kept, found]) assert.ok((await device.say('아직 여기')).id);

    // As on a node that missed the announcement.
    await updateUser(server.db, lost.id, { keptSessions: [] });
    assert.equal((await kept.say('이제는')).error.code, 'signed_out');
    assert.equal(await renewed.refusalOf('GET', '/api/me'), 'signed_out');
  });

  test('a token given up at Profile setup stays dead when the number signs up', async () => {
    const phone = newPhone();
    const [abandoned, other] = [
      await signInByCode(server, phone),
      await signInByCode(server, phone),
    ];
    await abandoned.delete('/api/auth/session');
    assert.equal(await abandoned.refusalOf('PUT', '/api/me/profile', ADULT), 'signed_out');
    await other.put('/api/me/profile', ADULT);
    assert.equal(await abandoned.refusalOf('GET', '/api/me'), 'signed_out');
  });
});

describe('an account unused for 30 days', () => {
  async function dormantPerson() {
    const phone = newPhone();
    const phoneHash = hashPhone(server.services.secret, phone);
    const person = await server.person({ bio: '옛 주인', phone, phoneHash });
    await person.host();
    server.clock.advance(DORMANT_AFTER_MS);
    await guest.post('/api/auth/code', { phone });
    const answer = async (more) =>
      (await guest.request('POST', '/api/auth/session', { phone, code: DEMO_CODE, ...more })).body;
    return { ...person, answer };
  }

  test('opens to its birth date, and tells nothing without the code', async () => {
    const { id, phone, birthDate, answer } = await dormantPerson();
    for (const more of [{ birthDate }, { startAfresh: true }]) {
      assert.equal((await answer({ ...more, code: '111111' })).error.code, 'wrong_code');
    }
    assert.equal((await answer()).error.code, 'birth_date_required');
    assert.equal((await answer({ birthDate: '1990-01-01' })).error.triesLeft, BIRTH_DATE_TRIES - 1);
    const { token } = await answer({ birthDate });
    assert.equal((await server.caller(token).get('/api/me')).id, id);
    assert.equal((await answer({ birthDate })).error.code, 'code_expired');
    await signInByCode(server, phone);
  });

  test('gives few tries, in parallel or with new codes, and can be left behind', async () => {
    const { id, phone, birthDate, answer } = await dormantPerson();
    const blocker = await server.person();
    await blocker.put(`/api/blocks/${id}`);
    const guesses = await Promise.all(
      Array.from({ length: 12 }, (_, year) => answer({ birthDate: `${1970 + year}-01-01` }))
    );
    assert.equal(guesses.filter(({ error }) => error.triesLeft > 0).length, BIRTH_DATE_TRIES - 1);
    await guest.post('/api/auth/code', { phone });
    const { error } = await answer({ birthDate });
    assert.deepEqual([error.code, error.triesLeft], ['wrong_birth_date', 0]);

    const { token, needsProfile } = await answer({ startAfresh: true });
    const newcomer = server.caller(token);
    const me = await newcomer.put('/api/me/profile', ADULT);
    assert.deepEqual([needsProfile, me.id === id, me.bio], [true, false, '']);
    assert.deepEqual((await newcomer.get('/api/chats')).items, []);
    assert.equal((await blocker.get(`/api/users/${me.id}`)).blocked, false);
    assert.equal((await newcomer.get(`/api/users/${id}`)).deleted, true);
  });

  test('is not one that was opened meanwhile, which a sign-in never deletes', async () => {
    const person = await server.person();
    server.clock.advance(2 * DAY_MS);
    await person.get('/api/me');
    server.clock.advance(DORMANT_AFTER_MS - DAY_MS);
    const { phone } = person;
    await guest.post('/api/auth/code', { phone });
    const body = { phone, code: DEMO_CODE, startAfresh: true };
    assert.equal((await guest.post('/api/auth/session', body)).needsProfile, false);
  });
});
