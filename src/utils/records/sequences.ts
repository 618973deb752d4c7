import type { Sequence, SequenceStep, Setup } from '../../types/records';
import type { AnswerMode } from '../../types/scene';
import { findUnusedId } from '../math/collections';
import { countCodePoints } from '../text/text';
import { MAX_CAPTION_LENGTH } from './recordLimits';
import { hideSetupAnswers } from './setupState';

/** A caption is one paragraph, because each line break would take space from the canvas. */
export function normalizeCaption(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function isValidCaption(caption: string): boolean {
  return countCodePoints(caption) <= MAX_CAPTION_LENGTH && caption === normalizeCaption(caption);
}

/** Returns `steps` followed by a copy of `setup`. */
export function appendStep(steps: SequenceStep[], setup: Setup): SequenceStep[] {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars -- Omits the set-up's identity.
  const { id, createdAt, name, ...state } = setup;
  // A UUID for each step would make a QR code much denser.
  const stepId = findUnusedId(steps.map(step => step.id));
  return [...steps, { id: stepId, name, caption: '', setup: state }];
}

/** Makes every step hide at least what `answerMode` hides. */
export function hideSequenceAnswers(sequence: Sequence, answerMode: AnswerMode): Sequence {
  const steps = sequence.steps.map(step => ({
    ...step,
    setup: hideSetupAnswers(step.setup, answerMode),
  }));
  return { ...sequence, steps };
}
