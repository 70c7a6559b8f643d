import { fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import App from '../../App';
import en from '../../locales/en';
import ko from '../../locales/ko';
import { useSession } from '../../stores/session/session';
import { fakeApi, refusal } from '../../testing/fakeApi';
import { press } from '../../testing/press';
import { renderScreen, sampleMe } from '../../testing/renderScreen';
import PolicyScreen from './PolicyScreen';
import ProfileSetupScreen from './ProfileSetupScreen';
import SignInScreen from './SignInScreen';

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('../../assets/useAppFonts', () => ({ useAppFonts: () => true }));

const token = `header.${btoa(JSON.stringify({ sub: 'me', role: 'member', exp: 4e9 }))}.signature`;
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('with no stored token, the app opens on the Welcome screen', async () => {
  fakeApi({ 'GET /config': { demo: false, now: new Date().toISOString() } });
  await renderAsync(<App />);
  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
  expect(screen.queryByText('This is a demo')).toBeNull();
});

test('signing in waits before a resend, words a wrong code and keeps the token', async () => {
  const api = {
    'POST /auth/code': { resendAfterS: 30 },
    'POST /auth/session': ({ body }) =>
      body.code === '246810' ? { token, needsProfile: false } : refusal(400, 'wrong_code'),
    'GET /me': sampleMe,
  };
  await renderScreen(SignInScreen, { me: null, api });
  type('Phone number', '010-2345-6789');
  press('Send code');
  expect(await screen.findByRole('button', { name: /new code in \d+ s/ })).toBeDisabled();

  type('Code', '111111');
  expect(await screen.findByText(en.errors.wrong_code)).toBeOnTheScreen();

  type('Code', '246 810');
  await waitFor(() => expect(useSession.getState().phase).toBe('member'));
  expect(await require('../../device/tokenStore').tokenStore.read()).toBe(token);
});

test('profile setup sends nothing for a minor, and never cuts the nickname', async () => {
  const { requests } = await renderScreen(ProfileSetupScreen, { me: null });
  type('Nickname', '하늘');
  type('Birth date', `${new Date().getFullYear() - 16}0101`);
  screen.getAllByRole('checkbox').forEach((box) => fireEvent.press(box));
  press('Continue');

  expect(await screen.findByText('This service is for adults 18+')).toBeOnTheScreen();
  expect(requests).toEqual([]);
  expect(screen.getByLabelText('Nickname').props.maxLength).toBeUndefined();
});

test('sign-up needs consent apart from age, and sends only the released fields', async () => {
  const api = { 'PUT /me/profile': sampleMe };
  const { requests } = await renderScreen(ProfileSetupScreen, { me: null, api });
  type('Nickname', '하늘');
  type('Birth date', '19950302');
  fireEvent.press(screen.getByRole('checkbox', { name: /18 or older/ }));
  press('Continue');
  expect(await screen.findByText(en.auth.profile.consentRequired)).toBeOnTheScreen();
  expect(requests).toEqual([]);

  fireEvent.press(screen.getByRole('checkbox', { name: /accept/ }));
  press('Continue');
  await waitFor(() => expect(requests).toHaveLength(1));
  expect(requests[0].body).toEqual({
    nickname: '하늘',
    birthDate: '1995-03-02',
    gender: 'none',
    bio: '',
    adultConfirmed: true,
  });
});

test("the policy is the server's, in the reader's language", async () => {
  const sections = [{ title: 'Contact', paragraphs: ['help@example.org'] }];
  const { requests } = await renderScreen(PolicyScreen, { api: { 'GET /policy': { sections } } });
  expect(await screen.findByText('help@example.org')).toBeOnTheScreen();
  expect(requests[0].params).toEqual({ language: 'en' });
});

test('English and Korean word the same things', () => {
  const keysOf = (node, prefix = '') =>
    typeof node === 'string'
      ? [prefix.replace(/_(one|other)$/, '')]
      : Object.entries(node).flatMap(([key, child]) => keysOf(child, `${prefix}.${key}`));
  expect(new Set(keysOf(ko))).toEqual(new Set(keysOf(en)));
});
