import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pressedStyle, sizes, spacing } from '../../theme';
import IconButton from './IconButton';
import Tappable from './Tappable';
import Text from './Text';
import { useAndroidBack } from './useAndroidBack';

/**
 * Back, a centred title and an optional `right` control. `onTitlePress` makes the title a link.
 * `onBack` replaces leaving the screen, for Android's Back too.
 */
export default function ScreenHeader({ title, subtitle, right, onBack, onTitlePress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAndroidBack(onBack);

  const titles = (
    <>
      <Text role="heading" variant="heading" weight="semibold" align="center" numberOfLines={1}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="tiny" color="muted" align="center" numberOfLines={1}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );

  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        size={30}
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      {onTitlePress ? (
        <Tappable
          role="link"
          onPress={onTitlePress}
          style={({ pressed }) => [styles.titles, pressed && pressedStyle]}>
          {titles}
        </Tappable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      <View style={styles.right}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: sizes.touch },
  right: { flexDirection: 'row', justifyContent: 'flex-end', minWidth: sizes.touch },
});
