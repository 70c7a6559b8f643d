import { create } from 'zustand';
import { onAppResume } from '../../device/appState';
import { exactAlarms } from '../../device/exactAlarms';
import { notificationTray } from '../../device/notificationTray';
import { useSession } from '../session/session';
import { prepareChannels } from './channels';

/** `permission` is granted, askable, denied or, on the web, unavailable; null until it is read. */
export const useNotificationPermission = create(() => ({ permission: null }));

const { getState, setState } = useNotificationPermission;

export const isTrayAllowed = () => getState().permission === 'granted';

/** Shows the system's question or, once it will not ask again, the system's settings. */
export async function allowNotifications() {
  if (getState().permission === 'denied') await notificationTray.openSettings();
  else setState({ permission: await notificationTray.askPermission() });
}

export const { haveSwitch: hasExactAlarmSwitch, openSwitch: openExactAlarmSwitch } = exactAlarms;

async function readPermission() {
  await prepareChannels();
  setState({ permission: await notificationTray.permission() });
}

/** For just after the member asked for something that they will want to hear of. */
export const askIfAskable = () => getState().permission === 'askable' && allowNotifications();

const countMeetups = ({ me }) => (me ? me.activeMeetupIds.length + me.pendingMeetupIds.length : 0);

/** Asks just after the member hosts or joins a meetup, when the reason for asking is plain. */
export function startNotificationPermission() {
  readPermission();
  const stops = [
    onAppResume(readPermission),
    useSession.subscribe((now, before) => {
      if (countMeetups(now) > countMeetups(before)) askIfAskable();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
