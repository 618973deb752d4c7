import { roundToSignificant } from '../math/rounding';
import { SPEED_UNIT, SPEED_UNIT_FACTOR } from './formatting';

type Dimension = 'angle' | 'length' | 'time' | 'speed' | 'frequency' | 'inverseLength';

interface Unit {
  symbol: string;
  dimension: Dimension;
  /** The unit's size in the dimension's base unit. */
  factor: number;
  /** The accepted spellings, in the form that `normalizeSpelling` returns. */
  spellings: readonly string[];
}

type UnitRow = [symbol: string, factor: number, otherSpellings?: string];

const UNIT_ROWS: Record<Dimension, UnitRow[]> = {
  angle: [
    ['°', 1, 'deg degs degree degrees'],
    ['′', 1 / 60, "' arcmin"],
    ['rad', 180 / Math.PI, 'rads radian radians'],
  ],
  length: [
    ['Å', 1e-10, 'angstrom angstroms'],
    ['nm', 1e-9, 'nanometre nanometres'],
    ['µm', 1e-6, 'μm um micron microns micrometre micrometres'],
    ['mm', 1e-3, 'millimetre millimetres'],
    ['cm', 1e-2, 'cms centimetre centimetres'],
    ['m', 1, 'metre metres'],
    ['km', 1e3, 'kilometre kilometres'],
    ['in', 0.0254, 'inch inches'],
    ['ft', 0.3048, 'foot feet'],
  ],
  time: [
    ['ps', 1e-12, 'picosecond picoseconds'],
    ['ns', 1e-9, 'nanosecond nanoseconds'],
    ['µs', 1e-6, 'μs us microsecond microseconds'],
    ['ms', 1e-3, 'millisecond milliseconds'],
    ['s', 1, 'sec secs second seconds'],
    ['min', 60, 'mins minute minutes'],
    ['h', 3600, 'hr hour hours'],
  ],
  speed: [
    ['cm/s', 1e-2, 'cms^-1 cm/sec'],
    ['m/s', 1, 'ms^-1 ms-1 m/sec metrespersecond'],
    ['km/h', 1 / 3.6, 'kmh^-1'],
    ['km/s', 1e3, 'kms^-1 kms-1 km/sec kilometrespersecond'],
    [SPEED_UNIT, SPEED_UNIT_FACTOR],
  ],
  frequency: [
    ['Hz', 1, 'hertz s^-1 /s'],
    ['kHz', 1e3, 'kilohertz'],
    ['MHz', 1e6, 'megahertz'],
    ['GHz', 1e9, 'gigahertz'],
    ['THz', 1e12, 'terahertz'],
  ],
  inverseLength: [
    ['D', 1, 'dioptre dioptres diopter diopters'],
    ['/m', 1, 'm^-1'],
  ],
};

/** The digits that a conversion keeps, so that 0.07 m is 7 cm and not 7.000000000000001 cm. */
const CONVERSION_DIGIT_COUNT = 14;

/** Ignores case, spaces, dots and the American "meter". */
function normalizeSpelling(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\s.*]/g, '')
    .replace('meter', 'metre');
}

const UNITS: readonly Unit[] = (Object.keys(UNIT_ROWS) as Dimension[]).flatMap(dimension =>
  UNIT_ROWS[dimension].map(([symbol, factor, otherSpellings]) => ({
    symbol,
    dimension,
    factor,
    spellings: [normalizeSpelling(symbol), ...(otherSpellings?.split(' ') ?? [])],
  })),
);

export function findUnit(text: string): Unit | undefined {
  const spelling = normalizeSpelling(text);
  return UNITS.find(unit => unit.spellings.includes(spelling));
}

/** Returns the symbols of the units that have the dimension of `symbol` and a different size. */
export function listOtherUnits(symbol: string): string[] {
  const { dimension, factor } = findUnit(symbol) ?? {};
  return UNITS.filter(unit => unit.dimension === dimension && unit.factor !== factor).map(
    unit => unit.symbol,
  );
}

/** Whether more characters can make `text` a unit that converts to `targetUnit`. */
export function isUnitPrefix(text: string, targetUnit: string): boolean {
  const dimension = findUnit(targetUnit)?.dimension;
  return UNITS.filter(unit => unit.dimension === dimension)
    .flatMap(unit => unit.spellings)
    .concat(normalizeSpelling(targetUnit))
    .some(spelling => spelling.startsWith(normalizeSpelling(text)));
}

/** Returns null for different dimensions. A unit that is not listed converts only to itself. */
export function convertUnit(value: number, sourceUnit: string, targetUnit: string): number | null {
  if (normalizeSpelling(sourceUnit) === normalizeSpelling(targetUnit)) {
    return value;
  }
  const source = findUnit(sourceUnit);
  const target = findUnit(targetUnit);
  if (source === undefined || source.dimension !== target?.dimension) {
    return null;
  }
  return source.factor === target.factor
    ? value
    : roundToSignificant((value * source.factor) / target.factor, CONVERSION_DIGIT_COUNT);
}
