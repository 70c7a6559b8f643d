import { useListedMeetups } from '../meetups/meetupCopies';
import { useWaitingNeighbors } from '../notifications/waitingNeighbors';
import { useMe } from '../session/session';
import { useAreaLists } from './areaLists';

const BUSY_FROM = 30;

/**
 * How many neighbors wait for a meetup of `category`, by the code of each verified dong. Only an
 * empty Home shows it, but asking only then would say something about the fix. So the app asks
 * whenever the unfiltered lists are short.
 */
export function useDemand(category) {
  const [first, second] = useMe().neighborhoods.map(({ code }) => code);
  const hasLoaded = useAreaLists((lists) => Boolean(lists[first]?.loadedAt));
  const listed = useListedMeetups().filter((one) => !category || one.category === category);
  const isQuiet = hasLoaded && listed.length < BUSY_FROM;
  return {
    [first]: useWaitingNeighbors(isQuiet ? first : null, category),
    [second]: useWaitingNeighbors(isQuiet ? second : null, category),
  };
}
