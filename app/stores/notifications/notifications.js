import uuid from 'react-native-uuid';
import { DURATION_MIN } from '../../../rules/limits.js';
import { wantsNotification } from '../../../rules/notifications.js';
import { MINUTE_MS, toMs } from '../../../rules/time.js';
import { listenToSocket } from '../../api/socket';
import { publicStorage } from '../../caching/storage';
import { isAppActive } from '../../device/appState';
import { notificationTray } from '../../device/notificationTray';
import { createPushService } from '../../device/PushService';
import { toNotice } from './notices';
import { createBannerQueue } from './bannerQueue';
import { useChats } from '../chat/chat';
import { serverNow } from '../clock';
import { isShowing, openRoute } from '../navigation';
import { isTrayAllowed } from './notificationPermission';
import { createReminders } from './reminders';
import { useSession } from '../session/session';

let push;

/** With no vendor to issue one, the token is a random id for this installation. */
async function readDeviceToken() {
  const token = (await publicStorage.get('deviceToken')) ?? uuid.v4();
  await publicStorage.set('deviceToken', token);
  return token;
}

const registerDevice = async () => push.register(await readDeviceToken());
export const unregisterDevice = async () => push.unregister(await readDeviceToken());

const SHOWN_BY_CHAT = ['chat_message', 'participant_joined', 'meetup_cancelled'];

function isWorthShowing({ kind, meetupId, startAt }) {
  const { me } = useSession.getState();
  if (!me || !wantsNotification(me.notificationSettings, kind)) return false;
  const chat = { name: 'MeetupChat', params: { meetupId } };
  if (SHOWN_BY_CHAT.includes(kind) && isAppActive() && isShowing(chat)) return false;
  // There is nothing left to get ready for, or to approve, after the start.
  if (kind === 'meetup_reminder' || kind === 'join_requested') return toMs(startAt) > serverNow();
  // After days away, news of a meetup that is long over is only noise.
  return kind === 'chat_message' || toMs(startAt) + DURATION_MIN.max * MINUTE_MS > serverNow();
}

/** In the foreground the chat shows a message by itself, in its room or as its own banner. */
function hearMessage({ message, chat, isOpen }) {
  if (isAppActive()) return isOpen || push.skip(message.id);
  push.deliver({
    id: message.id,
    kind: 'chat_message',
    meetupId: chat.meetupId,
    meetupTitle: chat.meetup.title,
    startAt: chat.meetup.startAt,
    actor: chat.people[message.senderId],
    text: message.text,
  });
}

/** Shows each notification once: in the system's tray while the app is away, else as a banner. */
export function startNotifications(accountId) {
  push = createPushService();
  const banners = createBannerQueue(openRoute);
  const reminders = createReminders(accountId);

  async function show(notification) {
    if (notification.kind === 'meetup_reminder' && (await reminders.hasRung(notification))) return;
    const isNews = () => isWorthShowing(notification);
    if (!isNews()) return;
    const notice = toNotice(notification, serverNow());
    if (isAppActive() || !isTrayAllowed()) await banners.add(notice, isNews);
    else await notificationTray.show(notice);
  }

  const stops = [
    push.onNotification(show),
    useChats.getState().sync.onIncoming(hearMessage),
    notificationTray.onTap(openRoute),
    listenToSocket({
      connect: registerDevice,
      'message:hidden': ({ id }) => {
        banners.withdraw(id);
        notificationTray.dismiss(id);
      },
    }),
    banners.stop,
    reminders.stop,
    notificationTray.clear,
  ];
  return () => stops.forEach((stop) => stop());
}
