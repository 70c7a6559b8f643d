import { useTranslation } from 'react-i18next';
import { useBrowsing } from '../../../stores/nearby/browsing';
import { locate, useLocation } from '../../../stores/nearby/location';
import { formatDistance } from '../../../stores/nearby/nearbyLabels';
import { isRough } from '../../../stores/nearby/verification';
import Button from '../../common/Button';
import Notice from '../../common/Notice';

function useDoubt(scope) {
  const { t } = useTranslation();
  const { fix, failure, lastDong } = useLocation();
  const choice = useBrowsing((browsing) => browsing.choice);

  if (scope.id === 'here') {
    if (!isRough(fix)) return null;
    return Number.isFinite(fix.accuracyM)
      ? t('nearby.scope.roughBy', { distance: formatDistance(fix.accuracyM / 1000) })
      : t('nearby.scope.rough');
  }
  // Someone who has never shared a location, or chose a centre, has lost nothing.
  const expectsHere = choice === 'here' || (choice === null && (lastDong || failure === 'timeout'));
  if (!failure || !expectsHere || scope.areas.length === 0) return null;
  return t('nearby.scope.lost', { cause: t(`nearby.problems.${failure}.title`) });
}

/** Says when distances are not from where the user stands, though they would expect that. */
export default function OriginNotice({ scope, style }) {
  const { t } = useTranslation();
  const locating = useLocation((location) => location.locating);
  const doubt = useDoubt(scope);
  if (!doubt) return null;
  const retry = (
    <Button
      small
      variant="text"
      label={t('nearby.scope.locate')}
      loading={locating}
      onPress={() => locate({ ask: true })}
    />
  );
  return <Notice role="status" tone="warning" text={doubt} right={retry} style={style} />;
}
