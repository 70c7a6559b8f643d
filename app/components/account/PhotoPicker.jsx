import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { pickPhoto } from '../../stores/session/photo';
import { colors, pressedStyle, radius, spacing } from '../../theme';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import Field from '../common/Field';
import Icon from '../common/Icon';
import { useSubmitLock } from '../common/submitting';
import Tappable from '../common/Tappable';

/**
 * Picks a photo without uploading it. `value` is null or has a `uri`.
 * `nickname` gives the letter shown while there is none.
 */
export default function PhotoPicker({ value, onChange, nickname, error }) {
  const { t } = useTranslation();
  // A save would otherwise leave without a photo that is still being scaled.
  const [scaling, setScaling] = useState(false);
  useSubmitLock(scaling);
  const picking = useMutation({
    mutationFn: () => pickPhoto(() => setScaling(true)),
    onSettled: () => setScaling(false),
    onSuccess: (photo) => photo && onChange(photo),
  });

  return (
    <Field
      hint={t('auth.profile.photoHint')}
      error={picking.isError ? t('account.photo.unreadable') : error}
      style={styles.field}>
      <Tappable
        role="button"
        aria-label={t(value ? 'account.photo.change' : 'account.photo.add')}
        onPress={() => picking.mutate()}
        style={({ pressed }) => pressed && pressedStyle}>
        <Avatar user={{ nickname, photoUrl: value?.uri }} size={104} />
        <View style={styles.camera}>
          {picking.isPending ? (
            <ActivityIndicator aria-hidden size={18} color={colors.onPrimary} />
          ) : (
            <Icon name="camera" size={18} color="onPrimary" />
          )}
        </View>
      </Tappable>
      {value ? (
        <Button
          small
          variant="text"
          label={t('account.photo.remove')}
          onPress={() => {
            picking.reset();
            onChange(null);
          }}
        />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  camera: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.sm,
    borderWidth: 3,
    borderColor: colors.page,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
