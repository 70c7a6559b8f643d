import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Avatar from '../../common/Avatar';
import Badge from '../../common/Badge';
import ListRow from '../../common/ListRow';

/** A person with their manner score, leading to their profile. Takes ListRow's props. */
export default function PersonRow({ person, ...row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (person.deleted) return <ListRow left={<Avatar />} title={t('common.deletedUser')} />;

  return (
    <ListRow
      left={<Avatar user={person} />}
      title={person.nickname}
      right={
        <Badge tone="primary" label={t('meetup.detail.manner', { score: person.mannerScore })} />
      }
      onPress={() => navigation.push('UserProfile', { userId: person.id })}
      {...row}
    />
  );
}
