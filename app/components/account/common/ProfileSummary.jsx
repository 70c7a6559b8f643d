import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import Avatar from '../../common/Avatar';
import Badge from '../../common/Badge';
import Card from '../../common/Card';
import Text from '../../common/Text';
import UserText from '../../common/UserText';
import MannerBadge from '../../safety/MannerBadge';
import TrackRecord from '../../safety/TrackRecord';

/** A person's photo, name, standing and bio, then `children`. One's own score is explained. */
export default function ProfileSummary({ user, isOwn, children }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar user={user} size={72} />
        <View style={styles.names}>
          <Text variant="title">{user.nickname}</Text>
          <View style={styles.badges}>
            <MannerBadge person={user} />
            {user.isSample ? <Badge label={t('account.sample')} /> : null}
          </View>
        </View>
      </View>
      <TrackRecord person={user} />
      {user.bio ? <UserText color="textSoft" foldAfter={5} text={user.bio} /> : null}
      {isOwn && (
        <Text variant="caption" color="muted">
          {t('safety.mannerMeaning')}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  names: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
