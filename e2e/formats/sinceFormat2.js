import assert from 'node:assert/strict';
import { test } from 'node:test';

/** Declares the tests of what format 1 could not hold. `as(name)` calls as one of its people. */
export function testSinceFormat2({ meetups, messages, people }, as) {
  const guest = as('guest');
  const live = `/api/meetups/${meetups.live}`;

  test('photos, reactions, replies and closed proposals are all there', async () => {
    const { items } = await guest.get(`${live}/messages`);
    const message = (name) => items.find(({ id }) => id === messages[name]);
    const picture = await guest.request('GET', `${live}/messages/${messages.photo}/photo`);
    assert.equal(picture.status, 200);
    assert.deepEqual(message('photo').reactions, { [people.guest.id]: '👍' });
    assert.equal(message('reply').replyToId, messages.photo);
    assert.equal(message('takenBack').text, '');
    assert.equal(message('declined').data.plan.placeName, '샘플공원');
    for (const state of ['declined', 'confirmed']) assert.equal(message(state).data.state, state);
  });

  test("alerts, a request's line and a cancellation's reason are all there", async () => {
    const [neighborhood] = (await guest.get('/api/me')).neighborhoods;
    assert.deepEqual(neighborhood.alertCategories, ['walk']);
    const soon = `/api/meetups/${meetups.soon}`;
    assert.equal((await as('leaver').get(soon)).viewer.seatAlert, true);
    assert.equal((await guest.get(`${soon}/requests`)).items[0].note, '처음이에요');
    const { items } = await guest.get(`/api/meetups/${meetups.cancelled}/messages`);
    assert.equal(items.at(-1).text, '비가 와요');
  });
}
