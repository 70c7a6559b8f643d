import { useTranslation } from 'react-i18next';
import { navigationRef } from '../../stores/navigation';
import { useSuspensionExpiry, useUnreadSanction } from '../../stores/safety/sanctions';
import { sanctionText } from '../../stores/safety/sanctionText';
import ConfirmDialog from '../common/ConfirmDialog';

/** Tells of a new warning or suspension once, over whichever screen is open. */
export default function SanctionDialog() {
  const { t } = useTranslation();
  const { sanction, markRead } = useUnreadSanction();
  useSuspensionExpiry();
  if (!sanction) return null;

  return (
    <ConfirmDialog
      visible
      title={t(`safety.sanctions.${sanction.type}.title`)}
      message={sanctionText(sanction)}
      cancelLabel={t('common.close')}
      confirmLabel={t('safety.sanctions.readPolicy')}
      onClose={markRead}
      onConfirm={() => {
        markRead();
        navigationRef.navigate('Policy');
      }}
    />
  );
}
