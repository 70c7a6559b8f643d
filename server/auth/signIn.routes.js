import * as z from 'zod';
import { codeRequestSchema, sessionRequestSchema } from '../../rules/schemas/signIn.js';
import { findByPhone } from '../accounts/users.js';
import { sanctionedStanding } from '../moderation/sanctions.js';
import { refuseAccess } from './access.js';
import { issueCode, redeemCode } from './codes.js';
import { hashPhone, sealPhone } from './phoneSecrets.js';
import { textCode } from './sms.js';

// Also the budget for guessing: 5 tries a code make 100 guesses a day at one number.
const TEXTS_PER_PHONE_HOURLY = { count: 5, perSeconds: 3600 };
const TEXTS_PER_PHONE_DAILY = { count: 20, perSeconds: 86_400 };
// Wide and soon over, because a carrier puts thousands of phones behind one address.
const CODES_PER_ADDRESS = { count: 100, perSeconds: 600 };
// Caps the operator's SMS bill. It takes twenty addresses to use it up.
const TEXTS_OVERALL = { count: 2000, perSeconds: 600 };

const config = { access: 'public' };
const tokenSchema = z.object({ token: z.string() });

export default async function signInRoutes(api) {
  const { services } = api;
  const { db, clock, secret, settings, tokens, defineLimit } = services;
  const spendHourly = defineLimit('sms-phone-hour', TEXTS_PER_PHONE_HOURLY);
  const spendDaily = defineLimit('sms-phone-day', TEXTS_PER_PHONE_DAILY);
  const spendAsAddress = defineLimit('code-address', CODES_PER_ADDRESS);
  const spendOverall = defineLimit('sms-overall', TEXTS_OVERALL);

  async function deliver(phone, code) {
    if (settings.demo) return;
    await spendHourly(hashPhone(secret, phone));
    await spendDaily(hashPhone(secret, phone));
    await spendOverall('all');
    await textCode(services, phone, code);
  }

  api.post(
    '/api/auth/code',
    {
      config,
      schema: {
        summary: 'Text a sign-in code to a Korean mobile number',
        body: codeRequestSchema,
        response: { 200: z.object({ resendAfterS: z.int(), expiresInS: z.int() }) },
      },
    },
    async ({ body: { phone }, ip }) => {
      await spendAsAddress(ip);
      return issueCode(services, phone, (code) => deliver(phone, code));
    }
  );

  api.post(
    '/api/auth/session',
    {
      config,
      schema: {
        summary: 'Exchange the code for a token',
        body: sessionRequestSchema,
        response: { 200: tokenSchema.extend({ needsProfile: z.boolean() }) },
      },
    },
    async ({ body: { phone, code } }) => {
      const signUpId = await redeemCode(services, phone, code);
      const user = await findByPhone(db, phone);
      const { status } =
        user ??
        (await sanctionedStanding(db, { phoneHash: hashPhone(secret, phone) }, clock.now()));
      if (status === 'banned') throw refuseAccess('banned');
      const claims = user
        ? { sub: user.id, role: user.role }
        : { sub: signUpId, role: 'member', sealedPhone: sealPhone(secret, phone) };
      return { token: tokens.sign(claims), needsProfile: !user };
    }
  );

  api.post(
    '/api/auth/renew',
    {
      schema: {
        summary: 'A fresh token for 30 days, with the current role',
        response: { 200: tokenSchema },
      },
    },
    async ({ viewer, claims }) => ({
      token: tokens.sign({ sub: viewer.id, role: viewer.role, sid: claims.sid }),
    })
  );
}
