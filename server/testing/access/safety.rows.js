import { accounts, moderators, seated } from './outcomes.js';

export default function rows({ bystanderId, reportId }) {
  const bystander = { params: { id: bystanderId, userId: bystanderId } };
  const report = { params: { id: reportId } };
  const notYet = 'attendance_closed';
  return {
    'GET /api/users/:id': [accounts, bystander],
    'POST /api/reports': [
      accounts,
      { body: { targetType: 'user', targetId: bystanderId, reason: 'other' } },
    ],
    'GET /api/me/attendance': [accounts],
    'PUT /api/meetups/:id/attendance': [
      { ...seated, member: notYet, host: notYet, suspended: notYet },
      { body: { absentIds: [] } },
    ],
    'GET /api/moderation/reports': [moderators],
    'POST /api/moderation/reports/:id/actions': [moderators, { ...report, body: { type: 'warn' } }],
    'POST /api/moderation/reports/:id/undo': [moderators, report],
  };
}
