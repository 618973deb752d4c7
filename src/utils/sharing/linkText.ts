// A link is snellscope://share/<version>/[<part>.<count>/]<data>/<checksum>.
import type { LinkPart, LinkResult } from '../../types/sharing';
import { SCHEMA_VERSION } from '../records/migrations';
import { computeChecksum } from './checksum';

const LINK_PREFIX = 'snellscope://share/';

/** The longest `data` of a link, in characters. */
export const MAX_DATA_LENGTH = 50_000;

/** The longest text that is searched for a link. */
export const MAX_PASTED_LENGTH = 4 * MAX_DATA_LENGTH;

const SCHEME_PATTERN = /snellscope:\//i;
const VERSION_PATTERN = /snellscope:\/\/share\/(\d{1,4})\//i;
const LINK_PATTERN =
  /snellscope:\/\/share\/((\d{1,4})\/(?:(\d{1,4})\.(\d{1,4})\/)?([^/]+))\/([\da-f]{8})/i;

/** What messengers insert to wrap a long word: white space, a zero-width space or a soft hyphen. */
const LINE_BREAKS = /[\s\u200B\u00AD]+/g;

interface LinkFields {
  version: number;
  part: LinkPart | null;
  /** Base64url text. */
  data: string;
}

export function formatLink(data: string, part: LinkPart | null = null): string {
  const partSegment = part === null ? '' : `${part.number}.${part.count}/`;
  const path = `${SCHEMA_VERSION}/${partSegment}${data}`;
  return `${LINK_PREFIX}${path}/${computeChecksum(path)}`;
}

export function containsLink(text: string): boolean {
  return SCHEME_PATTERN.test(text);
}

/** Parses the first link in `pastedText`, which may have words around it and line breaks in it. */
export function parseLink(pastedText: string): LinkResult<LinkFields> {
  if (pastedText.length > MAX_PASTED_LENGTH) {
    return { kind: 'invalid', problem: 'tooLarge' };
  }
  const text = pastedText.replace(LINE_BREAKS, '');
  const [, path, version, partNumber, partCount, data, checksum] = LINK_PATTERN.exec(text) ?? [];
  if (Number(version ?? VERSION_PATTERN.exec(text)?.[1]) > SCHEMA_VERSION) {
    return { kind: 'invalid', problem: 'newerVersion' };
  }
  if (path === undefined || data === undefined) {
    return { kind: 'invalid', problem: 'incomplete' };
  }
  if (data.length > MAX_DATA_LENGTH) {
    return { kind: 'invalid', problem: 'tooLarge' };
  }
  if (checksum !== computeChecksum(path)) {
    return { kind: 'invalid', problem: 'altered' };
  }
  const part = partCount ? { number: Number(partNumber), count: Number(partCount) } : null;
  return { kind: 'valid', version: Number(version), part, data };
}
