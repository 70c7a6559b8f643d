import { Pressable } from 'react-native';
import { useSubmitting } from './submitting';
import { useGuardedPress } from './tapGuard';

/**
 * The app's Pressable. A second tap on the same spot acts on nothing, unless it `repeats`. It is
 * locked while its form is being submitted, unless it is `alwaysLive`.
 */
export default function Tappable({ onPress, repeats, alwaysLive, disabled, ...pressable }) {
  const press = useGuardedPress(onPress, { repeats, meaning: pressable['aria-label'] });
  const locked = useSubmitting() && !alwaysLive;
  return <Pressable onPress={press} disabled={locked || disabled} {...pressable} />;
}
