import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SLIP_PX, useShieldedPoint } from './tapGuard';

const SHIELD_MS = 500;

/** An unseen square that lies over the last tap for a moment. The rest of the screen takes taps. */
export default function TapShield() {
  const point = useShieldedPoint();

  useEffect(() => {
    if (!point) return undefined;
    const timer = setTimeout(() => useShieldedPoint.setState(null, true), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [point]);

  if (!point) return null;
  return (
    <View style={styles.clip}>
      <View
        aria-hidden
        testID="tap-shield"
        collapsable={false}
        // Or a browser would take the focus from the field that the first tap gave it to.
        onMouseDown={(event) => event.preventDefault()}
        style={[styles.shield, { left: point.x - SLIP_PX, top: point.y - SLIP_PX }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Near an edge, the square would otherwise make a browser's page wider.
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  shield: {
    position: 'absolute',
    width: 2 * SLIP_PX,
    height: 2 * SLIP_PX,
    ...Platform.select({ web: { touchAction: 'manipulation', userSelect: 'none' } }),
  },
});
