import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../stores/clock';
import { useMeetup } from '../../stores/meetups/meetupDetail';
import { useMe } from '../../stores/session/session';
import { errorText } from '../../utils/errors';
import { editingRefusal, hostingRefusal, remedyFor } from '../../stores/meetups/meetupViewer';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import MeetupPlaceholder from './common/MeetupPlaceholder';
import MeetupForm from './form/MeetupForm';

/** Says why not, before anything is typed. Once the form has shown, it stays whatever happens. */
function FormUnlessRefused({ refusal, title, navigation, ...form }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(false);
  if (!refusal && !opened) setOpened(true);
  if (opened) return <MeetupForm {...form} />;

  const remedy = remedyFor(refusal);
  return (
    <Screen header={form.header}>
      <EmptyState
        icon="calendar-remove-outline"
        title={title}
        message={errorText(refusal)}
        action={
          remedy && {
            label: t(`meetup.remedies.${remedy}`),
            onPress: () => navigation.navigate(remedy),
          }
        }
      />
    </Screen>
  );
}

function CreateMeetup({ past, navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow();

  return (
    <FormUnlessRefused
      header={<ScreenHeader title={t('meetup.form.createTitle')} />}
      title={t('meetup.form.cannotCreate')}
      refusal={hostingRefusal(me, now)}
      past={past}
      navigation={navigation}
    />
  );
}

function HostAgain({ meetupId, navigation }) {
  const { t } = useTranslation();
  const query = useMeetup(meetupId);
  if (query.data?.viewer) return <CreateMeetup past={query.data} navigation={navigation} />;
  const header = <ScreenHeader title={t('meetup.form.createTitle')} />;
  return <MeetupPlaceholder header={header} query={query} />;
}

function EditMeetup({ meetupId, navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow();
  const query = useMeetup(meetupId);
  const header = <ScreenHeader title={t('meetup.form.editTitle')} />;

  if (!query.data?.viewer) return <MeetupPlaceholder header={header} query={query} />;
  return (
    <FormUnlessRefused
      header={header}
      title={t('meetup.form.cannotEdit')}
      refusal={editingRefusal(query.data, me, now)}
      meetup={query.data}
      navigation={navigation}
    />
  );
}

export default function MeetupFormScreen({ route, navigation }) {
  const { meetupId, repeatOf } = route.params ?? {};
  if (repeatOf) return <HostAgain key={repeatOf} meetupId={repeatOf} navigation={navigation} />;
  if (!meetupId) return <CreateMeetup navigation={navigation} />;
  return <EditMeetup key={meetupId} meetupId={meetupId} navigation={navigation} />;
}
