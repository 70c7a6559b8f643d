import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { openRoute } from '../../../stores/navigation';
import { toNotice } from '../../../stores/notifications/notices';
import { formatAgo } from '../../../utils/time';
import Button from '../../common/Button';
import BlockedPersonActions from '../../meetup/BlockedPersonActions';
import UpdateCard from './UpdateCard';

/** One notification in Updates, with what can be done about it on the spot. */
export default memo(function Update({ notification, isNew, now }) {
  const { t } = useTranslation();
  const { kind, meetupId, outcome, createdAt } = notification;

  return (
    <UpdateCard
      notice={toNotice(notification, now)}
      stamp={formatAgo(createdAt, now)}
      isNew={isNew}>
      {kind === 'blocked_person_near' && (
        <BlockedPersonActions meetupId={meetupId} canAsk={outcome === 'joined'} />
      )}
      {kind === 'seat_lost' && (
        <Button
          small
          variant="outline"
          label={t('safety.left.open')}
          onPress={() => openRoute({ name: 'LeftMeetup', params: { meetupId } })}
        />
      )}
    </UpdateCard>
  );
});
