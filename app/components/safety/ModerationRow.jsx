import { useTranslation } from 'react-i18next';
import { useOpenCaseCount } from '../../stores/safety/moderation';
import Badge from '../common/Badge';
import ListRow from '../common/ListRow';

/** My page's way to the queue, with the number of cases that wait. Takes ListRow's props. */
export default function ModerationRow(row) {
  const { t } = useTranslation();
  const openCount = useOpenCaseCount();
  const badge = <Badge tone="danger" label={t('safety.moderation.openCount', { openCount })} />;
  return (
    <ListRow icon="shield-account-outline" right={openCount > 0 ? badge : undefined} {...row} />
  );
}
