import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import type { ColorName } from '../../../component/theme/colors';
import { useTheme } from '../../../component/theme/ThemeProvider';
import { FONTS } from '../../../component/theme/tokens';
import type { Point, Size } from '../../../types/geometry';
import type { Analysis } from '../../../utils/practical/analyzeReadings';
import { getAxisTitles } from '../../../utils/practical/resultText';
import { createSineGraph, type GraphPoint } from '../../../utils/practical/sineGraph';
import { projectChartPoint } from '../../../utils/scene/chart';
import { createPolylinePath } from '../../../utils/scene/paths';

const FONT_SIZE = 12;
const MARGIN = { top: 10, right: 12, bottom: 42, left: 46 };
const POINT_RADIUS = 3;
const CAP_HALF_LENGTH = 3;

const POINT_COLORS: Record<GraphPoint['status'], { fill: ColorName; stroke: ColorName }> = {
  fitted: { fill: 'accent', stroke: 'accentText' },
  outlier: { fill: 'danger', stroke: 'danger' },
  excluded: { fill: 'surface', stroke: 'textMuted' },
  alongNormal: { fill: 'surface', stroke: 'textMuted' },
};

/** All three points are positions in the plot. */
function createErrorBarPath(center: Point, min: Point, max: Point): string {
  const caps = [min, max].map(
    ({ x, y }) =>
      `M${x} ${center.y - CAP_HALF_LENGTH}v${2 * CAP_HALF_LENGTH}` +
      `M${center.x - CAP_HALF_LENGTH} ${y}h${2 * CAP_HALF_LENGTH}`,
  );
  return `M${min.x} ${center.y}H${max.x}M${center.x} ${min.y}V${max.y}${caps.join('')}`;
}

export const SineGraphPlot = memo(function SineGraphPlot({
  analysis,
  size,
}: {
  analysis: Analysis;
  size: Size;
}): ReactElement {
  const { colors } = useTheme();
  const { xAxis, yAxis, points, lineEnd } = createSineGraph(analysis);
  const titles = getAxisTitles(analysis.method);
  const right = size.width - MARGIN.right;
  const bottom = size.height - MARGIN.bottom;
  const plotArea = {
    x: MARGIN.left,
    y: MARGIN.top,
    width: right - MARGIN.left,
    height: bottom - MARGIN.top,
  };
  const tickStyle = { fill: colors.textMuted, fontFamily: FONTS.medium, fontSize: FONT_SIZE };
  const titleStyle = { fill: colors.text, fontFamily: FONTS.semiBold, fontSize: FONT_SIZE };

  function getPosition(point: Point): Point {
    return projectChartPoint(point, { xAxis, yAxis }, plotArea);
  }

  const xTicks = xAxis.ticks.map(({ value, label }) => ({
    label,
    ...getPosition({ x: value, y: 0 }),
  }));
  const yTicks = yAxis.ticks.map(({ value, label }) => ({
    label,
    ...getPosition({ x: 0, y: value }),
  }));
  const gridPaths = [
    ...xTicks.map(({ x, y }) => `M${x} ${y}V${MARGIN.top}`),
    ...yTicks.map(({ x, y }) => `M${x} ${y}H${right}`),
  ];
  const errorBarPaths = points.map(({ center, min, max }) =>
    createErrorBarPath(getPosition(center), getPosition(min), getPosition(max)),
  );
  const markers = points.map(({ center, status }) => ({ status, ...getPosition(center) }));

  return (
    <Svg {...size}>
      <Path d={gridPaths.join('')} stroke={colors.border} />
      {xTicks.map(({ label, x, y }) => (
        <Text key={label} {...tickStyle} x={x} y={y + 18} textAnchor="middle">
          {label}
        </Text>
      ))}
      {yTicks.map(({ label, x, y }) => (
        <Text key={label} {...tickStyle} x={x - 7} y={y + FONT_SIZE / 3} textAnchor="end">
          {label}
        </Text>
      ))}
      <Text {...titleStyle} x={(MARGIN.left + right) / 2} y={size.height - 5} textAnchor="middle">
        {titles.x}
      </Text>
      <Text
        {...titleStyle}
        x={-(MARGIN.top + bottom) / 2}
        y={FONT_SIZE}
        transform="rotate(-90)"
        textAnchor="middle"
      >
        {titles.y}
      </Text>
      {lineEnd !== null && (
        <Path
          d={createPolylinePath([{ x: 0, y: 0 }, lineEnd].map(getPosition))}
          stroke={colors.refractionAngle}
          strokeWidth={2}
        />
      )}
      {points.length > 0 && <Path d={errorBarPaths.join('')} stroke={colors.text} />}
      {markers.map(({ x, y, status }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={POINT_RADIUS}
          fill={colors[POINT_COLORS[status].fill]}
          stroke={colors[POINT_COLORS[status].stroke]}
        />
      ))}
      {markers
        .filter(({ status }) => status === 'outlier')
        .map(({ x, y }, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={12}
            fill="none"
            stroke={colors.danger}
            strokeWidth={1.5}
          />
        ))}
    </Svg>
  );
});
