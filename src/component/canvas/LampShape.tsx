import { memo, type ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { SceneLamp } from '../../types/scene';
import { createDirection, ORIGIN, scaleVector } from '../../utils/math/vectors';
import { mixColors } from '../../utils/math/colors';
import { computeLampScale } from '../../utils/scene/source';
import { Glow } from './MarkerShape';
import type { CanvasPalette, DrawingProps } from './palettes';

interface CasingProps extends Pick<SceneLamp, 'kind' | 'color' | 'beamWidth' | 'isSelected'> {
  palette: CanvasPalette;
}

/** A lamp whose aperture is at the origin and that points along the positive x axis. */
const Casing = memo(function Casing({
  kind,
  color,
  beamWidth = 0,
  isSelected,
  palette,
}: CasingProps): ReactElement {
  const casing = {
    fill: palette.housing,
    stroke: isSelected ? palette.incidence : palette.neutral,
    strokeOpacity: isSelected || palette.isFlat ? 1 : 0.65,
  };
  const lightColor = palette.getLightColor(mixColors(color, '#FFFFFF', 0.25));
  const glow = !palette.isFlat && <Glow center={ORIGIN} radius={15} color={color} />;
  switch (kind) {
    case 'ray':
      return (
        <>
          {glow}
          <Rect {...casing} x={-27} y={-6.5} width={22} height={13} rx={4.5} />
          <Path {...casing} d="M-1 -9.5H-7L-12 -6.5V6.5L-7 9.5H-1Z" strokeLinejoin="round" />
          <Rect x={-21.5} y={-1.25} width={5.5} height={2.5} rx={1.25} fill={lightColor} />
          <Rect x={-2.5} y={-8} width={4} height={16} rx={2} fill={lightColor} />
        </>
      );
    case 'beam': {
      const top = -beamWidth / 2;
      return (
        <>
          <Rect {...casing} x={-14} y={top - 6} width={14} height={beamWidth + 12} rx={6} />
          <Rect x={-2.5} y={top - 2} width={4} height={beamWidth + 4} rx={2} fill={lightColor} />
        </>
      );
    }
    case 'point':
      return (
        <>
          <Circle {...casing} r={10} />
          {glow}
          <Circle r={5} fill={lightColor} />
        </>
      );
  }
});

export function LampShape({
  lamp: { position, headingDeg, kind, color, beamWidth, isSelected },
  viewport,
  palette,
}: DrawingProps & { lamp: SceneLamp }): ReactElement {
  const scale = computeLampScale(viewport);
  const { x, y } = scaleVector(createDirection(headingDeg), scale);
  return (
    <G testID="lamp" transform={[x, y, -y, x, position.x, position.y]}>
      <Casing {...{ kind, color, beamWidth, isSelected, palette }} />
    </G>
  );
}
