import { screen } from '@testing-library/react-native';
import { useBlocks } from '../../stores/safety/blocks';
import { addRoom, happen, openRoom, post, server, show } from '../../testing/chatScreen';
import { press } from '../../testing/press';
import ChatsScreen from './ChatsScreen';

jest.useFakeTimers();

const block = () => happen(() => useBlocks.setState({ ids: new Set(['latte']) }));

test('a blocked person is marked in the join line and the members, under any name', async () => {
  addRoom();
  const room = server.rooms.get('room');
  const data = { event: 'joined', userId: 'latte' };
  room.members[1].joinedSeq = post({ kind: 'system', senderId: null, data }).seq;
  await openRoom();
  await block();
  room.people.latte.nickname = '새 이름';
  await happen(() => server.emit('meetup:touched', { meetupId: 'room' }));

  await screen.findByText('새 이름 joined');
  expect(screen.getByTestId('blocked-joined')).toHaveTextContent(/새 이름 joined.*You blocked/);
  press('Members and settings');
  expect(screen.getByRole('button', { name: /새 이름/ })).toHaveTextContent(/Blocked/);
});

test.each([
  ['room', () => openRoom(), 'The plan changed'],
  ['list', () => show(ChatsScreen), /Place → /],
])(
  "the %s says that a blocked host moved the meetup, without the host's words",
  async (name, open, news) => {
    addRoom({ hostId: 'latte' });
    const at = (placeName, placeLat) => ({ placeName, placeLat, placeLng: 126.9 });
    const data = { event: 'plan_changed', from: at('앞의 욕', 37.55), to: at('뒤의 욕', 37.551) };
    post({ kind: 'system', text: '뒤의 욕', data });
    await open();
    await block();
    expect(await screen.findByText(news)).toBeVisible();
    expect(screen.queryByText(/욕/)).toBeNull();
  }
);
