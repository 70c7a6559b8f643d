import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { isUpcoming, statusOf } from '../../../rules/meetupStatus.js';
import { useNow } from '../../stores/clock';
import { useJoinRequests, useMeetup } from '../../stores/meetups/meetupDetail';
import { switchMeetupScreen } from '../../stores/navigation';
import { useMe } from '../../stores/session/session';
import { spacing } from '../../theme';
import { isUnavailable } from '../../stores/meetups/meetupViewer';
import { errorText } from '../../utils/errors';
import { tellApart } from '../../utils/namesakes';
import { formatDayAndTime } from '../../utils/time';
import EmptyState from '../common/EmptyState';
import Notice from '../common/Notice';
import OfflineBanner from '../common/OfflineBanner';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import MeetupPlaceholder from './common/MeetupPlaceholder';
import RequestCard from './requests/RequestCard';

export default function JoinRequestsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { meetupId } = route.params;
  const now = useNow();
  const suspended = useMe().status === 'suspended';
  const detail = useMeetup(meetupId);
  const requests = useJoinRequests(meetupId);
  const meetup = detail.data;

  const seats = meetup && `${meetup.participantCount}/${meetup.maxParticipants} · ${meetup.title}`;
  const header = <ScreenHeader title={t('meetup.requests.title')} subtitle={seats} />;
  const missing = [requests, detail].find(({ data, error }) => !data || isUnavailable(error));
  if (missing) return <MeetupPlaceholder header={header} query={missing} />;

  // The server rejects these at the start; the clock says so here first.
  const upcoming = isUpcoming(meetup, now);
  const members = meetup.participants ?? [];
  const asking = upcoming
    ? requests.data.filter(({ id }) => !members.some((one) => one.id === id))
    : [];
  const waiting = tellApart([...members, ...asking]).slice(members.length);
  const seatFree = statusOf(meetup, now) === 'open';
  const obstacle = suspended ? errorText('suspended') : !seatFree && t('meetup.requests.full');
  const notice = obstacle
    ? { text: obstacle, tone: 'warning' }
    : { text: t('meetup.requests.deadline', { time: formatDayAndTime(meetup.startAt, now) }) };

  return (
    <Screen header={header}>
      <OfflineBanner />
      <FlatList
        data={waiting}
        contentContainerStyle={styles.list}
        ListHeaderComponent={waiting.length > 0 ? <Notice {...notice} /> : null}
        ListEmptyComponent={
          <EmptyState
            icon="account-clock-outline"
            title={t('meetup.requests.empty')}
            message={upcoming && t('meetup.requests.emptyHint')}
            action={{
              label: t('meetup.requests.seeMeetup'),
              variant: 'secondary',
              onPress: () => switchMeetupScreen(navigation, 'MeetupDetail', meetupId),
            }}
          />
        }
        renderItem={({ item }) => (
          <RequestCard meetupId={meetupId} request={item} canApprove={!obstacle} now={now} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.md, padding: spacing.page, paddingTop: spacing.sm },
});
