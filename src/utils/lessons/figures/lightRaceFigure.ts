import type { Viewport } from '../../../types/geometry';
import type { LessonFigure } from '../../../types/lessonFigure';
import type { Medium } from '../../../types/material';
import type { Scene } from '../../../types/scene';
import { buildLaneScene, type Lane } from '../../scene/laneScene';
import { describeMedium } from '../../materials/media';
import { CROWN_GLASS, DIAMOND, VACUUM, WATER } from '../../simulations/definition/defaultMedia';
import { formatFixed } from '../../text/formatting';
import { computeLightSpeed } from '../../optics/waves';
import { expandUnits } from '../../text/speech';
import { joinWithAnd } from '../../text/text';

export const RACE_MEDIA = [VACUUM, WATER, CROWN_GLASS, DIAMOND];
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
  const lanes = media.map((medium, index): Lane => ({
    medium,
    valueLabel: {
      id: `distance${index}`,
      text: formatDistance(medium, timeNs),
      tone: 'incidence',
      variant: 'value',
    },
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
  computeContent(timeNs) {
    const distances = RACE_MEDIA.map(
      medium => `${formatDistance(medium, timeNs)} in ${describeMedium(medium)}`,
    );
    return {
      drawing: {
        kind: 'scene',
        description: expandUnits(`Light has travelled ${joinWithAnd(distances)}.`),
        buildScene: viewport => buildRaceScene(RACE_MEDIA, timeNs, viewport),
      },
      caption: `Slide to run the clock. While light crosses ${formatDistance(VACUUM, timeNs)} of empty space, it gets through only ${formatDistance(DIAMOND, timeNs)} of diamond.`,
    };
  },
};
