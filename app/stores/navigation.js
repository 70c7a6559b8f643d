import { createNavigationContainerRef, StackActions } from '@react-navigation/native';

/** The member's navigator, for code outside a screen, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef();

const askers = new Set();

/** Until the returned function is called, `ask(open)` decides whether `openRoute` goes ahead. */
export function askBeforeOpening(ask) {
  askers.add(ask);
  return () => askers.delete(ask);
}

/** Opens a screen over the present one, unless it is showing. A launch by a tap waits until ready. */
export function openRoute({ name, params }) {
  if (!navigationRef.isReady()) {
    const stop = navigationRef.addListener('ready', () => {
      stop();
      openRoute({ name, params });
    });
  } else if (!isShowing({ name, params })) {
    const open = () => navigationRef.dispatch(StackActions.push(name, params));
    const ask = [...askers].at(-1);
    if (ask) ask(open);
    else open();
  }
}

export function isShowing({ name, params }) {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === name && route.params?.meetupId === params?.meetupId;
}

/** Closes the screens on the stack and shows a tab: Home, Map, Chats or MyPage. */
export const openTab = (screen) => navigationRef.dispatch(StackActions.popTo('Tabs', { screen }));

/**
 * Goes from one screen of a meetup to another: back if the member came from there, so that the two
 * never pile up. Only the screen just beneath counts; one further down may be another meetup's.
 */
export function switchMeetupScreen(navigation, name, meetupId) {
  const beneath = navigation.getState().routes.at(-2);
  if (beneath?.name === name && beneath.params.meetupId === meetupId) navigation.goBack();
  else navigation.navigate(name, { meetupId });
}
