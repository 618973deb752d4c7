import type { MeasurementMethod } from '../../../types/practical';
import { sumValues } from '../../math/lineFit';
import { classifyHeading, findFirstNamedAngle, isRadianHeading } from './headings';
import type { Table } from './parseTable';

/** A column whose numbers are all below this holds sines or indices. */
const MAX_RATIO = 3;

export interface Column {
  index: number;
  /** Empty when the table has no heading for this column. */
  heading: string;
  values: number[];
}

export interface AngleColumns {
  incidence: Column;
  refraction: Column;
}

export interface ColumnDetection {
  /** The columns that can hold angles. */
  candidates: Column[];
  /** The most probable assignment. */
  columns: AngleColumns;
  /** Asks the user to confirm `columns`. Null when the table leaves no doubt. */
  question: string | null;
}

function listNumericColumns({ dataRows, headingRow }: Table): Column[] {
  const columnCount = Math.max(0, ...dataRows.map(row => row.cells.length));
  const isAligned = dataRows.some(row => row.cells.length === headingRow?.cells.length);
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    heading: (isAligned && headingRow?.cells[index]?.text) || '',
    values: dataRows.flatMap(row => row.cells[index]?.value ?? []),
  })).filter(({ values }) => values.length >= dataRows.length / 2);
}

/** Trial numbers start near 1 and rise in steps of 1, or 2 after a row that is missing. */
function isTrialColumn({ values }: Column): boolean {
  return values.every(
    (value, index) =>
      [1, 2].includes(value - (values[index - 1] ?? 0)) || (index === 0 && value === 0),
  );
}

function canHoldAngles(column: Column): boolean {
  const kind = classifyHeading(column.heading);
  if (kind !== 'unknown') {
    return kind !== 'ignored';
  }
  const hasRatios =
    !isRadianHeading(column.heading) && column.values.every(value => value < MAX_RATIO);
  return !hasRatios && !isTrialColumn(column);
}

/** Whether θ₁ is the larger angle, as typed, for a material that is denser than the other medium. */
function expectsLargerIncidence({ direction, angleReference }: MeasurementMethod): boolean {
  return (direction === 'intoMaterial') === (angleReference === 'normal');
}

/** Assigns the two angles to columns of `table`. Returns null without two columns of numbers. */
export function detectColumns(table: Table, method: MeasurementMethod): ColumnDetection | null {
  const numericColumns = listNumericColumns(table);
  const angleColumns = numericColumns.filter(canHoldAngles);
  const candidates = angleColumns.length >= 2 ? angleColumns : numericColumns;
  const namedIncidence = candidates.filter(
    ({ heading }) => classifyHeading(heading) === 'incidence',
  );
  const namedRefraction = candidates.filter(
    ({ heading }) => classifyHeading(heading) === 'refraction',
  );
  const firstNamedAngle = findFirstNamedAngle(table.headingRow?.text ?? '');
  const orderedColumns = firstNamedAngle === 'refraction' ? [...candidates].reverse() : candidates;

  const incidence =
    namedIncidence[0] ?? orderedColumns.find(column => column !== namedRefraction[0]);
  const refraction = namedRefraction[0] ?? orderedColumns.find(column => column !== incidence);
  if (incidence === undefined || refraction === undefined) {
    return null;
  }
  const detection = { candidates, columns: { incidence, refraction } };
  if (angleColumns.length < 2) {
    return {
      ...detection,
      question: 'Are these columns angles in degrees? They look like sines or trial numbers.',
    };
  }
  if (candidates.length > 2 && (namedIncidence.length !== 1 || namedRefraction.length !== 1)) {
    return { ...detection, question: 'Several columns could be angles. Which are θ₁ and θ₂?' };
  }
  const isNamed = firstNamedAngle !== null || namedIncidence.length !== namedRefraction.length;
  const hasLargerIncidence = sumValues(incidence.values) > sumValues(refraction.values);
  const isPlausible = isNamed || hasLargerIncidence === expectsLargerIncidence(method);
  return {
    ...detection,
    question: isPlausible
      ? null
      : 'In this order the light bends the wrong way. Which column is θ₁?',
  };
}
