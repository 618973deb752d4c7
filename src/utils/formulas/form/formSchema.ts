import { lazy, object } from 'yup';
import type { FormValues } from '../../../types/calculator';
import { createNumberSchema } from '../../forms/fieldSchemas';
import { isInfinite } from '../infinity';
import { getValidatedVariables } from './readForm';

/** Validates the touched fields of the selected formula, except that of the unknown. */
export const formSchema = lazy((form: FormValues) => {
  const touchedVariables = getValidatedVariables(form).filter(
    variable => variable.id in form.texts && !isInfinite(variable, form.texts),
  );
  const fields = touchedVariables.map(
    ({ id, validate, unit }) => [id, createNumberSchema(validate, unit)] as const,
  );
  return object({ texts: object(Object.fromEntries(fields)) });
});
