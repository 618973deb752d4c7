import type { MeasurementMethod } from '../../../types/practical';
import { sumValues } from '../../math/collections';
import {
  classifyHeading,
  findFirstNamedAngle,
  isRadianHeading,
  type HeadingKind,
} from './headings';
import type { Table } from './parseTable';

/** A column whose numbers are all below this holds sines or indices. */
const MAX_RATIO = 3;

const QUESTIONS = {
  severalColumns: 'Several columns could be angles. Which are θ₁ and θ₂?',
  noAngles: 'Are these columns angles in degrees? They look like sines or trial numbers.',
  order: 'In this order the light bends the wrong way. Which column is θ₁?',
};

export interface Column {
  index: number;
  /** Empty when the table has no heading for this column. */
  heading: string;
  kind: HeadingKind;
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
  return Array.from({ length: columnCount }, (_, index) => {
    const heading = isAligned ? (headingRow?.cells[index]?.text ?? '') : '';
    const values = dataRows.flatMap(row => row.cells[index]?.value ?? []);
    return { index, heading, kind: classifyHeading(heading), values };
  }).filter(({ values }) => values.length >= dataRows.length / 2);
}

/** Trial numbers rise from 0 in steps of 1, or of 0 or 2 at a repeated or missing trial. */
function isTrialColumn({ values }: Column): boolean {
  return values.every((value, index) => [0, 1, 2].includes(value - (values[index - 1] ?? 0)));
}

function hasAngleValues(column: Column): boolean {
  const hasRatios = column.values.every(value => value < MAX_RATIO);
  return isRadianHeading(column.heading) || !(hasRatios || isTrialColumn(column));
}

/** Whether the light bends as it does at a material that is denser than the other medium. */
function isPlausibleOrder(
  { incidence, refraction }: AngleColumns,
  { direction, angleReference }: MeasurementMethod,
): boolean {
  const hasLargerIncidence = sumValues(incidence.values) > sumValues(refraction.values);
  const expectsLargerIncidence = (direction === 'intoMaterial') === (angleReference === 'normal');
  return hasLargerIncidence === expectsLargerIncidence;
}

function detectByHeadings(numericColumns: Column[]): ColumnDetection | null {
  const candidates = numericColumns.filter(
    ({ kind }) => kind === 'incidence' || kind === 'refraction',
  );
  const incidence = candidates.find(({ kind }) => kind === 'incidence');
  const refraction = candidates.find(({ kind }) => kind === 'refraction');
  const question = candidates.length > 2 ? QUESTIONS.severalColumns : null;
  return incidence && refraction
    ? { candidates, columns: { incidence, refraction }, question }
    : null;
}

function detectByValues(
  numericColumns: Column[],
  headingText: string,
  method: MeasurementMethod,
): ColumnDetection | null {
  const angleColumns = numericColumns
    .filter(hasAngleValues)
    .filter(({ kind }, _, { length }) => kind !== 'ignored' || length <= 2);
  const candidates = angleColumns.length >= 2 ? angleColumns : numericColumns;
  const [first, second] = candidates;
  if (first === undefined || second === undefined) {
    return null;
  }
  const columns = { incidence: first, refraction: second };
  if (angleColumns.length !== 2) {
    const question = angleColumns.length < 2 ? QUESTIONS.noAngles : QUESTIONS.severalColumns;
    return { candidates, columns, question };
  }
  if (isPlausibleOrder(columns, method)) {
    return { candidates, columns, question: null };
  }
  // These words may be a title, so they reverse the columns only where the values agree.
  const isReversed =
    first.kind === 'refraction' ||
    second.kind === 'incidence' ||
    findFirstNamedAngle(headingText) === 'refraction';
  return isReversed
    ? { candidates, columns: { incidence: second, refraction: first }, question: null }
    : { candidates, columns, question: QUESTIONS.order };
}

/** Assigns the two angles to columns of `table`. Returns null without two columns of numbers. */
export function detectColumns(table: Table, method: MeasurementMethod): ColumnDetection | null {
  const numericColumns = listNumericColumns(table);
  return (
    detectByHeadings(numericColumns) ??
    detectByValues(numericColumns, table.headingRow?.text ?? '', method)
  );
}
