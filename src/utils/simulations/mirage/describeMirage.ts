import type { Readout, SimulationNote } from '../../../types/simulationResult';
import { atan2Deg } from '../../math/angles';
import { AMBIENT_TEMPERATURE_C, computeAirIndex } from '../../optics/mirage';
import { formatDecimal, formatFixed } from '../../text/formatting';
import { expandUnits } from '../../text/speech';
import { capitalizeFirstLetter } from '../../text/text';
import { createAngleReadout, createReadout } from '../definition/readouts';
import { TREE_DISTANCE_M, type MirageImage, type MirageModel } from './mirageModel';

/** Every angle is under 1°, so the user's precision would leave one digit or none. */
const ANGLE_DECIMAL_COUNT = 2;

const IMAGE_DESCRIPTIONS: Record<MirageImage['kind'], string> = {
  inferior: 'Hot air curves the light upwards, so you see an inverted tree and sky on the ground.',
  superior: 'Warmer air overhead curves the light downwards, so an inverted tree hangs in the sky.',
};

export function formatTemperature(temperatureC: number): string {
  return `${formatDecimal(temperatureC, 0, 3)} °C`;
}

export function formatMirageReadouts({ values, layer, image }: MirageModel): Readout[] {
  return [
    {
      id: 'image-kind',
      label: 'Image',
      value: capitalizeFirstLetter(image?.kind ?? 'none'),
      tone: image === null ? 'neutral' : 'refraction',
    },
    createReadout(
      'road-index',
      'Index at road',
      formatFixed(computeAirIndex(values.roadTemperatureC), 6),
    ),
    createAngleReadout(
      { id: 'max-angle', label: 'Turns up to', tone: 'incidence' },
      layer.maxSlope === 0 ? null : atan2Deg(layer.maxSlope, 1),
      ANGLE_DECIMAL_COUNT,
    ),
  ];
}

/** Returns one sentence on what the eye sees, and why. */
export function describeView({ image, layer, wetDistanceM }: MirageModel): string {
  if (image !== null) {
    return IMAGE_DESCRIPTIONS[image.kind];
  }
  if (layer.maxSlope === 0) {
    return 'The air has one temperature and one index, so the light travels straight.';
  }
  return wetDistanceM === null
    ? 'The light curves too gently to come back to your eye, so there is no image.'
    : 'Only light from beyond the tree curves up to your eye, so the far road looks wet.';
}

export function createMirageNotes(model: MirageModel): SimulationNote[] {
  return model.image?.kind === 'inferior' ? [] : [{ tone: 'info', message: describeView(model) }];
}

export function describeMirageQuestion({ values }: MirageModel): string {
  const eye = `An eye ${formatDecimal(values.eyeHeightM, 0, 2)} metres above a road at ${formatTemperature(values.roadTemperatureC)}`;
  return expandUnits(
    `${eye} looks at a tree ${TREE_DISTANCE_M} metres away, through air at ${formatTemperature(AMBIENT_TEMPERATURE_C)}`,
  );
}
