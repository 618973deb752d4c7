import { string, type StringSchema } from 'yup';
import { countCodePoints } from '../text/text';
import { validateNumberText, type NumberRule } from './numberRules';

export const MAX_NAME_LENGTH = 40;

/** Any character but a separator, control, format character, combining mark or blank filler. */
const VISIBLE_CHARACTER = /[^\p{Z}\p{Cc}\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]/u;

// Formik converts an empty field to undefined before validation, hence the `text = ''` defaults.

/** Creates the schema of a text field that holds a number. Read the value with `parseDecimal`. */
export function createNumberSchema(rule: NumberRule, unit = ''): StringSchema {
  return string().test('number', (text = '', context) => {
    const validation = validateNumberText(text, rule, unit);
    return validation.kind === 'valid' || context.createError({ message: validation.message });
  });
}

/** The name of a set-up or a material. It is stored trimmed. */
export const nameSchema: StringSchema = string()
  .test('visible', 'Enter a name', (text = '') => VISIBLE_CHARACTER.test(text))
  .test(
    'length',
    `Use ${MAX_NAME_LENGTH} characters or fewer`,
    (text = '') => countCodePoints(text.trim()) <= MAX_NAME_LENGTH,
  );

/** Checks a stored name. `nameSchema` is too slow for the hundreds of names in a link. */
export function isValidName(text: string): boolean {
  return VISIBLE_CHARACTER.test(text) && countCodePoints(text) <= MAX_NAME_LENGTH;
}
