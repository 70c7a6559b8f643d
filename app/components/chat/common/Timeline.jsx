import { memo, useCallback, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, View } from 'react-native';
import { useTimeline } from '../../../stores/chat/useTimeline';
import { useIsInView } from '../../../stores/inView';
import { spacing } from '../../../theme';
import Button from '../../common/Button';
import LoadingState from '../../common/LoadingState';
import { useHasOverlay } from '../../common/overlayStack';
import Text from '../../common/Text';
import FirstMeetingAdvice from '../../meetup/FirstMeetingAdvice';
import LatestButton from './LatestButton';
import LoadFailure from './LoadFailure';
import TimelineRow from './TimelineRow';
import TypingLine from './TypingLine';
import { useAnnouncements } from './useAnnouncements';
import { useListPlace } from './useListPlace';

const keyOfRow = (row) => row.key;

// On the web, any scroll counts as a drag, and a new message would take the composer's focus.
const KEYBOARD_DISMISS_MODE = Platform.select({ ios: 'interactive', default: 'none' });
// The list never unmounts its first rows, and the slice that it gets is bounded already.
const EVERY_ROW = 1000;

/** What lies beyond the rows on one `side`: nothing, more on its way, or a failure to load it. */
function ListEnd({ side, state, onRetry }) {
  const { t } = useTranslation();
  if (state === 'loading') return <LoadingState style={styles.more} />;
  if (state !== 'failed') return null;
  return (
    <View style={styles.failed}>
      <Text variant="caption" color="muted" align="center">
        {t(`chat.pageFailed.${side}`)}
      </Text>
      <Button small variant="secondary" label={t('common.retry')} onPress={() => onRetry(side)} />
    </View>
  );
}

/** Inverted, so that it rests at the latest message when the keyboard or the composer grows. */
const RowList = memo(function RowList({ meetup, announcing, ...timeline }) {
  const { t } = useTranslation();
  const { rows, target, following, retry } = timeline;
  const place = useListPlace(timeline);
  const targetKey = target.key;

  const renderRow = useCallback(
    ({ item: { key, order, ...row } }) => <TimelineRow {...row} isTarget={key === targetKey} />,
    [targetKey]
  );

  return (
    <FlatList
      inverted
      strictMode
      testID="timeline"
      role="log"
      aria-live={announcing && following ? 'polite' : 'off'}
      aria-label={t('chat.messages')}
      data={rows}
      keyExtractor={keyOfRow}
      renderItem={renderRow}
      initialNumToRender={EVERY_ROW}
      removeClippedSubviews={false}
      ListHeaderComponent={<ListEnd side="newer" state={timeline.newer} onRetry={retry} />}
      ListFooterComponent={
        timeline.older ? (
          <ListEnd side="older" state={timeline.older} onRetry={retry} />
        ) : (
          <FirstMeetingAdvice meetup={meetup} style={styles.advice} />
        )
      }
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rows}
      {...place}
    />
  );
});

/** The room's messages. Its ref has `jumpTo(seq)` and `showLatest()`. */
export default function Timeline({ ref, chat }) {
  const { meetupId, people, unreadCount } = chat;
  const isCovered = useHasOverlay();
  const isWatching = useIsInView() && !isCovered;
  const timeline = useTimeline(chat, isWatching);
  const { status, turn, isAway, jumpTo, showLatest, ...list } = timeline;
  const announcing = useAnnouncements(chat);
  useImperativeHandle(ref, () => ({ jumpTo, showLatest }), [jumpTo, showLatest]);

  if (list.rows.length === 0 && status === 'loading') return <LoadingState />;
  if (list.rows.length === 0 && status === 'error') {
    return <LoadFailure style={styles.fill} />;
  }
  return (
    <View style={styles.fill}>
      <RowList
        key={turn}
        meetup={chat.meetup}
        announcing={announcing}
        isWatching={isWatching}
        {...list}
      />
      {isAway && <LatestButton newCount={unreadCount} onPress={showLatest} />}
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
  advice: { marginTop: spacing.sm, marginHorizontal: spacing.xs },
  more: { flexGrow: 0, padding: spacing.md },
  failed: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
});
