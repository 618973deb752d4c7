import type { Viewport } from '../../types/geometry';
import type { Scene } from '../../types/scene';
import type { InstrumentValues } from '../../types/simulation';
import { REFERENCE_WAVELENGTH_NM } from '../optics/dispersion';
import { getWavelengthColor, RAY_COLOR } from '../optics/spectrum';
import { composeScene } from '../scene/composeScene';
import { filterAnswers } from '../scene/answers';
import { createPartialReflections } from './partialReflections';
import { addProtractor } from './protractor';
import { addWaves } from './waves';

/** Gives the color of `wavelengthNm` to all light whose wavelength the scene did not specify. */
function colorLight(scene: Scene, wavelengthNm: number): Scene {
  const color = getWavelengthColor(wavelengthNm);

  function applyColor<Light extends { color: string }>(light: Light): Light {
    return light.color === RAY_COLOR ? { ...light, color } : light;
  }

  return {
    ...scene,
    rays: scene.rays.map(applyColor),
    lamps: scene.lamps.map(applyColor),
    lightPath: scene.lightPath.map(applyColor),
    markers: scene.markers.map(marker => (marker.shape === 'glow' ? applyColor(marker) : marker)),
  };
}

/** Removes the glows and shrinks the labels, both of which would hide ticks and crests. */
function compactScene(scene: Scene): Scene {
  return {
    ...scene,
    rays: scene.rays.map(ray => ({ ...ray, isThin: true })),
    markers: scene.markers.filter(marker => marker.shape !== 'glow'),
    labels: scene.labels.map(label =>
      label.variant === 'value' ? { ...label, variant: 'name' } : label,
    ),
  };
}

/**
 * Hides answers, and then adds the instruments that are switched on. They work from what remains
 * of `scene.lightPath`, so none can reveal a hidden ray.
 */
export function applyInstruments(
  scene: Scene,
  settings: InstrumentValues,
  viewport: Viewport,
): Scene {
  const { wavelengthNm, polarization } = settings;
  let result = filterAnswers(scene, settings.answerMode);
  if (wavelengthNm !== REFERENCE_WAVELENGTH_NM) {
    result = colorLight(result, wavelengthNm);
  }
  if (settings.showWaves) {
    result = addWaves(result, wavelengthNm, viewport);
  }
  if (settings.showProtractor) {
    result = addProtractor(result, settings.protractorIndex, viewport);
  }
  if (settings.showPartialReflection) {
    result = composeScene([
      createPartialReflections(result.lightPath, polarization, viewport),
      result,
    ]);
  }
  return settings.showProtractor || settings.showWaves ? compactScene(result) : result;
}
