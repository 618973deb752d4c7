import type { FigureFactories, FigureSlider } from '../../../types/lessonFigure';
import type { Medium } from '../../../types/material';
import { createIndexMedium } from '../../materials/media';
import { sinDeg } from '../../math/angles';
import { AIR_INDEX, computeRefractionAngle } from '../../optics/snell';
import { computeFrequency, computeLightSpeed, computeWavelengthInMedium } from '../../optics/waves';
import { traceBoundary, type BoundaryInputs } from '../../simulations/boundary/boundaryModel';
import { boundarySimulation } from '../../simulations/boundary/boundarySimulation';
import { AIR, WATER } from '../../simulations/definition/defaultMedia';
import {
  formatAngle,
  formatFixed,
  formatPercent,
  formatSpeed,
  SPEED_UNIT,
} from '../../text/formatting';
import { createSimulationFigure } from './simulationFigure';

const INDEX_SLIDER: FigureSlider = {
  label: 'Index of the lower medium',
  unit: '',
  min: 1,
  max: 2.5,
  step: 0.01,
  initialValue: 1.5,
};

/** The category only colors the medium. */
function createGlassMedium(refractiveIndex: number): Medium {
  return { ...createIndexMedium(refractiveIndex), category: 'Glass' };
}

function describeSineRatio({ values: { incidenceDeg } }: BoundaryInputs): string {
  const refractionDeg = computeRefractionAngle(AIR_INDEX, WATER.refractiveIndex, incidenceDeg);
  const angleRatio = formatFixed(incidenceDeg / refractionDeg, 3);
  const sineRatio = formatFixed(sinDeg(incidenceDeg) / sinDeg(refractionDeg), 3);
  return `Move the slider. The ratio of the two angles, now ${angleRatio}, keeps changing. The ratio of their sines stays at ${sineRatio}, the index of water.`;
}

function describeEscape(inputs: BoundaryInputs): string {
  const { refraction, reflectance } = traceBoundary(inputs).result;
  return refraction.kind === 'refracted'
    ? `${formatPercent(1 - reflectance)} of the light escapes into the air, at ${formatAngle(refraction.refractionDeg, 1)} to the normal. The rest is reflected.`
    : 'No light escapes into the air. All of it is reflected back into the water.';
}

export const BOUNDARY_FIGURES: FigureFactories = {
  indexAndBend: () => ({
    slider: INDEX_SLIDER,
    computeContent(refractiveIndex) {
      const incidenceDeg = 60;
      const media = { bottom: createGlassMedium(refractiveIndex) };
      const refractionDeg = computeRefractionAngle(AIR_INDEX, refractiveIndex, incidenceDeg);
      const speed = formatSpeed(computeLightSpeed(refractiveIndex));
      return {
        drawing: boundarySimulation.createSimulation({ values: { incidenceDeg }, media }),
        caption: `Below the surface, light travels at ${speed} ${SPEED_UNIT}. The ray turns by ${formatAngle(incidenceDeg - refractionDeg, 1)}.`,
      };
    },
  }),
  sineRatio: () =>
    createSimulationFigure(boundarySimulation, {
      slider: { key: 'incidenceDeg', min: 5, max: 85, step: 1 },
      inputs: { values: { incidenceDeg: 60 }, media: { top: AIR, bottom: WATER } },
      createCaption: describeSineRatio,
    }),
  wavefronts: () => ({
    slider: INDEX_SLIDER,
    computeContent(refractiveIndex) {
      const drawing = boundarySimulation.createSimulation({
        values: { showWaves: true, showPartialReflection: false },
        media: { bottom: createGlassMedium(refractiveIndex) },
      });
      const { wavelengthNm } = drawing.inputs.values;
      const lowerNm = formatFixed(computeWavelengthInMedium(wavelengthNm, refractiveIndex), 0);
      const frequency = formatFixed(computeFrequency(wavelengthNm) / 1e12, 0);
      const caption = `The crests are ${wavelengthNm} nm apart above the surface and ${lowerNm} nm apart below it. On both sides, ${frequency} trillion of them pass each second.`;
      return { drawing, caption };
    },
  }),
  criticalAngle: () =>
    createSimulationFigure(boundarySimulation, {
      slider: { key: 'incidenceDeg', min: 20, max: 70, step: 0.5 },
      inputs: { values: { incidenceDeg: 40 }, media: { top: WATER, bottom: AIR } },
      createCaption: describeEscape,
    }),
};
