import { useTranslation } from 'react-i18next';
import { useDigest } from '../../stores/notifications/bannerQueue';
import { openRoute } from '../../stores/navigation';
import EmptyState from '../common/EmptyState';
import ListRow from '../common/ListRow';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import RowGroup from './common/RowGroup';
import ScrollPage from './common/ScrollPage';

/** The notifications that shared one banner, each leading to its own screen. */
export default function UpdatesScreen() {
  const { t } = useTranslation();
  const notices = useDigest((digest) => digest.notices);

  return (
    <Screen header={<ScreenHeader title={t('account.updates.title')} />}>
      {notices.length === 0 ? (
        <EmptyState icon="bell-outline" title={t('account.updates.empty')} />
      ) : (
        <ScrollPage>
          <RowGroup>
            {notices.map(({ id, icon, title, text, route }) => (
              <ListRow
                key={id}
                icon={icon}
                title={title}
                subtitle={text}
                lines={2}
                onPress={() => openRoute(route)}
              />
            ))}
          </RowGroup>
        </ScrollPage>
      )}
    </Screen>
  );
}
