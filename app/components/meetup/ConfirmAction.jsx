import { useTranslation } from 'react-i18next';
import { showToast } from '../../stores/toast';
import ConfirmDialog from '../common/ConfirmDialog';

/**
 * Asks the question `meetup.confirm.<kind>` about the person `name`, then runs `mutation` with
 * `argument`. `warning` names a text to show for `message`. The mutation shows its own refusals.
 */
export default function ConfirmAction({ kind, name, warning, mutation, argument, onClose }) {
  const { t } = useTranslation();
  const word = (part) => t(`meetup.confirm.${kind}.${part}`, { name });

  const run = () =>
    mutation
      .mutateAsync(argument)
      .then(
        () => showToast(word('done')),
        () => {}
      )
      .finally(onClose);

  return (
    <ConfirmDialog
      visible
      danger
      title={word('title')}
      message={word(warning ?? 'message')}
      confirmLabel={word('action')}
      cancelLabel={word('keep')}
      loading={mutation.isPending}
      onConfirm={run}
      onClose={onClose}
    />
  );
}
