// Each function returns keyed SVG elements for one element of a scene.
import { Fragment, type ReactElement } from 'react';
import type { SceneArc, SceneGuide, SceneShape } from '../../types/scene';
import {
  createArcPath,
  createCirclePath,
  createPolylinePath,
  formatPoint,
} from '../../utils/scene/paths';
import type { PositionedLabel } from '../../utils/scene/labelLayout';
import { MemoPath } from './MemoPath';
import type { DrawingProps } from './palettes';

function getDashArray(isDashed: boolean | undefined, rayWidth: number): string | undefined {
  return isDashed ? `${rayWidth * 1.8} ${rayWidth * 2.2}` : undefined;
}

export function renderGuide(guide: SceneGuide, { viewport, palette }: DrawingProps): ReactElement {
  const { id, start, end, tone, isDashed } = guide;
  return (
    <MemoPath
      key={id}
      testID={`guide-${id}`}
      d={createPolylinePath([start, end])}
      fill="none"
      stroke={palette[tone]}
      strokeWidth={viewport.rayWidth / 2}
      strokeOpacity={tone === 'neutral' && !palette.isFlat ? 0.5 : 0.85}
      strokeDasharray={getDashArray(isDashed, viewport.rayWidth)}
    />
  );
}

export function renderArc(arc: SceneArc, { viewport, palette }: DrawingProps): ReactElement {
  const path = createArcPath(arc);
  const color = palette[arc.tone];
  return (
    <Fragment key={arc.id}>
      {!palette.isFlat && (
        <MemoPath d={`${path}L${formatPoint(arc.center)}Z`} fill={color} fillOpacity={0.14} />
      )}
      <MemoPath
        testID={`arc-${arc.id}`}
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={viewport.rayWidth * (palette.isFlat ? 0.5 : 0.7)}
      />
    </Fragment>
  );
}

export function renderShape(shape: SceneShape, { viewport, palette }: DrawingProps): ReactElement {
  const { id, path, tone, fillOpacity, strokeWidth, strokeOpacity, isDashed } = shape;
  return (
    <MemoPath
      key={id}
      testID={`shape-${id}`}
      d={path}
      fill={fillOpacity === undefined ? 'none' : palette[tone]}
      fillOpacity={fillOpacity}
      stroke={palette[tone]}
      strokeWidth={strokeWidth ?? viewport.rayWidth / 2}
      strokeOpacity={strokeOpacity}
      strokeDasharray={getDashArray(isDashed, viewport.rayWidth)}
      strokeLinecap={isDashed ? 'butt' : 'round'}
      strokeLinejoin="round"
    />
  );
}

/** A leader line is faint and ends in a dot, so that it is not taken for a ray. */
export function renderLeader(
  { id, tone, leader }: PositionedLabel,
  drawing: DrawingProps,
): ReactElement | null {
  if (leader === null) {
    return null;
  }
  const { rayWidth } = drawing.viewport;
  const path =
    createPolylinePath([leader.start, leader.end]) + createCirclePath(leader.end, rayWidth * 0.7);
  const style = { fillOpacity: 1, strokeOpacity: 0.65, strokeWidth: rayWidth * 0.33 };
  return renderShape({ ...style, id: `${id}-leader`, path, tone }, drawing);
}
