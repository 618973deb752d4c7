import { MAX_READING_COUNT } from '../practicals';
import { classifyHeading, findFirstNamedAngle } from './headings';
import { countNumbers, isNumericRow, splitRows, type Row } from './splitRows';

const MAX_TEXT_LENGTH = 15000;
const MAX_LINE_COUNT = 3 * MAX_READING_COUNT;
/** Two rows with at least this many numbers each are a table on its side. */
const MIN_TRANSPOSED_NUMBER_COUNT = 4;
const BULLET = /^[-–*•] /;
/** A spreadsheet quotes a cell that contains a line break. A lone quote is a ditto mark. */
const QUOTED_CELL = /(?:^|[\t,;])"[^"\s,;][^"\t]*"(?=$|[\t,;])/gm;
const LINE_BREAKS = /\r\n?|\n/g;
const SUMMARY_LABEL = /^\W*(grand )?(mean|average|avg|(sub)?total|sum)\b/i;

export interface Table {
  kind: 'table';
  /** Every line that is not blank. */
  rows: Row[];
  /** The rows of numbers whose cells are in the table's columns. */
  dataRows: Row[];
  headingRow: Row | undefined;
}

type ParsedTable = Table | { kind: 'invalid'; message: string };

export function isSummaryRow(row: Row): boolean {
  return SUMMARY_LABEL.test(row.text);
}

/** Returns the rows that have the most frequent count of numbers. Of a tie, the later rows win. */
function selectAlignedRows(rows: readonly Row[]): Row[] {
  const largestGroup = [...new Set(rows.map(countNumbers))]
    .map(count => rows.filter(row => countNumbers(row) === count))
    .reduce((largest, group) => (group.length >= largest.length ? group : largest));
  const cellCount = largestGroup.at(-1)?.cells.length;
  return rows.filter(row => largestGroup.includes(row) || row.cells.length === cellCount);
}

/** Returns the last line before the data that names both angles, or else the last line of words. */
function findHeadingRow(rows: readonly Row[], dataRows: readonly Row[]): Row | undefined {
  const precedingRows = rows
    .slice(
      0,
      rows.findIndex(row => dataRows.includes(row)),
    )
    .reverse();
  return (
    precedingRows.find(row => findFirstNamedAngle(row.text) !== null) ??
    precedingRows.find(row => /\p{L}/u.test(row.text))
  );
}

function isTransposed(numericRows: readonly Row[], headingRow: Row | undefined): boolean {
  const labelKinds = numericRows.map(({ cells }) =>
    classifyHeading(cells.flatMap(({ text, value }) => (value === null ? text : [])).join(' ')),
  );
  const hasTwoLongRows =
    numericRows.length === 2 &&
    numericRows.every(row => countNumbers(row) >= MIN_TRANSPOSED_NUMBER_COUNT);
  return (
    (labelKinds.includes('incidence') && labelKinds.includes('refraction')) ||
    (hasTwoLongRows && findFirstNamedAngle(headingRow?.text ?? '') === null)
  );
}

/** Returns a row of the labels of `rows`, then one row for each of their columns of numbers. */
function transposeRows(rows: readonly Row[]): Row[] {
  const columns = rows.map(({ cells }) => {
    const labelCells = cells.slice(
      0,
      cells.findIndex(({ text, value }) => value !== null || text === ''),
    );
    const heading = { text: labelCells.map(cell => cell.text).join(' '), value: null };
    return [heading, ...cells.slice(labelCells.length)];
  });
  return Array.from({ length: Math.max(...columns.map(column => column.length)) }, (_, index) => {
    const cells = columns.map(column => column[index] ?? { text: '', value: null });
    const label = index === 0 ? 'Headings' : `Pair ${index}`;
    return { label, text: cells.map(cell => cell.text).join(' '), cells };
  });
}

/** "36,23,4" beside "57,32": some commas separate columns and the others may be decimal marks. */
function hasAmbiguousCommas(numericRows: readonly Row[], headingRow: Row | undefined): boolean {
  const columnCount = Math.min(
    ...numericRows.map(row => row.cells.length),
    headingRow && findFirstNamedAngle(headingRow.text) ? headingRow.cells.length : Infinity,
  );
  return (
    numericRows.every(row => !/\d\.\d/.test(row.text)) &&
    numericRows.some(row => countNumbers(row) > Math.max(2, columnCount))
  );
}

function hasContent({ text }: { text: string }): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

function listNumericRows(rows: readonly Row[]): Row[] {
  // Split at spaces, the headings "Angle 1" and "Angle 2" contain two numbers.
  const isHeading = ({ text }: Row): boolean =>
    findFirstNamedAngle(text) !== null && !/\d\d|[03-9]/.test(text);
  return rows.filter(row => isNumericRow(row) && !isSummaryRow(row) && !isHeading(row));
}

/** Finds the rows, the cells and the headings of pasted `text`. */
export function parseTable(text: string): ParsedTable {
  const lines = text
    .slice(0, MAX_TEXT_LENGTH)
    .replace(QUOTED_CELL, cell => cell.replace(LINE_BREAKS, ' '))
    .split(LINE_BREAKS)
    .map((lineText, index) => ({ label: `Line ${index + 1}`, text: lineText.replace(BULLET, '') }))
    .filter(hasContent);
  if (text.length > MAX_TEXT_LENGTH || lines.length > MAX_LINE_COUNT) {
    return {
      kind: 'invalid',
      message: `This text is too long. Paste up to ${MAX_READING_COUNT} readings.`,
    };
  }
  const { rows, delimiter } = splitRows(lines);
  const numericRows = listNumericRows(rows);
  if (numericRows.length === 0) {
    return {
      kind: 'invalid',
      message: 'No line has two angles. Put θ₁ and θ₂ side by side, one reading on each line.',
    };
  }
  const headingRow = findHeadingRow(rows, numericRows);
  if (isTransposed(numericRows, headingRow)) {
    const transposedRows = transposeRows(numericRows);
    return {
      kind: 'table',
      rows: [
        ...rows.filter(row => !numericRows.includes(row)),
        ...transposedRows.filter(hasContent),
      ],
      dataRows: transposedRows.filter(isNumericRow),
      headingRow: transposedRows[0],
    };
  }
  if (delimiter === ',' && hasAmbiguousCommas(numericRows, headingRow)) {
    return {
      kind: 'invalid',
      message:
        'Some lines have more commas than others. Are they decimal commas? Use decimal points, or put a space between the angles.',
    };
  }
  // A missing or extra space or comma shifts the following cells, which a tab never does.
  const dataRows = /[ ,]/.test(delimiter) ? selectAlignedRows(numericRows) : numericRows;
  return { kind: 'table', rows, dataRows, headingRow: findHeadingRow(rows, dataRows) };
}
