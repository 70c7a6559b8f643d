import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMyMeetups } from '../../stores/session/profile';
import { openTab } from '../../stores/navigation';
import Screen from '../common/Screen';
import ScreenHeader from '../common/ScreenHeader';
import MeetupCard from '../nearby/MeetupCard';
import ListTabs from '../common/ListTabs';
import QueryList from '../common/QueryList';
import LeftMeetupList from '../safety/LeftMeetupList';

const TABS = ['all', 'joined', 'hosted', 'left'];

function Meetups({ role, navigation }) {
  const { t } = useTranslation();
  return (
    <QueryList
      query={useMyMeetups(role === 'all' ? undefined : role)}
      renderItem={(meetup) => <MeetupCard meetup={meetup} />}
      empty={{
        icon: 'calendar-blank-outline',
        title: t(`account.meetups.${role}.empty`),
        action: {
          label: t(role === 'hosted' ? 'nearby.create' : 'chat.list.browse'),
          onPress: () => (role === 'hosted' ? navigation.navigate('MeetupForm') : openTab('Home')),
        },
      }}
    />
  );
}

export default function MyMeetupsScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState(TABS[0]);
  const title = t('account.screens.MyMeetups');

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ListTabs label={title} tabs={TABS} wording="account.meetups" value={tab} onChange={setTab} />
      {tab === 'left' ? (
        <LeftMeetupList />
      ) : (
        <Meetups key={tab} role={tab} navigation={navigation} />
      )}
    </Screen>
  );
}
