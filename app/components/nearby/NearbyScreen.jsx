import { useNearby } from '../../stores/nearby/browsing';
import BrowseFrame from './common/BrowseFrame';
import CreateButton from './common/CreateButton';
import MeetupList from './common/MeetupList';
import Nudge from './common/Nudge';

export default function NearbyScreen() {
  const nearby = useNearby();
  return (
    <BrowseFrame nearby={nearby}>
      <MeetupList nearby={nearby} header={<Nudge />} />
      {/* The empty state has a Create button of its own. */}
      {nearby.hasUpcoming && <CreateButton />}
    </BrowseFrame>
  );
}
