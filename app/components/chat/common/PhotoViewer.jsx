import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { nameOf } from '../../../stores/chat/chatWording';
import { usePhoto } from '../../../stores/chat/messageParts';
import { colors, sizes, spacing } from '../../../theme';
import IconButton from '../../common/IconButton';
import Overlay from '../../common/Overlay';
import Pinned from '../../common/Pinned';
import Tappable from '../../common/Tappable';
import Text from '../../common/Text';
import { useDialogKeys } from '../../common/useDialogKeys';
import ChatPhoto from './ChatPhoto';
import ZoomView from './ZoomView';

/** A photo on the whole screen. */
export default function PhotoViewer({ message, localUri, sender, onMenu, onClose }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const dialog = useDialogKeys(onClose);
  const photo = usePhoto(message, localUri);
  const name = nameOf(sender);

  return (
    <Overlay onClose={onClose} style={styles.modal} contentContainerStyle={styles.frame}>
      <StatusBar style="light" />
      <View
        ref={dialog}
        role="dialog"
        aria-modal
        aria-label={t('chat.photo.from', { name })}
        style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Pinned>
          <View style={styles.header}>
            <IconButton
              icon="close"
              color="onPrimary"
              label={t('common.close')}
              onPress={onClose}
            />
            <Text
              variant="subheading"
              color="onPrimary"
              align="center"
              numberOfLines={1}
              style={styles.fill}>
              {name}
            </Text>
            <IconButton
              icon="dots-vertical"
              color="onPrimary"
              label={t('common.more')}
              onPress={onMenu}
            />
          </View>
        </Pinned>
        {photo.hasFailed ? (
          <Tappable role="button" onPress={photo.retry} style={styles.fill}>
            <ChatPhoto photo={photo} />
          </Tappable>
        ) : (
          <ZoomView size={message.data} label={t('chat.photo.label')}>
            <ChatPhoto photo={photo} contentFit="contain" allowDownscaling={false} />
          </ZoomView>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  frame: { height: '100%' },
  viewer: { flex: 1, backgroundColor: colors.text },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  fill: { flex: 1 },
});
