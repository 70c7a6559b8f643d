import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { ARRIVALS, isArrivalOpen } from '../../../../rules/chat.js';
import { chatClosesAt, isLive } from '../../../../rules/meetupStatus.js';
import { useChatAction, useReadOnlyReason } from '../../../stores/chat/chatRoom';
import { useClock } from '../../../stores/clock';
import { useOnline } from '../../../stores/live/connection';
import { useMe } from '../../../stores/session/session';
import { spacing } from '../../../theme';
import { datedTime } from '../../../stores/chat/chatWording';
import Chip from '../../common/Chip';
import Notice from '../../common/Notice';
import Pinned from '../../common/Pinned';
import HostAgainButton from '../../meetup/HostAgainButton';
import AttendanceQuestion from '../../safety/AttendanceQuestion';
import Composer from './Composer';
import KeptDraft from './KeptDraft';

function ArrivalChips({ meetupId, mine }) {
  const { t } = useTranslation();
  const online = useOnline();
  const save = useChatAction((sync, arrival) => sync.setArrival(meetupId, arrival));
  const shown = save.isPending ? save.variables : mine;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}>
      {ARRIVALS.map((arrival) => (
        <Chip
          key={arrival}
          label={t(`chat.arrival.${arrival}`)}
          selected={arrival === shown}
          disabled={!online}
          onPress={() => save.mutate(arrival === shown ? null : arrival)}
        />
      ))}
    </ScrollView>
  );
}

/** The composer with what belongs above it, or the reason why the member cannot write. */
function RoomFooter({ meetup, myArrival }) {
  const { t } = useTranslation();
  const me = useMe();
  const readOnly = useReadOnlyReason(meetup);
  const live = useClock((now) => isLive(meetup, now));
  const arrivalOpen = useClock((now) => isArrivalOpen(meetup, now));

  if (readOnly) {
    const suspended = readOnly === 'suspended';
    const until = suspended && datedTime(me.suspendedUntil);
    return (
      <Pinned>
        <KeptDraft meetupId={meetup.id} />
        <HostAgainButton small meetup={meetup} style={styles.again} />
        <Notice
          tone={suspended ? 'warning' : 'neutral'}
          icon="lock-outline"
          text={t(`chat.readOnly.${readOnly}`, { until })}
          style={styles.readOnly}
        />
      </Pinned>
    );
  }

  return (
    <Pinned>
      {arrivalOpen && <ArrivalChips meetupId={meetup.id} mine={myArrival} />}
      {!live && <AttendanceQuestion meetupId={meetup.id} style={styles.again} />}
      <HostAgainButton small meetup={meetup} style={[styles.again, styles.closing]} />
      {!live && (
        <Notice
          tone="neutral"
          icon="timer-sand"
          text={t('chat.closesAt', { time: datedTime(chatClosesAt(meetup)) })}
          style={styles.closing}
        />
      )}
      <Composer meetupId={meetup.id} canPlan={live} />
    </Pinned>
  );
}

export default memo(RoomFooter);

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: spacing.md },
  readOnly: { margin: spacing.md },
  again: { marginHorizontal: spacing.md, marginTop: spacing.xs },
  closing: { marginHorizontal: spacing.md, marginBottom: spacing.xs },
});
