import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { profileEditSchema } from '../../../../rules/schemas/profile.js';
import { cleanText } from '../../../../rules/text.js';
import { saveProfile } from '../../../stores/session/profile';
import { useMe } from '../../../stores/session/session';
import { showError } from '../../../stores/toast';
import { applyFieldErrors } from '../../../utils/errors';

const validate = zodResolver(profileEditSchema);

/**
 * Edit profile's state. Only touched fields are checked and sent, so that an edit on another phone
 * stands. A field that was sent once stays touched, since a save with no answer may have worked.
 */
export function useProfileForm(onSaved) {
  const me = useMe();
  const [opened] = useState({ ...me, photo: me.photoUrl && { uri: me.photoUrl } });
  const [photo, setPhoto] = useState(opened.photo);
  const [sent, setSent] = useState({});
  const [wasPhotoSent, setWasPhotoSent] = useState(false);

  const editable = ['nickname', 'bio', ...(me.gender === 'none' ? ['gender'] : [])];
  const touchedIn = (values) =>
    editable
      .filter((name) => name in sent || values[name] !== opened[name])
      .map((name) => [name, values[name]]);

  const { control, handleSubmit, setError, formState } = useForm({
    resolver: (values, ...rest) => validate(Object.fromEntries(touchedIn(values)), ...rest),
    defaultValues: { nickname: opened.nickname, gender: opened.gender, bio: opened.bio },
    mode: 'onTouched',
  });
  const values = useWatch({ control });
  const isPhotoTouched = wasPhotoSent || photo !== opened.photo;

  const save = handleSubmit(async (changes) => {
    setSent({ ...sent, ...changes });
    setWasPhotoSent(isPhotoTouched);
    try {
      await saveProfile(changes, isPhotoTouched ? photo : undefined);
      onSaved();
    } catch (error) {
      if (!applyFieldErrors(error, setError)) showError(error);
    }
  });

  return {
    control,
    save,
    photo,
    setPhoto,
    nickname: values.nickname,
    isSaving: formState.isSubmitting,
    isUnsaved:
      isPhotoTouched || touchedIn(values).some(([name, value]) => cleanText(value) !== me[name]),
    /** What a save that failed part-way did change. */
    savedFields: Object.keys(sent).filter(
      (name) => me[name] === sent[name] && me[name] !== opened[name]
    ),
  };
}
