// The ways to get away from someone. Others can make a phone use up its allowance of requests by
// giving it news to fetch, so each of these has an allowance that nothing else spends.
export const EXITS = new Set([
  'POST /api/meetups/:id/leave',
  'POST /api/meetups/:id/cancel',
  'DELETE /api/meetups/:id/participants/:userId',
  'POST /api/meetups/:id/removal-requests',
  'PUT /api/blocks/:userId',
  'POST /api/reports',
  'GET /api/me/left-meetups',
  'GET /api/me/left-meetups/:id',
  'GET /api/me/left-meetups/:id/messages',
  'DELETE /api/auth/session',
  'DELETE /api/auth/other-sessions',
  'DELETE /api/me',
]);
