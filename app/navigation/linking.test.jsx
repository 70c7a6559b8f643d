import { act, render, renderHook, screen } from '@testing-library/react-native';
import { Linking, Text } from 'react-native';
import { useOpenedLink } from '../device/openedLink';
import { linking } from './linking';
import StackRoot from './StackRoot';

// As the native module does, it keeps a link until it is cleared.
const mockSystem = { kept: null, announced: null };
jest.mock('expo-linking', () => ({
  createURL: () => 'beongae://',
  getLinkingURL: () => mockSystem.kept,
  useLinkingURL: () => mockSystem.announced,
  clearInitialURL: () => (mockSystem.kept = null),
}));

const Home = () => <Text>home</Text>;
const Detail = ({ route }) => <Text>{`meetup ${route.params.meetupId}`}</Text>;
const screens = { Tabs: () => Home, MeetupDetail: () => Detail };
const open = () => render(<StackRoot screens={screens} linking={linking} />);

async function expectHomeOnReopening() {
  screen.unmount();
  open();
  expect(await screen.findByText('home')).toBeOnTheScreen();
  expect(screen.queryByText(/meetup/)).toBeNull();
}

test.each(['https://beongae.example.org/m/m1?from=chat', 'beongae://m/m1'])(
  '%s opens the meetup, once',
  async (link) => {
    mockSystem.kept = link;
    open();
    expect(await screen.findByText('meetup m1')).toBeOnTheScreen();
    await expectHomeOnReopening();
  }
);

test('a link that comes while the app is open is not kept for its next start', async () => {
  open();
  await screen.findByText('home');
  mockSystem.kept = 'beongae://m/m2';
  await act(async () => Linking.addEventListener.mock.lastCall[1]({ url: mockSystem.kept }));
  expect(screen.getByText('meetup m2')).toBeOnTheScreen();
  await expectHomeOnReopening();
});

test('of two links that came before sign-in, the later one opens', async () => {
  Object.assign(mockSystem, { kept: 'beongae://m/first', announced: 'beongae://m/second' });
  renderHook(useOpenedLink);
  open();
  expect(await screen.findByText('meetup second')).toBeOnTheScreen();
});
