import { centerOf } from '../../../rules/distance.js';
import { MANGWON } from '../../../server/testing/people.js';
import { field, tap, tapFirst } from './controls.js';
import { chooseTransparentPhoto, fillProfile, signInByCode } from './signUp.js';

const NUMBER = '010-2345-6789';

const myPage = ({ guest }) => ({ as: guest, path: '/me' });
const neighborhoods = ({ guest }) => ({ as: guest, path: '/me/neighborhoods' });

async function signInToDormant(page, { server }) {
  const { phone } = await server.person({ createdAt: new Date(0) });
  await signInByCode(page, phone);
}

/** `submitting.spec.js` describes a row. */
export const ACCOUNT_FORMS = {
  'Send code': {
    file: 'PhoneStep',
    fill: (page) => field(page, 'Phone number').fill(NUMBER),
    submit: 'Send code',
    path: /auth\/code$/,
    again: 'Send code',
    done: NUMBER,
  },
  'Sign in': {
    file: 'CodeStep',
    // The sixth digit submits it.
    fill: (page, { guest }) => signInByCode(page, guest.phone),
    path: /auth\/session$/,
    again: 'Sign in',
    done: 'My page',
  },
  'Sign in to a dormant account': {
    file: 'OwnerStep',
    fill: (page, scene) =>
      signInToDormant(page, scene).then(() => field(page, 'Birth date').fill('19950505')),
    submit: 'Sign in',
    path: /auth\/session$/,
    again: 'Sign in',
    done: 'My page',
  },
  'Delete and start': {
    file: 'OwnerStep',
    fill: (page, scene) => signInToDormant(page, scene).then(() => tap(page, 'This is not me')),
    submit: 'Delete and start',
    path: /auth\/session$/,
    again: 'Delete and start',
    done: 'Profile setup',
  },
  'Profile setup': {
    file: 'ProfileSetupScreen',
    fill: (page) => signInByCode(page, NUMBER).then(() => fillProfile(page, { nickname: '바다' })),
    submit: 'Continue',
    path: /me\/profile$/,
    done: /Verify/,
  },
  "Profile setup's photo": {
    file: 'ProfileSetupScreen',
    async fill(page) {
      await signInByCode(page, NUMBER);
      await chooseTransparentPhoto(page);
      await fillProfile(page, { nickname: '바다' });
    },
    submit: 'Continue',
    path: /me\/photo$/,
    done: /Verify/,
  },
  'Edit profile': {
    file: 'ProfileFormScreen',
    at: myPage,
    fill: (page) => tap(page, 'Edit profile').then(() => field(page, 'Nickname').fill('바다')),
    submit: 'Save',
    path: /api\/me$/,
    done: 'Profile saved',
  },
  // Sign out is not here: in a browser it waits for no request.
  'Sign out other devices': {
    file: 'ExitRows',
    at: myPage,
    fill: (page) => tap(page, 'Sign out other devices'),
    submit: 'Sign out',
    path: /other-sessions$/,
    again: 'Sign out',
    done: 'Other devices are signed out',
  },
  'Delete account': {
    file: 'ExitRows',
    at: myPage,
    fill: (page) => tap(page, 'Delete account'),
    submit: 'Delete',
    path: /api\/me$/,
    done: 'Phone number',
  },
  'Move a neighborhood': {
    file: 'VerifyButton',
    async at({ server }) {
      const elsewhere = { ...MANGWON, centerLat: MANGWON.centerLat + 0.02 };
      return {
        as: await server.person({ neighborhoods: [elsewhere] }),
        path: '/verify',
        fix: centerOf(MANGWON),
      };
    },
    fill: (page) => tapFirst(page, 'Renew'),
    submit: 'Move and renew',
    path: /me\/neighborhoods$/,
    done: 'My page',
  },
  'Remove a neighborhood': {
    file: 'NeighborhoodsScreen',
    at: neighborhoods,
    fill: (page) => tapFirst(page, 'Remove'),
    submit: 'Remove',
    path: /neighborhoods\/\d+$/,
    done: 'No verified neighborhood',
  },
  'Nearby alert': {
    file: 'NearbyAlertSheet',
    at: neighborhoods,
    fill: (page) => tapFirst(page, 'Tell me when one opens'),
    submit: 'Turn on',
    path: /alert$/,
    done: 'You will be told',
  },
};
