import { act, screen } from '@testing-library/react-native';
import MeetupChatScreen from '../components/chat/MeetupChatScreen';
import { startChat } from '../stores/chat/chat';
import { useBlocks } from '../stores/safety/blocks';
import { createChatStandIn } from './chatStandIn.js';
import { renderScreen } from './renderScreen';

const LATTE = { id: 'latte', nickname: '라떼' };

/** The stand-in, new for each test of a file that imports this. */
export let server;
let stops;

beforeEach(() => {
  server = createChatStandIn({ userId: 'me' });
  useBlocks.setState({ ids: new Set() });
});

afterEach(() => stops.forEach((stop) => stop()));

export const addRoom = (meetup) =>
  server.addChat({ meetup: { id: 'room', ...meetup }, others: [LATTE] });
export const post = (fields, meetupId = 'room') =>
  server.post(meetupId, { senderId: 'latte', ...fields });
export const propose = (plan, senderId = 'latte') =>
  post({ kind: 'proposal', senderId, data: { plan, votes: { [senderId]: 'yes' }, state: 'open' } });
export const happen = (event) => act(async () => void event());

/** `dependencies` replace the stand-in's. */
export function show(Screen, { dependencies, ...options } = {}) {
  const chat = startChat('me', { ...server.dependencies, ...dependencies });
  stops = [server.connect(chat.sync).stop, chat.stop];
  return renderScreen(Screen, options);
}

export async function openRoom(options) {
  const rendered = await show(MeetupChatScreen, { params: { meetupId: 'room' }, ...options });
  await screen.findByTestId('timeline');
  return rendered;
}
