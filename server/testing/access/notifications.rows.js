import { MANGWON } from '../people.js';
import { accounts, toMembers } from './outcomes.js';

export default function rows({ proposalId }) {
  return {
    'PUT /api/me/devices': [accounts, { body: { token: 'device', platform: 'ios' } }],
    'DELETE /api/me/devices': [accounts, { query: 'token=device' }],
    'PUT /api/me/neighborhoods/:code/alert': [accounts, { params: { code: MANGWON.code } }],
    'DELETE /api/me/neighborhoods/:code/alert': [accounts, { params: { code: MANGWON.code } }],
    'GET /api/me/neighborhoods/:code/waiting': [accounts, { params: { code: MANGWON.code } }],
    'GET /api/notifications': [accounts, {}, toMembers],
    'POST /api/notifications/seen': [accounts, { body: { ids: [proposalId] } }],
  };
}
