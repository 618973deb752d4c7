import type { FigureSlider, LessonFigure } from '../../../types/lessonFigure';
import type { Medium } from '../../../types/material';
import type { InputChanges, Simulation } from '../../../types/simulation';
import { sinDeg } from '../../math/angles';
import { createIndexMedium } from '../../materials/media';
import {
  formatAngle,
  formatFixed,
  formatPercent,
  formatSpeed,
  SPEED_UNIT,
} from '../../text/formatting';
import type { BoundaryResult } from '../../optics/boundary';
import { computeFrequency, computeLightSpeed, computeWavelengthInMedium } from '../../optics/waves';
import { traceBoundary, type BoundaryValues } from '../../simulations/boundary/boundaryModel';
import { boundarySimulation } from '../../simulations/boundary/boundarySimulation';

export const INCIDENCE_SLIDER: FigureSlider = {
  label: 'Angle of incidence',
  unit: '°',
  min: 0,
  max: 85,
  step: 1,
  initialValue: 60,
};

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

function traceFigure(
  changes: InputChanges<BoundaryValues>,
): BoundaryResult & { simulation: Simulation; refractionDeg: number } {
  const simulation = boundarySimulation.createSimulation(changes);
  const { result } = traceBoundary(simulation.inputs);
  const { refraction } = result;
  const refractionDeg = refraction.kind === 'refracted' ? refraction.refractionDeg : 90;
  return { ...result, simulation, refractionDeg };
}

export const INDEX_AND_BEND_FIGURE: LessonFigure = {
  slider: INDEX_SLIDER,
  computeContent(refractiveIndex) {
    const { simulation, incidenceDeg, refractionDeg } = traceFigure({
      values: { incidenceDeg: 60 },
      media: { bottom: createGlassMedium(refractiveIndex) },
    });
    const speed = formatSpeed(computeLightSpeed(refractiveIndex));
    const deviation = formatAngle(incidenceDeg - refractionDeg, 1);
    return {
      drawing: { kind: 'simulation', simulation },
      caption: `Below the surface, light travels at ${speed} ${SPEED_UNIT}. The ray turns by ${deviation}.`,
    };
  },
};

export const SINE_RATIO_FIGURE: LessonFigure = {
  slider: { ...INCIDENCE_SLIDER, min: 5 },
  computeContent(incidenceDeg) {
    const { simulation, refractionDeg } = traceFigure({ values: { incidenceDeg } });
    const angleRatio = formatFixed(incidenceDeg / refractionDeg, 3);
    const sineRatio = formatFixed(sinDeg(incidenceDeg) / sinDeg(refractionDeg), 3);
    return {
      drawing: { kind: 'simulation', simulation },
      caption: `Move the slider. The ratio of the two angles, now ${angleRatio}, keeps changing. The ratio of their sines stays at ${sineRatio}, the index of water.`,
    };
  },
};

export const WAVEFRONTS_FIGURE: LessonFigure = {
  slider: INDEX_SLIDER,
  computeContent(refractiveIndex) {
    const { simulation } = traceFigure({
      values: { showWaves: true, showPartialReflection: false },
      media: { bottom: createGlassMedium(refractiveIndex) },
    });
    const { wavelengthNm } = simulation.inputs.values;
    const lowerWavelength = formatFixed(
      computeWavelengthInMedium(wavelengthNm, refractiveIndex),
      0,
    );
    const frequency = formatFixed(computeFrequency(wavelengthNm) / 1e12, 0);
    return {
      drawing: { kind: 'wavefronts', simulation },
      caption: `The crests are ${wavelengthNm} nm apart above the surface and ${lowerWavelength} nm apart below it. On both sides, ${frequency} trillion of them pass each second.`,
    };
  },
};

export const CRITICAL_ANGLE_FIGURE: LessonFigure = {
  slider: { ...INCIDENCE_SLIDER, min: 20, max: 70, step: 0.5, initialValue: 40 },
  computeContent(incidenceDeg, getMedium) {
    const media = { top: getMedium('water'), bottom: getMedium('air') };
    const { simulation, refraction, reflectance } = traceFigure({
      values: { incidenceDeg },
      media,
    });
    return {
      drawing: { kind: 'simulation', simulation },
      caption:
        refraction.kind === 'refracted'
          ? `${formatPercent(1 - reflectance)} of the light escapes into the air, at ${formatAngle(refraction.refractionDeg, 1)} to the normal. The rest is reflected.`
          : 'No light escapes into the air. All of it is reflected back into the water.',
    };
  },
};
