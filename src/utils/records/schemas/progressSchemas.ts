import * as v from 'valibot';
import type { SolvedChallenge } from '../../../types/bench';
import type { LessonProgress, PracticeProgress } from '../../../types/records';
import {
  countSchema,
  identifierSchema,
  isoDateSchema,
  type Schema,
} from '../../forms/valueSchemas';

export const lessonProgressSchema: Schema<LessonProgress> = v.object({
  lessonId: v.string(),
  readAt: isoDateSchema,
});

export const practiceProgressSchema: Schema<PracticeProgress> = v.object({
  topicId: v.string(),
  answerCount: countSchema,
  correctCount: v.optional(countSchema, 0),
});

export const solvedChallengeSchema: Schema<SolvedChallenge> = v.object({
  challengeId: identifierSchema,
  solvedAt: isoDateSchema,
});
