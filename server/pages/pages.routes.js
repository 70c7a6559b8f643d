import * as z from 'zod';
import { CATEGORIES } from '../../rules/limits.js';
import { LANGUAGES } from '../../rules/notifications.js';
import { idParams, timestamp } from '../http/schemas.js';
import { refuse } from '../meetupStore/refusals.js';
import { readInvitation } from './invitation.js';

const config = { access: 'public' };

const sectionSchema = z.object({ title: z.string(), paragraphs: z.array(z.string()) });

const invitationSchema = z.object({
  title: z.string(),
  category: z.enum(CATEGORIES),
  startAt: timestamp,
  neighborhoodName: z.string(),
  status: z.string(),
});

/** What the public pages say, for the app to show too. */
export default async function pageRoutes(api) {
  const { services, documents } = api;

  api.get(
    '/api/policy',
    {
      config,
      schema: {
        summary: 'The operating and privacy policy, with the credits and the contact',
        querystring: z.object({ language: z.enum(LANGUAGES).default('ko') }),
        response: { 200: z.object({ sections: z.array(sectionSchema) }) },
      },
    },
    async ({ query }) => documents[query.language].policy
  );

  api.get(
    '/api/meetups/:id/invitation',
    {
      config,
      schema: {
        summary: "What a meetup's link shows before sign-in",
        params: idParams,
        response: { 200: invitationSchema },
      },
    },
    async ({ params }) => {
      const invitation = await readInvitation(services, params.id);
      if (!invitation) throw refuse('meetup_unavailable');
      return invitation;
    }
  );
}
