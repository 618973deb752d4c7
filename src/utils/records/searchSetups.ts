import type { Setup } from '../../types/records';
import { normalizeSearchText } from '../materials/searchIndex';
import { MAX_SEARCH_TEXT_LENGTH } from '../materials/searchMaterials';
import { memoizePerObject } from '../math/memoize';
import { getDefinition } from '../simulations/registry/simulations';
import { listSetupMedia, type MaterialsById } from './setupState';

const getSearchText = memoizePerObject((setup: Setup, materialsById: MaterialsById) => {
  const { name, screenName } = getDefinition(setup.experimentId);
  const mediumNames = new Set(listSetupMedia(setup, materialsById).map(medium => medium.name));
  return normalizeSearchText([setup.name, screenName, name, ...mediumNames].join(' '));
});

/**
 * Returns the set-ups that have every word of `text` in their name, experiment or materials. Those
 * that have the words as one phrase come first.
 */
export function searchSetups(setups: Setup[], text: string, materialsById: MaterialsById): Setup[] {
  if (text.length > MAX_SEARCH_TEXT_LENGTH) {
    return [];
  }
  const phrase = normalizeSearchText(text);
  if (phrase === '') {
    return setups;
  }
  const words = phrase.split(' ');
  const phraseMatches: Setup[] = [];
  const wordMatches: Setup[] = [];
  for (const setup of setups) {
    const searchText = getSearchText(setup, materialsById);
    if (searchText.includes(phrase)) {
      phraseMatches.push(setup);
    } else if (words.every(word => searchText.includes(word))) {
      wordMatches.push(setup);
    }
  }
  return [...phraseMatches, ...wordMatches];
}
