import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Avatar from '../../common/Avatar';
import ListRow from '../../common/ListRow';
import MannerBadge from '../../safety/MannerBadge';

/** A person with their manner score, leading to their profile. */
export default function PersonRow({ person, subtitle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (person.deleted) return <ListRow left={<Avatar />} title={t('common.deletedUser')} />;

  return (
    <ListRow
      left={<Avatar user={person} />}
      title={person.nickname}
      subtitle={subtitle}
      right={<MannerBadge person={person} />}
      onPress={() => navigation.push('UserProfile', { userId: person.id })}
    />
  );
}
