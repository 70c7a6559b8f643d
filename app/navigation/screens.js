// Each route names a function that gives its screen, so a screen's code runs when it first opens.

export const tabScreens = {
  Home: () => require('../components/nearby/NearbyScreen').default,
  Map: () => require('../components/nearby/NearbyMapScreen').default,
  Chats: () => require('../components/chat/ChatsScreen').default,
  MyPage: () => require('../components/account/MyPageScreen').default,
};

export const stackScreens = {
  VerifyNeighborhood: () => require('../components/neighborhood/VerifyNeighborhoodScreen').default,
  Neighborhoods: () => require('../components/neighborhood/NeighborhoodsScreen').default,
  MeetupForm: () => require('../components/meetup/MeetupFormScreen').default,
  MeetupDetail: () => require('../components/meetup/MeetupDetailScreen').default,
  JoinRequests: () => require('../components/meetup/JoinRequestsScreen').default,
  MeetupChat: () => require('../components/chat/MeetupChatScreen').default,
  UserProfile: () => require('../components/account/UserProfileScreen').default,
  ProfileForm: () => require('../components/account/ProfileFormScreen').default,
  MyMeetups: () => require('../components/account/MyMeetupsScreen').default,
  BlockedUsers: () => require('../components/account/BlockedUsersScreen').default,
  NotificationSettings: () => require('../components/account/NotificationSettingsScreen').default,
  Updates: () => require('../components/notifications/UpdatesScreen').default,
  Moderation: () => require('../components/safety/ModerationScreen').default,
  PersonRecord: () => require('../components/safety/PersonRecordScreen').default,
  LeftMeetup: () => require('../components/safety/LeftMeetupScreen').default,
  Policy: () => require('../components/auth/PolicyScreen').default,
};
