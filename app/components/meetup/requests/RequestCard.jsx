import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../../stores/live/connection';
import { useAnswerRequest } from '../../../stores/meetups/meetupActions';
import { showToast } from '../../../stores/toast';
import { pair, spacing } from '../../../theme';
import { formatAgo } from '../../../utils/time';
import Button from '../../common/Button';
import Card from '../../common/Card';
import Notice from '../../common/Notice';
import UserText from '../../common/UserText';
import TrackRecord from '../../safety/TrackRecord';
import ConfirmAction from '../ConfirmAction';
import PersonRow from '../common/PersonRow';

export default function RequestCard({ meetupId, request, canApprove, now }) {
  const { t } = useTranslation();
  const online = useOnline();
  const answer = useAnswerRequest(meetupId, request.id);
  const [rejecting, setRejecting] = useState(false);
  const name = request.nickname;

  const approve = () =>
    answer.mutateAsync('approve').then(
      () => showToast(t('meetup.requests.approved', { name })),
      () => {}
    );

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <PersonRow person={request} subtitle={formatAgo(request.requestedAt, now)} />
      <TrackRecord person={request} />
      {request.note ? <Notice icon="message-text-outline" text={request.note} /> : null}
      {request.bio ? (
        <UserText variant="small" color="textSoft" foldAfter={3} text={request.bio} />
      ) : null}
      <View style={pair.row}>
        <Button
          small
          variant="outline"
          label={t('meetup.requests.reject')}
          disabled={!online || answer.isPending}
          onPress={() => setRejecting(true)}
          style={pair.half}
        />
        <Button
          small
          label={t('meetup.requests.approve')}
          disabled={!online || !canApprove}
          loading={answer.isPending && !rejecting}
          onPress={approve}
          style={pair.half}
        />
      </View>
      {rejecting && (
        <ConfirmAction
          kind="reject"
          name={name}
          mutation={answer}
          argument="reject"
          onClose={() => setRejecting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingTop: spacing.sm },
});
