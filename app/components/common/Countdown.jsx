import { useClock } from '../../stores/clock';
import { formatCountdown } from '../../utils/time';
import Text from './Text';

/** The running time left until `to`, in bold indigo. Takes Text's props. */
export default function Countdown({ to, ...text }) {
  const left = useClock((now) => formatCountdown(to, now));
  return (
    <Text variant="heading" color="primary" {...text}>
      {left}
    </Text>
  );
}
