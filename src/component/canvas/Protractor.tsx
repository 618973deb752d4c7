import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import type { ProtractorScale } from '../../types/instruments';
import {
  createTickPath,
  listScaleNumbers,
  type ScaleGeometry,
} from '../../utils/instruments/protractorTicks';
import { FONTS } from '../theme/tokens';
import type { CanvasPalette } from './palettes';

/** A tick covers this fraction of the distance to the next. */
const TICK_WIDTH_FRACTION = 0.36;
/** Half the height of Inter's digits, in em. */
const BASELINE_OFFSET_EM = 0.36;

const Scale = memo(function Scale({
  palette,
  ...geometry
}: ScaleGeometry & { palette: CanvasPalette }): ReactElement {
  const { innerRadius, tickRadius, outerRadius, fontSize } = geometry;
  const rimWidth = (tickRadius - innerRadius) * 2.2;
  const size = 2 * outerRadius;
  return (
    <Svg width={size} height={size} viewBox={`${-outerRadius} ${-outerRadius} ${size} ${size}`}>
      <Circle
        r={tickRadius - rimWidth / 2}
        fill="none"
        stroke={palette.neutral}
        strokeOpacity={palette.isFlat ? 0 : 0.09}
        strokeWidth={rimWidth}
      />
      <Path
        testID="protractor-ticks"
        d={createTickPath(geometry)}
        stroke={palette.neutral}
        strokeWidth={Math.min(1, ((Math.PI * tickRadius) / 180) * TICK_WIDTH_FRACTION)}
      />
      {listScaleNumbers(geometry).map(({ x, y, value }, index) => (
        <Text
          key={index}
          x={x}
          y={y + fontSize * BASELINE_OFFSET_EM}
          fill={palette.neutral}
          fontFamily={FONTS.medium}
          fontSize={fontSize}
          textAnchor="middle"
        >
          {value}
        </Text>
      ))}
    </Svg>
  );
});

/** The scale is drawn once and moved by a transform, because it follows its ray during a drag. */
export function Protractor({
  scale: { center, normalDeg, innerRadius, tickRadius, outerRadius, fontSize },
  palette,
}: {
  scale: ProtractorScale;
  palette: CanvasPalette;
}): ReactElement {
  const transform = [
    { translateX: center.x - outerRadius },
    { translateY: center.y - outerRadius },
  ];
  return (
    <View testID="protractor" style={[styles.frame, { transform }]}>
      <Scale {...{ normalDeg, innerRadius, tickRadius, outerRadius, fontSize }} palette={palette} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
