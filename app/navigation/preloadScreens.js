import { stackScreens, tabScreens } from './screens';

const HOME_SETTLED_MS = 800;
// One at a time, so that a tap can be answered in between.
const APART_MS = 100;

const LIKELY_NEXT = [
  stackScreens.MeetupForm,
  stackScreens.MeetupDetail,
  tabScreens.Chats,
  stackScreens.MeetupChat,
  stackScreens.Updates,
];

/** Runs the code of the screens that people open next, which would otherwise delay the first tap. */
export function preloadScreens() {
  const timers = LIKELY_NEXT.map((load, at) => setTimeout(load, HOME_SETTLED_MS + at * APART_MS));
  return () => timers.forEach((timer) => clearTimeout(timer));
}
