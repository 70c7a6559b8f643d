import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { installedAppLink } from '../../stores/session/publicPages';
import Button from './Button';

/** A messenger's own browser follows no app link, so the web page offers the way across. */
export default function OpenInAppButton({ meetupId }) {
  const { t } = useTranslation();
  const link = installedAppLink(`m/${meetupId}`);
  if (!link) return null;
  return (
    <Button
      small
      variant="secondary"
      label={t('common.openInApp')}
      onPress={() => Linking.openURL(link, '_self')}
    />
  );
}
