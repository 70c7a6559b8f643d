import { HOUR_MS } from '../../../rules/time.js';
import { reportOn } from '../../../server/testing/accounts.js';
import { messageOf, say } from './chatRoom.js';
import { button, field, shown, tap, tapFirst } from './controls.js';
import { chooseFromMenu, detailPath } from './meetups.js';

const hostsDetail = ({ host, meetup }) => ({ as: host, path: detailPath(meetup) });
const hostsRoom = ({ host, path }) => ({ as: host, path });

async function outsidersDetail({ server, host, meetup }) {
  await host.patch(`/api/meetups/${meetup.id}`, { approvalRequired: true });
  return { as: await server.person(), path: detailPath(meetup) };
}

/** `submitting.spec.js` describes a row. */
export const MEETUP_FORMS = {
  'Create a meetup': {
    file: 'MeetupForm',
    at: (scene) =>
      scene.host.post(`/api/meetups/${scene.meetup.id}/cancel`).then(() => hostsDetail(scene)),
    fill: (page) => tapFirst(page, /Host.*again/),
    submit: 'Create meetup',
    path: /api\/meetups$/,
    done: 'Open chat',
  },
  'Edit a meetup': {
    file: 'MeetupForm',
    at: ({ host, meetup }) => ({ as: host, path: `/meetup-form?meetupId=${meetup.id}` }),
    fill: (page) => page.getByRole('textbox').first().fill('고쳐 쓴 제목'),
    submit: 'Save',
    path: /meetups\/[^/]+$/,
    done: 'Open chat',
  },
  'Cancel a meetup': {
    file: 'CancelSheet',
    at: hostsDetail,
    fill: (page) =>
      chooseFromMenu(page, 'Cancel meetup').then(() => page.getByRole('textbox').fill('비가 와요')),
    submit: 'Cancel meetup',
    path: /cancel$/,
    done: 'Meetup cancelled',
  },
  'Leave a meetup': {
    file: 'ConfirmAction',
    at: ({ guest, meetup }) => ({ as: guest, path: detailPath(meetup) }),
    fill: (page) => chooseFromMenu(page, 'Leave meetup'),
    submit: 'Leave meetup',
    path: /leave$/,
    done: 'You left the meetup',
  },
  'Request to join': {
    file: 'RequestNoteSheet',
    at: outsidersDetail,
    fill: (page) =>
      tap(page, 'Add a line for the host').then(() => field(page, 'Your line').fill('처음이에요')),
    submit: 'Request to join',
    path: /join$/,
    done: 'Edit your line',
  },
  'Join anyway': {
    file: 'JoinObstacle',
    async at({ server, guest, meetup }) {
      const blocker = await server.person();
      await blocker.put(`/api/blocks/${guest.id}`);
      return { as: blocker, path: detailPath(meetup) };
    },
    fill: (page) => tap(page, 'Join').then(() => button(page, 'Join anyway').waitFor()),
    submit: 'Join anyway',
    path: /join$/,
    done: 'Open chat',
  },
  Propose: {
    file: 'ProposalSheet',
    at: ({ guest, path }) => ({ as: guest, path }),
    async fill(page) {
      await tap(page, 'Settle the plan');
      await tapFirst(page, 'Propose another time');
      await tapFirst(page, /30.*later/);
    },
    submit: 'Propose',
    path: /proposals$/,
    done: 'Proposal · new time',
  },
  "Host's note": {
    file: 'NoteSheet',
    at: hostsRoom,
    async fill(page) {
      await tap(page, 'Settle the plan');
      await tapFirst(page.getByRole('dialog'), 'Note for finding the group');
      await field(page, 'Note').fill('빨간 모자');
    },
    submit: 'Save',
    path: /meetups\/[^/]+$/,
    done: '빨간 모자',
  },
  'Take back': {
    file: 'MessageSheets',
    at: (scene) => say(scene.host, scene.meetup, '잘못 보낸 말').then(() => hostsRoom(scene)),
    fill: (page) =>
      messageOf(page, '잘못 보낸 말')
        .getByText('잘못 보낸 말')
        .click({ button: 'right' })
        .then(() => tap(page, 'Take back')),
    submit: 'Take back',
    path: /messages\/[^/]+$/,
    done: 'Message taken back',
  },
  Report: {
    file: 'SafetyForm',
    at: ({ guest, host }) => ({ as: guest, path: `/u/${host.id}` }),
    fill: (page) => tap(page, 'Report').then(() => shown(page, 'Spam').click()),
    submit: 'Send report',
    path: /api\/reports$/,
    again: 'Send report',
    done: 'Report sent',
  },
  Attendance: {
    file: 'AbsenceSheet',
    at: ({ server, host }) => (server.clock.advance(3 * HOUR_MS), { as: host }),
    fill: (page) => tap(page, 'Not everyone').then(() => page.getByRole('checkbox').check()),
    submit: 'Send answer',
    path: /attendance$/,
    done: 'Thank you for answering',
  },
  Ruling: {
    file: 'RulingSheet',
    async at({ server, guest, host }) {
      await reportOn(guest, 'user', host);
      return { as: await server.person({ role: 'moderator' }), path: '/moderation' };
    },
    fill: (page) => tap(page, 'Warn'),
    submit: 'Warn',
    path: /actions$/,
    done: 'Warned',
  },
  'Open a case': {
    file: 'OpenCaseButton',
    at: async ({ server, guest }) => ({
      as: await server.person({ role: 'moderator' }),
      path: `/moderation/u/${guest.id}`,
    }),
    fill: (page) => tapFirst(page, 'Open a case').then(() => shown(page, 'Spam').click()),
    submit: 'Open a case',
    path: /api\/moderation/,
    again: 'Open a case',
    done: 'Case opened',
  },
};
