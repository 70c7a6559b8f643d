import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { HOUR_MS } from '../../../rules/time.js';
import { useChats } from '../../stores/chat/chat';
import { pressTopmost as press } from '../../testing/press';
import { renderScreen, sampleMe } from '../../testing/renderScreen';
import AttendanceQuestion from './AttendanceQuestion';
import SafetyButton from './SafetyButton';

const latte = { id: 'u2', nickname: '라떼' };
const Shield = () => <SafetyButton meetupId="m1" />;
const writesOf = (requests) =>
  requests.map(({ route }) => route).filter((route) => !route.startsWith('GET'));

function seatWithLatte(hostId, startsInMs = HOUR_MS) {
  const startAt = new Date(Date.now() + startsInMs).toISOString();
  const meetup = { id: 'm1', title: '저녁 산책', hostId, startAt, durationMin: 60 };
  const people = { [sampleMe.id]: sampleMe, u2: latte };
  useChats.setState({
    chats: { m1: { meetupId: 'm1', meetup, people, members: [sampleMe, latte] } },
  });
}

test.each([
  ['guest', 'u2', 'Block, report and leave', ['PUT /blocks/u2', 'POST /meetups/m1/leave']],
  [
    'host',
    sampleMe.id,
    'Block, report and remove',
    ['DELETE /meetups/m1/participants/u2', 'PUT /blocks/u2'],
  ],
])(
  'a %s parts from someone in four taps, and the report goes first',
  async (role, hostId, label, rest) => {
    const writes = ['POST /reports', ...rest];
    seatWithLatte(hostId);
    const api = Object.fromEntries(writes.map((route) => [route, {}]));
    const { requests } = await renderScreen(Shield, { api });
    await press('Block, report or leave');
    await press('Block 라떼');
    await press('Harassment', 'radio');
    await press(label);
    await screen.findByText(/^Report sent/);
    expect(writesOf(requests)).toEqual(writes);
  }
);

test('the sheet opens the dialer on 112, and says so when the device has none', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler'));
  seatWithLatte('u2');
  await renderScreen(Shield);
  await press('Block, report or leave');
  await press(/Call 112/);
  expect(openURL).toHaveBeenCalledWith('tel:112');
  await screen.findByText(/cannot place calls/);
});

test('nothing is asked of the server about attendance before a meetup ends', async () => {
  seatWithLatte('u2', -HOUR_MS / 2);
  const { requests } = await renderScreen(AttendanceQuestion);
  expect(requests.map(({ route }) => route)).not.toContain('GET /me/attendance');
});

test('an answer that cannot be saved stays in its sheet', async () => {
  seatWithLatte('u2', -2 * HOUR_MS);
  const items = [{ meetupId: 'm1', title: '저녁 산책', people: [latte], absentIds: null }];
  await renderScreen(AttendanceQuestion, { api: { 'GET /me/attendance': { items } } });
  await press('Not everyone');
  await press('라떼', 'checkbox');
  await press('Send answer');
  await screen.findByText(/Cannot reach the server/);
  expect(screen.getByRole('checkbox', { name: '라떼' })).toBeChecked();
});
