import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isUpcoming } from '../../../rules/meetupStatus.js';
import { participationIn } from '../../../rules/participation.js';
import { useClock } from '../../stores/clock';
import { useFirstMeetingAdvice } from '../../stores/meetups/firstMeetingAdvice';
import { tellFriend } from '../../stores/meetups/meetupSharing';
import { useMe } from '../../stores/session/session';
import { pair, spacing } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Text from '../common/Text';

const ICON_OF_LINE = {
  stayPublic: 'storefront-outline',
  tellSomeone: 'account-heart-outline',
  leaveFreely: 'shield-alert-outline',
};

/** Three lines for a guest, once, after their first join. It covers nothing and needs no answer. */
export default function FirstMeetingAdvice({ meetup, style }) {
  const { t } = useTranslation();
  const me = useMe();
  const isGoing = useClock(
    (now) => isUpcoming(meetup, now) && participationIn(meetup, me, now).role === 'guest'
  );
  const [isShown, dismiss] = useFirstMeetingAdvice(useIsFocused() && isGoing);
  if (!isShown || !isGoing) return null;

  return (
    <Card style={[styles.card, style]}>
      <Text role="heading" variant="subheading">
        {t('meetup.advice.title')}
      </Text>
      {Object.entries(ICON_OF_LINE).map(([line, icon]) => (
        <View key={line} style={styles.line}>
          <Icon name={icon} size={18} color="primary" />
          <Text variant="small" color="textSoft" style={styles.text}>
            {t(`meetup.advice.${line}`)}
          </Text>
        </View>
      ))}
      <View style={pair.row}>
        <Button
          small
          variant="text"
          label={t('meetup.advice.dismiss')}
          onPress={dismiss}
          style={pair.half}
        />
        <Button
          small
          variant="secondary"
          label={t('meetup.detail.tellFriend')}
          onPress={() => tellFriend(meetup)}
          style={pair.half}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
