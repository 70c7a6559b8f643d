import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPresent, nameOf, titleOf } from '../../stores/chat/chatWording';
import { personIn } from '../../stores/chat/people';
import { useBlockedIds } from '../../stores/safety/blocks';
import { useLeftLines, useLeftMeetup } from '../../stores/safety/leftMeetups';
import { openSafety } from '../../stores/safety/safetySheet';
import { useMe } from '../../stores/session/session';
import { spacing } from '../../theme';
import { formatDateAndTime } from '../../utils/time';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import ListTabs from '../common/ListTabs';
import LoadingState from '../common/LoadingState';
import Notice from '../common/Notice';
import QueryList from '../common/QueryList';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import ScrollPage from '../common/ScrollPage';
import AttendanceQuestion from './AttendanceQuestion';
import { Line } from './common/Evidence';

const TABS = ['members', 'lines'];

function Members({ meetup, people }) {
  const { t } = useTranslation();
  const { id: meetupId, hostId, members, reportableUntil } = meetup;
  return (
    <ScrollPage>
      <Notice
        icon="clock-outline"
        text={t('safety.left.until', { until: formatDateAndTime(reportableUntil) })}
      />
      <AttendanceQuestion hasLeft meetupId={meetupId} />
      {members.map(({ id }) => {
        const person = personIn(people, id);
        return (
          <Card key={id} style={styles.member}>
            <ListRow
              left={<Avatar user={isPresent(person) ? person : null} />}
              title={nameOf(person)}
              subtitle={t(id === hostId ? 'safety.left.host' : 'safety.left.guest')}
              onPress={() => openSafety({ meetupId, person })}
            />
          </Card>
        );
      })}
      {people[hostId] && (
        <Button
          variant="outline"
          label={t('safety.report.title.meetup')}
          onPress={() => openSafety({ meetupId, aboutMeetup: true })}
        />
      )}
    </ScrollPage>
  );
}

function LineCard({ meetupId, line, person }) {
  const { t } = useTranslation();
  const isMine = useMe().id === person?.id;
  const [revealed, setRevealed] = useState(false);
  const isCollapsed = useBlockedIds().has(person?.id) && Boolean(line.text) && !revealed;

  return (
    <Card role="group" aria-label={nameOf(person)} style={styles.line}>
      <View style={styles.words}>
        <Line line={isCollapsed ? { ...line, text: '' } : line} name={nameOf(person)}>
          {isCollapsed && (
            <Button
              small
              variant="text"
              label={t('safety.left.reveal')}
              onPress={() => setRevealed(true)}
            />
          )}
        </Line>
      </View>
      {!isMine && !line.hidden && (
        <IconButton
          icon="flag-outline"
          label={t('safety.report.title.message')}
          onPress={() => openSafety({ meetupId, messageId: line.id, person })}
        />
      )}
    </Card>
  );
}

function Lines({ meetup, people }) {
  const { t } = useTranslation();
  return (
    <QueryList
      query={useLeftLines(meetup.id)}
      renderItem={(line) => (
        <LineCard
          meetupId={meetup.id}
          line={line}
          person={personIn(people, line.sender?.id) ?? line.sender}
        />
      )}
      empty={{ icon: 'chat-outline', title: t('safety.left.lines.empty') }}
    />
  );
}

function LeftMeetup({ meetup }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState(TABS[0]);
  const people = Object.fromEntries(meetup.members.map((person) => [person.id, person]));
  const Tab = tab === 'members' ? Members : Lines;
  return (
    <>
      <ListTabs
        label={t(`safety.left.${tab}.tab`)}
        tabs={TABS}
        wording="safety.left"
        value={tab}
        onChange={setTab}
      />
      <Tab meetup={meetup} people={people} />
    </>
  );
}

/** A meetup that the member is out of, as they last saw it, so that they can still block and report. */
export default function LeftMeetupScreen({ route }) {
  const { t } = useTranslation();
  const { data: meetup, error, refetch } = useLeftMeetup(route.params.meetupId);

  function content() {
    if (error?.status === 404)
      return <EmptyState icon="exit-to-app" title={t('safety.left.gone')} />;
    if (meetup) return <LeftMeetup meetup={meetup} />;
    return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  }
  return (
    <Screen
      header={<ScreenHeader title={t('safety.left.title')} subtitle={meetup && titleOf(meetup)} />}>
      {content()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  member: { paddingVertical: spacing.xs },
  line: { flexDirection: 'row', padding: spacing.xs },
  words: { flex: 1 },
});
