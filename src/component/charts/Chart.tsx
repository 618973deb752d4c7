import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChartData } from '../../types/chart';
import { projectChartPoint } from '../../utils/scene/chart';
import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/tokens';
import { ProjectionContext } from './ChartMarker';
import { computePlotArea } from './ChartAxes';
import { ChartPlot } from './ChartPlot';

export interface ChartProps {
  title: string;
  /** Shown beside the title: the value at the marker, for example. */
  detail?: ReactNode;
  /** What the chart shows, in a sentence for screen readers. */
  description: string;
  /** Memoize it: the plot is redrawn when its identity changes. */
  data: ChartData;
  /** Lowers the plot, to leave space for a readout. */
  isCompact?: boolean;
  /** A `ChartMarker`. */
  children?: ReactNode;
}

/** A titled plot, which grows to fill any spare height of its parent. */
export function Chart({
  title,
  detail,
  description,
  data,
  isCompact = false,
  children,
}: ChartProps): ReactElement {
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
        {size !== null && (
          <ProjectionContext
            value={point => projectChartPoint(point, data, computePlotArea(data, size))}
          >
            {children}
          </ProjectionContext>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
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
});
