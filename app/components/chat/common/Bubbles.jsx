import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { showError } from '../../../stores/toast';
import { colors, radius, sizes, spacing } from '../../../theme';
import { splitLinks } from '../../../stores/chat/links';
import Icon from '../../common/Icon';
import Tappable from '../../common/Tappable';
import Text from '../../common/Text';
import MenuTarget from './MenuTarget';

const linkProps = (url, onLongPress) =>
  Platform.OS === 'web'
    ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { role: 'link', onPress: () => Linking.openURL(url).catch(showError), onLongPress };

export function TextBubble({ text, mine, onMenu }) {
  return (
    <MenuTarget onMenu={onMenu} style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
      <Text>
        {splitLinks(text).map((part, index) =>
          part.url ? (
            <Text key={index} color="primary" style={styles.link} {...linkProps(part.url, onMenu)}>
              {part.text}
            </Text>
          ) : (
            part.text
          )
        )}
      </Text>
    </MenuTarget>
  );
}

/** Stands in for a hidden or a blocked message. With `onShow`, a tap unfolds it. */
export function WithheldBubble({ icon, text, onShow }) {
  const { t } = useTranslation();
  return (
    <Tappable
      role={onShow && 'button'}
      disabled={!onShow}
      onPress={onShow}
      style={[styles.bubble, styles.withheld, onShow && styles.tappable]}>
      <Icon name={icon} size={16} color="muted" />
      <View style={styles.labels}>
        <Text variant="small" color="muted">
          {text}
        </Text>
        {onShow && (
          <Text variant="label" color="primary">
            {t('chat.show')}
          </Text>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    // Stacked combining marks would otherwise paint over the neighbouring messages.
    overflow: 'hidden',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  mine: { backgroundColor: colors.bubbleMine },
  theirs: { backgroundColor: colors.bubbleOther },
  link: { textDecorationLine: 'underline' },
  withheld: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tappable: { minHeight: sizes.touch },
  labels: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: 6 },
});
