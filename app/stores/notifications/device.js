import i18next from 'i18next';
import uuid from 'react-native-uuid';
import { updateMe } from '../../api/profile';
import { publicStorage } from '../../caching/storage';
import { createPushService } from '../../device/PushService';
import { editMe, useSession } from '../session/session';

let push;

/** Each account that signs in gets a PushService of its own. */
export const renewPushService = () => (push = createPushService());
export const pushService = () => push;

/** With no vendor to issue one, the token is a random id for this installation. */
async function readDeviceToken() {
  const token = (await publicStorage.get('deviceToken')) ?? uuid.v4();
  await publicStorage.set('deviceToken', token);
  return token;
}

/** Tells the server of this device, and the language in which to write its SMS. */
export async function registerDevice() {
  const { language } = i18next;
  if (useSession.getState().me.language !== language) {
    await updateMe({ language });
    editMe({ language });
  }
  await push.register(await readDeviceToken());
}

export const unregisterDevice = async () => push.unregister(await readDeviceToken());
