// Each function returns undefined for an index outside the range of materials.
import type { SolverContext } from '../../../types/formula';
import type { SceneDrawing } from '../../../types/lessonFigure';
import { buildLaneScene, type Lane } from '../../scene/laneScene';
import { createIndexMedium, describeMedium } from '../../materials/media';
import { speakNotation } from '../../text/notation/speakNotation';
import { getWavelengthColor } from '../../optics/spectrum';
import { computeLightSpeed, computeWavelengthInMedium, SPEED_OF_LIGHT } from '../../optics/waves';
import { joinWithAnd } from '../../text/text';
import { getSelectedOption, TIME_UNIT } from '../choices';
import { markResult } from '../steps';
import { formatResult } from '../valueText';
import { isDrawableIndex } from './simulations';

/** The number of waves that the denser medium shows. */
const MAX_WAVE_COUNT = 12;

interface MeasuredLane extends Omit<Lane, 'valueText'> {
  value: number;
}

function createLaneDiagram(
  quantityName: string,
  unit: string,
  measuredLanes: readonly MeasuredLane[],
  color?: string,
): SceneDrawing {
  const lanes = measuredLanes.map(lane => ({ ...lane, valueText: formatResult(lane.value, unit) }));
  const spokenValues = measuredLanes.map(
    ({ value, medium }) => `${speakNotation(markResult(value, unit))} in ${describeMedium(medium)}`,
  );
  return {
    kind: 'scene',
    description: `The ${quantityName} is ${joinWithAnd(spokenValues)}.`,
    buildScene: viewport => buildLaneScene(lanes, viewport, color),
  };
}

/** Shows how far light gets in the medium while it crosses the whole track in a vacuum. */
function createRaceLanes(
  refractiveIndex: number,
  values: Record<'vacuum' | 'medium', number>,
  { createMedium }: SolverContext,
): MeasuredLane[] {
  const vacuum = { ...createIndexMedium(1), name: 'Vacuum' };
  const vacuumLane = { medium: vacuum, value: values.vacuum, lengthFraction: 1 };
  const medium = createMedium(refractiveIndex);
  const mediumLane = { medium, value: values.medium, lengthFraction: 1 / refractiveIndex };
  return refractiveIndex === 1 ? [mediumLane] : [vacuumLane, mediumLane];
}

export function createSpeedDiagram(
  refractiveIndex: number,
  context: SolverContext,
): SceneDrawing | undefined {
  const speeds = { vacuum: SPEED_OF_LIGHT, medium: computeLightSpeed(refractiveIndex) };
  return isDrawableIndex(refractiveIndex)
    ? createLaneDiagram('speed', 'm/s', createRaceLanes(refractiveIndex, speeds, context))
    : undefined;
}

export function createTravelTimeDiagram(
  refractiveIndex: number,
  travelTime: number,
  context: SolverContext,
): SceneDrawing | undefined {
  const unit = getSelectedOption(TIME_UNIT, context.choices).id;
  const times = { vacuum: travelTime / refractiveIndex, medium: travelTime };
  return isDrawableIndex(refractiveIndex)
    ? createLaneDiagram('travel time', unit, createRaceLanes(refractiveIndex, times, context))
    : undefined;
}

export function createWavelengthDiagram(
  refractiveIndices: readonly number[],
  vacuumWavelengthNm: number,
  { createMedium }: SolverContext,
): SceneDrawing | undefined {
  if (!refractiveIndices.every(isDrawableIndex)) {
    return undefined;
  }
  const lanes = refractiveIndices.map(refractiveIndex => ({
    medium: createMedium(refractiveIndex),
    value: computeWavelengthInMedium(vacuumWavelengthNm, refractiveIndex),
    lengthFraction: 1,
    crestSpacingFraction: Math.max(...refractiveIndices) / refractiveIndex / MAX_WAVE_COUNT,
  }));
  return createLaneDiagram('wavelength', 'nm', lanes, getWavelengthColor(vacuumWavelengthNm));
}
