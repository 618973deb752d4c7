import type { ChartData } from '../../../types/chart';
import type { Polarization } from '../../../types/simulation';
import type { SimulationChart } from '../../../types/simulationResult';
import { createAxis, sampleCurve } from '../../scene/chart';
import { formatAngle, formatPercent, formatSpokenAngle } from '../../text/formatting';
import { computeReflectance } from '../../optics/fresnel';
import { computeCriticalAngle, computeRefractionAngle } from '../../optics/snell';
import type { BoundaryModel } from './boundaryModel';

const ANGLE_AXIS = createAxis({ min: 0, max: 90 }, 30, '°');
const PERCENT_AXIS = createAxis({ min: 0, max: 100 }, 25, '%');

/** Plots θ2 against θ1. The curve ends at the critical angle. */
function createRefractionData(n1: number, n2: number): ChartData {
  const points = sampleCurve({ min: 0, max: computeCriticalAngle(n1, n2) ?? 90 }, incidenceDeg =>
    computeRefractionAngle(n1, n2, incidenceDeg),
  );
  return {
    xAxis: ANGLE_AXIS,
    yAxis: ANGLE_AXIS,
    series: [{ id: 'refraction', points, color: 'refractionAngle', style: 'solid' }],
  };
}

/** Plots the reflected percentage against θ1. */
export function createReflectanceData(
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

export function createRefractionChart(
  { result }: BoundaryModel,
  precision: number,
): SimulationChart {
  const { n1, n2, incidenceDeg, refraction } = result;
  const refractionDeg = refraction.kind === 'refracted' ? refraction.refractionDeg : null;
  const outcome = refractionDeg === null ? 'no refracted ray' : formatSpokenAngle(refractionDeg);
  return {
    title: 'θ₂ against θ₁',
    detail: refractionDeg === null ? 'Reflected' : `θ₂ = ${formatAngle(refractionDeg, precision)}`,
    description: `Chart of the angle of refraction against the angle of incidence: ${formatSpokenAngle(incidenceDeg)} gives ${outcome}.`,
    dataKey: `${n1} ${n2}`,
    createData: () => createRefractionData(n1, n2),
    marker: refractionDeg === null ? null : { x: incidenceDeg, y: refractionDeg },
  };
}

export function createReflectanceChart({ values, result }: BoundaryModel): SimulationChart {
  const { n1, n2, incidenceDeg, reflectance } = result;
  return {
    title: 'Reflectance',
    detail: formatPercent(reflectance),
    description: `Chart of the reflectance against the angle of incidence: ${formatSpokenAngle(incidenceDeg)} gives ${formatPercent(reflectance)}.`,
    dataKey: `${n1} ${n2} ${values.polarization}`,
    createData: () => createReflectanceData(n1, n2, values.polarization),
    marker: { x: incidenceDeg, y: 100 * reflectance },
  };
}
