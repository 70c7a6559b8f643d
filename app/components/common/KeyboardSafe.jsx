import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView } from './keyboard';

/** Wraps a whole `Screen`, and shrinks it to the space above the keyboard. */
export default function KeyboardSafe({ style, children }) {
  // The keyboard covers the home bar, so the screen's own bottom inset may go under it.
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, style]}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
