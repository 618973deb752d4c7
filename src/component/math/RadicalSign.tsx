import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { MathStyle } from './MathText';

const WIDTH_EM = 0.7;

interface RadicalSignProps {
  height: number;
  /** The thickness of the bar that the sign joins at its top right corner. */
  ruleWidth: number;
  mathStyle: MathStyle;
}

/** Drawn as a path, because the serif font has no radical and a glyph could not stretch. */
export function RadicalSign({ height, ruleWidth, mathStyle }: RadicalSignProps): ReactElement {
  const { fontSize, color } = mathStyle;
  const width = fontSize * WIDTH_EM;
  const hookStart = `${width * 0.08} ${height - fontSize * 0.62}`;
  const hookEnd = `${width * 0.26} ${height - fontSize * 0.72}`;
  const vertex = `${width * 0.55} ${height - fontSize * 0.14}`;
  const barStart = `${width - ruleWidth} ${ruleWidth / 2}`;
  return (
    <Svg width={width} height={height} fill="none" stroke={color} strokeLinejoin="round">
      <Path
        d={`M${hookStart} L${hookEnd} L${vertex} L${barStart} H${width}`}
        strokeWidth={ruleWidth}
      />
      <Path d={`M${hookEnd} L${vertex}`} strokeWidth={ruleWidth * 1.7} />
    </Svg>
  );
}
