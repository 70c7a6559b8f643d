import { MANGWON } from '../people.js';
import { accounts, anyone, seated } from './outcomes.js';

export default function rows() {
  const area = `area=${MANGWON.code}`;
  return {
    'GET /api/boundaries/:tile': [anyone, { params: { tile: '375_1269' } }],
    'POST /api/me/neighborhoods': [accounts, { body: { code: MANGWON.code, accuracyM: 20 } }],
    'DELETE /api/me/neighborhoods/:code': [accounts, { params: { code: MANGWON.code } }],
    'GET /api/places': [accounts, { query: `q=a&${area}` }],
    'GET /api/landmarks': [accounts, { query: area }],
    'GET /api/me/venues': [accounts],
    'GET /api/meetups/:id/places': [seated, { query: 'q=a' }],
  };
}
