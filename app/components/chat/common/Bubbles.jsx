import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { showError } from '../../../stores/toast';
import { colors, radius, sizes, spacing } from '../../../theme';
import { splitLinks } from '../../../stores/chat/links';
import { usePhoto } from '../../../stores/chat/messageParts';
import { nameOf } from '../../../stores/chat/chatWording';
import Icon from '../../common/Icon';
import Tappable from '../../common/Tappable';
import Text from '../../common/Text';
import UserText from '../../common/UserText';
import ChatPhoto from './ChatPhoto';
import MenuTarget, { menuActionOf } from './MenuTarget';
import Quote from './Quote';
import { useRoomActions } from './roomActions';

const linkProps = (url, onLongPress) =>
  Platform.OS === 'web'
    ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { role: 'link', onPress: () => Linking.openURL(url).catch(showError), onLongPress };

const LINES_SHOWN = 14;
const PHOTO_BOX = { side: 220, least: 110 };

export function TextBubble({ message, mine, onMenu }) {
  const withLinks = (text) =>
    splitLinks(text).map((part, index) =>
      part.url ? (
        <Text key={index} color="primary" style={styles.link} {...linkProps(part.url, onMenu)}>
          {part.text}
        </Text>
      ) : (
        part.text
      )
    );
  return (
    <MenuTarget
      holdsControls
      onMenu={onMenu}
      style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
      {message.replyToId ? (
        <Quote reply={message} onLongPress={onMenu} style={styles.quote} />
      ) : null}
      <UserText
        text={message.text}
        foldAfter={LINES_SHOWN}
        render={withLinks}
        {...menuActionOf(onMenu)}
      />
    </MenuTarget>
  );
}

/** Its size is known before the picture is, so nothing moves as it loads. */
function KeptPhoto({ message, mine, sender, onMenu }) {
  const { t } = useTranslation();
  const { openSheet } = useRoomActions();
  const photo = usePhoto(message);
  // A browser has no cache to show it from offline, so the viewer gets the bubble's own copy.
  const localUri = useRef(undefined);
  const keepCopy = ({ source }) =>
    source.url?.startsWith('blob:') && (localUri.current = source.url);
  const open = () => openSheet({ name: 'photo', message, localUri: localUri.current });
  const label = t('chat.photo.from', { name: nameOf(sender) });
  const { width, height } = message.data;
  const sideOf = (length) =>
    Math.max(PHOTO_BOX.least, Math.round((PHOTO_BOX.side * length) / Math.max(width, height)));
  return (
    <View
      style={[styles.photoBubble, mine ? styles.mine : styles.theirs, { width: sideOf(width) }]}>
      {message.replyToId ? (
        <Quote reply={message} onLongPress={onMenu} style={styles.photoQuote} />
      ) : null}
      <MenuTarget
        role="button"
        aria-label={photo.hasFailed ? `${label}. ${t('chat.photo.failed')}` : label}
        onPress={photo.hasFailed ? photo.retry : open}
        onMenu={onMenu}
        style={{ height: sideOf(height) }}>
        <ChatPhoto photo={photo} contentFit="cover" contentPosition="top" onLoad={keepCopy} />
      </MenuTarget>
    </View>
  );
}

export function PhotoBubble(props) {
  const { t } = useTranslation();
  if (!props.message.data.erased) return <KeptPhoto {...props} />;
  return <WithheldBubble icon="image-off-outline" text={t('chat.photo.erased')} />;
}

/** Stands in for a message that is not shown. With an `action`, `{ label, onPress, color? }`, it is a button. */
export function WithheldBubble({ icon, text, action }) {
  return (
    <Tappable
      role={action && 'button'}
      disabled={!action}
      onPress={action?.onPress}
      style={[styles.bubble, styles.withheld, action && styles.tappable]}>
      <Icon name={icon} size={16} color="muted" />
      <View style={styles.labels}>
        <Text variant="small" color="muted">
          {text}
        </Text>
        {action && (
          <Text variant="label" color={action.color ?? 'primary'}>
            {action.label}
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
  photoBubble: {
    flexShrink: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  quote: { marginVertical: spacing.xs },
  photoQuote: { marginVertical: spacing.sm, marginHorizontal: 14 },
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
