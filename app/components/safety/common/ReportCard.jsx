import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPresent, nameOf } from '../../../stores/chat/chatWording';
import { useNow } from '../../../stores/clock';
import { spacing } from '../../../theme';
import { formatAgo, formatDateAndTime } from '../../../utils/time';
import Avatar from '../../common/Avatar';
import Badge from '../../common/Badge';
import Card from '../../common/Card';
import ListRow from '../../common/ListRow';
import Notice from '../../common/Notice';
import Text from '../../common/Text';
import UserText from '../../common/UserText';
import EarlierSanctions from './EarlierSanctions';
import { Conversation, Snapshot } from './Evidence';
import Rulings from './Rulings';

/** One for each wording that was reported. Every report has its own copy of a photo. */
const distinctSnapshots = (reports) => [
  ...new Map(
    reports.map(({ snapshot }) => [
      JSON.stringify({ ...snapshot, photoUrl: Boolean(snapshot.photoUrl) }),
      snapshot,
    ])
  ),
];

function Filing({ report: { reporter, reason, note, createdAt }, now }) {
  const { t } = useTranslation();
  const by = { name: nameOf(reporter), ago: formatAgo(createdAt, now) };
  return (
    <View>
      <Text variant="caption" color="muted">
        {`${t('safety.moderation.reportedBy', by)} · ${t(`safety.reasons.${reason}`)}`}
      </Text>
      {note ? <UserText variant="small" foldAfter={4} text={note} /> : null}
    </View>
  );
}

/** A case: every report about one thing, which get one ruling. It leads to the person's record. */
export default function ReportCard({ report, keep, inRecord, onCaseOpened }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(60_000);
  const { targetType, subject, meetup, sharedMeetups, lines, reports, reportCount } = report;
  const hasProfile = isPresent(subject);
  const meetups = sharedMeetups.length > 0 ? sharedMeetups : [meetup].filter(Boolean);
  const openRecord = () => navigation.navigate('PersonRecord', { userId: subject.id });
  const reasons = [...new Set(reports.map(({ reason }) => reason))];

  return (
    <Card role="article" style={styles.card}>
      <View style={styles.badges}>
        {reasons.map((reason) => (
          <Badge
            key={reason}
            tone={reason === 'underage' ? 'danger' : 'warning'}
            label={t(`safety.reasons.${reason}`)}
          />
        ))}
        <Badge label={t(`safety.moderation.targets.${targetType}`)} />
        {reportCount > 1 && (
          <Badge tone="primary" label={t('safety.moderation.reportCount', { reportCount })} />
        )}
      </View>
      <ListRow
        left={<Avatar user={hasProfile ? subject : null} size={40} />}
        title={nameOf(subject)}
        subtitle={hasProfile && t('safety.manner', { score: subject.mannerScore })}
        onPress={subject && !inRecord ? openRecord : undefined}
        style={styles.row}
      />
      {subject && <EarlierSanctions sanctions={report.earlierSanctions} />}
      {distinctSnapshots(reports.filter((one) => one.targetType !== 'message')).map(
        ([key, snapshot]) => (
          <Snapshot key={key} snapshot={snapshot} />
        )
      )}
      {report.profileChanged && report.status === 'open' && (
        <Notice tone="warning" text={t('safety.moderation.profileChanged')} />
      )}
      {meetups.map(({ id, title, startAt, placeName }) => (
        <ListRow
          key={id}
          icon="calendar-outline"
          title={title}
          subtitle={`${formatDateAndTime(startAt)} · ${placeName}`}
          style={styles.row}
        />
      ))}
      {!meetup && reasons.includes('no-show') && (
        <Notice tone="neutral" text={t('safety.moderation.noSharedMeetup')} />
      )}
      {lines.length > 0 && (
        <Conversation report={report} onCaseOpened={onCaseOpened ?? openRecord} />
      )}
      {reports.map((one) => (
        <Filing key={one.id} report={one} now={now} />
      ))}
      <Rulings report={report} keep={keep} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  row: { paddingVertical: 0 },
});
