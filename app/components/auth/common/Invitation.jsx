import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { invitationLine } from '../../../../rules/invitation.js';
import { spacing } from '../../../theme';
import Card from '../../common/Card';
import CategoryTile from '../../common/CategoryTile';
import OpenInAppButton from '../../common/OpenInAppButton';
import Text from '../../common/Text';

export default function Invitation({ invitation }) {
  const { t, i18n } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <CategoryTile category={invitation.category} />
        <View style={styles.words}>
          <Text variant="subheading">{invitation.title}</Text>
          <Text variant="small" color="textSoft">
            {invitationLine(invitation, i18n.language)}
          </Text>
        </View>
      </View>
      <Text variant="small" color="muted">
        {t('auth.invited')}
      </Text>
      <OpenInAppButton meetupId={invitation.meetupId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: 2 },
});
