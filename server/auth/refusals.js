import { defineRefusals } from '../runtime/Refusal.js';

export const refuseSignIn = defineRefusals({
  wrong_code: [400, 'That is not the code.'],
  code_expired: [400, 'This code no longer works. Ask for a new one.'],
  sms_failed: [503, 'The SMS gateway did not take the message. Try again shortly.'],
});
