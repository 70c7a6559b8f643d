import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useChats, useChatSync, useSortedChats } from '../../stores/chat/chat';
import { spacing } from '../../theme';
import BrandHeader from '../common/BrandHeader';
import EmptyState from '../common/EmptyState';
import LoadingState from '../common/LoadingState';
import OfflineBanner from '../common/OfflineBanner';
import Screen from '../common/Screen';
import Text from '../common/Text';
import ChatListRow from './common/ChatListRow';
import LoadFailure from './common/LoadFailure';

function NoChats({ onBrowse }) {
  const { t } = useTranslation();
  const status = useChats((state) => state.listStatus);

  if (status === 'loading') return <LoadingState />;
  if (status === 'error') return <LoadFailure />;
  return (
    <EmptyState
      icon="chat-outline"
      title={t('chat.list.emptyTitle')}
      message={t('chat.list.emptyMessage')}
      action={{ label: t('chat.list.browse'), onPress: onBrowse }}
    />
  );
}

export default function ChatsScreen({ navigation }) {
  const { t } = useTranslation();
  const sync = useChatSync();
  const { current, past } = useSortedChats();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await sync.refresh();
    setRefreshing(false);
  }

  const renderChat = ({ item, index }) => (
    <>
      {index === current.length && (
        <Text role="heading" variant="caption" color="muted" style={styles.section}>
          {t('chat.list.past')}
        </Text>
      )}
      <ChatListRow chat={item} past={index >= current.length} />
    </>
  );

  return (
    <Screen inTab header={<BrandHeader />}>
      <Text role="heading" variant="heading" style={styles.title}>
        {t('common.tabs.Chats')}
      </Text>
      <OfflineBanner />
      <FlatList
        data={[...current, ...past]}
        keyExtractor={(chat) => chat.meetupId}
        renderItem={renderChat}
        refreshing={refreshing}
        onRefresh={refresh}
        onEndReached={() => sync.loadMoreChats()}
        ListEmptyComponent={<NoChats onBrowse={() => navigation.navigate('Home')} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  section: { paddingHorizontal: spacing.page, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  list: { flexGrow: 1, paddingBottom: spacing.lg },
});
