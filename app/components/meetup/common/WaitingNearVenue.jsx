import { useHostingAreas } from '../../../stores/meetups/hostingArea';
import WaitingNeighbors from '../../notifications/WaitingNeighbors';

/** How many neighbors wait for this kind of meetup. `venue` is a point, once there is one. */
export default function WaitingNearVenue({ venue, category }) {
  return <WaitingNeighbors code={useHostingAreas(venue).likeliest?.code} category={category} />;
}
