import { REMINDER_LEAD_MS } from '../../../rules/limits.js';
import { wantsNotification } from '../../../rules/notifications.js';
import { toMs } from '../../../rules/time.js';
import { accountStorage } from '../../caching/storage';
import { notificationTray } from '../../device/notificationTray';
import { serverNow } from '../clock';
import { channelOf } from './channels';
import { toNotice } from './notices';

// What the system holds for the account: notices in its tray, and reminders that it will ring.

const REMINDERS_KEY = 'remindersInTray';
const REMEMBERED = 20;
const REMINDER_CHANNEL = channelOf({ kind: 'meetup_reminder' });

// The app and the background task can run together, so their changes take turns.
let lastChange = Promise.resolve();
function inTurn(change) {
  const result = lastChange.then(change);
  lastChange = result.catch(() => {});
  return result;
}

const postedIds = new Set();

const reminderId = ({ meetupId, startAt }) => `reminder:${meetupId}:${toMs(startAt)}`;
const dueAt = ({ startAt }) => toMs(startAt) - REMINDER_LEAD_MS;

/** Resolves to false if the member has turned its channel off, so that it cannot be seen there. */
export const showInTray = (notification) =>
  inTurn(async () => {
    if (postedIds.has(notification.id)) return true;
    const channel = channelOf(notification);
    if (!(await notificationTray.isOpen(channel))) return false;
    await notificationTray.show({ ...toNotice(notification, serverNow()), channel });
    postedIds.add(notification.id);
    return true;
  });

/** Takes out of the tray what has been read, or is no longer so. */
export const tidyTray = ({ items, agenda }) =>
  inTurn(async () => {
    const unread = items.filter(({ read }) => !read).map(({ id }) => id);
    const wanted = new Set([...unread, ...agenda.map(reminderId)]);
    const stale = (await notificationTray.shown()).filter(({ id }) => !wanted.has(id));
    await Promise.all(stale.map(({ topic }) => notificationTray.dismiss(topic)));
  });

async function schedule(meetup) {
  const id = reminderId(meetup);
  const notice = toNotice({ ...meetup, id, kind: 'meetup_reminder' }, dueAt(meetup));
  await notificationTray.schedule(
    { ...notice, topic: id, channel: REMINDER_CHANNEL },
    dueAt(meetup) - serverNow() + Date.now()
  );
  return id;
}

/**
 * Has the system ring for each of `meetups`, and for no other, also while the app is closed. Android
 * may ring late: an overdue reminder is cancelled here, and the server's takes its place.
 */
export const planReminders = (accountId, meetups, settings) =>
  inTurn(async () => {
    const storage = accountStorage(accountId);
    const pending = await notificationTray.scheduledIds();
    const rung = ((await storage.get(REMINDERS_KEY)) ?? []).filter((id) => !pending.includes(id));
    await Promise.all(pending.map(notificationTray.unschedule));
    const canRing =
      wantsNotification(settings, 'meetup_reminder') &&
      (await notificationTray.isOpen(REMINDER_CHANNEL));
    const coming = meetups.filter((meetup) => canRing && dueAt(meetup) > serverNow());
    const scheduled = await Promise.all(coming.map(schedule));
    await storage.set(REMINDERS_KEY, [...rung, ...scheduled].slice(-REMEMBERED));
  });

/** Whether the system has shown what a reminder from the server says. Plan the reminders first. */
export const hasRung = (accountId, notification) =>
  inTurn(async () => {
    const ids = await accountStorage(accountId).get(REMINDERS_KEY);
    return Boolean(ids?.includes(reminderId(notification)));
  });

export const clearTray = (accountId) =>
  inTurn(async () => {
    postedIds.clear();
    await notificationTray.clear();
    // What was still scheduled must not pass for having rung.
    await accountStorage(accountId).remove(REMINDERS_KEY);
  });
