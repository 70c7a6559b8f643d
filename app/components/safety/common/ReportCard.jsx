import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../../stores/clock';
import { colors, radius, spacing } from '../../../theme';
import { isPresent, nameOf } from '../../../stores/chat/chatWording';
import { formatAgo } from '../../../utils/time';
import Avatar from '../../common/Avatar';
import Badge from '../../common/Badge';
import Card from '../../common/Card';
import ListRow from '../../common/ListRow';
import Text from '../../common/Text';
import Rulings from './Rulings';

/** The profile, meetup or message as it was when reported. */
function Snapshot({ snapshot }) {
  const { t } = useTranslation();
  const { nickname, bio, photoUrl, title, description, placeName, placeAddress, text } = snapshot;
  const heading = nickname ?? title;
  const body = bio || description || text;
  const place = [placeName, placeAddress].filter(Boolean).join(' · ');

  return (
    <View style={styles.snapshot}>
      {photoUrl ? <Avatar user={snapshot} size={120} style={styles.photo} /> : null}
      {heading ? <Text variant="subheading">{heading}</Text> : null}
      {body ? <Text color="textSoft">{body}</Text> : null}
      {place || !(heading || body) ? (
        <Text variant="caption" color="textSoft">
          {place || t('account.moderation.erased')}
        </Text>
      ) : null}
    </View>
  );
}

export default function ReportCard({ report }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(60_000);
  const { reason, targetType, subject, reporter, note } = report;
  const hasProfile = isPresent(subject);
  const openProfile = () => navigation.navigate('UserProfile', { userId: subject.id });

  return (
    <Card role="article" style={styles.card}>
      <View style={styles.badges}>
        <Badge
          tone={reason === 'underage' ? 'danger' : 'warning'}
          label={t(`account.reasons.${reason}`)}
        />
        <Badge label={t(`account.moderation.targets.${targetType}`)} />
      </View>
      <ListRow
        left={<Avatar user={hasProfile ? subject : null} size={40} />}
        title={nameOf(subject)}
        subtitle={hasProfile && t('account.manner', { score: subject.mannerScore })}
        onPress={hasProfile ? openProfile : undefined}
        style={styles.subject}
      />
      <Snapshot snapshot={report.snapshot} />
      <View>
        <Text variant="caption" color="muted">
          {t('account.moderation.reportedBy', {
            name: nameOf(reporter),
            ago: formatAgo(report.createdAt, now),
          })}
        </Text>
        {note ? <Text variant="small">{note}</Text> : null}
      </View>
      <Rulings report={report} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  subject: { paddingVertical: 0 },
  snapshot: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  photo: { borderRadius: radius.badge },
});
