import { useTranslation } from 'react-i18next';
import { inSeoul } from '../../../rules/seoulTime.js';
import Text from '../common/Text';

/** How many meetups someone has joined and hosted, and since when. Nothing until that is known. */
export default function TrackRecord({ person: { meetupCount, hostedCount, joinedMonth } }) {
  const { t, i18n } = useTranslation();
  if (!joinedMonth) return null;

  const month = inSeoul(`${joinedMonth}-01T00:00Z`)
    .locale(i18n.language)
    .format(t('safety.record.monthFormat'));
  const parts = [
    t('safety.record.joined', { count: meetupCount }),
    hostedCount > 0 && t('safety.record.hosted', { hostedCount }),
    t('safety.record.since', { month }),
  ];
  return (
    <Text variant="small" color="textSoft">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}
