import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { SvgLayer } from '../../../component/canvas/SvgLayer';
import { computePlotArea } from '../../../component/charts/ChartAxes';
import { ChartPlot } from '../../../component/charts/ChartPlot';
import { useMeasuredSize } from '../../../component/hooks/useMeasuredSize';
import { useTheme } from '../../../component/theme/ThemeProvider';
import type { Point, Size } from '../../../types/geometry';
import { ORIGIN } from '../../../utils/math/vectors';
import type { Analysis } from '../../../utils/practical/analyzeReadings';
import {
  createSineGraph,
  describeSineGraph,
  type GraphPoint,
} from '../../../utils/practical/sineGraph';
import { projectChartPoint } from '../../../utils/scene/chart';
import { createCirclePath, createPolylinePath } from '../../../utils/scene/paths';

const POINT_RADIUS = 3.5;
const OUTLIER_RING_RADIUS = 12;
const CAP_HALF_LENGTH = 3;

/** All three points are positions in the plot. */
function createErrorBarPath(center: Point, min: Point, max: Point): string {
  const caps = [min, max].map(
    ({ x, y }) =>
      `M${x} ${center.y - CAP_HALF_LENGTH}v${2 * CAP_HALF_LENGTH}` +
      `M${center.x - CAP_HALF_LENGTH} ${y}h${2 * CAP_HALF_LENGTH}`,
  );
  return `M${min.x} ${center.y}H${max.x}M${center.x} ${min.y}V${max.y}${caps.join('')}`;
}

/** The axes, and over them the line, the error bars and the readings. */
function Plot({ analysis, size }: { analysis: Analysis; size: Size }): ReactElement {
  const { colors } = useTheme();
  const { axes, points, lineEnd } = createSineGraph(analysis);
  const plotArea = computePlotArea(axes, size);

  function getPosition(point: Point): Point {
    return projectChartPoint(point, axes, plotArea);
  }

  function createMarkersPath(radius: number, ...statuses: GraphPoint['status'][]): string {
    return points
      .filter(({ status }) => statuses.includes(status))
      .map(({ center }) => createCirclePath(getPosition(center), radius))
      .join('');
  }

  const linePoints = lineEnd ? [ORIGIN, lineEnd] : [];
  const errorBarPaths = points.map(({ center, min, max }) =>
    createErrorBarPath(getPosition(center), getPosition(min), getPosition(max)),
  );
  const paths = [
    {
      d: createPolylinePath(linePoints.map(getPosition)),
      stroke: colors.refractionAngle,
      strokeWidth: 2,
    },
    { d: errorBarPaths.join(''), stroke: colors.textMuted },
    {
      d: createMarkersPath(POINT_RADIUS, 'excluded', 'alongNormal'),
      fill: colors.surface,
      stroke: colors.textMuted,
    },
    {
      d: createMarkersPath(POINT_RADIUS, 'fitted'),
      fill: colors.accent,
      stroke: colors.accentText,
    },
    { d: createMarkersPath(POINT_RADIUS, 'outlier'), fill: colors.danger },
    {
      d: createMarkersPath(OUTLIER_RING_RADIUS, 'outlier'),
      stroke: colors.danger,
      strokeWidth: 1.5,
    },
  ];
  return (
    <>
      <ChartPlot data={axes} size={size} />
      <SvgLayer size={size}>
        {paths.map((path, index) => path.d !== '' && <Path key={index} fill="none" {...path} />)}
      </SvgLayer>
    </>
  );
}

interface SineGraphViewProps {
  analysis: Analysis;
  height: number;
}

export function SineGraphView({ analysis, height }: SineGraphViewProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  return (
    <View
      accessible
      role="img"
      aria-label={describeSineGraph(analysis)}
      onLayout={handleLayout}
      style={{ height }}
    >
      <View style={styles.plot}>{size !== null && <Plot analysis={analysis} size={size} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
