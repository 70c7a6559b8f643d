import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLive } from '../../../../rules/meetupStatus.js';
import { useChatAction } from '../../../stores/chat/chatRoom';
import { serverNow } from '../../../stores/clock';
import { tellFriend } from '../../../stores/meetups/meetupSharing';
import { switchMeetupScreen } from '../../../stores/navigation';
import { useBlockedIds } from '../../../stores/safety/blocks';
import { useMe } from '../../../stores/session/session';
import { colors, spacing } from '../../../theme';
import { isPresent, nameOf } from '../../../stores/chat/chatWording';
import { personIn } from '../../../stores/chat/people';
import Avatar from '../../common/Avatar';
import Badge from '../../common/Badge';
import Icon from '../../common/Icon';
import ListRow from '../../common/ListRow';
import Sheet from '../../common/Sheet';

const ARRIVAL_TONES = { on_my_way: 'primary', late: 'warning', arrived: 'success' };

function MemberRow({ person, roles, arrival, blocked, onPress }) {
  const { t } = useTranslation();
  const present = isPresent(person);
  return (
    <ListRow
      left={<Avatar user={present ? person : null} size={40} />}
      title={nameOf(person)}
      subtitle={roles.filter(Boolean).join(' · ')}
      right={
        <View style={styles.badges}>
          {blocked && <Badge tone="danger" icon="cancel" label={t('chat.members.blocked')} />}
          {arrival ? (
            <Badge label={t(`chat.arrival.${arrival}`)} tone={ARRIVAL_TONES[arrival]} />
          ) : null}
          {present && <Icon name="chevron-right" color="muted" />}
        </View>
      }
      onPress={present ? onPress : undefined}
    />
  );
}

export default function MembersSheet({ chat, onLeave, ...sheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const myId = useMe()?.id;
  const blockedIds = useBlockedIds();
  const { meetupId, meetup, members, people } = chat;
  const mute = useChatAction((sync, next) => sync.setMuted(meetupId, next));
  const muted = mute.isPending ? mute.variables : chat.muted;
  const live = isLive(meetup, serverNow());

  return (
    <Sheet {...sheet} title={t('chat.members.title', { count: members.length })}>
      <View>
        {members.map(({ id, arrival }) => (
          <MemberRow
            key={id}
            person={personIn(people, id)}
            roles={[
              id === meetup.hostId && t('chat.members.host'),
              id === myId && t('chat.members.me'),
            ]}
            blocked={blockedIds.has(id)}
            arrival={live && arrival}
            onPress={() => navigation.navigate('UserProfile', { userId: id })}
          />
        ))}
      </View>
      <View style={styles.actions}>
        <ListRow
          icon="information-outline"
          title={t('chat.members.meetup')}
          onPress={() => switchMeetupScreen(navigation, 'MeetupDetail', meetupId)}
        />
        {live && (
          <ListRow
            icon="account-heart-outline"
            title={t('meetup.detail.tellFriend')}
            right={null}
            onPress={() => tellFriend(meetup)}
          />
        )}
        <ListRow
          icon={muted ? 'bell-outline' : 'bell-off-outline'}
          title={t(muted ? 'chat.members.unmute' : 'chat.members.mute')}
          subtitle={t(muted ? 'chat.members.mutedHint' : 'chat.members.muteHint')}
          right={null}
          onPress={() => mute.mutate(!muted)}
        />
        {live && meetup.hostId !== myId && (
          <ListRow
            danger
            icon="logout"
            title={t('meetup.confirm.leave.action')}
            right={null}
            onPress={onLeave}
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  actions: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
});
