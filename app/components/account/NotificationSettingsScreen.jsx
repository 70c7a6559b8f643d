import { useTranslation } from 'react-i18next';
import { NOTIFICATION_SETTINGS } from '../../../rules/notifications.js';
import {
  allowNotifications,
  hasExactAlarmSwitch,
  openExactAlarmSwitch,
  useNotificationPermission,
} from '../../stores/notifications/notificationPermission';
import { useSaveNotificationSettings } from '../../stores/session/profile';
import { useMe } from '../../stores/session/session';
import Button from '../common/Button';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import Text from '../common/Text';
import RowGroup from './common/RowGroup';
import ScrollPage from '../common/ScrollPage';

function SettingRow({ setting }) {
  const { t } = useTranslation();
  const stored = useMe().notificationSettings[setting] !== false;
  const saving = useSaveNotificationSettings();
  const on = saving.isPending ? saving.variables[setting] : stored;

  return (
    <ListRow
      role="switch"
      aria-checked={on}
      title={t(`news.settings.${setting}.title`)}
      subtitle={t(`news.settings.${setting}.hint`)}
      right={
        <Icon
          name={on ? 'toggle-switch' : 'toggle-switch-off'}
          size={52}
          color={on ? 'primary' : 'borderStrong'}
        />
      }
      onPress={() => saving.isPending || saving.mutate({ [setting]: !on })}
    />
  );
}

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { permission } = useNotificationPermission();
  const canAllow = permission === 'askable' || permission === 'denied';

  return (
    <Screen header={<ScreenHeader title={t('account.screens.NotificationSettings')} />}>
      <ScrollPage>
        {canAllow && (
          <Notice
            tone="warning"
            icon="bell-off-outline"
            text={t('news.settings.systemOff')}
            right={
              <Button
                small
                variant="text"
                label={t(`news.settings.allow.${permission}`)}
                onPress={allowNotifications}
              />
            }
          />
        )}
        {hasExactAlarmSwitch() && (
          <RowGroup>
            <ListRow
              icon="alarm"
              title={t('news.exactAlarms.title')}
              subtitle={t('news.exactAlarms.hint')}
              onPress={openExactAlarmSwitch}
            />
          </RowGroup>
        )}
        <RowGroup>
          {NOTIFICATION_SETTINGS.map((setting) => (
            <SettingRow key={setting} setting={setting} />
          ))}
        </RowGroup>
        <Text variant="caption" color="muted">
          {t(`news.settings.${permission === 'unavailable' ? 'reachOnWeb' : 'reach'}`)}
        </Text>
      </ScrollPage>
    </Screen>
  );
}
