import type { Viewport } from '../../src/types/geometry';
import type { Scene } from '../../src/types/scene';
import type { InstrumentValues } from '../../src/types/simulation';
import { createIndexMedium } from '../../src/utils/materials/media';
import { createViewport } from '../../src/utils/scene/viewport';
import { boundarySimulation } from '../../src/utils/simulations/boundary/boundarySimulation';

/** The Lab's canvas on a 360 pt phone. */
export const PHONE_VIEWPORT = createViewport({ width: 334, height: 280 }, 'standard');

export const CANVAS_VIEWPORTS = [
  PHONE_VIEWPORT,
  createViewport({ width: 364, height: 310 }, 'standard'),
  createViewport({ width: 294, height: 204 }, 'standard'),
  createViewport({ width: 794, height: 520 }, 'standard'),
  createViewport({ width: 390, height: 560 }, 'presentation'),
  createViewport({ width: 320, height: 360 }, 'presentation'),
  createViewport({ width: 520, height: 317 }, 'presentation'),
];

/** Returns the Lab's scene of one boundary, with `settings` applied. */
export function buildTestScene(
  [n1, n2, incidenceDeg]: readonly number[],
  settings: Partial<InstrumentValues> = {},
  viewport: Viewport = PHONE_VIEWPORT,
): Scene {
  const media = {
    top: { ...createIndexMedium(n1), name: 'Water', cauchyB: 0 },
    bottom: { ...createIndexMedium(n2), name: 'Crown glass', cauchyB: 0 },
  };
  const values = {
    incidenceDeg,
    showPartialReflection: false,
    showWavelength: true,
    showPolarization: 'polarization' in settings,
    ...settings,
  };
  const { inputs } = boundarySimulation.createSimulation({ values, media });
  return boundarySimulation.traceInputs(inputs, 1).buildScene(viewport, true);
}
