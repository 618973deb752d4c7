import type { Viewport } from '../../src/types/geometry';
import type { Scene } from '../../src/types/scene';
import {
  applyInstruments,
  type InstrumentSettings,
} from '../../src/utils/instruments/applyInstruments';
import { solveBoundary } from '../../src/utils/optics/boundary';
import { createViewport } from '../../src/utils/scene/viewport';
import { buildBoundaryScene } from '../../src/utils/simulations/boundary/boundaryScene';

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
  settings: InstrumentSettings = {},
  viewport: Viewport = PHONE_VIEWPORT,
): Scene {
  const result = solveBoundary(n1, n2, incidenceDeg, settings.polarization);
  const angleDeg = result.criticalAngleDeg;
  const scene = buildBoundaryScene(
    {
      result,
      top: { category: null, refractiveIndex: n1, label: 'Water' },
      bottom: { category: null, refractiveIndex: n2, label: 'Crown glass' },
      precision: 1,
      marks: angleDeg === null ? [] : [{ name: 'critical', angleDeg, tone: 'danger' }],
      hasSource: true,
      hasReflectionBanner: true,
    },
    viewport,
  );
  return applyInstruments(scene, settings, viewport);
}
