import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLive, isUpcoming, statusOf } from '../../../../rules/meetupStatus.js';
import { useBlockedIds } from '../../../stores/safety/blocks';
import { useNow } from '../../../stores/clock';
import { useToastInset } from '../../../stores/toast';
import { colors, pressedStyle, radius, sizes, spacing } from '../../../theme';
import { answerableProposals } from '../../../stores/chat/chatTimeline';
import { arrivalsOf, timeBeside } from '../../../stores/chat/chatWording';
import Countdown from '../../common/Countdown';
import Icon from '../../common/Icon';
import Pinned from '../../common/Pinned';
import Tappable from '../../common/Tappable';
import Text from '../../common/Text';

/** Keeps toasts and banners below its children while its screen is in front. */
function ClearOfToasts({ children }) {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useToastInset.setState(height);
      return () => useToastInset.setState(0);
    }, [height])
  );
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>{children}</View>
  );
}

/** Pinned above the messages: when, where, the host's note and who is on the way. */
export default function PlanCard({ chat, onPress }) {
  const { t } = useTranslation();
  const now = useNow();
  const blockedIds = useBlockedIds();
  const { meetup } = chat;
  const status = statusOf(meetup, now);
  if (status === 'hidden') return null;

  const live = isLive(meetup, now);
  const proposalCount = answerableProposals(chat, blockedIds, now).length;
  const news = [
    proposalCount > 0 && t('chat.plan.proposals', { count: proposalCount }),
    ...(live ? arrivalsOf(chat) : []).map(({ arrival, names }) =>
      t(`chat.arrival.summary.${arrival}`, { names })
    ),
  ].filter(Boolean);

  return (
    <Pinned>
      <ClearOfToasts>
        <Tappable
          testID="plan"
          role="button"
          accessibilityHint={t('chat.plan.open')}
          onPress={onPress}
          style={({ pressed }) => [styles.card, !live && styles.over, pressed && pressedStyle]}>
          <Icon name="pin" size={22} color={live ? 'primary' : 'muted'} />
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={2}>
              {`${timeBeside(meetup.startAt, now, now)} · ${meetup.placeName}`}
            </Text>
            {meetup.note && !blockedIds.has(meetup.hostId) ? (
              <Text variant="caption" color="textSoft" numberOfLines={1}>
                {meetup.note}
              </Text>
            ) : null}
            {news.length > 0 && (
              <Text variant="caption" color="muted" numberOfLines={2}>
                {news.join(' · ')}
              </Text>
            )}
          </View>
          {isUpcoming(meetup, now) ? (
            <Countdown to={meetup.startAt} variant="subheading" weight="bold" />
          ) : (
            <Text variant="label" color={live ? 'primary' : 'muted'}>
              {t(`chat.plan.status.${status}`)}
            </Text>
          )}
        </Tappable>
      </ClearOfToasts>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.button,
    marginHorizontal: spacing.page,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  over: { backgroundColor: colors.fill },
  texts: { flex: 1 },
});
