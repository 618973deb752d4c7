import { readFileSync } from 'node:fs';
import path from 'node:path';

const TABLE_RECORD_SIZE = 16;
const ENCODING_RECORD_SIZE = 8;

/** Returns the format 4 subtable of the `cmap` table, which maps the Basic Multilingual Plane. */
function findCharacterMap(font: Buffer): Buffer {
  const tableDirectory = font.subarray(0, 12 + font.readUInt16BE(4) * TABLE_RECORD_SIZE);
  const cmap = font.subarray(font.readUInt32BE(tableDirectory.indexOf('cmap') + 8));
  for (let index = 0; index < cmap.readUInt16BE(2); index++) {
    const subtable = cmap.subarray(cmap.readUInt32BE(8 + index * ENCODING_RECORD_SIZE));
    if (subtable.readUInt16BE(0) === 4) {
      return subtable;
    }
  }
  throw new Error('The font has no cmap subtable of format 4');
}

/** Returns the distinct characters of `text` that the bundled font `fontFamily` does not map. */
export function findMissingGlyphs(text: string, fontFamily: string): string[] {
  const fontPath = path.resolve(__dirname, '../../assets/fonts', `${fontFamily}.ttf`);
  const characterMap = findCharacterMap(readFileSync(fontPath));
  const segmentCount = characterMap.readUInt16BE(6) / 2;
  const segments = Array.from({ length: segmentCount }, (_, index) => ({
    endCode: characterMap.readUInt16BE(14 + 2 * index),
    startCode: characterMap.readUInt16BE(16 + 2 * (segmentCount + index)),
  }));
  return [...new Set(text.replaceAll('\n', ''))].filter(character => {
    const code = character.codePointAt(0) ?? 0;
    return !segments.some(({ startCode, endCode }) => startCode <= code && code <= endCode);
  });
}
