import type { Material } from '../../types/material';
import { COMMON_MATERIAL_IDS, isBuiltIn } from './materialGroups';

/** Accents, apostrophes, and the invisible marks that pasted text can contain. */
const IGNORED_CHARACTERS = /[\u0300-\u036F]|['’\u200B\u200E\u200F]/g;
const WORD_SEPARATORS = /[\s(),:;/–-]+/g;
const SORTED_DIGIT_COUNT = 12;

export interface SearchEntry {
  material: Material;
  /** Normalized, like `synonyms` and `fullText`. */
  name: string;
  /** The aliases and the chemical formula. */
  synonyms: string[];
  /** The name and the synonyms, with a space before every word. */
  fullText: string;
  /** The name without spaces, so that "crownglass" matches. */
  joinedName: string;
  sortKey: string;
  isCommon: boolean;
}

/** The same entries in both orders, so that a keystroke only filters. */
export interface SearchIndex {
  byName: readonly SearchEntry[];
  byRefractiveIndex: readonly SearchEntry[];
}

/** Removes case, accents and punctuation. Subscript and full-width digits become ASCII digits. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .toLowerCase()
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}

function getSynonyms(material: Material): string[] {
  if (!isBuiltIn(material)) {
    return [];
  }
  const { aliases, chemicalFormula } = material;
  return chemicalFormula === null ? aliases : [...aliases, chemicalFormula];
}

function createSearchEntry(material: Material): SearchEntry {
  const name = normalizeSearchText(material.name);
  const synonyms = getSynonyms(material).map(normalizeSearchText);
  return {
    material,
    name,
    synonyms,
    fullText: ['', name, ...synonyms].join(' '),
    joinedName: name.replace(/ /g, ''),
    // Padding sorts "Sample 2" before "Sample 10".
    sortKey: name.replace(/\d+/g, digits => digits.padStart(SORTED_DIGIT_COUNT, '0')),
    isCommon: COMMON_MATERIAL_IDS.includes(material.id),
  };
}

function compareSortKeys(first: SearchEntry, second: SearchEntry): number {
  if (first.sortKey === second.sortKey) {
    return 0;
  }
  return first.sortKey < second.sortKey ? -1 : 1;
}

export function createSearchIndex(materials: readonly Material[]): SearchIndex {
  const byName = materials.map(createSearchEntry).sort(compareSortKeys);
  const byRefractiveIndex = [...byName].sort(
    (first, second) => first.material.nD - second.material.nD,
  );
  return { byName, byRefractiveIndex };
}
