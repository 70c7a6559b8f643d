import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { useChatSync } from '../../../stores/chat/chat';
import { useTimeline } from '../../../stores/chat/chatRoom';
import { spacing } from '../../../theme';
import ErrorState from '../../common/ErrorState';
import LoadingState from '../../common/LoadingState';
import LatestButton from './LatestButton';
import TimelineRow from './TimelineRow';
import TypingLine from './TypingLine';
import { useTimelineScroll } from './useTimelineScroll';

const keyOfRow = (row) => row.key;

// On the web, any scroll counts as a drag, and a new message would take the composer's focus.
const KEYBOARD_DISMISS_MODE = Platform.select({ ios: 'interactive', default: 'none' });

/** Inverted, so that older pages are added at its far end and nothing on screen moves. */
const RowList = memo(function RowList({ meetupId, rows, loadingOlder, onMenu }) {
  const { t } = useTranslation();
  const sync = useChatSync();
  const { listProps, away, newCount, showLatest } = useTimelineScroll(rows);

  const renderRow = useCallback(
    ({ item: { key, ...row } }) => <TimelineRow {...row} onMenu={onMenu} />,
    [onMenu]
  );

  return (
    <>
      <FlatList
        inverted
        testID="timeline"
        role="log"
        aria-live="off"
        aria-label={t('chat.messages')}
        data={rows}
        keyExtractor={keyOfRow}
        renderItem={renderRow}
        initialNumToRender={14}
        windowSize={6}
        onEndReached={() => sync.loadOlder(meetupId)}
        onEndReachedThreshold={1.5}
        ListFooterComponent={loadingOlder ? <LoadingState style={styles.older} /> : null}
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        {...listProps}
      />
      {away && <LatestButton newCount={newCount} onPress={showLatest} />}
    </>
  );
});

export default function Timeline({ chat, onMenu }) {
  const sync = useChatSync();
  const { meetupId, people } = chat;
  const { rows, status, loadingOlder } = useTimeline(chat);

  if (rows.length === 0 && status === 'loading') return <LoadingState />;
  if (rows.length === 0 && status === 'error') {
    return <ErrorState error="network" onRetry={() => sync.refresh()} style={styles.fill} />;
  }
  return (
    <View style={styles.fill}>
      <RowList meetupId={meetupId} rows={rows} loadingOlder={loadingOlder} onMenu={onMenu} />
      <TypingLine meetupId={meetupId} people={people} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Upside down: a short chat starts at the top, and the padding leaves room for who is typing.
  rows: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
  },
  older: { flexGrow: 0, padding: spacing.md },
});
