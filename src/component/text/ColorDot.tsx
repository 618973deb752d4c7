import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/tokens';

export function ColorDot({ color }: { color: string }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderRadius: RADII.pill },
});
