import * as v from 'valibot';
import type { Medium, MediumSnapshot } from '../../types/material';
import {
  finiteNumberSchema,
  nullableStringSchema,
  storedIndexSchema,
  type Schema,
} from '../forms/valueSchemas';
import { MATERIAL_CATEGORIES } from './materialGroups';

const snapshotEntries = {
  materialId: nullableStringSchema,
  name: nullableStringSchema,
  refractiveIndex: storedIndexSchema,
  cauchyB: finiteNumberSchema,
};

export const mediumSnapshotSchema: Schema<MediumSnapshot> = v.object(snapshotEntries);

export const mediumSchema: Schema<Medium> = v.object({
  ...snapshotEntries,
  category: v.nullish(v.picklist(MATERIAL_CATEGORIES), null),
  transmissionClass: v.optional(v.picklist(['visible', 'absorbsBlue', 'opaque']), 'visible'),
});
