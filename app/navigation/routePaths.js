/** Each route's address, in a browser and after `beongae://`. */
export const routePaths = {
  Tabs: { screens: { Home: '', Map: 'map', Chats: 'chats', MyPage: 'me' } },
  VerifyNeighborhood: { path: 'verify', parse: { onboarding: (text) => text === 'true' } },
  Neighborhoods: 'me/neighborhoods',
  MeetupForm: 'meetup-form',
  MeetupDetail: 'm/:meetupId',
  JoinRequests: 'm/:meetupId/requests',
  MeetupChat: 'm/:meetupId/chat',
  UserProfile: 'u/:userId',
  ProfileForm: 'me/profile',
  MyMeetups: 'me/meetups',
  BlockedUsers: 'me/blocked',
  NotificationSettings: 'me/notifications',
  Updates: 'updates',
  Moderation: 'moderation',
  Policy: 'policy',
};
