import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { STATUS_REFUSALS } from '../../../../rules/joining.js';
import { statusOf } from '../../../../rules/meetupStatus.js';
import { serverNow, useClock } from '../../../stores/clock';
import { useSaveMeetup } from '../../../stores/meetups/meetupActions';
import {
  checkEdit,
  checkNewMeetup,
  closesAtStart,
  faultsOfRefusal,
  newMeetupValues,
  valuesOfMeetup,
  valuesToRepeat,
} from '../../../stores/meetups/meetupForm';
import { trackDirtyFields } from '../../../stores/meetups/dirtyFields';
import { useMe } from '../../../stores/session/session';
import { showToast } from '../../../stores/toast';
import { applyFieldErrors } from '../../../utils/errors';

function baseValues({ meetup, past }) {
  if (meetup) return valuesOfMeetup(meetup);
  return past ? valuesToRepeat(past, serverNow()) : newMeetupValues(serverNow());
}

const needsEarlySave = (typed = {}) => Object.keys(typed).some(closesAtStart);

/** Opens the saved meetup, after the render that lifts the discard guard. */
function useLeaveOnceSaved(savedId, editing) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEffect(() => {
    if (!savedId) return;
    showToast(t(editing ? 'meetup.form.saved' : 'meetup.form.created'));
    navigation[editing ? 'popTo' : 'replace']('MeetupDetail', { meetupId: savedId });
  }, [savedId, editing, navigation, t]);
}

/**
 * The form for `meetup`, or for a new one. `refusal` is an error code that belongs to no field, and
 * `contested` says that the meetup changed in a field that the host had typed in. `tooLate` says
 * that it started while the form held a change that can no longer be made.
 */
export function useMeetupForm({ meetup, past, draft, drafts }) {
  const navigation = useNavigation();
  const me = useMe();
  const save = useSaveMeetup(meetup?.id);
  const saving = save.isPending || save.isSuccess;
  const [base] = useState(() => baseValues({ meetup, past }));
  const [dirtyFields] = useState(() => trackDirtyFields(base, draft?.unanswered));
  const [clientId, setClientId] = useState(() => (meetup ? null : (draft?.clientId ?? uuid.v4())));
  const [refusal, setRefusal] = useState(null);
  const [contested, setContested] = useState(false);
  const [idsBeforeSaving, setIdsBeforeSaving] = useState(null);
  const [hasTyped, setHasTyped] = useState(Boolean(draft));
  const [hasEarlyChange, setHasEarlyChange] = useState(() => needsEarlySave(draft?.typed));
  const hasStarted = useClock((now) => Boolean(meetup) && statusOf(meetup, now) === 'ongoing');

  function resolver(values) {
    const { input, faults } = meetup
      ? checkEdit(values, { typed: dirtyFields.dirtyIn(values), meetup }, me, serverNow())
      : checkNewMeetup(values, me, serverNow());
    const { root, ...fields } = faults;
    const errors = Object.entries(fields).map(([name, message]) => [name, { message }]);
    return { values: { input, root }, errors: Object.fromEntries(errors) };
  }
  const form = useForm({ defaultValues: { ...base, ...draft?.typed }, resolver });

  function keepDraft() {
    const typed = dirtyFields.dirtyIn(form.getValues());
    const isWorthKeeping = Object.keys(typed).length > 0;
    setHasTyped(isWorthKeeping);
    setHasEarlyChange(needsEarlySave(typed));
    if (isWorthKeeping) drafts.write({ typed, unanswered: dirtyFields.unanswered(), clientId });
    else drafts.drop();
  }

  // One field can be at fault for another's value, or for something mended on another screen.
  const recheck = useEffectEvent(() => {
    setRefusal(null);
    const faulty = Object.keys(base).filter((field) => form.getFieldState(field).invalid);
    if (faulty.length > 0) form.trigger(faulty);
  });
  useEffect(() => navigation.addListener('focus', () => recheck()), [navigation]);

  const onChange = useEffectEvent(() => save.isSuccess || keepDraft());
  useEffect(() => {
    let seen = JSON.stringify(form.getValues());
    // It is also called for errors, and checking again sets those.
    function callback({ values }) {
      if (JSON.stringify(values) === seen) return;
      seen = JSON.stringify(values);
      recheck();
      onChange();
    }
    return form.subscribe({ formState: { values: true }, callback });
  }, [form]);

  const follow = useEffectEvent(() => {
    const { updates, contested: fields } = dirtyFields.follow(
      form.getValues(),
      baseValues({ meetup, past })
    );
    if (Object.keys(updates).length > 0) form.setValues(updates);
    if (meetup && fields.length > 0) setContested(true);
  });
  // The earliest allowed start moves with the clock, and a start that was left alone moves with it.
  const repeatStart = useClock((now) => past && !saving && valuesToRepeat(past, now).startAt);
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- only the form's store knows what was typed
    if (meetup || repeatStart) follow();
  }, [meetup, repeatStart]);

  function showRefusal(error) {
    const { root, ...fields } = faultsOfRefusal(error);
    applyFieldErrors({ fields }, form.setError);
    setRefusal(root);
  }

  function send(input) {
    const unmark = dirtyFields.markSent(form.getValues());
    keepDraft();
    setIdsBeforeSaving((ids) => ids ?? me.activeMeetupIds);
    // Not through the mutation's own callbacks, which are skipped once the form has closed.
    save
      .mutateAsync(meetup ? input : { ...input, clientId, repeatOf: past?.id })
      .then(drafts.drop, (error) => {
        if (error.status >= 400 && error.status < 500) unmark();
        // An earlier try arrived and is over by now, so the next save is a meetup of its own.
        if (!meetup && Object.values(STATUS_REFUSALS).includes(error.code)) setClientId(uuid.v4());
        showRefusal(error);
      });
  }

  const submit = form.handleSubmit(({ input, root }) => {
    setRefusal(root);
    if (!root) send(input);
  });
  useLeaveOnceSaved(save.data?.id, Boolean(meetup));

  return {
    form,
    submit,
    refusal,
    contested: contested && !saving,
    tooLate: hasStarted && hasEarlyChange,
    saving,
    // A save may arrive without its answer, and that meetup does not overlap itself.
    clashIds: meetup ? null : idsBeforeSaving,
    unsaved: hasTyped && !save.isSuccess,
  };
}
