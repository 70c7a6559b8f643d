import { useTranslation } from 'react-i18next';
import { useBlockedIds, useUnblock } from '../../stores/safety/blocks';
import { openSafety } from '../../stores/safety/safetySheet';
import Button from '../common/Button';

/** Opens the safety sheet with Block chosen, or unblocks. Takes Button's props. */
export default function BlockButton({ user, ...button }) {
  const { t } = useTranslation();
  const blocked = useBlockedIds().has(user.id);
  const unblock = useUnblock();

  return (
    <Button
      variant={blocked ? 'secondary' : 'outline'}
      label={t(blocked ? 'safety.block.unblock' : 'safety.block.action')}
      loading={unblock.isPending}
      onPress={() =>
        blocked ? unblock.mutate(user.id) : openSafety({ person: user, block: true })
      }
      {...button}
    />
  );
}
