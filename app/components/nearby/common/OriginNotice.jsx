import { useTranslation } from 'react-i18next';
import { chooseScope, useBrowsing } from '../../../stores/nearby/browsing';
import { locate, useLocation } from '../../../stores/nearby/location';
import { formatDistance } from '../../../stores/nearby/nearbyLabels';
import { isChoiceLost } from '../../../stores/nearby/nearbyRows';
import { isRough } from '../../../stores/nearby/verification';
import { useMe } from '../../../stores/session/session';
import Button from '../../common/Button';
import Notice from '../../common/Notice';

function useFixWarning(scope) {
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

/** Says when distances are not from the origin that the user would expect. */
export default function OriginNotice({ scope, style }) {
  const { t } = useTranslation();
  const locating = useLocation((location) => location.locating);
  const fixWarning = useFixWarning(scope);
  const choice = useBrowsing((browsing) => browsing.choice);
  const [text, action] = isChoiceLost(choice, useMe().neighborhoods)
    ? [t('nearby.scope.removed'), { label: t('common.close'), onPress: () => chooseScope(null) }]
    : [
        fixWarning,
        {
          label: t('nearby.scope.locate'),
          loading: locating,
          onPress: () => locate({ ask: true }),
        },
      ];
  if (!text) return null;
  const button = <Button small variant="text" {...action} />;
  return <Notice role="status" tone="warning" text={text} right={button} style={style} />;
}
