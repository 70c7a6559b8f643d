import { useTranslation } from 'react-i18next';
import { waitText } from '../../../utils/errors';
import ConfirmDialog from '../../common/ConfirmDialog';
import Notice from '../../common/Notice';

/** What only a real try of the mutation `join` finds out: a blocked member, or a wait. */
export default function JoinObstacle({ join, onJoined }) {
  const { t } = useTranslation();
  const { error, variables: request, isPending } = join;
  const word = (part) => t(`meetup.confirm.joinBlocked.${part}`);

  if (error?.reason === 'left_often') {
    const text = t('meetup.detail.leftOften', { wait: waitText(error.retryAfterS) });
    return <Notice role="alert" tone="warning" text={text} />;
  }
  return (
    <ConfirmDialog
      visible={isPending ? Boolean(request?.anyway) : error?.code === 'blocked_member'}
      title={word('title')}
      message={word('message')}
      confirmLabel={word('action')}
      cancelLabel={word('keep')}
      loading={isPending}
      onConfirm={() => join.mutate({ ...request, anyway: true }, { onSuccess: onJoined })}
      onClose={join.reset}
    />
  );
}
