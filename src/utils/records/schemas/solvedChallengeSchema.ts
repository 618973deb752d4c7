import * as v from 'valibot';
import type { SolvedChallenge } from '../../../types/bench';
import { isoDateSchema, type Schema } from '../../forms/valueSchemas';

export const solvedChallengeSchema: Schema<SolvedChallenge> = v.object({
  challengeId: v.pipe(v.string(), v.maxLength(50)),
  solvedAt: isoDateSchema,
});
