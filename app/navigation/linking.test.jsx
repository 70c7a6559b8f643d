import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { linking } from './linking';
import StackRoot from './StackRoot';

jest.mock('expo-linking', () => ({ createURL: () => 'beongae://' }));

const Detail = ({ route }) => <Text>{`meetup ${route.params.meetupId}`}</Text>;
const screens = { Tabs: () => () => null, MeetupDetail: () => Detail };

test.each(['https://beongae.example.org/m/m1?from=chat', 'beongae://m/m1'])(
  '%s opens the meetup',
  async (link) => {
    render(<StackRoot screens={screens} linking={{ ...linking, getInitialURL: () => link }} />);
    expect(await screen.findByText('meetup m1')).toBeOnTheScreen();
  }
);
