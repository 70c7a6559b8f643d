import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { chooseScope } from '../../../stores/nearby/browsing';
import { serverNow } from '../../../stores/clock';
import { locate, useLocation } from '../../../stores/nearby/location';
import { useMe } from '../../../stores/session/session';
import { pressedStyle, sizes, spacing } from '../../../theme';
import { dongName, validityLabel } from '../../../stores/nearby/nearbyLabels';
import Icon from '../../common/Icon';
import ListRow from '../../common/ListRow';
import Sheet from '../../common/Sheet';
import Tappable from '../../common/Tappable';
import Text from '../../common/Text';
import DemoSpotButton from '../../neighborhood/DemoSpotButton';
import LocationProblem from '../../neighborhood/LocationProblem';

function nameOf({ id, areas }, neighborhoods, t) {
  if (id === 'here') return t('nearby.scope.here');
  if (areas.length === 1) return dongName(areas[0], neighborhoods);
  return t(areas.length === 0 ? 'nearby.scope.none' : 'nearby.scope.both');
}

function Choices({ scope, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { neighborhoods } = useMe();
  const { dong, failure, locating } = useLocation();
  const [askedHere, setAskedHere] = useState(false);

  function choose(id) {
    chooseScope(id);
    onClose();
  }
  const chooseHereIfFound = () =>
    useLocation.getState().dong ? choose('here') : setAskedHere(true);
  function chooseHere() {
    const search = locate({ ask: true });
    if (dong) choose('here');
    else search.then(chooseHereIfFound);
  }
  const option = (id) => ({
    role: 'radio',
    'aria-checked': id === scope.id,
    right: id === scope.id ? <Icon name="check" color="primary" /> : null,
    onPress: () => choose(id),
  });

  if (askedHere && failure)
    return <LocationProblem problem={failure} onRetried={chooseHereIfFound} />;
  return (
    <View>
      <ListRow
        {...option('here')}
        icon="crosshairs-gps"
        title={t('nearby.scope.here')}
        subtitle={dong ? dongName(dong, neighborhoods) : locating && t('nearby.scope.locating')}
        onPress={chooseHere}
      />
      {neighborhoods.map((one) => (
        <ListRow
          key={one.code}
          {...option(one.code)}
          icon="home-outline"
          title={dongName(one, neighborhoods)}
          subtitle={validityLabel(one, serverNow())}
        />
      ))}
      {neighborhoods.length > 1 && (
        <ListRow {...option('all')} icon="home-group" title={t('nearby.scope.all')} />
      )}
      <ListRow
        icon="cog-outline"
        title={t('nearby.scope.manage')}
        onPress={() => {
          onClose();
          navigation.navigate('Neighborhoods');
        }}
      />
      <DemoSpotButton onMoved={chooseHereIfFound} />
    </View>
  );
}

export default function ScopeSwitcher({ scope }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const name = nameOf(scope, useMe().neighborhoods, t);

  return (
    <>
      <Tappable
        role="button"
        aria-label={t('nearby.scope.switch', { name })}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.switcher, pressed && pressedStyle]}>
        <Icon
          name={scope.id === 'here' ? 'crosshairs-gps' : 'home-outline'}
          size={20}
          color="primary"
        />
        <Text variant="heading" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" />
      </Tappable>
      <Sheet visible={open} title={t('nearby.scope.title')} onClose={close}>
        <Choices scope={scope} onClose={close} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    minHeight: sizes.touch,
  },
  name: { flexShrink: 1 },
});
