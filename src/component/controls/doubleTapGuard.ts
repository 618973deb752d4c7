import type { GestureResponderEvent } from 'react-native';
import type { Point } from '../../types/geometry';
import { computeDistance } from '../../utils/math/vectors';

/** The longest interval between the two releases of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;
/** The largest distance between the two taps of a double tap, in points. */
export const DOUBLE_TAP_RADIUS = 22;

interface Tap extends Point {
  /** The time of the touch itself, which a slow render does not delay. */
  timeMs: number;
}

// One screen has one sequence of taps, so every control shares this state.
let firstTap: Tap | null = null;
const listeners = new Set<() => void>();
let guardedPoint: Point | null = null;
let guardTimer: ReturnType<typeof setTimeout> | undefined;

function setGuardedPoint(point: Point | null): void {
  guardedPoint = point;
  listeners.forEach(listener => listener());
}

/** Returns null for a press by a screen reader or a keyboard, which has no position. */
function readTap(event: GestureResponderEvent | undefined): Tap | null {
  return event?.nativeEvent.pageX
    ? { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY, timeMs: event.timeStamp }
    : null;
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    second.timeMs - first.timeMs < DOUBLE_TAP_TIMEOUT_MS &&
    computeDistance(first, second) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Returns a press handler that ignores the second tap of a double tap, whichever control took the
 * first. A tap on a control that `isRepeatable` starts no double tap.
 */
export function guardPress(
  onPress: () => void,
  isRepeatable = false,
): (event?: GestureResponderEvent) => void {
  return event => {
    const tap = readTap(event);
    if (tap !== null && firstTap !== null && isDoubleTap(firstTap, tap)) {
      return;
    }
    firstTap = isRepeatable ? null : tap;
    setGuardedPoint(firstTap);
    clearTimeout(guardTimer);
    guardTimer = setTimeout(() => setGuardedPoint(null), DOUBLE_TAP_TIMEOUT_MS);
    onPress();
  };
}

/** Returns the position of the last tap until `DOUBLE_TAP_TIMEOUT_MS` after it was handled. */
export function getGuardedPoint(): Point | null {
  return guardedPoint;
}

export function subscribeToGuardedPoint(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
