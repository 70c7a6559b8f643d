import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import {
  doubleTapped,
  gapOf,
  gestureOf,
  moved,
  openingZoom,
  stageOf,
} from '../../../stores/chat/photoZoom';
import { colors, spacing } from '../../../theme';
import IconButton from '../../common/IconButton';

const DOUBLE_TAP = { withinMs: 300, withinPx: 32 };
const DRAG_PX = 8;
const BUTTON_FACTOR = 2;
// A flick glides on for its speed times this, and a finger that rested first does not flick.
const GLIDE_MS = 250;
const RESTING_MS = 80;
const KEY_STEPS = {
  ArrowUp: { x: 0, y: 80 },
  ArrowDown: { x: 0, y: -80 },
  ArrowLeft: { x: 80, y: 0 },
  ArrowRight: { x: -80, y: 0 },
};

/** A view's handlers for drag, flick, pinch and double tap. `centre` is the view's on the page. */
function useGestures(centre, { onMove, onDoubleTap }) {
  const touch = useRef({});
  const stopGliding = () => cancelAnimationFrame(touch.current.glide);
  useEffect(() => stopGliding, []);
  const fingersOf = ({ nativeEvent }) =>
    nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX - centre.x, y: pageY - centre.y }));

  function glide(speed, since) {
    const now = Date.now();
    const left = Math.exp((since - now) / GLIDE_MS);
    const times = (factor) => ({ x: speed.x * factor, y: speed.y * factor });
    onMove({ to: times(GLIDE_MS * (1 - left)) });
    if (Math.hypot(speed.x, speed.y) * GLIDE_MS < 1) return;
    touch.current.glide = requestAnimationFrame(() => glide(times(left), now));
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      stopGliding();
      const fingers = fingersOf(event);
      touch.current = { lastTap: touch.current.lastTap, tap: fingers[0], fingers, at: Date.now() };
    },
    onResponderMove(event) {
      const { fingers: before, tap, at } = touch.current;
      const fingers = fingersOf(event);
      const isTap = tap && fingers.length === 1 && gapOf([tap, fingers[0]]) < DRAG_PX;
      Object.assign(touch.current, { fingers, at: Date.now(), tap: isTap && tap, speed: null });
      if (fingers.length !== before.length) return;
      const gesture = gestureOf(before, fingers);
      onMove(gesture);
      const speedAlong = (axis) =>
        (gesture.to[axis] - gesture.from[axis]) / Math.max(8, Date.now() - at);
      if (fingers.length === 1) touch.current.speed = { x: speedAlong('x'), y: speedAlong('y') };
    },
    onResponderRelease() {
      const { tap, lastTap, speed, at } = touch.current;
      const now = Date.now();
      const isSecond =
        tap &&
        now - lastTap?.at < DOUBLE_TAP.withinMs &&
        gapOf([tap, lastTap]) < DOUBLE_TAP.withinPx;
      touch.current = { lastTap: tap && !isSecond ? { ...tap, at: now } : null };
      if (isSecond) onDoubleTap(tap);
      else if (!tap && speed && now - at < RESTING_MS) glide(speed, now);
    },
  };
}

function Stage({ stage, centre, label, children }) {
  const { t } = useTranslation();
  const [zoom, setZoom] = useState(() => openingZoom(stage));
  const onMove = (gesture) => setZoom((current) => moved(current, stage, gesture));
  const gestures = useGestures(centre, {
    onMove,
    onDoubleTap: (point) => setZoom((current) => doubleTapped(current, stage, point)),
  });
  // The frame may have changed its size since the last gesture.
  const { scale, x, y } = moved(zoom, stage, {});
  const transform = [{ translateX: x }, { translateY: y }, { scale }];

  return (
    <>
      <View
        accessible
        testID="zoom"
        role="img"
        aria-label={label}
        tabIndex={0}
        onWheel={({ deltaX, deltaY }) => onMove({ to: { x: -deltaX, y: -deltaY } })}
        onKeyDown={({ key }) => onMove({ to: KEY_STEPS[key] })}
        style={styles.stage}
        {...gestures}>
        <View style={[styles.picture, stage.picture, { transform }]}>{children}</View>
      </View>
      <View style={styles.buttons}>
        <IconButton
          repeats
          icon="minus"
          color="onPrimary"
          label={t('chat.photo.zoomOut')}
          disabled={scale === 1}
          onPress={() => onMove({ factor: 1 / BUTTON_FACTOR })}
          style={styles.button}
        />
        <IconButton
          repeats
          icon="plus"
          color="onPrimary"
          label={t('chat.photo.zoomIn')}
          disabled={scale === stage.maxScale}
          onPress={() => onMove({ factor: BUTTON_FACTOR })}
          style={styles.button}
        />
      </View>
    </>
  );
}

/** Fills its parent with a picture of this `size`, which zooms and pans by touch, wheel, key or button. */
export default function ZoomView({ size, ...stage }) {
  const view = useRef(null);
  const [frame, setFrame] = useState(null);
  const [centre, setCentre] = useState({ x: 0, y: 0 });

  function measure({ nativeEvent: { layout } }) {
    setFrame(layout);
    view.current?.measure((x, y, width, height, pageX, pageY) =>
      setCentre({ x: pageX + width / 2, y: pageY + height / 2 })
    );
  }

  return (
    <View ref={view} testID="zoom-frame" onLayout={measure} style={styles.frame}>
      {frame?.height > 0 && <Stage stage={stageOf(frame, size)} centre={centre} {...stage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none', cursor: 'grab' } }),
  },
  picture: { pointerEvents: 'none' },
  buttons: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  button: { backgroundColor: colors.textSoft },
});
