import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDemo } from '../../../stores/serverConfig';
import { requestCode, signIn } from '../../../stores/session/signIn';
import { showError } from '../../../stores/toast';
import { spacing } from '../../../theme';
import Card from '../../common/Card';
import Chip from '../../common/Chip';
import Text from '../../common/Text';

/** In the demo, its code and one-tap sign-in as a sample neighbor. Nothing on a real server. */
export default function SampleAccounts() {
  const { t } = useTranslation();
  const demo = useDemo();
  const entering = useMutation({
    mutationFn: async (phone) => {
      await requestCode(phone);
      await signIn(phone, demo.code);
    },
    onError: (error) => showError(error),
  });
  if (!demo) return null;

  return (
    <Card style={styles.card}>
      <Text variant="subheading">{t('auth.demo.title')}</Text>
      <Text variant="small" color="muted">
        {t(demo.accounts.length > 0 ? 'auth.demo.withSamples' : 'auth.demo.anyNumber', demo)}
      </Text>
      <View style={styles.accounts}>
        {demo.accounts.map(({ phone, nickname, role }) => (
          <Chip
            key={phone}
            label={role === 'moderator' ? t('auth.demo.moderator', { nickname }) : nickname}
            disabled={entering.isPending}
            onPress={() => entering.mutate(phone)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  accounts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
