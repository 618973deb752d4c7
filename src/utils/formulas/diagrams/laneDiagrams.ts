import type { SceneDrawing } from '../../../types/lessonFigure';
import type { DiagramContext, DiagramFactory } from '../../../types/solution';
import { getWavelengthColor } from '../../optics/spectrum';
import { isVisibleWavelength } from '../../optics/waves';
import { createDimension } from '../../scene/annotations';
import { createNameLabel } from '../../scene/labels';
import { buildLaneScene, locateTrack, type Lane } from '../../scene/laneScene';
import { VACUUM } from '../../simulations/definition/defaultMedia';
import { formatSpeed, SPEED_UNIT } from '../../text/formatting';
import { getSelectedOption, getVacuumSpeed, TIME_UNIT } from '../choices';
import { formatResult } from '../valueText';
import { createDrawing } from './diagramParts';

/** The number of waves that the denser medium shows. */
const MAX_WAVE_COUNT = 12;
/** The space under the lanes for the dimension of their length. */
const DIMENSION_HEIGHT_EM = 3.6;
const INVISIBLE_LIGHT_COLOR = '#8A93A6';

function createMediumLane(indexId: string, valueId: string, context: DiagramContext): Lane {
  const valueLabel = context.createAnnotation(valueId);
  const nameLabel = context.createAnnotation(indexId);
  return { medium: context.getMedium(indexId), valueLabel, nameLabel };
}

function getIndex({ medium }: Lane): number {
  return medium.refractiveIndex;
}

/** Shows how far light gets in each medium while it crosses the whole track in the fastest. */
function createRaceDiagram(lanes: readonly Lane[]): SceneDrawing {
  const minIndex = Math.min(...lanes.map(getIndex));
  const raceLanes = lanes.map(lane => ({ ...lane, lengthFraction: minIndex / getIndex(lane) }));
  const description = 'In the same time, light travels less far where the index is higher.';
  return createDrawing(description, viewport => [buildLaneScene(raceLanes, viewport)]);
}

function createWaveDiagram(lanes: readonly Lane[], vacuumNm: number): SceneDrawing {
  const vacuumCount = MAX_WAVE_COUNT / Math.max(...lanes.map(getIndex));
  const waveLanes = lanes.map(lane => ({ ...lane, waveCount: vacuumCount * getIndex(lane) }));
  const color = isVisibleWavelength(vacuumNm)
    ? getWavelengthColor(vacuumNm)
    : INVISIBLE_LIGHT_COLOR;
  const description = 'The crests of the wave are closer together where the index is higher.';
  return createDrawing(description, viewport => [buildLaneScene(waveLanes, viewport, color)]);
}

export const createRelativeIndexDiagram: DiagramFactory = context =>
  createRaceDiagram([
    createMediumLane('n1', 'reverseIndex', context),
    createMediumLane('n2', 'relativeIndex', context),
  ]);

export const createSpeedDiagram: DiagramFactory = context => {
  const text = `c = ${formatSpeed(getVacuumSpeed(context.choices))} ${SPEED_UNIT}`;
  return createRaceDiagram([
    { medium: VACUUM, valueLabel: createNameLabel('vacuumSpeed', text, 'incidence') },
    createMediumLane('refractiveIndex', 'lightSpeed', context),
  ]);
};

export const createTravelTimeDiagram: DiagramFactory = context => {
  const unit = getSelectedOption(TIME_UNIT, context.choices).id;
  const vacuumTime = context.getValue('travelTime') / context.getValue('refractiveIndex');
  const vacuumLabel = createNameLabel('vacuumTime', formatResult(vacuumTime, unit));
  const lanes = [
    { medium: VACUUM, valueLabel: { ...vacuumLabel, hiddenText: '?' } },
    createMediumLane('refractiveIndex', 'travelTime', context),
  ];
  const description = 'Light takes longer over the same length where the index is higher.';
  return createDrawing(description, viewport => {
    const height = viewport.height - DIMENSION_HEIGHT_EM * viewport.labelFontSize;
    const track = locateTrack(height + viewport.labelFontSize, viewport);
    return [
      buildLaneScene(lanes, { ...viewport, height }),
      createDimension(track, context.createAnnotation('pathLength'), viewport),
    ];
  });
};

export const createWavelengthDiagram: DiagramFactory = context => {
  const lanes = [1, 2].map(side => createMediumLane(`n${side}`, `wavelength${side}Nm`, context));
  return createWaveDiagram(lanes, context.getValue('n1') * context.getValue('wavelength1Nm'));
};

export const createFrequencyDiagram: DiagramFactory = context => {
  const lanes = [
    { medium: VACUUM, valueLabel: context.createAnnotation('frequency') },
    createMediumLane('refractiveIndex', 'wavelengthNm', context),
  ];
  const vacuumNm = context.getValue('refractiveIndex') * context.getValue('wavelengthNm');
  return createWaveDiagram(lanes, vacuumNm);
};
