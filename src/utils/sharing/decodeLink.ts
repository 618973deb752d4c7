import * as v from 'valibot';
import type { LinkContent, LinkResult, SharedRecords } from '../../types/sharing';
import { getCalculationInputs } from '../formulas/calculations';
import { solveFormula } from '../formulas/solveFormula';
import { LIST_NAMES } from '../records/collections';
import { validateList } from '../records/validateCollection';
import { decompressText } from './compression';
import { isWithinControlRanges } from './controlRanges';
import { isWithinFormRanges } from './formRanges';
import { parseLink } from './linkText';
import { groupEntries } from './sharedRecords';

const contentSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.record(v.picklist(LIST_NAMES), v.pipe(v.array(v.unknown()), v.nonEmpty())),
  v.minEntries(1),
);

/** Throws unless every record in `json` is valid. */
function parseRecords(json: string, version: number): SharedRecords {
  const content = v.parse(contentSchema, json);
  const records = groupEntries(
    LIST_NAMES.flatMap(name => {
      const { data, problem } = validateList(name, content[name] ?? [], version);
      if (problem !== null || !isWithinFormRanges(data)) {
        throw new Error(`Invalid record in the collection "${name}"`);
      }
      return data.map(record => ({ name, record }));
    }),
  );
  if (records.calculations?.some(record => solveFormula(getCalculationInputs(record)) === null)) {
    throw new Error('A calculation has a missing value, or one that its formula rejects');
  }
  if (!isWithinControlRanges(records)) {
    throw new Error('A set-up has a value that its control rejects');
  }
  return records;
}

/** Decodes the first link in the untrusted `text`. It accepts all of the link's records or none. */
export function decodeLink(text: string): LinkResult<LinkContent> {
  const link = parseLink(text);
  if (link.kind === 'invalid') {
    return link;
  }
  try {
    const json = decompressText(link.data);
    return json === null
      ? { kind: 'invalid', problem: 'tooLarge' }
      : { kind: 'valid', records: parseRecords(json, link.version), part: link.part };
  } catch {
    return { kind: 'invalid', problem: 'invalidContent' };
  }
}
