import { useTranslation } from 'react-i18next';
import { SETTING_GROUPS } from '../../../rules/notifications.js';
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

/** One switch for a group of stored settings. If only some of them are off, it says which. */
function GroupSwitch({ group }) {
  const { t } = useTranslation();
  const stored = useMe().notificationSettings;
  const saving = useSaveNotificationSettings();
  const settings = SETTING_GROUPS[group];
  const off = settings.filter(
    (one) => (saving.isPending ? saving.variables : stored)[one] === false
  );
  const on = off.length < settings.length;
  const names = () => off.map((one) => t(`news.settings.parts.${one}`)).join(', ');
  const toggle = () => saving.mutate(Object.fromEntries(settings.map((one) => [one, !on])));

  return (
    <ListRow
      role="switch"
      aria-checked={on}
      title={t(`news.settings.${group}.title`)}
      subtitle={
        on && off.length > 0
          ? t('news.settings.except', { names: names() })
          : t(`news.settings.${group}.hint`)
      }
      right={
        <Icon
          name={on ? 'toggle-switch' : 'toggle-switch-off'}
          size={52}
          color={on ? 'primary' : 'borderStrong'}
        />
      }
      onPress={() => saving.isPending || toggle()}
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
          {Object.keys(SETTING_GROUPS).map((group) => (
            <GroupSwitch key={group} group={group} />
          ))}
        </RowGroup>
        <Text variant="caption" color="muted">
          {t(`news.settings.${permission === 'unavailable' ? 'reachOnWeb' : 'reach'}`)}
        </Text>
      </ScrollPage>
    </Screen>
  );
}
