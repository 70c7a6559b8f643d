import { probeServer, useOnline } from '../../stores/live/connection';
import ErrorState from '../common/ErrorState';
import LoadingState from '../common/LoadingState';
import Screen from '../common/Screen';

export default function StartingScreen() {
  const online = useOnline();
  return (
    <Screen>
      {online ? <LoadingState /> : <ErrorState error="network" onRetry={probeServer} />}
    </Screen>
  );
}
