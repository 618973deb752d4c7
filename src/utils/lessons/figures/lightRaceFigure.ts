import type { Viewport } from '../../../types/geometry';
import type { LessonFigure } from '../../../types/lessonFigure';
import type { Medium } from '../../../types/material';
import type { Scene } from '../../../types/scene';
import { buildLaneScene } from '../../scene/laneScene';
import { describeMedium } from '../../materials/media';
import { formatFixed } from '../../text/formatting';
import { computeLightSpeed } from '../../optics/waves';
import { expandUnits } from '../../text/speech';
import { joinWithAnd } from '../../text/text';

export const RACE_MATERIAL_IDS = ['vacuum', 'water', 'crown-glass', 'diamond'];
export const MAX_TIME_NS = 1;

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
  const lanes = media.map(medium => ({
    medium,
    valueText: formatDistance(medium, timeNs),
    lengthFraction:
      computeDistanceCm(medium.refractiveIndex, timeNs) / computeDistanceCm(1, MAX_TIME_NS),
  }));
  return buildLaneScene(lanes, viewport);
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
