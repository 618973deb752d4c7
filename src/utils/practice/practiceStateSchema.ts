import * as v from 'valibot';
import type { Answer, PracticeRound, PracticeState } from '../../types/practiceRound';
import { countSchema, createRangeSchema, type Schema } from '../forms/valueSchemas';
import { GENERATOR_VERSION, ROUND_LENGTH, ROUND_SEED_COUNT } from './generateProblems';
import { REVIEW_TOPIC_ID, SEEDED_TOPIC_IDS, TEMPLATES } from './practiceTopics';

const MAX_LENGTH_CM = 100;

const TEMPLATE_IDS = TEMPLATES.map(template => template.id);
const lengthSchema = createRangeSchema({ min: -MAX_LENGTH_CM, max: MAX_LENGTH_CM });
const seedSchema = v.pipe(countSchema, v.ltValue(ROUND_SEED_COUNT));

const answerSchema: Schema<Answer> = v.object({
  text: v.optional(v.string()),
  optionIndex: v.optional(countSchema),
  rayDeg: v.optional(createRangeSchema({ min: -180, max: 180 })),
  image: v.optional(v.object({ distanceCm: lengthSchema, heightCm: lengthSchema })),
});

const roundSchema: Schema<PracticeRound> = v.object({
  definition: v.variant('topicId', [
    v.object({ topicId: v.picklist(SEEDED_TOPIC_IDS), seed: seedSchema }),
    v.object({
      topicId: v.literal(REVIEW_TOPIC_ID),
      seed: seedSchema,
      reviewTemplateIds: v.pipe(
        v.array(v.picklist(TEMPLATE_IDS)),
        v.nonEmpty(),
        v.transform(ids => [...new Set(ids)]),
      ),
    }),
  ]),
  generatorVersion: v.literal(GENERATOR_VERSION),
  responses: v.pipe(
    v.array(
      v.object({
        answer: answerSchema,
        isChecked: v.boolean(),
        attemptCount: countSchema,
        outcome: v.nullable(v.picklist(['correct', 'corrected', 'revealed'])),
      }),
    ),
    v.length(ROUND_LENGTH),
  ),
  currentIndex: v.pipe(countSchema, v.maxValue(ROUND_LENGTH)),
});

/** Drops a round that is damaged or from another generator version, and a removed template. */
export const practiceStateSchema: Schema<PracticeState> = v.object({
  rounds: v.pipe(
    v.array(v.fallback(v.nullable(roundSchema), null)),
    v.transform(rounds => rounds.filter(round => round !== null)),
  ),
  missedTemplateIds: v.pipe(
    v.array(v.string()),
    v.filterItems(id => TEMPLATE_IDS.includes(id)),
  ),
});
