import { meetupInput } from '../people.js';
import { accounts, active, seated, toMembers } from './outcomes.js';

export default function rows({ now, meetupId, proposalId, photoMessageId, text, picture }) {
  const room = { meetupId };
  const proposal = { params: { messageId: proposalId } };
  const photo = { params: { messageId: photoMessageId } };
  const startAt = meetupInput(now).startAt;
  return {
    'socket join_room': [seated, { body: room }],
    'socket message:send': [active(seated), { body: { ...room, text: text, clientId: 'a' } }],
    'socket room:read': [seated, { body: { ...room, seq: 1 } }],
    'socket rooms:check': [accounts, { body: {} }],
    'socket typing': [active(seated), { body: room }],
    'GET /api/chats': [accounts, {}, toMembers],
    'GET /api/chats/:id': [seated, {}, toMembers],
    'PATCH /api/chats/:id': [seated, { body: { muted: true } }, toMembers],
    'PUT /api/chats/:id/arrival': [active(seated), { body: { arrival: null } }, toMembers],
    'GET /api/meetups/:id/messages': [seated, {}, toMembers],
    'GET /api/meetups/:id/quotes': [seated, { query: `ids=${proposalId}` }, toMembers],
    'POST /api/meetups/:id/photos': [active(seated), { query: 'clientId=c', body: picture }],
    'GET /api/meetups/:id/messages/:messageId/photo': [seated, photo],
    'PUT /api/meetups/:id/messages/:messageId/reaction': [
      active(seated),
      { ...photo, body: { emoji: '👍' } },
      toMembers,
    ],
    'PUT /api/meetups/:id/messages/:messageId/note': [
      active({ ...seated, member: 'host_only', host: 'not_own_message' }),
      { ...photo, body: { note: 'By the window' } },
    ],
    'DELETE /api/meetups/:id/messages/:messageId': [
      active({ ...seated, host: 'not_own_message' }),
      photo,
    ],
    'POST /api/meetups/:id/proposals/:messageId/decline': [
      active({ ...seated, member: 'host_only' }),
      proposal,
      { host: 'name' },
    ],
    'POST /api/meetups/:id/proposals/:messageId/withdraw': [
      active({ ...seated, host: 'not_own_message' }),
      proposal,
    ],
    'POST /api/meetups/:id/proposals': [active(seated), { body: { startAt, clientId: 'b' } }],
    'PUT /api/meetups/:id/proposals/:messageId/vote': [
      active(seated),
      { ...proposal, body: { vote: 'yes' } },
      toMembers,
    ],
    'POST /api/meetups/:id/proposals/:messageId/confirm': [
      active({ ...seated, member: 'host_only' }),
      proposal,
      { host: 'name' },
    ],
  };
}
