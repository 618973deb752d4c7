import * as v from 'valibot';
import type { CustomMaterial } from '../../../types/material';
import {
  finiteNumberSchema,
  isoDateSchema,
  namedEntries,
  storedIndexSchema,
  type Schema,
} from '../../forms/valueSchemas';
import { getDefaultCauchyB } from '../../optics/dispersion';

export const customMaterialSchema: Schema<CustomMaterial> = v.pipe(
  v.object({
    ...namedEntries,
    nD: storedIndexSchema,
    cauchyB: v.optional(finiteNumberSchema),
    category: v.optional(v.literal('Custom'), 'Custom'),
    description: v.optional(v.string(), ''),
    updatedAt: v.optional(isoDateSchema),
  }),
  v.transform(material => ({
    ...material,
    cauchyB: material.cauchyB ?? getDefaultCauchyB(material.nD),
    updatedAt: material.updatedAt ?? material.createdAt,
  })),
);
