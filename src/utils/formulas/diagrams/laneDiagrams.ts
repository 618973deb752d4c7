import type { SceneDrawing } from '../../../types/lessonFigure';
import type { DiagramContext, DiagramFactory } from '../../../types/solution';
import { createIndexMedium } from '../../materials/media';
import { getWavelengthColor } from '../../optics/spectrum';
import { isVisibleWavelength } from '../../optics/waves';
import { drawDimension } from '../../scene/annotations';
import { buildLaneScene, type Lane } from '../../scene/laneScene';
import { formatSpeed, SPEED_UNIT } from '../../text/formatting';
import { getSelectedOption, getVacuumSpeed, TIME_UNIT } from '../choices';
import { formatResult } from '../valueText';
import { createDrawing } from './diagramParts';

/** The number of waves that the denser medium shows. */
const MAX_WAVE_COUNT = 12;
/** The space under the lanes for the dimension of their length. */
const DIMENSION_HEIGHT_EM = 3.6;
const INVISIBLE_LIGHT_COLOR = '#8A93A6';
const VACUUM = { ...createIndexMedium(1), name: 'Vacuum' };

type LaneContent = Omit<Lane, 'lengthFraction'>;

function createMediumLane(indexId: string, valueId: string, context: DiagramContext): LaneContent {
  const valueLabel = context.createAnnotation(valueId);
  const nameLabel = context.createAnnotation(indexId);
  return { medium: context.getMedium(indexId), valueText: valueLabel.text, valueLabel, nameLabel };
}

function listIndices(lanes: readonly LaneContent[]): number[] {
  return lanes.map(({ medium }) => medium.refractiveIndex);
}

/** Shows how far light gets in each medium while it crosses the whole track in the fastest. */
function createRaceDiagram(contents: readonly LaneContent[]): SceneDrawing {
  const lanes = contents.map(lane => ({
    ...lane,
    lengthFraction: Math.min(...listIndices(contents)) / lane.medium.refractiveIndex,
  }));
  return {
    kind: 'scene',
    description: 'In the same time, light travels less far where the index is higher.',
    buildScene: viewport => buildLaneScene(lanes, viewport),
  };
}

function createWaveDiagram(contents: readonly LaneContent[], vacuumNm: number): SceneDrawing {
  const highestIndex = Math.max(...listIndices(contents));
  const lanes = contents.map(lane => ({
    ...lane,
    lengthFraction: 1,
    crestSpacingFraction: highestIndex / lane.medium.refractiveIndex / MAX_WAVE_COUNT,
  }));
  const color = isVisibleWavelength(vacuumNm)
    ? getWavelengthColor(vacuumNm)
    : INVISIBLE_LIGHT_COLOR;
  return {
    kind: 'scene',
    description: 'The crests of the wave are closer together where the index is higher.',
    buildScene: viewport => buildLaneScene(lanes, viewport, color),
  };
}

export const createRelativeIndexDiagram: DiagramFactory = context =>
  createRaceDiagram([
    createMediumLane('n1', 'reverseIndex', context),
    createMediumLane('n2', 'relativeIndex', context),
  ]);

export const createSpeedDiagram: DiagramFactory = context => {
  const valueText = `c = ${formatSpeed(getVacuumSpeed(context.choices))} ${SPEED_UNIT}`;
  return createRaceDiagram([
    { medium: VACUUM, valueText, valueLabel: { variant: 'name' } },
    createMediumLane('refractiveIndex', 'lightSpeed', context),
  ]);
};

export const createTravelTimeDiagram: DiagramFactory = context => {
  const { refractiveIndex, travelTime } = context.values;
  if (refractiveIndex === undefined || travelTime === undefined) {
    return undefined;
  }
  const unit = getSelectedOption(TIME_UNIT, context.choices).id;
  const vacuumTime = formatResult(travelTime / refractiveIndex, unit);
  const vacuumLabel = { tone: 'neutral', variant: 'name', hiddenText: '?' } as const;
  const lanes = [
    { medium: VACUUM, valueText: vacuumTime, valueLabel: vacuumLabel },
    createMediumLane('refractiveIndex', 'travelTime', context),
  ].map(lane => ({ ...lane, lengthFraction: 1 }));
  return createDrawing(
    'Light takes longer over the same length where the index is higher.',
    viewport => {
      const height = viewport.height - DIMENSION_HEIGHT_EM * viewport.labelFontSize;
      const scene = buildLaneScene(lanes, { ...viewport, height });
      const y = height + viewport.labelFontSize;
      const dimensions = scene.rays
        .slice(0, 1)
        .map(({ start, end }) =>
          drawDimension(
            { start: { ...start, y }, end: { ...end, y } },
            context.createAnnotation('pathLength'),
            viewport,
          ),
        );
      return [scene, ...dimensions];
    },
  );
};

export const createWavelengthDiagram: DiagramFactory = context => {
  const { n1, wavelength1Nm } = context.values;
  if (n1 === undefined || wavelength1Nm === undefined) {
    return undefined;
  }
  const lanes = [1, 2].map(side => createMediumLane(`n${side}`, `wavelength${side}Nm`, context));
  return createWaveDiagram(lanes, n1 * wavelength1Nm);
};

export const createFrequencyDiagram: DiagramFactory = context => {
  const { refractiveIndex, wavelengthNm } = context.values;
  if (refractiveIndex === undefined || wavelengthNm === undefined) {
    return undefined;
  }
  const frequencyLabel = context.createAnnotation('frequency');
  const lanes = [
    { medium: VACUUM, valueText: frequencyLabel.text, valueLabel: frequencyLabel },
    createMediumLane('refractiveIndex', 'wavelengthNm', context),
  ];
  return createWaveDiagram(lanes, refractiveIndex * wavelengthNm);
};
