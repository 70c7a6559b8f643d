import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnswerAttendance, useAttendanceQuestions } from '../../stores/safety/attendance';
import { showToast } from '../../stores/toast';
import { pair, spacing } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Text from '../common/Text';
import AbsenceSheet from './common/AbsenceSheet';

function Question({ question, isNamed, style }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const answer = useAnswerAttendance(question.meetupId);
  const choose = { small: true, disabled: answer.isPending, onPress: () => setChoosing(true) };

  const send = (absentIds, afterwards) =>
    answer.mutateAsync(absentIds).then(
      () => {
        setChoosing(false);
        showToast(t('safety.attendance.saved'));
        afterwards?.();
      },
      () => {}
    );

  return (
    <>
      {question.absentIds ? (
        <Notice
          tone="neutral"
          text={t('safety.attendance.answered')}
          right={<Button {...choose} variant="text" label={t('safety.attendance.change')} />}
          style={style}
        />
      ) : (
        <Card style={[styles.card, style]}>
          <Text variant="subheading">
            {isNamed
              ? t('safety.attendance.askNamed', { title: question.title })
              : t('safety.attendance.ask')}
          </Text>
          <View style={pair.row}>
            <Button
              {...choose}
              variant="outline"
              label={t('safety.attendance.notAll')}
              style={pair.half}
            />
            <Button
              small
              variant="secondary"
              label={t('safety.attendance.all')}
              loading={answer.isPending && !choosing}
              onPress={() => send([])}
              style={pair.half}
            />
          </View>
        </Card>
      )}
      {choosing && (
        <AbsenceSheet
          question={question}
          sending={answer.isPending}
          onSend={send}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

/**
 * Asks who came to `meetupId`, and then offers to change the answer. Without one, it asks about the
 * latest meetup that has no answer yet. `hasLeft` says that the member no longer has its chat.
 */
export default function AttendanceQuestion({ meetupId, hasLeft, style }) {
  const question = useAttendanceQuestions({ always: hasLeft }).find((one) =>
    meetupId ? one.meetupId === meetupId : !one.absentIds
  );
  if (!question) return null;
  return <Question key={question.meetupId} {...{ question, style }} isNamed={!meetupId} />;
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
