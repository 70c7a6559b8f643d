import * as z from 'zod';
import { profileEditSchema, profileSchema } from '../../rules/schemas/profile.js';
import { noteUse } from '../auth/dormancy.js';
import { deleteAccount } from '../deletion/deletion.js';
import { createMeReader, meSchema, notificationSettingsSchema } from './me.js';
import { editProfile, signUp } from './profile.js';
import { personSchema, toPerson } from '../users/publicProfile.js';
import { findUser } from '../users/users.js';

const PUBLIC_FIELDS = ['nickname', 'bio'];

const response = { 200: meSchema };

export default async function accountRoutes(api) {
  const { services } = api;
  const readMe = createMeReader(services);
  const { db, inTransaction, shares } = services;

  // Everyone who can see the person fetches a changed profile again. Settings concern nobody else.
  async function edit(userId, changes) {
    const user = await findUser(db, userId);
    const isSeen = PUBLIC_FIELDS.some((field) => (changes[field] ?? user[field]) !== user[field]);
    await shares.spendOn(isSeen ? [['profileEdits', userId]] : [], () =>
      inTransaction((tx) => editProfile(tx, userId, changes))
    );
  }

  api.put(
    '/api/me/profile',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Finish signing up, and accept the policy. A repeat edits the profile',
        body: profileSchema,
        response,
      },
    },
    async ({ viewer, claims, body }) => {
      if (viewer) await edit(viewer.id, body);
      else await signUp(services, claims, body);
      return readMe(claims.sub);
    }
  );

  api.get(
    '/api/me',
    { schema: { summary: 'The signed-in user', response } },
    async ({ viewer }) => {
      await noteUse(services, viewer);
      return readMe(viewer.id);
    }
  );

  api.patch(
    '/api/me',
    {
      schema: {
        summary: 'Edit the profile or the notification settings',
        body: profileEditSchema.extend({
          birthDate: profileSchema.shape.birthDate.optional().describe('Refused if it differs'),
          notificationSettings: notificationSettingsSchema.partial().optional(),
          language: meSchema.shape.language.optional(),
        }),
        response,
      },
    },
    async ({ viewer, body }) => {
      await edit(viewer.id, body);
      return readMe(viewer.id);
    }
  );

  api.delete(
    '/api/me',
    {
      schema: {
        summary: 'Delete the account, and sign out everywhere',
        response: { 200: personSchema.extend({ status: z.literal('deleted') }) },
      },
    },
    async ({ viewer }) => {
      await inTransaction((tx) => deleteAccount(tx, viewer.id));
      return { ...toPerson(await findUser(db, viewer.id)), status: 'deleted' };
    }
  );
}
