import { meetupInput, MANGWON } from './people.js';
import { ADULT } from './accounts.js';

// What each kind of caller gets from each route and socket event: `ok`, or a refusal's code.
// The scene is one meetup that needs approval. `blocked` is blocked by its host, and `suspended`,
// `banned` and `deleted` were members of it when that happened to them.

export const CALLERS = [
  'signedOut',
  'noProfile',
  'outsider',
  'pending',
  'member',
  'host',
  'blocked',
  'suspended',
  'banned',
  'deleted',
  'moderator',
];

const ok = 'ok';
const anyone = { others: ok };
const accounts = {
  signedOut: 'signed_out',
  noProfile: 'profile_required',
  banned: 'banned',
  deleted: 'account_deleted',
  others: ok,
};
const active = (outcomes) => ({ ...outcomes, suspended: 'suspended' });
const unblocked = { ...accounts, blocked: 'meetup_unavailable' };
const seated = { ...accounts, member: ok, host: ok, suspended: ok, others: 'not_member' };
const hostOnly = { ...unblocked, host: ok, others: 'host_only' };
const moderators = active({ ...accounts, moderator: ok, others: 'moderators_only' });

/**
 * A row is `[outcomes, input]`. The input has `params`, `query` and `body`; `:id` is the meetup's
 * unless it says otherwise. A socket event's payload is its `body`.
 */
export function accessTable(scene) {
  const { now, meetupId, bystanderId, pendingId, memberId, proposalId, reportId } = scene;
  const area = `area=${MANGWON.code}`;
  const room = { meetupId };
  const request = { params: { userId: pendingId } };
  const bystander = { params: { id: bystanderId, userId: bystanderId } };
  const proposal = { params: { messageId: proposalId } };
  const photo = { params: { messageId: scene.photoMessageId } };
  const report = { params: { id: reportId } };
  const startAt = meetupInput(now).startAt;

  return {
    'socket join_room': [seated, { body: room }],
    'socket message:send': [active(seated), { body: { ...room, text: scene.text, clientId: 'a' } }],
    'socket room:read': [seated, { body: { ...room, seq: 1 } }],
    'socket rooms:check': [accounts, { body: {} }],
    'socket typing': [active(seated), { body: room }],
    'socket watch_areas': [accounts, { body: { areas: [MANGWON.code] } }],
    'socket watch_user': [accounts, { body: { userId: null } }],
    'socket watch_meetup': [unblocked, { body: room }],

    'GET /api/health': [anyone],
    'GET /api/config': [anyone],
    'GET /api/demo': [anyone],
    'GET /api/policy': [anyone],
    'GET /api/meetups/:id/invitation': [anyone],
    'GET /api/openapi.json': [anyone],
    'GET /api/boundaries/:tile': [anyone, { params: { tile: '375_1269' } }],
    'GET /api/photos/:id': [anyone, { params: { id: scene.photoId } }],
    'POST /api/auth/code': [anyone, { body: { phone: scene.phone } }],
    'POST /api/auth/session': [anyone, { body: { phone: scene.phone, code: '000000' } }],
    'POST /api/auth/renew': [accounts],
    'DELETE /api/auth/session': [{ ...accounts, noProfile: ok }],
    'DELETE /api/auth/other-sessions': [accounts],

    'GET /api/me': [accounts],
    'PUT /api/me/profile': [active({ ...accounts, noProfile: ok }), { body: ADULT }],
    'PATCH /api/me': [accounts, { body: { notificationSettings: { messages: false } } }],
    'DELETE /api/me': [accounts],
    'PUT /api/me/photo': [active(accounts), { body: scene.picture }],
    'DELETE /api/me/photo': [accounts],
    'PUT /api/me/devices': [accounts, { body: { token: 'device', platform: 'ios' } }],
    'DELETE /api/me/devices': [accounts, { query: 'token=device' }],
    'POST /api/me/neighborhoods': [accounts, { body: { code: MANGWON.code, accuracyM: 20 } }],
    'DELETE /api/me/neighborhoods/:code': [accounts, { params: { code: MANGWON.code } }],
    'PUT /api/me/neighborhoods/:code/alert': [accounts, { params: { code: MANGWON.code } }],
    'DELETE /api/me/neighborhoods/:code/alert': [accounts, { params: { code: MANGWON.code } }],
    'GET /api/me/meetups': [accounts],
    'GET /api/users/:id': [accounts, bystander],
    'GET /api/notifications': [accounts],
    'POST /api/notifications/seen': [accounts, { body: { ids: [proposalId] } }],

    'GET /api/places': [accounts, { query: `q=a&${area}` }],
    'GET /api/landmarks': [accounts, { query: area }],
    'GET /api/me/venues': [accounts],
    'GET /api/meetups/:id/places': [seated, { query: 'q=a' }],
    'POST /api/catch-up': [accounts, { body: { areas: [] } }],
    'GET /api/meetups': [accounts, { query: area }],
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

    'GET /api/chats': [accounts],
    'GET /api/chats/:id': [seated],
    'PATCH /api/chats/:id': [seated, { body: { muted: true } }],
    'PUT /api/chats/:id/arrival': [active(seated), { body: { arrival: null } }],
    'GET /api/meetups/:id/messages': [seated],
    'GET /api/meetups/:id/quotes': [seated, { query: `ids=${proposalId}` }],
    'POST /api/meetups/:id/photos': [active(seated), { query: 'clientId=c', body: scene.picture }],
    'GET /api/meetups/:id/messages/:messageId/photo': [seated, photo],
    'PUT /api/meetups/:id/messages/:messageId/reaction': [
      active(seated),
      { ...photo, body: { emoji: '👍' } },
    ],
    'DELETE /api/meetups/:id/messages/:messageId': [
      active({ ...seated, host: 'not_own_message' }),
      photo,
    ],
    'POST /api/meetups/:id/proposals/:messageId/decline': [
      active({ ...seated, member: 'host_only' }),
      proposal,
    ],
    'POST /api/meetups/:id/proposals/:messageId/withdraw': [
      active({ ...seated, host: 'not_own_message' }),
      proposal,
    ],
    'POST /api/meetups/:id/proposals': [active(seated), { body: { startAt, clientId: 'b' } }],
    'PUT /api/meetups/:id/proposals/:messageId/vote': [
      active(seated),
      { ...proposal, body: { vote: 'yes' } },
    ],
    'POST /api/meetups/:id/proposals/:messageId/confirm': [
      active({ ...seated, member: 'host_only' }),
      proposal,
    ],

    'GET /api/blocks': [accounts],
    'PUT /api/blocks/:userId': [accounts, bystander],
    'DELETE /api/blocks/:userId': [accounts, bystander],
    'POST /api/reports': [
      accounts,
      { body: { targetType: 'user', targetId: bystanderId, reason: 'other' } },
    ],
    'GET /api/moderation/reports': [moderators],
    'POST /api/moderation/reports/:id/actions': [moderators, { ...report, body: { type: 'warn' } }],
    'POST /api/moderation/reports/:id/undo': [moderators, report],
  };
}
