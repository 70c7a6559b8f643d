import { meetupInput } from '../people.js';
import { accounts, active, hostOnly, ok, seated, unblocked } from './outcomes.js';

export default function rows({ now, meetupId, bystanderId, pendingId, memberId }) {
  const room = { meetupId };
  const request = { params: { userId: pendingId } };
  const bystander = { params: { id: bystanderId, userId: bystanderId } };
  return {
    'socket watch_meetup': [unblocked, { body: room }],
    'GET /api/me/meetups': [accounts],
    'POST /api/meetups': [active(accounts), { body: meetupInput(now) }],
    'GET /api/meetups/:id': [unblocked],
    'PATCH /api/meetups/:id': [active(hostOnly), { body: { title: '새로운 제목' } }],
    'POST /api/meetups/:id/join': [active(unblocked)],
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
    'DELETE /api/meetups/:id/seat-alert': [unblocked],
    'POST /api/meetups/:id/cancel': [hostOnly],
    'GET /api/meetups/:id/requests': [hostOnly],
    'POST /api/meetups/:id/requests/:userId/approve': [active(hostOnly), request],
    'POST /api/meetups/:id/requests/:userId/reject': [hostOnly, request],
    'DELETE /api/meetups/:id/participants/:userId': [hostOnly, { params: { userId: memberId } }],
    'GET /api/blocks': [accounts],
    'PUT /api/blocks/:userId': [accounts, bystander],
    'DELETE /api/blocks/:userId': [accounts, bystander],
  };
}
