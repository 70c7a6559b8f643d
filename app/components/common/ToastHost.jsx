import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, radius, shadows, sizes, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';

function ToastCard({ isVisible, icon, color, text1, text2, onPress }) {
  if (!isVisible) return null;
  return (
    <Pressable role="alert" onPress={onPress} style={styles.card}>
      <Icon name={icon} size={22} color={color} />
      <View style={styles.texts}>
        <Text variant="label">{text1}</Text>
        {text2 ? (
          <Text variant="small" color="textSoft" numberOfLines={2}>
            {text2}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const dismiss = () => Toast.hide();

const config = {
  success: (toast) => (
    <ToastCard {...toast} icon="check-circle" color="success" onPress={dismiss} />
  ),
  error: (toast) => <ToastCard {...toast} icon="alert-circle" color="danger" onPress={dismiss} />,
  banner: (toast) => <ToastCard {...toast} icon={toast.props.icon} color="primary" />,
};

export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  // Below the header, so that Back and the menu stay within reach.
  return <Toast config={config} topOffset={top + sizes.header} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '90%',
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  texts: { flex: 1 },
});
