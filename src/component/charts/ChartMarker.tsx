import { createContext, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Point } from '../../types/geometry';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII } from '../theme/tokens';

const DIAMETER = 13;

/** Converts data coordinates to those of the enclosing plot. */
export const ProjectionContext = createContext<((point: Point) => Point) | null>(null);

/** A dot at `x` and `y`, in data coordinates. It moves without a redraw of its `Chart`. */
export function ChartMarker(point: Point): ReactElement {
  const styles = useStyles();
  const projectPoint = useRequiredContext(ProjectionContext, 'Chart');
  const { x, y } = projectPoint(point);
  const transform = [{ translateX: x }, { translateY: y }];
  return <View testID="chart-marker" style={[styles.marker, { transform }]} />;
}

const useStyles = createThemedStyles(colors => ({
  marker: {
    position: 'absolute',
    left: -DIAMETER / 2,
    top: -DIAMETER / 2,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
}));
