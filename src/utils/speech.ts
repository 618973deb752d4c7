const SPOKEN_UNITS: readonly [RegExp, string][] = [
  [/°C/g, 'degrees Celsius'],
  [/°/g, ' degrees'],
  [/×10⁸ m\/s/g, 'times ten to the eighth metres per second'],
  [/\bnm\b/g, 'nanometres'],
  [/\bcm\b/g, 'centimetres'],
  [/ \/m\b/g, ' per metre'],
  [/\bns\b/g, 'nanoseconds'],
  [/\bTHz\b/g, 'terahertz'],
];

/** Replaces the unit symbols in `text` with words, which screen readers pronounce reliably. */
export function expandUnits(text: string): string {
  return SPOKEN_UNITS.reduce((result, [symbol, words]) => result.replace(symbol, words), text);
}
