import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteAccount, useSignOut, useSignOutOthers } from '../../../stores/session/profile';
import { showToast } from '../../../stores/toast';
import ConfirmDialog from '../../common/ConfirmDialog';
import ListRow from '../../common/ListRow';
import RowGroup from './RowGroup';

/** The ways of signing out, and Delete account, each behind a question. */
export default function ExitRows() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(null);
  const leaving = useSignOut();
  const others = useSignOutOthers();
  const deletion = useDeleteAccount();
  const question = (name) => ({
    visible: asking === name,
    title: t(`account.${name}.title`),
    message: t(`account.${name}.message`),
    confirmLabel: t(`account.${name}.confirm`),
    onClose: () => setAsking(null),
  });
  const onOthersSignedOut = () => {
    setAsking(null);
    showToast(t('account.signOutOthers.done'));
  };

  return (
    <RowGroup>
      <ListRow
        icon="logout"
        title={t('account.signOut.confirm')}
        right={null}
        onPress={() => setAsking('signOut')}
      />
      <ListRow
        icon="cellphone-off"
        title={t('account.signOutOthers.action')}
        right={null}
        onPress={() => setAsking('signOutOthers')}
      />
      <ListRow
        danger
        icon="account-remove-outline"
        title={t('account.delete.action')}
        right={null}
        onPress={() => setAsking('delete')}
      />
      <ConfirmDialog
        {...question('signOut')}
        loading={leaving.isPending}
        onConfirm={() => leaving.mutate()}
      />
      <ConfirmDialog
        {...question('signOutOthers')}
        loading={others.isPending}
        onConfirm={() => others.mutate(undefined, { onSuccess: onOthersSignedOut })}
      />
      <ConfirmDialog
        {...question('delete')}
        danger
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
      />
    </RowGroup>
  );
}
