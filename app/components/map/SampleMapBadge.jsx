import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServerConfig } from '../../stores/serverConfig';
import { spacing } from '../../theme';
import Badge from '../common/Badge';
import Pinned from '../common/Pinned';

/** Lies over a map's corner while the server has drawn boundaries in place of real ones. */
export default function SampleMapBadge() {
  const { t } = useTranslation();
  if (!useServerConfig((config) => config.sampleMap)) return null;
  return (
    <Pinned>
      <Badge tone="warning" label={t('nearby.map.sample')} style={styles.badge} />
    </Pinned>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
});
