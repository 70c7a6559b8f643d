import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { isUpcoming } from '../../../rules/meetupStatus.js';
import { useNow } from '../../stores/clock';
import { useOnline } from '../../stores/live/connection';
import { useMeetup } from '../../stores/meetups/meetupDetail';
import { useMe } from '../../stores/session/session';
import { spacing } from '../../theme';
import { errorText } from '../../utils/errors';
import { tellApart } from '../../utils/namesakes';
import { isUnavailable } from '../../stores/meetups/meetupViewer';
import Button from '../common/Button';
import Notice from '../common/Notice';
import OfflineBanner from '../common/OfflineBanner';
import OpenInAppButton from '../common/OpenInAppButton';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import SafetyButton from '../safety/SafetyButton';
import MeetupPlaceholder from './common/MeetupPlaceholder';
import RepeatNotice from './common/RepeatNotice';
import { BlockedMemberNotice, RemovalRequests } from './detail/BlockNotices';
import WhenAndWhereCard from './detail/WhenAndWhereCard';
import Headline from './detail/Headline';
import InviteCard from './detail/InviteCard';
import MainAction from './detail/MainAction';
import MeetupMenu from './detail/MeetupMenu';
import PeopleCard from './detail/PeopleCard';
import RequestsLink from './detail/RequestsLink';
import FirstMeetingAdvice from './FirstMeetingAdvice';

function withDistinctPeople(meetup) {
  if (!meetup.participants?.every(({ id }) => id)) return meetup;
  const participants = tellApart(meetup.participants);
  const seatedHost = participants.find(({ id }) => id === meetup.hostId);
  return { ...meetup, participants, host: { ...meetup.host, ...seatedHost } };
}

export default function MeetupDetailScreen({ route }) {
  const { t } = useTranslation();
  const me = useMe();
  const online = useOnline();
  const now = useNow();
  const query = useMeetup(route.params.meetupId);
  const meetup = query.data && withDistinctPeople(query.data);
  const title = t('meetup.detail.title');

  if (!meetup || isUnavailable(query.error)) {
    return <MeetupPlaceholder header={<ScreenHeader title={title} />} query={query} />;
  }

  const hostsUpcoming = meetup.hostId === me.id && isUpcoming(meetup, now);
  const answersRequests = hostsUpcoming && (meetup.approvalRequired || meetup.pendingCount > 0);
  const awaitsFirstGuest = hostsUpcoming && meetup.participantCount === 1 && !meetup.requestsPaused;

  return (
    <Screen
      // A notification can swap the meetup, and a dialog that is open must not carry over.
      key={meetup.id}
      header={
        <ScreenHeader
          title={title}
          right={
            <>
              <SafetyButton meetupId={meetup.id} host={meetup.host} />
              <MeetupMenu meetup={meetup} now={now} />
            </>
          }
        />
      }
      footer={<MainAction meetup={meetup} now={now} />}>
      <OfflineBanner />
      <ScrollView contentContainerStyle={styles.content}>
        {query.error && online ? (
          <Notice
            tone="warning"
            text={errorText(query.error)}
            right={
              <Button
                small
                variant="text"
                label={t('common.retry')}
                onPress={() => query.refetch()}
              />
            }
          />
        ) : null}
        <Headline meetup={meetup} now={now} />
        {meetup.cancelReason ? (
          <Notice
            tone="danger"
            icon="calendar-remove-outline"
            text={t('meetup.detail.cancelReason', { reason: meetup.cancelReason })}
          />
        ) : null}
        <RepeatNotice past={meetup} />
        <BlockedMemberNotice meetup={meetup} />
        <RemovalRequests meetup={meetup} now={now} />
        <FirstMeetingAdvice meetup={meetup} />
        {meetup.note ? (
          <Notice icon="pin-outline" text={t('meetup.detail.note', { note: meetup.note })} />
        ) : null}
        {answersRequests && <RequestsLink meetup={meetup} />}
        {awaitsFirstGuest && <InviteCard meetup={meetup} />}
        <WhenAndWhereCard meetup={meetup} now={now} />
        <PeopleCard meetup={meetup} now={now} />
        <OpenInAppButton meetupId={meetup.id} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
});
