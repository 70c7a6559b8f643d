import { accounts, moderators, seated } from './outcomes.js';

export default function rows({ bystanderId, reportId }) {
  const bystander = { params: { id: bystanderId, userId: bystanderId } };
  const report = { params: { id: reportId } };
  const aboutBystander = { body: { targetType: 'user', targetId: bystanderId, reason: 'other' } };
  const leavers = { ...accounts, others: 'meetup_unavailable' };
  const asLastSeen = { leftAfterHer: 'name' };
  const notYet = 'attendance_closed';
  return {
    'GET /api/users/:id': [accounts, bystander],
    'POST /api/reports': [accounts, aboutBystander],
    'GET /api/me/attendance': [accounts],
    'PUT /api/meetups/:id/attendance': [
      { ...seated, member: notYet, host: notYet, suspended: notYet },
      { body: { absentIds: [] } },
    ],
    'GET /api/me/left-meetups': [accounts, {}, asLastSeen],
    'GET /api/me/left-meetups/:id': [leavers, {}, asLastSeen],
    'GET /api/me/left-meetups/:id/messages': [leavers],
    'GET /api/moderation/summary': [moderators],
    'GET /api/moderation/users': [moderators, { query: { q: '아무개' } }],
    'GET /api/moderation/users/:id': [moderators, bystander],
    'POST /api/moderation/reports': [moderators, aboutBystander],
    'GET /api/moderation/reports': [moderators],
    'POST /api/moderation/reports/:id/actions': [moderators, { ...report, body: { type: 'warn' } }],
    'POST /api/moderation/reports/:id/undo': [moderators, report],
  };
}
