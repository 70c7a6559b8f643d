import * as z from 'zod';
import { id } from '../../rules/schemas/fields.js';
import { lockOwnAccount } from '../users/users.js';
import { cursorOf, cursorTime } from '../http/paging.js';
import { done, listOf } from '../http/schemas.js';
import { forgetDevices, registerDevice } from './devices.js';
import { createInboxReader, markSeen } from './inbox.js';
import { agendaSchema, notificationSchema } from './shapes.js';

const deviceToken = z.string().regex(/^[!-~]{1,1024}$/);

export default async function notificationRoutes(api) {
  const { services } = api;
  const listNotifications = createInboxReader(services);

  api.get(
    '/api/notifications',
    {
      schema: {
        summary: "The last week's notifications, newest first. Reading removes none",
        querystring: z.object({
          unseen: z.stringbool().optional(),
          cursor: cursorOf(cursorTime, id),
        }),
        response: { 200: listOf(notificationSchema).extend({ agenda: agendaSchema }) },
      },
    },
    ({ viewer, query }) => listNotifications(viewer, query)
  );

  /** Declares a route that does `change(work, userId, input)` with the caller's row locked. */
  function action(method, url, schema, change) {
    api.route({
      method,
      url,
      schema: { ...schema, response: { 200: done } },
      async handler({ viewer, body, query }) {
        await services.inTransaction(async (tx) => {
          await lockOwnAccount(tx, viewer.id);
          await change(tx, viewer.id, schema.body ? body : query);
        });
        return {};
      },
    });
  }

  action(
    'POST',
    '/api/notifications/seen',
    {
      summary: 'Mark notifications as shown, and with `read` as opened too',
      body: z.object({ ids: z.array(id).max(500), read: z.boolean().optional() }),
    },
    ({ db }, userId, marks) => markSeen(db, userId, marks)
  );

  action(
    'PUT',
    '/api/me/devices',
    {
      summary: "Register this device's token",
      body: z.object({ token: deviceToken, platform: z.enum(['ios', 'android']) }),
    },
    registerDevice
  );

  action(
    'DELETE',
    '/api/me/devices',
    { summary: "Forget a device's token", querystring: z.object({ token: deviceToken }) },
    ({ db }, userId, { token }) => forgetDevices(db, userId, token)
  );
}
