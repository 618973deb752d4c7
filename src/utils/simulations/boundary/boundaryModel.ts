import type { Medium } from '../../../types/material';
import type { BoundaryInputs } from '../../../types/simulation';
import type { Viewport } from '../../../types/geometry';
import type { Scene } from '../../../types/scene';
import type { AngleMark, BoundaryDiagram, DiagramMedium } from './boundaryDiagram';
import { computeShownIndex, getMediumLabel, isInfrared } from '../../materials/media';
import { solveBoundary, type BoundaryResult } from '../../optics/boundary';
import { REFERENCE_WAVELENGTH_NM } from '../../optics/dispersion';
import { computeBrewsterAngle } from '../../optics/fresnel';
import { applyInstruments } from '../../instruments/applyInstruments';
import { filterAnswers } from '../../scene/answers';
import { buildBoundaryScene } from './boundaryScene';

/** A visible wavelength does not apply when either index is for infrared light. */
export function hasInfraredMedium({ topMedium, bottomMedium }: BoundaryInputs): boolean {
  return isInfrared(topMedium) || isInfrared(bottomMedium);
}

function getEffectiveWavelength(inputs: BoundaryInputs): number {
  return hasInfraredMedium(inputs) ? REFERENCE_WAVELENGTH_NM : inputs.wavelengthNm;
}

export function solveBoundaryInputs(inputs: BoundaryInputs): BoundaryResult {
  const wavelengthNm = getEffectiveWavelength(inputs);
  const n1 = computeShownIndex(inputs.topMedium, wavelengthNm);
  const n2 = computeShownIndex(inputs.bottomMedium, wavelengthNm);
  return solveBoundary(n1, n2, inputs.incidenceDeg, inputs.polarization);
}

/** Returns the angles that are marked on the canvas and on the slider. */
export function getAngleMarks({ options }: BoundaryInputs, result: BoundaryResult): AngleMark[] {
  const { n1, n2, criticalAngleDeg } = result;
  const marks: AngleMark[] = [];
  if (criticalAngleDeg !== null) {
    marks.push({ name: 'critical', angleDeg: criticalAngleDeg, tone: 'danger' });
  }
  if (options.showPolarizationControl && n1 !== n2) {
    marks.push({ name: 'Brewster', angleDeg: computeBrewsterAngle(n1, n2), tone: 'success' });
  }
  return options.hideAnswers ? [] : marks;
}

function createDiagramMedium(medium: Medium): DiagramMedium {
  const { category, refractiveIndex } = medium;
  return { category, refractiveIndex, label: getMediumLabel(medium) };
}

/** Creates a diagram with no handle and no instruments. */
export function createBoundaryDiagram(inputs: BoundaryInputs, precision = 1): BoundaryDiagram {
  return {
    result: solveBoundaryInputs(inputs),
    top: createDiagramMedium(inputs.topMedium),
    bottom: createDiagramMedium(inputs.bottomMedium),
    precision,
  };
}

export function createLabDiagram(inputs: BoundaryInputs, precision: number): BoundaryDiagram {
  const diagram = createBoundaryDiagram(inputs, precision);
  return {
    ...diagram,
    marks: getAngleMarks(inputs, diagram.result),
    hasSource: true,
    hasReflectionBanner: true,
  };
}

/** Draws `diagram` with the instruments and the hidden answers of `inputs`. */
export function buildInstrumentedScene(
  diagram: BoundaryDiagram,
  inputs: BoundaryInputs,
  viewport: Viewport,
): Scene {
  const { showProtractor, showWavefronts, hidePartialReflection, hideAnswers } = inputs.options;
  const settings = {
    showProtractor,
    showWaves: showWavefronts,
    showPartialReflection: !hidePartialReflection,
    wavelengthNm: getEffectiveWavelength(inputs),
    polarization: inputs.polarization,
  };
  const scene = filterAnswers(
    buildBoundaryScene(diagram, viewport),
    hideAnswers ? 'question' : 'all',
  );
  return applyInstruments(scene, settings, viewport);
}
