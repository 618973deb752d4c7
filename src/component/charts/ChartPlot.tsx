import { memo, useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { ChartData, ChartSeries } from '../../types/chart';
import type { Size } from '../../types/geometry';
import { projectChartPoint } from '../../utils/scene/chart';
import { createPolylinePath } from '../../utils/scene/paths';
import { SPECTRUM } from '../../utils/optics/spectrum';
import { useTheme } from '../theme/ThemeProvider';
import { ChartAxes, computePlotArea } from './ChartAxes';

interface ChartPlotProps {
  data: ChartData;
  size: Size;
}

/** The axes and the series of a chart. */
export const ChartPlot = memo(function ChartPlot({ data, size }: ChartPlotProps): ReactElement {
  const { xAxis, yAxis, axisTitles } = data;
  const { colors } = useTheme();
  const spectrumId = useId();
  const plotArea = computePlotArea(data, size);
  const plotRight = plotArea.x + plotArea.width;

  function renderSeries({ id, points, color, style }: ChartSeries): ReactElement {
    const positions = points.map(point => projectChartPoint(point, data, plotArea));
    const stroke = color === 'spectrum' ? `url(#${spectrumId})` : colors[color];
    return (
      <Path
        key={id}
        d={createPolylinePath(positions)}
        fill="none"
        stroke={stroke}
        strokeWidth={style === 'dashed' ? 2 : 3}
        strokeDasharray={style === 'dashed' ? [4, 6] : undefined}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }

  return (
    <Svg {...size}>
      {data.series.some(series => series.color === 'spectrum') && (
        <Defs>
          <LinearGradient
            id={spectrumId}
            gradientUnits="userSpaceOnUse"
            x1={plotArea.x}
            x2={plotRight}
            y1={0}
            y2={0}
          >
            {[...SPECTRUM].reverse().map(({ wavelengthNm, color }) => (
              <Stop
                key={color}
                offset={(wavelengthNm - xAxis.min) / (xAxis.max - xAxis.min)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
      )}
      <ChartAxes xAxis={xAxis} yAxis={yAxis} axisTitles={axisTitles} size={size} />
      {data.series.map(renderSeries)}
    </Svg>
  );
});
