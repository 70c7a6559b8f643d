import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, FlatList } from 'react-native';
import { MESSAGE_KINDS } from '../../../rules/messageKinds.js';
import { useChats } from '../../stores/chat/chat';
import { useBlocks } from '../../stores/safety/blocks';
import { addRoom, happen, openRoom, post, server } from '../../testing/chatScreen';
import { press } from '../../testing/press';
import { MESSAGE_VIEWS } from './common/messageViews';

jest.useFakeTimers();

const openMenuOf = (text) => fireEvent(screen.getAllByText(text).at(-1), 'longPress');
const stored = () => server.rooms.get('room').messages;

beforeEach(() => addRoom());

test('a quote follows its message, and gives away nothing blocked or taken back', async () => {
  const asked = post({ text: '010-1234-5678' });
  await openRoom();
  openMenuOf(asked.text);
  await happen(() => press('Reply'));
  fireEvent.changeText(screen.getByLabelText('Message'), '전화할게요');
  await happen(() => press('Send'));
  await waitFor(() => expect(stored().at(-1).replyToId).toBe(asked.id));
  const reply = () => screen.getAllByTestId('message')[0];
  expect(reply()).toHaveTextContent(/Reply to 라떼010-1234-5678전화할게요/);

  await happen(() => useBlocks.setState({ ids: new Set(['latte']) }));
  expect(reply()).toHaveTextContent(/^Blocked message전화할게요/);
  await happen(() => useBlocks.setState({ ids: new Set() }));
  await happen(() => server.change('room', asked.id, { takenBack: true, text: '' }));
  expect(reply()).toHaveTextContent(/^Message taken back전화할게요/);
  expect(screen.queryByText(asked.text)).toBeNull();
});

test('only my own words can be taken back, a note too', async () => {
  post({ text: '남의 말' });
  post({ kind: 'system', senderId: 'me', text: '빨간 모자', data: { event: 'note_changed' } });
  await openRoom();
  openMenuOf('남의 말');
  expect(screen.queryByText('Take back')).toBeNull();
  await happen(() => press('React with 👍'));
  await screen.findByLabelText('Reactions: 👍 1');

  openMenuOf(/빨간 모자/);
  press('Take back');
  await happen(() => press('Take back'));
  await screen.findByText('Message taken back');
  expect(screen.queryByText('Take back this message?')).toBeNull();
});

test('a message too long for the note opens in its sheet', async () => {
  const text = '가'.repeat(101);
  post({ senderId: 'me', text });
  await openRoom();
  openMenuOf(text);
  await happen(() => press(/^Make it the note/));
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(text);
});

test('in a read-only room, what was not sent can be copied but not retried', async () => {
  await openRoom();
  server.refuseSends('chat_closed');
  fireEvent.changeText(screen.getByLabelText('Message'), '늦은 말');
  await happen(() => press('Send'));
  await screen.findByText('Retry');
  server.rooms.get('room').meetup.status = 'cancelled';
  await happen(() => server.emit('meetup:touched', { meetupId: 'room' }));
  await screen.findByText('Copy');
  expect(screen.queryByText('Retry')).toBeNull();
});

test('a screen reader hears what comes from others, and nothing else', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  announce.mockClear();
  post({ text: '전에 온 말' });
  await openRoom();
  await happen(() => post({ senderId: 'me', text: '내 말' }));
  await happen(() => post({ text: '어디세요?' }));
  await happen(() => useBlocks.setState({ ids: new Set(['latte']) }));
  await happen(() => post({ text: '차단된 말' }));
  expect(announce.mock.calls.map(([line]) => line)).toEqual(['라떼: 어디세요?']);
});

test('with 2,000 unread, the list opens at the divider and reads only what it shows', async () => {
  const [ROW, FRAME] = [50, 500];
  const scrollTo = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  for (let line = 1; line <= 2100; line += 1) post({ text: `line ${line}` });
  server.rooms.get('room').members[0].readSeq = 101;
  await openRoom();
  await screen.findByText('Unread messages');

  const list = screen.getByTestId('timeline');
  const cells = within(list).getAllByTestId('timeline-cell');
  const layOut = (node, layout) => fireEvent(node, 'layout', { nativeEvent: { layout } });
  cells.forEach((cell, index) => layOut(cell, { y: index * ROW, height: ROW }));
  layOut(list, { height: FRAME });
  fireEvent(list, 'contentSizeChange', 390, cells.length * ROW);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  // The divider is the 21st row from the bottom, and ends 48 px below the top.
  expect(scrollTo).toHaveBeenCalledWith({ offset: 21 * ROW + 48 - FRAME, animated: false });
  // Of the ninth row, only 2 px of padding show.
  expect(useChats.getState().chats.room.readSeq).toBe(101 + 8);
});

test('VoiceOver can reach the link and the quote in a bubble, and its menu', async () => {
  const asked = post({ text: '어디예요?' });
  post({ text: '여기요 naver.me/abc', replyToId: asked.id });
  await openRoom();
  for (const control of [
    screen.getByText('naver.me/abc'),
    screen.getByRole('button', { name: /Reply to/ }),
  ]) {
    for (let view = control.parent; view; view = view.parent) {
      expect(view.type === 'View' && view.props.accessible === true).toBe(false);
    }
  }
  const words = screen.getByText('여기요 naver.me/abc');
  await happen(words.props.onAccessibilityAction);
  expect(screen.getByText('Copy')).toBeOnTheScreen();
});

test('every kind that a member sends has a view', () => {
  expect([...Object.keys(MESSAGE_VIEWS), 'system'].sort()).toEqual([...MESSAGE_KINDS].sort());
});
