import type { MeasurementMethod } from '../../../types/practical';
import { detectColumns, type AngleColumns, type ColumnDetection } from './detectColumns';
import { extractReadings, type Extraction } from './extractReadings';
import { parseTable } from './parseTable';

export type PastedContent =
  ({ kind: 'readings' } & ColumnDetection & Extraction) | { kind: 'invalid'; message: string };

/** Reads the pairs of angles in `text`. `chosenColumns` overrides the detected columns. */
export function readPastedText(
  text: string,
  method: MeasurementMethod,
  chosenColumns?: AngleColumns,
): PastedContent {
  const table = parseTable(text);
  if (table.kind === 'invalid') {
    return table;
  }
  const detection = detectColumns(table, method);
  if (detection === null) {
    return { kind: 'invalid', message: 'The angles are not in the same columns on each line.' };
  }
  const columns = chosenColumns ?? detection.columns;
  return { kind: 'readings', ...detection, columns, ...extractReadings(table, columns) };
}
