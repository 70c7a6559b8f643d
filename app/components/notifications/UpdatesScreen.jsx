import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../../rules/time.js';
import { useNow } from '../../stores/clock';
import { useIsInView } from '../../stores/inView';
import {
  dropOlderPages,
  isUpdate,
  useInbox,
  useInboxQuery,
} from '../../stores/notifications/inbox';
import { toWaitingNotice } from '../../stores/notifications/notices';
import { markRead } from '../../stores/notifications/reading';
import IconButton from '../common/IconButton';
import QueryList from '../common/QueryList';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import Update from './common/Update';
import UpdateCard from './common/UpdateCard';

const CARDS_ON_SCREEN = 7;

/** Reads what is listed. Returns the ids that were unread, which stay marked until the screen closes. */
function useReadOnSight(items) {
  const inView = useIsInView();
  const [newIds, setNewIds] = useState([]);
  const unreadIds = items.filter((one) => isUpdate(one) && !one.read).map(({ id }) => id);
  const unnoted = unreadIds.filter((id) => !newIds.includes(id));
  if (unnoted.length > 0) setNewIds([...newIds, ...unnoted]);
  useEffect(() => {
    if (inView) markRead(newIds);
  }, [inView, newIds]);
  return newIds;
}

/** The last week's news, below the join requests that wait for an answer. */
export default function UpdatesScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS / 4);
  const query = useInboxQuery();
  const { items, agenda } = useInbox();
  const newIds = useReadOnSight(items);
  useEffect(() => dropOlderPages, []);

  const waiting = (agenda ?? [])
    .filter(({ waitingCount }) => waitingCount > 0)
    .map(toWaitingNotice);
  const rows = [...waiting, ...items.filter(isUpdate)];

  const renderRow = (row) =>
    waiting.includes(row) ? (
      <UpdateCard notice={row} />
    ) : (
      <Update notification={row} isNew={newIds.includes(row.id)} now={now} />
    );

  const settings = (
    <IconButton
      icon="cog-outline"
      label={t('account.screens.NotificationSettings')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('news.title')} right={settings} />}>
      <QueryList
        query={{ ...query, data: agenda || rows.length > 0 ? rows : undefined }}
        renderItem={renderRow}
        initialNumToRender={CARDS_ON_SCREEN}
        empty={{ icon: 'bell-outline', title: t('news.empty'), message: t('news.emptyHint') }}
      />
    </Screen>
  );
}
