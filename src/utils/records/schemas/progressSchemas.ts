import * as v from 'valibot';
import type { LessonProgress, PracticeProgress } from '../../../types/records';
import { countSchema, isoDateSchema, type Schema } from '../../forms/valueSchemas';

export const lessonProgressSchema: Schema<LessonProgress> = v.object({
  lessonId: v.string(),
  readAt: isoDateSchema,
});

export const practiceProgressSchema: Schema<PracticeProgress> = v.object({
  topicId: v.string(),
  answerCount: countSchema,
  correctCount: v.optional(countSchema, 0),
});
