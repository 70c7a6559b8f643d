import { accounts } from './outcomes.js';

export default function rows() {
  return { 'GET /api/me/export': [accounts] };
}
