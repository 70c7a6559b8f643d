import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { proposalStateOf, tallyOf, VOTES } from '../../../../rules/chat.js';
import { useChat } from '../../../stores/chat/chat';
import { useChatAction, useReadOnlyReason } from '../../../stores/chat/chatRoom';
import { serverNow, useClock } from '../../../stores/clock';
import { useOnline } from '../../../stores/live/connection';
import { useMe } from '../../../stores/session/session';
import { colors, pair, radius, spacing } from '../../../theme';
import { howFarText, namesOf, subjectOf, timeBeside } from '../../../stores/chat/chatWording';
import { errorText } from '../../../utils/errors';
import { formatDayAndTime } from '../../../utils/time';
import Badge from '../../common/Badge';
import Button from '../../common/Button';
import Card from '../../common/Card';
import Text from '../../common/Text';
import MenuTarget from './MenuTarget';
import { useRoomActions } from './roomActions';

function ProposedPlan({ plan, meetup, open }) {
  const now = serverNow();
  const from = open && plan.startAt !== meetup.startAt && meetup.startAt;
  const times = plan.startAt && [from, plan.startAt].filter(Boolean);
  // Once it is closed, the plan that it was measured against may have moved, so it says its day.
  const timeOf = (at) => (open ? timeBeside(at, meetup.startAt, now) : formatDayAndTime(at, now));
  return (
    <View>
      {times && <Text variant="heading">{times.map(timeOf).join(' → ')}</Text>}
      {plan.placeName ? (
        <Text variant={times ? 'subheading' : 'heading'}>{plan.placeName}</Text>
      ) : null}
      {plan.placeAddress ? (
        <Text variant="caption" color="muted">
          {plan.placeAddress}
        </Text>
      ) : null}
      {plan.placeName && open ? (
        <Text variant="caption" color="textSoft">
          {howFarText(plan, meetup)}
        </Text>
      ) : null}
    </View>
  );
}

function Tally({ tally: { yes, no, total }, people, awaitsHost }) {
  const { t } = useTranslation();
  const summary = [
    t('chat.proposal.agree', { count: yes.length, total }),
    awaitsHost && t('chat.proposal.hostConfirms'),
  ];
  return (
    <>
      <View style={styles.track}>
        <View style={[styles.agreed, { width: `${(100 * yes.length) / total}%` }]} />
      </View>
      <Text variant="tiny" color="muted">
        {summary.filter(Boolean).join(' · ')}
      </Text>
      {no.length > 0 && (
        <Text variant="tiny" color="warning">
          {t('chat.proposal.against', { names: namesOf(people, no) })}
        </Text>
      )}
    </>
  );
}

function Answers({ message: { meetupId, id }, myVote, isHost, isAuthor }) {
  const { t } = useTranslation();
  const online = useOnline();
  const vote = useChatAction((sync, answer) => sync.vote(meetupId, id, answer));
  const confirm = useChatAction((sync) => sync.confirm(meetupId, id), { onError: undefined });
  const ending = isAuthor ? 'withdraw' : 'decline';
  const end = useChatAction((sync) => sync[ending](meetupId, id));
  const shownVote = vote.isPending ? vote.variables : myVote;

  return (
    <>
      <View style={pair.row}>
        {VOTES.map((answer) => (
          <Button
            key={answer}
            small
            variant={answer === shownVote ? 'primary' : 'outline'}
            label={t(`chat.proposal.${answer}`)}
            accessibilityLabel={t(`chat.proposal.${answer}${answer === shownVote ? 'Chosen' : ''}`)}
            disabled={!online}
            onPress={() => vote.mutate(answer === shownVote ? null : answer)}
            style={pair.half}
          />
        ))}
      </View>
      {isHost && (
        <Button
          small
          variant="secondary"
          label={t('chat.proposal.confirm')}
          disabled={!online}
          loading={confirm.isPending}
          onPress={() => confirm.mutate()}
        />
      )}
      {(isAuthor || isHost) && (
        <Button
          small
          variant="dangerText"
          label={t(`chat.proposal.${ending}`)}
          disabled={!online}
          loading={end.isPending}
          onPress={() => end.mutate()}
        />
      )}
      {confirm.error && (
        <Text role="alert" variant="caption" color="danger">
          {errorText(confirm.error)}
        </Text>
      )}
    </>
  );
}

function Proposal({ message, chat, onMenu, onShowPlace, style }) {
  const { t } = useTranslation();
  const myId = useMe()?.id;
  const { meetup, members, people } = chat;
  const { plan, votes } = message.data;
  const state = useClock((now) => proposalStateOf(message, meetup, now));
  const readOnly = useReadOnlyReason(meetup);
  const open = state === 'open';
  const isHost = meetup.hostId === myId;

  return (
    <Card testID="proposal" style={[styles.card, style]}>
      <MenuTarget onMenu={onMenu} style={styles.summary}>
        <Text variant="tiny" color="muted">
          {t(`chat.proposal.heading.${subjectOf(plan)}`)}
        </Text>
        <ProposedPlan plan={plan} meetup={meetup} open={open} />
        <Tally tally={tallyOf(message, members)} people={people} awaitsHost={open && !isHost} />
      </MenuTarget>
      {plan.placeName ? (
        <Button
          small
          variant="secondary"
          icon="map-outline"
          label={t('chat.proposal.onMap')}
          onPress={onShowPlace}
        />
      ) : null}
      {state === 'confirmed' && (
        <Badge
          tone="success"
          icon="check"
          label={t('chat.proposal.confirmed')}
          style={styles.outcome}
        />
      )}
      {!open && state !== 'confirmed' && (
        <Badge
          label={t([`chat.proposal.closed.${state}`, 'chat.proposal.closed.other'])}
          style={styles.outcome}
        />
      )}
      {open && !readOnly && (
        <Answers
          message={message}
          myVote={votes[myId]}
          isHost={isHost}
          isAuthor={message.senderId === myId}
        />
      )}
    </Card>
  );
}

/** Follows the room by itself, since its tally depends on the members and its fate on the plan. */
export default function ProposalCard(props) {
  const chat = useChat(props.message.meetupId);
  return chat ? <Proposal chat={chat} {...props} /> : null;
}

export function ProposalBubble({ message, onMenu }) {
  const { openSheet } = useRoomActions();
  const onShowPlace = () => openSheet({ name: 'place', message });
  return <ProposalCard {...{ message, onMenu, onShowPlace }} style={styles.bubble} />;
}

const styles = StyleSheet.create({
  bubble: { flex: 1, maxWidth: 280 },
  card: { gap: spacing.sm, padding: 14 },
  summary: { gap: spacing.xs },
  track: {
    height: 6,
    marginVertical: 2,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.composer,
  },
  agreed: { flex: 1, backgroundColor: colors.primary },
  outcome: { alignSelf: 'flex-start' },
});
