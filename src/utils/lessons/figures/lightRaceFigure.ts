import type { Viewport } from '../../../types/geometry';
import type { LessonFigure } from '../../../types/lessonFigure';
import type { Medium } from '../../../types/material';
import type { Scene } from '../../../types/scene';
import { layOutLabels, type LabelRequest } from '../../geometry/labelLayout';
import { createPolygonPath } from '../../geometry/paths';
import { getCorners } from '../../geometry/rectangles';
import { describeMedium, getMediumName } from '../../media';
import { formatFixed } from '../../numbers/formatting';
import { RAY_COLOR } from '../../optics/spectrum';
import { computeLightSpeed } from '../../optics/waves';
import { expandUnits } from '../../speech';
import { joinWithAnd } from '../../text';

export const RACE_MATERIAL_IDS = ['vacuum', 'water', 'crown-glass', 'diamond'];
export const MAX_TIME_NS = 1;
const MAX_TRACK_MARGIN = 18;

function computeDistanceCm(refractiveIndex: number, timeNs: number): number {
  return computeLightSpeed(refractiveIndex) * timeNs * 1e-9 * 100;
}

function formatDistance({ refractiveIndex }: Medium, timeNs: number): string {
  return `${formatFixed(computeDistanceCm(refractiveIndex, timeNs), 1)} cm`;
}

/** Draws one lane per medium, with a ray as long as the distance covered in `timeNs`. */
export function buildRaceScene(
  media: readonly Medium[],
  timeNs: number,
  viewport: Viewport,
): Scene {
  const { width } = viewport;
  const height = viewport.height / media.length;
  const margin = Math.min(MAX_TRACK_MARGIN, width / 10);
  const pointsPerCm = (width - 2 * margin) / computeDistanceCm(1, MAX_TIME_NS);
  const lanes = media.map((medium, index) => {
    const y = index * height;
    const start = { x: margin, y: y + height * 0.7 };
    const length = computeDistanceCm(medium.refractiveIndex, timeNs) * pointsPerCm;
    return { id: `lane${index}`, medium, y, start, end: { ...start, x: start.x + length } };
  });
  const labelRequests = lanes.flatMap(({ id, medium, y }): LabelRequest[] => [
    {
      id,
      text: getMediumName(medium),
      tone: 'neutral',
      variant: 'name',
      anchors: [{ x: margin, y: y + height * 0.32, alignment: 'left' }],
    },
    {
      id: `${id}-distance`,
      text: formatDistance(medium, timeNs),
      tone: 'incidence',
      variant: 'value',
      anchors: [{ x: width - margin, y: y + height * 0.32, alignment: 'right' }],
    },
  ]);

  return {
    bodies: lanes.map(({ id, medium, y }) => ({
      id,
      path: createPolygonPath(getCorners({ x: 0, y, width, height })),
      tint: medium,
      strongEdge: 'bottom',
      hasOutline: false,
    })),
    guides: [],
    arcs: [],
    rays: lanes.map(({ id, start, end }) => ({ id, start, end, color: RAY_COLOR, brightness: 1 })),
    markers: lanes.map(({ id, end }) => ({
      id,
      shape: 'glow',
      center: end,
      radius: 16,
      color: RAY_COLOR,
    })),
    labels: layOutLabels(labelRequests, { segments: [], handle: null }, viewport),
    handle: null,
  };
}

export const LIGHT_RACE_FIGURE: LessonFigure = {
  slider: {
    label: 'Time',
    unit: ' ns',
    min: 0.01,
    max: MAX_TIME_NS,
    step: 0.01,
    initialValue: 0.7,
  },
  computeContent(timeNs, getMedium) {
    const media = RACE_MATERIAL_IDS.map(getMedium);
    const distances = media.map(
      medium => `${formatDistance(medium, timeNs)} in ${describeMedium(medium)}`,
    );
    const vacuumDistance = formatDistance(getMedium('vacuum'), timeNs);
    const diamondDistance = formatDistance(getMedium('diamond'), timeNs);
    return {
      drawing: {
        kind: 'scene',
        description: expandUnits(`Light has travelled ${joinWithAnd(distances)}.`),
        buildScene: viewport => buildRaceScene(media, timeNs, viewport),
      },
      caption: `Slide to run the clock. While light crosses ${vacuumDistance} of empty space, it gets through only ${diamondDistance} of diamond.`,
    };
  },
};
