import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { FlatList, Linking, TextInput } from 'react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../rules/time.js';
import { useChats } from '../../stores/chat/chat';
import { useBlocks } from '../../stores/safety/blocks';
import { addRoom, happen, openRoom, post, propose, server, show } from '../../testing/chatScreen';
import { press } from '../../testing/press';
import ChatsScreen from './ChatsScreen';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.useFakeTimers();

const inMs = (ms) => new Date(Date.now() + ms).toISOString();

const box = () => screen.getByLabelText('Message');
const sends = () => server.emitted.filter(({ event }) => event === 'message:send');

async function send(text) {
  fireEvent.changeText(box(), text);
  await happen(() => press('Send'));
}

describe('the composer', () => {
  beforeEach(() => addRoom());

  test('a message shows as sending, then counts down as it is read', async () => {
    await openRoom();
    await happen(() => server.setConnected(false));
    await send('곧 도착해요');
    expect(screen.getByText('Sending')).toBeVisible();
    expect(box()).toHaveDisplayValue('');

    await happen(() => server.setConnected(true));
    await screen.findByLabelText('1 yet to read');
    await happen(() => server.emit('room:read', { meetupId: 'room', userId: 'latte', seq: 2 }));
    expect(screen.queryByLabelText('1 yet to read')).toBeNull();
  });

  test('a refused message can be retried or deleted', async () => {
    await openRoom();
    server.refuseSends('suspended');
    await send('하나');
    await screen.findByText('Not sent');
    await happen(() => press('Delete'));
    expect(screen.queryByText('하나')).toBeNull();

    await send('둘');
    await screen.findByText('Not sent');
    server.refuseSends(null);
    await happen(() => press('Retry'));
    await screen.findByLabelText('1 yet to read');
  });

  test('text that is too long or too fast stays, with the reason', async () => {
    await openRoom();
    await send('가'.repeat(1001));
    expect(screen.getByText('Too long. A message holds 1000 characters.')).toBeVisible();
    expect(box()).toHaveDisplayValue('가'.repeat(1001));
    expect(box().props.maxLength).toBeUndefined();

    server.refuseSends('rate_limited', { retryAfterS: 20 });
    await send('빨리');
    await send('더 빨리');
    expect(screen.getByText(/sending too fast/)).toBeVisible();
    expect(box()).toHaveDisplayValue('더 빨리');
  });

  test('a keyboard that reports the sent syllable again leaves nothing in the box', async () => {
    TextInput.prototype.isFocused.mockReturnValueOnce(true);
    await openRoom();
    await send('안녕');
    fireEvent.changeText(box(), '안녕');
    expect(box()).toHaveDisplayValue('');
    expect(sends().map(({ payload }) => payload.text)).toEqual(['안녕']);

    fireEvent.changeText(box(), '안녕');
    expect(box()).toHaveDisplayValue('안녕');
  });

  test('offline, Send is disabled and the draft is kept', async () => {
    await openRoom({ online: false });
    await send('지하철이에요');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(box()).toHaveDisplayValue('지하철이에요');
    expect(sends()).toEqual([]);
  });
});

describe('the room', () => {
  test('blocked, hidden and authorless messages give nothing away', async () => {
    addRoom();
    useBlocks.setState({ ids: new Set(['latte']) });
    post({ text: '차단된 말' });
    const { id } = post({ senderId: 'me', text: '숨길 말' });
    post({ senderId: null, text: '떠난 사람의 말' });
    await openRoom();
    await happen(() => server.change('room', id, { hidden: true, text: '' }));

    expect(screen.getByText('Message hidden')).toBeVisible();
    expect(screen.queryByText('숨길 말')).toBeNull();
    expect(screen.getByText('Deleted user')).toBeVisible();
    expect(screen.queryByText('차단된 말')).toBeNull();
    press(/Blocked message/);
    expect(screen.getByText('차단된 말')).toBeVisible();
  });

  test('a run names its sender once, and the divider marks only what was unread', async () => {
    addRoom();
    ['하나', '둘'].forEach((text) => post({ text }));
    await openRoom();
    await happen(() => post({ text: '셋' }));

    const drawn = screen.getAllByText(/^(하나|둘|셋|라떼|Unread messages)$/);
    const texts = drawn.map((node) => node.children.join(''));
    expect(texts).toEqual(['셋', '둘', '라떼', '하나', 'Unread messages']);
  });

  test('only http and https addresses are links, and a long press copies', async () => {
    addRoom();
    const text = '여기 https://example.com/a?b=1 말고 javascript://x ftp://example.com';
    post({ text });
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await openRoom();

    fireEvent.press(within(screen.getByTestId('message')).getByRole('link'));
    expect(openURL).toHaveBeenCalledWith('https://example.com/a?b=1');
    fireEvent(screen.getByText(text), 'longPress');
    expect(screen.getByText('Report')).toBeOnTheScreen();
    await happen(() => press('Copy'));
    expect(setStringAsync).toHaveBeenCalledWith(text);
  });

  test.each([
    [/was cancelled/, { status: 'cancelled' }, {}],
    [/moderator hid/, { status: 'hidden', title: '', placeName: '' }, {}],
    [/over 24 hours ago/, { startAt: inMs(-26 * HOUR_MS) }, {}],
    [/suspended/, {}, { status: 'suspended', suspendedUntil: inMs(7 * DAY_MS) }],
  ])('with no composer, it says why: %s', async (reason, meetup, me) => {
    addRoom(meetup);
    await openRoom({ me });
    expect(screen.getByText(reason)).toBeVisible();
    expect(screen.queryByLabelText('Message')).toBeNull();
    expect(screen.queryByText('On my way')).toBeNull();
  });

  test('the members sheet mutes, and leads to a profile', async () => {
    addRoom();
    const { currentRoute } = await openRoom();
    press('Members and settings');
    expect(screen.queryByText('Leave meetup')).toBeNull();
    press(/^Mute/);
    await waitFor(() => expect(server.rooms.get('room').muted).toBe(true));
    await happen(() => press('라떼'));
    expect(currentRoute()).toMatchObject({ name: 'UserProfile', params: { userId: 'latte' } });
  });
});

