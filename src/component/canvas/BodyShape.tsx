import { memo, useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Stop } from 'react-native-svg';
import type { SceneBody } from '../../types/scene';
import { mixColors } from '../../utils/math/colors';
import { getTintBaseColor } from '../theme/colors';
import { MemoPath } from './MemoPath';
import type { DrawingProps } from './palettes';

const WEAK_EDGE_RATIO = 0.42;
const FAINT_RATIO = 0.45;

interface GradientProps extends Pick<SceneBody, 'id' | 'strongEdge' | 'hasOutline'> {
  strongColor: string;
  weakColor: string;
}

/** A region fades from its strong edge. An outlined body is lit from the top left, like glass. */
const BodyGradient = memo(function BodyGradient({
  id,
  strongEdge,
  hasOutline,
  strongColor,
  weakColor,
}: GradientProps): ReactElement {
  const [y1, y2] = strongEdge === 'top' ? [0, 1] : [1, 0];
  const highlightColor = mixColors(strongColor, '#FFFFFF', 0.08);
  const rimColor = mixColors(weakColor, strongColor, 0.5);
  const colors = hasOutline
    ? [highlightColor, rimColor, weakColor, weakColor, rimColor]
    : [strongColor, weakColor];
  return (
    <Defs>
      <LinearGradient id={id} x1={hasOutline ? 0.3 : 0.6} x2={0.6} y1={y1} y2={y2}>
        {colors.map((color, index) => (
          <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
        ))}
      </LinearGradient>
    </Defs>
  );
});

export const BodyShape = memo(function BodyShape({
  body: { id, path, tint, strongEdge, hasOutline, isFaint, isSelected },
  viewport: { rayWidth },
  palette,
}: DrawingProps & { body: SceneBody }): ReactElement {
  const gradientId = useId();
  const strength = isFaint ? FAINT_RATIO : 1;
  const strongColor = palette.getTintColor(tint, strength);
  if (palette.isFlat) {
    return <MemoPath d={path} fill={strongColor} stroke={hasOutline ? palette.neutral : 'none'} />;
  }
  const edgeColor = isSelected
    ? palette.incidence
    : mixColors(getTintBaseColor(tint), '#FFFFFF', 0.55);
  return (
    <>
      <BodyGradient
        id={gradientId}
        strongEdge={strongEdge}
        hasOutline={hasOutline}
        strongColor={strongColor}
        weakColor={palette.getTintColor(tint, strength * WEAK_EDGE_RATIO)}
      />
      <MemoPath
        testID={`body-${id}`}
        d={path}
        fill={`url(#${gradientId})`}
        stroke={hasOutline ? edgeColor : 'none'}
        strokeOpacity={0.09}
        strokeWidth={rayWidth * 2.6}
        strokeLinejoin="round"
      />
      {hasOutline && (
        <MemoPath
          d={path}
          fill="none"
          stroke={edgeColor}
          strokeOpacity={isSelected ? 1 : 0.8}
          strokeWidth={rayWidth / 2}
          strokeLinejoin="round"
        />
      )}
    </>
  );
});
