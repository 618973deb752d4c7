import type { Reading } from '../../../types/practical';
import { formatDecimal } from '../../text/formatting';
import { MAX_NUMBER_TEXT_LENGTH, parseDecimal } from '../../text/parseDecimal';
import { EXCLUDED_NOTE } from '../spreadsheetText';
import type { AngleColumns, Column } from './detectColumns';
import { findFirstNamedAngle, isRadianHeading } from './headings';
import { isSummaryRow, type Table } from './parseTable';
import { isNumericRow, type Cell, type Line, type Row } from './splitRows';

const MAX_DECIMAL_COUNT = 4;
const WORD = /\p{L}{3}/u;

export interface Extraction {
  /** Includes one for each of `unreadableLines`, with its text, for the user to correct. */
  readings: Reading[];
  unreadableLines: Line[];
  /** Titles, headings, notes and totals. */
  textLines: Line[];
}

function hasNumber(row: Row, { index }: Column): boolean {
  return typeof row.cells[index]?.value === 'number';
}

function getAngleText(row: Row, { index, heading }: Column): string {
  const { text = '', value = null } = row.cells[index] ?? {};
  const angleDeg = isRadianHeading(heading) ? (parseDecimal(`${text} rad`, '°') ?? value) : value;
  if (angleDeg !== null) {
    return formatDecimal(angleDeg, 0, MAX_DECIMAL_COUNT);
  }
  // The table would evaluate a range such as "19-20", so the question mark keeps it invalid.
  return parseDecimal(text, '°') === null ? text : `${text}?`;
}

function createReading(row: Row, incidenceText: string, refractionText: string): Reading {
  return {
    incidenceText: incidenceText.slice(0, MAX_NUMBER_TEXT_LENGTH),
    refractionText: refractionText.slice(0, MAX_NUMBER_TEXT_LENGTH),
    isExcluded: row.cells.some(cell => cell.text === EXCLUDED_NOTE),
  };
}

function startsWithDigit(cell?: Cell): boolean {
  return /^\p{Nd}/u.test(cell?.text ?? '');
}

function startsLikeDataRow({ cells }: Row, { dataRows }: Table): boolean {
  return startsWithDigit(cells[0]) && cells.length === dataRows[0]?.cells.length;
}

/** Assigns each row of `table` to the readings, the unreadable lines or the lines of text. */
export function extractReadings(table: Table, { incidence, refraction }: AngleColumns): Extraction {
  const extraction: Extraction = { readings: [], unreadableLines: [], textLines: [] };
  let isBelowHeadings = false;
  for (const row of table.rows) {
    const isDataRow = table.dataRows.includes(row);
    const isReadable = isDataRow && hasNumber(row, incidence) && hasNumber(row, refraction);
    const isInsideTable = isBelowHeadings || startsLikeDataRow(row, table);
    isBelowHeadings ||=
      isReadable || (row === table.headingRow && findFirstNamedAngle(row.text) !== null);
    const hasAngle = hasNumber(row, incidence) || hasNumber(row, refraction);
    const isText = WORD.test(row.text)
      ? !(isInsideTable && hasAngle)
      : !row.cells.some(startsWithDigit);
    if (!isReadable && (isText || isSummaryRow(row))) {
      extraction.textLines.push(row);
      continue;
    }
    // The numbers of a row that does not match the columns cannot be assigned to an angle.
    extraction.readings.push(
      isNumericRow(row) && !isDataRow
        ? createReading(row, row.text.trim(), '')
        : createReading(row, getAngleText(row, incidence), getAngleText(row, refraction)),
    );
    if (!isReadable) {
      extraction.unreadableLines.push(row);
    }
  }
  return extraction;
}
