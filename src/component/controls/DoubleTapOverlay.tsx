import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_RADIUS, getGuardedPoint, subscribeToGuardedPoint } from './doubleTapGuard';

/**
 * Keeps the second tap of a double tap from native controls, such as sliders and text inputs, which
 * react before JavaScript can reject it. Render it last in each native window.
 */
export function DoubleTapOverlay(): ReactElement | null {
  const point = useSyncExternalStore(subscribeToGuardedPoint, getGuardedPoint);
  return point === null ? null : (
    <View collapsable={false} style={[styles.overlay, { left: point.x, top: point.y }]} />
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_RADIUS,
    height: 2 * DOUBLE_TAP_RADIUS,
    margin: -DOUBLE_TAP_RADIUS,
  },
});
