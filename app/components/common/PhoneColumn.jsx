import { Platform, StyleSheet, View } from 'react-native';
import { colors, sizes } from '../../theme';

/** Keeps the app at a phone's width in a wide browser window. */
export default function PhoneColumn({ children }) {
  return (
    <View style={styles.desk}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  desk: { flex: 1, alignItems: 'center', backgroundColor: colors.desk },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: Platform.select({ web: sizes.column }),
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
});
