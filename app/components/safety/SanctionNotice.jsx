import { useMe } from '../../stores/session/session';
import { sanctionText } from '../../stores/safety/sanctionText';
import Notice from '../common/Notice';

/** The suspension in force or else the latest warning, for as long as the server lists it. */
export default function SanctionNotice() {
  const { sanctions } = useMe();
  const suspension = sanctions.find(({ type }) => type === 'suspend');
  const sanction = suspension ?? sanctions[0];
  if (!sanction) return null;

  return (
    <Notice
      tone={suspension ? 'danger' : 'warning'}
      icon="alert-outline"
      text={sanctionText(sanction)}
    />
  );
}
