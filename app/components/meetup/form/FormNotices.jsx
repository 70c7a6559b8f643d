import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { venueOf } from '../../../../rules/distance.js';
import { remedyFor } from '../../../stores/meetups/meetupViewer';
import { errorText } from '../../../utils/errors';
import Button from '../../common/Button';
import Notice from '../../common/Notice';
import RepeatNotice from '../common/RepeatNotice';
import WaitingNearVenue from '../common/WaitingNearVenue';

const action = (label, onPress) => <Button small variant="text" {...{ label, onPress }} />;

/** Says where the form's values came from, if not from the host's typing just now. */
export function FormOrigin({ past, draft, drafts: { published }, onStartOver }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edit = () => navigation.push('MeetupForm', { meetupId: published.id });

  return (
    <>
      {draft && (
        <Notice
          icon="history"
          text={t('meetup.form.draftRestored')}
          right={action(t('meetup.form.startOver'), onStartOver)}
        />
      )}
      {published && (
        <Notice
          icon="check-circle-outline"
          text={t('meetup.form.published', { title: published.title })}
          right={action(t('meetup.form.editPublished'), edit)}
        />
      )}
      {past && <RepeatNotice past={past} />}
      {past && <Notice icon="email-outline" text={t('meetup.form.invites')} />}
    </>
  );
}

/** For the footer: the count comes late, and there it moves no field under a finger. */
export function FormDemand({ control }) {
  const [category, venue] = useWatch({ control, name: ['category', 'venue'] });
  return <WaitingNearVenue venue={venue && venueOf(venue)} category={category} />;
}

/** A refusal that belongs to no field, with the way out if there is one. */
export function FormRefusal({ refusal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = remedyFor(refusal);
  return (
    <Notice
      role="alert"
      tone="danger"
      text={errorText(refusal)}
      right={route && action(t(`meetup.remedies.${route}`), () => navigation.navigate(route))}
    />
  );
}
