import { normalizeSearchText } from '../materials/searchIndex';
import { FORMULA_TOPICS, type FormulaTopic } from './formulaTopics';

const MAX_QUERY_LENGTH = 100;
const IGNORED_WORDS = new Set('a an and at for from in of the to equation find formula'.split(' '));

/** Returns the topics with their formulas that have a word starting with each word of `query`. */
export function searchFormulas(query: string): FormulaTopic[] {
  if (query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const prefixes = normalizeSearchText(query)
    .split(' ')
    .filter(word => !IGNORED_WORDS.has(word))
    // Without its final s, a plural also finds the singular.
    .map(word => ` ${word.replace(/(..)s$/, '$1')}`);
  return FORMULA_TOPICS.map(({ title, formulas }) => ({
    title,
    formulas: formulas.filter(({ name, description, keywords }) => {
      const text = ` ${normalizeSearchText([title, name, description, keywords].join(' '))}`;
      return prefixes.every(prefix => text.includes(prefix));
    }),
  })).filter(({ formulas }) => formulas.length > 0);
}
