import { memo, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { BoundaryDiagram } from '../../utils/simulations/boundary/boundaryDiagram';
import { getRayColor } from '../../utils/simulations/boundary/boundaryRays';
import { createWaveTrains, type WaveTrain } from '../../utils/instruments/wavefronts';
import { useViewport } from './Canvas';
import { useWavePhase, type WavePhase } from './useWavePhase';

/** Crests are drawn once at this length and scaled to the beam's width. */
const CREST_LENGTH = 64;
/** The animation's period is proportional to the wavelength, as the light's own period is. */
const PERIOD_MS_PER_NM = 1.5;

interface CrestsProps extends Pick<WaveTrain, 'startDistance' | 'endDistance' | 'spacing'> {
  color: string;
  phase: WavePhase;
}

const Crests = memo(function Crests({
  startDistance,
  endDistance,
  spacing,
  color,
  phase,
}: CrestsProps): ReactElement {
  const { rayWidth } = useViewport();
  // The strip starts before the train, so that a crest enters as the first one advances.
  const stripStart = (Math.floor(startDistance / spacing) - 0.5) * spacing;
  const width = Math.ceil(endDistance - stripStart);
  let path = '';
  for (let x = spacing / 2; x < width; x += spacing) {
    path += `M${x.toFixed(2)} 0V${CREST_LENGTH}`;
  }
  const offset = stripStart - startDistance;
  const translateX = phase.interpolate({
    inputRange: [0, 1],
    outputRange: [offset, offset + spacing],
  });
  return (
    <Animated.View style={{ width, transform: [{ translateX }] }}>
      <Svg width={width} height={CREST_LENGTH}>
        <Path d={path} stroke={color} strokeOpacity={0.55} strokeWidth={rayWidth * 0.8} />
      </Svg>
    </Animated.View>
  );
});

interface WaveTrainViewProps extends Pick<CrestsProps, 'color' | 'phase'> {
  train: WaveTrain;
}

function WaveTrainView({ train, color, phase }: WaveTrainViewProps): ReactElement {
  const { id, side, headingDeg, beamWidth, ...extent } = train;
  const viewport = useViewport();
  const width = extent.endDistance - extent.startDistance;
  const boundaryY = side === 'top' ? viewport.height / 2 : 0;
  const transform = [
    { translateX: (viewport.width - width) / 2 },
    { translateY: boundaryY - CREST_LENGTH / 2 },
    { rotate: `${headingDeg.toFixed(3)}deg` },
    { translateX: extent.startDistance + width / 2 },
    { scaleY: beamWidth / CREST_LENGTH },
  ];
  return (
    <View testID={`wave-${id}`} style={[styles.medium, styles[side]]}>
      <View style={[styles.train, { width, transform }]}>
        <Crests {...extent} color={color} phase={phase} />
      </View>
    </View>
  );
}

interface WavefrontsProps {
  diagram: BoundaryDiagram;
  /** Sets the period. A change restarts the animation, so pass a committed value. */
  periodWavelengthNm: number;
  isPaused: boolean;
}

export function Wavefronts({
  diagram,
  periodWavelengthNm,
  isPaused,
}: WavefrontsProps): ReactElement[] {
  const viewport = useViewport();
  const phase = useWavePhase(periodWavelengthNm * PERIOD_MS_PER_NM, isPaused);
  return createWaveTrains(diagram, viewport).map(train => (
    <WaveTrainView key={train.id} train={train} color={getRayColor(diagram)} phase={phase} />
  ));
}

const styles = StyleSheet.create({
  medium: { position: 'absolute', width: '100%', height: '50%', overflow: 'hidden' },
  top: { top: 0 },
  bottom: { bottom: 0 },
  train: { height: CREST_LENGTH, overflow: 'hidden' },
});
