import type { AnswerMode } from '../../../types/scene';
import type { InstrumentValues } from '../../../types/simulation';
import type { Readout, SimulationNote } from '../../../types/simulationResult';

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

export const HIDDEN_CHARTS_NOTE: SimulationNote = {
  tone: 'info',
  message: 'Charts and tables need Show all, in Answers.',
};

/** An answer's tone and target would reveal it. */
function maskReadout(readout: Readout): Readout {
  return { ...readout, value: '?', tone: 'neutral', target: undefined };
}

/** The number of answer chips would reveal an answer, so at most one remains. */
export function maskReadouts(readouts: readonly Readout[]): Readout[] {
  const firstChip = readouts.find(readout => readout.isChip);
  return readouts
    .filter(readout => !readout.isChip || readout.isGiven || readout === firstChip)
    .map(readout => (readout.isGiven ? readout : maskReadout(readout)));
}

/** Returns the line that replaces a simulation's suggestion, which may hint at an answer. */
export function getHiddenAnswersHint({
  answerMode,
  showProtractor,
}: InstrumentValues): string | null {
  switch (answerMode) {
    case 'all':
      return null;
    case 'rays':
      return showProtractor
        ? 'Read the angles from the protractor.'
        : 'Work out the values, then tap Answers to check.';
    case 'question':
      return 'Predict the light’s path, then tap Answers to check.';
  }
}
