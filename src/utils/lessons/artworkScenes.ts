// Decorative scenes for the subjects that a single simulation does not distinguish.
import type { Viewport } from '../../types/geometry';
import type { Artwork, IllustrationId } from '../../types/lesson';
import type { MediumLookup } from '../../types/lessonFigure';
import type { Scene, SceneRay } from '../../types/scene';
import { boundarySimulation } from '../simulations/boundary/boundarySimulation';
import { buildFigureScene } from '../simulations/registry/figures';
import { getPolarPoint, measureSegment } from '../math/vectors';
import { getWavelengthColor, RAY_COLOR } from '../optics/spectrum';
import { prismSimulation } from '../simulations/prism/prismSimulation';
import { buildRaceScene, MAX_TIME_NS, RACE_MATERIAL_IDS } from './figures/lightRaceFigure';
import { resolvePreset } from './resolvePreset';

const FAN_ANGLES_DEG = [15, 42, 72];
const PULSE_COUNT = 4;
const LASER_WAVELENGTH_NM = 650;
// Both are multiples of the viewport's `rayWidth`.
const VACUUM_CREST_SPACING = 6;
const CREST_HALF_LENGTH = 7;

type SceneBuilder = (getMedium: MediumLookup, viewport: Viewport) => Scene;

/** Draws a ray that passes from air into `materialId`. */
function buildEntryScene(
  materialId: string,
  incidenceDeg: number,
  getMedium: MediumLookup,
  viewport: Viewport,
): Scene {
  const simulation = boundarySimulation.createSimulation({
    values: { incidenceDeg },
    media: { bottom: getMedium(materialId) },
  });
  return buildFigureScene(simulation, viewport);
}

/** Returns lines across `ray`, `spacing` apart. None touches either end of `ray`. */
function createCrests(ray: SceneRay, spacing: number, halfLength: number): SceneRay[] {
  const { length, headingDeg } = measureSegment(ray);
  return Array.from({ length: Math.floor((length - 2 * halfLength) / spacing) + 1 }, (_, index) => {
    const center = getPolarPoint(ray.start, headingDeg, halfLength + index * spacing);
    return {
      ...ray,
      id: `${ray.id}-crest${index}`,
      start: getPolarPoint(center, headingDeg - 90, halfLength),
      end: getPolarPoint(center, headingDeg + 90, halfLength),
      isThin: true,
    };
  });
}

const ILLUSTRATION_BUILDERS: Record<IllustrationId, SceneBuilder> = {
  lightRace(getMedium, viewport) {
    return buildRaceScene(RACE_MATERIAL_IDS.map(getMedium), MAX_TIME_NS, viewport);
  },

  lightPulses(getMedium, viewport) {
    const y = viewport.height / 2;
    const period = viewport.width / PULSE_COUNT;
    const rays = Array.from({ length: PULSE_COUNT }, (_, index) => ({
      id: `pulse${index}`,
      start: { x: (index + 0.25) * period, y },
      end: { x: (index + 0.75) * period, y },
      color: RAY_COLOR,
      brightness: 1,
    }));
    return {
      ...buildRaceScene(['air', 'fused-silica', 'air'].map(getMedium), MAX_TIME_NS, viewport),
      rays,
    };
  },

  rayFan(getMedium, viewport) {
    const rays = FAN_ANGLES_DEG.flatMap(angleDeg =>
      buildEntryScene('crown-glass', angleDeg, getMedium, viewport).rays.map(ray => ({
        ...ray,
        id: `${ray.id}${angleDeg}`,
      })),
    );
    return { ...buildEntryScene('crown-glass', 0, getMedium, viewport), rays };
  },

  wavefronts(getMedium, viewport) {
    const scene = buildEntryScene('water', 45, getMedium, viewport);
    const color = getWavelengthColor(LASER_WAVELENGTH_NM);
    const rays = scene.rays.flatMap(ray => {
      const { refractiveIndex } = getMedium(ray.id === 'refracted' ? 'water' : 'air');
      const spacing = (VACUUM_CREST_SPACING * viewport.rayWidth) / refractiveIndex;
      const laserRay = { ...ray, color };
      return [...createCrests(laserRay, spacing, CREST_HALF_LENGTH * viewport.rayWidth), laserRay];
    });
    return { ...scene, rays };
  },

  // The scene is taller than the viewport, which crops the empty lower medium.
  totalReflection(getMedium, viewport) {
    const simulation = boundarySimulation.createSimulation({
      values: { incidenceDeg: 52 },
      media: { top: getMedium('water'), bottom: getMedium('air') },
    });
    const tallViewport = { ...viewport, height: viewport.height * 1.45 };
    return buildFigureScene(simulation, tallViewport);
  },

  // A thumbnail omits a faint ray, so the reflection is drawn at full brightness.
  splitRay(getMedium, viewport) {
    const scene = buildEntryScene('water', 53.1, getMedium, viewport);
    const rays = scene.rays.map(ray => ({
      ...ray,
      brightness: 1,
      isThin: ray.id.startsWith('reflection'),
    }));
    return { ...scene, rays };
  },

  // A medium without dispersion is drawn with one yellow ray.
  minimumDeviation(getMedium, viewport) {
    const simulation = prismSimulation.createSimulation({
      values: { entryDeg: 54 },
      media: { material: { ...getMedium('flint-glass'), cauchyB: 0 } },
    });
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
      return ILLUSTRATION_BUILDERS[artwork.illustrationId](getMedium, viewport);
    case 'simulation':
      return buildFigureScene(resolvePreset(artwork, getMedium), viewport);
    case 'scene':
      return artwork.buildScene(viewport);
  }
}
