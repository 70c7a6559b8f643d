import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { nameOf } from '../../stores/chat/chatWording';
import { usePersonRecord } from '../../stores/safety/moderation';
import { spacing } from '../../theme';
import { formatDateAndTime } from '../../utils/time';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import ErrorState from '../common/ErrorState';
import ListRow from '../common/ListRow';
import LoadingState from '../common/LoadingState';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import { pageContent } from '../common/ScrollPage';
import Text from '../common/Text';
import UserText from '../common/UserText';
import EarlierSanctions from './common/EarlierSanctions';
import OpenCaseButton from './common/OpenCaseButton';
import ReportCard from './common/ReportCard';
import MannerBadge from './MannerBadge';
import TrackRecord from './TrackRecord';

/** A card under the heading `name`, unless it has no rows. */
function Section({ name, children: rows }) {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <Card style={styles.card}>
      <Text variant="heading">{t(`safety.moderation.record.${name}`)}</Text>
      {rows}
    </Card>
  );
}

const logLine = (parts, index) => (
  <Text key={index} variant="small" color="textSoft">
    {parts.join(' · ')}
  </Text>
);

function PersonRecord({ person }) {
  const { t } = useTranslation();
  const page = useRef(null);
  const word = (key) => t(`safety.moderation.${key}`);
  // The latest case comes first.
  const showCases = () => page.current.scrollTo({ y: 0 });

  return (
    <ScrollView ref={page} contentContainerStyle={pageContent}>
      <Card style={styles.card}>
        <ListRow
          left={<Avatar user={person.deleted ? null : person} />}
          title={nameOf(person)}
          subtitle={word(`standing.${person.status}`)}
          right={<MannerBadge person={person} />}
        />
        <TrackRecord person={person} />
        {person.bio ? <UserText color="textSoft" foldAfter={5} text={person.bio} /> : null}
        <OpenCaseButton
          variant="secondary"
          targetType="user"
          targetId={person.id}
          onOpened={showCases}
        />
        <EarlierSanctions sanctions={person.sanctions} />
      </Card>
      {person.cases.map((report) => (
        <ReportCard key={report.id} report={report} inRecord onCaseOpened={showCases} />
      ))}
      <Section name="meetups">
        {person.meetups.map(({ id, hostId, title, startAt, status, state }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={[
              formatDateAndTime(startAt),
              word(`seat.${hostId === person.id ? 'host' : state}`),
              ...(['cancelled', 'hidden'].includes(status) ? [word(`marks.${status}`)] : []),
            ].join(' · ')}
            right={
              hostId === person.id &&
              status !== 'hidden' && (
                <OpenCaseButton targetType="meetup" targetId={id} onOpened={showCases} />
              )
            }
          />
        ))}
      </Section>
      <Section name="filedReports">
        {person.filedReports
          .map(({ createdAt, reason, status }) => [
            formatDateAndTime(createdAt),
            t(`safety.reasons.${reason}`),
            word(`outcome.${status}`),
          ])
          .map(logLine)}
      </Section>
      <Section name="lookups">
        {person.lookups
          .map(({ createdAt, moderator, kind }) => [
            formatDateAndTime(createdAt),
            nameOf(moderator),
            word(`lookup.${kind}`),
          ])
          .map(logLine)}
      </Section>
    </ScrollView>
  );
}

/** All that a moderator can see of one person, and the way to act on them without a report. */
export default function PersonRecordScreen({ route }) {
  const { t } = useTranslation();
  const { data: person, error, refetch } = usePersonRecord(route.params.userId);
  const placeholder = error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
  return (
    <Screen header={<ScreenHeader title={t('safety.moderation.record.title')} />}>
      {person ? <PersonRecord person={person} /> : placeholder}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
