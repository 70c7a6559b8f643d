import { useUnreadTotal } from '../stores/chat';

// Each route names a function that gives its screen, so a screen's code runs when it first opens.

export const tabScreens = {
  Home: () => require('../components/nearby/NearbyScreen').default,
  Map: () => require('../components/nearby/NearbyMapScreen').default,
  // chat
  Chats: () => require('../components/chat/ChatsScreen').default,
  // account
  MyPage: () => require('../components/account/MyPageScreen').default,
};

/** Hooks that give the number on a tab's badge. */
export const tabBadges = { Chats: useUnreadTotal };

export const stackScreens = {
  // nearby
  VerifyNeighborhood: () => require('../components/neighborhood/VerifyNeighborhoodScreen').default,
  Neighborhoods: () => require('../components/neighborhood/NeighborhoodsScreen').default,
  // meetups
  MeetupForm: () => require('../components/meetup/MeetupFormScreen').default,
  MeetupDetail: () => require('../components/meetup/MeetupDetailScreen').default,
  JoinRequests: () => require('../components/meetup/JoinRequestsScreen').default,
  // chat
  MeetupChat: () => require('../components/chat/MeetupChatScreen').default,
  // account
  UserProfile: () => require('../components/account/UserProfileScreen').default,
  EditProfile: () => require('../components/account/EditProfileScreen').default,
  MyMeetups: () => require('../components/account/MyMeetupsScreen').default,
  BlockedUsers: () => require('../components/account/BlockedUsersScreen').default,
  NotificationSettings: () => require('../components/account/NotificationSettingsScreen').default,
  Moderation: () => require('../components/safety/ModerationScreen').default,
  // sign-up
  Policy: () => require('../components/auth/PolicyScreen').default,
};
