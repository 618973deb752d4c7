import type { Material, MaterialCategory } from '../../types/material';
import type { SearchEntry, SearchIndex } from './searchIndex';
import { createMatchers, type Matcher } from './searchMatchers';

export const MAX_SEARCH_TEXT_LENGTH = 100;

export type SortOrder = 'relevance' | 'name' | 'refractiveIndex';

export interface MaterialQuery {
  text: string;
  /** Null matches every category. */
  category: MaterialCategory | null;
  sortOrder: SortOrder;
}

interface Match {
  entry: SearchEntry;
  /** The index of the first matcher that `entry` satisfies. */
  rank: number;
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
  if (text.length > MAX_SEARCH_TEXT_LENGTH) {
    return [];
  }
  const entries =
    sortOrder === 'refractiveIndex' ? searchIndex.byRefractiveIndex : searchIndex.byName;
  const matches = findMatches(
    category === null ? entries : entries.filter(({ material }) => material.category === category),
    createMatchers(text),
  );
  if (sortOrder === 'relevance') {
    matches.sort(compareRelevance);
  }
  return matches.map(({ entry }) => entry.material);
}
