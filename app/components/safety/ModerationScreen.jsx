import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportQueue } from '../../stores/safety/moderation';
import { useIsModerator } from '../../stores/session/session';
import { errorText } from '../../utils/errors';
import ListTabs from '../common/ListTabs';
import QueryList from '../common/QueryList';
import EmptyState from '../common/EmptyState';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import ReportCard from './common/ReportCard';

const QUEUES = ['open', 'decided'];

function Queues() {
  const { t } = useTranslation();
  const [status, setStatus] = useState(QUEUES[0]);
  const reports = useReportQueue(status);

  return (
    <>
      <ListTabs
        label={t('account.screens.Moderation')}
        tabs={QUEUES}
        wording="account.moderation"
        value={status}
        onChange={setStatus}
      />
      <QueryList
        key={status}
        query={reports}
        renderItem={(report) => <ReportCard report={report} />}
        empty={{ icon: 'shield-check-outline', title: t(`safety.moderation.${status}.empty`) }}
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