describe('the plan', () => {
  test('a status is summed up beside the note', async () => {
    addRoom({ note: '2층, 빨간 모자' });
    await openRoom();
    press('10 min late');
    await waitFor(() => expect(screen.getByTestId('plan')).toHaveTextContent(/빨간 모자Me late/));
  });

  test('the host answers a proposal and confirms it', async () => {
    addRoom();
    propose({ placeName: '옆집 카페', placeLat: 37.556, placeLng: 126.906 });
    await openRoom();
    press('Works');
    await screen.findByText('2 of 2 agree');
    press('Confirm this plan');
    await screen.findByText('Confirmed by the host');
    await waitFor(() => expect(screen.getByTestId('plan')).toHaveTextContent(/옆집 카페/));
  });

  test('a proposal ends when the host declines it, or its author withdraws it', async () => {
    addRoom();
    propose({ startAt: inMs(DAY_MS) });
    propose({ startAt: inMs(2 * DAY_MS) }, 'me');
    await openRoom();
    press('Decline');
    expect(await screen.findByText('Declined by the host')).toBeVisible();
    expect(screen.getByText(/^Tomorrow, /)).toBeVisible();
    press('Withdraw');
    await screen.findByText('Withdrawn');
    expect(screen.queryByText('Confirm this plan')).toBeNull();
  });

  test('a proposal that has become impossible says so', async () => {
    addRoom();
    propose({ startAt: inMs(10 * MINUTE_MS) });
    await openRoom();
    expect(screen.getByText('Closed: it is too late for this')).toBeVisible();
    expect(screen.queryByText('Works')).toBeNull();
  });
});

describe('the chat list', () => {
  test('it says what to do when empty', async () => {
    await show(ChatsScreen);
    expect(await screen.findByText('No chats yet')).toBeVisible();
  });

  test.each([
    [true, /wrong on the server/],
    [false, /Cannot reach the server/],
  ])('it blames the connection only when offline (online: %s)', async (online, words) => {
    server.setConnected(false);
    await show(ChatsScreen, { online });
    expect(await screen.findByText(words)).toBeVisible();
  });

  test('a draft hides no change of plan, and does not outlast the room', async () => {
    addRoom({ hostId: 'latte' });
    await show(ChatsScreen);
    await happen(() => useChats.getState().sync.setDraft('room', '쓰다 만 글'));
    await screen.findByRole('button', { name: /Draft, 쓰다 만 글/ });

    const change = { from: { placeName: '시장' }, to: { placeName: '공원' } };
    await happen(() => post({ kind: 'system', data: { event: 'plan_changed', ...change } }));
    await screen.findByRole('button', { name: /1 unread, Plan changed, Place → 공원/ });
    await happen(() => post({ text: '네' }));
    await screen.findByRole('button', { name: /Plan changed, 라떼: 네/ });

    server.rooms.get('room').meetup.status = 'cancelled';
    await happen(() => server.emit('meetup:touched', { meetupId: 'room' }));
    await happen(() => useChats.getState().sync.markRead('room', Infinity));
    await screen.findByRole('button', { name: /^Coffee after work, 라떼: 네/ });
  });

  test('it is live, with past meetups below current ones', async () => {
    addRoom({ title: '커피' });
    addRoom({ id: 'past', title: '지난 산책', startAt: inMs(-3 * HOUR_MS) });
    const { currentRoute } = await show(ChatsScreen);
    await screen.findByText('Past meetups');
    await happen(() => post({ text: '어디세요?' }));
    await happen(() => post({ text: '즐거웠어요' }, 'past'));

    const list = within(screen.UNSAFE_getByType(FlatList));
    const titles = list.getAllByText(/^(커피|Past meetups|지난 산책)$/);
    expect(titles.map((node) => node.children[0])).toEqual(['커피', 'Past meetups', '지난 산책']);
    await happen(() => press(/^커피, 1 unread, 라떼: 어디세요\?/));
    expect(currentRoute()).toMatchObject({ name: 'MeetupChat', params: { meetupId: 'room' } });
  });
});
