import i18next from 'i18next';
import uuid from 'react-native-uuid';
import { wantsNotification } from '../../../rules/notifications.js';
import { updateMe } from '../../api/profile';
import { publicStorage } from '../../caching/storage';
import { isAppActive, onAppStateChange, untilInFront } from '../../device/appState';
import { backgroundTask } from '../../device/backgroundTask';
import { notificationTray } from '../../device/notificationTray';
import { createPushService } from '../../device/PushService';
import { serverNow } from '../clock';
import { onSocketConnected } from '../live/connection';
import { leftOf } from '../meetups/planChange';
import { navigationRef, openRoute } from '../navigation';
import { refresh } from '../queryClient';
import { editMe, useSession } from '../session/session';
import { createBannerQueue } from './bannerQueue';
import { followInbox, INBOX_KEY, isUpdate, showAsRead, useInbox } from './inbox';
import { toNotice } from './notices';
import { isTrayAllowed, useNotificationPermission } from './notificationPermission';
import { isInOpenRoom, isOnScreen, isReached } from './onScreen';
import { clearTray, hasRung, planReminders, showInTray, tidyTray } from './tray';
import { isWorthShowing } from './worthShowing';

// What fails in the background is done again at the next change, connection or launch.
const laterAgain = () => {};

let push;

/** With no vendor to issue one, the token is a random id for this installation. */
async function readDeviceToken() {
  const token = (await publicStorage.get('deviceToken')) ?? uuid.v4();
  await publicStorage.set('deviceToken', token);
  return token;
}

export const unregisterDevice = async () => push.unregister(await readDeviceToken());

/** Tells the server of this device, and the language in which to write its texts. */
async function introduceDevice() {
  const { language } = i18next;
  if (useSession.getState().me.language !== language) {
    await updateMe({ language });
    editMe({ language });
  }
  await push.register(await readDeviceToken());
}

/** Takes the notifications with these ids off the bell's count, on every device. */
export function markRead(ids) {
  const { items } = useInbox.getState();
  const unreadIds = ids.filter((id) => !items.find((one) => one.id === id)?.read);
  if (unreadIds.length === 0) return;
  push.markRead(unreadIds);
  showAsRead(unreadIds);
}

const settings = () => useSession.getState().me?.notificationSettings ?? {};

/** A notification as it stands now. Nobody may be told a time or place that has changed again. */
function standing(id) {
  const { items } = useInbox.getState();
  const index = items.findIndex((one) => one.id === id);
  const found = items[index];
  if (!found?.change) return found;
  const later = items
    .slice(0, index)
    .filter((one) => one.meetupId === found.meetupId && one.change)
    .map((one) => one.change);
  const change = leftOf(found.change, later);
  return change && { ...found, change };
}

function isNews(id) {
  const current = standing(id);
  return (
    Boolean(current) &&
    !isOnScreen(current) &&
    isWorthShowing(current, settings(), serverNow(), isAppActive())
  );
}

/** A room keeps its own read position, so the server need not hear of a message. */
function readWhatIsReached() {
  const reached = useInbox.getState().items.filter((one) => !one.read && isReached(one));
  markRead(reached.filter(isUpdate).map(({ id }) => id));
  if (!reached.every(isUpdate)) showAsRead(reached.map(({ id }) => id));
}

// A reminder that the phone rang by itself has an id that the server does not know.
const isNotificationId = (id) => Boolean(id) && !id.startsWith('reminder:');

function open(route, ids) {
  markRead(ids);
  openRoute(route);
}

/** Shows each notification once: in the system's tray while the app is away, else as a banner. */
export function startNotifications(accountId) {
  push = createPushService();
  const banners = createBannerQueue(open);
  let returning = null;

  // What waited for the member may have been overtaken while the app was asleep.
  const untilBack = () =>
    (returning ??= untilInFront()
      .then(() => refresh(INBOX_KEY))
      .finally(() => (returning = null)));

  async function plan() {
    const { agenda } = useInbox.getState();
    if (!agenda || useNotificationPermission.getState().permission === null) return;
    const isWanted = isTrayAllowed() && wantsNotification(settings(), 'meetup_reminder');
    await planReminders(accountId, isWanted ? agenda : []).catch(laterAgain);
  }

  async function show(notification) {
    const { id, kind } = notification;
    if (kind === 'meetup_reminder' && (await plan().then(() => hasRung(accountId, notification))))
      return;
    if (isUpdate(notification) && isInOpenRoom(notification)) return markRead([id]);
    while (isNews(id)) {
      if (isAppActive()) {
        if (await banners.show(toNotice(standing(id), serverNow()), () => isNews(id))) return;
      } else if (isTrayAllowed()) return showInTray(standing(id));
      else await untilBack();
    }
  }

  function followChange(inbox, before) {
    banners.review();
    if (inbox.agenda !== before.agenda) plan();
    if (inbox.agenda) tidyTray(inbox).catch(laterAgain);
    push.deliver(inbox.items.filter(({ seen }) => !seen).reverse());
  }

  const stops = [
    push.onNotification(show),
    useInbox.subscribe(followChange),
    followInbox(),
    useSession.subscribe(
      ({ me }, before) =>
        me && me.notificationSettings !== before.me?.notificationSettings && plan()
    ),
    // Read again at each resume, which also makes the alarms exact once that is allowed.
    useNotificationPermission.subscribe(plan),
    onAppStateChange(() => isAppActive() || banners.handBack()),
    navigationRef.addListener('state', () => {
      readWhatIsReached();
      banners.review();
    }),
    notificationTray.onTap(({ route, id }) => open(route, isNotificationId(id) ? [id] : [])),
    onSocketConnected(() => introduceDevice().catch(laterAgain)),
    banners.handBack,
  ];
  backgroundTask.start().catch(laterAgain);

  return () => {
    stops.forEach((stop) => stop());
    // Android also takes the screens down when the app is swiped away, and reminders outlive that.
    if (useSession.getState().accountId === accountId) return;
    clearTray(accountId).catch(laterAgain);
    backgroundTask.stop().catch(laterAgain);
  };
}
