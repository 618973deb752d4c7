import type { FigureSlider, LessonDrawing, LessonFigure } from '../../../types/lessonFigure';
import type { Medium } from '../../../types/material';
import type { BoundaryInputs } from '../../../types/simulation';
import { createBoundaryInputs } from '../../simulations/boundary/boundaryInputs';
import {
  buildInstrumentedScene,
  createLabDiagram,
  solveBoundaryInputs,
} from '../../simulations/boundary/boundaryModel';
import { formatBoundaryReadout } from '../../simulations/boundary/boundaryReadout';
import { describeBoundaryInputs } from '../../simulations/boundary/describeBoundary';
import { sinDeg } from '../../math/angles';
import { createIndexMedium } from '../../materials/media';
import {
  formatAngle,
  formatFixed,
  formatPercent,
  formatSpeed,
  SPEED_UNIT,
} from '../../text/formatting';
import { computeLightSpeed } from '../../optics/waves';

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

function createDrawing(inputs: BoundaryInputs): LessonDrawing {
  return { kind: 'simulation', simulation: { kind: 'boundary', inputs } };
}

/** Returns θ2, which stays at 90° from the critical angle onward. */
function computeRefractionAngle(inputs: BoundaryInputs): number {
  const { refraction } = solveBoundaryInputs(inputs);
  return refraction.kind === 'refracted' ? refraction.refractionDeg : 90;
}

export const INDEX_AND_BEND_FIGURE: LessonFigure = {
  slider: INDEX_SLIDER,
  computeContent(refractiveIndex, getMedium) {
    const inputs = createBoundaryInputs(getMedium('air'), createGlassMedium(refractiveIndex), 60);
    const speed = formatSpeed(computeLightSpeed(refractiveIndex));
    const deviation = formatAngle(inputs.incidenceDeg - computeRefractionAngle(inputs), 1);
    return {
      drawing: createDrawing(inputs),
      caption: `Below the surface, light travels at ${speed} ${SPEED_UNIT}. The ray turns by ${deviation}.`,
    };
  },
};

export const SINE_RATIO_FIGURE: LessonFigure = {
  slider: { ...INCIDENCE_SLIDER, min: 5 },
  computeContent(incidenceDeg, getMedium) {
    const inputs = createBoundaryInputs(getMedium('air'), getMedium('water'), incidenceDeg);
    const refractionDeg = computeRefractionAngle(inputs);
    const angleRatio = formatFixed(incidenceDeg / refractionDeg, 3);
    const sineRatio = formatFixed(sinDeg(incidenceDeg) / sinDeg(refractionDeg), 3);
    return {
      drawing: createDrawing(inputs),
      caption: `Move the slider. The ratio of the two angles, now ${angleRatio}, keeps changing. The ratio of their sines stays at ${sineRatio}, the index of water.`,
    };
  },
};

export const WAVEFRONTS_FIGURE: LessonFigure = {
  slider: INDEX_SLIDER,
  computeContent(refractiveIndex, getMedium) {
    const inputs = createBoundaryInputs(getMedium('air'), createGlassMedium(refractiveIndex), 45);
    const { top, bottom } = formatBoundaryReadout(inputs, solveBoundaryInputs(inputs), 1);
    return {
      drawing: { kind: 'wavefronts', inputs },
      caption: `The crests are ${top.wavelengthNm} nm apart above the surface and ${bottom.wavelengthNm} nm apart below it. On both sides, ${top.frequencyTHz} trillion of them pass each second.`,
    };
  },
};

export const CRITICAL_ANGLE_FIGURE: LessonFigure = {
  slider: { ...INCIDENCE_SLIDER, min: 20, max: 70, step: 0.5, initialValue: 40 },
  computeContent(incidenceDeg, getMedium) {
    const inputs = createBoundaryInputs(getMedium('water'), getMedium('air'), incidenceDeg);
    // The Lab's diagram marks the critical angle and has the total internal reflection banner.
    const diagram = { ...createLabDiagram(inputs, 1), hasSource: false };
    const { refraction, reflectance } = diagram.result;
    return {
      drawing: {
        kind: 'scene',
        description: describeBoundaryInputs(inputs),
        buildScene: viewport => buildInstrumentedScene(diagram, inputs, viewport),
      },
      caption:
        refraction.kind === 'refracted'
          ? `${formatPercent(1 - reflectance)} of the light escapes into the air, at ${formatAngle(refraction.refractionDeg, 1)} to the normal. The rest is reflected.`
          : 'No light escapes into the air. All of it is reflected back into the water.',
    };
  },
};
