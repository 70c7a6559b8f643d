import { refreshMe, useSession } from '../../stores/session/session';
import ErrorState from '../common/ErrorState';
import LoadingState from '../common/LoadingState';
import Screen from '../common/Screen';

export default function StartingScreen() {
  const error = useSession((session) => session.error);
  return (
    <Screen>{error ? <ErrorState error={error} onRetry={refreshMe} /> : <LoadingState />}</Screen>
  );
}
