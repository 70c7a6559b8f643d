import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { refreshAreaLists } from '../../../stores/live/live';
import { useUpNext } from '../../../stores/meetups/seatedMeetups';
import { useBrowsing } from '../../../stores/nearby/browsing';
import { useDemand } from '../../../stores/nearby/demand';
import { locate } from '../../../stores/nearby/location';
import { colors, radius, sizes, spacing } from '../../../theme';
import Icon from '../../common/Icon';
import ListRow from '../../common/ListRow';
import AttendanceQuestion from '../../safety/AttendanceQuestion';
import ListEnd from './ListEnd';
import MeetupCard from '../MeetupCard';
import PullToRefresh from './PullToRefresh';
import UpNext from './UpNext';
import { useSteadyRows } from './useSteadyRows';

const CARDS_PER_SCREEN = 5;
// Once the list is scrolled, a card that arrives above must not push the visible ones down.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: spacing.lg };

const renderRow = ({ item: { meetup, km, gone } }) => (
  <View style={styles.row}>
    <MeetupCard meetup={meetup} km={km} gone={gone} />
  </View>
);

/** The cards of `nearby`, under the member's own. Running ones cannot be joined, so they fold. */
function SteadyList({ nearby, demand, header }) {
  const { t } = useTranslation();
  const [rows, touchHandlers] = useSteadyRows(nearby.rows);
  const [unfolded, setUnfolded] = useState(false);
  const [refreshing, setRefreshing] = useState(false);
  const upNext = useUpNext();
  const others = rows.filter((row) => !upNext.some(({ id }) => id === row.id));
  const coming = others.filter((row) => !row.running);
  const runningCount = others.length - coming.length;

  async function refresh() {
    setRefreshing(true);
    locate();
    await refreshAreaLists();
    setRefreshing(false);
  }

  const fold = runningCount > 0 && (
    <ListRow
      icon="progress-clock"
      title={t('nearby.list.running', { count: runningCount })}
      right={<Icon name={unfolded ? 'chevron-up' : 'chevron-down'} color="muted" />}
      aria-expanded={unfolded}
      onPress={() => setUnfolded(!unfolded)}
      style={styles.fold}
    />
  );

  return (
    <FlatList
      testID="meetup-list"
      data={unfolded ? others : coming}
      renderItem={renderRow}
      initialNumToRender={CARDS_PER_SCREEN}
      maxToRenderPerBatch={CARDS_PER_SCREEN}
      windowSize={5}
      maintainVisibleContentPosition={KEEP_PLACE}
      ListHeaderComponent={
        <>
          {upNext.map((meetup) => (
            <UpNext key={meetup.id} meetup={meetup} />
          ))}
          <AttendanceQuestion style={styles.question} />
          {header}
          {fold}
        </>
      }
      ListFooterComponent={
        <ListEnd nearby={nearby} demand={demand} isEmpty={rows.every((row) => row.running)} />
      }
      ListFooterComponentStyle={styles.end}
      refreshControl={<PullToRefresh refreshing={refreshing} onRefresh={refresh} />}
      contentContainerStyle={styles.content}
      {...touchHandlers}
    />
  );
}

/** A new question gets a new list, which starts at its top. */
export default function MeetupList(props) {
  const question = useBrowsing((browsing) => JSON.stringify(browsing));
  const demand = useDemand(props.nearby.filters.category);
  return <SteadyList key={question} demand={demand} {...props} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.page, paddingTop: 2 },
  fold: {
    minHeight: sizes.touch,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  question: { marginBottom: spacing.md },
  row: { paddingBottom: spacing.md },
  // Clear of the Create button.
  end: { flexGrow: 1, paddingBottom: sizes.button + spacing.xl },
});
