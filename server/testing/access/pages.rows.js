import { anyone } from './outcomes.js';

export default function rows() {
  return {
    'GET /api/policy': [anyone],
    'GET /api/meetups/:id/invitation': [anyone],
  };
}
