// The crests are images that native transforms clip, stretch and move, so no frame redraws an Svg.
import { memo, useId, useMemo, type ReactElement } from 'react';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Point } from '../../types/geometry';
import type { WaveTrain } from '../../types/instruments';
import { getPolarPoint, ORIGIN, rotateVector, subtractPoints } from '../../utils/math/vectors';
import type { CanvasPalette } from './palettes';
import { useWavePhase, type WavePhase } from './useWavePhase';

/** The crests are drawn this small and then scaled, so that Android's bitmap fits in a texture. */
const IMAGE_SPACING = 6;
const IMAGE_HEIGHT = 16;
/** A new crest count redraws the image, so a drag changes it in steps. */
const CREST_COUNT_STEP = 16;
/** The opacity over one wavelength, from trough to trough. */
const CREST_PROFILE = [0.03, 0.52, 0.03];

/** A coordinate system: its origin, and the heading of its x axis. */
interface Frame {
  origin: Point;
  headingDeg: number;
}

const CANVAS_FRAME: Frame = { origin: ORIGIN, headingDeg: 0 };

interface CrestsProps {
  crestCount: number;
  color: string;
  phase: WavePhase;
}

/** One gradient fills every crest, so a new color does not re-render them. */
const CrestRow = memo(function CrestRow(props: { count: number; fill: string }): ReactElement[] {
  return Array.from({ length: props.count }, (_, index) => (
    <Rect
      key={index}
      x={(index - 0.5) * IMAGE_SPACING}
      width={IMAGE_SPACING}
      height={IMAGE_HEIGHT}
      fill={props.fill}
    />
  ));
});

const Crests = memo(function Crests({ crestCount, color, phase }: CrestsProps): ReactElement {
  const gradientId = useId();
  const size = { width: crestCount * IMAGE_SPACING, height: IMAGE_HEIGHT };
  const translateX = useMemo(() => Animated.multiply(phase, IMAGE_SPACING), [phase]);
  return (
    <Animated.View style={{ ...size, transform: [{ translateX }] }}>
      <Svg {...size}>
        <Defs>
          <LinearGradient id={gradientId}>
            {CREST_PROFILE.map((opacity, index) => (
              <Stop key={index} offset={index / 2} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <CrestRow count={crestCount} fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
});

/** Puts the middle of a view's left edge at `frame`, inside a view that is at `parent`. */
function createTransform(frame: Frame, parent: Frame, scale = { x: 1, y: 1 }): ViewStyle {
  const { x, y } = rotateVector(subtractPoints(frame.origin, parent.origin), -parent.headingDeg);
  const rotate = `${(frame.headingDeg - parent.headingDeg).toFixed(3)}deg`;
  return {
    transform: [
      { translateX: x },
      { translateY: y },
      { rotate },
      { scaleX: scale.x },
      { scaleY: scale.y },
    ],
  };
}

/** Two nested views clip the crests to the surfaces at the start and at the end of the train. */
function TrainView({
  train: { start, headingDeg, length, beamWidth, spacing, ...train },
  color,
  phase,
}: Omit<CrestsProps, 'crestCount'> & { train: WaveTrain }): ReactElement {
  // The image overhangs both ends, because an oblique surface meets one side of the beam first.
  const leadingCount = Math.ceil(train.overhang / spacing) + 2;
  const neededCount = 2 * leadingCount + length / spacing;
  const crestCount = Math.ceil(neededCount / CREST_COUNT_STEP) * CREST_COUNT_STEP;
  const imageStart = getPolarPoint(start, headingDeg, train.crestOffset - leadingCount * spacing);
  const imageScale = { x: spacing / IMAGE_SPACING, y: beamWidth / IMAGE_HEIGHT };

  const startFrame = { origin: start, headingDeg: train.startNormalDeg };
  const endFrame = {
    origin: getPolarPoint(start, headingDeg, length),
    headingDeg: train.endNormalDeg,
  };
  const imageFrame = { origin: imageStart, headingDeg };
  const reach = Math.ceil(length + 2 * train.overhang);
  const clipSize = { width: reach, height: 2 * reach };
  return (
    <View
      style={[styles.clip, { ...clipSize, top: -reach }, createTransform(startFrame, CANVAS_FRAME)]}
    >
      <View style={[styles.clip, clipSize, createTransform(endFrame, startFrame)]}>
        <View
          testID="wave-train"
          style={[
            styles.image,
            { top: reach - IMAGE_HEIGHT / 2 },
            createTransform(imageFrame, endFrame, imageScale),
          ]}
        >
          <Crests crestCount={crestCount} color={color} phase={phase} />
        </View>
      </View>
    </View>
  );
}

interface WavesProps {
  trains: readonly WaveTrain[];
  isPaused: boolean;
  palette: CanvasPalette;
}

export function Waves({ trains, isPaused, palette }: WavesProps): ReactElement[] {
  const phase = useWavePhase(trains[0]?.periodMs ?? 0, isPaused);
  return trains.map((train, index) => (
    <TrainView key={index} train={train} color={palette.getLightColor(train.color)} phase={phase} />
  ));
}

const FRAME_STYLE = {
  position: 'absolute',
  left: 0,
  transformOrigin: 'left center',
  pointerEvents: 'none',
} as const;

const styles = StyleSheet.create({
  clip: { ...FRAME_STYLE, overflow: 'hidden' },
  image: FRAME_STYLE,
});
