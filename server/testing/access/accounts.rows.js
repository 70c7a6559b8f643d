import { ADULT } from '../accounts.js';
import { accounts, active, anyone, ok } from './outcomes.js';

export default function rows({ photoId, phone, picture }) {
  return {
    'socket watch_user': [accounts, { body: { userId: null } }],
    'GET /api/photos/:id': [anyone, { params: { id: photoId } }],
    'POST /api/auth/code': [anyone, { body: { phone: phone } }],
    'POST /api/auth/session': [anyone, { body: { phone: phone, code: '000000' } }],
    'POST /api/auth/renew': [accounts],
    'DELETE /api/auth/session': [{ ...accounts, noProfile: ok }],
    'DELETE /api/auth/other-sessions': [accounts],
    'GET /api/me': [accounts],
    'PUT /api/me/profile': [active({ ...accounts, noProfile: ok }), { body: ADULT }],
    'PATCH /api/me': [accounts, { body: { notificationSettings: { messages: false } } }],
    'DELETE /api/me': [accounts],
    'PUT /api/me/photo': [active(accounts), { body: picture }],
    'DELETE /api/me/photo': [accounts],
  };
}
