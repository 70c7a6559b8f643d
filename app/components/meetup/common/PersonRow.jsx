import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Avatar from '../../common/Avatar';
import Badge from '../../common/Badge';
import ListRow from '../../common/ListRow';

/** A person with their manner score, leading to their profile. */
export default function PersonRow({ person, subtitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (person.deleted) return <ListRow left={<Avatar />} title={t('common.deletedUser')} />;

  const manner = t('meetup.detail.manner', { score: person.mannerScore });
  return (
    <ListRow
      left={<Avatar user={person} />}
      title={person.nickname}
      subtitle={subtitle}
      right={<Badge tone="primary" label={manner} />}
      onPress={() => navigation.push('UserProfile', { userId: person.id })}
    />
  );
}
