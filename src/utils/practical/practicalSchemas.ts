import * as v from 'valibot';
import type { MysteryRound, Practical, Reading } from '../../types/practical';
import {
  flagSchema,
  namedEntries,
  storedAngleSchema,
  storedIndexSchema,
  type Schema,
} from '../forms/valueSchemas';
import { mediumSchema } from '../materials/mediumSchemas';
import { MAX_NUMBER_TEXT_LENGTH } from '../text/parseDecimal';
import { MAX_READING_COUNT, RESOLUTIONS_DEG } from './practicals';

const angleTextSchema = v.pipe(v.string(), v.maxLength(MAX_NUMBER_TEXT_LENGTH));

const readingsSchema: Schema<Reading[]> = v.pipe(
  v.array(
    v.object({
      incidenceText: angleTextSchema,
      refractionText: angleTextSchema,
      isExcluded: flagSchema,
    }),
  ),
  v.maxLength(MAX_READING_COUNT),
);

export const practicalSchema: Schema<Practical> = v.object({
  ...namedEntries,
  method: v.object({
    direction: v.picklist(['intoMaterial', 'outOfMaterial']),
    otherMedium: mediumSchema,
    angleReference: v.picklist(['normal', 'surface']),
    resolutionDeg: v.picklist(RESOLUTIONS_DEG),
  }),
  readings: readingsSchema,
  referenceMedium: v.nullish(mediumSchema, null),
});

export const mysteryRoundSchema: Schema<MysteryRound> = v.object({
  medium: mediumSchema,
  incidenceDeg: storedAngleSchema,
  readings: readingsSchema,
  answer: v.nullable(storedIndexSchema),
});
