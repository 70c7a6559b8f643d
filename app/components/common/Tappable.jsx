import { Pressable } from 'react-native';
import { useSubmitting } from './submitting';
import { useGuardedPress } from './tapGuard';

/** The app's Pressable: a second tap on the same spot acts on nothing, unless it `repeats`. */
export default function Tappable({ onPress, repeats, disabled, ...pressable }) {
  const press = useGuardedPress(onPress, { repeats, meaning: pressable['aria-label'] });
  const submitting = useSubmitting();
  return <Pressable onPress={press} disabled={submitting || disabled} {...pressable} />;
}
