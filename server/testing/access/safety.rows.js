import { accounts, moderators } from './outcomes.js';

export default function rows({ bystanderId, reportId }) {
  const bystander = { params: { id: bystanderId, userId: bystanderId } };
  const report = { params: { id: reportId } };
  return {
    'GET /api/users/:id': [accounts, bystander],
    'POST /api/reports': [
      accounts,
      { body: { targetType: 'user', targetId: bystanderId, reason: 'other' } },
    ],
    'GET /api/moderation/reports': [moderators],
    'POST /api/moderation/reports/:id/actions': [moderators, { ...report, body: { type: 'warn' } }],
    'POST /api/moderation/reports/:id/undo': [moderators, report],
  };
}
