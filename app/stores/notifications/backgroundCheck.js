import { jwtDecode } from 'jwt-decode';
import { getToken, setToken } from '../../api/client';
import { fetchNotifications, markNotifications } from '../../api/notifications';
import { accountStorage } from '../../caching/storage';
import { isAppActive } from '../../device/appState';
import { backgroundTask } from '../../device/backgroundTask';
import { notificationTray } from '../../device/notificationTray';
import { tokenStore } from '../../device/tokenStore';
import '../../locales';
import { serverNow } from '../clock';
import { restoreServerConfig } from '../serverConfig';
import { prepareChannels } from './channels';
import { isKnownKind } from './notices';
import { clearTray, hasRung, planReminders, showInTray, tidyTray } from './tray';
import { isWorthShowing } from './worthShowing';

async function bringTrayUpToDate(accountId) {
  const me = await accountStorage(accountId).get('me');
  const settings = me?.notificationSettings ?? {};
  const { items, agenda } = await fetchNotifications();
  // After an update, the task can run before the app has been opened.
  await prepareChannels();
  await planReminders(accountId, agenda, settings);
  await tidyTray({ items, agenda });

  const unseen = items.filter((one) => isKnownKind(one) && !one.seen).reverse();
  const isDealtWith = async (one) =>
    !isWorthShowing(one, settings, serverNow()) ||
    (one.kind === 'meetup_reminder' && (await hasRung(accountId, one))) ||
    showInTray(one);
  const ids = [];
  for (const one of unseen) if (await isDealtWith(one)) ids.push(one.id);
  if (ids.length > 0) await markNotifications({ ids });
}

/**
 * Shows unseen news in the tray, and moves the reminders. It may run with no screen and no session,
 * on a locked phone. What the tray cannot show stays unseen, so that urgent news still goes by SMS.
 */
async function checkForNews() {
  // iOS holds a task for which no JavaScript was running until the app is next opened.
  if (isAppActive() || (await notificationTray.permission()) !== 'granted') return;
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
