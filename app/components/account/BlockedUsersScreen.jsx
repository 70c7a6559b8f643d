import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBlockedUsers } from '../../stores/safety/blocks';
import { nameOf } from '../../stores/chat/chatWording';
import { spacing } from '../../theme';
import Avatar from '../common/Avatar';
import ListRow from '../common/ListRow';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import BlockButton from '../safety/BlockButton';
import ReportButton from '../safety/ReportButton';
import QueryList from '../common/QueryList';
import RowGroup from './common/RowGroup';

export default function BlockedUsersScreen() {
  const { t } = useTranslation();
  const blocked = useBlockedUsers();

  return (
    <Screen header={<ScreenHeader title={t('account.screens.BlockedUsers')} />}>
      <QueryList
        query={blocked}
        renderItem={(user) => (
          <RowGroup>
            <ListRow
              left={<Avatar user={user.deleted ? null : user} />}
              title={nameOf(user)}
              right={
                <View style={styles.actions}>
                  <ReportButton small user={user} />
                  <BlockButton small user={user} />
                </View>
              }
            />
          </RowGroup>
        )}
        empty={{
          icon: 'account-cancel-outline',
          title: t('safety.block.empty'),
          message: t('safety.block.emptyHint'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
