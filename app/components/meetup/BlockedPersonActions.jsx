import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLive } from '../../../rules/meetupStatus.js';
import { useNow } from '../../stores/clock';
import { useOnline } from '../../stores/live/connection';
import { useAskForRemoval, useLeave } from '../../stores/meetups/meetupActions';
import { leaveWarningOf } from '../../stores/meetups/meetupViewer';
import { useSeatedMeetups } from '../../stores/meetups/seatedMeetups';
import { useMe } from '../../stores/session/session';
import { spacing } from '../../theme';
import Button from '../common/Button';
import Text from '../common/Text';
import ConfirmAction from './ConfirmAction';

/**
 * What a guest can do about someone they blocked: leave, or, if they `canAsk` because that person is
 * a guest too, ask the host. `asked` says that they already have.
 */
export default function BlockedPersonActions({ meetupId, canAsk, asked }) {
  const { t } = useTranslation();
  const me = useMe();
  const online = useOnline();
  const now = useNow();
  const meetup = useSeatedMeetups().find(({ id }) => id === meetupId);
  const leave = useLeave(meetupId);
  const ask = useAskForRemoval(meetupId);
  const [leaving, setLeaving] = useState(false);
  if (!meetup || meetup.hostId === me.id || !isLive(meetup, now)) return null;

  const hasAsked = asked ?? ask.isSuccess;
  const button = { small: true, variant: 'outline', disabled: !online, style: styles.button };
  return (
    <View style={styles.actions}>
      {canAsk && hasAsked && (
        <Text role="status" variant="small" color="textSoft" style={styles.asked}>
          {t('meetup.blocked.asked')}
        </Text>
      )}
      <Button {...button} label={t('meetup.blocked.leave')} onPress={() => setLeaving(true)} />
      {canAsk && !hasAsked && (
        <Button
          {...button}
          label={t('meetup.blocked.ask')}
          loading={ask.isPending}
          onPress={() => ask.mutate()}
        />
      )}
      {leaving && (
        <ConfirmAction
          kind="leave"
          warning={leaveWarningOf(meetup, now)}
          mutation={leave}
          onClose={() => setLeaving(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  asked: { width: '100%' },
  button: { flexGrow: 1 },
});
