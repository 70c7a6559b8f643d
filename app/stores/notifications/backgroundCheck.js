import { jwtDecode } from 'jwt-decode';
import { wantsNotification } from '../../../rules/notifications.js';
import { getToken, setToken } from '../../api/client';
import { fetchNotifications, markNotifications } from '../../api/notifications';
import { accountStorage } from '../../caching/storage';
import { backgroundTask } from '../../device/backgroundTask';
import { notificationTray } from '../../device/notificationTray';
import { tokenStore } from '../../device/tokenStore';
import '../../locales';
import { serverNow } from '../clock';
import { restoreServerConfig } from '../serverConfig';
import { isKnownKind } from './notices';
import { clearTray, hasRung, planReminders, showInTray, tidyTray } from './tray';
import { isWorthShowing } from './worthShowing';

async function bringTrayUpToDate(accountId) {
  const me = await accountStorage(accountId).get('me');
  const settings = me?.notificationSettings ?? {};
  const { items, agenda } = await fetchNotifications();
  await planReminders(accountId, wantsNotification(settings, 'meetup_reminder') ? agenda : []);
  await tidyTray({ items, agenda });

  const unseen = items.filter((one) => isKnownKind(one) && !one.seen).reverse();
  for (const one of unseen.filter((each) => isWorthShowing(each, settings, serverNow()))) {
    if (one.kind !== 'meetup_reminder' || !(await hasRung(accountId, one))) await showInTray(one);
  }
  if (unseen.length > 0) await markNotifications({ ids: unseen.map(({ id }) => id) });
}

/**
 * Shows unseen news in the tray, and moves the reminders. It may run with no screen and no session,
 * on a locked phone. Without the tray it marks nothing seen, so that urgent news is still texted.
 */
async function checkForNews() {
  if ((await notificationTray.permission()) !== 'granted') return;
  const token = getToken() ?? (await tokenStore.readNow());
  if (!token) return;
  setToken(token);
  await restoreServerConfig();
  const accountId = jwtDecode(token).sub;
  await bringTrayUpToDate(accountId).catch((error) => {
    if (error.status !== 401) throw error;
    return clearTray(accountId);
  });
}

backgroundTask.define(checkForNews);
