import { unparse } from 'papaparse';
import type { Practical, Reading } from '../../types/practical';
import { getMediumLabel } from '../materials/media';
import { sinDeg } from '../math/angles';
import { roundToDecimals } from '../math/rounding';
import { parseDecimal } from '../text/parseDecimal';
import { analyzeReadings, type IndexResult, type Measurement } from './analyzeReadings';
import { computePercentDifference } from './materialComparison';
import { describeDirection, FULL_DECIMAL_COUNT, getReportedUncertainty } from './resultText';

type Row = (string | number | null)[];

export const EXCLUDED_NOTE = 'Excluded';

const NOTES: Record<Measurement['status'], string | null> = {
  fitted: null,
  outlier: 'Far from the line',
  excluded: EXCLUDED_NOTE,
  alongNormal: 'Not counted',
};

function roundCell(value: number | null): number | null {
  return value === null ? null : roundToDecimals(value, FULL_DECIMAL_COUNT);
}

function createReadingRow(reading: Reading, measurement: Measurement | null): Row {
  const angles = [reading.incidenceText, reading.refractionText].map(
    text => parseDecimal(text, '°') ?? text.trim(),
  );
  if (measurement === null) {
    return [...angles, null, null, null, 'Not counted'];
  }
  const { incidenceDeg, refractionDeg, refractiveIndex, status } = measurement;
  const values = [sinDeg(incidenceDeg), sinDeg(refractionDeg), refractiveIndex].map(roundCell);
  return [...angles, ...values, NOTES[status]];
}

function createResultRows(result: IndexResult, { referenceMedium }: Practical): Row[] {
  const rows: Row[] = [
    ['Refractive index', roundCell(result.refractiveIndex)],
    ['Standard error', roundCell(getReportedUncertainty(result))],
    ['Readings used', result.fit.pointCount],
  ];
  if (referenceMedium === null) {
    return rows;
  }
  const acceptedIndex = referenceMedium.refractiveIndex;
  return [
    ...rows,
    ['Compared with', getMediumLabel(referenceMedium), acceptedIndex],
    ['Difference (%)', computePercentDifference(result.refractiveIndex, acceptedIndex)],
  ];
}

/** Returns tab-separated text. A cell that a spreadsheet would run as a formula is escaped. */
export function createSpreadsheetText(practical: Practical): string {
  const { name, method, readings } = practical;
  const { measurements, result } = analyzeReadings(readings, method);
  const rows: Row[] = [
    [name],
    [describeDirection(method)],
    [`Angles from the ${method.angleReference}`],
    ...(result === null ? [] : createResultRows(result, practical)),
    [],
    ['Incidence θ₁ (°)', 'Refraction θ₂ (°)', 'sin θ₁', 'sin θ₂', 'n', 'Note'],
    ...readings.map((reading, index) => createReadingRow(reading, measurements[index] ?? null)),
  ];
  return unparse(rows, { delimiter: '\t', newline: '\n', escapeFormulae: true });
}
