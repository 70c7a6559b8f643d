import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { fetchInvitation, fetchPolicy } from '../../api/pages';
import { useOpenedLink } from '../../device/openedLink';

export { installedAppLink, linkSource } from '../../device/openedLink';

const MEETUP_IN_LINK = /\/m\/([\da-f-]{36})\b/i;

export function usePolicy() {
  const { language } = useTranslation().i18n;
  return useQuery({ queryKey: ['policy', language], queryFn: () => fetchPolicy(language) });
}

/** The meetup whose link opened the app, as far as someone who is not signed in may see it. */
export function useInvitation() {
  const meetupId = useOpenedLink()?.match(MEETUP_IN_LINK)?.[1];
  const { data } = useQuery({
    queryKey: ['invitation', meetupId],
    queryFn: () => fetchInvitation(meetupId),
    enabled: Boolean(meetupId),
  });
  return data && { ...data, meetupId };
}
