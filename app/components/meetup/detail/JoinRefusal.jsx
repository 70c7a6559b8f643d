import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { centerOf, isNearby, venueOf } from '../../../../rules/distance.js';
import { isOutOfRange } from '../../../../rules/neighborhood.js';
import { useLocation } from '../../../stores/nearby/location';
import { outOfRangeText } from '../../../stores/nearby/nearbyLabels';
import { useMe } from '../../../stores/session/session';
import { errorText } from '../../../utils/errors';
import { remedyFor } from '../../../stores/meetups/meetupViewer';
import Button from '../../common/Button';
import Notice from '../../common/Notice';

/**
 * `text`, or `reason` as a key of `meetup.detail`, is set where this screen knows more than the refusal.
 * `route` is the screen with the way out, and `offer` words the button that leads there.
 */
function advise(refusal, meetup, me, dong) {
  const route = remedyFor(refusal);
  if (refusal === 'not_readmitted') return { reason: meetup.viewer?.state };
  if (refusal === 'gender_condition' && me.gender === 'none') {
    return { reason: 'genderUnstated', route: 'ProfileForm' };
  }
  if (route !== 'VerifyNeighborhood') return { route };
  if (dong && isNearby(centerOf(dong), venueOf(meetup))) {
    return { reason: 'verifyHere', route, offer: 'verifyNamed' };
  }
  // Verifying from a dong that is known to be too far would spend a neighborhood for nothing.
  if (isOutOfRange(refusal, venueOf(meetup), dong)) {
    const areas = me.neighborhoods.length > 0 ? me.neighborhoods : [dong];
    return { text: outOfRangeText(venueOf(meetup), areas), route: !dong && route };
  }
  return { reason: refusal === 'neighborhood_expired' ? null : 'tooFar', route: !dong && route };
}

/** Why the member cannot join, and the way out if there is one. Else `label`, disabled. */
export default function JoinRefusal({ meetup, refusal, label }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dong = useLocation((location) => location.dong);
  const { reason, text, route, offer = route } = advise(refusal, meetup, useMe(), dong);
  const here = { name: dong?.name };

  return (
    <>
      <Notice
        role="status"
        tone="neutral"
        icon="information-outline"
        text={text ?? (reason ? t(`meetup.detail.${reason}`, here) : errorText(refusal))}
      />
      {route ? (
        <Button
          label={t(`meetup.remedies.${offer}`, here)}
          onPress={() => navigation.navigate(route)}
        />
      ) : (
        <Button disabled label={label} />
      )}
    </>
  );
}
