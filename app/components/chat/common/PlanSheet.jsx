import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { endOf, isLive } from '../../../../rules/meetupStatus.js';
import { useBlockedIds } from '../../../stores/safety/blocks';
import { useReadOnlyReason } from '../../../stores/chat/chatRoom';
import { serverNow } from '../../../stores/clock';
import { copyAddress, tellFriend } from '../../../stores/meetups/meetupSharing';
import { useMe } from '../../../stores/session/session';
import { colors, pair, spacing } from '../../../theme';
import { answerableProposals } from '../../../stores/chat/chatTimeline';
import { arrivalsOf, nameOf } from '../../../stores/chat/chatWording';
import { personIn } from '../../../stores/chat/people';
import { formatDayAndTime, formatTime } from '../../../utils/time';
import Button from '../../common/Button';
import IconButton from '../../common/IconButton';
import ListRow from '../../common/ListRow';
import Sheet from '../../common/Sheet';
import Text from '../../common/Text';
import OpenInMapsButton from '../../map/OpenInMapsButton';
import ProposalCard from './ProposalCard';

const ARRIVAL_ICONS = {
  on_my_way: 'walk',
  late: 'clock-alert-outline',
  arrived: 'check-circle-outline',
};

function NoteRow({ meetup, onEdit, onReport }) {
  const { t } = useTranslation();
  const isHost = useMe()?.id === meetup.hostId;
  const hostBlocked = useBlockedIds().has(meetup.hostId);
  const readOnly = useReadOnlyReason(meetup);
  const editable = isHost && !readOnly && isLive(meetup, serverNow());
  if (!editable && (!meetup.note || hostBlocked)) return null;

  const reportButton = (
    <IconButton
      icon="flag-outline"
      color="muted"
      label={t('chat.note.report')}
      onPress={() =>
        onReport({ id: meetup.noteMessageId, meetupId: meetup.id, senderId: meetup.hostId })
      }
    />
  );
  return (
    <ListRow
      icon="note-edit-outline"
      title={meetup.note || t('chat.note.add')}
      subtitle={t(meetup.note ? 'chat.note.byHost' : 'chat.note.hint')}
      right={isHost ? undefined : reportButton}
      onPress={editable ? onEdit : undefined}
    />
  );
}

/** The plan in full, with the proposals that wait for an answer. It needs no connection. */
export default function PlanSheet({ chat, onEditNote, onShowPlace, onReport, ...sheet }) {
  const { t } = useTranslation();
  const myId = useMe()?.id;
  const blockedIds = useBlockedIds();
  if (!sheet.visible) return null;

  const { meetup, people } = chat;
  const now = serverNow();
  return (
    <Sheet {...sheet} title={t('chat.plan.title')}>
      <View>
        <ListRow
          icon="clock-outline"
          title={formatDayAndTime(meetup.startAt, now)}
          subtitle={t('chat.plan.until', { time: formatTime(endOf(meetup)) })}
        />
        <ListRow
          icon="map-marker-outline"
          title={meetup.placeName}
          subtitle={meetup.placeWithheld ? t('chat.plan.placeCollapsed') : meetup.placeAddress}
        />
        <NoteRow meetup={meetup} onEdit={onEditNote} onReport={onReport} />
        {isLive(meetup, now) &&
          arrivalsOf(chat).map(({ arrival, names }) => (
            <ListRow
              key={arrival}
              icon={ARRIVAL_ICONS[arrival]}
              title={names}
              subtitle={t(`chat.arrival.group.${arrival}`)}
            />
          ))}
      </View>
      <View style={pair.row}>
        <OpenInMapsButton meetup={meetup} variant="outline" style={pair.half} />
        <Button
          small
          variant="outline"
          label={t('meetup.detail.copyAddress')}
          onPress={() => copyAddress(meetup)}
          style={pair.half}
        />
      </View>
      {isLive(meetup, now) && (
        <Button
          small
          variant="secondary"
          icon="account-heart-outline"
          label={t('meetup.detail.tellFriend')}
          onPress={() => tellFriend(meetup)}
        />
      )}
      {answerableProposals(chat, blockedIds, now).map((proposal) => (
        <View key={proposal.id} style={styles.proposal}>
          <Text variant="caption" color="muted">
            {nameOf(personIn(people, proposal.senderId))}
          </Text>
          <ProposalCard
            message={proposal}
            onMenu={() => proposal.senderId !== myId && onReport(proposal)}
            onShowPlace={() => onShowPlace(proposal)}
            style={styles.card}
          />
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  proposal: { gap: spacing.xs },
  card: { borderWidth: 1, borderColor: colors.border },
});
