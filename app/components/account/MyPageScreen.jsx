import { useTranslation } from 'react-i18next';
import { isExpired } from '../../../rules/neighborhood.js';
import { useNow } from '../../stores/clock';
import { dongName } from '../../stores/nearby/nearbyLabels';
import { useIsModerator, useMe } from '../../stores/session/session';
import BrandHeader from '../common/BrandHeader';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import OfflineBanner from '../common/OfflineBanner';
import Screen from '../common/Screen';
import ModerationRow from '../safety/ModerationRow';
import SanctionNotice from '../safety/SanctionNotice';
import ExitRows from './common/ExitRows';
import MyDataRow from './common/MyDataRow';
import ProfileSummary from './common/ProfileSummary';
import RowGroup from './common/RowGroup';
import ScrollPage from '../common/ScrollPage';

export default function MyPageScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const isModerator = useIsModerator();
  const now = useNow(60_000);

  const neighborhoods = me.neighborhoods
    .map((one) => {
      const name = dongName(one, me.neighborhoods);
      return isExpired(one, now) ? t('account.expired', { name }) : name;
    })
    .join(' · ');
  const activeCount = me.activeMeetupIds.length;
  const leadsTo = (route) => ({
    title: t(`account.screens.${route}`),
    onPress: () => navigation.navigate(route),
  });

  return (
    <Screen inTab header={<BrandHeader />}>
      <OfflineBanner />
      <ScrollPage>
        <SanctionNotice />
        <ProfileSummary isOwn user={me}>
          <Button
            small
            variant="secondary"
            label={t('account.screens.ProfileForm')}
            onPress={() => navigation.navigate('ProfileForm')}
          />
        </ProfileSummary>
        <RowGroup>
          <ListRow
            {...leadsTo('Neighborhoods')}
            icon="map-marker-outline"
            subtitle={neighborhoods || t('account.noNeighborhood')}
          />
          <ListRow
            {...leadsTo('MyMeetups')}
            icon="calendar-check-outline"
            subtitle={activeCount > 0 && t('account.meetups.active', { count: activeCount })}
          />
          {isModerator && <ModerationRow {...leadsTo('Moderation')} />}
        </RowGroup>
        <RowGroup>
          <ListRow {...leadsTo('NotificationSettings')} icon="bell-outline" />
          <ListRow {...leadsTo('BlockedUsers')} icon="account-cancel-outline" />
          <MyDataRow />
          <ListRow {...leadsTo('Policy')} icon="file-document-outline" />
        </RowGroup>
        <ExitRows />
      </ScrollPage>
    </Screen>
  );
}
