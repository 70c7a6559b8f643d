import { REMINDER_LEAD_MS } from '../../../rules/limits.js';
import { isUpcoming } from '../../../rules/meetupStatus.js';
import { wantsNotification } from '../../../rules/notifications.js';
import { toMs } from '../../../rules/time.js';
import { fetchMyMeetups } from '../../api/profile';
import { listenToSocket } from '../../api/socket';
import { accountStorage } from '../../caching/storage';
import { notificationTray } from '../../device/notificationTray';
import { reminderId, toNotice } from './notices';
import { serverNow } from '../clock';
import { isTrayAllowed, useNotificationPermission } from './notificationPermission';
import { useSession } from '../session/session';

const KEY = 'remindersInTray';
const REMEMBERED = 20;

const dueAt = (meetup) => toMs(meetup.startAt) - REMINDER_LEAD_MS;

async function meetupsToRemindOf() {
  const { me } = useSession.getState();
  if (!isTrayAllowed() || !wantsNotification(me.notificationSettings, 'meetup_reminder')) return [];
  const { items } = await fetchMyMeetups();
  return items.filter(
    (one) => !one.pending && isUpcoming(one, serverNow()) && dueAt(one) > serverNow()
  );
}

async function schedule(meetup) {
  const event = { meetupId: meetup.id, meetupTitle: meetup.title, startAt: meetup.startAt };
  const id = reminderId(event);
  const notice = toNotice({ ...event, id, kind: 'meetup_reminder' }, dueAt(meetup));
  await notificationTray.schedule(notice, dueAt(meetup) - serverNow() + Date.now());
  return id;
}

/**
 * Keeps the system's scheduled reminders in step with the member's meetups, so that they ring
 * while the app is closed. The server sends a reminder too, for when these cannot be scheduled.
 */
export function createReminders(accountId) {
  const storage = accountStorage(accountId);
  let running = true;
  let lastPlan = Promise.resolve();

  // Android may ring late. An overdue reminder is cancelled here, and the server's takes its place.
  async function replaceAll() {
    const meetups = await meetupsToRemindOf();
    const pending = await notificationTray.scheduledIds();
    const rung = ((await storage.get(KEY)) ?? []).filter((id) => !pending.includes(id));
    await Promise.all(pending.map(notificationTray.unschedule));
    if (!running) return;
    const scheduled = await Promise.all(meetups.map(schedule));
    await storage.set(KEY, [...rung, ...scheduled].slice(-REMEMBERED));
  }

  function plan() {
    if (useNotificationPermission.getState().permission === null) return lastPlan;
    // Offline, what is scheduled stays as it is, and reconnecting refreshes `me` and so plans again.
    lastPlan = lastPlan.then(replaceAll).catch(() => {});
    return lastPlan;
  }

  const stops = [
    useSession.subscribe((now, before) => now.me && now.me !== before.me && plan()),
    useNotificationPermission.subscribe(plan),
    listenToSocket({ 'meetup:touched': plan, 'room:left': plan }),
  ];

  return {
    /** Whether the system has already shown what this reminder from the server says. */
    async hasRung(notification) {
      await plan();
      return Boolean((await storage.get(KEY))?.includes(reminderId(notification)));
    },
    stop() {
      running = false;
      stops.forEach((stop) => stop());
      // Whatever is still scheduled is about to be cleared, and must not pass for having rung.
      storage.remove(KEY);
    },
  };
}
