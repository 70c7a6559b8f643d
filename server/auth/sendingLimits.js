import { hashPhone } from '../users/phoneSecrets.js';

// Also the budget for guessing: 5 tries a code make 100 guesses a day at one number.
const CODES_PER_PHONE_HOURLY = { count: 5, perSeconds: 3600 };
const CODES_PER_PHONE_DAILY = { count: 20, perSeconds: 86_400 };
// Caps the operator's SMS bill. It takes twenty addresses to use it up.
const CODES_OVERALL = { count: 2000, perSeconds: 600 };

/** `withinLimits(phone, send)` counts a code only if `send` succeeds. */
export function createSendingLimits({ defineLimit, secret }) {
  // The longest wait first, so that the wait that a refusal names is enough.
  const daily = defineLimit('sms-phone-day', CODES_PER_PHONE_DAILY);
  const hourly = defineLimit('sms-phone-hour', CODES_PER_PHONE_HOURLY);
  const overall = defineLimit('sms-overall', CODES_OVERALL);

  return async (phone, send) => {
    const key = hashPhone(secret, phone);
    const refunds = [];
    try {
      for (const [spend, by] of [
        [daily, key],
        [hourly, key],
        [overall, 'all'],
      ]) {
        // A refused try is counted too.
        refunds.push(() => spend.refund(by));
        await spend(by);
      }
      await send();
    } catch (error) {
      await Promise.all(refunds.map((refund) => refund()));
      throw error;
    }
  };
}
