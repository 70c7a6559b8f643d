import { defineRefusals } from '../runtime/Refusal.js';

export const refuseSignIn = defineRefusals({
  wrong_code: [400, 'That is not the code.'],
  code_expired: [400, 'This code no longer works. Ask for a new one.'],
  birth_date_required: [403, 'This account has been unused. Give its birth date, or start afresh.'],
  wrong_birth_date: [403, "That is not this account's birth date, or the tries are used up."],
  sms_failed: [503, 'The SMS gateway did not take the message. Try again shortly.'],
});
