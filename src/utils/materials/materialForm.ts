import { lazy, object, string } from 'yup';
import type { CustomMaterial } from '../../types/material';
import type { NumberRange } from '../../types/simulation';
import { createNumberSchema, nameSchema } from '../forms/fieldSchemas';
import { createRangeRule, validateIndex } from '../forms/numberRules';
import { formatDecimal } from '../text/formatting';
import { parseDecimal } from '../text/parseDecimal';
import { getDefaultCauchyB } from '../optics/dispersion';
import { countCodePoints } from '../text/text';

export const MAX_DESCRIPTION_LENGTH = 500;

/** In µm². It includes every built-in material: the highest, zinc telluride, has 0.176. */
export const CAUCHY_B_RANGE: NumberRange = { min: 0, max: 0.2 };

type EditableFields = Pick<CustomMaterial, 'name' | 'nD' | 'cauchyB' | 'description'>;

export type MaterialFormValues = Record<keyof EditableFields, string>;

const cauchyBSchema = createNumberSchema(createRangeRule('B', CAUCHY_B_RANGE));

export const materialFormSchema = object({
  name: nameSchema,
  nD: createNumberSchema(validateIndex),
  cauchyB: lazy((text: string = '') => (text.trim() === '' ? string() : cauchyBSchema)),
  description: string().test(
    'length',
    `Use ${MAX_DESCRIPTION_LENGTH} characters or fewer`,
    (text = '') => countCodePoints(text.trim()) <= MAX_DESCRIPTION_LENGTH,
  ),
});

/** `material` is undefined for a new material. */
export function createMaterialFormValues(material: CustomMaterial | undefined): MaterialFormValues {
  if (material === undefined) {
    return { name: '', nD: '', cauchyB: '', description: '' };
  }
  return {
    name: material.name,
    nD: formatDecimal(material.nD),
    cauchyB:
      material.cauchyB === getDefaultCauchyB(material.nD) ? '' : formatDecimal(material.cauchyB),
    description: material.description,
  };
}

/** `values` must satisfy `materialFormSchema`. */
export function parseMaterialForm(values: MaterialFormValues): EditableFields {
  const nD = parseDecimal(values.nD);
  if (nD === null) {
    throw new Error(`Expected a number for nD; received "${values.nD}"`);
  }
  return {
    name: values.name.trim(),
    nD,
    cauchyB: parseDecimal(values.cauchyB) ?? getDefaultCauchyB(nD),
    description: values.description.trim(),
  };
}
