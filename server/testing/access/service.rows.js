import { anyone } from './outcomes.js';

export default function rows() {
  return {
    'GET /api/health': [anyone],
    'GET /api/config': [anyone],
    'GET /api/demo': [anyone],
    'GET /api/openapi.json': [anyone],
  };
}
