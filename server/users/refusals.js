import { defineRefusals } from '../runtime/Refusal.js';

export const refuseAccount = defineRefusals({
  underage: [403, 'This service is for adults 18+'],
  birth_date_fixed: [409, 'The birth date cannot be changed.'],
  gender_fixed: [409, 'A gender, once given, cannot be changed.'],
  user_unavailable: [404, 'This user is unavailable.'],
});
