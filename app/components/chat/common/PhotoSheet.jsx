import { useTranslation } from 'react-i18next';
import { usePhotoSending } from '../../../stores/chat/photoSending';
import ActionSheet from '../../common/ActionSheet';
import ConfirmDialog from '../../common/ConfirmDialog';

const SOURCES = { camera: 'camera-outline', library: 'image-outline' };

export default function PhotoSheet({ meetupId, onSent, ...sheet }) {
  const { t } = useTranslation();
  const photos = usePhotoSending(meetupId, onSent);
  const actions = Object.entries(SOURCES).map(([source, icon]) => ({
    icon,
    label: t(`chat.photo.${source}`),
    onPress: () => photos.send(source),
  }));

  return (
    <>
      <ActionSheet {...sheet} title={t('chat.photo.send')} actions={actions} />
      <ConfirmDialog
        visible={photos.cameraDenied}
        title={t('chat.photo.denied.title')}
        message={t('chat.photo.denied.message')}
        confirmLabel={t('chat.photo.denied.settings')}
        onConfirm={photos.openSettings}
        onClose={photos.dismiss}
      />
    </>
  );
}
