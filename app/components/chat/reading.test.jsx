import { fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { addRoom, happen, post, server, show } from '../../testing/chatScreen';
import { createNativeList } from '../../testing/nativeList';
import { press } from '../../testing/press';
import { readerSeeds, roomOf, runReader } from '../../testing/seededReader';
import MeetupChatScreen from './MeetupChatScreen';

jest.useFakeTimers();

// The room's first line says that it was created.
const SEQ_BEFORE_LINES = 1;
const TOLD_WITHIN_MS = 600;

const useIsInRoom = create(() => false);
const RoomOrNothing = (props) => useIsInRoom() && <MeetupChatScreen {...props} />;

const latestButton = () =>
  screen.queryByText(/new messages?$/) ?? screen.queryByLabelText('Go to the latest message');

/** A `device` for the seeded reader. */
async function openPhone({ count, unread }) {
  const stateListeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (event, listener) => {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  };
  addRoom();
  for (let number = 1; number <= count; number += 1) post({ text: `line ${number}` });
  const [seat] = server.rooms.get('room').members;
  seat.readSeq = SEQ_BEFORE_LINES + count - unread;
  const list = createNativeList();
  useIsInRoom.setState(false);
  await show(RoomOrNothing, { params: { meetupId: 'room' } });

  async function rest() {
    for (let quiet = 0; quiet < 2;) quiet = (await list.tick()) ? 0 : quiet + 1;
  }
  const enter = () => happen(() => useIsInRoom.setState(true));
  const leave = () => happen(() => useIsInRoom.setState(false));

  return {
    enter,
    leave,
    async reload() {
      await leave();
      await enter();
    },
    // The next message may come while the list still glides to this one.
    arrive: async (text) => {
      const send = () => post({ text });
      await happen(() => (server.dependencies.socket.connected ? send() : server.unheard(send)));
      await list.tick();
    },
    scroll: (px) => happen(() => list.drag(px)),
    tapLatest: () => happen(() => press(/new messages?$|latest message$/)),
    setCovered: (on) =>
      happen(() =>
        fireEvent.press(screen.getAllByLabelText(on ? 'Members and settings' : 'Close')[0])
      ),
    setCut: (on) => happen(() => server.setConnected(!on)),
    setHidden: (on) =>
      happen(() => {
        AppState.currentState = on ? 'background' : 'active';
        [...stateListeners].forEach((listener) => listener(AppState.currentState));
      }),
    serverRead: () => seat.readSeq - SEQ_BEFORE_LINES,
    look() {
      const button = latestButton();
      return {
        frame: list.frame,
        divider: list.rows().find(({ row }) => row.type === 'unread'),
        count: button && (parseInt(button.children[0], 10) || 0),
        lines: list
          .rows()
          .filter(({ row }) => row.type === 'message')
          .map((box) => ({ ...box, number: box.row.message.seq - SEQ_BEFORE_LINES })),
      };
    },
    async until(check) {
      await rest();
      await list.tick(TOLD_WITHIN_MS);
      await rest();
      await check();
    },
  };
}

test.each(readerSeeds(process.env))(
  'read means seen, whatever the reader does (seed %i)',
  async (seed) => {
    await runReader(seed, await openPhone(roomOf(seed)));
  }
);
