import { isValidName } from '../forms/fieldSchemas';
import { validateIndex } from '../forms/numberRules';
import { CAUCHY_B_RANGE, MAX_DESCRIPTION_LENGTH } from '../materials/materialForm';
import { countCodePoints } from '../text/text';

const INDEX_FIELD = /^(n1|n2|nD|refractiveIndex)$/;
const CAUCHY_B_FIELD = /cauchyB$/i;
const NAME_FIELD = /name$/i;

/** For text that no form limits, such as an ID. */
const MAX_TEXT_LENGTH = 1000;

function isValidText(text: string, field: string): boolean {
  if (NAME_FIELD.test(field)) {
    return isValidName(text);
  }
  return field === 'description'
    ? countCodePoints(text) <= MAX_DESCRIPTION_LENGTH
    : text.length <= MAX_TEXT_LENGTH;
}

/**
 * Whether every index, coefficient and text in `value`, at any depth, is one that the forms accept.
 * The storage schemas are wider, because they must not remove a user's own records.
 */
export function isWithinFormRanges(value: unknown, field = ''): boolean {
  if (typeof value === 'string') {
    return isValidText(value, field);
  }
  if (typeof value === 'number' && INDEX_FIELD.test(field)) {
    return validateIndex(value) === null;
  }
  if (typeof value === 'number' && CAUCHY_B_FIELD.test(field)) {
    return value >= CAUCHY_B_RANGE.min && value <= CAUCHY_B_RANGE.max;
  }
  if (typeof value === 'object' && value !== null) {
    return Object.entries(value).every(([key, child]) => isWithinFormRanges(child, key));
  }
  return true;
}
