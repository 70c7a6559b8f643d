import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { venueOf } from '../../../../rules/distance.js';
import { useChats } from '../../../stores/chat/chat';
import { useNewest } from '../../../stores/meetups/meetupCopies';
import { useDistanceKm } from '../../../stores/nearby/browsing';
import { colors, radius, sizes, spacing } from '../../../theme';
import CountBadge from '../../common/CountBadge';
import Icon from '../../common/Icon';
import ListRow from '../../common/ListRow';
import Text from '../../common/Text';
import MeetupCard from '../MeetupCard';

/** The member's own meetup as it nears and while it runs, with its chat and the host's note. */
function UpNext({ meetup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const km = useDistanceKm(venueOf(meetup));
  // A chat keeps its meetup current wherever that is, but leaves out the conditions.
  const listed = useNewest(meetup.id);
  const unread = useChats(({ chats }) => chats[meetup.id]?.unreadCount);

  return (
    <View role="group" aria-label={t('nearby.list.upNext')} style={styles.frame}>
      <Text role="heading" variant="label" color="primary" style={styles.heading}>
        {t('nearby.list.upNext')}
      </Text>
      <MeetupCard meetup={{ ...listed, ...meetup }} km={km} />
      <ListRow
        icon="chat-outline"
        lines={2}
        title={t('meetup.actions.openChat')}
        subtitle={meetup.note && t('meetup.detail.note', { note: meetup.note })}
        right={
          <>
            <CountBadge count={unread} />
            <Icon name="chevron-right" color="primary" />
          </>
        }
        onPress={() => navigation.navigate('MeetupChat', { meetupId: meetup.id })}
        style={styles.chat}
      />
    </View>
  );
}

export default memo(UpNext);

const styles = StyleSheet.create({
  frame: {
    marginBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.tintStrong,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  chat: { minHeight: sizes.touch, paddingHorizontal: spacing.lg },
});
