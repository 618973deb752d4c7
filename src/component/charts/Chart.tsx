import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChartData } from '../../types/chart';
import type { Point } from '../../types/geometry';
import { projectChartPoint } from '../../utils/geometry/chart';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { AppText } from '../text/AppText';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII, SPACING } from '../theme/tokens';
import { ChartPlot, computePlotArea } from './ChartPlot';

const MARKER_DIAMETER = 13;

/** Positioned by a transform, so that a move needs no layout pass. */
function Marker({ x, y }: Point): ReactElement {
  const transform = [{ translateX: x }, { translateY: y }];
  return <View testID="chart-marker" style={[useStyles().marker, { transform }]} />;
}

export interface ChartProps {
  title: string;
  /** Shown beside the title: the value at the marker, for example. */
  detail?: string;
  /** What the chart shows, in a sentence for screen readers. */
  description: string;
  /** Memoize it: the plot is redrawn when its identity changes. */
  data: ChartData;
  /** In data coordinates. It moves without a redraw of the plot. */
  marker?: Point | null;
  /** Lowers the plot, to leave room for a readout. */
  isCompact?: boolean;
}

/** A titled plot, which grows to fill any spare height of its parent. */
export function Chart({
  title,
  detail,
  description,
  data,
  marker = null,
  isCompact = false,
}: ChartProps): ReactElement {
  const styles = useStyles();
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View style={styles.chart}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" role="heading">
          {title}
        </AppText>
        <AppText variant="footnoteStrong" color="textMuted">
          {detail}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={description}
        onLayout={handleLayout}
        style={[styles.plot, isCompact && styles.compactPlot]}
      >
        {size !== null && <ChartPlot data={data} size={size} />}
        {size !== null && marker !== null && (
          <Marker {...projectChartPoint(marker, data, computePlotArea(data, size))} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chart: { flexGrow: 1, gap: SPACING.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  plot: { flexGrow: 1, height: 168, overflow: 'hidden', pointerEvents: 'box-only' },
  compactPlot: { height: 112 },
  marker: {
    position: 'absolute',
    left: -MARKER_DIAMETER / 2,
    top: -MARKER_DIAMETER / 2,
    width: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
}));
