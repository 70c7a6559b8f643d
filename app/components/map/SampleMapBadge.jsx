import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerConfig } from '../../stores/serverConfig';
import { spacing } from '../../theme';
import Badge from '../common/Badge';

/** Lies over a map's corner while the server has drawn boundaries in place of real ones. */
export default function SampleMapBadge() {
  const { t } = useTranslation();
  if (!useServerConfig((config) => config.sampleMap)) return null;
  return <Badge tone="warning" label={t('nearby.map.sample')} style={styles.badge} />;
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
});
