import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { mixColors } from '../../utils/scene/colors';
import { GLOW_WIDTH_RATIO } from '../../utils/sprites/createSpriteScene';

interface RayStrokesProps {
  /** SVG path data. */
  path: string;
  color: string;
  rayWidth: number;
  isThin?: boolean;
}

/** A bright core over two wider translucent strokes. The parent provides the `Svg`. */
export function RayStrokes({ path, color, rayWidth, isThin }: RayStrokesProps): ReactElement {
  const coreWidth = isThin ? rayWidth * 0.65 : rayWidth;
  const coreColor = isThin ? color : mixColors(color, '#FFFFFF', 0.35);
  const glowOpacity = isThin ? 0.04 : 0.09;
  const stroke = { d: path, fill: 'none', stroke: color };
  return (
    <>
      <Path {...stroke} strokeWidth={coreWidth * GLOW_WIDTH_RATIO} strokeOpacity={glowOpacity} />
      <Path {...stroke} strokeWidth={coreWidth * 2.2} strokeOpacity={glowOpacity * 3} />
      <Path {...stroke} strokeWidth={coreWidth} stroke={coreColor} />
    </>
  );
}
