import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';

export default function LoadingState({ style }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={t('common.loading')}
      style={[styles.centre, style]}
    />
  );
}

const styles = StyleSheet.create({ centre: { flexGrow: 1, padding: spacing.xxl } });
