import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, shadows, spacing } from '../../../theme';
import IconButton from '../../common/IconButton';

/** `onZoom` gets 1 or -1. A map that has gestures enough goes without it. */
export default function MapControls({ onRecenter, onZoom }) {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <IconButton
        icon="image-filter-center-focus"
        label={t('nearby.map.recenter')}
        onPress={onRecenter}
      />
      {onZoom && (
        <>
          <IconButton
            repeats
            icon="plus"
            label={t('nearby.map.zoomIn')}
            onPress={() => onZoom(1)}
          />
          <IconButton
            repeats
            icon="minus"
            label={t('nearby.map.zoomOut')}
            onPress={() => onZoom(-1)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: spacing.md,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
