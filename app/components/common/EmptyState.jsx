import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

/** Says why nothing is here and what to do next. `action` holds a Button's props. */
export default function EmptyState({ icon, title, message, action, style, children }) {
  return (
    <View style={[styles.state, style]}>
      {icon && (
        <View style={styles.disc}>
          <Icon name={icon} size={34} color="primary" />
        </View>
      )}
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text variant="small" color="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  disc: {
    marginBottom: spacing.sm,
    padding: spacing.page,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  action: { marginTop: spacing.md, minWidth: 160 },
});
