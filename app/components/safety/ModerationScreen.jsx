import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReportQueue } from '../../stores/moderation';
import { useIsModerator } from '../../stores/session';
import { spacing } from '../../theme';
import { errorText } from '../../utils/errors';
import QueryList from '../account/common/QueryList';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import Segmented from '../common/Segmented';
import ReportCard from './common/ReportCard';

const QUEUES = ['open', 'decided'];

function Queues() {
  const { t } = useTranslation();
  const [status, setStatus] = useState(QUEUES[0]);
  const reports = useReportQueue(status);

  return (
    <>
      <Segmented
        label={t('account.screens.Moderation')}
        options={QUEUES.map((value) => ({ value, label: t(`account.moderation.${value}.tab`) }))}
        value={status}
        onChange={setStatus}
        style={styles.queues}
      />
      <QueryList
        key={status}
        query={reports}
        renderItem={(report) => <ReportCard report={report} />}
        empty={{ icon: 'shield-check-outline', title: t(`account.moderation.${status}.empty`) }}
      />
    </>
  );
}

export default function ModerationScreen() {
  const { t } = useTranslation();
  const isModerator = useIsModerator();
  return (
    <Screen header={<ScreenHeader title={t('account.screens.Moderation')} />}>
      {isModerator ? (
        <Queues />
      ) : (
        <EmptyState icon="shield-lock-outline" title={errorText('moderators_only')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  queues: { marginHorizontal: spacing.page, marginBottom: spacing.xs },
});
