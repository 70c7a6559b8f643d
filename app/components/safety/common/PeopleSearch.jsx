import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { nameOf } from '../../../stores/chat/chatWording';
import { usePeopleFound } from '../../../stores/safety/moderation';
import { spacing } from '../../../theme';
import { formatFullDate } from '../../../utils/time';
import Avatar from '../../common/Avatar';
import IconButton from '../../common/IconButton';
import ListRow from '../../common/ListRow';
import QueryList from '../../common/QueryList';
import TextField from '../../common/TextField';

function PeopleFound({ q }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QueryList
      query={usePeopleFound(q)}
      renderItem={(person) => (
        <ListRow
          left={<Avatar user={person.deleted ? null : person} />}
          title={nameOf(person)}
          subtitle={[
            t(`safety.moderation.standing.${person.status}`),
            t('safety.record.since', { month: formatFullDate(person.createdAt) }),
          ].join(' · ')}
          onPress={() => navigation.navigate('PersonRecord', { userId: person.id })}
        />
      )}
      empty={{ icon: 'account-search-outline', title: t('safety.moderation.people.empty') }}
    />
  );
}

/** It searches only when asked to, since every look-up is recorded. */
export default function PeopleSearch() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  const search = () => setQ(typed.trim());

  return (
    <>
      <TextField
        label={t('safety.moderation.people.label')}
        hint={t('safety.moderation.people.hint')}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        returnKeyType="search"
        onSubmitEditing={search}
        right={
          <IconButton
            icon="magnify"
            label={t('safety.moderation.people.search')}
            onPress={search}
          />
        }
        style={styles.field}
      />
      {q ? <PeopleFound key={q} q={q} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: spacing.page, marginTop: spacing.sm },
});
