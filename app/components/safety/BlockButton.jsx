import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedIds, useSetBlocked } from '../../stores/safety/blocks';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';

/** Block, after a question that says what follows from it; or Unblock. Takes Button's props. */
export default function BlockButton({ user, ...button }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const blocked = useBlockedIds().has(user.id);
  const change = useSetBlocked();
  const close = () => setAsking(false);
  const toggle = () => change.mutate({ userId: user.id, blocked: !blocked }, { onSuccess: close });

  return (
    <>
      <Button
        variant={blocked ? 'secondary' : 'outline'}
        label={t(blocked ? 'safety.block.unblock' : 'safety.block.action')}
        loading={blocked && change.isPending}
        onPress={blocked ? toggle : () => setAsking(true)}
        {...button}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('safety.block.title', { name: user.nickname })}
        message={t('safety.block.message')}
        confirmLabel={t('safety.block.action')}
        loading={change.isPending}
        onConfirm={toggle}
        onClose={close}
      />
    </>
  );
}
