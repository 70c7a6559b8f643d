import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../../stores/session';
import { errorText } from '../../../utils/errors';
import { remedyFor } from '../../../utils/meetupViewer';
import Button from '../../common/Button';
import Notice from '../../common/Notice';

/** The reason's key in `meetup.detail`, where this screen knows more than the refusal's code says. */
function closerReason(refusal, meetup, me) {
  if (refusal === 'not_readmitted') return meetup.viewer?.state;
  if (refusal === 'gender_condition' && me.gender === 'none') return 'genderUnstated';
  return refusal === 'venue_too_far' || refusal === 'neighborhood_required' ? 'tooFar' : null;
}

/** Why the member cannot join, and the way out if there is one. Else `label`, disabled. */
export default function JoinRefusal({ meetup, refusal, label }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const reason = closerReason(refusal, meetup, me);
  const remedy = reason === 'genderUnstated' ? 'EditProfile' : remedyFor(refusal);

  return (
    <>
      <Notice
        role="status"
        tone="neutral"
        icon="information-outline"
        text={reason ? t(`meetup.detail.${reason}`) : errorText(refusal)}
      />
      {remedy ? (
        <Button
          label={t(`meetup.remedies.${remedy}`)}
          onPress={() => navigation.navigate(remedy)}
        />
      ) : (
        <Button disabled label={label} />
      )}
    </>
  );
}
