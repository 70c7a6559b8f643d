import { meetupInput } from '../people.js';
import {
  accounts,
  active,
  anyone,
  hostOnly,
  ok,
  seated,
  toMembers,
  unblocked,
} from './outcomes.js';

const detail = {
  ...toMembers,
  leftAfterHer: 'name',
  leftBeforeHer: 'photo',
  outsider: 'photo',
  pending: 'photo',
  atLimit: 'photo',
  blocksHer: 'photo',
};

export default function rows({ now, meetupId, bystanderId, pendingId, memberId, guestPhotoKey }) {
  const room = { meetupId };
  const request = { params: { userId: pendingId } };
  const bystander = { params: { id: bystanderId, userId: bystanderId } };
  return {
    'socket watch_meetup': [unblocked, { body: room }],
    'GET /api/me/meetups': [accounts],
    'POST /api/meetups': [active(accounts), { body: meetupInput(now) }],
    'GET /api/meetups/:id': [unblocked, {}, detail],
    'GET /api/meetups/:id/guest-photos/:key': [anyone, { params: { key: guestPhotoKey } }],
    'POST /api/meetups/:id/removal-requests': [
      {
        ...unblocked,
        host: 'no_blocked_guest',
        member: 'no_blocked_guest',
        suspended: 'no_blocked_guest',
        others: 'not_participant',
      },
    ],
    'PATCH /api/meetups/:id': [
      active(hostOnly),
      { body: { title: '새로운 제목' } },
      { host: 'name' },
    ],
    'POST /api/meetups/:id/join': [
      active(unblocked),
      {},
      { ...detail, atLimit: 'nothing', blocksHer: 'nothing' },
    ],
    'POST /api/meetups/:id/leave': [
      {
        ...seated,
        pending: ok,
        host: 'host_cannot_leave',
        blocked: 'meetup_unavailable',
        others: 'not_participant',
      },
    ],
    'PUT /api/meetups/:id/seat-alert': [
      active({
        ...unblocked,
        member: 'already_joined',
        host: 'already_joined',
        others: 'seat_free',
      }),
    ],
    'DELETE /api/meetups/:id/seat-alert': [unblocked, {}, detail],
    'POST /api/meetups/:id/cancel': [hostOnly, {}, { host: 'name' }],
    'GET /api/meetups/:id/requests': [hostOnly],
    'POST /api/meetups/:id/requests/:userId/approve': [active(hostOnly), request],
    'POST /api/meetups/:id/requests/:userId/reject': [hostOnly, request],
    'DELETE /api/meetups/:id/participants/:userId': [hostOnly, { params: { userId: memberId } }],
    'GET /api/blocks': [accounts],
    'PUT /api/blocks/:userId': [accounts, bystander],
    'DELETE /api/blocks/:userId': [accounts, bystander],
  };
}
