import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { setVisibility } from './account.js';
import { fillHistory, seatTwo } from './chatRoom.js';

/** Runs in the page. It waits until two looks some frames apart agree, so that a scroll has ended. */
async function lookAtRoom() {
  const boxOf = (node) => {
    const { top, bottom } = node.getBoundingClientRect();
    return { top, bottom };
  };
  function look() {
    const list = document.querySelector('[data-testid=timeline]');
    const cells = [...list.firstElementChild.children];
    const divider = cells.find((cell) => cell.textContent === 'Unread messages');
    const labels = [...list.parentElement.querySelectorAll('[role=button]')]
      .filter((button) => !list.contains(button))
      .map((button) => button.getAttribute('aria-label') ?? button.textContent);
    return {
      frame: boxOf(list),
      divider: divider && boxOf(divider),
      count: labels.length > 0 ? parseInt(labels[0], 10) || 0 : null,
      lines: cells.flatMap((cell) => {
        const number = /^line (\d+)/.exec(cell.querySelector('[role=group]')?.textContent)?.[1];
        return number ? { number: Number(number), ...boxOf(cell) } : [];
      }),
    };
  }
  for (let previous; ;) {
    const sight = look();
    if (JSON.stringify(sight) === previous) return sight;
    previous = JSON.stringify(sight);
    for (let frame = 0; frame < 4; frame += 1) await new Promise(requestAnimationFrame);
  }
}

/** Follows what has reached the page, so that no step overtakes the messages of the one before. */
function watchLine(page, line) {
  function hear(text) {
    for (const [, number] of text.matchAll(/"line (\d+)/g))
      line.heard = Math.max(line.heard, number);
  }
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      if (payload.includes('"message:new"')) hear(payload);
      // Socket.IO's packet for an accepted connection.
      if (payload.startsWith('40')) line.isConnected = true;
    })
  );
  page.on('response', (response) => {
    if (response.url().includes('/messages?')) response.text().then(hear, () => {});
  });
}

/** A guest at the Chats tab, as a `device` of `app/testing/seededReader.js`. */
export async function openReader({ server, openApp }, room) {
  const { host, guest, meetup } = await seatTwo(server);
  const chatOf = (person) => person.get(`/api/chats/${meetup.id}`);
  const { headSeq: seqBeforeLines } = await chatOf(guest);
  await fillHistory(server, meetup, host, room);
  const socket = await host.connect();
  const line = { sent: room.count, heard: 0, isConnected: false, isCut: false };
  const beforeLoad = (opening) => watchLine(opening, line);
  const page = await openApp({ as: guest, path: '/chats', beforeLoad });
  const delivered = () =>
    line.isCut ||
    expect
      .poll(() => line, { intervals: [20] })
      .toMatchObject({ isConnected: true, heard: line.sent });
  await page.getByRole('button', { name: meetup.title }).waitFor();
  await delivered();
  const press = (name) => page.getByRole('button', { name }).click();

  return {
    page,
    async arrive(text) {
      line.sent += 1;
      await socket.emitWithAck('message:send', {
        meetupId: meetup.id,
        text,
        clientId: randomUUID(),
      });
      await delivered();
    },
    async scroll(px) {
      await page.getByTestId('timeline').hover();
      await page.mouse.wheel(0, px);
    },
    tapLatest: () => press(/new messages?$|^Go to the latest message$/),
    enter: () => press(meetup.title),
    async leave() {
      await press('Back');
      await page.getByRole('tab', { name: 'Chats' }).click();
    },
    async reload() {
      line.isConnected = false;
      await page.reload();
      await delivered();
    },
    async setCovered(isCovered) {
      await (isCovered ? press('Members and settings') : page.keyboard.press('Escape'));
      await expect(page.getByRole('dialog')).toHaveCount(isCovered ? 1 : 0);
    },
    async setHidden(isHidden) {
      await setVisibility(page, isHidden ? 'hidden' : 'visible');
      // A reload hides the page too, and the app saves its state on that.
      if (!isHidden) await page.evaluate(() => delete document.visibilityState);
    },
    async setCut(isCut) {
      Object.assign(line, { isCut, isConnected: false });
      await page.context().setOffline(isCut);
      await expect(page.getByText(/^Offline/).first()).toBeAttached({ attached: isCut });
      await delivered();
    },
    look: () => page.evaluate(lookAtRoom),
    serverRead: async () => (await chatOf(guest)).readSeq - seqBeforeLines,
    until: (check) => expect(check).toPass({ intervals: [50, 100], timeout: 20_000 }),
  };
}
