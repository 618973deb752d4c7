import { lazy, object, string, type StringSchema } from 'yup';
import type { FormValues } from '../../../types/calculator';
import type { Variable } from '../../../types/formula';
import { getValidatedVariables, validateFieldText } from './readForm';

function createFieldSchema(variable: Variable): StringSchema {
  // Formik converts an emptied field to undefined before validation, but keeps its key.
  return string().test('variable', (text = '', context) => {
    const validation = validateFieldText(text, variable);
    return validation.kind === 'valid' || context.createError({ message: validation.message });
  });
}

/** Validates the touched fields of the selected formula, except that of the unknown. */
export const formSchema = lazy((form: FormValues) => {
  const touchedVariables = getValidatedVariables(form).filter(({ id }) => id in form.texts);
  const fields = touchedVariables.map(
    variable => [variable.id, createFieldSchema(variable)] as const,
  );
  return object({ texts: object(Object.fromEntries(fields)) });
});
