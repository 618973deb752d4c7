import { roundToDecimals } from '../math/rounding';
import { parseDecimal } from '../text/parseDecimal';
import { MATERIAL_CATEGORIES } from './materialGroups';
import { normalizeSearchText, type SearchEntry } from './searchIndex';

export type Matcher = (entry: SearchEntry) => boolean;

/** Books differ in the third decimal: diamond is 2.417 or 2.419. A smaller difference ranks higher. */
const INDEX_TOLERANCES = [0.0015, 0.0025, 0.0035, 0.0045];
const MIN_CATEGORY_PREFIX_LENGTH = 3;

const INDEX_LABEL = /^\s*(?:n[12₁₂]?\s*[=≈:]|n\s|(?:refractive )?index\s*[=≈:]?)/i;
const PLURAL_SUFFIX = /(s)es$|s$/;
/** Captures the digits after the decimal mark, in any script. */
const FRACTION_DIGITS = /\p{Nd}\P{Nd}(\p{Nd}{0,10})/u;

/** Converts "n = 1.33" and "index 1.33" to the text of the number. */
export function removeIndexLabel(text: string): string {
  return text.replace(INDEX_LABEL, '');
}

/** "1.33" matches an index that starts with those digits (1.339) or rounds to them (1.328). */
function createIndexMatchers(text: string): Matcher[] {
  const value = parseDecimal(text);
  if (value === null) {
    return [];
  }
  const decimalCount = FRACTION_DIGITS.exec(text)?.[1]?.length ?? 0;
  const lastDigitUnit = 10 ** -decimalCount;
  const lowerBound = roundToDecimals(value - lastDigitUnit / 2, decimalCount + 1);
  const upperBound = roundToDecimals(value + lastDigitUnit, decimalCount);
  const isInRange: Matcher = ({ material }) =>
    material.nD >= lowerBound && material.nD < upperBound;
  return [
    // A textbook's 1.49 or 2.42 means acrylic or diamond, even where another index is closer.
    entry => entry.isCommon && isInRange(entry),
    ({ material }) => material.nD === value,
    isInRange,
    ...INDEX_TOLERANCES.map(
      (tolerance): Matcher =>
        entry =>
          Math.abs(entry.material.nD - value) < tolerance,
    ),
  ];
}

function createTextMatchers(text: string): Matcher[] {
  const phrase = normalizeSearchText(text);
  if (phrase === '') {
    // The text is blank, or it has only punctuation.
    return [({ material }) => material.name.includes(text.trim())];
  }
  const words = phrase.split(' ');
  const joinedPhrase = words.join('');
  // A leading space matches the start of a word.
  const phrasePrefix = ` ${phrase}`;
  const wordPrefixes = words.map(word => ` ${word}`);
  const singularPhrase = phrase.replace(PLURAL_SUFFIX, '$1');
  const namedCategory = MATERIAL_CATEGORIES.find(category =>
    [phrase, singularPhrase].includes(category.toLowerCase()),
  );
  const abbreviatedCategory = MATERIAL_CATEGORIES.find(
    category =>
      phrase.length >= MIN_CATEGORY_PREFIX_LENGTH && category.toLowerCase().startsWith(phrase),
  );
  return [
    ({ name }) => name === phrase,
    ({ synonyms }) => synonyms.includes(phrase),
    ({ material }) => material.category === namedCategory,
    ({ name }) => name.startsWith(phrase),
    ({ name }) => name.includes(phrasePrefix),
    ({ fullText }) => fullText.includes(phrasePrefix),
    ({ joinedName }) => joinedName.includes(joinedPhrase),
    ({ fullText }) => wordPrefixes.every(prefix => fullText.includes(prefix)),
    ({ material }) => material.category === abbreviatedCategory,
    ({ fullText }) => `${fullText} `.includes(` ${singularPhrase} `),
  ];
}

/** Returns the tests of a search for `text`, in order of descending relevance. */
export function createMatchers(text: string): Matcher[] {
  return [...createIndexMatchers(removeIndexLabel(text)), ...createTextMatchers(text)];
}
