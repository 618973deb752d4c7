import type { ChartData } from '../../../types/chart';
import type { SimulationChart } from '../../../types/simulationResult';
import { createAxis, fitAxis, sampleCurve } from '../../scene/chart';
import { formatAngle, formatSpokenAngle } from '../../text/formatting';
import { roundToDecimals } from '../../math/rounding';
import { REFERENCE_WAVELENGTH_NM } from '../../optics/dispersion';
import { computeMinimumDeviation, computeMinimumEntryAngle, tracePrism } from '../../optics/prism';
import { ENTRY_RANGE, type PrismModel } from './prismModel';
import { formatDeviation } from './prismReadouts';

const ENTRY_AXIS = createAxis({ min: 0, max: 90 }, 30, '°');
/** Keeps the first sample off the critical angle, where rounding decides whether the ray exits. */
const CRITICAL_OFFSET_DEG = 1e-6;
/** The curve is nearly level at its minimum, so that point is given more exactly than the rest. */
const MINIMUM_DECIMAL_COUNT = 2;

/** Plots the deviation over the entry angles at which a ray exits. */
export function createDeviationData(refractiveIndex: number, apexDeg: number): ChartData {
  const minEntryDeg = computeMinimumEntryAngle(refractiveIndex, apexDeg);
  if (minEntryDeg === null || minEntryDeg >= ENTRY_RANGE.max) {
    return { xAxis: ENTRY_AXIS, yAxis: ENTRY_AXIS, series: [] };
  }
  const entryRange = { min: minEntryDeg + CRITICAL_OFFSET_DEG, max: ENTRY_RANGE.max };
  const points = sampleCurve(entryRange, entryDeg => {
    const ray = tracePrism(refractiveIndex, apexDeg, entryDeg);
    // Rounding keeps the axis of an undeviated ray from extending below 0.
    return ray.kind === 'exited' ? roundToDecimals(ray.deviationDeg, 6) : entryDeg + 90 - apexDeg;
  });
  const deviationsDeg = points.map(point => point.y);
  return {
    xAxis: ENTRY_AXIS,
    yAxis: fitAxis(deviationsDeg, 1, '°'),
    series: [{ id: 'deviation', points, color: 'accentText', style: 'solid' }],
  };
}

interface MinimumDeviationTarget {
  /** The entry angle to set, or null when no entry angle in range gives a minimum. */
  entryDeg: number | null;
  explanation: string;
}

export function findMinimumDeviationTarget(
  refractiveIndex: number,
  apexDeg: number,
): MinimumDeviationTarget {
  const minimum = computeMinimumDeviation(refractiveIndex, apexDeg);
  const wavelength = `${REFERENCE_WAVELENGTH_NM}\u00A0nm`;
  if (minimum.kind === 'totalInternalReflection') {
    const limit = formatAngle(minimum.maxApexDeg, MINIMUM_DECIMAL_COUNT);
    return {
      entryDeg: null,
      explanation: `No ray of ${wavelength} exits unless the apex angle is below ${limit}, twice the critical angle.`,
    };
  }
  if (minimum.deviationDeg === 0) {
    const explanation =
      'The deviation is 0° at every entry angle, so there is no minimum to go to.';
    return { entryDeg: null, explanation };
  }
  const entryDeg = roundToDecimals(minimum.entryDeg, MINIMUM_DECIMAL_COUNT);
  const deviation = formatAngle(minimum.deviationDeg, MINIMUM_DECIMAL_COUNT);
  const statement = `Minimum for ${wavelength}: ${deviation}, entering at ${formatAngle(entryDeg, MINIMUM_DECIMAL_COUNT)}`;
  return entryDeg > ENTRY_RANGE.max
    ? { entryDeg: null, explanation: `${statement}, which is past the end of the slider.` }
    : { entryDeg, explanation: `${statement}.` };
}

export function createDeviationChart(
  { values: { apexDeg, entryDeg }, media }: PrismModel,
  precision: number,
): SimulationChart {
  const { refractiveIndex } = media.material;
  const ray = tracePrism(refractiveIndex, apexDeg, entryDeg);
  const minimum = findMinimumDeviationTarget(refractiveIndex, apexDeg);
  const outcome = ray.kind === 'exited' ? formatSpokenAngle(ray.deviationDeg) : 'no exit ray';
  return {
    title: 'Deviation against entry',
    detail: formatDeviation(ray, precision),
    caption: minimum.explanation,
    description: `Chart of the deviation against the entry angle: ${formatSpokenAngle(entryDeg)} gives ${outcome}.`,
    dataKey: `${refractiveIndex} ${apexDeg}`,
    createData: () => createDeviationData(refractiveIndex, apexDeg),
    marker: ray.kind === 'exited' ? { x: entryDeg, y: ray.deviationDeg } : null,
    action:
      minimum.entryDeg === null
        ? undefined
        : {
            label: 'Go to minimum deviation',
            icon: 'target',
            changes: { values: { entryDeg: minimum.entryDeg } },
          },
  };
}
