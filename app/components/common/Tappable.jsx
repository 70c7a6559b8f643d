import { Pressable } from 'react-native';
import { useGuardedPress } from './tapGuard';

/** The app's Pressable: a second tap on the same spot acts on nothing, unless it `repeats`. */
export default function Tappable({ onPress, repeats, ...pressable }) {
  const press = useGuardedPress(onPress, { repeats, meaning: pressable['aria-label'] });
  return <Pressable onPress={press} {...pressable} />;
}
