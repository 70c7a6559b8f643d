import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { endOf, isLive, isUpcoming, statusOf } from '../../../../rules/meetupStatus.js';
import { spacing } from '../../../theme';
import Badge from '../../common/Badge';
import CategoryTile from '../../common/CategoryTile';
import Countdown from '../../common/Countdown';
import Text from '../../common/Text';
import UserText from '../../common/UserText';

const STATUS_TONES = { open: 'success', full: 'warning', ongoing: 'primary', cancelled: 'danger' };

export default function Headline({ meetup, now }) {
  const { t } = useTranslation();
  const status = statusOf(meetup, now);
  const upcoming = isUpcoming(meetup, now);

  return (
    <View style={styles.headline}>
      <View style={styles.top}>
        <CategoryTile category={meetup.category} size={56} />
        <View style={styles.kind}>
          <Text variant="label" color="textSoft">
            {t(`common.categories.${meetup.category}`)}
          </Text>
          <Badge tone={STATUS_TONES[status]} label={t(`meetup.statuses.${status}`)} />
        </View>
        {isLive(meetup, now) && (
          <View style={styles.countdown}>
            <Countdown
              variant="title"
              align="right"
              to={upcoming ? meetup.startAt : endOf(meetup)}
            />
            <Text variant="caption" color="muted" align="right">
              {t(upcoming ? 'meetup.detail.untilStart' : 'meetup.detail.untilEnd')}
            </Text>
          </View>
        )}
      </View>
      <Text role="heading" variant="title">
        {meetup.title}
      </Text>
      {meetup.description ? (
        <UserText selectable color="textSoft" foldAfter={12} text={meetup.description} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs, marginBottom: spacing.xs },
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
  kind: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: spacing.xs },
  countdown: { marginLeft: 'auto' },
});
