import { parse } from 'papaparse';
import { sumValues } from '../../math/collections';
import { parseDecimal } from '../../text/parseDecimal';

export interface Cell {
  text: string;
  /** In degrees. Null when `text` is not a number. */
  value: number | null;
}

export interface Line {
  /** Names the line for the user: "Line 4". */
  label: string;
  text: string;
}

export interface Row extends Line {
  cells: Cell[];
}

interface SplitTable {
  delimiter: string;
  rows: Row[];
}

/** By priority. The bare comma follows the space, because it may also be a decimal mark. */
const DELIMITERS = ['\t', ';', '|', ', ', ' ', ',', '/', '-'];
/** What separates the numbers in a message such as "i = 30, r = 19" or "30 -> 19". */
const MESSAGE_SEPARATORS = /(?:(?:\s[-–—/]|[,;])(?=\s)|-+>|[\s:=→()])+/g;
const DETACHED_DEGREE_UNIT = /(\d) (?:[°º˚]|deg(?:rees?|s)?\b)/gi;
/** A date or a range, which the number parser would evaluate. */
const DATE_OR_RANGE = /\d ?[-–—/] ?\d/;
const FULL_DATE = /\d{4}[-/]\d+[-/]\d|\d[-/]\d+[-/]\d{4}/;

function createCell(text: string): Cell {
  return { text, value: DATE_OR_RANGE.test(text) ? null : parseDecimal(text, '°') };
}

function splitLine(text: string, delimiter: string): Cell[] {
  if (FULL_DATE.exec(text)?.[0].includes(delimiter)) {
    return [createCell(text)];
  }
  const delimitedText =
    delimiter === ' '
      ? text.replace(MESSAGE_SEPARATORS, ' ').replace(DETACHED_DEGREE_UNIT, '$1°').trim()
      : text;
  const [cellTexts = []] = parse<string[]>(delimitedText, { delimiter }).data;
  return cellTexts.map(cellText => createCell(cellText.trim()));
}

export function countNumbers({ cells }: Row): number {
  return cells.filter(cell => cell.value !== null).length;
}

export function isNumericRow(row: Row): boolean {
  return countNumbers(row) >= 2;
}

/** Each row with two numbers scores 1, or less if the delimiter left digits in its other cells. */
function scoreRows(rows: readonly Row[]): number {
  const isFragment = ({ text, value }: Cell): boolean =>
    value === null && /^[\d\s.,;|°]+$/.test(text);
  return sumValues(rows.filter(isNumericRow).map(row => (row.cells.some(isFragment) ? 0.5 : 1)));
}

/** Splits `lines` into cells with the delimiter that gives the most rows of numbers. */
export function splitRows(lines: readonly Line[]): SplitTable {
  return DELIMITERS.map(delimiter => ({
    delimiter,
    rows: lines.map(line => ({ ...line, cells: splitLine(line.text, delimiter) })),
  })).reduce((best, table) => (scoreRows(table.rows) > scoreRows(best.rows) ? table : best));
}
