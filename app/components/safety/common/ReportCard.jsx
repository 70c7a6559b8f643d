import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPresent, nameOf } from '../../../stores/chat/chatWording';
import { useNow } from '../../../stores/clock';
import { spacing } from '../../../theme';
import { formatAgo, formatDateAndTime, formatFullDate } from '../../../utils/time';
import Avatar from '../../common/Avatar';
import Badge from '../../common/Badge';
import Card from '../../common/Card';
import ListRow from '../../common/ListRow';
import Notice from '../../common/Notice';
import Text from '../../common/Text';
import UserText from '../../common/UserText';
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

function EarlierSanctions({ sanctions }) {
  const { t } = useTranslation();
  const list = sanctions.map(({ type, reason, createdAt }) =>
    t('safety.moderation.earlier.one', {
      action: t(`safety.moderation.actions.${type}`),
      reason: t(`safety.reasons.${reason}`),
      date: formatFullDate(createdAt),
    })
  );
  return list.length > 0 ? (
    <Notice
      tone="danger"
      icon="history"
      text={t('safety.moderation.earlier.some', { list: list.join(', ') })}
    />
  ) : (
    <Text variant="caption" color="muted">
      {t('safety.moderation.earlier.none')}
    </Text>
  );
}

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

/** A case: every report about one thing, which get one ruling. */
export default function ReportCard({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(60_000);
  const { targetType, targetId, subject, meetup, lines, reports, reportCount } = report;
  const hasProfile = isPresent(subject);
  const openProfile = () => navigation.navigate('UserProfile', { userId: subject.id });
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
        onPress={hasProfile ? openProfile : undefined}
        style={styles.row}
      />
      {subject && <EarlierSanctions sanctions={report.earlierSanctions} />}
      {targetType !== 'message' &&
        distinctSnapshots(reports).map(([key, snapshot]) => (
          <Snapshot key={key} snapshot={snapshot} />
        ))}
      {meetup && (
        <ListRow
          icon="calendar-outline"
          title={meetup.title}
          subtitle={`${formatDateAndTime(meetup.startAt)} · ${meetup.placeName}`}
          style={styles.row}
        />
      )}
      {!meetup && reasons.includes('no-show') && (
        <Notice tone="neutral" text={t('safety.moderation.noSharedMeetup')} />
      )}
      {lines.length > 0 && <Conversation lines={lines} reportedId={targetId} />}
      {reports.map((one) => (
        <Filing key={one.id} report={one} now={now} />
      ))}
      <Rulings report={report} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  row: { paddingVertical: 0 },
});
