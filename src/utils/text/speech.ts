const UNIT_PATTERNS: readonly [RegExp, string][] = [
  [/°C/g, 'degrees Celsius'],
  [/°/g, ' degrees'],
  [/×10⁸ m\/s/g, 'times ten to the eighth metres per second'],
  [/\bnm\b/g, 'nanometres'],
  [/\bcm\b/g, 'centimetres'],
  [/\bns\b/g, 'nanoseconds'],
  [/\bTHz\b/g, 'terahertz'],
  [/(\d) D\b/g, '$1 dioptres'],
  [/(\d) m$/, '$1 metres'],
];

/** Symbols that running text can also contain as variables or words. */
const STANDALONE_UNITS: Record<string, string> = {
  km: 'kilometres',
  m: 'metres',
  mm: 'millimetres',
  s: 'seconds',
  ms: 'milliseconds',
  µs: 'microseconds',
  'm/s': 'metres per second',
  Hz: 'hertz',
  D: 'dioptres',
};

/** Replaces the unit symbols in `text` with words, which screen readers pronounce reliably. */
export function expandUnits(text: string): string {
  return UNIT_PATTERNS.reduce((result, [symbol, words]) => result.replace(symbol, words), text);
}

/** Returns a labeled value in words. Screen readers skip the "?" of a hidden one. */
export function speakValue(label: string, value: string, unit = ''): string {
  return value === '?' ? `${label}: hidden` : expandUnits(`${label}: ${value} ${unit}`.trim());
}

/** Returns `unit` in words. Any other text is passed to `expandUnits`. */
export function speakUnit(unit: string): string {
  if (unit.endsWith('⁻¹')) {
    return `per ${speakUnit(unit.slice(0, -2)).replace(/s$/, '')}`;
  }
  if (unit.endsWith('²')) {
    return `square ${speakUnit(unit.slice(0, -1))}`;
  }
  return STANDALONE_UNITS[unit.trim()] ?? expandUnits(unit).trim();
}
