import * as v from 'valibot';
import type { Settings } from '../../../types/records';
import { nullableStringSchema, type Schema } from '../../forms/valueSchemas';

/** The defaults are the settings of a fresh install. */
export const settingsSchema: Schema<Settings> = v.object({
  showLaunchFact: v.optional(v.boolean(), true),
  precision: v.optional(v.picklist([1, 2]), 1),
  theme: v.optional(v.picklist(['system', 'light', 'dark']), 'system'),
  openingFactId: nullableStringSchema,
  lastFactId: nullableStringSchema,
  lastTab: v.optional(v.picklist(['Lab', 'Prism', 'Calculator', 'Materials', 'Learn']), 'Lab'),
});

/** The app changes these itself, so the user is not told when their write fails. */
export const AUTOMATIC_SETTING_NAMES: string[] = [
  'lastTab',
  'openingFactId',
  'lastFactId',
] satisfies (keyof Settings)[];
