import { deflateSync, Inflate, strFromU8, strToU8 } from 'fflate';
import { fromUint8Array, toUint8Array } from 'js-base64';
import { LINK_DICTIONARY } from './linkDictionary';

/** The largest decompressed content of a link, in bytes. */
export const MAX_CONTENT_BYTE_COUNT = 1_000_000;

/** DEFLATE expands a byte at most 1,032 times, so one step cannot produce much over 1 MB. */
const INFLATE_STEP_BYTE_COUNT = 1024;

const dictionary = strToU8(LINK_DICTIONARY);

/** Returns `text` as UTF-8, compressed with DEFLATE, in base64url. */
export function compressText(text: string): string {
  return fromUint8Array(deflateSync(strToU8(text), { dictionary }), true);
}

/** Returns null as soon as the text exceeds MAX_CONTENT_BYTE_COUNT. Throws for invalid `data`. */
export function decompressText(data: string): string | null {
  const input = toUint8Array(data);
  const output = new Uint8Array(MAX_CONTENT_BYTE_COUNT);
  let byteCount = 0;
  const inflater = new Inflate({ dictionary }, chunk => {
    if (byteCount + chunk.length <= output.length) {
      output.set(chunk, byteCount);
    }
    byteCount += chunk.length;
  });
  for (let start = 0; start < input.length; start += INFLATE_STEP_BYTE_COUNT) {
    const end = start + INFLATE_STEP_BYTE_COUNT;
    inflater.push(input.subarray(start, end), end >= input.length);
    if (byteCount > output.length) {
      return null;
    }
  }
  return strFromU8(output.subarray(0, byteCount));
}
