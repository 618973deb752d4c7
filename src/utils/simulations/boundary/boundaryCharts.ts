import type { ChartData } from '../../../types/chart';
import type { Polarization } from '../../../types/simulation';
import { createAxis, sampleCurve } from '../../scene/chart';
import { formatPercent, formatSpokenAngle } from '../../text/formatting';
import type { BoundaryResult } from '../../optics/boundary';
import { computeReflectance } from '../../optics/fresnel';
import { computeCriticalAngle, refractRay } from '../../optics/snell';

const ANGLE_AXIS = createAxis({ min: 0, max: 90 }, 30, '°');
const PERCENT_AXIS = createAxis({ min: 0, max: 100 }, 25, '%');

/** Plots θ2 against θ1. The curve ends at the critical angle. */
export function createRefractionChart(n1: number, n2: number): ChartData {
  const points = sampleCurve({ min: 0, max: computeCriticalAngle(n1, n2) ?? 90 }, incidenceDeg => {
    const refraction = refractRay(n1, n2, incidenceDeg);
    return refraction.kind === 'refracted' ? refraction.refractionDeg : 90;
  });
  return {
    xAxis: ANGLE_AXIS,
    yAxis: ANGLE_AXIS,
    series: [{ id: 'refraction', points, color: 'refractionAngle', style: 'solid' }],
  };
}

/** Plots the reflected percentage against θ1. */
export function createReflectanceChart(
  n1: number,
  n2: number,
  polarization: Polarization,
): ChartData {
  function computePercent(incidenceDeg: number): number {
    return 100 * computeReflectance(n1, n2, incidenceDeg, polarization);
  }
  // The samples end at the critical angle, so that the curve has its corner there.
  const samples = sampleCurve({ min: 0, max: computeCriticalAngle(n1, n2) ?? 90 }, computePercent);
  const points = [...samples, { x: 90, y: computePercent(90) }];
  return {
    xAxis: ANGLE_AXIS,
    yAxis: PERCENT_AXIS,
    series: [{ id: 'reflectance', points, color: 'accentText', style: 'solid' }],
  };
}

export function describeRefractionChart({ incidenceDeg, refraction }: BoundaryResult): string {
  const outcome =
    refraction.kind === 'refracted'
      ? formatSpokenAngle(refraction.refractionDeg)
      : 'no refracted ray';
  return `Chart of the angle of refraction against the angle of incidence: ${formatSpokenAngle(incidenceDeg)} gives ${outcome}.`;
}

export function describeReflectanceChart({ incidenceDeg, reflectance }: BoundaryResult): string {
  return `Chart of the reflectance against the angle of incidence: ${formatSpokenAngle(incidenceDeg)} gives ${formatPercent(reflectance)}.`;
}
