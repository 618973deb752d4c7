import type { AnswerMode } from '../../../types/scene';
import type { Readout } from '../../../types/simulationResult';

/** The options run from the most revealing to the least. */
export const ANSWER_MODE_CHOICE = {
  key: 'answerMode',
  label: 'Answers',
  options: [
    { value: 'all', label: 'Show all' },
    { value: 'rays', label: 'Rays only' },
    { value: 'question', label: 'Question only' },
  ],
} as const;

export const ANSWER_MODES = ANSWER_MODE_CHOICE.options.map(option => option.value);

export function getStricterAnswerMode(first: AnswerMode, second: AnswerMode): AnswerMode {
  return ANSWER_MODES.indexOf(first) > ANSWER_MODES.indexOf(second) ? first : second;
}

/** An answer's tone and target would reveal it, and so would the presence of a chip. */
export function maskReadouts(readouts: readonly Readout[]): Readout[] {
  return readouts
    .filter(readout => readout.isGiven || !readout.isChip)
    .map(readout =>
      readout.isGiven ? readout : { ...readout, value: '?', tone: 'neutral', target: undefined },
    );
}
