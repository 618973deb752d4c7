import { Fragment, useId, type ReactElement } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import type { SceneBody } from '../../types/scene';
import { CANVAS_COLORS, computeTintColor } from '../theme/colors';

const WEAK_EDGE_RATIO = 0.42;
const FAINT_RATIO = 0.45;

/** SVG elements for `bodies`. The parent provides the `Svg`. */
export function MediumShapes({ bodies }: { bodies: readonly SceneBody[] }): ReactElement[] {
  const idPrefix = useId();
  return bodies.map(({ id, path, tint, strongEdge, hasOutline, isFaint }) => {
    const [y1, y2] = strongEdge === 'top' ? ['0', '1'] : ['1', '0'];
    const strength = isFaint ? FAINT_RATIO : 1;
    return (
      <Fragment key={id}>
        <Defs>
          <LinearGradient id={idPrefix + id} x1="0" x2="0" y1={y1} y2={y2}>
            <Stop offset="0" stopColor={computeTintColor(tint, strength)} />
            <Stop offset="1" stopColor={computeTintColor(tint, strength * WEAK_EDGE_RATIO)} />
          </LinearGradient>
        </Defs>
        <Path
          d={path}
          fill={`url(#${idPrefix + id})`}
          stroke={hasOutline ? CANVAS_COLORS.neutral : 'none'}
          strokeOpacity={0.6}
          strokeLinejoin="round"
        />
      </Fragment>
    );
  });
}
