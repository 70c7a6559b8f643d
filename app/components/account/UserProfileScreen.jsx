import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBlockedIds } from '../../stores/safety/blocks';
import { useUserProfile } from '../../stores/session/profile';
import { useMe } from '../../stores/session/session';
import { spacing } from '../../theme';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import ListRow from '../common/ListRow';
import LoadingState from '../common/LoadingState';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import BlockButton from '../safety/BlockButton';
import ReportButton from '../safety/ReportButton';
import ProfileSummary from './common/ProfileSummary';
import RowGroup from './common/RowGroup';
import ScrollPage from '../common/ScrollPage';

function Profile({ userId }) {
  const { t } = useTranslation();
  const { data: user, error, refetch } = useUserProfile(userId);
  const isMe = useMe().id === userId;
  const blocked = useBlockedIds().has(userId);

  if (user?.deleted) {
    return <EmptyState icon="account-off-outline" title={t('common.deletedUser')} />;
  }
  if (!user) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return (
    <ScrollPage>
      {blocked && (
        <Notice tone="neutral" icon="account-cancel-outline" text={t('safety.block.done')} />
      )}
      <ProfileSummary user={user} isOwn={isMe} />
      <RowGroup>
        <ListRow
          icon="map-marker-outline"
          title={user.neighborhoodName ?? t('account.noNeighborhood')}
        />
      </RowGroup>
      {!isMe && (
        <View style={styles.actions}>
          <ReportButton user={user} style={styles.action} />
          <BlockButton user={user} style={styles.action} />
        </View>
      )}
    </ScrollPage>
  );
}

export default function UserProfileScreen({ route }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('account.screens.UserProfile')} />}>
      <Profile userId={route.params.userId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
