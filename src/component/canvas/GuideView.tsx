import { memo, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import Svg, { Path } from 'react-native-svg';
import type { SceneGuide } from '../../types/scene';
import { measureSegment } from '../../utils/geometry/vectors';
import { CANVAS_COLORS } from '../theme/colors';
import { useViewport } from './Canvas';
import { Positioned } from './Positioned';

const LINE_HEIGHT = 4;
const DASH_PATTERN = [4, 5];
const DASH_PERIOD = 9;

interface GuideLineProps extends Pick<SceneGuide, 'tone' | 'isDashed'> {
  width: number;
}

const GuideLine = memo(function GuideLine({ width, tone, isDashed }: GuideLineProps): ReactElement {
  const { rayWidth } = useViewport();
  return (
    <Svg width={width} height={LINE_HEIGHT}>
      <Path
        d={`M0 ${LINE_HEIGHT / 2}H${width}`}
        stroke={CANVAS_COLORS[tone]}
        strokeWidth={rayWidth / 2}
        strokeOpacity={tone === 'neutral' ? 0.5 : 0.85}
        strokeDasharray={isDashed ? DASH_PATTERN : undefined}
      />
    </Svg>
  );
});

export const GuideView = memo(function GuideView({ guide }: { guide: SceneGuide }): ReactElement {
  const { midpoint, length, headingDeg } = measureSegment(guide);
  // The line is redrawn only when its number of dashes changes.
  const width = DASH_PERIOD * Math.max(1, Math.round(length / DASH_PERIOD));
  return (
    <Positioned
      center={midpoint}
      size={{ width, height: LINE_HEIGHT }}
      rotationDeg={headingDeg}
      scaleX={length / width}
      testID={`guide-${guide.id}`}
    >
      <GuideLine width={width} tone={guide.tone} isDashed={guide.isDashed} />
    </Positioned>
  );
}, isEqual);
