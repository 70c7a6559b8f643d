import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { serverNow } from '../../../stores/clock';
import { useSaveMeetup } from '../../../stores/meetups/meetupActions';
import { useMe } from '../../../stores/session/session';
import { showToast } from '../../../stores/toast';
import { applyFieldErrors } from '../../../utils/errors';
import {
  checkEdit,
  checkNewMeetup,
  faultsOfRefusal,
  newMeetupValues,
  valuesOfMeetup,
} from '../../../stores/meetups/meetupForm';

/** The form for `meetup`, or for a new one. `refusal` is an error code that belongs to no field. */
export function useMeetupForm(meetup) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const save = useSaveMeetup(meetup?.id);
  const [refusal, setRefusal] = useState(null);
  const [initial] = useState(() =>
    meetup ? valuesOfMeetup(meetup) : newMeetupValues(serverNow())
  );

  function resolver(values) {
    const { input, faults } = meetup
      ? checkEdit(values, { initial, meetup }, me, serverNow())
      : checkNewMeetup(values, me, serverNow());
    const { root, ...fields } = faults;
    const errors = Object.entries(fields).map(([name, message]) => [name, { message }]);
    return { values: { input, root }, errors: Object.fromEntries(errors) };
  }
  const form = useForm({ defaultValues: initial, resolver });

  function showRefusal(error) {
    const { root, ...fields } = faultsOfRefusal(error);
    applyFieldErrors({ fields }, form.setError);
    setRefusal(root);
  }

  const submit = form.handleSubmit(({ input, root }) => {
    setRefusal(root);
    if (!root) save.mutate(input, { onError: showRefusal });
  });

  // After the render that lifts the discard guard, which would otherwise ask about this leaving.
  const savedId = save.data?.id;
  const editing = Boolean(meetup);
  useEffect(() => {
    if (!savedId) return;
    showToast(t(editing ? 'meetup.form.saved' : 'meetup.form.created'));
    navigation[editing ? 'popTo' : 'replace']('MeetupDetail', { meetupId: savedId });
  }, [savedId, editing, navigation, t]);

  return {
    form,
    submit,
    refusal,
    saving: save.isPending || save.isSuccess,
    unsaved: form.formState.isDirty && !savedId,
  };
}
