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
import PeopleSearch from './common/PeopleSearch';
import ReportCard from './common/ReportCard';

const TABS = ['open', 'decided', 'people'];

function Queue({ status }) {
  const { t } = useTranslation();
  const queue = useReportQueue(status);
  return (
    <QueryList
      query={queue}
      renderItem={(report) => <ReportCard report={report} keep={queue.keep} />}
      empty={{ icon: 'shield-check-outline', title: t(`safety.moderation.${status}.empty`) }}
    />
  );
}

export default function ModerationScreen() {
  const { t } = useTranslation();
  const isModerator = useIsModerator();
  const [tab, setTab] = useState(TABS[0]);
  const title = t('account.screens.Moderation');

  return (
    <Screen header={<ScreenHeader title={title} />}>
      {isModerator ? (
        <>
          <ListTabs
            label={title}
            tabs={TABS}
            wording="safety.moderation"
            value={tab}
            onChange={setTab}
          />
          {tab === 'people' ? <PeopleSearch /> : <Queue key={tab} status={tab} />}
        </>
      ) : (
        <EmptyState icon="shield-lock-outline" title={errorText('moderators_only')} />
      )}
    </Screen>
  );
}
