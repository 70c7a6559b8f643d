import { isAppActive, onAppStateChange } from '../../device/appState';
import { backgroundTask } from '../../device/backgroundTask';
import { notificationTray } from '../../device/notificationTray';
import { navigationRef } from '../navigation';
import { useSession } from '../session/session';
import { createBannerQueue } from './bannerQueue';
import { renewPushService } from './device';
import { followInbox, useInbox } from './inbox';
import { isTrayAllowed, useNotificationPermission } from './notificationPermission';
import { createPresenter, notificationSettings } from './presenting';
import { openNotice, readWhatIsReached } from './reading';
import { clearTray, hasRung, planReminders, tidyTray } from './tray';

// What fails in the background is done again at the next change, connection or launch.
const laterAgain = () => {};

// A reminder that the phone rang by itself has an id that the server does not know.
const isNotificationId = (id) => Boolean(id) && !id.startsWith('reminder:');

/** Connects the account's inbox to the banners, the tray and the reminders. Returns what stops it. */
export function startNotifications(accountId) {
  const push = renewPushService();
  const banners = createBannerQueue(openNotice);
  const present = createPresenter(banners);

  async function plan() {
    const { agenda } = useInbox.getState();
    if (!agenda || useNotificationPermission.getState().permission === null) return;
    const meetups = isTrayAllowed() ? agenda : [];
    await planReminders(accountId, meetups, notificationSettings()).catch(laterAgain);
  }

  async function presentUnlessRung(notification) {
    if (notification.kind === 'meetup_reminder') {
      await plan();
      if (await hasRung(accountId, notification)) return;
    }
    await present(notification);
  }

  function followChange(inbox, before) {
    banners.review();
    if (inbox.agenda !== before.agenda) plan();
    if (inbox.agenda) tidyTray(inbox).catch(laterAgain);
    push.deliver(inbox.items.filter(({ seen }) => !seen).reverse());
  }

  const stops = [
    push.onNotification(presentUnlessRung),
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
    notificationTray.onTap(({ route, id }) => openNotice(route, isNotificationId(id) ? [id] : [])),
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
