import { useEffect, useRef } from 'react';
import { create } from 'zustand';

/** How far from the first tap the second of a pair may land. */
export const SLIP_PX = 32;
// A control that changes this soon after its tap is taken to be answering it.
const ANSWER_MS = 10_000;

/** The point that TapShield covers, or null. */
export const useShieldedPoint = create(() => null);

let lastTap = null;

const shield = ({ x, y }) => useShieldedPoint.setState({ x, y }, true);

function isShielded({ x, y }) {
  const point = useShieldedPoint.getState();
  return Boolean(point) && Math.max(Math.abs(x - point.x), Math.abs(y - point.y)) < SLIP_PX;
}

/**
 * Wraps a control's `onPress`, so that the second tap of a pair acts on nothing: whatever is under
 * the finger by then may be another control. The tapped point is shielded at once, and again when
 * the control goes away or changes its `meaning`, which on a slow line is well after the tap.
 * A control that `repeats` is meant to be tapped in a row, and shields nothing.
 */
export function useGuardedPress(onPress, { repeats = false, meaning } = {}) {
  const control = useRef(null);

  useEffect(
    () => () => {
      if (lastTap?.control === control && Date.now() - lastTap.at < ANSWER_MS) shield(lastTap);
    },
    [meaning]
  );

  if (!onPress) return undefined;
  return (event) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A keyboard or a screen reader presses with no point.
    const isTap = x > 0 && y > 0;
    // On a busy phone, a tap can be aimed before the shield is drawn.
    if (isTap && isShielded({ x, y })) return;
    lastTap = isTap && !repeats ? { control, x, y, at: Date.now() } : null;
    if (lastTap) shield(lastTap);
    onPress(event);
  };
}
