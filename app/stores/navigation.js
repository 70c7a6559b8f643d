import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

/** The member's navigator, for code outside a screen, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef();

/** Closes the screens on the stack and shows a tab: Home, Map, Chats or MyPage. */
export const openTab = (screen) => navigationRef.dispatch(StackActions.popTo('Tabs', { screen }));
