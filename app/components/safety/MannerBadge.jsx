import { useTranslation } from 'react-i18next';
import { isNewcomer } from '../../../rules/manner.js';
import Badge from '../common/Badge';

/** A person's manner score. A newcomer's would read as a poor mark, so it says that they are new. */
export default function MannerBadge({ person }) {
  const { t } = useTranslation();
  return isNewcomer(person) ? (
    <Badge tone="success" label={t('safety.record.new')} />
  ) : (
    <Badge tone="primary" label={t('safety.manner', { score: person.mannerScore })} />
  );
}
