// Decorative scenes for the subjects that a single simulation does not distinguish.
import type { Viewport } from '../../types/geometry';
import type { Artwork, IllustrationId } from '../../types/lesson';
import type { MediumLookup } from '../../types/lessonFigure';
import type { Medium } from '../../types/material';
import type { Scene } from '../../types/scene';
import { createCrests } from '../scene/laneScene';
import { boundarySimulation } from '../simulations/boundary/boundarySimulation';
import {
  AIR,
  CROWN_GLASS,
  FLINT_GLASS,
  FUSED_SILICA,
  WATER,
} from '../simulations/definition/defaultMedia';
import { buildFigureScene } from '../simulations/registry/figures';
import { getWavelengthColor, RAY_COLOR } from '../optics/spectrum';
import { prismSimulation } from '../simulations/prism/prismSimulation';
import { buildRaceScene, MAX_TIME_NS, RACE_MEDIA } from './figures/lightRaceFigure';
import { resolvePreset } from './resolvePreset';

const FAN_ANGLES_DEG = [15, 42, 72];
const PULSE_COUNT = 4;
const LASER_WAVELENGTH_NM = 650;
// Both are multiples of the viewport's `rayWidth`.
const VACUUM_CREST_SPACING = 6;
const CREST_HALF_LENGTH = 7;

function buildBoundaryFigure(
  top: Medium,
  bottom: Medium,
  incidenceDeg: number,
  viewport: Viewport,
): Scene {
  const inputs = { values: { incidenceDeg }, media: { top, bottom } };
  return buildFigureScene(boundarySimulation.createSimulation(inputs), viewport);
}

const ILLUSTRATION_BUILDERS: Record<IllustrationId, (viewport: Viewport) => Scene> = {
  lightRace: viewport => buildRaceScene(RACE_MEDIA, MAX_TIME_NS, viewport),

  lightPulses(viewport) {
    const y = viewport.height / 2;
    const period = viewport.width / PULSE_COUNT;
    const rays = Array.from({ length: PULSE_COUNT }, (_, index) => ({
      id: `pulse${index}`,
      start: { x: (index + 0.25) * period, y },
      end: { x: (index + 0.75) * period, y },
      color: RAY_COLOR,
      brightness: 1,
    }));
    return { ...buildRaceScene([AIR, FUSED_SILICA, AIR], MAX_TIME_NS, viewport), rays };
  },

  rayFan(viewport) {
    const rays = FAN_ANGLES_DEG.flatMap(angleDeg => {
      const scene = buildBoundaryFigure(AIR, CROWN_GLASS, angleDeg, viewport);
      return scene.rays.map(ray => ({ ...ray, id: `${ray.id}${angleDeg}` }));
    });
    return { ...buildBoundaryFigure(AIR, CROWN_GLASS, 0, viewport), rays };
  },

  wavefronts(viewport) {
    const scene = buildBoundaryFigure(AIR, WATER, 45, viewport);
    const halfLength = CREST_HALF_LENGTH * viewport.rayWidth;
    const rays = scene.rays.flatMap(ray => {
      const { refractiveIndex } = ray.id === 'refracted' ? WATER : AIR;
      const spacing = (VACUUM_CREST_SPACING * viewport.rayWidth) / refractiveIndex;
      const laserRay = { ...ray, color: getWavelengthColor(LASER_WAVELENGTH_NM) };
      return [...createCrests(laserRay, spacing, halfLength, halfLength), laserRay];
    });
    return { ...scene, rays };
  },

  // The scene is taller than the viewport, which crops the empty lower medium.
  totalReflection: viewport =>
    buildBoundaryFigure(WATER, AIR, 52, { ...viewport, height: viewport.height * 1.45 }),

  // A thumbnail omits a faint ray, so the reflection is drawn at full brightness.
  splitRay(viewport) {
    const scene = buildBoundaryFigure(AIR, WATER, 53.1, viewport);
    const rays = scene.rays.map(ray => ({
      ...ray,
      brightness: 1,
      isThin: ray.id.startsWith('reflection'),
    }));
    return { ...scene, rays };
  },

  // A medium without dispersion is drawn with one yellow ray.
  minimumDeviation(viewport) {
    const media = { material: { ...FLINT_GLASS, cauchyB: 0 } };
    const simulation = prismSimulation.createSimulation({ values: { entryDeg: 54 }, media });
    return buildFigureScene(simulation, viewport);
  },
};

export function buildArtworkScene(
  artwork: Artwork,
  getMedium: MediumLookup,
  viewport: Viewport,
): Scene {
  switch (artwork.kind) {
    case 'illustration':
      return ILLUSTRATION_BUILDERS[artwork.illustrationId](viewport);
    case 'simulation':
      return buildFigureScene(resolvePreset(artwork, getMedium), viewport);
    case 'scene':
      return artwork.buildScene(viewport);
  }
}
