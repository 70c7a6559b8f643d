import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyMeetups } from '../../stores/session/profile';
import { openTab } from '../../stores/navigation';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import MeetupCard from '../nearby/MeetupCard';
import ListTabs from '../common/ListTabs';
import QueryList from '../common/QueryList';

const ROLES = ['all', 'joined', 'hosted'];

export default function MyMeetupsScreen({ navigation }) {
  const { t } = useTranslation();
  const [role, setRole] = useState(ROLES[0]);
  const meetups = useMyMeetups(role === 'all' ? undefined : role);
  const title = t('account.screens.MyMeetups');

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ListTabs
        label={title}
        tabs={ROLES}
        wording="account.meetups"
        value={role}
        onChange={setRole}
      />
      <QueryList
        key={role}
        query={meetups}
        renderItem={(meetup) => <MeetupCard meetup={meetup} />}
        empty={{
          icon: 'calendar-blank-outline',
          title: t(`account.meetups.${role}.empty`),
          action: {
            label: t(role === 'hosted' ? 'nearby.create' : 'chat.list.browse'),
            onPress: () =>
              role === 'hosted' ? navigation.navigate('MeetupForm') : openTab('Home'),
          },
        }}
      />
    </Screen>
  );
}
