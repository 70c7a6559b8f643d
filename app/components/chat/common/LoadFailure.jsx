import { useChatSync } from '../../../stores/chat/chat';
import { failureCode, useConnection } from '../../../stores/live/connection';
import ErrorState from '../../common/ErrorState';

/** For the list or a room that could not be fetched. */
export default function LoadFailure({ style }) {
  const sync = useChatSync();
  const code = useConnection(failureCode);
  return <ErrorState error={code} onRetry={() => sync.refresh()} style={style} />;
}
