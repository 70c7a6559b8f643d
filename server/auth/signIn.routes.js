import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import { clientId } from '../../rules/schemas/fields.js';
import { profileSchema } from '../../rules/schemas/profile.js';
import { codeRequestSchema, sessionRequestSchema } from '../../rules/schemas/signIn.js';
import { networkOf } from '../http/addresses.js';
import { findByPhone } from '../users/users.js';
import { sanctionedStanding } from '../users/sanctions.js';
import { refuseAccess } from '../runtime/access.js';
import { checkCode, hasGoodCode, issueCode, redeemCode } from './codes.js';
import { isDormant, noteUse, settleDormantAccount } from './dormancy.js';
import { hashPhone, sealPhone } from '../users/phoneSecrets.js';
import { isReviewer } from '../users/reviewAccount.js';
import { admitSession } from './sessions.js';
import { createCodeDelivery } from './codeSms.js';

const config = { access: 'public' };
const tokenSchema = z.object({ token: z.string() });

const sessionBody = sessionRequestSchema.extend({
  clientId: clientId
    .optional()
    .describe('Random. A repeat with the same one may use the code again'),
  birthDate: profileSchema.shape.birthDate.optional().describe('Answers `birth_date_required`'),
  startAfresh: z.boolean().optional().describe('Answers it too, by deleting the unused account'),
});

export default async function signInRoutes(api) {
  const { services } = api;
  const { db, clock, secret, settings, tokens, shares, epoch } = services;
  const deliver = createCodeDelivery(services);

  api.post(
    '/api/auth/code',
    {
      config,
      schema: {
        summary: 'Text a sign-in code. A refusal has `hasGoodCode` if an earlier one still works',
        body: codeRequestSchema,
        response: { 200: z.object({ resendAfterS: z.int(), expiresInS: z.int() }) },
      },
    },
    async ({ body: { phone }, ip }) => {
      const network = networkOf(ip);
      await shares.spend('codeRequestsPerAddress', network);
      try {
        return await issueCode(services, phone, (code) => deliver(phone, code, network));
      } catch (error) {
        if (error.details) error.details.hasGoodCode = await hasGoodCode(services, phone);
        throw error;
      }
    }
  );

  api.post(
    '/api/auth/session',
    {
      config,
      schema: {
        summary: 'Exchange the code for a token',
        body: sessionBody,
        response: { 200: tokenSchema.extend({ needsProfile: z.boolean() }) },
      },
    },
    async ({ body: { phone, code, clientId, ...answer } }) => {
      const found = await findByPhone(db, phone);
      if (found && isDormant(settings, found, clock.now())) {
        await checkCode(services, { phone, code, clientId });
        await settleDormantAccount(services, found.id, answer);
      }
      const signUpId = await redeemCode(services, { phone, code, clientId });
      const user = await findByPhone(db, phone);
      const { status } =
        user ??
        (await sanctionedStanding(db, { phoneHash: hashPhone(secret, phone) }, clock.now()));
      if (status === 'banned') throw refuseAccess('banned');

      const session = { sid: randomUUID(), review: isReviewer(settings, phone) || undefined };
      if (user)
        await Promise.all([noteUse(services, user), admitSession(db, user.id, session.sid)]);
      const claims = user
        ? { sub: user.id, role: user.role }
        : { sub: signUpId, role: 'member', sealedPhone: sealPhone(secret, phone), epoch: epoch.id };
      return { token: tokens.sign({ ...claims, ...session }), needsProfile: !user };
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
    async ({ viewer, claims }) => {
      await noteUse(services, viewer);
      return { token: tokens.renew(claims, viewer.role) };
    }
  );
}
