import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createProtractorPath } from '../../utils/instruments/protractor';
import { CANVAS_COLORS } from '../theme/colors';
import { useViewport } from './Canvas';

/** The ticks of the protractor. Its numbers are labels of the scene. */
export const Protractor = memo(function Protractor(): ReactElement {
  const viewport = useViewport();
  const { width, height } = viewport;
  return (
    <Svg width={width} height={height} testID="protractor" style={StyleSheet.absoluteFill}>
      <Path
        d={createProtractorPath(viewport)}
        stroke={CANVAS_COLORS.neutral}
        strokeOpacity={0.55}
        strokeWidth={0.8}
      />
    </Svg>
  );
});
