import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { hideToast, useToastCoversHeader, useToastInset } from '../../stores/toast';
import { colors, radius, shadows, sizes, spacing } from '../../theme';
import Banner from '../notifications/Banner';
import Icon from './Icon';
import Pinned from './Pinned';
import Tappable from './Tappable';
import Text from './Text';

function ToastCard({ isVisible, icon, color, text1 }) {
  if (!isVisible) return null;
  return (
    <Tappable role="alert" onPress={hideToast} style={styles.card}>
      <Icon name={icon} size={22} color={color} />
      <Text variant="label" style={styles.fill}>
        {text1}
      </Text>
    </Tappable>
  );
}

const config = {
  success: (toast) => <ToastCard {...toast} icon="check-circle" color="success" />,
  error: (toast) => <ToastCard {...toast} icon="alert-circle" color="danger" />,
};

export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  // Elsewhere it stays below the header, so that Back and the menu stay within reach.
  const offset = useToastCoversHeader() ? spacing.xs : sizes.header;
  const inset = useToastInset();
  // The library reads its own offset only once a toast, and one often outlasts its screen.
  return (
    <View style={[styles.stage, { top: top + offset + inset }]}>
      <Pinned>
        <Banner />
        <View style={styles.fill}>
          <Toast config={config} topOffset={0} />
        </View>
      </Pinned>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '90%',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  fill: { flex: 1, pointerEvents: 'box-none' },
});
