import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { venueOf } from '../../../rules/distance.js';
import { statusOf } from '../../../rules/meetupStatus.js';
import { isOutOfRange } from '../../../rules/neighborhood.js';
import { participationIn } from '../../../rules/participation.js';
import { seoulDate } from '../../../rules/seoulTime.js';
import { MINUTE_MS } from '../../../rules/time.js';
import { serverNow, useClock, useNow } from '../../stores/clock';
import { remedyFor } from '../../stores/meetups/meetupViewer';
import { useLocation } from '../../stores/nearby/location';
import { useSession } from '../../stores/session/session';
import { spacing } from '../../theme';
import { conditionLabels, formatDistance } from '../../stores/nearby/nearbyLabels';
import { formatDay, formatTime } from '../../utils/time';
import Badge from '../common/Badge';
import Card from '../common/Card';
import CategoryTile from '../common/CategoryTile';
import Countdown from '../common/Countdown';
import Text from '../common/Text';
import WaitingBadge, { useWaitingLabel } from '../notifications/WaitingBadge';

const ROLE_BADGES = { host: 'hosting', guest: 'joined', waiting: 'pending' };
const BADGE_TONES = {
  hosting: 'success',
  joined: 'success',
  pending: 'warning',
  verify: 'warning',
};

function badgeOf(meetup, me, dong, now) {
  const { role, refusal } = participationIn(meetup, me, now);
  if (isOutOfRange(refusal, venueOf(meetup), dong)) return 'outOfRange';
  return remedyFor(refusal) === 'VerifyNeighborhood' ? 'verify' : ROLE_BADGES[role];
}

/**
 * A meetup in a list; a tap opens it. `km` is the unrounded distance, if there is one to show.
 * `gone` marks a card that only holds its place. `onOpen` runs first, to close a sheet.
 */
function MeetupCard({ meetup, km = null, gone = false, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useClock((now) => statusOf(meetup, now));
  const waiting = useWaitingLabel(meetup.id);
  const minute = useNow(MINUTE_MS);
  const dong = useLocation((location) => location.dong);
  const badge = useSession(({ me }) => me && badgeOf(meetup, me, dong, serverNow()));

  const { id, title, category, startAt, placeName } = meetup;
  const seats = { taken: meetup.participantCount, seats: meetup.maxParticipants };
  const over = gone ? 'gone' : ['ended', 'cancelled'].includes(status) && status;

  function open() {
    onOpen?.();
    navigation.navigate('MeetupDetail', { meetupId: id });
  }

  return (
    <Card testID="meetup-card" onPress={open} style={styles.card}>
      <View role="img" aria-label={t(`common.categories.${category}`)}>
        <CategoryTile category={category} />
      </View>
      <View style={styles.body}>
        <View style={styles.line}>
          <Text
            variant="subheading"
            color={over ? 'muted' : 'text'}
            numberOfLines={2}
            style={styles.title}>
            {title}
          </Text>
          {!over && <Countdown to={startAt} />}
        </View>
        <View style={styles.line}>
          <View style={styles.place}>
            <Text variant="caption" color="muted" numberOfLines={1} style={styles.placeName}>
              {placeName}
            </Text>
            {km !== null && (
              <Text
                variant="caption"
                color="muted"
                style={styles.distance}>{`\u00A0· ${formatDistance(km)}`}</Text>
            )}
          </View>
          <Text variant="caption" color="muted">
            {formatTime(startAt)}
          </Text>
        </View>
        <View style={styles.badges}>
          {over ? (
            <Badge label={t(`nearby.card.${over}`)} />
          ) : (
            <Badge
              tone="primary"
              icon="account-multiple"
              label={t(status === 'full' ? 'nearby.card.seatsFull' : 'nearby.card.seats', seats)}
            />
          )}
          {seoulDate(startAt) !== seoulDate(minute) && (
            <Badge icon="calendar-blank-outline" label={formatDay(startAt, minute)} />
          )}
          {badge && !over && <Badge tone={BADGE_TONES[badge]} label={t(`nearby.card.${badge}`)} />}
          <WaitingBadge label={waiting} />
          {conditionLabels(meetup).map((label) => (
            <Badge key={label} label={label} />
          ))}
        </View>
      </View>
    </Card>
  );
}

export default memo(MeetupCard);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  body: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flex: 1, minWidth: '55%' },
  place: { flexDirection: 'row', flex: 1, minWidth: '64%' },
  placeName: { flexShrink: 1 },
  distance: { flexShrink: 0 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
