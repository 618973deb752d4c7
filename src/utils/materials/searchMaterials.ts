import type { Material, MaterialCategory } from '../../types/material';
import { parseDecimal } from '../text/parseDecimal';
import { roundToDecimals } from '../math/rounding';
import { MATERIAL_CATEGORIES } from './materialGroups';
import { normalizeSearchText, type SearchEntry, type SearchIndex } from './searchIndex';

export type SortOrder = 'relevance' | 'name' | 'refractiveIndex';

export interface MaterialQuery {
  text: string;
  /** Null matches every category. */
  category: MaterialCategory | null;
  sortOrder: SortOrder;
}

type Matcher = (entry: SearchEntry) => boolean;

interface Match {
  entry: SearchEntry;
  /** The index of the first matcher that `entry` satisfies. */
  rank: number;
}

/** Captures the digits after the decimal mark, in any script. */
const FRACTION_DIGITS = /\p{Nd}\P{Nd}(\p{Nd}{0,10})/u;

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
  const namedCategory = MATERIAL_CATEGORIES.find(category => category.toLowerCase() === phrase);
  return [
    ({ name }) => name === phrase,
    ({ synonyms }) => synonyms.includes(phrase),
    ({ name }) => name.startsWith(phrase),
    ({ name }) => name.includes(phrasePrefix),
    ({ fullText }) => fullText.includes(phrasePrefix),
    ({ joinedName }) => joinedName.includes(joinedPhrase),
    ({ fullText }) => wordPrefixes.every(prefix => fullText.includes(prefix)),
    ({ material }) => material.category === namedCategory,
  ];
}

function findMatches(entries: readonly SearchEntry[], matchers: readonly Matcher[]): Match[] {
  const matches: Match[] = [];
  for (const entry of entries) {
    const rank = matchers.findIndex(isMatch => isMatch(entry));
    if (rank >= 0) {
      matches.push({ entry, rank });
    }
  }
  return matches;
}

/** Orders by rank, with the common materials first in each rank. */
function compareRelevance(first: Match, second: Match): number {
  return first.rank - second.rank || Number(second.entry.isCommon) - Number(first.entry.isCommon);
}

/** Returns the materials whose name, alias, formula, category or index matches `text`. */
export function searchMaterials(
  searchIndex: SearchIndex,
  { text, category, sortOrder }: MaterialQuery,
): Material[] {
  // The matchers are in order of descending relevance.
  const matchers = [...createIndexMatchers(text), ...createTextMatchers(text)];
  const entries =
    sortOrder === 'refractiveIndex' ? searchIndex.byRefractiveIndex : searchIndex.byName;
  const matches = findMatches(
    category === null ? entries : entries.filter(({ material }) => material.category === category),
    matchers,
  );
  if (sortOrder === 'relevance') {
    matches.sort(compareRelevance);
  }
  return matches.map(({ entry }) => entry.material);
}
