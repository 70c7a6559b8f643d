import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { wantsNotification } from '../../../rules/notifications.js';
import { useMe } from '../../stores/session/session';
import Button from '../common/Button';
import Notice from '../common/Notice';

/** Beside an alert that is on: says so if the member's settings would silence its `kind`. */
export default function AlertsOffNotice({ kind }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (wantsNotification(useMe().notificationSettings, kind)) return null;

  const settings = (
    <Button
      small
      variant="text"
      label={t('meetup.remedies.NotificationSettings')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  return <Notice tone="warning" text={t('meetup.alertsOff')} right={settings} />;
}
