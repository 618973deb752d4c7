import { Fragment, memo, type ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';
import type { ChartData } from '../../types/chart';
import type { Point, Rectangle, Size } from '../../types/geometry';
import { projectChartPoint } from '../../utils/scene/chart';
import { useTheme } from '../theme/ThemeProvider';
import { FONTS } from '../theme/tokens';

const TICK_FONT_SIZE = 12;
const TICK_CHARACTER_WIDTH = 7.5;
const TICK_GAP = 10;
const TITLE_HEIGHT = 16;
const PLOT_MARGIN = { top: 12, right: 10, bottom: 24 };

type Axes = Omit<ChartData, 'series'>;

export function computePlotArea({ yAxis, axisTitles }: Axes, { width, height }: Size): Rectangle {
  const characterCount = Math.max(...yAxis.ticks.map(tick => tick.label.length));
  const titleSpace = axisTitles ? TITLE_HEIGHT : 0;
  const x = titleSpace + (characterCount + 0.5) * TICK_CHARACTER_WIDTH + TICK_GAP;
  return {
    x,
    y: PLOT_MARGIN.top,
    width: width - x - PLOT_MARGIN.right,
    height: height - PLOT_MARGIN.top - PLOT_MARGIN.bottom - titleSpace,
  };
}

/** The grid, ticks and titles. They do not re-render while a drag changes only the series. */
export const ChartAxes = memo(function ChartAxes({
  size,
  ...axes
}: Axes & { size: Size }): ReactElement {
  const { xAxis, yAxis, axisTitles } = axes;
  const { colors } = useTheme();
  const plotArea = computePlotArea(axes, size);
  const plotRight = plotArea.x + plotArea.width;
  const plotBottom = plotArea.y + plotArea.height;
  const tickStyle = { fill: colors.textMuted, fontFamily: FONTS.medium, fontSize: TICK_FONT_SIZE };
  const titleStyle = {
    ...tickStyle,
    fill: colors.text,
    fontFamily: FONTS.semiBold,
    textAnchor: 'middle',
  } as const;

  function getPosition(point: Point): Point {
    return projectChartPoint(point, axes, plotArea);
  }

  return (
    <>
      {yAxis.ticks.map(({ value, label }) => {
        const { x, y } = getPosition({ x: xAxis.min, y: value });
        return (
          <Fragment key={value}>
            <Path d={`M${x} ${y}H${plotRight}`} stroke={colors.border} />
            <Text {...tickStyle} x={x - TICK_GAP} y={y + TICK_FONT_SIZE / 3} textAnchor="end">
              {label}
            </Text>
          </Fragment>
        );
      })}
      {xAxis.ticks.map(({ value, label }) => {
        const isLast = value === xAxis.max;
        const { x } = getPosition({ x: value, y: yAxis.min });
        return (
          <Fragment key={value}>
            {axisTitles && <Path d={`M${x} ${plotArea.y}V${plotBottom}`} stroke={colors.border} />}
            <Text
              {...tickStyle}
              x={isLast ? size.width : x}
              y={plotBottom + PLOT_MARGIN.bottom - 4}
              textAnchor={isLast ? 'end' : 'middle'}
            >
              {label}
            </Text>
          </Fragment>
        );
      })}
      {axisTitles && (
        <>
          <Text {...titleStyle} x={(plotArea.x + plotRight) / 2} y={size.height - 4}>
            {axisTitles.x}
          </Text>
          <Text
            {...titleStyle}
            x={-(plotArea.y + plotBottom) / 2}
            y={TICK_FONT_SIZE}
            transform="rotate(-90)"
          >
            {axisTitles.y}
          </Text>
        </>
      )}
    </>
  );
});
