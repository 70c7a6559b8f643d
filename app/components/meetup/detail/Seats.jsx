import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, pressedStyle, radius, sizes } from '../../../theme';
import Avatar from '../../common/Avatar';
import Tappable from '../../common/Tappable';
import Text from '../../common/Text';

const SEAT_SIZE = 36;

function Seat({ person, taken }) {
  const navigation = useNavigation();
  if (!person?.id || person.deleted) {
    return (
      <View style={styles.seat}>
        {taken ? (
          <Avatar user={{ photoUrl: person?.photoUrl }} size={SEAT_SIZE} />
        ) : (
          <View style={styles.free} />
        )}
      </View>
    );
  }
  return (
    <Tappable
      role="button"
      aria-label={person.nickname}
      onPress={() => navigation.push('UserProfile', { userId: person.id })}
      style={({ pressed }) => [styles.seat, pressed && pressedStyle]}>
      <Avatar user={person} size={SEAT_SIZE} />
    </Tappable>
  );
}

/** One circle a seat. A list item knows only how many are taken; only members get guests' names. */
export default function Seats({ meetup, joinable }) {
  const { t } = useTranslation();
  const { participants, participantCount, maxParticipants } = meetup;
  const left =
    joinable && t('meetup.detail.seatsLeft', { count: maxParticipants - participantCount });

  return (
    <View style={styles.row}>
      {Array.from({ length: maxParticipants }, (_, seat) => (
        <Seat key={seat} person={participants?.[seat]} taken={seat < participantCount} />
      ))}
      <Text aria-live="polite" variant="caption" color="muted" align="right" style={styles.count}>
        {[`${participantCount}/${maxParticipants}`, left].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  seat: { width: sizes.touch, height: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  free: {
    width: SEAT_SIZE,
    height: SEAT_SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    borderRadius: radius.pill,
  },
  count: { flexGrow: 1 },
});
