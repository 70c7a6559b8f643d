import { MANGWON } from '../people.js';
import { accounts } from './outcomes.js';

export default function rows() {
  const area = `area=${MANGWON.code}`;
  return {
    'socket watch_areas': [accounts, { body: { areas: [MANGWON.code] } }],
    'POST /api/catch-up': [accounts, { body: { areas: [] } }],
    'GET /api/meetups': [accounts, { query: area }],
  };
}
