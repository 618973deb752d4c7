import type { Viewport } from '../../types/geometry';
import type { LightSegment } from '../../types/instruments';
import type { ScenePart } from '../../types/scene';
import type { Polarization } from '../../types/simulation';
import { computeReflectance } from '../optics/fresnel';
import { createRayPath } from '../scene/rays';
import { composeScene } from '../scene/composeScene';

/** A weaker reflection is still drawn this bright, so that it is visible. */
const MIN_REFLECTION_BRIGHTNESS = 0.1;
/** A smaller share is the rounding error of 0: equal media, or p light at Brewster's angle. */
const ZERO_POWER = 1e-24;

/** Draws the share of the light that each surface reflects, by the Fresnel equations. */
export function createPartialReflections(
  lightPath: readonly LightSegment[],
  polarization: Polarization,
  viewport: Viewport,
): ScenePart {
  let power = 1;
  const parts = lightPath.map(({ start, end, refractiveIndex, color, hit }, index) => {
    if (start !== lightPath[index - 1]?.end) {
      // A further ray of a beam starts here.
      power = 1;
    }
    // A hit that no segment follows absorbs the light, or its outcome is hidden.
    if (hit?.traceReflection === undefined || lightPath[index + 1]?.start !== end) {
      return {};
    }
    const reflectedPower =
      power *
      computeReflectance(refractiveIndex, hit.transmittedIndex, hit.incidenceDeg, polarization);
    power -= reflectedPower;
    if (reflectedPower < ZERO_POWER) {
      return {};
    }
    const brightness = Math.max(MIN_REFLECTION_BRIGHTNESS, reflectedPower);
    const style = { color, brightness, hasArrow: false };
    return createRayPath(`reflection${index}`, hit.traceReflection(), viewport, style);
  });
  return composeScene(parts);
}
