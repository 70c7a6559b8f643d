import { createURL, getLinkingURL } from 'expo-linking';

export const linking = {
  prefixes: [createURL('/'), 'beongae://'],
  // The latest link, not only the one at launch: it may have come while nobody was signed in.
  getInitialURL: getLinkingURL,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Home: '', Map: 'map', Chats: 'chats', MyPage: 'me' } },
      VerifyNeighborhood: { path: 'verify', parse: { onboarding: (text) => text === 'true' } },
      Neighborhoods: 'me/neighborhoods',
      MeetupForm: 'meetup-form',
      MeetupDetail: 'm/:meetupId',
      JoinRequests: 'm/:meetupId/requests',
      MeetupChat: 'm/:meetupId/chat',
      UserProfile: 'u/:userId',
      EditProfile: 'me/profile',
      MyMeetups: 'me/meetups',
      BlockedUsers: 'me/blocked',
      NotificationSettings: 'me/notifications',
      Moderation: 'moderation',
      Policy: 'policy',
    },
  },
};
