import { useId, type ReactElement } from 'react';
import { Circle, Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';
import type { SceneMarker } from '../../types/scene';
import { mixColors } from '../../utils/scene/colors';
import { CANVAS_COLORS } from '../theme/colors';

type ShapeProps = Pick<SceneMarker, 'center' | 'radius' | 'color'>;

const COIN_ASPECT_RATIO = 0.3;

function Glow({ center, radius, color }: ShapeProps): ReactElement {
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

function Coin({ center, radius, color }: ShapeProps): ReactElement {
  const face = { cx: center.x, cy: center.y, rx: radius, ry: radius * COIN_ASPECT_RATIO };
  const edgeColor = mixColors(color, CANVAS_COLORS.background, 0.4);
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

function CoinImage({ center, radius, color }: ShapeProps): ReactElement {
  return (
    <Ellipse
      cx={center.x}
      cy={center.y}
      rx={radius}
      ry={radius * COIN_ASPECT_RATIO}
      fill={color}
      fillOpacity={0.4}
      stroke={CANVAS_COLORS.refraction}
      strokeDasharray={[3, 2]}
    />
  );
}

function Eye({ center: { x, y }, radius, color }: ShapeProps): ReactElement {
  const lidHeight = radius * 1.15;
  const outline = `M${x - radius} ${y}Q${x} ${y - lidHeight} ${x + radius} ${y}Q${x} ${y + lidHeight} ${x - radius} ${y}Z`;
  return (
    <>
      <Path d={outline} fill={CANVAS_COLORS.neutral} />
      <Circle
        cx={x}
        cy={y}
        r={radius * 0.44}
        fill={CANVAS_COLORS.background}
        stroke={color}
        strokeWidth={radius * 0.07}
      />
      <Circle cx={x} cy={y} r={radius * 0.16} fill={color} />
    </>
  );
}

/** SVG elements for a marker. The parent provides the `Svg`. */
export function MarkerShape({ shape, ...props }: Omit<SceneMarker, 'id'>): ReactElement {
  const circle = { cx: props.center.x, cy: props.center.y, r: props.radius };
  switch (shape) {
    case 'dot':
      return <Circle {...circle} fill={props.color} />;
    case 'ring':
      return <Circle {...circle} fill="none" stroke={props.color} strokeOpacity={0.7} />;
    case 'glow':
      return <Glow {...props} />;
    case 'coin':
      return <Coin {...props} />;
    case 'coinImage':
      return <CoinImage {...props} />;
    case 'eye':
      return <Eye {...props} />;
  }
}
