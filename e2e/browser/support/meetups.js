import { storePlaces } from '../../../server/places/storePlaces.js';
import { button, field } from './controls.js';

/** Made-up points: two in range of 망원1동's centre, and one 5 km from it. */
export const PLACES = {
  station: {
    name: '망원역',
    kind: 'station',
    address: '마포구 월드컵로 77',
    lat: 37.556,
    lng: 126.91,
  },
  cafe: {
    name: '합정 골목 커피',
    kind: 'cafe',
    address: '마포구 독막로 1',
    lat: 37.549,
    lng: 126.914,
  },
  far: { name: '멀리 커피', kind: 'cafe', address: '마포구 마포대로 1', lat: 37.553, lng: 126.957 },
};

export const withPlaces = { prepare: (db) => storePlaces(db, Object.values(PLACES)) };

export const detailPath = (meetup) => `/m/${meetup.id}`;

export async function chooseFromMenu(page, name) {
  await button(page, 'More').click();
  await button(page.getByRole('dialog'), name).click();
}

export async function pickPlace(page, typed, name) {
  await page.getByRole('button', { name: /^(Choose a place|Change)$/ }).click();
  await field(page, 'Search places').fill(typed);
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}

export const FORM = '/meetup-form';
export const TITLE = '퇴근하고 커피 한잔';

export const storedMeetups = (server) => server.db.selectFrom('meetups').selectAll().execute();

export async function submitNewMeetup(page) {
  await button(page, 'Create meetup').click();
  await button(page, 'Open chat').waitFor();
}

/** Both clocks move, and no timer fires: a reconnect would refresh the screen by itself. */
export async function advanceClocks(server, page, ms) {
  server.clock.advance(ms);
  await page.evaluate((aheadMs) => {
    const realNow = Date.now;
    Date.now = () => realNow() + aheadMs;
  }, ms);
}
