import { memo, useId, type ReactElement } from 'react';
import { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';
import type { SceneMarker } from '../../types/scene';
import type { Point } from '../../types/geometry';
import { mixColors } from '../../utils/math/colors';
import type { CanvasPalette } from './palettes';

type GlowProps = Pick<SceneMarker, 'center' | 'radius' | 'color'>;
type ShapeProps = GlowProps & { palette: CanvasPalette };

const SCREEN_ONLY_SHAPES: readonly SceneMarker['shape'][] = ['glow', 'halo', 'knob', 'rotate'];
const COIN_ASPECT_RATIO = 0.3;
const EYE_RADIUS = 28;
/** The outline of an eye of radius `EYE_RADIUS` at the origin. */
const EYE_PATH = 'M-25 1C-13 -17 13 -17 25 1C13 16 -13 16 -25 1Z';
const IRIS_COLOR = '#3F8FC4';
/** A clockwise arrow, for a marker of radius 16 at the origin. */
const ROTATE_ICON_PATH = 'M6.5 0A6.5 6.5 0 1 1 3.2 -5.6M1.6 -9L4.8 -5L0.2 -2.8';

export function Glow({ center, radius, color }: GlowProps): ReactElement {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset="0" stopColor="#FFFFFF" stopOpacity={0.9} />
          <Stop offset="0.2" stopColor={color} stopOpacity={0.45} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={center.x} cy={center.y} r={radius} fill={`url(#${gradientId})`} />
    </>
  );
}

function Coin({ center, radius, color, palette }: ShapeProps): ReactElement {
  const face = { cx: center.x, cy: center.y, rx: radius, ry: radius * COIN_ASPECT_RATIO };
  const edgeColor = mixColors(color, palette.background, 0.4);
  return (
    <>
      <Ellipse {...face} cy={center.y + radius * 0.14} fill={edgeColor} />
      <Ellipse {...face} fill={color} />
      <Ellipse
        {...face}
        rx={face.rx * 0.68}
        ry={face.ry * 0.6}
        fill="none"
        stroke={edgeColor}
        strokeOpacity={0.6}
      />
    </>
  );
}

function CoinImage({ center, radius, color, palette }: ShapeProps): ReactElement {
  return (
    <Ellipse
      cx={center.x}
      cy={center.y}
      rx={radius}
      ry={radius * COIN_ASPECT_RATIO}
      fill={color}
      fillOpacity={0.4}
      stroke={palette.refraction}
      strokeDasharray={[3, 2]}
    />
  );
}

function Eye({ center: { x, y }, radius, palette }: ShapeProps): ReactElement {
  const scale = radius / EYE_RADIUS;
  const pupilColor = palette.isFlat ? palette.neutral : palette.background;
  return (
    <G transform={[scale, 0, 0, scale, x, y]}>
      <Path d={EYE_PATH} fill="#F2F5FA" stroke={palette.neutral} strokeLinejoin="round" />
      <Circle r={11} fill={palette.getLightColor(IRIS_COLOR)} stroke={pupilColor} />
      <Circle r={5.5} fill={pupilColor} />
      <Circle cx={3.6} cy={-3.8} r={2.2} fill="#FFFFFF" />
    </G>
  );
}

type MarkerShapeProps = Omit<ShapeProps, 'center'> & Point & Pick<SceneMarker, 'shape'>;

export const MarkerShape = memo(function MarkerShape({
  shape,
  x,
  y,
  radius,
  palette,
  ...marker
}: MarkerShapeProps): ReactElement | null {
  if (palette.isFlat && SCREEN_ONLY_SHAPES.includes(shape)) {
    return null;
  }
  const color = palette.getLightColor(marker.color);
  const props = { center: { x, y }, radius, color, palette };
  const circle = { cx: x, cy: y, r: radius };
  switch (shape) {
    case 'dot':
      return <Circle {...circle} fill={color} />;
    case 'ring':
      return <Circle {...circle} fill="none" stroke={color} strokeOpacity={0.7} />;
    case 'halo':
      return <Circle {...circle} fill={color} fillOpacity={0.16} />;
    case 'glow':
      return <Glow {...props} />;
    case 'knob':
      return <Circle {...circle} fill={palette.background} stroke={color} strokeWidth={2.5} />;
    case 'rotate':
      return (
        <G transform={[radius / 16, 0, 0, radius / 16, x, y]}>
          <Circle r={16} fill={color} />
          <Path
            d={ROTATE_ICON_PATH}
            fill="none"
            stroke={palette.background}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      );
    case 'coin':
      return <Coin {...props} />;
    case 'coinImage':
      return <CoinImage {...props} />;
    case 'eye':
      return <Eye {...props} />;
  }
});
