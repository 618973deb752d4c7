import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { NumberField } from '../../../component/controls/NumberField';
import { AppText } from '../../../component/text/AppText';
import { ErrorText } from '../../../component/text/ErrorText';
import { SPACING } from '../../../component/theme/tokens';
import type { PracticeProblem } from '../../../types/practice';
import type { Answer } from '../../../types/practiceRound';
import { isUnitShown } from '../../../utils/forms/numberHint';
import { speakUnit } from '../../../utils/text/speech';
import { DrawingInput } from './DrawingInput';
import { OptionList } from './OptionList';

interface AnswerInputProps {
  problem: PracticeProblem;
  answer: Answer;
  error: string | undefined;
  /** Whether `answer` has been checked and is wrong. */
  isRejected: boolean;
  onChange(changes: Answer): void;
  onSubmit(): void;
}

/** The control with which `problem` is answered. */
export function AnswerInput({
  problem,
  answer,
  error,
  isRejected,
  onChange,
  onSubmit,
}: AnswerInputProps): ReactElement {
  if (problem.kind === 'numeric') {
    const { unit } = problem.unknown;
    return (
      <NumberField
        label="Your answer"
        aria-label={unit === '' ? 'Your answer' : `Your answer, in ${speakUnit(unit)}`}
        testID="practice-answer"
        unit={unit}
        value={answer.text}
        error={error}
        accessory={
          isUnitShown(answer.text ?? '', unit) ? undefined : (
            <AppText color="textMuted" aria-hidden style={styles.unit}>
              {unit === '°' ? 'degrees' : unit}
            </AppText>
          )
        }
        onChangeText={text => onChange({ text })}
        onSubmitEditing={onSubmit}
      />
    );
  }
  return (
    <>
      {problem.kind === 'concept' ? (
        <OptionList
          options={problem.options}
          selectedIndex={answer.optionIndex}
          isRejected={isRejected}
          onSelect={optionIndex => onChange({ optionIndex })}
        />
      ) : (
        <DrawingInput problem={problem} answer={answer} onChange={onChange} />
      )}
      {error !== undefined && <ErrorText message={error} />}
    </>
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: SPACING.md },
});
