import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../../stores/live/connection';
import { useMe } from '../../../stores/session/session';
import { radius, shadows, spacing } from '../../../theme';
import Button from '../../common/Button';

/** A Button's props for starting a meetup. */
export function useCreateAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const { status } = useMe();
  return {
    icon: 'plus',
    label: t('nearby.create'),
    accessibilityLabel: t('nearby.create'),
    disabled: !online || status !== 'active',
    onPress: () => navigation.navigate('MeetupForm'),
  };
}

function CreateButton() {
  const create = useCreateAction();
  return <Button {...create} style={[styles.floating, !create.disabled && shadows.floating]} />;
}

export default memo(CreateButton);

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: spacing.page,
    bottom: spacing.md,
    borderRadius: radius.pill,
  },
});
