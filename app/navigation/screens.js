// Each route names a function that gives its screen, so a screen's code runs when it first opens.

export const tabScreens = {
  Home: () => require('../components/auth/StartingScreen').default,
  Map: () => require('../components/auth/StartingScreen').default,
  // chat
  Chats: () => require('../components/auth/StartingScreen').default,
  // account
  MyPage: () => require('../components/auth/StartingScreen').default,
};

/** Hooks that give the number on a tab's badge. */
export const tabBadges = {};

export const stackScreens = {
  // nearby
  // meetups
  // chat
  // account
  // sign-up
  Policy: () => require('../components/auth/PolicyScreen').default,
};
