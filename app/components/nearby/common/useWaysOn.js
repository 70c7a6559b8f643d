import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../stores/clock';
import { neighborhoodsAround } from '../../../stores/nearby/waysOn';
import { useMe } from '../../../stores/session/session';
import { useCreateAction } from './CreateButton';

/**
 * For a scope with no meetups: the neighborhoods `around` it from which the member can host, and a
 * Button's props as the `action`, which is Create where there are any, and else Verify.
 */
export function useWaysOn(scope) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const create = useCreateAction();
  const around = neighborhoodsAround(scope, useMe().neighborhoods, useNow());
  const verify = {
    label: t('meetup.remedies.VerifyNeighborhood'),
    onPress: () => navigation.navigate('VerifyNeighborhood'),
  };
  return { around, action: around.length > 0 ? create : verify };
}
