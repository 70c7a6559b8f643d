import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../stores/live/connection';
import { spacing } from '../../theme';
import Notice from './Notice';
import Pinned from './Pinned';

/** Shows only while offline. `detail` follows the word, as in "Offline · updated 5 min ago". */
export default function OfflineBanner({ detail, style }) {
  const { t } = useTranslation();
  if (useOnline()) return null;
  return (
    <Pinned>
      <Notice
        role="alert"
        tone="warning"
        icon="cloud-off-outline"
        text={[t('common.offline'), detail].filter(Boolean).join(' · ')}
        style={[styles.banner, style]}
      />
    </Pinned>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.page, marginBottom: spacing.sm },
});
