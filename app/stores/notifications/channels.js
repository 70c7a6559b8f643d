import i18next from 'i18next';
import { NOTIFICATION_KINDS } from '../../../rules/notificationKinds.js';
import { SETTING_GROUPS } from '../../../rules/notifications.js';
import { notificationTray } from '../../device/notificationTray';

// Android's channels follow the switches in the app, and urgent news has one to itself.
const CHANNELS = ['urgent', 'meetups', 'chat', 'offers'];

export function channelOf({ kind, urgent }) {
  if (urgent) return 'urgent';
  const { setting } = NOTIFICATION_KINDS[kind];
  return CHANNELS.find((channel) => SETTING_GROUPS[channel]?.includes(setting)) ?? 'meetups';
}

/** Creates the channels, or renames them after a change of language. */
export const prepareChannels = () =>
  Promise.all(
    CHANNELS.map((id) => notificationTray.prepare(id, i18next.t(`news.settings.${id}.title`)))
  );
